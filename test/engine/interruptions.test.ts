import { selectSongById } from '@/store/library/librarySelectors';
import { updateSettings } from '@/store/settings/settingsSlice';
import { leaveEditor, retryAudio } from '@/store/transport/editorSession';
import { selectInputSource } from '@/store/transport/microphone';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { BLUETOOTH_ROUTE, SPEAKER_ROUTE, WIRED_ROUTE } from '../../dev/fake/fakeRoutes';
import { addTestClip, createEditorRig } from '../support/createStoreRig';
import {
  describeClips,
  getMode,
  getNoticeMessages,
  readClipFile,
  recordFor,
} from '../support/musician';
import {
  createTone,
  measureAmplitude,
  measureFrequency,
  measureLongestGap,
} from '../support/signals';

const MB = 1024 * 1024;

/** A rig that has been recording a first loop of 440 Hz for a little over one bar. */
async function createRecordingRig(options = {}) {
  const rig = await createEditorRig(options);
  rig.device.inputSignal = createTone(440);
  await rig.advance(100);
  await rig.dispatch(tapRecord());
  await rig.advance(2100);
  return rig;
}

describe('a call while recording', () => {
  test('keeps the first loop, sets the region and stops the transport', async () => {
    const rig = await createRecordingRig();
    rig.device.beginInterruption();
    expect(describeClips(rig.getSong())).toEqual([[0, 0, 4]]);
    expect([rig.getSong().loopEndBeat, getMode(rig)]).toEqual([4, 'idle']);
  });

  test('shows its toast when the app is in the foreground again', async () => {
    const rig = await createRecordingRig();
    rig.system.setForeground(false);
    rig.device.beginInterruption();
    expect(getNoticeMessages(rig)).toEqual([]);
    rig.system.setForeground(true);
    expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('call')]);
  });

  test('leaves the transport stopped, and audio works again afterwards', async () => {
    const rig = await createRecordingRig();
    rig.device.beginInterruption();
    await rig.advance(5000);
    rig.device.endInterruption();
    await rig.advance(1000);
    expect(getMode(rig)).toBe('idle');
    await recordFor(rig, 2000);
    expect(measureAmplitude(rig.device.captureOutput(1000), 440)).toBeGreaterThan(0.05);
    expect(rig.getSong().clips).toHaveLength(2);
  });
});

test('unplugging the headphones keeps the clip and shows one toast that suggests them', async () => {
  const rig = await createRecordingRig();
  rig.device.changeRoute(WIRED_ROUTE, { isOutputLost: true });
  rig.device.changeRoute(SPEAKER_ROUTE);
  expect([getMode(rig), describeClips(rig.getSong())]).toEqual(['idle', [[0, 0, 4]]]);
  expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('Wear headphones')]);
});

test('a route notification that changes no device stops nothing', async () => {
  const rig = await createRecordingRig();
  rig.device.emit({ type: 'routeChange', route: { ...WIRED_ROUTE }, isOutputLost: false });
  expect(getMode(rig)).toBe('recordingLoop');
});

test('a route change to another input sample rate keeps both clips at their pitch', async () => {
  const rig = await createRecordingRig({ device: { inputSampleRate: 44_100 } });
  rig.device.changeRoute(BLUETOOTH_ROUTE, { inputSampleRate: 16_000 });
  await rig.advance(2000);
  await recordFor(rig, 1500);
  await rig.advance(600);
  const frequencies = rig.getSong().clips.map((clip) => {
    const startFrame = Math.round(clip.offsetSec * 48_000) + 1000;
    return measureFrequency(readClipFile(rig, clip).subarray(startFrame, startFrame + 20_000));
  });
  expect(frequencies).toEqual([expect.closeTo(440, 1), expect.closeTo(440, 1)]);
});

test('an inter-app source that disappears ends the recording and selects the microphone', async () => {
  const rig = await createEditorRig();
  await rig.dispatch(selectInputSource('synth'));
  await rig.dispatch(tapRecord());
  await rig.advance(2100);
  rig.device.changeRoute(WIRED_ROUTE);
  expect(describeClips(rig.getSong())).toEqual([[0, 0, 4]]);
  expect(rig.getState().transport.status.inputSourceId).toBe('microphone');
});

test('Stop keeps the recording up to the tap, without a gap from the latency', async () => {
  const rig = await createRecordingRig({
    settings: { recordMode: 'linear', latencyOffsetMs: 200 },
  });
  await rig.dispatch(togglePlayback());
  await rig.advance(400);
  expect([getMode(rig), describeClips(rig.getSong())]).toEqual(['idle', [[0, 0, 4.2]]]);
  expect(measureLongestGap(readClipFile(rig, rig.getSong().clips[0]))).toBeLessThan(4);
});

test('leaving the editor keeps the recording, then closes the microphone', async () => {
  const rig = await createRecordingRig();
  const songId = rig.getSong().id;
  rig.dispatch(leaveEditor(songId));
  await rig.advance(400);
  expect(describeClips(selectSongById(rig.getState(), songId))).toEqual([[0, 0, 4]]);
  expect([rig.device.isOutputOpen, rig.device.openSourceId]).toEqual([false, null]);
});

test('recording continues in the background, where the microphone closes once idle', async () => {
  const rig = await createRecordingRig();
  rig.system.setForeground(false);
  await rig.advance(2000);
  expect(rig.device.backgroundActivity).toBe('recording');
  await rig.dispatch(togglePlayback());
  await rig.advance(400);
  expect([describeClips(rig.getSong()), rig.device.openSourceId]).toEqual([[[0, 0, 8]], null]);
});

test('taps 50 ms apart keep every recording', async () => {
  const rig = await createEditorRig();
  for (let tap = 0; tap < 6; tap++) {
    await rig.dispatch(tapRecord());
    await rig.advance(50);
  }
  await rig.advance(2000);
  expect(describeClips(rig.getSong())).toEqual([
    [0, 0, 1],
    [1, 0, 1],
    [2, 0, 1],
  ]);
});

test('a closing recording is finished even if the input has died', async () => {
  const rig = await createRecordingRig();
  rig.device.droppedBlockCount = Infinity;
  await rig.advance(1000);
  await rig.dispatch(tapRecord());
  await rig.advance(2000);
  expect(describeClips(rig.getSong())).toEqual([[0, 0, 6]]);
});

test('a linear recording turns looping off and runs past the region', async () => {
  const rig = await createRecordingRig();
  await rig.dispatch(tapRecord());
  await rig.advance(400);
  rig.dispatch(updateSettings({ recordMode: 'linear' }));
  await recordFor(rig, 5000);
  await rig.advance(100);
  expect([describeClips(rig.getSong())[1], rig.getSong().loopEnabled]).toEqual([[1, 1, 11], false]);
});

test('under 100 MB of storage blocks a new recording', async () => {
  const rig = await createEditorRig();
  rig.services.documentFiles.freeByteCount = 99 * MB;
  await rig.dispatch(tapRecord());
  expect([getMode(rig), rig.getState().transport.prompt]).toEqual(['idle', 'lowStorage']);
});

test('a running recording stops under 20 MB and is kept', async () => {
  const rig = await createRecordingRig({ settings: { recordMode: 'linear' } });
  rig.services.documentFiles.freeByteCount = 19 * MB;
  await rig.advance(1100);
  expect(rig.getSong().clips[0].durationSec).toBeGreaterThan(2.1);
  expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('Storage is almost full')]);
});

test('with all tracks full and none armed, Record asks for a track', async () => {
  const rig = await createEditorRig();
  for (let trackIndex = 0; trackIndex < 8; trackIndex++) {
    rig.dispatch(addTestClip({ channels: [new Float32Array(100)], trackIndex }));
  }
  await rig.dispatch(tapRecord());
  expect([getMode(rig), rig.getState().transport.prompt]).toEqual(['idle', 'tracksFull']);
});

test('a device that failed to start opens on retry', async () => {
  const rig = await createEditorRig();
  const getDeviceState = () => rig.getState().transport.status.deviceState;
  rig.device.beginInterruption();
  await rig.dispatch(retryAudio());
  expect(getDeviceState()).toBe('unavailable');
  rig.device.isOpenFailing = false;
  await rig.dispatch(retryAudio());
  expect(getDeviceState()).toBe('ready');
});
