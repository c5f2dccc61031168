import type { AudioFile } from '@/song/model';

import type { RootState } from './types';

/** The ids of the clipboard's files and of those that undo or redo can add to a song. */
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
