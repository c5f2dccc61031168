import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { UserFacingError } from '@/jobs/UserFacingError';
import { serializeDocument } from '@/storage/parseDocument';
import { songSchema } from '@/storage/songSchema';
import { enterEditor } from '@/store/transport/editorSession';
import { togglePlayback } from '@/store/transport/playbackThunks';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import { createBackupBytes, restoreBytes } from '../support/backups';
import { createStoreRig } from '../support/createStoreRig';
import { createStoredLibrary, listSongs } from '../support/persistenceRig';
import { createSongWithAudio, listPaths, snapshotFiles } from '../support/storedSongs';

/** Overwrites up to 4 bytes, mostly near either end where the structure is, or truncates. */
function createMutationArbitrary(bytes) {
  const lastOffset = bytes.length - 1;
  const offset = fc.oneof(
    fc.nat(lastOffset),
    fc.nat(100),
    fc.nat(300).map((distance) => lastOffset - distance),
  );
  const value = fc.oneof(fc.nat(255), fc.constantFrom(0, 255));
  const overwrite = fc.tuple(offset, fc.array(value, { minLength: 1, maxLength: 4 }));
  return fc.oneof(
    { weight: 1, arbitrary: offset.map((length) => bytes.slice(0, length)) },
    {
      weight: 5,
      arbitrary: overwrite.map(([start, values]) => {
        const mutatedBytes = bytes.slice();
        mutatedBytes.set(values.slice(0, bytes.length - start), start);
        return mutatedBytes;
      }),
    },
  );
}

/** Replaces one number of the JSON text by an extreme value or one of another type. */
function createNumberMutationArbitrary(text) {
  const matches = [...text.matchAll(/(?<=":)[\d.]+/g)];
  const values = ['0', '-1', '0.5', '1e-300', '999999', '1e300', '1e999', 'null', '"1"', '[]'];
  return fc
    .tuple(fc.constantFrom(...matches), fc.constantFrom(...values))
    .map(([{ index, 0: number }, value]) =>
      strToU8(text.slice(0, index) + value + text.slice(index + number.length)),
    );
}

describe('a mutated backup', () => {
  const source = createFakeServices();
  const song = createSongWithAudio(source);
  const expectedAudio = Object.values(snapshotFiles(source.documentFiles));

  async function expectRestoreOrRefusal(bytes) {
    const target = createFakeServices();
    const result = await restoreBytes(bytes, target).catch((error) => error);
    if (result instanceof Error) {
      expect(result).toBeInstanceOf(UserFacingError);
      expect(listPaths(target.documentFiles)).toEqual([]);
    } else {
      expect(songSchema.parse(result)).toEqual(result);
      expect(Object.values(snapshotFiles(target.documentFiles))).toEqual(expectedAudio);
    }
    expect(target.documentFiles.openHandleCount + target.cacheFiles.openHandleCount).toBe(0);
  }

  it('is restored with its exact audio or refused with a message', async () => {
    const mutatedBytes = createMutationArbitrary(await createBackupBytes(source, song));
    await fc.assert(fc.asyncProperty(mutatedBytes, expectRestoreOrRefusal), {
      seed: 1,
      numRuns: 600,
    });
  });

  it('is restored with its exact audio or refused with a message when compressed', async () => {
    const compressedBytes = zipSync(unzipSync(await createBackupBytes(source, song)));
    const mutatedBytes = createMutationArbitrary(compressedBytes);
    await fc.assert(fc.asyncProperty(mutatedBytes, expectRestoreOrRefusal), {
      seed: 2,
      numRuns: 400,
    });
  });

  it('is restored or refused with a message when a number in its document is extreme', async () => {
    const entries = unzipSync(await createBackupBytes(source, song));
    const mutatedBytes = createNumberMutationArbitrary(serializeDocument(song)).map((document) =>
      zipSync({ ...entries, 'song.json': document }, { level: 0 }),
    );
    await fc.assert(fc.asyncProperty(mutatedBytes, expectRestoreOrRefusal), {
      seed: 3,
      numRuns: 200,
    });
  });
});

describe('a mutated song document', () => {
  const library = createStoredLibrary();
  const [documentPath] = listPaths(library.documentFiles, 'songs/');

  async function expectPlayableOrDamagedSong(bytes) {
    const documentFiles = library.documentFiles.clone();
    documentFiles.writeBytes(documentPath, bytes);
    const filesBefore = snapshotFiles(documentFiles);

    const rig = await createStoreRig({ documentFiles });
    expect(snapshotFiles(documentFiles)).toEqual(filesBefore);
    expect(listSongs(rig).length + rig.getState().library.damagedSongs.length).toBe(1);
    if (listSongs(rig).length === 0) return;

    await rig.dispatch(enterEditor(library.song.id));
    await rig.dispatch(togglePlayback());
    expect(rig.device.captureOutput(200).every(Number.isFinite)).toBe(true);
  }

  it('plays or is listed as damaged, and no file changes', async () => {
    const mutatedBytes = createMutationArbitrary(library.documentFiles.readBytes(documentPath));
    await fc.assert(fc.asyncProperty(mutatedBytes, expectPlayableOrDamagedSong), {
      seed: 4,
      numRuns: 150,
    });
  });

  it('plays or is listed as damaged when a number is extreme', async () => {
    const mutatedBytes = createNumberMutationArbitrary(serializeDocument(library.song));
    await fc.assert(fc.asyncProperty(mutatedBytes, expectPlayableOrDamagedSong), {
      seed: 5,
      numRuns: 200,
    });
  });
});
