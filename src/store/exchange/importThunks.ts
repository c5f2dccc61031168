import { importAudio } from '@/audio/import/importAudio';
import type { JobOptions } from '@/jobs/runJob';
import { addClips } from '@/song/clips';
import type { AudioFile, Clip, Song } from '@/song/model';
import { getPlaybackRate } from '@/song/timing';
import { findRecordingTrack } from '@/song/tracks';

import { commitNewClips } from '../editor/addClipThunks';
import { getEditBeat } from '../editor/clipThunks';
import { selectOpenSong } from '../editor/editorSelectors';
import { type JobOutcome, runStoreJob } from '../jobs/jobThunks';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { discardCachePath, pickCacheFile } from './systemFiles';

interface ImportTarget {
  song: Song;
  startBeat: number;
}

export function importAudioFromPicker(): AppThunk<Promise<JobOutcome>> {
  return async (dispatch) => {
    const target = dispatch(getImportTarget());
    if (!target) return 'failed';
    const pickedFile = await dispatch(pickCacheFile('audio'));
    if (!pickedFile) return 'cancelled';
    return dispatch(importCacheFile(pickedFile.cachePath, target, 'Import failed'));
  };
}

export function pasteFromOtherApp(): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, _getState, { engine }) => {
    const target = dispatch(getImportTarget());
    if (!target) return 'failed';
    let cachePath: string | null;
    try {
      cachePath = await engine.readPasteboard();
    } catch {
      dispatch(showNotice({ message: 'Couldn’t read the clipboard', tone: 'error' }));
      return 'failed';
    }
    if (cachePath === null) {
      dispatch(showNotice({ message: 'Clipboard has no audio' }));
      return 'failed';
    }
    return dispatch(importCacheFile(cachePath, target, 'Paste failed'));
  };
}

/** Read at the tap, since the playhead moves on while the user picks a file. */
function getImportTarget(): AppThunk<ImportTarget | null> {
  return (dispatch, getState) => {
    const song = selectOpenSong(getState());
    return song && { song, startBeat: dispatch(getEditBeat(song)) };
  };
}

/** Adds the audio as one selected clip, and deletes the file at `cachePath`. */
function importCacheFile(
  cachePath: string,
  { song, startBeat }: ImportTarget,
  failureMessage: string,
): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState, { services, engine, persistence }) => {
    const addAudio = async (options: JobOptions): Promise<void> => {
      const rate = getPlaybackRate(song);
      const file = await importAudio(engine.renderContext, cachePath, rate, options);
      // Takes effect only if the song was deleted meanwhile.
      persistence.releaseAudioFile(file.id);
      const busyTrackIds = getState().transport.status.recordings.map(({ trackId }) => trackId);
      const edit = (currentSong: Song): Song => {
        const track = findRecordingTrack(currentSong, busyTrackIds) ?? currentSong.tracks[0];
        const clip = createWholeFileClip(services.createId(), track.id, file, startBeat);
        return addClips(currentSong, [clip], [file]);
      };
      dispatch(commitNewClips(song.id, 'import', edit));
    };
    const outcome = await dispatch(runStoreJob('import', addAudio, failureMessage));
    dispatch(discardCachePath(cachePath));
    return outcome;
  };
}

function createWholeFileClip(
  id: string,
  trackId: string,
  file: AudioFile,
  startBeat: number,
): Clip {
  return {
    id,
    trackId,
    audioFileId: file.id,
    startBeat,
    offsetSec: 0,
    durationSec: file.lengthSec,
    reversed: false,
    gain: 1,
  };
}
