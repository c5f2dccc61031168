// Each edit takes clips of `song`, at least one, and returns `song` itself if nothing changes.

import { clamp } from './clamp';
import {
  type ClipEdge,
  getMoveLimits,
  getTrimLimits,
  MAX_CLIP_GAIN,
  MIN_CLIP_DURATION_SEC,
} from './clipLimits';
import { addClips, removeClips, replaceClips } from './clips';
import { mergeFields } from './mergeFields';
import type { Clip, Song } from './model';
import { normalizeBeat, sliceClip } from './sliceClip';
import { convertSecondsToBeats, getClipEndBeat } from './timing';
import { getTrack } from './tracks';

export function reverseClips(song: Song, clips: readonly Clip[]): Song {
  const reversedClips = clips.map((clip) => ({ ...clip, reversed: !clip.reversed }));
  return replaceClips(song, reversedClips);
}

export function setClipGain(song: Song, clips: readonly Clip[], gain: number): Song {
  const changes = { gain: clamp(gain, 0, MAX_CLIP_GAIN) };
  const adjustedClips = clips.map((clip) => mergeFields(clip, changes));
  return replaceClips(song, adjustedClips);
}

/** Clamps the deltas to `getMoveLimits`. The moved clips go on top of those that they overlap. */
export function moveClips(
  song: Song,
  clips: readonly Clip[],
  deltaBeats: number,
  deltaTrackIndex: number,
): Song {
  const limits = getMoveLimits(song, clips);
  const beatShift = normalizeBeat(clamp(deltaBeats, limits.minDeltaBeats, Infinity));
  const trackShift = clamp(deltaTrackIndex, limits.minDeltaTrackIndex, limits.maxDeltaTrackIndex);
  if (beatShift === 0 && trackShift === 0) return song;
  const movedClips = clips.map((clip) => ({
    ...clip,
    startBeat: normalizeBeat(clip.startBeat + beatShift),
    trackId: song.tracks[getTrack(song, clip.trackId).index + trackShift].id,
  }));
  return addClips(removeClips(song, clips), movedClips);
}

/** Moves `edge` of every clip by `deltaBeats`, clamped to `getTrimLimits`. */
export function trimClips(
  song: Song,
  clips: readonly Clip[],
  edge: ClipEdge,
  deltaBeats: number,
): Song {
  const limits = getTrimLimits(song, clips, edge);
  const beatShift = normalizeBeat(clamp(deltaBeats, limits.minDeltaBeats, limits.maxDeltaBeats));
  if (beatShift === 0) return song;
  const trimmedClips = clips.map((clip) => {
    const startBeat = clip.startBeat + (edge === 'start' ? beatShift : 0);
    const endBeat = getClipEndBeat(clip, song.baseTempoBpm) + (edge === 'end' ? beatShift : 0);
    return sliceClip(clip, { startBeat, endBeat }, song.baseTempoBpm);
  });
  return replaceClips(song, trimmedClips);
}

/** True when both parts would have the minimum duration. */
export function canSplitClip(song: Song, clip: Clip, beat: number): boolean {
  const minBeatCount = convertSecondsToBeats(MIN_CLIP_DURATION_SEC, song.baseTempoBpm);
  const endBeat = getClipEndBeat(clip, song.baseTempoBpm);
  return beat >= clip.startBeat + minBeatCount && beat <= endBeat - minBeatCount;
}

/** Splits those of `clips` that span `beat`. The earlier part keeps the id. */
export function splitClips(
  song: Song,
  clips: readonly Clip[],
  beat: number,
  createId: () => string,
): Song {
  const { baseTempoBpm } = song;
  const splittableClips = new Set(clips.filter((clip) => canSplitClip(song, clip, beat)));
  if (splittableClips.size === 0) return song;
  const splitClip = (clip: Clip): Clip[] => {
    const earlierRange = { startBeat: clip.startBeat, endBeat: beat };
    const laterRange = { startBeat: beat, endBeat: getClipEndBeat(clip, baseTempoBpm) };
    return [
      sliceClip(clip, earlierRange, baseTempoBpm),
      { ...sliceClip(clip, laterRange, baseTempoBpm), id: createId() },
    ];
  };
  return {
    ...song,
    clips: song.clips.flatMap((clip) => (splittableClips.has(clip) ? splitClip(clip) : clip)),
  };
}
