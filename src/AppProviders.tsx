import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { AudioEngine } from './audio/AudioEngine';
import { JobDialog } from './components/JobDialog';
import { OverlayHost } from './components/overlay/OverlayHost';
import { ToastHost } from './components/ToastHost';
import { AppearanceProvider } from './screens/layout/AppearanceProvider';
import { ErrorBoundary } from './screens/layout/ErrorBoundary';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { EngineContext, useAppDispatch, useAppSelector } from './store/hooks';
import { selectAreFirstSongsLoaded } from './store/library/librarySelectors';
import { launchApp } from './store/persistence/launchApp';
import type { AppStore } from './store/types';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  engine: AudioEngine;
  children: ReactNode;
}

export function AppProviders({
  services,
  store,
  engine,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <EngineContext value={engine}>
          <AppLauncher />
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppearanceProvider>
                <ErrorBoundary>
                  <OverlayHost>
                    {children}
                    <JobDialog />
                  </OverlayHost>
                  <ToastHost />
                </ErrorBoundary>
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </EngineContext>
      </StoreProvider>
    </ServicesContext>
  );
}

/** A launch that takes longer shows the Song List's loading rows. */
const MAX_SPLASH_DURATION_MS = 400;

/** Loads the library and hides the splash screen. */
function AppLauncher(): null {
  const dispatch = useAppDispatch();
  const services = useServices();
  const areFirstSongsLoaded = useAppSelector(selectAreFirstSongsLoaded);

  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  useEffect(() => {
    if (areFirstSongsLoaded) {
      services.hideSplashScreen();
      return;
    }
    const timer = setTimeout(services.hideSplashScreen, MAX_SPLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [areFirstSongsLoaded, services]);

  return null;
}
