// Steps shared by the edits that create clips.

import { MAX_CLIP_COUNT } from '@/song/clipLimits';
import { getClipIds } from '@/song/clips';
import type { Song } from '@/song/model';

import { commitEdit, type SongEdit } from '../history/historyThunks';
import type { HistoryKind } from '../history/songHistory';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { selectOpenSong } from './editorSelectors';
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
    const songBefore = selectOpenSong(getState());
    dispatch(commitEdit(songId, kind, edit));
    const songAfter = selectOpenSong(getState());
    if (!songBefore || !songAfter || songAfter === songBefore) return;
    const previousIds = new Set(getClipIds(songBefore.clips));
    dispatch(setSelection(getClipIds(songAfter.clips).filter((id) => !previousIds.has(id))));
  };
}
