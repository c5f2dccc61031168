import type { PedalKey, PedalKeyEvent } from '@/services/Services';

import type { AppThunk } from '../types';
import { moveLoopSection, togglePlayback } from './playbackThunks';
import { requestUndo, tapRecord } from './recordingThunks';
import { setLastPedalPress } from './transportSlice';

/** A foot cannot press twice within this time, but a worn contact can close twice. */
const DEBOUNCE_MS = 50;

const THUNKS_BY_KEY: Record<PedalKey, (ageMs: number) => AppThunk<unknown>> = {
  PageDown: tapRecord,
  ArrowDown: tapRecord,
  Enter: tapRecord,
  PageUp: requestUndo,
  ArrowUp: requestUndo,
  Space: togglePlayback,
  ArrowRight: () => moveLoopSection(1),
  ArrowLeft: () => moveLoopSection(-1),
};

export function handlePedalKey({ key, ageMs }: PedalKeyEvent): AppThunk<unknown> {
  return (dispatch, getState, { services }) => {
    const timeMs = services.audioDevice.getTimeMs() - ageMs;
    const lastPress = getState().transport.lastPedalPress;
    if (lastPress?.key === key && Math.abs(timeMs - lastPress.timeMs) < DEBOUNCE_MS) return;
    dispatch(setLastPedalPress({ key, timeMs }));
    return dispatch(THUNKS_BY_KEY[key](ageMs));
  };
}
