import { DecodeUTF8 } from 'fflate';

import type { Job } from '@/jobs/runJob';
import { runStepsInJob } from '@/jobs/steps';
import { UserFacingError } from '@/jobs/UserFacingError';
import { pruneAudioFiles } from '@/song/clips';
import type { AudioFile, Song } from '@/song/model';
import type { FileHandle } from '@/storage/FileStore';
import { parseSong } from '@/storage/songDocument';

import {
  createDamagedBackupError,
  createNotBackupError,
  getAudioEntryByteCount,
  getAudioEntryName,
  SONG_ENTRY_NAME,
} from './backupFormat';
import { readZipEntry } from './readZipEntry';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

/** A song with the most clips that editing allows, each with its own file, takes about 9 MB. */
const MAX_DOCUMENT_BYTE_COUNT = 12 * 1024 * 1024;
const MAX_ENTRY_NAME_LENGTH = 512;

export interface BackupContents {
  song: Song;
  audioEntries: { file: AudioFile; entry: ZipEntry }[];
}

/** Reads and validates everything in a backup except the content of its audio entries. */
export async function readBackupContents(archive: FileHandle, job: Job): Promise<BackupContents> {
  const entriesByName = await indexEntries(archive, job);
  const directoryPrefix = findDirectoryPrefix([...entriesByName.keys()]);

  function getEntry(name: string): ZipEntry {
    const entry = entriesByName.get(directoryPrefix + name);
    if (!entry) throw createDamagedBackupError(`The archive has no entry with name "${name}"`);
    return entry;
  }

  const song = await readSong(archive, getEntry(SONG_ENTRY_NAME), job);
  const audioEntries = Object.values(song.audioFiles).map((file) => {
    const entry = getEntry(getAudioEntryName(file.id));
    const expectedByteCount = getAudioEntryByteCount(file);
    if (entry.byteCount !== 0 && entry.byteCount !== expectedByteCount) {
      throw createDamagedBackupError(
        `Entry "${entry.name}" has byteCount ${entry.byteCount}, expected ${expectedByteCount}`,
      );
    }
    return { file, entry };
  });
  return { song, audioEntries };
}

async function indexEntries(archive: FileHandle, job: Job): Promise<Map<string, ZipEntry>> {
  const entriesByName = new Map<string, ZipEntry>();
  for (const entry of readZipDirectory(archive)) {
    // Some Windows programs separate names with backslashes.
    if (entry.name.length <= MAX_ENTRY_NAME_LENGTH) {
      entriesByName.set(entry.name.replace(/\\/g, '/'), entry);
    }
    await job.completeWork(0);
  }
  return entriesByName;
}

/** A backup that was unzipped and zipped again usually has its entries in a directory. */
function findDirectoryPrefix(entryNames: string[]): string {
  const documentNames = entryNames.filter((name) => `/${name}`.endsWith(`/${SONG_ENTRY_NAME}`));
  if (documentNames.length === 0) {
    throw createNotBackupError(`The archive has no entry with name "${SONG_ENTRY_NAME}"`);
  }
  if (documentNames.length > 1) {
    throw new UserFacingError(
      `The archive has ${documentNames.length} entries with name "${SONG_ENTRY_NAME}"`,
      'This zip file holds several songs. Restore each song’s backup on its own.',
    );
  }
  return documentNames[0].slice(0, -SONG_ENTRY_NAME.length);
}

async function readSong(archive: FileHandle, entry: ZipEntry, job: Job): Promise<Song> {
  if (entry.byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw createNotBackupError(
      `The document's byteCount ${entry.byteCount} exceeds ${MAX_DOCUMENT_BYTE_COUNT}`,
    );
  }
  let text = '';
  const decoder = new DecodeUTF8((decodedText) => (text += decodedText));
  for (const chunk of readZipEntry(archive, entry)) {
    decoder.push(chunk);
    await job.completeWork(0);
  }

  const document = await runStepsInJob(parseSong(text), job);
  if (document.status === 'newerVersion') {
    throw new UserFacingError(
      'The backup has a newer formatVersion',
      'This backup is from a newer version of Riffspool. Update the app to open it.',
    );
  }
  if (document.status === 'unreadable') {
    throw createDamagedBackupError(`Entry "${entry.name}" is not a valid song document`);
  }
  const song = pruneAudioFiles(document.content);
  await job.completeWork(0);
  return song;
}
