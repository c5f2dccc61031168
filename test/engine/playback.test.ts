import { SAMPLE_RATE } from '@/song/timing';
import { setLoopRegion, toggleLoop } from '@/store/editor/songControlThunks';
import { previewTrackVolume, toggleMute, toggleSolo } from '@/store/editor/trackThunks';
import { leaveEditor } from '@/store/transport/editorSession';
import { seekToBeat, togglePlayback, togglePreview } from '@/store/transport/playbackThunks';

import { addTestClip, createEditorRig } from '../support/createStoreRig';
import { addLoop, advanceToBeat, getMode, startPlayback } from '../support/musician';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureAmplitude,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  sampleSignal,
} from '../support/signals';

const TONE = sampleSignal(createTone(200), 4);
const TONE_STEP = measureMaxStep(TONE);

/** Plays a two-bar loop with one pulse, 0.1 s after its start. */
async function playPulseLoop() {
  const rig = await createEditorRig();
  addLoop(rig, sampleSignal(createPulses([0.1]), 4), 8);
  const startFrame = await startPlayback(rig);
  const getPulseTimesSec = (durationSec) => {
    rig.device.advance(durationSec * 1000);
    const output = rig.device.output.readSamples(startFrame, durationSec * SAMPLE_RATE);
    return findOnsetFrames(output).map((frame) => frame / SAMPLE_RATE);
  };
  return { rig, getPulseTimesSec };
}

async function playToneLoop() {
  const rig = await createEditorRig();
  addLoop(rig, TONE, 8);
  await startPlayback(rig);
  await rig.advance(301);
  return rig;
}

test('playback reproduces the file exactly across the wrap', async () => {
  const rig = await createEditorRig();
  addLoop(rig, TONE, 8);
  await startPlayback(rig);
  const output = rig.device.captureOutput(6000);
  expect(measureMaxDifference(output, sampleSignal(createTone(200), 6))).toBeLessThan(1e-6);
});

describe('moved loop points', () => {
  test('an end ahead of the playhead is the next wrap', async () => {
    const { rig, getPulseTimesSec } = await playPulseLoop();
    await rig.advance(1000);
    rig.dispatch(setLoopRegion(0, 4));
    expect(getPulseTimesSec(7)).toEqual([0.1, 2.1, 4.1, 6.1]);
  });

  test('an end behind the playhead takes effect at the old end', async () => {
    const { rig, getPulseTimesSec } = await playPulseLoop();
    await rig.advance(3000);
    rig.dispatch(setLoopRegion(0, 4));
    expect(getPulseTimesSec(9)).toEqual([0.1, 4.1, 6.1, 8.1]);
  });

  test('the change is pending until the boundary', async () => {
    const { rig } = await playPulseLoop();
    const getOutgoingLoop = () => rig.getState().transport.status.outgoingLoop;
    await rig.advance(3000);
    rig.dispatch(setLoopRegion(0, 4));
    await rig.advance(950);
    expect(getOutgoingLoop()).toEqual({ startBeat: 0, endBeat: 8 });
    await rig.advance(100);
    expect(getOutgoingLoop()).toBeNull();
  });

  test.each([
    [0, 3.3],
    [1.17, 8],
    [0, 10],
    [5.21, 7],
  ])('moving to beats %d to %d does not click', async (startBeat, endBeat) => {
    const rig = await playToneLoop();
    rig.dispatch(setLoopRegion(startBeat, endBeat));
    expect(measureMaxStep(rig.device.captureOutput(11_000))).toBeLessThan(2 * TONE_STEP);
  });
});

test('with looping off, playback ends after the last clip and returns to its start', async () => {
  const rig = await playToneLoop();
  rig.dispatch(toggleLoop());
  await rig.advance(3800);
  expect([getMode(rig), rig.engine.getPosition().beat]).toEqual(['idle', 0]);
});

test('Play outside the loop starts at the loop start', async () => {
  const rig = await createEditorRig();
  addLoop(rig, TONE, 8);
  rig.dispatch(setLoopRegion(4, 8));
  await startPlayback(rig);
  expect(rig.engine.getPosition().beat).toBe(4);
});

test('a seek while playing continues from the new beat without a click', async () => {
  const rig = await playToneLoop();
  rig.dispatch(seekToBeat(5.13));
  expect(measureMaxStep(rig.device.captureOutput(500))).toBeLessThan(2 * TONE_STEP);
  expect(rig.engine.getPosition().beat).toBeCloseTo(6.05, 1);
});

test.each([
  ['mute', (song) => toggleMute(song.tracks[0].id)],
  ['solo of another track', (song) => toggleSolo(song.tracks[1].id)],
  ['stop', () => togglePlayback()],
])('%s silences a track without a click', async (_name, createThunk) => {
  const rig = await playToneLoop();
  await rig.dispatch(createThunk(rig.getSong()));
  const output = rig.device.captureOutput(200);
  expect(measureMaxStep(output)).toBeLessThan(1.2 * TONE_STEP);
  expect(measurePeak(output.subarray(2400))).toBe(0);
});

test('dragging a volume for 10 s leaves no gap', async () => {
  const rig = await playToneLoop();
  const trackId = rig.getSong().tracks[0].id;
  for (let step = 0; step < 400; step++) {
    rig.dispatch(previewTrackVolume(trackId, 1 + 0.5 * Math.sin(step / 20)));
    expect(measureAmplitude(rig.device.captureOutput(25), 200)).toBeGreaterThan(0.24);
  }
});

test('a burst of edits in one instant does not disturb playback', async () => {
  const rig = await playToneLoop();
  for (let count = 0; count < 200; count++)
    rig.dispatch(addTestClip({ channels: [new Float32Array(10)] }));
  const output = rig.device.captureOutput(1000);
  expect(measureMaxDifference(output, TONE.subarray(301 * 48, 1301 * 48))).toBeLessThan(1e-6);
});

test('a first block that renders too slowly is scheduled again, in phase', async () => {
  const rig = await playToneLoop();
  const { documentFiles } = rig.services;
  const openFile = documentFiles.open.bind(documentFiles);
  documentFiles.open = (path, mode) => {
    if (mode === 'read') rig.device.stall(60);
    return openFile(path, mode);
  };
  const startFrame = rig.device.getHeardFrame();
  rig.dispatch(addTestClip({ channels: [new Float32Array(96_000)] }));
  await rig.advance(1000);
  const output = rig.device.output.readSamples(startFrame, SAMPLE_RATE);
  expect(measureMaxDifference(output, TONE.subarray(301 * 48, 1301 * 48))).toBeLessThan(1e-6);
});

test('the screen stays awake only while the transport runs', async () => {
  const rig = await playToneLoop();
  expect([rig.system.isKeptAwake, rig.device.backgroundActivity]).toEqual([true, 'playback']);
  await rig.dispatch(togglePlayback());
  expect([rig.system.isKeptAwake, rig.device.backgroundActivity]).toEqual([false, 'none']);
});

test('an inline preview plays the song once, without metronome or microphone', async () => {
  const rig = await createEditorRig({ settings: { metronomeEnabled: true } });
  addLoop(rig, sampleSignal(createPulses([0.3]), 2), 4);
  const songId = rig.getSong().id;
  rig.dispatch(leaveEditor(songId));
  await rig.advance(100);
  await rig.dispatch(togglePreview(songId));
  expect(rig.device.openSourceId).toBeNull();
  expect(findOnsetFrames(rig.device.captureOutput(5000), 0.01)).toHaveLength(1);
  expect(rig.getState().transport.previewSongId).toBeNull();
});

test('turning looping on beyond the region enters it at the next bar', async () => {
  const rig = await createEditorRig();
  rig.dispatch(setLoopRegion(0, 2));
  await startPlayback(rig);
  advanceToBeat(rig, 5);
  rig.dispatch(toggleLoop());
  await rig.advance(1750);
  expect(rig.engine.getPosition().beat).toBeCloseTo(0.5, 1);
});

test('with looping off, a recorded loop fades out at the end of the song', async () => {
  const rig = await createEditorRig();
  rig.dispatch(addTestClip({ channels: [new Float32Array(24_000).fill(0.5)], cyclic: true }));
  await startPlayback(rig);
  const output = rig.device.captureOutput(1000);
  expect([output[23_800], output[24_000]]).toEqual([0.5, 0]);
  expect(measureMaxStep(output)).toBeLessThan(0.005);
});
