// The fixtures were written by the first release. Never regenerate them: users have such files, so
// every later version must pass these tests. Add a directory for a new formatVersion instead.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { selectSongsByDate } from '@/store/library/librarySelectors';

import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';
import { restoreBytes } from '../support/backups';
import { decodeMixWav } from '../support/createRenderRig';
import { createStoreRig } from '../support/createStoreRig';
import { measureAmplitude } from '../support/signals';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-1');

const EXPECTED_SONG = {
  name: 'Café 🎸',
  tempoBpm: 120,
  baseTempoBpm: 120,
  timeSignature: '6/8',
  loopStartBeat: 0,
  loopEndBeat: 6,
  loopEnabled: true,
  tracks: [{ name: 'Guitar', volume: 1.25 }, {}, { muted: true }, {}, {}, {}, {}, {}],
  clips: [
    { startBeat: 0, offsetSec: 0, durationSec: 0.04, reversed: false, gain: 1 },
    {
      startBeat: 1,
      offsetSec: expect.closeTo(0.01),
      durationSec: expect.closeTo(0.03),
      reversed: true,
      gain: 0.5,
    },
  ],
};

function readFixture(relativePath) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
}

function readFixtureDocuments() {
  const files = new MemoryFileStore();
  for (const directoryName of readdirSync(path.join(FIXTURE_DIRECTORY, 'documents'))) {
    for (const name of readdirSync(path.join(FIXTURE_DIRECTORY, 'documents', directoryName))) {
      files.writeBytes(
        `${directoryName}/${name}`,
        readFixture(`documents/${directoryName}/${name}`),
      );
    }
  }
  return files;
}

/** The amplitude of `frequencyHz` in each channel of the mix, over 20 ms from `startSec`. */
async function measureMixAmplitudes(rig, song, startSec, frequencyHz) {
  const { cachePath } = await rig.engine.renderMix({ song, kind: 'song' }, 'wav');
  const startFrame = Math.round(startSec * 48_000);
  return decodeMixWav(rig.services.cacheFiles.readBytes(cachePath)).map((samples) =>
    Number(
      measureAmplitude(samples.subarray(startFrame, startFrame + 960), frequencyHz).toFixed(3),
    ),
  );
}

/** Track 1 has 400 Hz in mono; track 2 has 600 Hz on the left and 800 Hz on the right. */
async function expectSongAudio(rig, song) {
  expect(await measureMixAmplitudes(rig, song, 0.01, 400)).toEqual([
    expect.closeTo(0.3125),
    expect.closeTo(0.3125),
  ]);
  expect(await measureMixAmplitudes(rig, song, 0.505, 600)).toEqual([0.125, 0]);
  expect(await measureMixAmplitudes(rig, song, 0.505, 800)).toEqual([0, 0.125]);
}

describe('a library of formatVersion 1', () => {
  let rig;
  const findSong = (name) => selectSongsByDate(rig.getState()).find((song) => song.name === name);

  beforeEach(async () => {
    rig = await createStoreRig({ documentFiles: readFixtureDocuments() });
  });

  it('opens all of its songs', () => {
    expect(selectSongsByDate(rig.getState())).toHaveLength(3);
    expect(rig.getState().library.damagedSongs).toEqual([]);
    expect(findSong('Café 🎸')).toMatchObject(EXPECTED_SONG);
  });

  it('has its audio', async () => {
    await expectSongAudio(rig, findSong('Café 🎸'));
  });

  it('has a duplicate at another tempo that shares the audio', () => {
    const duplicate = selectSongsByDate(rig.getState()).find((song) => song.tempoBpm === 90);
    expect(duplicate.audioFiles).toEqual(findSong('Café 🎸').audioFiles);
  });

  it('recovers its interrupted recording of 500 Hz', async () => {
    const [amplitude] = await measureMixAmplitudes(rig, findSong('Interrupted'), 0.02, 500);
    expect(amplitude).toBeCloseTo(0.25);
  });

  it('has its settings', () => {
    expect(rig.getState().settings).toMatchObject({
      metronomeSound: 'woodblock',
      recordMode: 'linear',
      latencyOffsetMs: -25,
      measuredRoundTripMsByRouteId: { speaker: 42.5 },
      appearance: 'dark',
    });
  });
});

// The second file is the first one after `unzip` and Info-ZIP's `zip -r -fz`.
describe.each(['backup.riffspool.zip', 'backup-zip64.zip'])('%s of formatVersion 1', (fileName) => {
  it('is restored with its audio', async () => {
    const rig = await createStoreRig();
    const song = await restoreBytes(readFixture(fileName), rig.services);

    expect(song).toMatchObject(EXPECTED_SONG);
    await expectSongAudio(rig, song);
  });
});
