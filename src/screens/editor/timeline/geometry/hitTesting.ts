import type { BeatRange } from '@/song/timing';

import { type ClipBox, doRangesOverlap, type PlacedClip } from './clipBoxes';
import { HANDLE_TOUCH_RADIUS } from './dimensions';

/** A tap this many points beside a clip still hits it, so that a very short clip is reachable. */
const TAP_TOLERANCE = 4;

export interface LanePoint {
  beat: number;
  /** In lanes from the top of the first one; the whole part is the lane index. */
  lane: number;
}

export type RangePart = 'start' | 'end' | 'body';

export interface SelectionHit {
  box: ClipBox;
  part: RangePart;
}

/** An edge's touch area reaches at most a third into the range, so that its body stays usable. */
export function findRangePart(
  range: BeatRange,
  beat: number,
  pointsPerBeat: number,
): RangePart | null {
  'worklet';
  const outerBeats = HANDLE_TOUCH_RADIUS / pointsPerBeat;
  const innerBeats = Math.min(outerBeats, (range.endBeat - range.startBeat) / 3);
  if (beat < range.startBeat - outerBeats || beat > range.endBeat + outerBeats) return null;
  if (beat <= range.startBeat + innerBeats) return 'start';
  return beat >= range.endBeat - innerBeats ? 'end' : 'body';
}

/** A box that contains `point` wins over a neighbor whose handle reaches it. */
export function findSelectionHit(
  boxes: readonly ClipBox[],
  point: LanePoint,
  pointsPerBeat: number,
): SelectionHit | null {
  'worklet';
  let outerHit: SelectionHit | null = null;
  for (let index = boxes.length - 1; index >= 0; index--) {
    const box = boxes[index];
    if (box.laneIndex !== Math.floor(point.lane)) continue;
    const part = findRangePart(box, point.beat, pointsPerBeat);
    if (part === null) continue;
    if (point.beat >= box.startBeat && point.beat <= box.endBeat) return { box, part };
    outerHit = { box, part };
  }
  return outerHit;
}

/** Returns the ids of the clips at `point`, topmost first. */
export function findClipIdsAt(
  clips: readonly PlacedClip[],
  point: LanePoint,
  pointsPerBeat: number,
): string[] {
  const laneClips = clips.filter((placed) => placed.laneIndex === Math.floor(point.lane));
  const findWithin = (toleranceBeats: number): string[] =>
    laneClips
      .filter(({ startBeat }) => startBeat - toleranceBeats <= point.beat)
      .filter(({ endBeat }) => point.beat < endBeat + toleranceBeats)
      .map((placed) => placed.clip.id)
      .reverse();
  const exactIds = findWithin(0);
  return exactIds.length > 0 ? exactIds : findWithin(TAP_TOLERANCE / pointsPerBeat);
}

/** A tap selects the top clip of `hitIds`, or the one under the clip that is selected alone. */
export function getTapSelection(hitIds: string[], selectedIds: readonly string[]): string[] {
  if (hitIds.length === 0) return [];
  const selectedIndex = selectedIds.length === 1 ? hitIds.indexOf(selectedIds[0]) : -1;
  return [hitIds[(selectedIndex + 1) % hitIds.length]];
}

/** Returns the ids of the clips that the rectangle between two corners touches. */
export function findClipIdsInArea(
  clips: readonly PlacedClip[],
  from: LanePoint,
  to: LanePoint,
): string[] {
  const range = { startBeat: Math.min(from.beat, to.beat), endBeat: Math.max(from.beat, to.beat) };
  const firstLaneIndex = Math.floor(Math.min(from.lane, to.lane));
  const lastLaneIndex = Math.floor(Math.max(from.lane, to.lane));
  return clips
    .filter(({ laneIndex }) => laneIndex >= firstLaneIndex && laneIndex <= lastLaneIndex)
    .filter((placed) => doRangesOverlap(placed, range))
    .map((placed) => placed.clip.id);
}

export type LaneDrag =
  | { kind: 'scroll' }
  | { kind: 'area'; from: LanePoint }
  | { kind: 'clips'; from: LanePoint; hit: SelectionHit };

interface DragStart {
  from: LanePoint;
  hit: SelectionHit | null;
  isVertical: boolean;
  isAfterLongPress: boolean;
}

/** An edge is trimmed only by a plain horizontal drag; any other drag from it moves the clip. */
export function classifyLaneDrag({ from, hit, isVertical, isAfterLongPress }: DragStart): LaneDrag {
  'worklet';
  if (!isVertical && !isAfterLongPress) {
    return hit === null ? { kind: 'scroll' } : { kind: 'clips', from, hit };
  }
  if (hit !== null && from.beat >= hit.box.startBeat && from.beat <= hit.box.endBeat) {
    return { kind: 'clips', from, hit: { box: hit.box, part: 'body' } };
  }
  return { kind: 'area', from };
}
