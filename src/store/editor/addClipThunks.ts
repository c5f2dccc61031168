// Steps shared by the edits that create clips.

import { MAX_CLIP_COUNT } from '@/song/clipLimits';
import { getClipIds } from '@/song/clips';
import type { Song } from '@/song/model';

import { selectSongHistory } from '../history/historySelectors';
import { commitEdit, type SongEdit } from '../history/historyThunks';
import type { HistoryKind } from '../history/songHistory';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { setSelection } from './editorSlice';

export function formatClipCount(clipCount: number): string {
  return clipCount === 1 ? '1 clip' : `${clipCount.toLocaleString('en-US')} clips`;
}

/** Returns false and tells the user if `addedClipCount` more clips would pass the limit. */
export function checkClipCapacity(song: Song, addedClipCount: number): AppThunk<boolean> {
  return (dispatch) => {
    if (song.clips.length + addedClipCount <= MAX_CLIP_COUNT) return true;
    const message = `A song holds up to ${formatClipCount(MAX_CLIP_COUNT)}. Bounce some into one first.`;
    dispatch(showNotice({ message, tone: 'error' }));
    return false;
  };
}

/** Like `commitEdit`. If the song is open, the clips that `edit` adds become the selection. */
export function commitNewClips(songId: string, kind: HistoryKind, edit: SongEdit): AppThunk {
  return (dispatch, getState) => {
    const previousHistory = selectSongHistory(getState(), songId);
    dispatch(commitEdit(songId, kind, edit));
    const history = selectSongHistory(getState(), songId);
    if (history === previousHistory || getState().editor.songId !== songId) return;
    const { beforeSnapshot, afterSnapshot } = history.entries[history.cursor - 1];
    const previousIds = new Set(getClipIds(beforeSnapshot.clips));
    dispatch(setSelection(getClipIds(afterSnapshot.clips).filter((id) => !previousIds.has(id))));
  };
}
