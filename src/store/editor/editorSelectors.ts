import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { canSplitClip } from '@/song/clipEdits';
import { getClipsByIds } from '@/song/clips';
import { areElementsIdentical } from '@/song/collections';
import type { Clip, Song } from '@/song/model';

import { selectSongById } from '../library/librarySelectors';
import type { RootState } from '../types';

interface ClipActionAvailability {
  /** Cut, copy, delete, reverse, duplicate, gain, Loop Selection and mixdown need only this. */
  hasSelection: boolean;
  canSelectAll: boolean;
  canPaste: boolean;
  canSplit: boolean;
  canBounce: boolean;
  canMerge: boolean;
}

export function selectOpenSong(state: RootState): Song | null {
  return state.editor.songId === null ? null : selectSongById(state, state.editor.songId);
}

/** In stacking order. The result keeps its identity while the selected clips are unchanged. */
export const selectSelectedClips = createSelector(
  [
    (state: RootState) => selectOpenSong(state)?.clips,
    (state: RootState) => state.editor.selectedClipIds,
  ],
  (clips, selectedClipIds): Clip[] => (clips ? getClipsByIds({ clips }, selectedClipIds) : []),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: areElementsIdentical } },
);

/** Null while the transport runs. */
function selectRestingBeat({ transport: { status } }: RootState): number | null {
  return status.mode === 'idle' ? status.restingBeat : null;
}

export const selectClipActionAvailability = createSelector(
  [
    selectOpenSong,
    selectSelectedClips,
    selectRestingBeat,
    (state: RootState) => state.clipboard !== null,
    (state: RootState) => state.job !== null,
  ],
  (song, selectedClips, restingBeat, hasClipboard, isJobRunning): ClipActionAvailability => ({
    hasSelection: selectedClips.length > 0,
    canSelectAll: song !== null && selectedClips.length < song.clips.length,
    canPaste: song !== null && hasClipboard,
    canSplit:
      song !== null &&
      selectedClips.some((clip) => restingBeat === null || canSplitClip(song, clip, restingBeat)),
    canBounce: selectedClips.length >= 2 && !isJobRunning,
    canMerge:
      song !== null &&
      !isJobRunning &&
      song.clips.some((clip) => clip.trackId !== song.clips[0].trackId),
  }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
