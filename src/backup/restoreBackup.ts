import type { RenderContext } from '@/audio/render/RenderContext';
import { createAudioFile, getFileFrameCount } from '@/audio/wav/storedWav';
import { WAV_HEADER_BYTE_COUNT } from '@/audio/wav/wavHeader';
import { type Job, type JobOptions, runJob } from '@/jobs/runJob';
import { mapChunks, runStepsInJob, type Steps } from '@/jobs/steps';
import { UserFacingError } from '@/jobs/UserFacingError';
import { addClips } from '@/song/clips';
import { cloneClipsToSong, cloneSong } from '@/song/cloneSong';
import type { AudioFile, Clip, Song } from '@/song/model';
import { deleteAudioFile } from '@/storage/audioFiles';
import type { FileHandle, FileStore } from '@/storage/FileStore';
import { assertFreeSpace } from '@/storage/freeSpace';

import { createAudioEntryHeader, createDamagedBackupError } from './backupFormat';
import { type BackupContents, readBackupContents } from './readBackupContents';
import { readZipEntry } from './readZipEntry';

/** Recorded audio barely compresses. Only digital silence or a zip bomb exceeds this ratio. */
const MAX_EXPANSION_RATIO = 100;
/** Any archive may expand to this size. */
const UNRESTRICTED_BYTE_COUNT = 64 * 1024 * 1024;
const CLIP_COUNT_PER_STEP = 128;

type RestoreContext = Omit<RenderContext, 'codec'>;

/**
 * Stores the audio of the backup at `cachePath` and returns its song, in which every id is new.
 * A failure leaves no file in the document directory.
 */
export function restoreBackup(
  context: RestoreContext,
  cachePath: string,
  options: JobOptions,
): Promise<Song> {
  return runJob(options, async (job) => {
    const archive = context.cacheFiles.open(cachePath, 'read');
    try {
      const contents = await readBackupContents(archive, job);
      const byteCount = contents.audioEntries.reduce((sum, { entry }) => sum + entry.byteCount, 0);
      assertExpansionRatio(archive.getByteCount(), byteCount);
      assertFreeSpace(context.documentFiles, byteCount);
      job.addWork(byteCount);

      return await extractSong(context, archive, contents, job);
    } finally {
      archive.close();
    }
  });
}

function assertExpansionRatio(archiveByteCount: number, audioByteCount: number): void {
  if (audioByteCount > Math.max(UNRESTRICTED_BYTE_COUNT, archiveByteCount * MAX_EXPANSION_RATIO)) {
    throw new UserFacingError(
      `audioByteCount ${audioByteCount} exceeds ${MAX_EXPANSION_RATIO} times archiveByteCount ${archiveByteCount}`,
      'This zip file unpacks to an implausible size. Use the original backup.',
    );
  }
}

async function extractSong(
  { documentFiles, createId }: RestoreContext,
  archive: FileHandle,
  { song, audioEntries }: BackupContents,
  job: Job,
): Promise<Song> {
  const newFilesByOldId = new Map<string, AudioFile>();
  try {
    for (const { file, entry } of audioEntries) {
      const frameCount = getFileFrameCount(file);
      const newFile = createAudioFile(createId(), file.channels, frameCount, file.cyclic);
      newFilesByOldId.set(file.id, newFile);
      await writeAudioFile(documentFiles, newFile, readZipEntry(archive, entry), job);
      await job.completeWork(0);
    }
    return await runStepsInJob(createRestoredSong(song, newFilesByOldId, createId), job);
  } catch (error) {
    for (const file of newFilesByOldId.values()) deleteAudioFile(documentFiles, file.id);
    throw error;
  }
}

/** Creates no file for an empty entry, which stands for a file that was missing. */
async function writeAudioFile(
  files: FileStore,
  file: AudioFile,
  chunks: Iterable<Uint8Array<ArrayBuffer>>,
  job: Job,
): Promise<void> {
  let handle: FileHandle | undefined;
  try {
    let byteOffset = 0;
    for (const chunk of chunks) {
      if (byteOffset === 0) assertWavHeader(chunk, file);
      silenceNonFiniteSamples(chunk, byteOffset === 0 ? WAV_HEADER_BYTE_COUNT : 0);
      handle ??= files.open(file.path, 'write');
      handle.write(byteOffset, chunk);
      byteOffset += chunk.length;
      await job.completeWork(chunk.length);
    }
  } finally {
    handle?.close();
  }
}

/** Playback ignores the header, so a file in another encoding would sound as loud noise. */
function assertWavHeader(firstChunk: Uint8Array, file: AudioFile): void {
  const expectedHeader = createAudioEntryHeader(file);
  if (expectedHeader.some((byte, index) => firstChunk[index] !== byte)) {
    throw createDamagedBackupError(
      `The WAV header does not match channels ${file.channels} and lengthSec ${file.lengthSec}`,
    );
  }
}

function silenceNonFiniteSamples(chunk: Uint8Array<ArrayBuffer>, byteOffset: number): void {
  const sampleCount = Math.floor((chunk.length - byteOffset) / Float32Array.BYTES_PER_ELEMENT);
  const samples = new Float32Array(chunk.buffer, byteOffset, sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    // The product is NaN for a sample that is not finite. This avoids a call per sample.
    if (samples[index] * 0 !== 0) samples[index] = 0;
  }
}

function* createRestoredSong(
  song: Song,
  newFilesByOldId: Map<string, AudioFile>,
  createId: () => string,
): Steps<Song> {
  const createdAt = new Date().toISOString();
  const emptySong = cloneSong({ ...song, clips: [], audioFiles: {} }, createId, createdAt);
  const chunks = yield* mapChunks(song.clips, CLIP_COUNT_PER_STEP, (clips): Clip[] => {
    const newClips = cloneClipsToSong(song, clips, emptySong, createId);
    for (const clip of newClips) clip.audioFileId = newFilesByOldId.get(clip.audioFileId)!.id;
    return newClips;
  });
  return addClips(emptySong, chunks.flat(), [...newFilesByOldId.values()]);
}
