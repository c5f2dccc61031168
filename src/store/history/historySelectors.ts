import { selectOpenSong } from '../editor/editorSelectors';
import { selectIsRecording } from '../transport/transportSelectors';
import type { RootState } from '../types';
import { EMPTY_HISTORY, type SongHistory } from './songHistory';

export function selectSongHistory(state: RootState, songId: string): SongHistory {
  return state.history[songId] ?? EMPTY_HISTORY;
}

function selectOpenHistory(state: RootState): SongHistory {
  const song = selectOpenSong(state);
  return song ? selectSongHistory(state, song.id) : EMPTY_HISTORY;
}

/** A recording in progress can be undone, although it has no entry yet. */
export function selectCanUndo(state: RootState): boolean {
  return selectOpenHistory(state).cursor > 0 || selectIsRecording(state);
}

export function selectCanRedo(state: RootState): boolean {
  const { entries, cursor } = selectOpenHistory(state);
  return cursor < entries.length && !selectIsRecording(state);
}
