import { TEMPORARY_DIRECTORIES } from '@/storage/paths';

import { discardCachePath } from '../exchange/systemFiles';
import { setLibrary } from '../library/librarySlice';
import { showNotice } from '../notices/noticeSlice';
import { updateSettings } from '../settings/settingsSlice';
import { recoverRecordings } from '../transport/recoverRecordings';
import type { AppThunk } from '../types';

/** The library is in the store when this returns; recovery and cleanup follow. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (getState().library.isLoaded) return;
    for (const path of TEMPORARY_DIRECTORIES) dispatch(discardCachePath(path));
    if (!dispatch(loadDocuments())) return;

    await dispatch(recoverRecordings());
    await persistence.deleteUnreferencedAudio();
  };
}

/** Returns false if the documents cannot be listed. All audio would then look unreferenced. */
function loadDocuments(): AppThunk<boolean> {
  return (dispatch, _getState, { persistence }) => {
    let documents;
    try {
      documents = persistence.load();
    } catch {
      dispatch(setLibrary({ songs: [], damagedSongs: [] }));
      const message = 'Couldn’t open your songs. Close Riffspool and open it again.';
      dispatch(showNotice({ message, tone: 'error' }));
      return false;
    }

    const { songs, damagedSongs, revertedSongs } = documents.library;
    dispatch(updateSettings(documents.settings));
    dispatch(setLibrary({ songs, damagedSongs }));
    for (const { name } of revertedSongs) {
      const message = `The last change to “${name}” couldn’t be read. The version before it was opened.`;
      dispatch(showNotice({ message }));
    }
    return true;
  };
}
