// Each mixdown and backup has a directory in the cache, named `<creation time in ms>-<id>`.
// Another app can read a shared file long after the share sheet has closed, so the latest stay.

import type { FileStore } from './FileStore';
import { EXPORT_DIRECTORY } from './paths';

/** WAV and zip files have 32-bit size fields. The rest is left for headers and a song document. */
export const MAX_EXPORT_BYTE_COUNT = 4_270_000_000;

const RETAINED_EXPORT_COUNT = 2;
const MAX_EXPORT_AGE_MS = 60 * 60 * 1000;

export function deleteOldExports(cacheFiles: FileStore): void {
  const namesNewestFirst = cacheFiles.list(EXPORT_DIRECTORY).sort().reverse();
  namesNewestFirst.forEach((name, index) => {
    // The age is negative after the clock was set back.
    const ageMs = Math.abs(Date.now() - parseInt(name, 10));
    const isRetained = index < RETAINED_EXPORT_COUNT && ageMs < MAX_EXPORT_AGE_MS;
    if (!isRetained) cacheFiles.delete(`${EXPORT_DIRECTORY}/${name}`);
  });
}

/** Deletes old exports and returns the directory path for a new one. */
export function prepareExportDirectory(cacheFiles: FileStore, exportId: string): string {
  deleteOldExports(cacheFiles);
  return `${EXPORT_DIRECTORY}/${Date.now()}-${exportId}`;
}
