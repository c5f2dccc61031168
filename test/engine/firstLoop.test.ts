import { SAMPLE_RATE } from '@/song/timing';
import { redoEdit } from '@/store/history/historyThunks';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { requestUndo, tapRecord } from '@/store/transport/recordingThunks';

import { createEditorRig } from '../support/createStoreRig';
import {
  describeClips,
  getMode,
  playIntoMicrophone,
  readClipFile,
  recordFor,
} from '../support/musician';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureLongestGap,
  measureMaxStep,
} from '../support/signals';

const TONE_STEP = (0.5 * 2 * Math.PI * 331.3) / SAMPLE_RATE;

test.each([
  [240, 4030, 16],
  [120, 3900, 8],
  [120, 4200, 8],
  [120, 50, 1],
])(
  'at %i BPM, taps %i ms apart give a clip and a region of %i beats',
  async (tempoBpm, ms, beats) => {
    const rig = await createEditorRig({ song: { tempoBpm } });
    await recordFor(rig, ms);
    await rig.advance(600);
    expect(describeClips(rig.getSong())).toEqual([[0, 0, beats]]);
    expect(rig.getSong()).toMatchObject({
      loopStartBeat: 0,
      loopEndBeat: beats,
      loopEnabled: true,
    });
  },
);

test('with snap off the region is the exact time between the taps', async () => {
  const rig = await createEditorRig({ settings: { snapEnabled: false } });
  await recordFor(rig, 1300);
  await rig.advance(200);
  expect(rig.getSong().loopEndBeat).toBeCloseTo(2.6, 4);
});

test('a tap counts from touch-down', async () => {
  const rig = await createEditorRig({ settings: { snapEnabled: false } });
  playIntoMicrophone(rig, createPulses([0.01]));
  await rig.advance(80);
  await rig.dispatch(tapRecord(80));
  await rig.advance(1120);
  await rig.dispatch(tapRecord(200));
  await rig.advance(200);
  const samples = readClipFile(rig, rig.getSong().clips[0]);
  expect([samples.length, findOnsetFrames(samples)]).toEqual([48_000, [480]]);
});

test('rounded up, the loop plays from the closing beat', async () => {
  const rig = await createEditorRig();
  const startFrame = rig.device.getHeardFrame();
  playIntoMicrophone(rig, createPulses([0]));
  await recordFor(rig, 1800);
  await rig.advance(5000);
  const output = rig.device.output.readSamples(startFrame, 6.5 * SAMPLE_RATE);
  expect(findOnsetFrames(output)).toEqual([96_000, 192_000, 288_000]);
});

test.each([
  ['rounded down', true, 2100],
  ['with snap off', false, 2000],
])(
  '%s, the loop is scheduled within 50 ms of the handler',
  async (_name, snapEnabled, durationMs) => {
    const rig = await createEditorRig({ settings: { snapEnabled } });
    playIntoMicrophone(rig, () => 0.5);
    await recordFor(rig, durationMs);
    const handlerFrame = rig.device.output.getCurrentFrame();
    await rig.advance(200);
    const [onsetFrame] = findOnsetFrames(rig.device.output.readSamples(handlerFrame, 9600), 1e-4);
    expect(onsetFrame).toBeLessThan(0.05 * SAMPLE_RATE);
  },
);

test('rounded down, playback is already that far into the second cycle', async () => {
  const rig = await createEditorRig();
  const startFrame = rig.device.getHeardFrame();
  playIntoMicrophone(rig, createPulses([0.3]));
  await recordFor(rig, 2200);
  await rig.advance(2500);
  const output = rig.device.output.readSamples(startFrame, 4.6 * SAMPLE_RATE);
  expect(findOnsetFrames(output)).toEqual([2.3 * SAMPLE_RATE, 4.3 * SAMPLE_RATE].map(Math.round));
});

test.each([
  ['rounded up', { tempoBpm: 133 }, true, 1700],
  ['rounded down', { tempoBpm: 133 }, true, 1950],
  ['with snap off', { tempoBpm: 120 }, false, 1234],
  ['of one beat at 240 BPM', { tempoBpm: 240 }, true, 200],
])(
  'a sustained tone in a loop %s has no click and no gap',
  async (_name, song, snapEnabled, ms) => {
    const route = { id: 'wired', inputId: 'mic', outputLatencyMs: 40, inputLatencyMs: 40 };
    const rig = await createEditorRig({ song, settings: { snapEnabled }, device: { route } });
    rig.device.inputSignal = createTone(331.3);
    await rig.advance(100);
    await recordFor(rig, ms);
    const output = rig.device.captureOutput(8000);
    const sounding = output.subarray(findOnsetFrames(output)[0]);
    expect(measureMaxStep(output)).toBeLessThan(2 * TONE_STEP);
    expect(measureLongestGap(sounding, 0.01)).toBeLessThan(24);
  },
);

test('a one-beat loop at 240 BPM repeats every 12,000 frames', async () => {
  const rig = await createEditorRig({ song: { tempoBpm: 240 } });
  const startFrame = rig.device.getHeardFrame();
  playIntoMicrophone(rig, createPulses([0.1]));
  await recordFor(rig, 260);
  await rig.advance(1000);
  const output = rig.device.output.readSamples(startFrame, 60_000);
  expect(findOnsetFrames(output)).toEqual([16_800, 28_800, 40_800, 52_800]);
});

test('while the transport runs, the first loop starts on the nearest beat', async () => {
  const rig = await createEditorRig();
  await rig.dispatch(togglePlayback());
  await rig.advance(1150);
  await recordFor(rig, 2000);
  await rig.advance(300);
  expect(rig.getSong()).toMatchObject({ loopStartBeat: 2, loopEndBeat: 6 });
});

test('after undo, a loop of another length sets the region and plays', async () => {
  const rig = await createEditorRig();
  await recordFor(rig, 2000);
  await rig.advance(1000);
  rig.dispatch(requestUndo());
  await rig.advance(500);
  playIntoMicrophone(rig, createPulses([0.2]));
  await recordFor(rig, 3000);
  const onsetFrames = findOnsetFrames(rig.device.captureOutput(7000));
  const { loopStartBeat, loopEndBeat } = rig.getSong();
  expect(loopEndBeat - loopStartBeat).toBe(6);
  expect(onsetFrames).toEqual([9600, 153_600, 297_600]);
});

test('undo while recording closes the recording, and redo restores it', async () => {
  const rig = await createEditorRig();
  await rig.dispatch(tapRecord());
  await rig.advance(2100);
  rig.dispatch(requestUndo());
  await rig.advance(100);
  expect([getMode(rig), rig.getSong().clips, rig.getSong().loopEnabled]).toEqual([
    'playing',
    [],
    false,
  ]);
  rig.dispatch(redoEdit());
  expect(describeClips(rig.getSong())).toEqual([[0, 0, 4]]);
});
