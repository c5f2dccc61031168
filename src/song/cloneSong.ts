import type { Song } from './model';

/** A new song with new ids for its tracks and clips. It shares the audio files of `song`. */
export function cloneSong(song: Song, createId: () => string, createdAt: string): Song {
  const newTrackIdById = Object.fromEntries(song.tracks.map((track) => [track.id, createId()]));
  return {
    ...song,
    id: createId(),
    createdAt,
    updatedAt: createdAt,
    tracks: song.tracks.map((track) => ({ ...track, id: newTrackIdById[track.id] })),
    clips: song.clips.map((clip) => ({
      ...clip,
      id: createId(),
      trackId: newTrackIdById[clip.trackId],
    })),
  };
}
