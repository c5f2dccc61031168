// Commands that arrive before the previous one has taken full effect.
import { SAMPLE_RATE } from '@/song/timing';
import { setTempo } from '@/store/editor/songControlThunks';
import { redoEdit } from '@/store/history/historyThunks';
import { selectSongById } from '@/store/library/librarySelectors';
import { createNewSong } from '@/store/library/songThunks';
import { enterEditor } from '@/store/transport/editorSession';
import { handlePedalKey } from '@/store/transport/pedalKeys';
import { seekToBeat, togglePlayback } from '@/store/transport/playbackThunks';
import { captureLastCycle, requestUndo, tapRecord } from '@/store/transport/recordingThunks';

import { BLUETOOTH_ROUTE } from '../../dev/fake/fakeRoutes';
import { createEditorRig } from '../support/createStoreRig';
import {
  addLoop,
  describeClips,
  getNoticeMessages,
  playIntoMicrophone,
  readClipFile,
  recordFor,
  startPlayback,
} from '../support/musician';
import { createPulses, findOnsetFrames, measureMaxStep } from '../support/signals';

/** Records a pulse at 0.1 s and taps Stop while the recording still has to reach its end. */
async function stopFirstLoop(settings, durationMs) {
  const rig = await createEditorRig({ settings });
  playIntoMicrophone(rig, createPulses([0.1]));
  await rig.dispatch(tapRecord());
  await rig.advance(durationMs);
  await rig.dispatch(togglePlayback());
  return rig;
}

describe('while a stopped first loop is closing', () => {
  test('Play starts it from its beginning', async () => {
    const rig = await stopFirstLoop({}, 1760);
    await startPlayback(rig);
    expect(findOnsetFrames(rig.device.captureOutput(2500))).toEqual([4800, 100_800]);
  });

  test('Record overdubs it at the tempo that it sets', async () => {
    const rig = await stopFirstLoop({ tempoFromFirstLoop: true }, 2400);
    await rig.dispatch(tapRecord());
    const [firstFrame, secondFrame] = findOnsetFrames(rig.device.captureOutput(3000));
    expect(secondFrame - firstFrame).toBe(2.4 * SAMPLE_RATE);
  });

  test('the playhead can be moved', async () => {
    const rig = await stopFirstLoop({}, 1760);
    rig.dispatch(seekToBeat(2));
    expect(rig.engine.getPosition().beat).toBe(2);
  });
});

test('Record just after switching songs keeps one first loop in each song', async () => {
  const rig = await createEditorRig();
  const firstSongId = rig.getSong().id;
  const values = { name: 'Second song', tempoBpm: 120, timeSignature: '4/4' };
  playIntoMicrophone(rig, createPulses([0.1, 2]));
  await rig.dispatch(tapRecord());
  await rig.advance(1800);
  await rig.dispatch(enterEditor(rig.dispatch(createNewSong(values))));
  await recordFor(rig, 1000);
  await rig.advance(300);

  const songs = [selectSongById(rig.getState(), firstSongId), rig.getSong()];
  expect(
    songs.map((song) => [
      song.loopEndBeat,
      findOnsetFrames(readClipFile(rig, song.clips[0], song)),
    ]),
  ).toEqual([
    [4, [4800]],
    [2, [9600]],
  ]);
});

test('an overdub that starts just before a tempo change is heard is in time', async () => {
  const rig = await createEditorRig({ device: { route: BLUETOOTH_ROUTE } });
  addLoop(rig, new Float32Array(96_000).fill(0.5, 72_000, 72_200), 4);
  await startPlayback(rig);
  await rig.advance(100);
  rig.dispatch(setTempo(90));
  rig.device.loopbackPaths = [{ gain: 1, delayMs: 0 }];
  await recordFor(rig, 2500);
  await rig.advance(500);
  const [onsetFrame] = findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]), 0.25);
  expect(Math.abs(onsetFrame - 72_000)).toBeLessThanOrEqual(2);
});

test.each([120, 97])('Keep Last of a long cycle at %i BPM enters without a click', async (bpm) => {
  const rig = await createEditorRig({ device: { inputBlockFrameCount: 2048 } });
  addLoop(rig, new Float32Array(96_000), 16);
  rig.dispatch(setTempo(bpm));
  rig.device.inputSignal = () => 0.2;
  await startPlayback(rig);
  await rig.advance((16 * 60_000) / bpm + 100);
  rig.dispatch(captureLastCycle());
  const output = rig.device.captureOutput(2000);
  expect(output[0.06 * SAMPLE_RATE]).toBeCloseTo(0.2);
  expect(measureMaxStep(output)).toBeLessThan(0.004);
});

describe('Keep Last before a whole cycle has played', () => {
  async function startPulseLoop() {
    const rig = await createEditorRig();
    addLoop(rig, new Float32Array(96_000), 4);
    await startPlayback(rig);
    playIntoMicrophone(rig, createPulses([0.25]));
    return rig;
  }

  test('keeps the beats since the start', async () => {
    const rig = await startPulseLoop();
    await rig.advance(1000);
    rig.dispatch(captureLastCycle());
    await rig.advance(300);
    expect(describeClips(rig.getSong())[1]).toEqual([1, 0, 2]);
    expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]))).toEqual([12_000]);
  });

  test('says so when there is nothing to keep', async () => {
    const rig = await startPulseLoop();
    rig.dispatch(captureLastCycle());
    expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('Nothing to keep')]);
  });
});

test('redo during playback restores a loop that set the tempo at its exact length', async () => {
  const rig = await createEditorRig({ settings: { tempoFromFirstLoop: true } });
  playIntoMicrophone(rig, createPulses([0.1]));
  await recordFor(rig, 2345);
  await rig.advance(500);
  rig.dispatch(requestUndo());
  await rig.advance(500);
  rig.dispatch(redoEdit());
  const [firstFrame, secondFrame] = findOnsetFrames(rig.device.captureOutput(5000));
  expect(secondFrame - firstFrame).toBe(2345 * 48);
});

test('the contact bounce of a pedal is not a second press', async () => {
  const rig = await createEditorRig();
  const pressWithBounce = async () => {
    await rig.dispatch(handlePedalKey({ key: 'PageDown', ageMs: 0 }));
    await rig.advance(20);
    await rig.dispatch(handlePedalKey({ key: 'PageDown', ageMs: 0 }));
  };
  playIntoMicrophone(rig, createPulses([1.5]));
  await pressWithBounce();
  await rig.advance(1980);
  await pressWithBounce();
  await rig.advance(1000);
  expect(describeClips(rig.getSong())).toEqual([[0, 0, 4]]);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[0]))).toEqual([72_000]);
});
