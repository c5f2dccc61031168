import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Clip } from '@/song/model';
import { getClipEndBeat } from '@/song/timing';
import { selectOpenSong } from '@/store/editor/editorSelectors';
import type { RootState } from '@/store/types';

import type { PlacedClip } from './geometry/clipBoxes';

const selectLaneIndexByTrackId = createSelector(
  [(state: RootState) => selectOpenSong(state)?.tracks],
  (tracks = []) => Object.fromEntries(tracks.map((track) => [track.id, track.index])),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The open song's clips in stacking order. A drag of a volume or the tempo does not change it. */
export const selectPlacedClips = createSelector(
  [
    (state: RootState) => selectOpenSong(state)?.clips,
    (state: RootState) => selectOpenSong(state)?.baseTempoBpm ?? 0,
    selectLaneIndexByTrackId,
  ],
  (clips: Clip[] | undefined, baseTempoBpm, laneIndexByTrackId): PlacedClip[] =>
    (clips ?? []).map((clip) => ({
      clip,
      laneIndex: laneIndexByTrackId[clip.trackId],
      startBeat: clip.startBeat,
      endBeat: getClipEndBeat(clip, baseTempoBpm),
    })),
);
