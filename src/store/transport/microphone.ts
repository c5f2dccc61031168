import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { waitForForeground } from './foreground';
import { selectIsRecording } from './transportSelectors';
import { setInputSources, setPermission } from './transportSlice';

/** Reads the permission without asking the user. */
export function refreshPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(setPermission(await services.getMicrophonePermission()));
  };
}

/** Asks the user if the system still allows that. Resolves to whether it is granted. */
export function requestPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const isGranted = (): boolean => getState().transport.permission === 'granted';
    await dispatch(refreshPermission());
    if (isGranted()) return true;
    dispatch(setPermission(await services.requestMicrophonePermission()));
    // On Android the request puts the app in the background, where the device is closed.
    await dispatch(waitForForeground());
    return isGranted();
  };
}

export function refreshInputSources(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(setInputSources(await services.audioDevice.listInputSources()));
  };
}

export function selectInputSource(sourceId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { engine }) => {
    if (selectIsRecording(getState())) return;
    // An inter-app source needs the permission too, and connects only once it is granted.
    await dispatch(requestPermission());
    await engine.session.selectInputSource(sourceId);
    if (engine.session.inputSourceId === sourceId) return;
    const message = 'Could not connect to that source. Using the microphone.';
    dispatch(showNotice({ message, tone: 'error' }));
    await dispatch(refreshInputSources());
  };
}
