import { useCallback, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Song } from '@/song/model';

import { type ClipDrag, getClipDrag } from '../geometry/dragPreviews';
import {
  classifyLaneDrag,
  findSelectionHit,
  type LaneDrag,
  type LanePoint,
} from '../geometry/hitTesting';
import { dragView, flingView, getLanePoint, type Viewport } from '../viewport/viewport';
import { useClipEditing } from './useClipEditing';
import { type Point, useDragPointer } from './useDragPointer';
import { useSelectionGeometry } from './useSelectionGeometry';
import { useSnapping } from './useSnapping';
import { createTwoFingerGesture, DRAG_THRESHOLD } from './viewGestures';

const LONG_PRESS_MS = 400;

export interface SelectionArea {
  from: LanePoint;
  to: LanePoint;
}

interface LaneGestures {
  gesture: ComposedGesture;
  clipDrag: SharedValue<ClipDrag | null>;
  area: SharedValue<SelectionArea | null>;
}

/** Recognizes every gesture in the lanes. A drag previews in shared values and commits once. */
export function useLaneGestures(viewport: Viewport, song: Song): LaneGestures {
  const { selectAt, toggleAt, selectArea, applyDrag } = useClipEditing();
  const { isSnapEnabled, playSnapHaptic } = useSnapping();
  const selection = useSelectionGeometry(song);
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const touchKind = useSharedValue<'plain' | 'longPress' | 'twoFingers'>('plain');
  const drag = useSharedValue<LaneDrag | null>(null);
  const clipDrag = useSharedValue<ClipDrag | null>(null);
  const area = useSharedValue<SelectionArea | null>(null);

  const updatePreview = useCallback(
    (to: LanePoint) => {
      'worklet';
      const current = drag.get();
      const limits = selection.get()?.limits;
      if (current?.kind === 'area') area.set({ from: current.from, to });
      if (current?.kind !== 'clips' || limits === undefined) return;
      const previous = clipDrag.get();
      const next = getClipDrag(current.hit, current.from, to, limits, isSnapEnabled);
      if (previous?.deltaBeats === next.deltaBeats && previous.deltaLanes === next.deltaLanes)
        return;
      clipDrag.set(next);
      if (isSnapEnabled && previous !== null) scheduleOnRN(playSnapHaptic);
    },
    [drag, selection, area, clipDrag, isSnapEnabled, playSnapHaptic],
  );
  const pointer = useDragPointer(viewport, updatePreview);

  // The preview is cleared after the edit, so that the clips do not jump back for a frame.
  const finishClipDrag = useCallback(
    (committedDrag: ClipDrag | null) => {
      if (committedDrag !== null) applyDrag(committedDrag);
      clipDrag.set(null);
    },
    [applyDrag, clipDrag],
  );

  const gesture = useMemo(() => {
    const finishDrag = (isCommitted: boolean): void => {
      'worklet';
      const selectedArea = area.get();
      if (drag.get()?.kind === 'clips') {
        scheduleOnRN(finishClipDrag, isCommitted ? clipDrag.get() : null);
      }
      if (selectedArea !== null && isCommitted) {
        scheduleOnRN(selectArea, selectedArea.from, selectedArea.to);
      }
      drag.set(null);
      area.set(null);
      pointer.set(null);
      viewport.isDragging.set(false);
    };
    const cancelDrag = (): void => {
      'worklet';
      touchKind.set('twoFingers');
      finishDrag(false);
    };

    const pan = Gesture.Pan()
      .withTestId('lanes-pan')
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD)
      .onBegin(({ x, y }) => {
        origin.set({ x, y });
        touchKind.set('plain');
        cancelAnimation(viewport.scrollBeat);
      })
      .onStart(({ x, y }) => {
        // iOS keeps tracking the first finger of a pinch as a one-finger pan.
        if (touchKind.get() === 'twoFingers') return;
        const start = origin.get();
        const from = getLanePoint(viewport, start);
        const boxes = selection.get()?.boxes ?? [];
        const next = classifyLaneDrag({
          from,
          hit: findSelectionHit(boxes, from, viewport.pointsPerBeat.get()),
          isVertical: Math.abs(y - start.y) > Math.abs(x - start.x),
          isAfterLongPress: touchKind.get() === 'longPress',
        });
        drag.set(next);
        viewport.isDragging.set(true);
      })
      .onChange(({ x, y, changeX }) => {
        const current = drag.get();
        if (current?.kind === 'scroll') dragView(viewport, changeX);
        else if (current !== null) pointer.set({ x, y, origin: origin.get() });
      })
      .onEnd((event, isSuccess) => {
        if (isSuccess && drag.get()?.kind === 'scroll') flingView(viewport, event.velocityX);
        updatePreview(getLanePoint(viewport, event));
        finishDrag(isSuccess);
      });

    const longPress = Gesture.LongPress()
      .withTestId('lanes-long-press')
      .minDuration(LONG_PRESS_MS)
      .maxDistance(DRAG_THRESHOLD)
      .onStart((event) => {
        if (drag.get() !== null) return;
        touchKind.set('longPress');
        scheduleOnRN(toggleAt, getLanePoint(viewport, event), viewport.pointsPerBeat.get());
      });

    const tap = Gesture.Tap()
      .withTestId('lanes-tap')
      .maxDistance(DRAG_THRESHOLD)
      .onEnd((event, isSuccess) => {
        if (!isSuccess) return;
        scheduleOnRN(selectAt, getLanePoint(viewport, event), viewport.pointsPerBeat.get());
      });

    const twoFingers = createTwoFingerGesture(viewport, cancelDrag);
    return Gesture.Race(Gesture.Simultaneous(pan, longPress, twoFingers), tap);
  }, [
    viewport,
    selection,
    origin,
    touchKind,
    drag,
    clipDrag,
    area,
    pointer,
    updatePreview,
    finishClipDrag,
    selectAt,
    toggleAt,
    selectArea,
  ]);

  return { gesture, clipDrag, area };
}
