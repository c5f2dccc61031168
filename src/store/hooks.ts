import { createContext, useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AudioEngine } from '@/audio/AudioEngine';

import type { AppDispatch, AppStore, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const EngineContext = createContext<AudioEngine | null>(null);

/** For reading what Redux does not hold: the position, levels and waveform peaks. */
export function useEngine(): AudioEngine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine requires an EngineContext provider');
  return engine;
}
