import { configureStore } from '@reduxjs/toolkit';

import { AudioEngine } from '@/audio/AudioEngine';
import type { Services } from '@/services/Services';

import { Persistence } from './persistence/Persistence';
import { rootReducer } from './rootReducer';
import { connectEngine } from './transport/connectEngine';
import type { AppStore, ThunkExtra } from './types';

export function createAppStore(services: Services): {
  store: AppStore;
  engine: AudioEngine;
  persistence: Persistence;
} {
  const { audioDevice, documentFiles, cacheFiles, createId } = services;
  const engine = new AudioEngine({ device: audioDevice, documentFiles, cacheFiles, createId });
  const persistence = new Persistence(services, engine);
  const extraArgument: ThunkExtra = {
    services,
    engine,
    persistence,
    runningJob: { abortController: null },
  };
  const store = configureStore({
    reducer: rootReducer,
    // Both checks traverse the whole library on every action, which stalls playback.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  persistence.attach(store);
  store.dispatch(connectEngine(store));
  return { store, engine, persistence };
}
