// A backup is a zip file with the song's document and one entry per audio file.

import { getFileFrameCount, getStoredByteCount } from '@/audio/wav/storedWav';
import { createWavHeader, FORMAT_TAG_FLOAT } from '@/audio/wav/wavHeader';
import { UserFacingError } from '@/jobs/UserFacingError';
import type { AudioFile } from '@/song/model';

export const BACKUP_EXTENSION = 'riffspool.zip';
export const BACKUP_MIME_TYPE = 'application/zip';
export const SONG_ENTRY_NAME = 'song.json';

export function getAudioEntryName(audioFileId: string): string {
  return `audio/${audioFileId}.wav`;
}

/** The size of the file's entry. The entry is empty instead if the file was missing. */
export function getAudioEntryByteCount(file: AudioFile): number {
  return getStoredByteCount(file.channels, getFileFrameCount(file));
}

export function createAudioEntryHeader(file: AudioFile): Uint8Array {
  const encoding = {
    formatTag: FORMAT_TAG_FLOAT,
    channelCount: file.channels,
    bytesPerSample: Float32Array.BYTES_PER_ELEMENT,
  };
  return createWavHeader(encoding, getFileFrameCount(file));
}

export function createNotBackupError(message: string): UserFacingError {
  return new UserFacingError(message, 'This file isn’t a Riffspool backup, or it’s incomplete.');
}

export function createDamagedBackupError(message: string, cause?: unknown): UserFacingError {
  return new UserFacingError(message, 'This backup is damaged.', { cause });
}
