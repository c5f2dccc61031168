import { deflateSync, strFromU8, strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';

import { getStoredByteCount } from '@/audio/wav/storedWav';
import { JobCancelledError } from '@/jobs/runJob';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import { createBackupBytes, restoreBytes } from '../../test/support/backups';
import {
  addStoredClip,
  createEmptySong,
  createSongWithAudio,
  failMutations,
  listPaths,
  snapshotFiles,
} from '../../test/support/storedSongs';

const DAMAGED_MESSAGE = 'This backup is damaged.';
const NOT_BACKUP_MESSAGE = 'This file isn’t a Riffspool backup, or it’s incomplete.';

let source;
let target;
let song;
let firstFile;
let backupBytes;
let entries;

beforeEach(async () => {
  source = createFakeServices();
  target = createFakeServices();
  song = createSongWithAudio(source);
  [firstFile] = Object.values(song.audioFiles);
  backupBytes = await createBackupBytes(source, song);
  entries = unzipSync(backupBytes);
});

function listAudioContents(services) {
  return Object.values(snapshotFiles(services.documentFiles));
}

function editDocument(edit) {
  const document = JSON.parse(strFromU8(entries['song.json']));
  edit(document);
  entries['song.json'] = strToU8(JSON.stringify(document));
}

function renameEntries(rename) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
}

/** Like `zipSync(entries)`, but the first audio entry has `deflatedBytes` and claims `size`. */
function zipWithDeflateStream(deflatedBytes, size) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [filename, bytes] of Object.entries(entries)) {
    const isReplaced = filename === firstFile.path;
    const entry = isReplaced
      ? { filename, size, crc: 0, compression: 8 }
      : new ZipPassThrough(filename);
    zip.add(entry);
    if (isReplaced) entry.ondata(null, deflatedBytes, true);
    else entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

async function expectRefusal(bytes, userMessage) {
  await expect(restoreBytes(bytes, target)).rejects.toMatchObject({ userMessage });
  expect(listPaths(target.documentFiles)).toEqual([]);
  expect(target.documentFiles.openHandleCount + target.cacheFiles.openHandleCount).toBe(0);
}

describe('restoreBackup', () => {
  it('restores the audio byte for byte', async () => {
    await restoreBytes(backupBytes, target);
    expect(listAudioContents(target)).toEqual(listAudioContents(source));
  });

  it('keeps the fields of the song and its clips', async () => {
    const restoredSong = await restoreBytes(backupBytes, target);
    const { id, trackId, audioFileId, ...clipFields } = song.clips[1];

    expect(restoredSong).toMatchObject({ name: song.name, tempoBpm: song.tempoBpm });
    expect(restoredSong.clips[1]).toMatchObject({
      ...clipFields,
      trackId: restoredSong.tracks[1].id,
    });
  });

  it('replaces every id', async () => {
    const restoredText = JSON.stringify(await restoreBytes(backupBytes, target));
    const items = [song, ...song.tracks, ...song.clips, ...Object.values(song.audioFiles)];
    expect(items.filter(({ id }) => restoredText.includes(id))).toEqual([]);
  });

  it('restores audio that contains zip signatures', async () => {
    const signatures = Uint32Array.of(0x08074b50, 0x04034b50, 0x02014b50, 0x06054b50, 0, 0, 0, 0);
    source = createFakeServices();
    song = addStoredClip(source, createEmptySong(source), {
      channels: [new Float32Array(signatures.buffer)],
    });

    await restoreBytes(await createBackupBytes(source, song), target);
    expect(listAudioContents(target)).toEqual(listAudioContents(source));
  });

  it('restores the clip of a file that was missing, without a file', async () => {
    source.documentFiles.delete(firstFile.path);
    const restoredSong = await restoreBytes(await createBackupBytes(source, song), target);

    expect(restoredSong.clips).toHaveLength(2);
    expect(listAudioContents(target)).toEqual(listAudioContents(source));
  });

  it('replaces samples that are not finite with silence', async () => {
    song = addStoredClip(source, createEmptySong(source), {
      channels: [Float32Array.of(0.5, NaN, -Infinity)],
    });
    await restoreBytes(await createBackupBytes(source, song), target);

    const bytes = target.documentFiles.readBytes(listPaths(target.documentFiles)[0]);
    expect([...new Float32Array(bytes.buffer, getStoredByteCount(1, 0))]).toEqual([0.5, 0, 0]);
  });

  it('leaves no file when cancelled at any step', async () => {
    for (let stepCount = 0; ; stepCount++) {
      let checkCount = 0;
      const signal = {
        get aborted() {
          return checkCount++ >= stepCount;
        },
      };
      const result = await restoreBytes(backupBytes, target, { signal }).catch((error) => error);
      if (!(result instanceof JobCancelledError)) break;
      expect(listPaths(target.documentFiles)).toEqual([]);
    }
    expect(listPaths(target.documentFiles)).toHaveLength(2);
  });

  it('checks the free space before it writes', async () => {
    target.documentFiles.freeByteCount = 1000;
    failMutations(target.documentFiles);
    await expectRefusal(backupBytes, expect.stringContaining('Not enough storage'));
  });
});

describe('a backup that was unzipped and zipped again', () => {
  it.each([
    ['compressed', () => entries],
    ['in reverse order', () => Object.fromEntries(Object.entries(entries).reverse())],
    ['with backslashes', () => renameEntries((name) => `Song/${name}`.replaceAll('/', '\\'))],
    [
      'in a directory, with macOS metadata',
      () => ({
        ...renameEntries((name) => `Été.riffspool/${name}`),
        '__MACOSX/Été.riffspool/._song.json': strToU8('metadata'),
      }),
    ],
  ])('is restored: %s', async (_description, getEntries) => {
    await restoreBytes(zipSync(getEntries()), target);
    expect(listAudioContents(target)).toEqual(listAudioContents(source));
  });

  it('is refused if an audio file was removed', async () => {
    delete entries[firstFile.path];
    await expectRefusal(zipSync(entries), DAMAGED_MESSAGE);
  });

  it('is refused if an audio file has another encoding', async () => {
    const formatTagOffset = 20;
    entries[firstFile.path][formatTagOffset] = 1;
    await expectRefusal(zipSync(entries), DAMAGED_MESSAGE);
  });

  it('is refused if it holds two songs', async () => {
    const bytes = zipSync({ ...entries, ...renameEntries((name) => `Other/${name}`) });
    await expectRefusal(bytes, expect.stringContaining('several songs'));
  });
});

describe('an invalid backup', () => {
  it.each([
    ['an empty file', () => new Uint8Array(0)],
    ['a WAV file', () => entries[firstFile.path]],
    ['a zip file of stems', () => zipSync({ '1 Track 1.wav': entries[firstFile.path] })],
    ['an incomplete download', () => backupBytes.subarray(0, 30_000)],
    ['a document of 13 MB', () => zipSync({ 'song.json': new Uint8Array(13 << 20) }, { level: 0 })],
  ])('is refused: %s', async (_description, getBytes) => {
    await expectRefusal(getBytes(), NOT_BACKUP_MESSAGE);
  });

  it('is refused if one bit of its audio changed', async () => {
    backupBytes[backupBytes.length - 1000] ^= 1;
    await expectRefusal(backupBytes, DAMAGED_MESSAGE);
  });

  it('is refused with a newer formatVersion', async () => {
    editDocument((document) => (document.formatVersion = 2));
    await expectRefusal(zipSync(entries), expect.stringContaining('newer version'));
  });

  it('is refused with a million invalid clips', async () => {
    editDocument(({ content }) => (content.clips = new Array(1_000_000).fill({})));
    await expectRefusal(zipSync(entries, { level: 0 }), DAMAGED_MESSAGE);
  });

  it('never has the name of an entry used as a path', async () => {
    const bytes = zipSync({ ...renameEntries((name) => `../../${name}`), '../x': strToU8('x') });
    const restoredSong = await restoreBytes(bytes, target);

    const expectedPaths = Object.keys(restoredSong.audioFiles).map((id) => `audio/${id}.wav`);
    expect(listPaths(target.documentFiles)).toEqual(expectedPaths);
    expect(listPaths(target.cacheFiles)).toEqual(['picked']);
  });

  it('is refused before any write if it declares an implausible size', async () => {
    editDocument(({ content }) => (content.audioFiles[firstFile.id].lengthSec = 3600));
    const bytes = zipWithDeflateStream(new Uint8Array(10), getStoredByteCount(1, 3600 * 48_000));
    failMutations(target.documentFiles);
    await expectRefusal(bytes, expect.stringContaining('implausible size'));
  });

  it('is not inflated beyond the size that it declares', async () => {
    const audioBytes = entries[firstFile.path];
    const oversizedBytes = Buffer.concat([audioBytes, new Uint8Array(2 << 20)]);
    let writeCount = 0;
    target.documentFiles.onMutation = ({ operation }) => (writeCount += operation === 'write');

    const bytes = zipWithDeflateStream(deflateSync(oversizedBytes), audioBytes.length);
    await expectRefusal(bytes, DAMAGED_MESSAGE);
    expect(writeCount).toBe(2);
  });

  it('is not buffered beyond the end of a deflate stream', async () => {
    const paddedStream = Buffer.concat([deflateSync(new Uint8Array(1)), new Uint8Array(1 << 20)]);
    const bytes = zipWithDeflateStream(paddedStream, entries[firstFile.path].length);
    await expect(restoreBytes(bytes, target)).rejects.toThrow('did not fill one chunk');
  });
});
