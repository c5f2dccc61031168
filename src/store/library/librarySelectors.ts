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

/** Last edited first. */
export const selectSongsByDate = createSelector([selectSongs], (songs): Song[] =>
  Object.values(songs)
    .map((song) => ({ song, updatedAtMs: Date.parse(song.updatedAt) }))
    .reverse()
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ song }) => song),
);

export const selectSongNames = createSelector([selectSongs], (songs): string[] =>
  Object.values(songs).map((song) => song.name),
);

export const selectDefaultSongName = createSelector([selectSongNames], createDefaultSongName);
