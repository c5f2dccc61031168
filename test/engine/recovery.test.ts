import { setLoopRegion } from '@/store/editor/songControlThunks';
import { selectSongById } from '@/store/library/librarySelectors';
import { tapRecord } from '@/store/transport/recordingThunks';

import { createEditorRig, createStoreRig, flushPromises } from '../support/createStoreRig';
import { describeClips, getNoticeMessages, readClipFile, recordFor } from '../support/musician';
import { flushPersistence } from '../support/persistenceRig';
import { createTone, measureMaxDifference } from '../support/signals';

const SCENARIOS = {
  'a first loop': [{}, (rig) => rig.dispatch(tapRecord())],
  'a first loop with snap off': [{ snapEnabled: false }, (rig) => rig.dispatch(tapRecord())],
  'a first loop that sets the tempo': [
    { tempoFromFirstLoop: true },
    (rig) => rig.dispatch(tapRecord()),
  ],
  'a linear recording': [{ recordMode: 'linear' }, (rig) => rig.dispatch(tapRecord())],
  'a partial overdub': [{}, (rig) => startOverdub(rig, 6000)],
  'an overdub of several cycles': [{}, (rig) => startOverdub(rig, 1000)],
  'an overdub with moved loop points': [
    {},
    async (rig) => {
      await startOverdub(rig, 2000);
      rig.dispatch(setLoopRegion(4, 8));
    },
  ],
};

async function startOverdub(rig, loopDurationMs) {
  await recordFor(rig, loopDurationMs);
  await rig.advance(500);
  await rig.dispatch(tapRecord());
}

/** Records for 3.1 s and returns the rig with its files as a crash would leave them. */
async function crashWhileRecording(name) {
  const [settings, startRecording] = SCENARIOS[name];
  const rig = await createEditorRig({ settings });
  rig.device.inputSignal = createTone(331.3, 0.2);
  await rig.advance(100);
  await startRecording(rig);
  await rig.advance(3100);
  await flushPersistence(rig);
  return { rig, songId: rig.getSong().id, documentFiles: rig.services.documentFiles.clone() };
}

async function relaunch(documentFiles, songId) {
  const rig = await createStoreRig({ documentFiles });
  await flushPromises();
  return { ...rig, getSong: () => selectSongById(rig.getState(), songId) };
}

test.each(Object.keys(SCENARIOS))(
  'a crash during %s gives what closing it would have',
  async (name) => {
    const { rig, songId, documentFiles } = await crashWhileRecording(name);
    rig.engine.finishCaptureNow();
    const { clips, audioFiles, loopStartBeat, loopEndBeat, loopEnabled, tempoBpm } = rig.getSong();
    const relaunched = await relaunch(documentFiles, songId);
    expect(relaunched.getSong()).toMatchObject({
      clips,
      audioFiles,
      loopStartBeat,
      loopEndBeat,
      loopEnabled,
      tempoBpm,
    });
  },
);

test('a recovered first loop has its boundary crossfade', async () => {
  const { rig, songId, documentFiles } = await crashWhileRecording('a first loop');
  await rig.dispatch(tapRecord());
  await rig.advance(200);
  const relaunched = await relaunch(documentFiles, songId);
  const [clip] = rig.getSong().clips;
  expect(measureMaxDifference(readClipFile(relaunched, clip), readClipFile(rig, clip))).toBe(0);
});

test('a crash loses less than 0.1 s', async () => {
  const { songId, documentFiles } = await crashWhileRecording('a linear recording');
  const relaunched = await relaunch(documentFiles, songId);
  expect(relaunched.getSong().clips[0].durationSec).toBeGreaterThan(3);
});

test('the launch says that it recovered a recording', async () => {
  const { songId, documentFiles } = await crashWhileRecording('a first loop');
  const relaunched = await relaunch(documentFiles, songId);
  expect(getNoticeMessages(relaunched)).toEqual(['Recovered a recording in “Test song”']);
});

test('a recording is recovered once', async () => {
  const { songId, documentFiles } = await crashWhileRecording('a first loop');
  await relaunch(documentFiles, songId);
  const relaunched = await relaunch(documentFiles, songId);
  expect([describeClips(relaunched.getSong()), getNoticeMessages(relaunched)]).toEqual([
    [[0, 0, 6]],
    [],
  ]);
});

test('a failed recovery keeps its audio and succeeds at the next launch', async () => {
  const { songId, documentFiles } = await crashWhileRecording('a first loop');
  documentFiles.onMutation = ({ operation, path }) => {
    if (operation === 'write' && path.endsWith('.wav')) throw new Error('No space left');
  };
  expect((await relaunch(documentFiles, songId)).getSong().clips).toEqual([]);
  const relaunched = await relaunch(documentFiles.clone(), songId);
  expect(describeClips(relaunched.getSong())).toEqual([[0, 0, 6]]);
});

test('a first loop that sets the tempo is recovered before an overdub that is listed first', async () => {
  const rig = await createEditorRig({ settings: { tempoFromFirstLoop: true } });
  const files = rig.services.documentFiles;
  await flushPersistence(rig);
  files.onMutation = ({ path }) => {
    if (path.startsWith('songs/')) throw new Error('No space left');
  };
  rig.device.inputSignal = createTone(331.3, 0.2);
  await recordFor(rig, 2400);
  await recordFor(rig, 2400);
  await rig.advance(300);

  const documentFiles = files.clone();
  const listInOrder = documentFiles.list.bind(documentFiles);
  documentFiles.list = (path) => listInOrder(path).reverse();
  const relaunched = await relaunch(documentFiles, rig.getSong().id);
  files.onMutation = () => {};
  await flushPersistence(rig);
  const { clips, baseTempoBpm, loopEndBeat } = rig.getSong();
  expect(relaunched.getSong()).toMatchObject({ clips, baseTempoBpm, loopEndBeat });
});
