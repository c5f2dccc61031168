// Thunk builders for actions that apply to the open song or to its selection.

import type { Clip, Song } from '@/song/model';

import { commitEdit, type SongEdit, updateSong } from '../history/historyThunks';
import type { HistoryKind } from '../history/songHistory';
import type { AppThunk } from '../types';
import { selectOpenSong, selectSelectedClips } from './editorSelectors';

/** Dispatches the result of `createThunk`, unless no song is open. */
export function runOnOpenSong(createThunk: (song: Song) => AppThunk): AppThunk {
  return (dispatch, getState) => {
    const song = selectOpenSong(getState());
    if (song) dispatch(createThunk(song));
  };
}

/** Dispatches the result of `createThunk`, unless the selection is empty. */
export function runOnSelection(createThunk: (song: Song, clips: Clip[]) => AppThunk): AppThunk {
  return runOnOpenSong((song) => (dispatch, getState) => {
    const clips = selectSelectedClips(getState());
    if (clips.length > 0) dispatch(createThunk(song, clips));
  });
}

export function updateOpenSong(edit: SongEdit): AppThunk {
  return runOnOpenSong((song) => updateSong(song.id, edit));
}

export function commitOpenSongEdit(kind: HistoryKind, edit: SongEdit): AppThunk {
  return runOnOpenSong((song) => commitEdit(song.id, kind, edit));
}

export function commitSelectionEdit(
  kind: HistoryKind,
  edit: (song: Song, clips: Clip[]) => Song,
): AppThunk {
  return runOnSelection((song, clips) => commitEdit(song.id, kind, () => edit(song, clips)));
}
