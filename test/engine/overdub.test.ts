import { convertBeatsToFrames, SAMPLE_RATE } from '@/song/timing';
import { setLoopRegion } from '@/store/editor/songControlThunks';
import { toggleArm, toggleMute } from '@/store/editor/trackThunks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { tapRecord } from '@/store/transport/recordingThunks';

import { WIRED_ROUTE } from '../../dev/fake/fakeRoutes';
import { addTestClip, createEditorRig } from '../support/createStoreRig';
import {
  addLoop,
  advanceToBeat,
  describeClips,
  playIntoMicrophone,
  readClipFile,
  recordFor,
  startPlayback,
} from '../support/musician';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureLongestGap,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  sampleSignal,
} from '../support/signals';

const SLOW_ROUTE = { ...WIRED_ROUTE, outputLatencyMs: 50, inputLatencyMs: 30 };

/** A rig that plays a silent one-bar loop, at the start of its first cycle. */
async function createLoopingRig(options = {}) {
  const rig = await createEditorRig(options);
  addLoop(rig, new Float32Array(96_000), 4);
  await startPlayback(rig);
  return rig;
}

test('tap, tap, tap, tap fills the tracks in order', async () => {
  const rig = await createEditorRig();
  for (let count = 0; count < 3; count++) await recordFor(rig, 2000);
  await rig.advance(300);
  expect(describeClips(rig.getSong())).toEqual([
    [0, 0, 4],
    [1, 0, 4],
    [2, 0, 4],
  ]);
});

test('an overdub goes onto the armed track and makes it audible', async () => {
  const rig = await createLoopingRig();
  const trackId = rig.getSong().tracks[5].id;
  rig.dispatch(toggleArm(trackId));
  rig.dispatch(toggleMute(trackId));
  await recordFor(rig, 2000);
  await rig.advance(300);
  expect([rig.getSong().clips[1].trackId, rig.getSong().tracks[5].muted]).toEqual([trackId, false]);
});

test('an overdub of less than a cycle covers only its beats', async () => {
  const rig = await createLoopingRig();
  await rig.advance(1100);
  await recordFor(rig, 1100);
  await rig.advance(300);
  expect(describeClips(rig.getSong())[1]).toEqual([1, 2, 4]);
});

test('the cycles of one recording are summed into one clip', async () => {
  const rig = await createLoopingRig();
  playIntoMicrophone(rig, createPulses([0.25, 2.5, 4.25], 0.2));
  await recordFor(rig, 6000);
  await rig.advance(300);
  const samples = readClipFile(rig, rig.getSong().clips[1]);
  expect(rig.getSong().clips).toHaveLength(2);
  expect([samples[12_010], samples[24_010]]).toEqual([expect.closeTo(0.4), expect.closeTo(0.2)]);
});

test('earlier cycles are heard while recording, and the microphone is not', async () => {
  const rig = await createLoopingRig({ device: { route: SLOW_ROUTE } });
  playIntoMicrophone(rig, createPulses([0.25, 2.5]));
  await rig.dispatch(tapRecord());
  const onsetFrames = findOnsetFrames(rig.device.captureOutput(6000));
  expect(onsetFrames).toEqual([108_000, 204_000, 216_000]);
});

test('audio after a closing beat that was rounded down is not in the clip', async () => {
  const rig = await createLoopingRig();
  playIntoMicrophone(rig, createPulses([2.1]));
  await recordFor(rig, 2200);
  await rig.advance(300);
  expect(measurePeak(readClipFile(rig, rig.getSong().clips[1]))).toBeLessThan(1e-6);
});

test.each([0, 500])(
  'a sustained overdub from %i ms has no click, live or as a clip',
  async (ms) => {
    const rig = await createLoopingRig({ device: { route: SLOW_ROUTE } });
    rig.device.inputSignal = createTone(331.3, 0.2);
    await rig.advance(2000 + ms);
    const startFrame = rig.device.getHeardFrame();
    await recordFor(rig, 4100);
    await rig.advance(5000);
    const output = rig.device.output.readSamples(startFrame, 9 * SAMPLE_RATE);
    const twoLayerStep = (0.4 * 2 * Math.PI * 331.3) / SAMPLE_RATE;
    expect(measureMaxStep(output)).toBeLessThan(1.1 * twoLayerStep);
  },
);

test.each([0, 137, 500])(
  'with jitter and an input %i ms late, a loopback overdub lands within 2 ms in 10 cycles',
  async (inputStartDelayMs) => {
    const device = { route: SLOW_ROUTE, jitterMs: 12, inputStartDelayMs, seed: inputStartDelayMs };
    const rig = await createEditorRig({ device });
    addLoop(rig, sampleSignal(createPulses([0.3]), 1), 2);
    await startPlayback(rig);
    rig.device.loopbackPaths = [{ gain: 0.01, delayMs: 0 }];
    await recordFor(rig, 10_000);
    await rig.advance(300);

    const samples = readClipFile(rig, rig.getSong().clips[1]);
    const [pulseFrame, toleranceFrameCount] = [14_400, 96];
    const inside = samples.subarray(
      pulseFrame - toleranceFrameCount,
      pulseFrame + 96 + toleranceFrameCount,
    );
    const getSum = (values) => values.reduce((sum, value) => sum + value, 0);
    expect(getSum(inside)).toBeGreaterThanOrEqual(10 * 96 * 0.005);
    expect(getSum(inside)).toBeCloseTo(getSum(samples), 5);
  },
);

test('over 1,000 cycles at 133 BPM, cycles keep their length and tracks stay together', async () => {
  const rig = await createEditorRig({ song: { tempoBpm: 133 }, device: { jitterMs: 10 } });
  const cycleFrameCount = convertBeatsToFrames(1, 133);
  const cycleSec = cycleFrameCount / SAMPLE_RATE;
  addLoop(rig, sampleSignal(createPulses([0.01]), cycleSec), 1);
  const channels = [sampleSignal(createPulses([0.21]), cycleSec)];
  rig.dispatch(addTestClip({ channels, cyclic: true, trackIndex: 1 }));
  const startFrame = await startPlayback(rig);
  await rig.advance(1001 * cycleSec * 1000);

  const output = rig.device.output.readSamples(startFrame - 100, 1000 * cycleFrameCount);
  const onsetFrames = findOnsetFrames(output);
  const expectedFrames = Array.from({ length: 1000 }, (_, cycle) =>
    [0, 9600].map((offset) => onsetFrames[0] + cycle * cycleFrameCount + offset),
  );
  expect(onsetFrames).toEqual(expectedFrames.flat());
});

describe.each([-200, -25, 200])('a latency offset of %i ms', (latencyOffsetMs) => {
  test('shifts the recording by exactly that much', async () => {
    const rig = await createLoopingRig({ settings: { latencyOffsetMs } });
    playIntoMicrophone(rig, createPulses([1]));
    await recordFor(rig, 2000);
    await rig.advance(400);
    const onsetFrames = findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]));
    expect(onsetFrames).toEqual([48_000 - latencyOffsetMs * 48]);
  });

  test.each(['loop', 'linear'])('leaves no silence in a %s recording', async (recordMode) => {
    const rig = await createEditorRig();
    rig.dispatch(updateSettings({ latencyOffsetMs, recordMode }));
    rig.device.inputSignal = createTone(331.3);
    await rig.advance(500);
    await recordFor(rig, 2000);
    await rig.advance(400);
    expect(measureLongestGap(readClipFile(rig, rig.getSong().clips[0]))).toBeLessThan(4);
  });
});

test('moving the loop points during an overdub puts each frame where it was heard', async () => {
  const rig = await createEditorRig({ device: { route: SLOW_ROUTE } });
  const songSamples = sampleSignal((timeSec) => 0.1 + timeSec / 20, 6);
  addLoop(rig, songSamples, 4);
  await startPlayback(rig);
  rig.device.loopbackPaths = [{ gain: 1, delayMs: 0 }];
  await rig.dispatch(tapRecord());
  advanceToBeat(rig, 1);
  rig.dispatch(setLoopRegion(8, 12));
  advanceToBeat(rig, 11.9);
  await rig.dispatch(tapRecord());
  await rig.advance(300);

  const [, firstClip, secondClip] = rig.getSong().clips;
  expect(describeClips(rig.getSong()).slice(1)).toEqual([
    [1, 0, 4],
    [1, 8, 12],
  ]);
  for (const [clip, songFrame] of [
    [firstClip, 0],
    [secondClip, 192_000],
  ]) {
    const recorded = readClipFile(rig, clip).subarray(500, 95_500);
    const heard = songSamples.subarray(songFrame + 500, songFrame + 95_500);
    expect(measureMaxDifference(recorded, heard)).toBeLessThan(1e-7);
  }
});

test('an overdub that moved to a second region is one history entry', async () => {
  const rig = await createLoopingRig();
  const getEntryCount = () => rig.getState().history[rig.getSong().id].entries.length;
  const entryCount = getEntryCount();
  await rig.dispatch(tapRecord());
  rig.dispatch(setLoopRegion(0, 8));
  await rig.advance(3000);
  await rig.dispatch(tapRecord());
  await rig.advance(300);
  expect([rig.getSong().clips.length, getEntryCount()]).toEqual([3, entryCount + 1]);
});
