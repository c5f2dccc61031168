// Loops that are about as short as the round trip. A constant input shows every click as a step.
import { SAMPLE_RATE } from '@/song/timing';
import { toggleLoop } from '@/store/editor/songControlThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { BLUETOOTH_ROUTE } from '../../dev/fake/fakeRoutes';
import { createEditorRig } from '../support/createStoreRig';
import { addLoop, readClipFile, recordFor, startPlayback } from '../support/musician';
import { measureMaxStep } from '../support/signals';

const INPUT_LEVEL = 0.02;
const MAX_FADE_STEP = INPUT_LEVEL / 10;

async function createBluetoothRig({ tempoBpm = 120, ...settings }) {
  const rig = await createEditorRig({
    song: { tempoBpm },
    settings,
    device: { route: { ...BLUETOOTH_ROUTE, outputLatencyMs: 250 }, jitterMs: 8 },
  });
  rig.device.inputSignal = () => INPUT_LEVEL;
  await rig.advance(1000);
  return rig;
}

async function startOneBeatLoop(rig) {
  addLoop(rig, new Float32Array(SAMPLE_RATE), 1);
  await startPlayback(rig);
}

describe.each([240, 160, 120])('an overdub of one beat at %i BPM', (tempoBpm) => {
  test('hears its earlier layers without a click', async () => {
    const rig = await createBluetoothRig({ tempoBpm });
    await startOneBeatLoop(rig);
    await rig.advance(100);
    await rig.dispatch(tapRecord());
    const output = rig.device.captureOutput(3000);
    expect(output.at(-1)).toBeGreaterThan(4 * INPUT_LEVEL);
    expect(measureMaxStep(output)).toBeLessThan(MAX_FADE_STEP);
  });

  test('keeps every layer', async () => {
    const rig = await createBluetoothRig({ tempoBpm });
    await startOneBeatLoop(rig);
    await recordFor(rig, (8 * 60_000) / tempoBpm);
    await rig.advance(300);
    const samples = readClipFile(rig, rig.getSong().clips[1]);
    expect(samples.filter((sample) => Math.abs(sample - 8 * INPUT_LEVEL) > 1e-6)).toHaveLength(0);
  });
});

test('turning looping off during a short overdub does not click', async () => {
  const rig = await createBluetoothRig({ tempoBpm: 240 });
  await startOneBeatLoop(rig);
  await rig.dispatch(tapRecord());
  await rig.advance(1100);
  rig.dispatch(toggleLoop());
  expect(measureMaxStep(rig.device.captureOutput(1000))).toBeLessThan(MAX_FADE_STEP);
});

test.each([
  [270, -200],
  [300, 0],
  [500, 200],
])(
  'a first loop of %i ms with an offset of %i ms enters without a click',
  async (durationMs, latencyOffsetMs) => {
    const rig = await createBluetoothRig({ snapEnabled: false, latencyOffsetMs });
    await recordFor(rig, durationMs);
    const output = rig.device.captureOutput(1500);
    expect(output.at(-1)).toBeCloseTo(INPUT_LEVEL);
    expect(measureMaxStep(output)).toBeLessThan(MAX_FADE_STEP);
  },
);
