import { startTransition, useCallback, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ClipDrag } from '../geometry/dragPreviews';
import { canStretchDrawnRange, type DrawnRange, getDrawnRange } from '../geometry/viewRange';
import type { Viewport } from './viewport';

/**
 * Returns the range to render: the view plus a margin. It changes in steps, so most frames of a
 * scroll or a zoom need no render. With `clipDrag`, it is the range that the drag moves into view.
 */
export function useDrawnRange(
  viewport: Viewport,
  clipDrag?: SharedValue<ClipDrag | null>,
): DrawnRange {
  const { scrollBeat, pointsPerBeat, isZooming, width } = viewport;
  const [range, setRange] = useState(() => getDrawnRange(viewport.initialPosition, width));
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
      const current = requestedRange.get();
      if (view.isZooming && canStretchDrawnRange(current, view.position, width)) return;
      const next = getDrawnRange(view.position, width);
      if (next.startBeat === current.startBeat && next.endBeat === current.endBeat) return;
      requestedRange.set(next);
      scheduleOnRN(renderRange, next);
    },
  );
  return range;
}
