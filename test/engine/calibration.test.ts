import { updateSettings } from '@/store/settings/settingsSlice';
import { calibrateLatency } from '@/store/transport/calibrationThunks';
import { toggleMute } from '@/store/editor/trackThunks';

import { createRandom } from '../../dev/fake/createRandom';
import { WIRED_ROUTE } from '../../dev/fake/fakeRoutes';
import { createEditorRig, createStoreRig } from '../support/createStoreRig';
import { addLoop, readClipFile, recordFor, startPlayback } from '../support/musician';
import { createPulses, findOnsetFrames, sampleSignal } from '../support/signals';

const ROUTE = { ...WIRED_ROUTE, outputLatencyMs: 30, inputLatencyMs: 2 };
const REPORTED_ROUND_TRIP_MS = 32;

function getDeviceOptions(roundTripMs) {
  const unreportedLatencyMs = roundTripMs - REPORTED_ROUND_TRIP_MS;
  return { route: ROUTE, unreportedLatencyMs, jitterMs: 8, seed: roundTripMs };
}

/** Noise 20 dB below full scale, and an echo. */
function simulateRoom(device) {
  const getRandom = createRandom(7);
  device.inputSignal = () => 0.1 * Math.sqrt(12) * (getRandom() - 0.5);
  device.loopbackPaths = [
    { gain: 0.5, delayMs: 0 },
    { gain: 0.3, delayMs: 23 },
  ];
}

async function runCalibration(rig, interfere = () => {}) {
  const calibration = rig.dispatch(calibrateLatency());
  await rig.advance(2300);
  interfere();
  await rig.advance(2500);
  await calibration;
  return rig.getState().transport.calibration;
}

test.each([5, 47, 183, 400])(
  'a round trip of %i ms is measured within 1 ms',
  async (roundTripMs) => {
    const rig = await createStoreRig({ device: getDeviceOptions(roundTripMs) });
    simulateRoom(rig.device);
    await runCalibration(rig);
    const measuredMs = rig.getState().settings.measuredRoundTripMsByRouteId.wired;
    expect(Math.abs(measuredMs - roundTripMs)).toBeLessThan(1);
  },
);

test('the microphone closes again after a calibration outside the editor', async () => {
  const rig = await createStoreRig();
  await runCalibration(rig);
  await rig.advance(100);
  expect(rig.device.openSourceId).toBeNull();
});

test('noise without the signal fails and changes nothing', async () => {
  const rig = await createStoreRig();
  simulateRoom(rig.device);
  rig.device.loopbackPaths = [];
  expect(await runCalibration(rig)).toEqual({ state: 'failed', reason: 'signalNotFound' });
  expect(rig.getState().settings.measuredRoundTripMsByRouteId).toEqual({});
});

test('runs that disagree fail', async () => {
  const rig = await createStoreRig();
  simulateRoom(rig.device);
  const result = await runCalibration(rig, () => (rig.device.options.unreportedLatencyMs = 15));
  expect(result).toEqual({ state: 'failed', reason: 'inconsistent' });
});

test('each of seven generations of loopback overdub lands within 3 ms of the one before', async () => {
  const rig = await createEditorRig({ device: getDeviceOptions(183) });
  simulateRoom(rig.device);
  await runCalibration(rig);
  rig.device.inputSignal = () => 0;
  rig.device.loopbackPaths = [{ gain: 1, delayMs: 0 }];
  addLoop(rig, sampleSignal(createPulses([0.7]), 2), 4);
  await startPlayback(rig);

  let previousFrame = 33_600;
  for (let generation = 1; generation <= 7; generation++) {
    await recordFor(rig, 2000);
    rig.dispatch(toggleMute(rig.getSong().tracks[generation - 1].id));
    await rig.advance(2000);
    const [onsetFrame] = findOnsetFrames(readClipFile(rig, rig.getSong().clips[generation]));
    expect(Math.abs(onsetFrame - previousFrame)).toBeLessThan(3 * 48);
    previousFrame = onsetFrame;
  }
});

test('the manual offset adds to a measured round trip', async () => {
  const rig = await createEditorRig({ device: { ...getDeviceOptions(100), jitterMs: 0 } });
  rig.dispatch(
    updateSettings({ measuredRoundTripMsByRouteId: { wired: 100 }, latencyOffsetMs: 10 }),
  );
  rig.device.loopbackPaths = [{ gain: 1, delayMs: 0 }];
  addLoop(rig, sampleSignal(createPulses([0.7]), 2), 4);
  await startPlayback(rig);
  await recordFor(rig, 2000);
  await rig.advance(300);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]))).toEqual([33_600 - 480]);
});
