import type { AudioFile } from '@/song/model';

import type { RootState } from './types';

/** The ids of the files that a history entry or the clipboard keeps alive until the app quits. */
export function selectSessionAudioFileIds(state: RootState): Set<string> {
  const audioFileIds = new Set<string>();
  const addFiles = (files: readonly AudioFile[]): void => {
    for (const file of files) audioFileIds.add(file.id);
  };
  for (const entry of Object.values(state.history).flatMap((history) => history.entries)) {
    addFiles(entry.beforeSnapshot.audioFiles);
    addFiles(entry.afterSnapshot.audioFiles);
  }
  if (state.clipboard) addFiles(state.clipboard.audioFiles);
  return audioFileIds;
}
