import { addRecording, type FinishedRecording } from '@/audio/capture/finishRecording';
import { getRecordingDescriptorPath } from '@/storage/paths';

import { commitEdit } from '../history/historyThunks';
import type { AppThunk } from '../types';

/** Deletes a recording's descriptor, which protects its audio, once the song is on disk. */
export function releaseRecording(recordingId: string, songId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, persistence }) => {
    await persistence.waitUntilSaved(songId);
    try {
      services.documentFiles.delete(getRecordingDescriptorPath(recordingId));
    } catch {
      // The next launch finds the clips in the song and deletes the descriptor then.
    }
  };
}

/** Adds the clips to their song at once, as one history entry. */
export function saveRecording(recording: FinishedRecording): AppThunk<Promise<void>> {
  return (dispatch) => {
    const { id, songId } = recording.descriptor;
    dispatch(commitEdit(songId, 'record', (song) => addRecording(song, recording)));
    return dispatch(releaseRecording(id, songId));
  };
}
