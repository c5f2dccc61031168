// Layout of the document directory.

export const SONG_DIRECTORY = 'songs';
export const SETTINGS_DIRECTORY = 'settings';
export const AUDIO_DIRECTORY = 'audio';

/**
 * Holds one descriptor per recording whose clips are not saved yet. A descriptor refers to every
 * audio file whose id starts with the recording's id.
 */
export const RECORDING_DIRECTORY = 'recordings';

export function getAudioPath(audioFileId: string): string {
  return `${AUDIO_DIRECTORY}/${audioFileId}.wav`;
}

export function getPeaksPath(audioFileId: string): string {
  return `${AUDIO_DIRECTORY}/${audioFileId}.peaks`;
}

export function getRecordingDescriptorPath(recordingId: string): string {
  return `${RECORDING_DIRECTORY}/${recordingId}.jsonl`;
}

// Layout of the cache directory.

/** Holds one directory per mixdown or backup. */
export const EXPORT_DIRECTORY = 'exports';

/**
 * Copies of files to import. The pasteboard writes to `imports`. The file picker writes to
 * `DocumentPicker`, from where a complete copy moves to `picked`.
 */
export const IMPORT_DIRECTORIES = ['imports', 'DocumentPicker', 'picked'];
