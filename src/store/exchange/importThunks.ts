import { importAudio } from '@/audio/import/importAudio';
import type { JobOptions } from '@/jobs/runJob';
import { addClips, createClip } from '@/song/clips';
import type { Song } from '@/song/model';
import { getPlaybackRate } from '@/song/timing';
import { findRecordingTrack } from '@/song/tracks';

import { commitNewClips } from '../editor/addClipThunks';
import { getEditBeat } from '../editor/clipThunks';
import { selectOpenSong } from '../editor/editorSelectors';
import { type JobOutcome, runStoreJob } from '../jobs/jobThunks';
import { selectSongById } from '../library/librarySelectors';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { discardCachePath, pickCacheFile } from './systemFiles';

interface ImportTarget {
  songId: string;
  startBeat: number;
}

export function importAudioFromPicker(): AppThunk<Promise<JobOutcome>> {
  return async (dispatch) => {
    const target = dispatch(getImportTarget());
    if (!target) return 'failed';
    const cachePath = await dispatch(pickCacheFile('audio'));
    if (!cachePath) return 'cancelled';
    return dispatch(importCacheFile(cachePath, target, 'Import failed'));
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
    return song && { songId: song.id, startBeat: dispatch(getEditBeat(song)) };
  };
}

/** Adds the audio as one selected clip, and deletes the file at `cachePath`. */
function importCacheFile(
  cachePath: string,
  { songId, startBeat }: ImportTarget,
  failureMessage: string,
): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState, { services, engine, persistence }) => {
    const addAudio = async (options: JobOptions): Promise<void> => {
      // A foot pedal can change the song while the user picks a file.
      const song = selectSongById(getState(), songId);
      if (!song) return;
      const rate = getPlaybackRate(song);
      const file = await importAudio(engine.renderContext, cachePath, rate, options);
      // Takes effect only if the song was deleted meanwhile.
      persistence.releaseAudioFile(file.id);
      const busyTrackIds = getState().transport.status.recordings.map(({ trackId }) => trackId);
      const edit = (currentSong: Song): Song => {
        const track = findRecordingTrack(currentSong, busyTrackIds) ?? currentSong.tracks[0];
        const clip = createClip(file, { id: services.createId(), trackId: track.id, startBeat });
        return addClips(currentSong, [clip], [file]);
      };
      dispatch(commitNewClips(songId, 'import', edit));
    };
    const outcome = await dispatch(runStoreJob('import', addAudio, failureMessage));
    dispatch(discardCachePath(cachePath));
    return outcome;
  };
}
