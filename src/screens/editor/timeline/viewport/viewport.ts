// The scroll and zoom state of the timeline, and the worklets that read and change it.

import Animated, {
  type AnimatedRef,
  cancelAnimation,
  type DerivedValue,
  Easing,
  scrollTo,
  type SharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { TRACK_COUNT } from '@/song/model';
import { DURATION_MS } from '@/theme/tokens';

import type { LanePoint } from '../geometry/hitTesting';
import {
  clampValue,
  getScrollLimits,
  START_PADDING,
  type ViewPosition,
  zoomPosition,
} from '../geometry/viewRange';

const VIEW_TIMING = { duration: DURATION_MS.normal, easing: Easing.out(Easing.cubic) };
const FLING_DECELERATION = 0.997;

export interface ViewportSize {
  /** Visible width of the lanes, in points. */
  width: number;
  /** Visible height of the lanes, which can be less than that of all 8. */
  height: number;
  laneHeight: number;
}

export interface Viewport extends ViewportSize {
  /** For first renders, which must not read shared values. */
  initialPosition: ViewPosition;
  scrollBeat: SharedValue<number>;
  pointsPerBeat: SharedValue<number>;
  headersRef: AnimatedRef<Animated.ScrollView>;
  /** Vertical scroll offset of the track headers, which the lanes follow. */
  scrollY: SharedValue<number>;
  contentEndBeat: DerivedValue<number>;
  isZooming: SharedValue<boolean>;
  /** True while a finger drags in the timeline; the view then never moves by itself. */
  isDragging: SharedValue<boolean>;
}

export function getViewPosition(viewport: Viewport): ViewPosition {
  'worklet';
  return { scrollBeat: viewport.scrollBeat.get(), pointsPerBeat: viewport.pointsPerBeat.get() };
}

export function getBeatAt(viewport: Viewport, x: number): number {
  'worklet';
  return viewport.scrollBeat.get() + x / viewport.pointsPerBeat.get();
}

export function getLanePoint(viewport: Viewport, point: { x: number; y: number }): LanePoint {
  'worklet';
  return {
    beat: getBeatAt(viewport, point.x),
    lane: (point.y + viewport.scrollY.get()) / viewport.laneHeight,
  };
}

export function setViewPosition(viewport: Viewport, position: ViewPosition): void {
  'worklet';
  viewport.pointsPerBeat.set(position.pointsPerBeat);
  viewport.scrollBeat.set(position.scrollBeat);
}

export function animateViewPosition(viewport: Viewport, position: ViewPosition): void {
  'worklet';
  const { scrollBeat, pointsPerBeat, isZooming } = viewport;
  scrollBeat.set(withTiming(position.scrollBeat, VIEW_TIMING));
  if (position.pointsPerBeat === pointsPerBeat.get()) return;
  // Cancelling an earlier zoom clears the flag, so it has to happen before the flag is set.
  cancelAnimation(pointsPerBeat);
  isZooming.set(true);
  pointsPerBeat.set(withTiming(position.pointsPerBeat, VIEW_TIMING, () => isZooming.set(false)));
}

/** A view that is already beyond the content, after a delete for example, stays where it is. */
function getCurrentScrollLimits(viewport: Viewport): [number, number] {
  'worklet';
  const { scrollBeat, pointsPerBeat } = getViewPosition(viewport);
  const limits = getScrollLimits(pointsPerBeat, viewport.width, viewport.contentEndBeat.get());
  return [limits[0], Math.max(limits[1], scrollBeat)];
}

/** Moves the content by `deltaX` points, as a finger would. */
export function dragView(viewport: Viewport, deltaX: number): void {
  'worklet';
  const [minBeat, maxBeat] = getCurrentScrollLimits(viewport);
  viewport.scrollBeat.set(clampValue(getBeatAt(viewport, -deltaX), minBeat, maxBeat));
}

export function flingView(viewport: Viewport, velocityX: number): void {
  'worklet';
  // withDecay stops below a fixed velocity, so it gets points and scales its steps to beats.
  viewport.scrollBeat.set(
    withDecay({
      velocity: -velocityX,
      velocityFactor: 1 / viewport.pointsPerBeat.get(),
      deceleration: FLING_DECELERATION,
      clamp: getCurrentScrollLimits(viewport),
    }),
  );
}

export function scrollLanesTo(viewport: Viewport, y: number, isAnimated: boolean): void {
  'worklet';
  const maxY = TRACK_COUNT * viewport.laneHeight - viewport.height;
  if (maxY > 0) scrollTo(viewport.headersRef, 0, clampValue(y, 0, maxY), isAnimated);
}

/** Scrolls the least distance that shows the whole lane. */
export function revealLane(viewport: Viewport, laneIndex: number): void {
  'worklet';
  const top = laneIndex * viewport.laneHeight;
  const y = clampValue(viewport.scrollY.get(), top + viewport.laneHeight - viewport.height, top);
  scrollLanesTo(viewport, y, true);
}

/** Keeps the start of the view, where a fitted loop starts, in place. */
export function zoomView(viewport: Viewport, factor: number): void {
  'worklet';
  animateViewPosition(viewport, zoomPosition(getViewPosition(viewport), factor, START_PADDING));
}
