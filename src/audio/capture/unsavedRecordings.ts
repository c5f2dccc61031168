import type { FileStore } from '@/storage/FileStore';
import { getAudioPath, getRecordingDescriptorPath, RECORDING_DIRECTORY } from '@/storage/paths';

import { getPartFileId, readDescriptor, type RecordingDescriptor } from './recordingDescriptor';

export function listUnsavedRecordingIds(files: FileStore): string[] {
  return files.list(RECORDING_DIRECTORY).map((name) => name.split('.')[0]);
}

/**
 * Returns null, and deletes the descriptor, if the recording was cut off before it had any audio.
 * Throws if there is audio but no readable descriptor; both then stay on disk.
 */
export function loadUnsavedRecording(
  files: FileStore,
  recordingId: string,
): RecordingDescriptor | null {
  if (!files.exists(getAudioPath(getPartFileId(recordingId, 0)))) {
    files.delete(getRecordingDescriptorPath(recordingId));
    return null;
  }
  const descriptor = readDescriptor(files, recordingId);
  if (!descriptor) throw new Error(`The descriptor of recordingId "${recordingId}" is unreadable`);
  return descriptor;
}
