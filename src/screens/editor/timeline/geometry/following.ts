import type { BeatRange } from '@/song/timing';

import {
  canFitRange,
  fitRange,
  isBeatVisible,
  START_PADDING,
  type ViewPosition,
} from './viewRange';

interface PlayheadStep {
  previousBeat: number;
  beat: number;
  /** The range that the view rests on while the playhead is in it; null with looping off. */
  restingRange: BeatRange | null;
  /** Null unless a first loop is being recorded. */
  firstLoopStartBeat: number | null;
}

function canRestOn(range: BeatRange | null, beat: number, width: number): range is BeatRange {
  'worklet';
  return (
    range !== null && beat >= range.startBeat && beat <= range.endBeat && canFitRange(range, width)
  );
}

/** Fits `restingRange` if `beat` is in it; otherwise shows a page that starts at `beat`. */
export function getRevealingPosition(
  position: ViewPosition,
  width: number,
  beat: number,
  restingRange: BeatRange | null,
): ViewPosition {
  'worklet';
  if (canRestOn(restingRange, beat, width)) return fitRange(restingRange, width);
  const { pointsPerBeat } = position;
  return { scrollBeat: Math.max(0, beat) - START_PADDING / pointsPerBeat, pointsPerBeat };
}

/**
 * Returns where the view goes after `step`, or null if it stays. It follows only a playhead that
 * leaves it, so a view that the user scrolled elsewhere is left alone.
 */
export function getFollowingPosition(
  position: ViewPosition,
  width: number,
  step: PlayheadStep,
): ViewPosition | null {
  'worklet';
  const { previousBeat, beat, restingRange, firstLoopStartBeat } = step;
  if (!isBeatVisible(previousBeat, position, width) || isBeatVisible(beat, position, width)) {
    return null;
  }
  if (firstLoopStartBeat !== null) {
    const doubledRange = { startBeat: firstLoopStartBeat, endBeat: 2 * beat - firstLoopStartBeat };
    return getRevealingPosition(position, width, beat, doubledRange);
  }
  if (canRestOn(restingRange, previousBeat, width) && canRestOn(restingRange, beat, width)) {
    return null;
  }
  return getRevealingPosition(position, width, beat, restingRange);
}
