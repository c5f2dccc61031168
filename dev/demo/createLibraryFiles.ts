import type { AudioFile } from '@/song/model';
import { SongRepository } from '@/storage/SongRepository';

import { MemoryFileStore } from '../fake/MemoryFileStore';
import type { PreviewOptions } from '../previewOptions';
import { buildSong, type GetPartFile, type SongOutline } from './buildSong';
import { createLargeLibrary } from './createLargeLibrary';
import { damageLibrary } from './damageLibrary';
import { DEMO_SONGS, EXTENDED_SONGS } from './demoSongs';
import { writePartFile } from './writePartFile';

type LibraryName = NonNullable<PreviewOptions['library']>;

const LIBRARIES: Record<LibraryName, () => SongOutline[]> = {
  empty: () => [],
  demo: () => DEMO_SONGS,
  extended: () => [...DEMO_SONGS, ...EXTENDED_SONGS],
  large: createLargeLibrary,
};

/** A document directory with synthesized songs, written by the app's own storage code. */
export function createLibraryFiles(
  libraryName: LibraryName,
  damage: PreviewOptions['damage'],
): MemoryFileStore {
  const files = new MemoryFileStore();
  const partFiles: Record<string, AudioFile> = {};
  const getPartFile: GetPartFile = (instrument, beatCount, tempoBpm) => {
    const id = `${instrument}-${beatCount}-${tempoBpm}`;
    return (partFiles[id] ??= writePartFile(files, id, instrument, { beatCount, tempoBpm }));
  };

  const songs = LIBRARIES[libraryName]().map((outline) => buildSong(outline, getPartFile));
  const repository = new SongRepository(files);
  for (const song of songs) repository.save(song);
  for (const kind of damage) damageLibrary(files, songs[0], kind);
  return files;
}
