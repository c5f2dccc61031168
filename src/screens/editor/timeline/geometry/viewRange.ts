import type { BeatRange } from '@/song/timing';

/** The zoom-out limit also bounds the number of clips on screen. */
export const MIN_POINTS_PER_BEAT = 2.5;
export const MAX_POINTS_PER_BEAT = 160;
/** Points left of beat 0, and left of a fitted range. */
export const START_PADDING = 8;
/** Points right of a fitted range. They keep its end handle out of Android's back swipe zone. */
const END_PADDING = 32;
const MIN_FITTED_BEAT_COUNT = 4;
/** A visible range is fitted again when it covers less than this share of the view. */
const MIN_FITTED_SHARE = 0.55;

export interface ViewPosition {
  /** The beat at the left edge of the lanes. */
  scrollBeat: number;
  pointsPerBeat: number;
}

/** A worklet without Reanimated's import, so that the geometry also runs in plain Node. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

function clampZoom(pointsPerBeat: number): number {
  'worklet';
  return clampValue(pointsPerBeat, MIN_POINTS_PER_BEAT, MAX_POINTS_PER_BEAT);
}

/** The view scrolls from beat 0 at its left edge until `contentEndBeat` is near that edge. */
export function getScrollLimits(
  pointsPerBeat: number,
  width: number,
  contentEndBeat: number,
): [number, number] {
  'worklet';
  const minBeat = -START_PADDING / pointsPerBeat;
  return [minBeat, Math.max(minBeat, contentEndBeat - width / 4 / pointsPerBeat)];
}

/** Scales `position` by `factor` and keeps the beat at `focalX` where it is. */
export function zoomPosition(position: ViewPosition, factor: number, focalX: number): ViewPosition {
  'worklet';
  const pointsPerBeat = clampZoom(position.pointsPerBeat * factor);
  const focalBeat = position.scrollBeat + focalX / position.pointsPerBeat;
  const scrollBeat = Math.max(-START_PADDING / pointsPerBeat, focalBeat - focalX / pointsPerBeat);
  return { scrollBeat, pointsPerBeat };
}

/** Shows all of `range`, or its start if it exceeds the zoom-out limit. */
export function fitRange(range: BeatRange, width: number): ViewPosition {
  'worklet';
  const beatCount = Math.max(MIN_FITTED_BEAT_COUNT, range.endBeat - range.startBeat);
  const pointsPerBeat = clampZoom((width - START_PADDING - END_PADDING) / beatCount);
  return { scrollBeat: range.startBeat - START_PADDING / pointsPerBeat, pointsPerBeat };
}

export function isBeatVisible(beat: number, position: ViewPosition, width: number): boolean {
  'worklet';
  const x = (beat - position.scrollBeat) * position.pointsPerBeat;
  return x >= 0 && x <= width;
}

export function canFitRange(range: BeatRange, width: number): boolean {
  'worklet';
  return isBeatVisible(range.endBeat, fitRange(range, width), width);
}

/** True if all of `range` is in view at a size that is comfortable to edit. */
export function isRangeFitted(range: BeatRange, position: ViewPosition, width: number): boolean {
  'worklet';
  return (
    isBeatVisible(range.startBeat, position, width) &&
    isBeatVisible(range.endBeat, position, width) &&
    position.pointsPerBeat >= fitRange(range, width).pointsPerBeat * MIN_FITTED_SHARE
  );
}
