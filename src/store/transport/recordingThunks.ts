import type { RecordingKind } from '@/audio/engineStatus';
import { isCaptureMode } from '@/audio/transport/transportState';
import { mergeFields } from '@/song/mergeFields';
import type { Song } from '@/song/model';
import { findRecordingTrack, makeTrackAudible } from '@/song/tracks';
import { NEW_RECORDING_MIN_FREE_BYTE_COUNT } from '@/storage/freeSpace';

import { selectOpenSong } from '../editor/editorSelectors';
import { undoEdit, updateSong } from '../history/historyThunks';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk, RootState } from '../types';
import { requestPermission } from './microphone';
import { finishStoppedRecording } from './playbackThunks';
import {
  selectCanCaptureLastCycle,
  selectDeviceDemand,
  selectEngineStatus,
  selectIsRecording,
} from './transportSelectors';
import { showPrompt } from './transportSlice';

/** A larger age means that the event's timestamp is on another clock. */
const MAX_TAP_AGE_MS = 1000;

function getTapTimeMs(tapAgeMs: number): AppThunk<number> {
  return (_dispatch, _getState, { services }) => {
    const isPlausible = tapAgeMs >= 0 && tapAgeMs <= MAX_TAP_AGE_MS;
    return services.audioDevice.getTimeMs() - (isPlausible ? tapAgeMs : 0);
  };
}

function getRecordingKind(state: RootState, song: Song): RecordingKind {
  if (state.settings.recordMode === 'linear') return 'linear';
  return song.clips.length === 0 && !selectIsRecording(state) ? 'firstLoop' : 'overdub';
}

/** Chooses the track and makes it audible. Returns null, with a prompt, if recording is blocked. */
function prepareTrack(song: Song): AppThunk<string | null> {
  return (dispatch, getState, { services }) => {
    if (services.documentFiles.getFreeByteCount() < NEW_RECORDING_MIN_FREE_BYTE_COUNT) {
      dispatch(showPrompt('lowStorage'));
      return null;
    }
    const busyTrackIds = selectEngineStatus(getState()).recordings.map(({ trackId }) => trackId);
    const track = findRecordingTrack(song, busyTrackIds);
    if (!track) {
      dispatch(showPrompt('tracksFull'));
      return null;
    }
    dispatch(updateSong(song.id, (current) => makeTrackAudible(current, track.id)));
    return track.id;
  };
}

function startRecording(tapTimeMs: number): AppThunk {
  return (dispatch, getState, { engine }) => {
    dispatch(finishStoppedRecording());
    const song = selectOpenSong(getState());
    const { mode, recordings } = selectEngineStatus(getState());
    if (!song || isCaptureMode(mode)) return;
    const trackId = dispatch(prepareTrack(song));
    if (trackId === null) return;

    const kind = getRecordingKind(getState(), song);
    // A first loop, also one that is still closing, turns looping on when it sets the region.
    const isFirstLoopClosing = recordings.some((recording) => recording.kind === 'firstLoop');
    if (kind === 'linear' && isFirstLoopClosing) engine.finishCaptureNow();
    if (kind === 'linear' || (kind === 'overdub' && !isFirstLoopClosing)) {
      const loopEnabled = kind === 'overdub';
      dispatch(updateSong(song.id, (current) => mergeFields(current, { loopEnabled })));
    }
    engine.startCapture({ trackId, kind, tapTimeMs });
  };
}

/** Resolves to whether the input is open, after explaining why it is not. */
function openInput(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { engine }) => {
    if (!(await dispatch(requestPermission()))) {
      dispatch(showPrompt('microphoneDenied'));
      return false;
    }
    await engine.session.reconcile();
    const isInputNeeded = selectDeviceDemand(getState()) === 'input';
    if (isInputNeeded && engine.session.state === 'ready' && !engine.session.isInputOpen()) {
      const message = 'The microphone could not start. Another app may be using it.';
      dispatch(showNotice({ message, tone: 'error' }));
    }
    return engine.session.isInputOpen();
  };
}

/** The Record button: starts, closes or cancels a recording. `tapAgeMs` counts from touch-down. */
export function tapRecord(tapAgeMs = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState, { engine }) => {
    const { mode, isInputOpen } = selectEngineStatus(getState());
    if (isCaptureMode(mode)) engine.stopCapture(dispatch(getTapTimeMs(tapAgeMs)));
    else if (isInputOpen) dispatch(startRecording(dispatch(getTapTimeMs(tapAgeMs))));
    else if (await dispatch(openInput())) dispatch(startRecording(dispatch(getTapTimeMs(0))));
  };
}

/** Keep Last: turns the cycle that was just performed into a clip. */
export function captureLastCycle(tapAgeMs = 0): AppThunk {
  return (dispatch, getState, { engine }) => {
    const tapTimeMs = dispatch(getTapTimeMs(tapAgeMs));
    const song = selectOpenSong(getState());
    if (!song || !selectCanCaptureLastCycle(getState())) return;
    const trackId = dispatch(prepareTrack(song));
    if (trackId === null) return;
    engine.captureLastCycle({ trackId, kind: 'overdub', tapTimeMs });
    if (selectIsRecording(getState())) return;
    dispatch(showNotice({ message: 'Nothing to keep yet. Play along with the loop first.' }));
  };
}

/** The Undo button. It closes a recording and undoes that; before one starts, it only cancels. */
export function requestUndo(): AppThunk {
  return (dispatch, getState, { engine }) => {
    if (selectIsRecording(getState())) {
      const previousClips = selectOpenSong(getState())?.clips;
      engine.finishCaptureNow();
      if (selectOpenSong(getState())?.clips === previousClips) return;
    }
    dispatch(undoEdit());
  };
}
