import type { FileStore } from './FileStore';
import { AUDIO_DIRECTORY, getAudioPath, getPeaksPath, RECORDING_DIRECTORY } from './paths';

/** Includes ids for which only the peaks are left. An id can occur twice. */
export function listAudioFileIds(files: FileStore): string[] {
  return files.list(AUDIO_DIRECTORY).map(removeExtension);
}

/** The recordings that have a descriptor. */
export function listRecordingIds(files: FileStore): string[] {
  return files.list(RECORDING_DIRECTORY).map(removeExtension);
}

export function deleteAudioFile(files: FileStore, audioFileId: string): void {
  files.delete(getPeaksPath(audioFileId));
  files.delete(getAudioPath(audioFileId));
}

function removeExtension(fileName: string): string {
  return fileName.replace(/\.[^.]*$/, '');
}
