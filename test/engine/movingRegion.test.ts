// Recording while the loop region moves.
import { SAMPLE_RATE } from '@/song/timing';
import { setLoopRegion, toggleLoop } from '@/store/editor/songControlThunks';
import { moveLoopSection, seekToBeat } from '@/store/transport/playbackThunks';
import { captureLastCycle, tapRecord } from '@/store/transport/recordingThunks';

import { createEditorRig } from '../support/createStoreRig';
import {
  addLoop,
  describeClips,
  playIntoMicrophone,
  readClipFile,
  recordFor,
  startPlayback,
} from '../support/musician';
import { createPulses, findOnsetFrames, measureMaxStep } from '../support/signals';

/** A constant input makes every unfaded edge a step of its full level. */
const INPUT_LEVEL = 0.2;
const MAX_FADE_STEP = (2 * INPUT_LEVEL) / 100;

/** A rig that plays a silent one-bar loop, at the start of its first cycle. */
async function createLoopingRig(settings = {}) {
  const rig = await createEditorRig({ settings });
  addLoop(rig, new Float32Array(96_000), 4);
  await startPlayback(rig);
  return rig;
}

async function loopAndMeasureStep(rig, startBeat, endBeat) {
  rig.dispatch(setLoopRegion(startBeat, endBeat));
  rig.dispatch(seekToBeat(startBeat));
  await rig.advance(100);
  return measureMaxStep(rig.device.captureOutput(2500));
}

describe('an overdub that continues into the next section', () => {
  async function recordTwoSections(durationMs) {
    const rig = await createLoopingRig();
    rig.device.inputSignal = () => INPUT_LEVEL;
    await rig.advance(2000);
    await rig.dispatch(tapRecord());
    rig.dispatch(moveLoopSection(1));
    await rig.advance(durationMs);
    await rig.dispatch(tapRecord());
    await rig.advance(300);
    return rig;
  }

  test.each([
    ['first', 0, 4],
    ['second', 4, 8],
  ])('loops without a click in the %s section', async (_name, startBeat, endBeat) => {
    const rig = await recordTwoSections(4000);
    expect(await loopAndMeasureStep(rig, startBeat, endBeat)).toBeLessThan(MAX_FADE_STEP);
  });

  test('loops without a click when a late tap closes it at the boundary', async () => {
    const rig = await recordTwoSections(2150);
    expect(await loopAndMeasureStep(rig, 0, 4)).toBeLessThan(MAX_FADE_STEP);
  });
});

test('a loop that shrinks during an overdub leaves no click inside the clip', async () => {
  const rig = await createLoopingRig();
  rig.device.inputSignal = () => INPUT_LEVEL;
  await rig.advance(2000);
  await rig.dispatch(tapRecord());
  await rig.advance(2700);
  rig.dispatch(setLoopRegion(1, 3));
  await rig.advance(1400);
  await rig.dispatch(tapRecord());
  await rig.advance(300);
  expect(await loopAndMeasureStep(rig, 0, 4)).toBeLessThan(MAX_FADE_STEP);
});

test('earlier layers are heard without a click after a jump to just-recorded beats', async () => {
  const rig = await createLoopingRig();
  rig.device.inputSignal = () => INPUT_LEVEL;
  await rig.advance(2000);
  await rig.dispatch(tapRecord());
  rig.dispatch(setLoopRegion(3, 7));
  const output = rig.device.captureOutput(3000);
  expect(output[2.4 * SAMPLE_RATE]).toBeCloseTo(INPUT_LEVEL);
  expect(measureMaxStep(output)).toBeLessThan(MAX_FADE_STEP);
});

test('an overdub that turns looping on inside the region is one clip', async () => {
  const rig = await createLoopingRig();
  rig.dispatch(toggleLoop());
  await rig.advance(1100);
  playIntoMicrophone(rig, createPulses([0.15, 1.15]));
  await recordFor(rig, 1900);
  await rig.advance(300);
  expect(describeClips(rig.getSong()).slice(1)).toEqual([[1, 0, 4]]);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]))).toEqual([12_000, 60_000]);
});

test('Record keeps its boundary when the section move is taken back', async () => {
  const rig = await createLoopingRig();
  playIntoMicrophone(rig, createPulses([1, 2.25]));
  rig.dispatch(moveLoopSection(1));
  await rig.dispatch(tapRecord());
  await rig.advance(500);
  rig.dispatch(moveLoopSection(-1));
  await rig.advance(3500);
  await rig.dispatch(tapRecord());
  await rig.advance(300);
  expect(describeClips(rig.getSong()).slice(1)).toEqual([[1, 0, 4]]);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]))).toEqual([12_000]);
});

test('a fixed length is kept when Next Section is tapped twice', async () => {
  const rig = await createLoopingRig({ fixedLengthBarCount: 1 });
  playIntoMicrophone(rig, createPulses([2.25, 4.25]));
  rig.dispatch(moveLoopSection(1));
  await rig.dispatch(tapRecord());
  await rig.advance(500);
  rig.dispatch(moveLoopSection(1));
  await rig.advance(4000);
  expect(describeClips(rig.getSong()).slice(1)).toEqual([[1, 8, 12]]);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]))).toEqual([12_000]);
});

test('Keep Last just after a move to a shorter region keeps the whole earlier cycle', async () => {
  const rig = await createLoopingRig();
  playIntoMicrophone(rig, createPulses([0.25]));
  rig.dispatch(setLoopRegion(4, 6));
  await rig.advance(2100);
  rig.dispatch(captureLastCycle());
  await rig.advance(300);
  expect(describeClips(rig.getSong()).slice(1)).toEqual([[1, 0, 4]]);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]))).toEqual([12_000]);
});
