import { getPlaybackRate } from '@/song/timing';

import { selectOpenSong } from '../editor/editorSelectors';
import { setLoopRegion } from '../editor/songControlThunks';
import { selectSongById } from '../library/librarySelectors';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { selectEngineStatus } from './transportSelectors';
import { setPreviewSongId } from './transportSlice';

/**
 * How the transport starts depends on whether the song has clips, so a stopped recording that will
 * give an empty song its first one does not wait for its closing beat.
 */
export function finishStoppedRecording(): AppThunk {
  return (_dispatch, getState, { engine }) => {
    const isSongEmpty = selectOpenSong(getState())?.clips.length === 0;
    if (isSongEmpty && selectEngineStatus(getState()).mode === 'idle') engine.finishCaptureNow();
  };
}

export function togglePlayback(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { engine }) => {
    if (selectEngineStatus(getState()).mode !== 'idle') return engine.stop();
    if (engine.session.state !== 'ready') await engine.session.reconcile();
    dispatch(finishStoppedRecording());
    const song = selectOpenSong(getState());
    if (song) engine.play(getPlaybackRate(song));
  };
}

export function seekToBeat(beat: number): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.seek(Math.max(0, beat));
}

/** Moves the loop region by its own length. Does nothing if that would pass the song's start. */
export function moveLoopSection(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const song = selectOpenSong(getState());
    if (!song) return;
    const deltaBeats = direction * (song.loopEndBeat - song.loopStartBeat);
    const startBeat = song.loopStartBeat + deltaBeats;
    // The tolerance absorbs the floating-point error of a fractional length.
    if (startBeat < -1e-6) return;
    dispatch(setLoopRegion(Math.max(0, startBeat), song.loopEndBeat + deltaBeats));
    // The view follows the region, and a paste or an import must land in view.
    if (song.loopEnabled && selectEngineStatus(getState()).mode === 'idle')
      dispatch(seekToBeat(startBeat));
  };
}

/** Plays or stops a song from the Song List. The open song uses the editor's transport instead. */
export function togglePreview(songId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { engine }) => {
    const { transport, editor } = getState();
    dispatch(stopPreview());
    if (transport.previewSongId === songId || editor.songId !== null) return;
    dispatch(setPreviewSongId(songId));
    await engine.session.reconcile();

    const song = selectSongById(getState(), songId);
    if (!song || getState().transport.previewSongId !== songId) return;
    if (engine.session.state === 'ready') {
      engine.seek(0);
      engine.play(getPlaybackRate(song));
    } else {
      dispatch(stopPreview());
      dispatch(showNotice({ message: 'Audio is unavailable right now.', tone: 'error' }));
    }
  };
}

export function stopPreview(): AppThunk {
  return (dispatch) => {
    dispatch(setPreviewSongId(null));
  };
}
