import { strToU8 } from 'fflate';

import type { RenderContext } from '@/audio/render/RenderContext';
import { type Job, type JobOptions, runJob } from '@/jobs/runJob';
import type { AudioFile, Song } from '@/song/model';
import { createSafeFileName } from '@/storage/fileNames';
import type { FileStore } from '@/storage/FileStore';
import { assertFreeSpace } from '@/storage/freeSpace';
import { serializeDocument } from '@/storage/parseDocument';
import { EXPORT_DIRECTORY } from '@/storage/paths';
import { ZipWriter } from '@/storage/ZipWriter';

import {
  BACKUP_EXTENSION,
  createAudioEntryHeader,
  getAudioEntryByteCount,
  getAudioEntryName,
  SONG_ENTRY_NAME,
} from './backupFormat';

interface WrittenBackup {
  cachePath: string;
  /** Audio files that the song refers to and that are not on this device. */
  missingFileCount: number;
}

/** Writes `song` and its audio to one file in the cache. A failure leaves no file. */
export function writeBackup(
  { documentFiles, cacheFiles, createId }: Omit<RenderContext, 'codec'>,
  song: Song,
  options: JobOptions,
): Promise<WrittenBackup> {
  return runJob(options, async (job) => {
    const audioByteCount = Object.values(song.audioFiles).reduce(
      (sum, file) => sum + getAudioEntryByteCount(file),
      0,
    );
    assertFreeSpace(cacheFiles, audioByteCount);
    job.addWork(audioByteCount);

    const directoryPath = `${EXPORT_DIRECTORY}/${createId()}`;
    const cachePath = `${directoryPath}/${createSafeFileName(song.name, BACKUP_EXTENSION)}`;
    const zip = new ZipWriter(cacheFiles, cachePath);
    try {
      const missingFileCount = await addSong(zip, documentFiles, song, job);
      zip.finish();
      return { cachePath, missingFileCount };
    } catch (error) {
      zip.close();
      cacheFiles.delete(directoryPath);
      throw error;
    }
  });
}

/** Returns the number of missing audio files. */
async function addSong(zip: ZipWriter, files: FileStore, song: Song, job: Job): Promise<number> {
  const documentBytes = strToU8(serializeDocument(song));
  job.addWork(documentBytes.length);
  await job.completeWork(0);
  await copyChunks(zip.addBytes(SONG_ENTRY_NAME, documentBytes), job);

  let missingFileCount = 0;
  for (const file of Object.values(song.audioFiles)) {
    if (files.exists(file.path)) {
      await copyChunks(addAudioFile(zip, files, file), job);
    } else {
      await copyChunks(zip.addBytes(getAudioEntryName(file.id), new Uint8Array(0)), job);
      missingFileCount++;
    }
  }
  return missingFileCount;
}

/** The entry has exactly the length that the song states, as playback reads the file. */
function* addAudioFile(zip: ZipWriter, files: FileStore, file: AudioFile): Generator<number, void> {
  const source = files.open(file.path, 'read');
  try {
    const entryName = getAudioEntryName(file.id);
    yield* zip.addEntry(entryName, getAudioEntryByteCount(file), (byteOffset, byteCount) => {
      const chunk = new Uint8Array(byteCount);
      chunk.set(source.read(byteOffset, byteCount));
      if (byteOffset === 0) chunk.set(createAudioEntryHeader(file));
      return chunk;
    });
  } finally {
    source.close();
  }
}

async function copyChunks(chunkByteCounts: Iterable<number>, job: Job): Promise<void> {
  for (const byteCount of chunkByteCounts) await job.completeWork(byteCount);
}
