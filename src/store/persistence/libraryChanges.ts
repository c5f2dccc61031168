import type { Song } from '@/song/model';

import type { RootState } from '../types';

type LibraryState = RootState['library'];

/** Songs that were added, changed or removed, and damaged songs that were removed. */
export function findChangedSongIds(previous: LibraryState, next: LibraryState): string[] {
  if (previous === next) return [];
  const remainingDamagedIds = new Set(next.damagedSongs.map(({ id }) => id));
  return [
    ...Object.keys(next.songs).filter((id) => next.songs[id] !== previous.songs[id]),
    ...Object.keys(previous.songs).filter((id) => !next.songs[id]),
    ...previous.damagedSongs.map(({ id }) => id).filter((id) => !remainingDamagedIds.has(id)),
  ];
}

/** The audio files that `previous` refers to and `next` does not. */
export function findReleasedAudioFileIds(
  previous: Song | undefined,
  next: Song | undefined,
): string[] {
  if (!previous || previous.audioFiles === next?.audioFiles) return [];
  return Object.keys(previous.audioFiles).filter((id) => !next?.audioFiles[id]);
}
