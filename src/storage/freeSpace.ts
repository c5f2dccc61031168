import { UserFacingError } from '@/jobs/UserFacingError';

import type { FileStore } from './FileStore';

const BYTES_PER_MB = 1024 * 1024;

/** Stays free after a job or a running recording, so that songs can still be saved. */
export const RESERVED_BYTE_COUNT = 20 * BYTES_PER_MB;

/** Less free storage than this blocks a new recording. */
export const NEW_RECORDING_MIN_FREE_BYTE_COUNT = 100 * BYTES_PER_MB;

/** Throws a `UserFacingError` unless `byteCount` more bytes fit into `files`. */
export function assertFreeSpace(files: FileStore, byteCount: number): void {
  const freeByteCount = files.getFreeByteCount();
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - freeByteCount;
  if (missingByteCount > 0) {
    throw new UserFacingError(
      `byteCount ${byteCount} plus the reserve of ${RESERVED_BYTE_COUNT} exceeds freeByteCount ${freeByteCount}`,
      `Not enough storage. Free up ${Math.ceil(missingByteCount / BYTES_PER_MB)} MB and try again.`,
    );
  }
}
