import { createSet, matchSubset } from './collections';
import type { AudioFile, Clip, Song } from './model';

/** A clip that plays all of `file` as it is. */
export function createClip(
  file: AudioFile,
  fields: Pick<Clip, 'id' | 'trackId' | 'startBeat'>,
): Clip {
  return {
    ...fields,
    audioFileId: file.id,
    offsetSec: 0,
    durationSec: file.lengthSec,
    reversed: false,
    gain: 1,
  };
}

/** Six times faster on Hermes than `{ ...clip }`, which matters when every clip is changed. */
export function cloneClip(clip: Clip): Clip {
  const { id, trackId, audioFileId, startBeat, offsetSec, durationSec, reversed, gain } = clip;
  return { id, trackId, audioFileId, startBeat, offsetSec, durationSec, reversed, gain };
}

/** In stacking order. Ids that the song does not have are ignored. */
export function getClipsByIds(song: Pick<Song, 'clips'>, clipIds: readonly string[]): Clip[] {
  if (clipIds.length === 0) return [];
  const matches = matchSubset(getClipIds(song.clips), clipIds);
  return song.clips.filter((_clip, index) => matches[index]);
}

export function getClipIds(clips: readonly Clip[]): string[] {
  return clips.map((clip) => clip.id);
}

/** Each file that `clips` refer to, once. */
export function getClipAudioFiles(song: Song, clips: readonly Clip[]): AudioFile[] {
  const audioFileIds = createSet(clips.map((clip) => clip.audioFileId));
  return Array.from(audioFileIds, (audioFileId) => song.audioFiles[audioFileId]);
}

export function addAudioFiles(song: Song, audioFiles: readonly AudioFile[]): Song {
  const newFiles = audioFiles.filter((file) => song.audioFiles[file.id] === undefined);
  if (newFiles.length === 0) return song;
  const mergedFiles = { ...song.audioFiles };
  for (const file of newFiles) mergedFiles[file.id] = file;
  return { ...song, audioFiles: mergedFiles };
}

export function removeAudioFiles(song: Song, audioFileIds: readonly string[]): Song {
  if (audioFileIds.length === 0) return song;
  const audioFiles = { ...song.audioFiles };
  for (const audioFileId of audioFileIds) delete audioFiles[audioFileId];
  return { ...song, audioFiles };
}

/** Drops the entries of `song.audioFiles` that no clip refers to. */
export function pruneAudioFiles(song: Song): Song {
  return addAudioFiles({ ...song, audioFiles: {} }, getClipAudioFiles(song, song.clips));
}

/** Puts `clips` on top. `audioFiles` are their files; those that the song has can be left out. */
export function addClips(
  song: Song,
  clips: readonly Clip[],
  audioFiles: readonly AudioFile[] = [],
): Song {
  if (clips.length === 0) return song;
  return { ...addAudioFiles(song, audioFiles), clips: song.clips.concat(clips) };
}

/** The clips of `song` other than `clips`, which are matched by reference. */
export function getOtherClips(song: Song, clips: readonly Clip[]): Clip[] {
  const matches = matchSubset(song.clips, clips);
  return song.clips.filter((_clip, index) => !matches[index]);
}

/** Also removes the files that only `clips` refer to. */
export function removeClips(song: Song, clips: readonly Clip[]): Song {
  const remainingClips = getOtherClips(song, clips);
  const unusedFileIds = new Set(clips.map((clip) => clip.audioFileId));
  for (const clip of remainingClips) unusedFileIds.delete(clip.audioFileId);
  return removeAudioFiles({ ...song, clips: remainingClips }, [...unusedFileIds]);
}

/** Replaces each of `clips` in place with the result of `update`, which may be several clips. */
export function updateClips(
  song: Song,
  clips: readonly Clip[],
  update: (clip: Clip) => Clip | Clip[],
): Song {
  if (clips.length === 0) return song;
  const matches = matchSubset(song.clips, clips);
  return {
    ...song,
    clips: song.clips.flatMap((clip, index) => (matches[index] ? update(clip) : clip)),
  };
}
