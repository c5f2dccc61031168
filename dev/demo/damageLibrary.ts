import type { Song } from '@/song/model';
import type { FileStore } from '@/storage/FileStore';
import { GenerationStore } from '@/storage/GenerationStore';
import { FORMAT_VERSION } from '@/storage/parseDocument';
import { getPeaksPath, SONG_DIRECTORY } from '@/storage/paths';

import type { PreviewOptions } from '../previewOptions';

/** Leaves `files` as a fault would. Faults that concern one song apply to `song`. */
export function damageLibrary(
  files: FileStore,
  song: Song,
  kind: PreviewOptions['damage'][number],
): void {
  const documents = new GenerationStore(files, SONG_DIRECTORY);
  switch (kind) {
    case 'song':
      return documents.save('damaged', '{"formatVersion":');
    case 'newer-song':
      return documents.save('newer', JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }));
    case 'audio': {
      const audioFile = Object.values(song.audioFiles)[1];
      files.delete(audioFile.path);
      return files.delete(getPeaksPath(audioFile.id));
    }
  }
}
