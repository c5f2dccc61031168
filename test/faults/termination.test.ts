import { isDeepStrictEqual } from 'node:util';

import { getStoredByteCount } from '@/audio/wav/storedWav';
import { deleteSelection, selectAllClips } from '@/store/editor/clipThunks';

import { createStoreRig, flushPromises } from '../support/createStoreRig';
import { getNoticeMessages } from '../support/musician';
import { flushPersistence, listSongs } from '../support/persistenceRig';
import { measurePeak } from '../support/signals';
import { listPaths } from '../support/storedSongs';
import { CrashRecordingFileStore } from './CrashRecordingFileStore';
import { ATOMIC_OPERATIONS, createFaultRig, RECORDING_AMPLITUDE, recordTone } from './operations';
import { listLeftoverPaths, readLibrary } from './readLibrary';

function recordCrashStates(rig, run) {
  return rig.services.documentFiles.recordCrashStates(async () => {
    await run(rig);
    await flushPersistence(rig);
    await flushPromises();
  });
}

/** Launches the app on each state. A failure of `check` names the state. */
async function checkEachLaunch(crashStates, check) {
  for (const { description, files } of crashStates) {
    try {
      const rig = await createStoreRig({ documentFiles: files.clone() });
      check(rig, files);
      expect(listLeftoverPaths(rig)).toEqual([]);
    } catch (error) {
      error.message = `Terminated ${description}:\n${error.message}`;
      throw error;
    }
  }
}

function deleteAllClips(rig) {
  rig.dispatch(selectAllClips());
  rig.dispatch(deleteSelection());
  return flushPersistence(rig);
}

describe.each(Object.keys(ATOMIC_OPERATIONS))('termination during %s', (operationName) => {
  it('leaves the state before or after, with all of its audio', async () => {
    const rig = await createFaultRig(new CrashRecordingFileStore());
    const libraryBefore = readLibrary(rig);
    const crashStates = await recordCrashStates(rig, ATOMIC_OPERATIONS[operationName]);
    const libraryAfter = readLibrary(rig);
    const outcomes = [];

    await checkEachLaunch(crashStates, (launchedRig) => {
      const library = readLibrary(launchedRig);
      const isBefore = isDeepStrictEqual(library, libraryBefore);
      if (!isBefore) expect(library).toEqual(libraryAfter);
      expect(getNoticeMessages(launchedRig)).toEqual([]);
      outcomes.push(isBefore ? 'before' : 'after');
    });
    expect(outcomes.join()).toMatch(/^(before,)+(after,)*after$/);
  });
});

describe('termination during the cleanup at launch', () => {
  it('leaves the song as it was', async () => {
    const rig = await createFaultRig(new CrashRecordingFileStore());
    await deleteAllClips(rig);
    const documentFiles = CrashRecordingFileStore.copyFiles(rig.services.documentFiles);

    const crashStates = await documentFiles.recordCrashStates(() =>
      createStoreRig({ documentFiles }),
    );
    expect(listPaths(documentFiles, 'audio/')).toEqual([]);
    await checkEachLaunch(crashStates, (launchedRig) =>
      expect(readLibrary(launchedRig)).toEqual(readLibrary(rig)),
    );
  });
});

describe.each([
  { kind: 'a first loop', recordMode: 'loop', isSongEmpty: true },
  { kind: 'an overdub', recordMode: 'loop', isSongEmpty: false },
  { kind: 'a linear recording', recordMode: 'linear', isSongEmpty: false },
])('termination during $kind', ({ recordMode, isSongEmpty }) => {
  let songBefore;
  let songAfter;
  let crashStates;

  beforeAll(async () => {
    const rig = await createFaultRig(new CrashRecordingFileStore());
    if (isSongEmpty) await deleteAllClips(rig);
    songBefore = rig.getSong();
    crashStates = await recordCrashStates(rig, () => recordTone(rig, { recordMode }));
    songAfter = rig.getSong();
  });

  function readSamples(files, path) {
    const bytes = files.readBytes(path).slice(getStoredByteCount(1, 0));
    return new Float32Array(bytes.buffer, 0, bytes.length >> 2);
  }

  function countAudibleSamples(files, path) {
    if (!files.exists(path)) return 0;
    return readSamples(files, path).filter((sample) => Math.abs(sample) > 0.1).length;
  }

  /** The song has its earlier clips, and one clip of whatever reached the disk. */
  function expectRecoveredSong(launchedRig, crashedFiles) {
    const [song] = readLibrary(launchedRig).songs;
    const { path } = songAfter.audioFiles[songAfter.clips.at(-1).audioFileId];
    const newClips = song.clips.slice(songBefore.clips.length);
    expect(song.clips.slice(0, songBefore.clips.length)).toEqual(songBefore.clips);
    expect(newClips.length).toBeLessThanOrEqual(1);

    // Rounding to a beat and the boundary fades can drop the last frames.
    const writtenCount = countAudibleSamples(crashedFiles, path);
    const keptCount =
      newClips.length * countAudibleSamples(launchedRig.services.documentFiles, path);
    expect(keptCount).toBeGreaterThanOrEqual(writtenCount - 1000);
    if (newClips.length === 0) return;
    const samples = readSamples(launchedRig.services.documentFiles, path);
    expect(measurePeak(samples)).toBeLessThan(2 * RECORDING_AMPLITUDE);
  }

  it('keeps the audio that was written, as one clip', async () => {
    expect(songAfter.clips).toHaveLength(songBefore.clips.length + 1);
    await checkEachLaunch(crashStates, expectRecoveredSong);
  });

  it('gives the clip and the loop region of Stop once the closing tap is written', async () => {
    const { clips, loopStartBeat, loopEndBeat } = songAfter;
    const firstIndex = crashStates.findIndex(({ description }) => description.includes('.peaks'));
    const lastStates = crashStates.slice(firstIndex);

    expect(firstIndex).toBeGreaterThan(0);
    await checkEachLaunch(lastStates, (launchedRig) =>
      expect(listSongs(launchedRig)).toMatchObject([{ clips, loopStartBeat, loopEndBeat }]),
    );
  });

  it('keeps the audio if the recovery is terminated too', async () => {
    const { files } = crashStates[crashStates.length >> 1];
    const documentFiles = CrashRecordingFileStore.copyFiles(files);

    const recoveryStates = await documentFiles.recordCrashStates(() =>
      createStoreRig({ documentFiles }),
    );
    await checkEachLaunch(recoveryStates, (launchedRig) => expectRecoveredSong(launchedRig, files));
  });
});
