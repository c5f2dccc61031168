import type { EngineEvent, RecordingStopReason } from '@/audio/engineStatus';
import type { Song } from '@/song/model';
import { getPlaybackRate } from '@/song/timing';

import { selectOpenSong } from '../editor/editorSelectors';
import { selectSongById } from '../library/librarySelectors';
import { showNotice } from '../notices/noticeSlice';
import type { AppStore, AppThunk, RootState } from '../types';
import { runInForeground } from './foreground';
import { refreshPermission } from './microphone';
import { recoverRecording } from './recoverRecordings';
import { saveRecording } from './saveRecording';
import {
  selectBackgroundActivity,
  selectDeviceDemand,
  selectShouldKeepAwake,
} from './transportSelectors';
import { setEngineStatus, setForeground } from './transportSlice';

const STOP_MESSAGES: Record<RecordingStopReason, string> = {
  interruption: 'Recording stopped by a call or another app. What you played was kept.',
  outputLost:
    'Headphones unplugged, so recording stopped. What you played was kept. Wear headphones for clean loops.',
  routeChange: 'The audio device changed, so recording stopped. What you played was kept.',
  lowStorage: 'Storage is almost full, so recording stopped. What you played was kept.',
  writeError: 'Could not write to storage, so recording stopped. What was saved so far was kept.',
};

function selectActiveSong(state: RootState): Song | null {
  const { previewSongId } = state.transport;
  return previewSongId === null
    ? selectOpenSong(state)
    : (selectSongById(state, previewSongId) ?? null);
}

/** Calls `listener` with the selected value now and after each change. */
function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): void {
  let value = select(store.getState());
  listener(value);
  store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    listener(value);
  });
}

function handleEngineEvent(event: EngineEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'status') dispatch(setEngineStatus(event.status));
    else if (event.type === 'recordingFinished') void dispatch(saveRecording(event.recording));
    else if (event.type === 'recordingUnfinished') dispatch(recoverRecording(event.recordingId));
    else {
      const message = STOP_MESSAGES[event.reason];
      dispatch(runInForeground(() => dispatch(showNotice({ message }))));
    }
  };
}

/** Keeps the engine and the system in step with the store, and the store with them. */
export function connectEngine(store: AppStore): AppThunk {
  return (dispatch, getState, { engine, services }) => {
    dispatch(setEngineStatus(engine.getStatus()));
    engine.subscribe((event) => dispatch(handleEngineEvent(event)));

    watchState(store, selectActiveSong, (song) => {
      if (!song) return engine.stop();
      // An inline preview plays the song through once.
      const isPreview = getState().transport.previewSongId !== null;
      engine.setSong(song);
      engine.setLoop({ ...song, loopEnabled: song.loopEnabled && !isPreview });
      engine.setRate(getPlaybackRate(song));
    });
    const applySettings = (): void => {
      const { settings, transport } = getState();
      const isPreview = transport.previewSongId !== null;
      engine.setSettings(isPreview ? { ...settings, metronomeEnabled: false } : settings);
    };
    watchState(store, (state) => state.settings, applySettings);
    watchState(store, (state) => state.transport.previewSongId, applySettings);
    watchState(
      store,
      (state) => state.transport.calibration.state === 'measuring',
      (isMeasuring) => {
        if (!isMeasuring) engine.cancelCalibration();
      },
    );
    watchState(store, selectDeviceDemand, (demand) => engine.session.setDemand(demand));
    watchState(store, selectBackgroundActivity, (activity) =>
      services.audioDevice.setBackgroundActivity(activity),
    );
    watchState(store, selectShouldKeepAwake, (isEnabled) => services.setKeepAwake(isEnabled));

    services.subscribeToForeground((isForeground) => {
      dispatch(setForeground(isForeground));
      if (!isForeground) return;
      void dispatch(refreshPermission());
      void engine.session.reconcile();
    });
  };
}
