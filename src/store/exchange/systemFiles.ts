// Steps that hand a file to the system or take one from it.

import { deleteOldExports } from '@/storage/exportDirectories';
import { IMPORT_DIRECTORIES } from '@/storage/paths';

import { showNotice } from '../notices/noticeSlice';
import { waitForForeground } from '../transport/foreground';
import type { AppThunk } from '../types';

/** Tells the user if the share sheet does not open. The file stays in the cache either way. */
export function shareCacheFile(cachePath: string, mimeType: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Android drops a share sheet that starts in the background, and then refuses every later one.
    await dispatch(waitForForeground());
    try {
      if (await services.isSharingAvailable()) {
        await services.shareFile(cachePath, mimeType);
      } else {
        const message = 'Sharing isn’t available on this device. The file is in the app’s cache.';
        dispatch(showNotice({ message }));
      }
    } catch {
      dispatch(showNotice({ message: 'Couldn’t open the share sheet. Try again.', tone: 'error' }));
    }
  };
}

/** The pasteboard keeps its own copy, so the file is deleted. */
export function moveCacheFileToPasteboard(
  cachePath: string,
  mimeType: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { engine }) => {
    // iOS gives only the foreground app access to the pasteboard.
    await dispatch(waitForForeground());
    try {
      await engine.writePasteboard(cachePath, mimeType);
    } finally {
      dispatch(discardCachePath(cachePath.slice(0, cachePath.lastIndexOf('/'))));
    }
  };
}

/** Resolves to null if the user cancels, or after a notice if the file cannot be copied. */
export function pickCacheFile(kind: 'audio' | 'backup'): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { services }) => {
    try {
      return await services.pickFile(kind);
    } catch {
      dispatch(showNotice({ message: 'Couldn’t open that file. Try again.', tone: 'error' }));
      return null;
    }
  };
}

export function discardCachePath(cachePath: string): AppThunk {
  return (_dispatch, _getState, { services }) => {
    try {
      services.cacheFiles.delete(cachePath);
    } catch {
      // The system clears the cache when storage is low.
    }
  };
}

/** For launch, when no import or export is in progress. */
export function cleanUpCache(): AppThunk {
  return (_dispatch, _getState, { services: { cacheFiles } }) => {
    try {
      for (const path of IMPORT_DIRECTORIES) cacheFiles.delete(path);
      deleteOldExports(cacheFiles);
    } catch {
      // The next launch tries again.
    }
  };
}
