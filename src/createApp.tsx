import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { routes } from './routes';
import type { Services } from './services/Services';
import { createAppStore } from './store/createAppStore';

/**
 * Returns the root component. Android mounts it again in the same JavaScript runtime when it
 * recreates the activity, so the store lives outside it: a second store would overwrite the first
 * one's songs and delete the audio of its history and its running job.
 */
export function createApp(services: Services): ComponentType {
  const { store, engine } = createAppStore(services);
  return function App(): ReactElement {
    return (
      <AppProviders services={services} store={store} engine={engine}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
