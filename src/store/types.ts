import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AudioEngine } from '@/audio/AudioEngine';
import type { Services } from '@/services/Services';

import type { Persistence } from './persistence/Persistence';
import type { rootReducer } from './rootReducer';

export interface ThunkExtra {
  services: Services;
  engine: AudioEngine;
  persistence: Persistence;
  /** Cancels the job that `state.job` describes. */
  runningJob: { abortController: AbortController | null };
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<T = void> = ThunkAction<T, RootState, ThunkExtra, UnknownAction>;
