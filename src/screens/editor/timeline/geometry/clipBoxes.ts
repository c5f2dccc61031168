import { type Clip, type Song, TRACK_COUNT } from '@/song/model';
import { type BeatRange, getClipEndBeat } from '@/song/timing';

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
  /** 0 for a clip with nothing under it; otherwise one more than the highest clip under it. */
  layerIndex: number;
  /** Where the first clip over this one starts, or the end of this one. */
  exposedEndBeat: number;
}

/** Keeps the stacking order of `clips`. */
export function placeClips(
  clips: readonly Clip[],
  song: Pick<Song, 'tracks' | 'baseTempoBpm'>,
): PlacedClip[] {
  const laneIndexByTrackId = new Map(song.tracks.map((track) => [track.id, track.index]));
  return clips.map((clip) => ({
    clip,
    laneIndex: laneIndexByTrackId.get(clip.trackId) ?? 0,
    startBeat: clip.startBeat,
    endBeat: getClipEndBeat(clip, song.baseTempoBpm),
  }));
}

export function doRangesOverlap(first: BeatRange, second: BeatRange): boolean {
  return (
    first.startBeat < second.endBeat - OVERLAP_TOLERANCE_BEATS &&
    second.startBeat < first.endBeat - OVERLAP_TOLERANCE_BEATS
  );
}

/** Returns the clips that overlap `range`, in stacking order, each with its layer. */
export function getLayeredClips(clips: readonly PlacedClip[], range: BeatRange): LayeredClip[] {
  const clipsByLane: LayeredClip[][] = [];
  for (const placed of clips) {
    if (!doRangesOverlap(placed, range)) continue;
    const laneClips = (clipsByLane[placed.laneIndex] ??= []);
    let layerIndex = 0;
    for (const lower of laneClips) {
      if (!doRangesOverlap(lower, placed)) continue;
      layerIndex = Math.max(layerIndex, lower.layerIndex + 1);
      lower.exposedEndBeat = Math.min(lower.exposedEndBeat, placed.startBeat);
    }
    laneClips.push({ ...placed, layerIndex, exposedEndBeat: placed.endBeat });
  }
  return clipsByLane.flat();
}

/** For each lane, the ranges of at least `minBeatCount` that none of `clips` overlaps. */
export function findLaneGaps(clips: readonly ClipBox[], minBeatCount: number): BeatRange[][] {
  const gapsByLane = Array.from({ length: TRACK_COUNT }, (): BeatRange[] => []);
  const endBeatByLane = gapsByLane.map(() => -Infinity);
  for (const { laneIndex, startBeat, endBeat } of [...clips].sort(
    (first, second) => first.startBeat - second.startBeat,
  )) {
    const previousEndBeat = endBeatByLane[laneIndex];
    if (startBeat - previousEndBeat >= minBeatCount) {
      gapsByLane[laneIndex].push({ startBeat: previousEndBeat, endBeat: startBeat });
    }
    endBeatByLane[laneIndex] = Math.max(previousEndBeat, endBeat);
  }
  return gapsByLane.map((gaps, laneIndex) => [
    ...gaps,
    { startBeat: endBeatByLane[laneIndex], endBeat: Infinity },
  ]);
}
