import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useAppStore, useEngine } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import type { RootState } from '@/store/types';

/** The fields of `PlaybackPosition` and `InputLevel`, readable on the UI thread. */
export interface Playhead {
  beat: SharedValue<number>;
  countInBeat: SharedValue<number>;
  loopProgress: SharedValue<number | null>;
  inputPeak: SharedValue<number>;
  isClipping: SharedValue<boolean>;
}

/** Returns a setter that skips an unchanged value, since each write is a call to the UI thread. */
function createChangeSetter<Value>(sharedValue: SharedValue<Value>): (value: Value) => void {
  let previousValue: Value | undefined;
  return (value) => {
    if (value !== previousValue) sharedValue.set(value);
    previousValue = value;
  };
}

function selectIsChanging(state: RootState): boolean {
  const status = selectEngineStatus(state);
  // In the background, iOS runs animation frames without any delay between them.
  return state.transport.isForeground && (status.mode !== 'idle' || status.isInputOpen);
}

/** Copies the engine's position and input level on every display frame. Never renders its caller. */
export function usePlayhead(): Playhead {
  const engine = useEngine();
  const store = useAppStore();
  const beat = useSharedValue(selectEngineStatus(store.getState()).restingBeat);
  const countInBeat = useSharedValue(0);
  const loopProgress = useSharedValue<number | null>(null);
  const inputPeak = useSharedValue(0);
  const isClipping = useSharedValue(false);

  useEffect(() => {
    const setBeat = createChangeSetter(beat);
    const setCountInBeat = createChangeSetter(countInBeat);
    const setLoopProgress = createChangeSetter(loopProgress);
    const setInputPeak = createChangeSetter(inputPeak);
    const setIsClipping = createChangeSetter(isClipping);
    let frameId: number | null = null;
    function copyEngineValues(): void {
      const position = engine.getPosition();
      const level = engine.getInputLevel();
      setBeat(position.beat);
      setCountInBeat(position.countInBeat);
      setLoopProgress(position.loopProgress);
      setInputPeak(level.peak);
      setIsClipping(level.isClipping);
      frameId = selectIsChanging(store.getState()) ? requestAnimationFrame(copyEngineValues) : null;
    }
    copyEngineValues();
    // While no frame loop runs, a change of the store may be a seek or the start of playback.
    const unsubscribe = store.subscribe(() => {
      if (frameId === null) copyEngineValues();
    });
    return () => {
      unsubscribe();
      if (frameId !== null) cancelAnimationFrame(frameId);
    };
  }, [engine, store, beat, countInBeat, loopProgress, inputPeak, isClipping]);

  return useMemo(
    () => ({ beat, countInBeat, loopProgress, inputPeak, isClipping }),
    [beat, countInBeat, loopProgress, inputPeak, isClipping],
  );
}
