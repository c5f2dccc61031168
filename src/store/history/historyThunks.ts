// Every change to an existing song goes through one of these thunks. Each does nothing if the song
// has been deleted, which a recording or a render can outlast.

import type { Song } from '@/song/model';
import { applySongChange, diffSongs, revertSongChange } from '@/song/songChange';

import { selectOpenSong } from '../editor/editorSelectors';
import { selectSongById } from '../library/librarySelectors';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { describeEntry } from './describeEntry';
import { selectCanRedo, selectSongHistory } from './historySelectors';
import { replaceSong } from './replaceSong';
import {
  dropLastEntry,
  type HistoryKind,
  moveCursor,
  pushEntry,
  type SongHistory,
} from './songHistory';

/** Returns its argument when there is nothing to change. */
export type SongEdit = (song: Song) => Song;

function storeSong(song: Song, history?: SongHistory): AppThunk {
  return (dispatch) => {
    dispatch(replaceSong({ song: { ...song, updatedAt: new Date().toISOString() }, history }));
  };
}

/** Changes a song without a history entry. `edit` must not change or remove a clip. */
export function updateSong(songId: string, edit: SongEdit): AppThunk {
  return (dispatch, getState) => {
    const song = selectSongById(getState(), songId);
    if (!song) return;
    const editedSong = edit(song);
    if (editedSong !== song) dispatch(storeSong(editedSong));
  };
}

/** Changes a song and pushes one history entry, unless nothing that undo covers has changed. */
export function commitEdit(songId: string, kind: HistoryKind, edit: SongEdit): AppThunk {
  return (dispatch, getState) => {
    const song = selectSongById(getState(), songId);
    if (!song) return;
    const editedSong = edit(song);
    if (editedSong === song) return;
    const change = diffSongs(song, editedSong);
    const history = selectSongHistory(getState(), songId);
    dispatch(storeSong(editedSong, change ? pushEntry(history, { kind, ...change }) : history));
  };
}

/**
 * Like `commitEdit`, for one step of a drag that is heard while it lasts. Each step replaces the
 * entry of the previous one, so the whole gesture is one entry, or none if it ends where it began.
 */
export function commitGestureStep(
  songId: string,
  kind: HistoryKind,
  edit: SongEdit,
  { isLastStep }: { isLastStep: boolean },
): AppThunk {
  return (dispatch, getState) => {
    const song = selectSongById(getState(), songId);
    if (!song) return;
    const editedSong = edit(song);
    let history = selectSongHistory(getState(), songId);
    if (editedSong === song && !history.isGestureOpen) return;
    let songBeforeGesture = song;
    if (history.isGestureOpen) {
      songBeforeGesture = revertSongChange(song, history.entries[history.cursor - 1]);
      history = dropLastEntry(history);
    }
    const change = diffSongs(songBeforeGesture, editedSong);
    if (change) {
      history = { ...pushEntry(history, { kind, ...change }), isGestureOpen: !isLastStep };
    }
    dispatch(storeSong(editedSong, history));
  };
}

/** Reverts the last entry of the open song. The Undo button uses `requestUndo` instead. */
export function undoEdit(): AppThunk {
  return (dispatch, getState) => {
    const song = selectOpenSong(getState());
    if (!song) return;
    const history = selectSongHistory(getState(), song.id);
    if (history.cursor === 0) return;
    const entry = history.entries[history.cursor - 1];
    dispatch(storeSong(revertSongChange(song, entry), moveCursor(history, -1)));
    dispatch(showNotice({ message: `Undid ${describeEntry(entry)}`, topic: 'history' }));
  };
}

export function redoEdit(): AppThunk {
  return (dispatch, getState) => {
    const song = selectOpenSong(getState());
    if (!song || !selectCanRedo(getState())) return;
    const history = selectSongHistory(getState(), song.id);
    const entry = history.entries[history.cursor];
    dispatch(storeSong(applySongChange(song, entry), moveCursor(history, 1)));
    dispatch(showNotice({ message: `Redid ${describeEntry(entry)}`, topic: 'history' }));
  };
}
