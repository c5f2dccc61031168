import { Gesture, type PanGesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';

import { zoomPosition } from '../geometry/viewRange';
import {
  dragView,
  flingView,
  getViewPosition,
  setViewPosition,
  type Viewport,
} from '../viewport/viewport';

/** Points that a finger travels before a touch is a drag rather than a tap or a long press. */
export const DRAG_THRESHOLD = 8;

/** A one-finger drag that scrolls. */
export function createScrollGesture(viewport: Viewport): PanGesture {
  return Gesture.Pan()
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onStart(() => viewport.isDragging.set(true))
    .onChange((event) => dragView(viewport, event.changeX))
    .onEnd((event) => {
      viewport.isDragging.set(false);
      flingView(viewport, event.velocityX);
    });
}

/** Two fingers zoom and scroll at once, on a screen or on a trackpad. `onStart` is a worklet. */
export function createTwoFingerGesture(
  viewport: Viewport,
  onStart: () => void,
): SimultaneousGesture {
  const pinch = Gesture.Pinch()
    .withTestId('lanes-pinch')
    .onStart(() => {
      onStart();
      cancelAnimation(viewport.pointsPerBeat);
      viewport.isZooming.set(true);
    })
    .onChange((event) => {
      const position = zoomPosition(getViewPosition(viewport), event.scaleChange, event.focalX);
      setViewPosition(viewport, position);
    })
    .onEnd(() => viewport.isZooming.set(false));
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onStart(() => onStart())
    .onChange((event) => dragView(viewport, event.changeX));
  return Gesture.Simultaneous(pinch, pan);
}
