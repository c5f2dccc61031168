import { startTransition, useCallback, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ClipDrag } from '../geometry/dragPreviews';
import { type DrawnRange, getNextDrawnRange } from '../geometry/drawnRange';
import type { Viewport } from './viewport';

/**
 * Returns the range to render: the view plus a margin. It changes in steps, so most frames of a
 * scroll or a zoom need no render. With `clipDrag`, it is the range that the drag moves into view.
 */
export function useDrawnRange(
  viewport: Viewport,
  initialRange: DrawnRange,
  clipDrag?: SharedValue<ClipDrag | null>,
): DrawnRange {
  const { scrollBeat, pointsPerBeat, isZooming, width } = viewport;
  const [range, setRange] = useState(initialRange);
  const requestedRange = useSharedValue(range);
  const renderRange = useCallback((next: DrawnRange) => startTransition(() => setRange(next)), []);

  useAnimatedReaction(
    () => {
      const drag = clipDrag?.get();
      const offsetBeats = drag?.part === 'body' ? drag.deltaBeats : 0;
      return {
        position: {
          scrollBeat: scrollBeat.get() - offsetBeats,
          pointsPerBeat: pointsPerBeat.get(),
        },
        isZooming: isZooming.get(),
      };
    },
    (view) => {
      const next = getNextDrawnRange(requestedRange.get(), view.position, width, view.isZooming);
      if (next === null) return;
      requestedRange.set(next);
      scheduleOnRN(renderRange, next);
    },
  );
  return range;
}
