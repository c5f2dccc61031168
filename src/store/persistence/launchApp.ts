import { listUnsavedRecordingIds } from '@/audio/capture/unsavedRecordings';
import { runJob } from '@/jobs/runJob';
import { runStepsInJob } from '@/jobs/steps';
import type { SongRepository, StoredLibrary } from '@/storage/SongRepository';

import { cleanUpCache } from '../exchange/systemFiles';
import { setLibrary, setLoadPhase } from '../library/librarySlice';
import { showNotice } from '../notices/noticeSlice';
import { updateSettings } from '../settings/settingsSlice';
import { recoverRecording } from '../transport/recoverRecordings';
import type { AppThunk } from '../types';

/** The rows that a tablet shows. */
const FIRST_SONG_COUNT = 12;

/**
 * The settings are in the store when this returns. It resolves once every song is loaded and
 * unreferenced audio is deleted.
 */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, persistence }) => {
    if (getState().library.loadPhase !== 'notStarted') return;
    dispatch(setLoadPhase('firstSongs'));
    dispatch(cleanUpCache());
    try {
      dispatch(updateSettings(persistence.settingsRepository.load()));
      // Listed first, so that a recording that starts while the songs load is not among them.
      const recordingIds = listUnsavedRecordingIds(services.documentFiles);
      // An interrupted recording can belong to any song.
      const songCount = recordingIds.length > 0 ? Infinity : FIRST_SONG_COUNT;
      dispatch(addToLibrary(await loadSongs(persistence.songRepository, songCount)));
      for (const id of recordingIds) dispatch(recoverRecording(id));
    } catch {
      // Without the songs, recovery and cleanup would take all audio for unreferenced.
      dispatch(setLoadPhase('finished'));
      const message = 'Couldn’t open your songs. Close Riffspool and open it again.';
      dispatch(showNotice({ message, tone: 'error' }));
      return;
    }
    if (persistence.songRepository.hasUnloadedSongs()) {
      dispatch(setLoadPhase('remainingSongs'));
      dispatch(addToLibrary(await loadSongs(persistence.songRepository, Infinity)));
    }
    dispatch(setLoadPhase('finished'));
    await persistence.deleteUnreferencedAudio();
  };
}

/** Reads in slices, so that frames are painted while slow storage is read. */
function loadSongs(repository: SongRepository, maxSongCount: number): Promise<StoredLibrary> {
  return runJob({}, (job) => runStepsInJob(repository.load(maxSongCount), job));
}

function addToLibrary(loaded: StoredLibrary): AppThunk {
  return (dispatch, getState) => {
    const { songs, damagedSongs } = getState().library;
    dispatch(
      setLibrary({
        songs: [...Object.values(songs), ...loaded.songs],
        damagedSongs: [...damagedSongs, ...loaded.damagedSongs],
      }),
    );
    for (const { name } of loaded.revertedSongs) {
      const message = `The last change to “${name}” couldn’t be read. The version before it was opened.`;
      dispatch(showNotice({ message }));
    }
  };
}
