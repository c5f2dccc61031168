import { strFromU8, unzipSync } from 'fflate';

import { JobCancelledError } from '@/jobs/runJob';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import { createBackupBytes } from '../../test/support/backups';
import { cancelAtProgress } from '../../test/support/createRenderRig';
import { createSongWithAudio, failMutations, listPaths } from '../../test/support/storedSongs';
import { writeBackup } from './writeBackup';

describe('writeBackup', () => {
  let services;
  let song;
  let firstFile;
  beforeEach(() => {
    services = createFakeServices();
    song = createSongWithAudio(services, { name: 'AC/DC 🎸' });
    [firstFile] = Object.values(song.audioFiles);
  });

  it('names the file after the song', async () => {
    const { cachePath } = await writeBackup(services, song, {});
    expect(cachePath).toMatch(/^exports\/[\w-]+\/AC_DC 🎸\.riffspool\.zip$/u);
  });

  it('writes a zip file with the document and each audio file', async () => {
    const { 'song.json': document, ...audio } = unzipSync(await createBackupBytes(services, song));

    expect(JSON.parse(strFromU8(document))).toEqual({ formatVersion: 1, content: song });
    expect(Object.keys(audio)).toEqual(listPaths(services.documentFiles));
    expect(audio[firstFile.path]).toEqual(services.documentFiles.readBytes(firstFile.path));
  });

  it('omits bytes beyond the length that the song states', async () => {
    const expectedBytes = services.documentFiles.readBytes(firstFile.path);
    services.documentFiles.files.get(firstFile.path).write(expectedBytes.length, Uint8Array.of(1));

    const entries = unzipSync(await createBackupBytes(services, song));
    expect(entries[firstFile.path]).toEqual(expectedBytes);
  });

  it('counts a missing audio file', async () => {
    services.documentFiles.delete(firstFile.path);
    expect(await writeBackup(services, song, {})).toMatchObject({ missingFileCount: 1 });
  });

  it('checks the free space before it writes', async () => {
    services.cacheFiles.freeByteCount = 1000;
    failMutations(services.cacheFiles);
    await expect(writeBackup(services, song, {})).rejects.toMatchObject({
      userMessage: expect.stringContaining('Not enough storage'),
    });
  });

  it('refuses more audio than a zip file can address', async () => {
    firstFile.lengthSec = 2 ** 32 / (4 * firstFile.sampleRate);
    await expect(writeBackup(services, song, cancelAtProgress(0))).rejects.toMatchObject({
      userMessage: expect.stringContaining('4 GB'),
    });
  });

  it('leaves no file and no open handle when cancelled', async () => {
    await expect(writeBackup(services, song, cancelAtProgress(0.5))).rejects.toThrow(
      JobCancelledError,
    );
    expect(listPaths(services.cacheFiles)).toEqual([]);
    expect(services.cacheFiles.openHandleCount + services.documentFiles.openHandleCount).toBe(0);
  });
});
