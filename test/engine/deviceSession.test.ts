// Opening and closing the device at awkward moments.
import { calibrateLatency } from '@/store/transport/calibrationThunks';
import { leaveEditor } from '@/store/transport/editorSession';
import { refreshPermission, selectInputSource } from '@/store/transport/microphone';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { BLUETOOTH_ROUTE, WIRED_ROUTE } from '../../dev/fake/fakeRoutes';
import { createEditorRig, flushPromises } from '../support/createStoreRig';
import {
  addLoop,
  getMode,
  getNoticeMessages,
  playIntoMicrophone,
  readClipFile,
  recordFor,
  startPlayback,
} from '../support/musician';
import { createPulses, findOnsetFrames, sampleSignal } from '../support/signals';

/** Like Android: the dialog backgrounds the app, which learns the answer before it returns. */
async function answerPermissionDialog(rig, thunk) {
  rig.system.permission = 'undetermined';
  await rig.dispatch(refreshPermission());
  rig.services.requestMicrophonePermission = async () => {
    rig.system.setForeground(false);
    await flushPromises();
    rig.system.permission = 'granted';
    return 'granted';
  };
  await rig.advance(100);
  void rig.dispatch(thunk);
  await rig.advance(100);
  await rig.advance(100);
  rig.system.setForeground(true);
  await flushPromises();
}

describe('after a permission dialog that backgrounds the app', () => {
  test('the recording starts', async () => {
    const rig = await createEditorRig();
    await answerPermissionDialog(rig, tapRecord());
    playIntoMicrophone(rig, createPulses([0.5]));
    await rig.advance(2000);
    await rig.dispatch(tapRecord());
    await rig.advance(300);
    const [onsetFrame] = findOnsetFrames(readClipFile(rig, rig.getSong().clips[0]));
    // A clock that has just opened is known to within one I/O buffer.
    expect(Math.abs(onsetFrame - 24_000)).toBeLessThan(256);
  });

  test('the calibration measures', async () => {
    const rig = await createEditorRig();
    rig.device.loopbackPaths = [{ gain: 0.5, delayMs: 0 }];
    await answerPermissionDialog(rig, calibrateLatency());
    await rig.advance(5000);
    expect(rig.getState().transport.calibration).toEqual({
      state: 'measured',
      roundTripMs: expect.closeTo(20, 0),
    });
  });
});

test('a granted permission is not requested again', async () => {
  const rig = await createEditorRig();
  const request = jest.spyOn(rig.services, 'requestMicrophonePermission');
  void rig.dispatch(calibrateLatency());
  await rig.advance(100);
  expect(request).not.toHaveBeenCalled();
});

test('a calibration fails when the background closes the device', async () => {
  const rig = await createEditorRig();
  void rig.dispatch(calibrateLatency());
  await rig.advance(1500);
  rig.system.setForeground(false);
  await rig.advance(100);
  expect(rig.getState().transport.calibration).toEqual({
    state: 'failed',
    reason: 'audioUnavailable',
  });
});

test('Play works after a call that began while the output was opening', async () => {
  const rig = await createEditorRig();
  const { device } = rig;
  addLoop(rig, sampleSignal(createPulses([0.1]), 2), 4);
  device.beginInterruption();
  await rig.advance(100);
  jest.spyOn(device, 'openOutput').mockImplementationOnce(async () => {
    device.isOutputOpen = true;
    device.emit({ type: 'interruptionBegan' });
    return device.output;
  });
  await rig.dispatch(togglePlayback());
  await rig.advance(100);
  expect(getMode(rig)).toBe('idle');

  device.endInterruption();
  await rig.advance(100);
  await startPlayback(rig);
  expect(findOnsetFrames(device.captureOutput(500))).toEqual([4800]);
});

describe('while another input source is opening', () => {
  /** The microphone is closed, and the new source opens when `finishOpening` is called. */
  async function beginSourceChange() {
    const rig = await createEditorRig();
    const { device } = rig;
    const openInput = device.openInput.bind(device);
    let finishOpening;
    jest.spyOn(device, 'openInput').mockImplementationOnce(async (sourceId) => {
      await device.closeInput();
      await new Promise((resolve) => (finishOpening = resolve));
      await openInput(sourceId);
    });
    void rig.dispatch(selectInputSource('synth'));
    await rig.advance(100);
    return { rig, finishOpening };
  }

  test('the status has that source and a closed input', async () => {
    const { rig } = await beginSourceChange();
    expect(rig.getState().transport.status).toMatchObject({
      inputSourceId: 'synth',
      isInputOpen: false,
    });
  });

  test('Record waits for the input', async () => {
    const { rig, finishOpening } = await beginSourceChange();
    void rig.dispatch(tapRecord());
    await rig.advance(500);
    finishOpening();
    await rig.advance(100);
    playIntoMicrophone(rig, createPulses([0.5]));
    await rig.advance(1900);
    await rig.dispatch(tapRecord());
    await rig.advance(300);
    expect(getNoticeMessages(rig)).toEqual([]);
    expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[0]))).toHaveLength(1);
  });
});

test('a call leaves a closed device closed', async () => {
  const rig = await createEditorRig();
  rig.dispatch(leaveEditor(rig.getSong().id));
  await rig.advance(100);
  rig.device.beginInterruption();
  await rig.advance(100);
  expect(rig.getState().transport.status.deviceState).toBe('closed');
});

test('a device change that is seen before its event ends the recording', async () => {
  const rig = await createEditorRig();
  playIntoMicrophone(rig, createPulses([0.5]));
  await rig.dispatch(tapRecord());
  await rig.advance(2000);
  rig.device.options.route = BLUETOOTH_ROUTE;
  rig.system.setForeground(true);
  await flushPromises();
  rig.device.changeRoute(BLUETOOTH_ROUTE);
  expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('audio device changed')]);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[0]))).toEqual([24_000]);
});

test('a new latency on the same device places the next overdub', async () => {
  const rig = await createEditorRig();
  addLoop(rig, sampleSignal(createPulses([0.7]), 2), 4);
  await startPlayback(rig);
  rig.device.changeRoute({ ...WIRED_ROUTE, outputLatencyMs: 90 });
  await rig.advance(4000);
  rig.device.loopbackPaths = [{ gain: 1, delayMs: 0 }];
  await recordFor(rig, 2000);
  await rig.advance(300);
  const [onsetFrame] = findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]));
  expect(Math.abs(onsetFrame - 33_600)).toBeLessThan(96);
});

test('with large I/O buffers and jitter, the playhead advances evenly', async () => {
  const rig = await createEditorRig({ device: { ioBufferFrameCount: 4096, jitterMs: 10 } });
  addLoop(rig, new Float32Array(96_000), 64);
  await startPlayback(rig);
  await rig.advance(100);
  const errorsMs = Array.from({ length: 600 }, () => {
    const previousBeat = rig.engine.getPosition().beat;
    rig.device.advance(16);
    return Math.abs((rig.engine.getPosition().beat - previousBeat) * 500 - 16);
  });
  expect(Math.max(...errorsMs)).toBeLessThan(2);
});
