import { SAMPLE_RATE } from '@/song/timing';
import { tapRecord } from '@/store/transport/recordingThunks';

import { addTestClip, createEditorRig } from '../support/createStoreRig';
import { addLoop, readClipFile, recordFor, startPlayback } from '../support/musician';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureMaxDifference,
  measureMaxStep,
  sampleSignal,
} from '../support/signals';

const playChord = (timeSec) => createTone(200, 0.3)(timeSec) + createTone(301, 0.3)(timeSec);

async function playTwoTracks() {
  const rig = await createEditorRig();
  addLoop(rig, sampleSignal(createTone(200, 0.3), 2), 4);
  const channels = [sampleSignal(createTone(301, 0.3), 2)];
  rig.dispatch(addTestClip({ channels, cyclic: true, trackIndex: 1 }));
  return { rig, startFrame: await startPlayback(rig) };
}

test('stalls of 400 ms leave no gap', async () => {
  const { rig, startFrame } = await playTwoTracks();
  for (let count = 0; count < 10; count++) {
    rig.device.stall(400);
    await rig.advance(130);
  }
  const output = rig.device.output.readSamples(startFrame, 5 * SAMPLE_RATE);
  expect(measureMaxDifference(output, sampleSignal(playChord, 5))).toBeLessThan(1e-6);
});

test('after a stall of 3 s, all tracks resume in phase', async () => {
  const { rig } = await playTwoTracks();
  rig.device.stall(3000);
  await rig.advance(100);
  const expected = sampleSignal((timeSec) => playChord(timeSec + 3.1), 2);
  expect(measureMaxDifference(rig.device.captureOutput(2000), expected)).toBeLessThan(1e-6);
});

test.each([3000, 10_000])('a recording is complete after a stall of %i ms', async (stallMs) => {
  const rig = await createEditorRig({ settings: { recordMode: 'linear' } });
  rig.device.inputSignal = playChord;
  await rig.dispatch(tapRecord());
  await rig.advance(500);
  rig.device.stall(stallMs);
  await rig.advance(500);
  await rig.dispatch(tapRecord());
  await rig.advance(1000);
  const expected = sampleSignal((timeSec) => playChord(timeSec + 1), 1 + stallMs / 1000);
  expect(measureMaxDifference(readClipFile(rig, rig.getSong().clips[0]), expected)).toBeLessThan(
    1e-5,
  );
});

test('after an engine restart, playback continues in phase', async () => {
  const { rig, startFrame } = await playTwoTracks();
  await rig.advance(700);
  rig.device.emit({ type: 'restart' });
  await rig.advance(1400);
  const output = rig.device.output.readSamples(startFrame, 2 * SAMPLE_RATE);
  expect(measureMaxDifference(output, sampleSignal(playChord, 2))).toBeLessThan(1e-6);
});

test.each([-200, 200])('correcting a drift of %i ppm does not click', async (inputDriftPpm) => {
  const rig = await createEditorRig({
    settings: { recordMode: 'linear' },
    device: { inputDriftPpm },
  });
  rig.device.inputSignal = createTone(331.3);
  await recordFor(rig, 20_000);
  await rig.advance(200);
  const toneStep = measureMaxStep(sampleSignal(createTone(331.3), 1));
  expect(measureMaxStep(readClipFile(rig, rig.getSong().clips[0]))).toBeLessThan(1.2 * toneStep);
});

test('a first loop without the metronome is not spliced while the clock estimate moves', async () => {
  const rig = await createEditorRig({ device: { inputDriftPpm: 2000 } });
  rig.device.inputSignal = (timeSec) => timeSec / 10;
  await recordFor(rig, 2000);
  await rig.advance(200);
  const samples = readClipFile(rig, rig.getSong().clips[0]);
  const expectedRise = 90_000 / (SAMPLE_RATE * 1.002) / 10;
  expect(samples[93_000] - samples[3000]).toBeCloseTo(expectedRise, 6);
});

test('with clocks 50 ppm apart and dropped input, an overdub after an hour lands within 2 ms', async () => {
  const rig = await createEditorRig({
    device: { inputDriftPpm: 50, jitterMs: 6, inputBlockFrameCount: 2048 },
  });
  // The hour passes with an empty song, which spares the test the mixing.
  await startPlayback(rig);
  for (let minute = 0; minute < 60; minute++) {
    await rig.advance(60_000);
    rig.device.droppedBlockCount = minute % 7;
  }
  addLoop(rig, sampleSignal(createPulses([0.7]), 2), 4);
  rig.device.loopbackPaths = [{ gain: 1, delayMs: 0 }];
  await rig.advance(5000);
  await recordFor(rig, 2000);
  await rig.advance(300);
  const [onsetFrame] = findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]));
  expect(Math.abs(onsetFrame - 33_600)).toBeLessThan(96);
});

test('a stall of 400 ms directly after an edit leaves no gap', async () => {
  const { rig, startFrame } = await playTwoTracks();
  await rig.advance(300);
  rig.dispatch(addTestClip({ channels: [new Float32Array(10)] }));
  rig.device.stall(400);
  await rig.advance(1300);
  const output = rig.device.output.readSamples(startFrame, 2 * SAMPLE_RATE);
  expect(measureMaxDifference(output, sampleSignal(playChord, 2))).toBeLessThan(1e-6);
});
