import type { RenderContext } from '@/audio/render/RenderContext';
import { type Job, type JobOptions, runJob } from '@/jobs/runJob';
import { runStepsInJob } from '@/jobs/steps';
import { UserFacingError } from '@/jobs/UserFacingError';
import type { AudioFile, Song } from '@/song/model';
import { MAX_EXPORT_BYTE_COUNT, prepareExportDirectory } from '@/storage/exportDirectories';
import { createSafeFileName } from '@/storage/fileNames';
import type { FileStore } from '@/storage/FileStore';
import { assertFreeSpace } from '@/storage/freeSpace';
import { serializeClips, serializeSong } from '@/storage/songDocument';
import { readChunks, ZipWriter } from '@/storage/ZipWriter';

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
    const directoryPath = prepareExportDirectory(cacheFiles, createId());
    assertFitsInZip(audioByteCount);
    assertFreeSpace(cacheFiles, audioByteCount);
    job.addWork(audioByteCount);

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

function assertFitsInZip(audioByteCount: number): void {
  if (audioByteCount <= MAX_EXPORT_BYTE_COUNT) return;
  throw new UserFacingError(
    `audioByteCount ${audioByteCount} exceeds ${MAX_EXPORT_BYTE_COUNT}`,
    'A backup holds up to 4 GB of audio. Copy some clips to another song and back up each one.',
  );
}

/** Returns the number of missing audio files. */
async function addSong(zip: ZipWriter, files: FileStore, song: Song, job: Job): Promise<number> {
  const documentText = serializeSong(song, await runStepsInJob(serializeClips(song.clips), job));
  job.addWork(documentText.length);
  await job.completeWork(0);
  await copyChunks(zip.addText(SONG_ENTRY_NAME, documentText), job);

  let missingFileCount = 0;
  for (const file of Object.values(song.audioFiles)) {
    const isMissing = !files.exists(file.path);
    if (isMissing) missingFileCount++;
    const chunks = isMissing ? [] : readAudioEntry(files, file);
    await copyChunks(zip.addEntry(getAudioEntryName(file.id), chunks), job);
    await job.completeWork(0);
  }
  return missingFileCount;
}

/** The entry has exactly the length that the song states, as playback reads the file. */
function* readAudioEntry(files: FileStore, file: AudioFile): Generator<Uint8Array, void> {
  const header = createAudioEntryHeader(file);
  yield header;
  const source = files.open(file.path, 'read');
  try {
    yield* readChunks(source, header.length, getAudioEntryByteCount(file));
  } finally {
    source.close();
  }
}

async function copyChunks(chunkByteCounts: Iterable<number>, job: Job): Promise<void> {
  for (const byteCount of chunkByteCounts) await job.completeWork(byteCount);
}
