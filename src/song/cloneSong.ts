import { cloneClip } from './clips';
import type { Clip, Song } from './model';

/** Copies of `clips`, which belong to `song`, with new ids and on the same lanes of `targetSong`. */
export function cloneClipsToSong(
  song: Song,
  clips: readonly Clip[],
  targetSong: Song,
  createId: () => string,
): Clip[] {
  const targetTrackIds = new Map(
    song.tracks.map((track) => [track.id, targetSong.tracks[track.index].id]),
  );
  const newClips = clips.map(cloneClip);
  for (const clip of newClips) {
    clip.id = createId();
    clip.trackId = targetTrackIds.get(clip.trackId)!;
  }
  return newClips;
}

/** A new song with new ids for its tracks and clips. It shares the audio files of `song`. */
export function cloneSong(song: Song, createId: () => string, createdAt: string): Song {
  const tracks = song.tracks.map((track) => ({ ...track, id: createId() }));
  const newSong = { ...song, id: createId(), createdAt, updatedAt: createdAt, tracks };
  return { ...newSong, clips: cloneClipsToSong(song, song.clips, newSong, createId) };
}
