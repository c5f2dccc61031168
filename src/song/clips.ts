import type { AudioFile, Clip, Song } from './model';

export function getTrackClips(song: Song, trackId: string): Clip[] {
  return song.clips.filter((clip) => clip.trackId === trackId);
}

/** In stacking order. Ids that the song does not have are ignored. */
export function getClipsByIds(song: Song, clipIds: readonly string[]): Clip[] {
  const clipIdSet = new Set(clipIds);
  return song.clips.filter((clip) => clipIdSet.has(clip.id));
}

export function getClipIds(clips: readonly Clip[]): string[] {
  return clips.map((clip) => clip.id);
}

/** Each file that `clips` refer to, once. */
export function getClipAudioFiles(song: Song, clips: readonly Clip[]): AudioFile[] {
  const audioFileIds = new Set(clips.map((clip) => clip.audioFileId));
  return Array.from(audioFileIds, (audioFileId) => song.audioFiles[audioFileId]);
}

export function addAudioFiles(song: Song, audioFiles: readonly AudioFile[]): Song {
  const newFiles = audioFiles.filter((file) => song.audioFiles[file.id] === undefined);
  if (newFiles.length === 0) return song;
  const mergedFiles = { ...song.audioFiles };
  for (const file of newFiles) mergedFiles[file.id] = file;
  return { ...song, audioFiles: mergedFiles };
}

/** Drops the entries of `song.audioFiles` that no clip refers to. */
export function pruneAudioFiles(song: Song): Song {
  const usedFiles = getClipAudioFiles(song, song.clips);
  if (usedFiles.length === Object.keys(song.audioFiles).length) return song;
  return addAudioFiles({ ...song, audioFiles: {} }, usedFiles);
}

/** Puts `clips` on top. `audioFiles` must include each of their files that the song lacks. */
export function addClips(
  song: Song,
  clips: readonly Clip[],
  audioFiles: readonly AudioFile[] = [],
): Song {
  if (clips.length === 0) return song;
  return { ...addAudioFiles(song, audioFiles), clips: song.clips.concat(clips) };
}

/** Leaves `audioFiles` as it is; see `pruneAudioFiles`. */
export function removeClips(song: Song, clips: readonly Clip[]): Song {
  if (clips.length === 0) return song;
  const removedIds = new Set(getClipIds(clips));
  return { ...song, clips: song.clips.filter((clip) => !removedIds.has(clip.id)) };
}

/** Substitutes each of `clips` for the clip with its id, at the same stacking index. */
export function replaceClips(song: Song, clips: readonly Clip[]): Song {
  const clipsById = new Map(clips.map((clip) => [clip.id, clip]));
  const updatedClips = song.clips.map((clip) => clipsById.get(clip.id) ?? clip);
  const isUnchanged = updatedClips.every((clip, index) => clip === song.clips[index]);
  return isUnchanged ? song : { ...song, clips: updatedClips };
}
