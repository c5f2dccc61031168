import { ExpoRoot } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './services/Services';
import { createAppStore } from './store/createAppStore';

const routes = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: Services }): ReactElement {
  const [{ store, engine }] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store} engine={engine}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
