import { listRecordingIds } from '@/storage/audioFiles';
import type { FileStore } from '@/storage/FileStore';
import { getAudioPath, getRecordingDescriptorPath } from '@/storage/paths';

import { getPartFileId, readDescriptor, type RecordingDescriptor } from './recordingDescriptor';

function isFirstLoop(files: FileStore, recordingId: string): boolean {
  try {
    return readDescriptor(files, recordingId)?.kind === 'firstLoop';
  } catch {
    // `loadUnsavedRecording` reports a descriptor that cannot be read.
    return false;
  }
}

/** First loops come first, because one sets the tempo only of a song without clips. */
export function listUnsavedRecordingIds(files: FileStore): string[] {
  const ids = listRecordingIds(files);
  const firstLoopIds = ids.filter((id) => isFirstLoop(files, id));
  return [...firstLoopIds, ...ids.filter((id) => !firstLoopIds.includes(id))];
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
