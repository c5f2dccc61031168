import { createSelector } from '@reduxjs/toolkit';

import type { Song } from '@/song/model';
import { createDefaultSongName } from '@/song/songNames';

import type { RootState } from '../types';

function selectSongs(state: RootState): Record<string, Song> {
  return state.library.songs;
}

export function selectSongById(state: RootState, songId: string): Song | null {
  // `songId` can come from a link, and must not match an inherited property such as "constructor".
  return Object.hasOwn(state.library.songs, songId) ? state.library.songs[songId] : null;
}

/** ISO 8601 times in UTC sort as strings. */
function compareNewestFirst(first: Song, second: Song): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

/** Last edited first. Among equal times, the song that was added last comes first. */
export const selectSongsByDate = createSelector([selectSongs], (songs): Song[] =>
  Object.values(songs).reverse().sort(compareNewestFirst),
);

export const selectSongNames = createSelector([selectSongs], (songs): string[] =>
  Object.values(songs).map((song) => song.name),
);

export const selectDefaultSongName = createSelector([selectSongNames], createDefaultSongName);

export function selectAreFirstSongsLoaded({ library }: RootState): boolean {
  return library.loadPhase === 'remainingSongs' || library.loadPhase === 'finished';
}

export function selectAreAllSongsLoaded({ library }: RootState): boolean {
  return library.loadPhase === 'finished';
}
