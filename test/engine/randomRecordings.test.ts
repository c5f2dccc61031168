// Seeded performances on random devices, checked against what the output actually played.
import { convertBeatsToFrames, SAMPLE_RATE } from '@/song/timing';
import { setLoopRegion, setTempo, toggleLoop } from '@/store/editor/songControlThunks';
import { moveLoopSection, seekToBeat, togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { createRandom } from '../../dev/fake/createRandom';
import { BLUETOOTH_ROUTE, WIRED_ROUTE } from '../../dev/fake/fakeRoutes';
import { addTestClip, createEditorRig } from '../support/createStoreRig';
import { getMode, readClipFile } from '../support/musician';
import { measureMaxStep, measurePeak, sampleSignal } from '../support/signals';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const DEVICES = [
  { route: WIRED_ROUTE, ioBufferFrameCount: 256 },
  { route: { ...WIRED_ROUTE, outputLatencyMs: 100 }, ioBufferFrameCount: 4096 },
  { route: { ...BLUETOOTH_ROUTE, outputLatencyMs: 250 }, ioBufferFrameCount: 1024 },
];
const BASE_TEMPO_BPM = 133;
const RAMP_DURATION_SEC = 40;
const RAMP_SLOPE_PER_SEC = 0.002;

/** Its backing clip has a ramp on the right channel only, so right - left is the song position. */
async function createRandomRig(seed) {
  const getRandom = createRandom(seed * 7919);
  const pick = (values) => values[Math.floor(getRandom() * values.length)];
  const rig = await createEditorRig({
    song: { tempoBpm: BASE_TEMPO_BPM },
    settings: {
      recordMode: pick(['loop', 'loop', 'loop', 'linear']),
      snapEnabled: pick([true, false]),
      countInEnabled: pick([true, false, false]),
      metronomeVolume: 0,
    },
    device: { ...pick(DEVICES), jitterMs: pick([0, 8]), seed },
  });
  const ramp = sampleSignal((timeSec) => timeSec * RAMP_SLOPE_PER_SEC, RAMP_DURATION_SEC);
  rig.dispatch(addTestClip({ channels: [new Float32Array(ramp.length), ramp] }));

  const moveRegion = () => {
    const startBeat = pick([0, 2, 6 * getRandom()]);
    rig.dispatch(setLoopRegion(startBeat, startBeat + pick([1, 2, 1 + 3 * getRandom()])));
  };
  const changeLoop = () =>
    pick([
      moveRegion,
      () => rig.dispatch(toggleLoop()),
      () => rig.dispatch(moveLoopSection(pick([1, -1]))),
      () => rig.device.stall(50),
    ])();
  moveRegion();
  if (pick([true, false])) rig.dispatch(toggleLoop());
  if (pick([true, true, false])) await rig.dispatch(togglePlayback());
  await rig.advance(1500 * getRandom());
  rig.dispatch(pick([setTempo(pick([70, 200])), seekToBeat(8 * getRandom()), moveLoopSection(1)]));
  await rig.advance(300 * getRandom());

  /** Records for several seconds, and calls `onStep` after each change of the loop. */
  async function recordPerformance(onStep = () => {}) {
    await rig.dispatch(tapRecord());
    changeLoop();
    while (!getMode(rig).startsWith('recording')) rig.device.advance(50);
    await rig.advance(600);
    for (let count = 0; count < 6; count++) {
      changeLoop();
      onStep();
      await rig.advance(100 + 700 * getRandom());
    }
    await rig.advance(500);
    await rig.dispatch(pick([tapRecord, togglePlayback])());
    await rig.advance(1000);
  }
  return { ...rig, recordPerformance };
}

/** The song frame that was heard at `timeMs`; null within 10 ms of a wrap, a jump or a fade. */
function readHeardSongFrame({ device }, timeMs) {
  const startFrame = device.getHeardFrame(timeMs) - 480;
  const [left, right] = [0, 1].map((channel) =>
    device.output.readSamples(startFrame, 960, channel),
  );
  const songFrames = right.map(
    (sample, index) => ((sample - left[index]) / RAMP_SLOPE_PER_SEC) * SAMPLE_RATE,
  );
  return measureMaxStep(songFrames) < 10 ? Math.round(songFrames[480]) : null;
}

/** The sum of the recorded clips, by song frame. */
function sumRecordedClips(rig) {
  const sum = new Float32Array(RAMP_DURATION_SEC * SAMPLE_RATE);
  for (const clip of rig.getSong().clips.slice(1)) {
    const samples = readClipFile(rig, clip).subarray(Math.round(clip.offsetSec * SAMPLE_RATE));
    const startFrame = convertBeatsToFrames(clip.startBeat, BASE_TEMPO_BPM);
    samples.forEach((sample, index) => (sum[startFrame + index] += sample));
  }
  return sum;
}

test.each(SEEDS)('with seed %i, each note is within 2 ms of where it was heard', async (seed) => {
  const rig = await createRandomRig(seed);
  const noteTimesMs = [];
  rig.device.inputSignal = (timeSec) =>
    noteTimesMs.some((timeMs) => Math.abs(timeSec * 1000 - timeMs) < 0.25) ? 0.1 : 0;
  await rig.recordPerformance(() => noteTimesMs.push(rig.device.getTimeMs() + 20));

  const recorded = sumRecordedClips(rig);
  const songFrames = noteTimesMs
    .map((timeMs) => readHeardSongFrame(rig, timeMs))
    .filter((frame) => frame !== null);
  expect(songFrames.length).toBeGreaterThan(3);
  expect(
    songFrames.filter((frame) => measurePeak(recorded.subarray(frame - 96, frame + 96)) < 0.05),
  ).toEqual([]);
});

test.each(SEEDS)('with seed %i, a constant input is recorded without a step', async (seed) => {
  const rig = await createRandomRig(seed);
  rig.device.inputSignal = () => 0.02;
  await rig.advance(1000);
  await rig.recordPerformance();
  for (const clip of rig.getSong().clips.slice(1)) {
    expect(measureMaxStep(readClipFile(rig, clip))).toBeLessThan(0.002);
  }
});

test.each(SEEDS)('with seed %i, earlier layers are heard without a step', async (seed) => {
  const rig = await createRandomRig(seed);
  rig.device.inputSignal = () => 0.02;
  await rig.advance(1000);
  const startFrame = rig.device.getHeardFrame();
  await rig.recordPerformance();
  const output = rig.device.output.readSamples(startFrame, rig.device.getHeardFrame() - startFrame);
  expect(measureMaxStep(output)).toBeLessThan(0.005);
});
