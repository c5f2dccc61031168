import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Song } from '@/song/model';

import { openSong } from '../editor/editorSlice';
import { replaceSong } from '../history/replaceSong';

export interface DamagedSong {
  id: string;
  reason: 'unreadable' | 'newerVersion';
}

/** Launch reads the top of the Song List first. The app is usable from `remainingSongs` on. */
type LoadPhase = 'notStarted' | 'firstSongs' | 'remainingSongs' | 'finished';

interface LibraryState {
  loadPhase: LoadPhase;
  songs: Record<string, Song>;
  damagedSongs: DamagedSong[];
  /** Songs with a recording that was recovered at launch, until they are opened. */
  recoveredSongIds: string[];
}

const initialState: LibraryState = {
  loadPhase: 'notStarted',
  songs: {},
  damagedSongs: [],
  recoveredSongIds: [],
};

export const setLibrary = createAction<{ songs: Song[]; damagedSongs: DamagedSong[] }>(
  'library/setLibrary',
);
export const setLoadPhase = createAction<LoadPhase>('library/setLoadPhase');
export const addSong = createAction<Song>('library/addSong');
/** Takes the id of a song or of a damaged song. */
export const removeSong = createAction<string>('library/removeSong');
export const markSongRecovered = createAction<string>('library/markSongRecovered');

function putSong(state: LibraryState, song: Song): LibraryState {
  return { ...state, songs: { ...state.songs, [song.id]: song } };
}

function clearRecoveredMark(state: LibraryState, songId: string): LibraryState {
  if (!state.recoveredSongIds.includes(songId)) return state;
  return { ...state, recoveredSongIds: state.recoveredSongIds.filter((id) => id !== songId) };
}

export function libraryReducer(state = initialState, action: UnknownAction): LibraryState {
  if (replaceSong.match(action)) return putSong(state, action.payload.song);
  if (addSong.match(action)) return putSong(state, action.payload);
  if (openSong.match(action)) return clearRecoveredMark(state, action.payload);
  if (setLoadPhase.match(action)) return { ...state, loadPhase: action.payload };
  if (setLibrary.match(action)) {
    const songs = Object.fromEntries(action.payload.songs.map((song) => [song.id, song]));
    return { ...state, songs, damagedSongs: action.payload.damagedSongs };
  }
  if (removeSong.match(action)) {
    const songs = { ...state.songs };
    delete songs[action.payload];
    const damagedSongs = state.damagedSongs.filter(({ id }) => id !== action.payload);
    return { ...clearRecoveredMark(state, action.payload), songs, damagedSongs };
  }
  if (markSongRecovered.match(action) && !state.recoveredSongIds.includes(action.payload)) {
    return { ...state, recoveredSongIds: [...state.recoveredSongIds, action.payload] };
  }
  return state;
}
