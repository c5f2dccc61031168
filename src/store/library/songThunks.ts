import { cloneSong } from '@/song/cloneSong';
import { createSong, type NewSongValues } from '@/song/createSong';
import { mergeFields } from '@/song/mergeFields';
import { createCopyName } from '@/song/songNames';
import { nameSchema, newSongSchema } from '@/song/validation';

import { updateSong } from '../history/historyThunks';
import { leaveEditor } from '../transport/editorSession';
import type { AppThunk } from '../types';
import { selectSongById, selectSongNames } from './librarySelectors';
import { addSong, removeSong } from './librarySlice';

/** Returns the id of the new song. Throws if `values` does not satisfy `newSongSchema`. */
export function createNewSong(values: NewSongValues): AppThunk<string> {
  return (dispatch, _getState, { services }) => {
    const createdAt = new Date().toISOString();
    const song = createSong(newSongSchema.parse(values), services.createId, createdAt);
    dispatch(addSong(song));
    return song.id;
  };
}

/** Throws if `name` does not satisfy `nameSchema`. */
export function renameSong(songId: string, name: string): AppThunk {
  return updateSong(songId, (song) => mergeFields(song, { name: nameSchema.parse(name) }));
}

/** Returns the id of the copy, or null if the song does not exist. */
export function duplicateSong(songId: string): AppThunk<string | null> {
  return (dispatch, getState, { services }) => {
    const song = selectSongById(getState(), songId);
    if (!song) return null;
    const name = createCopyName(song.name, selectSongNames(getState()));
    const copy = cloneSong({ ...song, name }, services.createId, new Date().toISOString());
    dispatch(addSong(copy));
    return copy.id;
  };
}

/** Takes the id of a song or of a damaged song. On a tablet the song can be open beside the list. */
export function deleteSong(songId: string): AppThunk {
  return (dispatch, getState, { engine }) => {
    // A recording first becomes part of the song, so that its audio is deleted with it.
    if (getState().editor.songId === songId) engine.finishCaptureNow();
    dispatch(leaveEditor(songId));
    dispatch(removeSong(songId));
  };
}
