// Each edit takes clips of `song`, at least one, and returns `song` itself if nothing changes.

import { clamp } from './clamp';
import {
  type ClipEdge,
  getMoveLimits,
  getTrimLimits,
  MAX_CLIP_GAIN,
  MIN_CLIP_DURATION_SEC,
} from './clipLimits';
import { cloneClip, getOtherClips, updateClips } from './clips';
import type { Clip, Song } from './model';
import { normalizeBeat, sliceClip } from './sliceClip';
import { convertSecondsToBeats, getClipEndBeat } from './timing';

export function reverseClips(song: Song, clips: readonly Clip[]): Song {
  return updateClips(song, clips, (clip) => {
    const reversedClip = cloneClip(clip);
    reversedClip.reversed = !clip.reversed;
    return reversedClip;
  });
}

export function setClipGain(song: Song, clips: readonly Clip[], requestedGain: number): Song {
  const gain = clamp(requestedGain, 0, MAX_CLIP_GAIN);
  const differingClips = clips.filter((clip) => clip.gain !== gain);
  return updateClips(song, differingClips, (clip) => {
    const scaledClip = cloneClip(clip);
    scaledClip.gain = gain;
    return scaledClip;
  });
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
  const trackIds = song.tracks.map((track) => track.id);
  const movedClips = clips.map(cloneClip);
  for (const clip of movedClips) {
    clip.startBeat = normalizeBeat(clip.startBeat + beatShift);
    if (trackShift !== 0) clip.trackId = trackIds[trackIds.indexOf(clip.trackId) + trackShift];
  }
  return { ...song, clips: getOtherClips(song, clips).concat(movedClips) };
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
  return updateClips(song, clips, (clip) => {
    const startBeat = clip.startBeat + (edge === 'start' ? beatShift : 0);
    const endBeat = getClipEndBeat(clip, song.baseTempoBpm) + (edge === 'end' ? beatShift : 0);
    return sliceClip(clip, { startBeat, endBeat }, song.baseTempoBpm);
  });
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
  const splittableClips = clips.filter((clip) => canSplitClip(song, clip, beat));
  return updateClips(song, splittableClips, (clip) => {
    const earlierRange = { startBeat: clip.startBeat, endBeat: beat };
    const laterRange = { startBeat: beat, endBeat: getClipEndBeat(clip, baseTempoBpm) };
    return [
      sliceClip(clip, earlierRange, baseTempoBpm),
      { ...sliceClip(clip, laterRange, baseTempoBpm), id: createId() },
    ];
  });
}
