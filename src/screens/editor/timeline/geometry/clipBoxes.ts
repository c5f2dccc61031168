import { type Clip, TRACK_COUNT } from '@/song/model';
import type { BeatRange } from '@/song/timing';

/** Clips that abut within this many beats do not overlap. */
const OVERLAP_TOLERANCE_BEATS = 1e-3;

/** A clip's extent in the timeline. Plain data, so that worklets can read it. */
export interface ClipBox extends BeatRange {
  laneIndex: number;
}

export interface PlacedClip extends ClipBox {
  clip: Clip;
}

export interface LayeredClip extends PlacedClip {
  /** The greatest number of clips that are under this one at any one beat. */
  layerIndex: number;
  /** Where the first clip over this one starts, or the end of this one. */
  exposedEndBeat: number;
}

export function doRangesOverlap(first: BeatRange, second: BeatRange): boolean {
  return (
    first.startBeat < second.endBeat - OVERLAP_TOLERANCE_BEATS &&
    second.startBeat < first.endBeat - OVERLAP_TOLERANCE_BEATS
  );
}

/** The greatest number of `ranges` that overlap at one beat. */
function getMaxOverlapCount(ranges: readonly BeatRange[]): number {
  const startBeats = Float64Array.from(ranges, (range) => range.startBeat).sort();
  const endBeats = Float64Array.from(ranges, (range) => range.endBeat).sort();
  let endedCount = 0;
  let maxCount = 0;
  startBeats.forEach((startBeat, index) => {
    while (endBeats[endedCount] - OVERLAP_TOLERANCE_BEATS <= startBeat) endedCount++;
    maxCount = Math.max(maxCount, index + 1 - endedCount);
  });
  return maxCount;
}

/** Returns the clips that overlap `range`, lane by lane in stacking order, each with its layer. */
export function getLayeredClips(clips: readonly PlacedClip[], range: BeatRange): LayeredClip[] {
  const drawnClips = new Set(clips.filter((placed) => doRangesOverlap(placed, range)));
  // A clip's layer depends on all the clips under it, also on those outside `range`.
  const extent = { startBeat: Infinity, endBeat: -Infinity };
  for (const { startBeat, endBeat } of drawnClips) {
    extent.startBeat = Math.min(extent.startBeat, startBeat);
    extent.endBeat = Math.max(extent.endBeat, endBeat);
  }
  const clipsByLane: PlacedClip[][] = [];
  for (const placed of clips) {
    if (doRangesOverlap(placed, extent)) (clipsByLane[placed.laneIndex] ??= []).push(placed);
  }

  return clipsByLane.flatMap((laneClips) =>
    laneClips.flatMap((placed, index) => {
      if (!drawnClips.has(placed)) return [];
      const lowerClips = laneClips
        .slice(0, index)
        .filter((lower) => doRangesOverlap(lower, placed));
      const upperStartBeats = laneClips
        .slice(index + 1)
        .filter((upper) => drawnClips.has(upper) && doRangesOverlap(upper, placed))
        .map((upper) => upper.startBeat);
      return {
        ...placed,
        layerIndex: getMaxOverlapCount(lowerClips),
        exposedEndBeat: Math.min(placed.endBeat, ...upperStartBeats),
      };
    }),
  );
}

/** The parts of `range` that none of `covers` overlaps, from the earliest. */
export function getExposedRanges(range: BeatRange, covers: readonly BeatRange[]): BeatRange[] {
  const sortedCovers = covers
    .filter((cover) => doRangesOverlap(cover, range))
    .sort((first, second) => first.startBeat - second.startBeat);
  const exposedRanges: BeatRange[] = [];
  let { startBeat } = range;
  for (const cover of sortedCovers) {
    if (cover.startBeat > startBeat) exposedRanges.push({ startBeat, endBeat: cover.startBeat });
    startBeat = Math.max(startBeat, cover.endBeat);
  }
  if (startBeat < range.endBeat) exposedRanges.push({ startBeat, endBeat: range.endBeat });
  return exposedRanges;
}

/** For each lane, the ranges of at least `minBeatCount` that none of `clips` overlaps. */
export function findLaneGaps(clips: readonly ClipBox[], minBeatCount: number): BeatRange[][] {
  const allBeats = { startBeat: -Infinity, endBeat: Infinity };
  return Array.from({ length: TRACK_COUNT }, (_, laneIndex) =>
    getExposedRanges(
      allBeats,
      clips.filter((box) => box.laneIndex === laneIndex),
    ).filter((gap) => gap.endBeat - gap.startBeat >= minBeatCount),
  );
}
