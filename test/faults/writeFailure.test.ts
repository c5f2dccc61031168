import { isDeepStrictEqual } from 'node:util';

import { updateSettings } from '@/store/settings/settingsSlice';

import { flushPromises } from '../support/createStoreRig';
import { getNoticeMessages } from '../support/musician';
import { flushPersistence, relaunch } from '../support/persistenceRig';
import { allowMutations, failMutations } from '../support/storedSongs';
import { ATOMIC_OPERATIONS, createFaultRig, recordTone } from './operations';
import { listLeftoverPaths, readLibrary } from './readLibrary';

const FAILURE_NOTICE = /failed|could(n’t| not)/i;

async function runAndSave(rig, operation) {
  await operation(rig);
  await flushPersistence(rig);
  await flushPromises();
}

async function listMutations(operation) {
  const rig = await createFaultRig();
  const mutations = [];
  rig.services.documentFiles.onMutation = (mutation) => mutations.push(mutation);
  await runAndSave(rig, operation);
  return mutations;
}

/**
 * Runs `operation` once per mutation that it makes, and fails that mutation. With `isPersistent`
 * every later one fails too, except deletions, as on a full disk.
 */
async function checkEachFailure(operation, { isPersistent }, check) {
  const mutations = await listMutations(operation);
  expect(mutations.length).toBeGreaterThan(0);
  for (const [failingIndex, mutation] of mutations.entries()) {
    const rig = await createFaultRig();
    const libraryBefore = readLibrary(rig);
    let index = -1;
    failMutations(rig.services.documentFiles, ({ operation: kind }) => {
      index++;
      return index === failingIndex || (isPersistent && index > failingIndex && kind !== 'delete');
    });
    try {
      await runAndSave(rig, operation);
      await check(rig, libraryBefore, mutation);
    } catch (error) {
      error.message = `Failed mutation ${failingIndex}, ${mutation.operation} of ${mutation.path}:\n${error.message}`;
      throw error;
    }
  }
}

async function saveAfterRepair(rig) {
  allowMutations(rig.services.documentFiles);
  rig.dispatch(updateSettings({ metronomeSound: 'woodblock' }));
  await flushPersistence(rig);
  await flushPromises();
}

describe.each([
  { failure: 'one failed write', isPersistent: false },
  { failure: 'a full disk', isPersistent: true },
])('$failure', (options) => {
  describe.each(Object.keys(ATOMIC_OPERATIONS))('during %s', (operationName) => {
    const operation = ATOMIC_OPERATIONS[operationName];

    it('stores the whole change, or keeps the previous state and shows a toast', () =>
      checkEachFailure(operation, options, async (rig, libraryBefore) => {
        const storedLibrary = readLibrary(await relaunch(rig));
        const isStored = !isDeepStrictEqual(storedLibrary, libraryBefore);
        if (isStored) expect(storedLibrary).toEqual(readLibrary(rig));
        else expect(getNoticeMessages(rig)).toContainEqual(expect.stringMatching(FAILURE_NOTICE));
      }));

    it('is followed by a save that includes the unsaved change', () =>
      checkEachFailure(operation, options, async (rig) => {
        await saveAfterRepair(rig);
        const relaunchedRig = await relaunch(rig);
        expect(readLibrary(relaunchedRig)).toEqual(readLibrary(rig));
        expect(listLeftoverPaths(relaunchedRig)).toEqual([]);
      }));
  });

  describe.each(['loop', 'linear'])('during a recording in %s mode', (recordMode) => {
    const operation = (rig) => recordTone(rig, { recordMode });

    it('keeps the audio that was written, and tells the user if the clip is incomplete', async () => {
      const referenceRig = await createFaultRig();
      await runAndSave(referenceRig, operation);
      const { durationSec } = referenceRig.getSong().clips.at(-1);
      const mutations = await listMutations(operation);
      // The first write to an audio file is its header.
      const [, firstSampleWrite] = mutations.filter(
        (mutation) => mutation.operation === 'write' && mutation.path.endsWith('.wav'),
      );
      let failingIndex = 0;

      await checkEachFailure(operation, options, async (rig, libraryBefore) => {
        const hasWrittenSamples = failingIndex++ > mutations.indexOf(firstSampleWrite);
        await saveAfterRepair(rig);
        const relaunchedRig = await relaunch(rig);
        const [{ clips }] = readLibrary(relaunchedRig).songs;
        const [{ clips: earlierClips }] = libraryBefore.songs;
        const newClips = clips.slice(earlierClips.length);

        expect(clips.slice(0, earlierClips.length)).toEqual(earlierClips);
        if (hasWrittenSamples) expect(newClips).toHaveLength(1);
        if (newClips[0]?.durationSec !== durationSec) {
          expect(getNoticeMessages(rig)).toContainEqual(expect.stringMatching(FAILURE_NOTICE));
        }
        expect(listLeftoverPaths(relaunchedRig)).toEqual([]);
      });
    });
  });
});
