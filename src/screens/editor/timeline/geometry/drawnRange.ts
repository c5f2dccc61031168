import type { BeatRange } from '@/song/timing';

import type { ViewPosition } from './viewRange';

/** Points drawn beyond each side of the view. */
const OVERSCAN = 192;
/** Points drawn in the direction of a scroll, so that few of its frames need a render. */
const LEADING_OVERSCAN = 768;
/** A render starts while this many drawn points are left, so that it ends before they run out. */
const MIN_OVERSCAN = 128;
const MAX_STRETCH_FACTOR = 2.5;

/** The beats that React renders, and the scale at which it renders them. */
export interface DrawnRange extends BeatRange {
  pointsPerBeat: number;
}

/** The view alone. A first render draws it, and `getNextDrawnRange` then adds the margins. */
export function createVisibleRange(position: ViewPosition, width: number): DrawnRange {
  const { scrollBeat, pointsPerBeat } = position;
  return { startBeat: scrollBeat, endBeat: scrollBeat + width / pointsPerBeat, pointsPerBeat };
}

/** `direction` is 1 during a scroll to later beats, -1 to earlier ones, and otherwise 0. */
export function createDrawnRange(
  position: ViewPosition,
  width: number,
  direction: number,
): DrawnRange {
  'worklet';
  const { scrollBeat, pointsPerBeat } = position;
  return {
    startBeat: scrollBeat - (direction < 0 ? LEADING_OVERSCAN : OVERSCAN) / pointsPerBeat,
    endBeat: scrollBeat + (width + (direction > 0 ? LEADING_OVERSCAN : OVERSCAN)) / pointsPerBeat,
    pointsPerBeat,
  };
}

/**
 * Returns the range that replaces `drawn`, or null while `drawn` serves the view. During a zoom,
 * `drawn` is stretched until it leaves part of the view empty or is too coarse.
 */
export function getNextDrawnRange(
  drawn: DrawnRange,
  position: ViewPosition,
  width: number,
  isZooming: boolean,
): DrawnRange | null {
  'worklet';
  const { scrollBeat, pointsPerBeat } = position;
  const startMargin = (scrollBeat - drawn.startBeat) * pointsPerBeat;
  const endMargin = (drawn.endBeat - scrollBeat) * pointsPerBeat - width;
  if (pointsPerBeat !== drawn.pointsPerBeat) {
    const canStretch =
      startMargin >= 0 &&
      endMargin >= 0 &&
      pointsPerBeat <= drawn.pointsPerBeat * MAX_STRETCH_FACTOR;
    return isZooming && canStretch ? null : createDrawnRange(position, width, 0);
  }
  const isStartShort = startMargin < MIN_OVERSCAN;
  const isEndShort = endMargin < MIN_OVERSCAN;
  if (isStartShort && isEndShort) return createDrawnRange(position, width, 0);
  if (isStartShort || isEndShort) return createDrawnRange(position, width, isEndShort ? 1 : -1);
  return null;
}
