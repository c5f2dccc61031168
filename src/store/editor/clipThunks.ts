import {
  canSplitClip,
  moveClips,
  reverseClips,
  setClipGain,
  splitClips,
  trimClips,
} from '@/song/clipEdits';
import type { ClipEdge } from '@/song/clipLimits';
import { getClipIds, removeClips } from '@/song/clips';
import { copyClips, pasteCopiedClips } from '@/song/copiedClips';
import { duplicateClips, planRepetitions } from '@/song/duplicateClips';
import { getNearestPlayedBeat } from '@/song/loopRegion';
import type { Song } from '@/song/model';

import { setClipboard } from '../clipboard/clipboardSlice';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { checkClipCapacity, commitNewClips, formatClipCount } from './addClipThunks';
import { setSelection } from './editorSlice';
import { commitSelectionEdit, runOnOpenSong, runOnSelection } from './thunkBuilders';

/** The playhead, on the nearest beat when snap is on and the transport runs. */
export function getEditBeat(song: Song): AppThunk<number> {
  return (_dispatch, getState, { engine }) => {
    const { settings, transport } = getState();
    const beat = Math.max(0, engine.getPosition().beat);
    const isSnapped = settings.snapEnabled && transport.status.mode !== 'idle';
    return isSnapped ? getNearestPlayedBeat(song, beat) : beat;
  };
}

export function selectAllClips(): AppThunk {
  return runOnOpenSong((song) => (dispatch) => {
    dispatch(setSelection(getClipIds(song.clips)));
  });
}

export function copySelection(): AppThunk {
  return runOnSelection((song, clips) => (dispatch) => {
    dispatch(setClipboard(copyClips(song, clips)));
    dispatch(showNotice({ message: `Copied ${formatClipCount(clips.length)}` }));
  });
}

export function cutSelection(): AppThunk {
  return runOnSelection((song, clips) => (dispatch) => {
    dispatch(setClipboard(copyClips(song, clips)));
    dispatch(commitSelectionEdit('cut', removeClips));
  });
}

export function pasteClips(): AppThunk {
  return runOnOpenSong((song) => (dispatch, getState, { services }) => {
    const { clipboard } = getState();
    if (!clipboard || !dispatch(checkClipCapacity(song, clipboard.clips.length))) return;
    const beat = dispatch(getEditBeat(song));
    const edit = (): Song => pasteCopiedClips(song, clipboard, beat, services.createId);
    dispatch(commitNewClips(song.id, 'paste', edit));
  });
}

export function deleteSelection(): AppThunk {
  return commitSelectionEdit('delete', removeClips);
}

export function reverseSelection(): AppThunk {
  return commitSelectionEdit('reverse', reverseClips);
}

/** The parts after the playhead become the selection. */
export function splitSelection(): AppThunk {
  return runOnSelection((song, clips) => (dispatch, _getState, { services }) => {
    const beat = dispatch(getEditBeat(song));
    const splitCount = clips.filter((clip) => canSplitClip(song, clip, beat)).length;
    if (splitCount === 0) {
      dispatch(showNotice({ message: 'Move the playhead inside a selected clip to split it.' }));
      return;
    }
    if (!dispatch(checkClipCapacity(song, splitCount))) return;
    const edit = (): Song => splitClips(song, clips, beat, services.createId);
    dispatch(commitNewClips(song.id, 'split', edit));
  });
}

export function duplicateSelection(barCount: number): AppThunk {
  return runOnSelection((song, clips) => (dispatch, _getState, { services }) => {
    const { repetitionCount } = planRepetitions(song, clips, barCount);
    if (!dispatch(checkClipCapacity(song, repetitionCount * clips.length))) return;
    const edit = (): Song => duplicateClips(song, clips, barCount, services.createId);
    dispatch(commitNewClips(song.id, 'duplicate', edit));
  });
}

export function moveSelection(deltaBeats: number, deltaTrackIndex: number): AppThunk {
  return commitSelectionEdit('move', (song, clips) =>
    moveClips(song, clips, deltaBeats, deltaTrackIndex),
  );
}

export function trimSelection(edge: ClipEdge, deltaBeats: number): AppThunk {
  return commitSelectionEdit('trim', (song, clips) => trimClips(song, clips, edge, deltaBeats));
}

export function setSelectionGain(gain: number): AppThunk {
  return commitSelectionEdit('gain', (song, clips) => setClipGain(song, clips, gain));
}
