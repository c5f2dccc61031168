import { useCallback } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getEdgeScrollSpeed } from '../geometry/dragPreviews';
import type { LanePoint } from '../geometry/hitTesting';
import { START_PADDING } from '../geometry/viewRange';
import { getBeatAt, getLanePoint, scrollLanesTo, type Viewport } from '../viewport/viewport';

export interface Point {
  x: number;
  y: number;
}

/** A finger's position in the view, and where it touched down. */
interface DragPointer extends Point {
  origin: Point;
}

/**
 * Returns a shared value for a gesture to set while it drags something. Near an edge the view
 * scrolls. The worklet `onMove` runs whenever the finger or the content under it has moved.
 */
export function useDragPointer(
  viewport: Viewport,
  onMove: (point: LanePoint) => void,
): SharedValue<DragPointer | null> {
  const pointer = useSharedValue<DragPointer | null>(null);

  const scrollAtEdges = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      const current = pointer.get();
      if (current === null) return;
      const elapsedSec = (frame.timeSincePreviousFrame ?? 0) / 1000;
      const deltaX = getEdgeScrollSpeed(current.x, current.origin.x, viewport.width) * elapsedSec;
      const deltaY = getEdgeScrollSpeed(current.y, current.origin.y, viewport.height) * elapsedSec;
      const minBeat = -START_PADDING / viewport.pointsPerBeat.get();
      if (deltaX !== 0) viewport.scrollBeat.set(Math.max(minBeat, getBeatAt(viewport, deltaX)));
      if (deltaY !== 0) scrollLanesTo(viewport, viewport.scrollY.get() + deltaY, false);
    },
    [pointer, viewport],
  );
  const { setActive } = useFrameCallback(scrollAtEdges, false);

  useAnimatedReaction(
    () => {
      const current = pointer.get();
      return current && getLanePoint(viewport, current);
    },
    (point, previousPoint) => {
      if (point !== null) onMove(point);
      if ((point === null) !== (previousPoint === null)) scheduleOnRN(setActive, point !== null);
    },
  );
  return pointer;
}
