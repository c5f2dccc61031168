import type { PedalKey, PedalKeyEvent } from '@/services/Services';

import type { AppThunk } from '../types';
import { moveLoopSection, togglePlayback } from './playbackThunks';
import { requestUndo, tapRecord } from './recordingThunks';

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
  return THUNKS_BY_KEY[key](ageMs);
}
