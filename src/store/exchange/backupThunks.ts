import { BACKUP_MIME_TYPE } from '@/backup/backupFormat';
import { restoreBackup } from '@/backup/restoreBackup';
import { writeBackup } from '@/backup/writeBackup';
import type { JobOptions } from '@/jobs/runJob';
import { createCopyName } from '@/song/songNames';

import { type JobOutcome, runStoreJob } from '../jobs/jobThunks';
import { selectSongById, selectSongNames } from '../library/librarySelectors';
import { addSong } from '../library/librarySlice';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { discardCachePath, pickCacheFile, shareCacheFile } from './systemFiles';

/** Writes the song and its audio to one file and opens the share sheet for it. */
export function exportBackup(songId: string): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState, { services }) => {
    const song = selectSongById(getState(), songId);
    if (!song) return 'failed';

    let cachePath: string | null = null;
    const write = async (options: JobOptions): Promise<void> => {
      const backup = await writeBackup(services, song, options);
      cachePath = backup.cachePath;
      if (backup.missingFileCount > 0) {
        const message = 'Some of this song’s audio is missing. The backup has the rest.';
        dispatch(showNotice({ message }));
      }
    };
    const outcome = await dispatch(runStoreJob('backup', write, 'Backup failed'));
    if (cachePath) await dispatch(shareCacheFile(cachePath, BACKUP_MIME_TYPE));
    return outcome;
  };
}

/** Lets the user pick a backup and adds its song. Resolves to the new song's id, if there is one. */
export function importBackup(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services }) => {
    const cachePath = await dispatch(pickCacheFile('backup'));
    if (!cachePath) return null;

    let songId: string | null = null;
    const restore = async (options: JobOptions): Promise<void> => {
      const song = await restoreBackup(services, cachePath, options);
      songId = song.id;
      const usedNames = selectSongNames(getState());
      const name = usedNames.includes(song.name) ? createCopyName(song.name, usedNames) : song.name;
      dispatch(addSong({ ...song, name }));
      dispatch(showNotice({ message: `Restored “${name}”`, tone: 'success' }));
    };
    await dispatch(runStoreJob('restore', restore, 'Restore failed'));
    dispatch(discardCachePath(cachePath));
    return songId;
  };
}
