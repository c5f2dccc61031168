import type { MoveLimits, TrimLimits } from '@/song/clipLimits';
import { MIN_LOOP_BEAT_COUNT } from '@/song/loopRegion';
import type { BeatRange } from '@/song/timing';

import type { LanePoint, RangePart, SelectionHit } from './hitTesting';
import { clampValue } from './viewRange';

/** Points from a side of the view within which a drag scrolls it. */
const EDGE_ZONE_WIDTH = 20;
const MAX_EDGE_SCROLL_POINTS_PER_SEC = 480;

/** How far the selected clips can be moved, and each of their edges trimmed. */
export interface SelectionLimits {
  move: MoveLimits;
  start: TrimLimits;
  end: TrimLimits;
}

/** The change that a drag of the selection would commit if it were released now. */
export interface ClipDrag {
  part: RangePart;
  deltaBeats: number;
  deltaLanes: number;
}

/**
 * Adjusts `deltaBeats` so that `anchorBeat` lands on a whole beat. Staying in place also counts as
 * a snap position, so that a clip between beats can change lanes and keep its time.
 */
function snapDelta(anchorBeat: number, deltaBeats: number): number {
  'worklet';
  const snappedDelta = Math.round(anchorBeat + deltaBeats) - anchorBeat;
  return Math.abs(deltaBeats) <= Math.abs(snappedDelta - deltaBeats) ? 0 : snappedDelta;
}

export function getClipDrag(
  hit: SelectionHit,
  from: LanePoint,
  to: LanePoint,
  limits: SelectionLimits,
  isSnapEnabled: boolean,
): ClipDrag {
  'worklet';
  const { box, part } = hit;
  const anchorBeat = part === 'end' ? box.endBeat : box.startBeat;
  const pointerDelta = to.beat - from.beat;
  const deltaBeats = isSnapEnabled ? snapDelta(anchorBeat, pointerDelta) : pointerDelta;
  if (part !== 'body') {
    const { minDeltaBeats, maxDeltaBeats } = limits[part];
    return {
      part,
      deltaBeats: clampValue(deltaBeats, minDeltaBeats, maxDeltaBeats),
      deltaLanes: 0,
    };
  }
  const { minDeltaBeats, minDeltaTrackIndex, maxDeltaTrackIndex } = limits.move;
  const deltaLanes = Math.floor(to.lane) - box.laneIndex;
  return {
    part,
    deltaBeats: Math.max(minDeltaBeats, deltaBeats),
    deltaLanes: clampValue(deltaLanes, minDeltaTrackIndex, maxDeltaTrackIndex),
  };
}

/** Returns `loop` with one of its points, or both for `body`, moved by `pointerDelta` beats. */
export function getDraggedLoop(
  loop: BeatRange,
  part: RangePart,
  pointerDelta: number,
  isSnapEnabled: boolean,
): BeatRange {
  'worklet';
  const { startBeat, endBeat } = loop;
  const anchorBeat = part === 'end' ? endBeat : startBeat;
  const deltaBeats = isSnapEnabled ? snapDelta(anchorBeat, pointerDelta) : pointerDelta;
  if (part === 'start') {
    return {
      startBeat: clampValue(startBeat + deltaBeats, 0, endBeat - MIN_LOOP_BEAT_COUNT),
      endBeat,
    };
  }
  if (part === 'end') {
    return { startBeat, endBeat: Math.max(startBeat + MIN_LOOP_BEAT_COUNT, endBeat + deltaBeats) };
  }
  const shiftBeats = Math.max(-startBeat, deltaBeats);
  return { startBeat: startBeat + shiftBeats, endBeat: endBeat + shiftBeats };
}

/**
 * Returns the scroll speed in points per second along one axis of `length` points. It rises as
 * `position` nears an edge, and is 0 unless the pointer has moved toward that edge from `origin`.
 */
export function getEdgeScrollSpeed(position: number, origin: number, length: number): number {
  'worklet';
  const direction = Math.sign(position - origin);
  const edgeDistance = direction > 0 ? length - position : position;
  const depth = clampValue(1 - edgeDistance / EDGE_ZONE_WIDTH, 0, 1);
  return direction * depth * depth * MAX_EDGE_SCROLL_POINTS_PER_SEC;
}
