import { closeSong, openSong } from '../editor/editorSlice';
import type { AppThunk } from '../types';
import { refreshPermission } from './microphone';
import { stopPreview } from './playbackThunks';
import { dismissPrompt } from './transportSlice';

/** Resolves when the audio device has opened or failed to. */
export function enterEditor(songId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(stopPreview());
    dispatch(openSong(songId));
    await dispatch(refreshPermission());
    await dispatch(retryAudio());
  };
}

/** Stops the transport. An open recording is kept. Ignored if another song has been opened. */
export function leaveEditor(songId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().editor.songId !== songId) return;
    dispatch(dismissPrompt());
    dispatch(closeSong());
  };
}

export function retryAudio(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { engine }) => engine.session.reconcile();
}
