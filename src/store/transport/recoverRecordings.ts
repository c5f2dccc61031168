import { finishRecording } from '@/audio/capture/finishRecording';
import { loadUnsavedRecording } from '@/audio/capture/unsavedRecordings';

import { selectSongById } from '../library/librarySelectors';
import { markSongRecovered } from '../library/librarySlice';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { releaseRecording, saveRecording } from './saveRecording';

const FAILURE_MESSAGE =
  'A recording could not be added to its song. Its audio is safe, and Riffspool will try again at the next launch.';

function addUnsavedRecording(recordingId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const descriptor = loadUnsavedRecording(services.documentFiles, recordingId);
    if (!descriptor) return;
    const { songId } = descriptor;
    const { damagedSongs } = getState().library;
    if (damagedSongs.some(({ id }) => id === songId)) return;

    const song = selectSongById(getState(), songId);
    if (!song || Object.keys(song.audioFiles).some((id) => id.startsWith(recordingId))) {
      void dispatch(releaseRecording(recordingId, songId));
      return;
    }
    const recording = finishRecording(services.documentFiles, descriptor);
    void dispatch(saveRecording(recording));
    if (recording.clips.length === 0) return;
    if (getState().editor.songId !== songId) dispatch(markSongRecovered(songId));
    dispatch(showNotice({ message: `Recovered a recording in “${song.name}”`, tone: 'success' }));
  };
}

/** Turns the files of a recording into clips. After a failure they stay for the next launch. */
export function recoverRecording(recordingId: string): AppThunk {
  return (dispatch) => {
    try {
      dispatch(addUnsavedRecording(recordingId));
    } catch {
      dispatch(showNotice({ message: FAILURE_MESSAGE, tone: 'error' }));
    }
  };
}
