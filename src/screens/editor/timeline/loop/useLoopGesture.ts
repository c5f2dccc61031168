import { useCallback, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { BeatRange } from '@/song/timing';
import { setLoopRegion } from '@/store/editor/songControlThunks';
import { useAppDispatch } from '@/store/hooks';

import { getDraggedLoop } from '../geometry/dragPreviews';
import { findRangePart, type LanePoint, type RangePart } from '../geometry/hitTesting';
import { useDragPointer } from '../gestures/useDragPointer';
import { useSnapping } from '../gestures/useSnapping';
import { dragView, flingView, getBeatAt, type Viewport } from '../viewport/viewport';

/** Nothing competes with this drag, so it starts sooner than one in the lanes. */
const LOOP_DRAG_THRESHOLD = 3;

interface LoopGrab {
  part: RangePart;
  beat: number;
  /** The region when it was grabbed. */
  loop: BeatRange;
}

/**
 * A drag in the loop row moves a handle or the whole bar, and scrolls beside them. It writes its
 * preview to `shownLoop`. With a null `loop`, it only scrolls.
 */
export function useLoopGesture(
  viewport: Viewport,
  loop: BeatRange | null,
  shownLoop: SharedValue<BeatRange>,
): PanGesture {
  const dispatch = useAppDispatch();
  const { isSnapEnabled, playSnapHaptic } = useSnapping();
  const originX = useSharedValue(0);
  const grab = useSharedValue<LoopGrab | null>(null);

  const updatePreview = useCallback(
    ({ beat }: Pick<LanePoint, 'beat'>) => {
      'worklet';
      const current = grab.get();
      if (current === null) return;
      const previous = shownLoop.get();
      const next = getDraggedLoop(current.loop, current.part, beat - current.beat, isSnapEnabled);
      if (next.startBeat === previous.startBeat && next.endBeat === previous.endBeat) return;
      shownLoop.set(next);
      if (isSnapEnabled) scheduleOnRN(playSnapHaptic);
    },
    [grab, shownLoop, isSnapEnabled, playSnapHaptic],
  );
  const pointer = useDragPointer(viewport, updatePreview);

  const commitLoop = useCallback(
    (range: BeatRange) => dispatch(setLoopRegion(range.startBeat, range.endBeat)),
    [dispatch],
  );

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('loop-pan')
        .maxPointers(1)
        .minDistance(LOOP_DRAG_THRESHOLD)
        .onBegin(({ x }) => originX.set(x))
        .onStart(() => {
          viewport.isDragging.set(true);
          if (loop === null) return;
          const beat = getBeatAt(viewport, originX.get());
          const part = findRangePart(loop, beat, viewport.pointsPerBeat.get());
          grab.set(part && { part, beat, loop });
        })
        .onChange(({ x, changeX }) => {
          if (grab.get() === null) dragView(viewport, changeX);
          else pointer.set({ x, y: 0, origin: { x: originX.get(), y: 0 } });
        })
        .onEnd(({ x, velocityX }, isSuccess) => {
          const current = grab.get();
          updatePreview({ beat: getBeatAt(viewport, x) });
          if (current === null) flingView(viewport, velocityX);
          else if (isSuccess) scheduleOnRN(commitLoop, shownLoop.get());
          else shownLoop.set(current.loop);
          grab.set(null);
          pointer.set(null);
          viewport.isDragging.set(false);
        }),
    [viewport, loop, originX, grab, pointer, shownLoop, updatePreview, commitLoop],
  );
}
