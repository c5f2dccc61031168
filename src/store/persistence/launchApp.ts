import { runJob } from '@/jobs/runJob';
import { listRecordingIds } from '@/storage/audioFiles';
import { TEMPORARY_DIRECTORIES } from '@/storage/paths';
import type { StoredLibrary } from '@/storage/SongRepository';

import { discardCachePath } from '../exchange/systemFiles';
import { setLibrary } from '../library/librarySlice';
import { showNotice } from '../notices/noticeSlice';
import { updateSettings } from '../settings/settingsSlice';
import { recoverRecordings } from '../transport/recoverRecordings';
import type { AppThunk } from '../types';

/** More rows than any screen shows. */
const FIRST_SONG_COUNT = 24;

/**
 * The settings and the top of the Song List are in the store when this returns. It resolves once
 * the other songs are loaded and unreferenced audio is deleted.
 */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (getState().library.isLoaded) return;
    for (const path of TEMPORARY_DIRECTORIES) dispatch(discardCachePath(path));
    try {
      dispatch(loadFirstDocuments());
    } catch {
      // Without the songs, recovery and cleanup would take all audio for unreferenced.
      dispatch(addToLibrary([]));
      const message = 'Couldn’t open your songs. Close Riffspool and open it again.';
      dispatch(showNotice({ message, tone: 'error' }));
      return;
    }
    dispatch(recoverRecordings());
    await dispatch(loadRemainingSongs());
    await persistence.deleteUnreferencedAudio();
  };
}

function loadFirstDocuments(): AppThunk {
  return (dispatch, _getState, { services, persistence }) => {
    dispatch(updateSettings(persistence.settingsRepository.load()));
    // Recovery needs every song, and must be over before the user can start another recording.
    const needsRecovery = listRecordingIds(services.documentFiles).length > 0;
    const songCount = needsRecovery ? Infinity : FIRST_SONG_COUNT;
    dispatch(addToLibrary([persistence.songRepository.load(songCount)]));
  };
}

function loadRemainingSongs(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { persistence: { songRepository } }) =>
    runJob({}, async (job) => {
      const batches: StoredLibrary[] = [];
      while (songRepository.hasUnloadedSongs()) {
        await job.completeWork(0);
        batches.push(songRepository.load(1));
      }
      if (batches.length > 0) dispatch(addToLibrary(batches));
    });
}

function addToLibrary(batches: StoredLibrary[]): AppThunk {
  return (dispatch, getState) => {
    const { songs, damagedSongs } = getState().library;
    dispatch(
      setLibrary({
        songs: [...Object.values(songs), ...batches.flatMap((batch) => batch.songs)],
        damagedSongs: [...damagedSongs, ...batches.flatMap((batch) => batch.damagedSongs)],
      }),
    );
    for (const { name } of batches.flatMap((batch) => batch.revertedSongs)) {
      const message = `The last change to “${name}” couldn’t be read. The version before it was opened.`;
      dispatch(showNotice({ message }));
    }
  };
}
