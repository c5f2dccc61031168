import { getFramesPerBeat } from '@/song/timing';
import { setTempo } from '@/store/editor/songControlThunks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { addTestClip, createEditorRig } from '../support/createStoreRig';
import {
  addLoop,
  describeClips,
  getMode,
  playIntoMicrophone,
  readClipFile,
  recordFor,
  startPlayback,
} from '../support/musician';
import {
  createPulses,
  findOnsetFrames,
  measureFrequency,
  measurePeak,
  sampleSignal,
} from '../support/signals';

const METRONOME_ON = { metronomeEnabled: true, metronomeVolume: 1 };

function getClickPeaks(output) {
  return findOnsetFrames(output, 0.01).map((frame) =>
    measurePeak(output.subarray(frame, frame + 480)),
  );
}

describe.each([
  ['4/4', 4, [0, 4]],
  ['3/4', 3, [0, 3]],
  ['6/8', 6, [0, 3]],
])('in %s', (timeSignature, beatsPerBar, accentedBeats) => {
  test('clicks land within 1 frame of the beat across loop wraps', async () => {
    const rig = await createEditorRig({
      song: { tempoBpm: 133, timeSignature },
      settings: METRONOME_ON,
    });
    addLoop(rig, new Float32Array(1000), beatsPerBar);
    await startPlayback(rig);
    const framesPerBeat = getFramesPerBeat(133);
    const cycleFrameCount = Math.round(beatsPerBar * framesPerBeat);
    const onsetFrames = findOnsetFrames(rig.device.captureOutput(10_000), 0.01);
    expect(onsetFrames).toHaveLength(23);
    onsetFrames.forEach((frame, index) => {
      const cycleFrame = Math.floor(index / beatsPerBar) * cycleFrameCount;
      expect(Math.abs(frame - cycleFrame - (index % beatsPerBar) * framesPerBeat)).toBeLessThan(1);
    });
  });

  test(`beats ${accentedBeats} of the first six are accented`, async () => {
    const rig = await createEditorRig({ song: { timeSignature }, settings: METRONOME_ON });
    await startPlayback(rig);
    const peaks = getClickPeaks(rig.device.captureOutput(2900));
    expect(peaks.flatMap((peak, beat) => (peak > 0.6 ? [beat] : []))).toEqual(accentedBeats);
  });
});

test('clicks stay within 1 frame of the clips across tempo changes', async () => {
  const rig = await createEditorRig({ settings: METRONOME_ON });
  // The right channel has the clicks alone; the left one adds a ramp that gives the song position.
  const ramp = sampleSignal((timeSec) => timeSec / 100, 20);
  rig.dispatch(addTestClip({ channels: [ramp, new Float32Array(ramp.length)] }));
  const startFrame = await startPlayback(rig);
  for (const tempoBpm of [97, 240, 61, 133, 120]) {
    await rig.advance(1130);
    rig.dispatch(setTempo(tempoBpm));
  }
  const [left, right] = [0, 1].map((channel) =>
    rig.device.output.readSamples(startFrame, 260_000, channel),
  );
  const onsetFrames = findOnsetFrames(right, 0.01);
  expect(onsetFrames.length).toBeGreaterThan(10);
  onsetFrames.forEach((frame, beat) => {
    const songFrame = (left[frame] - right[frame]) * 100 * 48_000;
    expect(Math.abs(songFrame - beat * 24_000)).toBeLessThan(1.2);
  });
});

test('the click keeps its pitch at a changed tempo', async () => {
  const rig = await createEditorRig({ settings: METRONOME_ON });
  rig.dispatch(setTempo(60));
  await startPlayback(rig);
  const output = rig.device.captureOutput(1100);
  expect(measureFrequency(output.subarray(48_000, 48_480))).toBeCloseTo(1400, -1);
});

test('the woodblock is another sound than the click', async () => {
  const rig = await createEditorRig({ settings: { ...METRONOME_ON, metronomeSound: 'woodblock' } });
  await startPlayback(rig);
  const output = rig.device.captureOutput(600);
  expect(measureFrequency(output.subarray(24_480, 25_440))).toBeCloseTo(720, -2);
});

test('the volume setting scales the clicks while they play', async () => {
  const rig = await createEditorRig({ settings: METRONOME_ON });
  await startPlayback(rig);
  await rig.advance(250);
  const [loudPeak] = getClickPeaks(rig.device.captureOutput(500));
  rig.dispatch(updateSettings({ metronomeVolume: 0.25 }));
  expect(getClickPeaks(rig.device.captureOutput(500))).toEqual([expect.closeTo(loudPeak / 4)]);
});

test('the metronome is not mixed into a recording', async () => {
  const rig = await createEditorRig({ settings: METRONOME_ON });
  await recordFor(rig, 2000);
  await rig.advance(200);
  expect(measurePeak(readClipFile(rig, rig.getSong().clips[0]))).toBe(0);
});

test.each([1, 2])(
  'a count-in of %i bars sounds with the metronome off',
  async (countInBarCount) => {
    const rig = await createEditorRig({ settings: { countInEnabled: true, countInBarCount } });
    await rig.dispatch(tapRecord());
    expect(findOnsetFrames(rig.device.captureOutput(6000), 0.01)).toHaveLength(4 * countInBarCount);
    expect(getMode(rig)).toBe('recordingLoop');
  },
);

test('the recording starts one beat after the last count-in click', async () => {
  const rig = await createEditorRig({ settings: { countInEnabled: true } });
  await rig.dispatch(tapRecord());
  const [firstClickFrame] = findOnsetFrames(rig.device.captureOutput(1000), 0.01);
  playIntoMicrophone(rig, createPulses([1 + firstClickFrame / 48_000]));
  await rig.advance(3000);
  await rig.dispatch(tapRecord());
  await rig.advance(300);
  expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[0]))).toEqual([0]);
});

test.each([
  ['Record', tapRecord],
  ['Stop', togglePlayback],
])('%s during the count-in cancels it and records nothing', async (_name, createThunk) => {
  const rig = await createEditorRig({ settings: { countInEnabled: true } });
  await rig.dispatch(tapRecord());
  await rig.advance(1200);
  await rig.dispatch(createThunk());
  expect(measurePeak(rig.device.captureOutput(3000))).toBe(0);
  expect([getMode(rig), describeClips(rig.getSong())]).toEqual(['idle', []]);
});
