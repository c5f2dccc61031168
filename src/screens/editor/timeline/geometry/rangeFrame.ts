import type { BeatRange } from '@/song/timing';

import { HANDLE_TOUCH_RADIUS } from './dimensions';
import { clampValue, type ViewPosition } from './viewRange';

/** An edge this far outside the view is hidden together with its handle. */
export const OFFSCREEN_MARGIN = 2 * HANDLE_TOUCH_RADIUS;

/** In points from the left edge of the view. */
interface RangeFrame {
  x: number;
  width: number;
}

/**
 * The frame that shows `range` in the view. A long range is cut, so that the native view stays
 * small. While any of it is in view, a scroll changes only `x`, and so needs no layout.
 */
export function getRangeFrame(
  range: BeatRange,
  { scrollBeat, pointsPerBeat }: ViewPosition,
  viewWidth: number,
): RangeFrame {
  'worklet';
  const startX = (range.startBeat - scrollBeat) * pointsPerBeat;
  const fullWidth = (range.endBeat - range.startBeat) * pointsPerBeat;
  const maxX = viewWidth + OFFSCREEN_MARGIN;
  if (startX > maxX) return { x: maxX, width: 0 };
  if (startX + fullWidth < -OFFSCREEN_MARGIN) return { x: -OFFSCREEN_MARGIN, width: 0 };
  const width = Math.min(fullWidth, viewWidth + 2 * OFFSCREEN_MARGIN);
  return { x: clampValue(-OFFSCREEN_MARGIN, startX, startX + fullWidth - width), width };
}
