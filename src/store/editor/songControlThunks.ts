// Tempo and loop changes. They are not history entries.

import { clamp } from '@/song/clamp';
import { moveLoopPoints } from '@/song/loopRegion';
import { mergeFields } from '@/song/mergeFields';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/song/model';
import { getClipsBeatRange } from '@/song/timing';

import { updateSong } from '../history/historyThunks';
import { selectIsRecording } from '../transport/transportSelectors';
import type { AppThunk } from '../types';
import { runOnOpenSong, runOnSelection, updateOpenSong } from './thunkBuilders';

/** Ignored while recording. */
export function setTempo(bpm: number): AppThunk {
  return (dispatch, getState) => {
    if (selectIsRecording(getState())) return;
    const tempoBpm = clamp(bpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
    dispatch(updateOpenSong((song) => mergeFields(song, { tempoBpm })));
  };
}

export function resetTempo(): AppThunk {
  return runOnOpenSong((song) => setTempo(song.baseTempoBpm));
}

export function setLoopRegion(startBeat: number, endBeat: number): AppThunk {
  return updateOpenSong((song) => moveLoopPoints(song, { startBeat, endBeat }));
}

export function toggleLoop(): AppThunk {
  return updateOpenSong((song) => ({ ...song, loopEnabled: !song.loopEnabled }));
}

export function loopSelection(): AppThunk {
  return runOnSelection((song, clips) => {
    const range = getClipsBeatRange(clips, song.baseTempoBpm);
    return updateSong(song.id, () =>
      mergeFields(moveLoopPoints(song, range), { loopEnabled: true }),
    );
  });
}
