// The real store and engine, playing through the phone's output on the library's renderer.
import { SAMPLE_RATE } from '@/song/timing';
import { reverseSelection } from '@/store/editor/clipThunks';
import { setSelection } from '@/store/editor/editorSlice';
import { mergeTracks } from '@/store/editor/renderThunks';
import { setLoopRegion, setTempo, toggleLoop } from '@/store/editor/songControlThunks';
import { previewTrackVolume, toggleMute } from '@/store/editor/trackThunks';
import { createNewSong } from '@/store/library/songThunks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { enterEditor } from '@/store/transport/editorSession';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { addTestClip, createStoreRig } from '../support/createStoreRig';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureAmplitude,
  measureFrequency,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  sampleSignal,
} from '../support/signals';
import { createRendererOutput } from './createRendererOutput';

const TOLERANCE = 1e-5;
const LOOP_BEAT_COUNT = 4;

/** An editor with one clip per entry of `tracks`, looping the first bar. */
async function createLoopRig(tracks, { tempoBpm = 120, isRendererUsed = true } = {}) {
  const rig = await createStoreRig();
  const { device, dispatch } = rig;
  if (isRendererUsed) {
    device.output = createRendererOutput();
    device.subscribe(() => device.output.deliverEvents());
  }
  dispatch(updateSettings({ metronomeEnabled: false }));
  const songId = dispatch(createNewSong({ name: 'Loop', tempoBpm, timeSignature: '4/4' }));
  await dispatch(enterEditor(songId));
  const durationSec = (LOOP_BEAT_COUNT * 60) / tempoBpm;
  tracks.forEach((signals, trackIndex) => {
    const channels = signals.map((signal) => sampleSignal(signal, durationSec));
    dispatch(addTestClip({ channels, trackIndex, cyclic: true }));
  });
  dispatch(setLoopRegion(0, LOOP_BEAT_COUNT));
  if (!rig.getSong().loopEnabled) dispatch(toggleLoop());
  await rig.advance(500);
  return rig;
}

async function startPlayback(rig) {
  await rig.dispatch(togglePlayback());
  await rig.advance(0);
}

/** Runs `perform` and returns one channel of what was rendered meanwhile. */
async function captureDuring(rig, perform, channelIndex = 0) {
  const { output } = rig.device;
  const startFrame = output.getCurrentFrame();
  await perform();
  return output.readSamples(startFrame, output.getCurrentFrame() - startFrame, channelIndex);
}

function getIntervals(frames) {
  return frames.slice(1).map((frame, index) => frame - frames[index]);
}

function getToneStep(frequencyHz, amplitude) {
  return (2 * Math.PI * frequencyHz * amplitude) / SAMPLE_RATE;
}

test.each([0, 1])('a looping song repeats the sum of its tracks on channel %d', async (index) => {
  const getOffsetTone = (timeSec) => 0.1 + createTone(220, 0.2)(timeSec);
  const stereoSignals = [createTone(330, 0.2), createTone(550, 0.3)];
  const rig = await createLoopRig([[getOffsetTone], stereoSignals]);
  await startPlayback(rig);

  const samples = await captureDuring(rig, () => rig.advance(11_000), index);

  const startFrame = samples.findIndex((sample) => sample !== 0);
  const expected = sampleSignal((time) => getOffsetTone(time) + stereoSignals[index](time), 10);
  // The first 10 ms can hold the fade-in of the start.
  const difference = Math.min(
    ...[0, 1].map((shift) =>
      measureMaxDifference(samples.subarray(startFrame + 480 - shift), expected.subarray(480)),
    ),
  );
  expect(difference).toBeLessThan(TOLERANCE);
});

test.each([
  [120, 60],
  [120, 97],
  [40, 240],
  [240, 40],
])('a %d BPM song at %d BPM is shifted in pitch within 1 cent', async (baseBpm, tempoBpm) => {
  const rig = await createLoopRig([[createTone(440)]], { tempoBpm: baseBpm });
  await startPlayback(rig);
  await rig.advance(300);

  rig.dispatch(setTempo(tempoBpm));
  await rig.advance(200);

  const frequencyHz = measureFrequency(rig.device.captureOutput(7000));
  expect(Math.abs(1200 * Math.log2(frequencyHz / ((440 * tempoBpm) / baseBpm)))).toBeLessThan(1);
});

async function dragTempo(rig) {
  for (let step = 0; step < 600; step++) {
    rig.dispatch(setTempo(Math.round(140 + 100 * Math.sin(step / 30))));
    await rig.advance(16);
  }
}

test('dragging the tempo over its range leaves no gap or click', async () => {
  const rig = await createLoopRig([[createTone(100)]]);
  await startPlayback(rig);
  await rig.advance(300);

  const samples = await captureDuring(rig, () => dragTempo(rig));

  expect(measureMaxStep(samples)).toBeLessThan(getToneStep(200, 0.5) * 1.05);
  expect(findOnsetFrames(samples, 0.2, 480)).toHaveLength(1);
});

test('two tracks of opposite polarity still cancel after a tempo drag', async () => {
  const rig = await createLoopRig([[createTone(440, 0.5)], [createTone(440, -0.5)]]);
  await startPlayback(rig);
  expect(measurePeak(await captureDuring(rig, () => dragTempo(rig)))).toBeLessThan(TOLERANCE);
});

test('a moved loop end takes effect without a gap in the cycles', async () => {
  const rig = await createLoopRig([[createPulses([0.1])]]);
  await startPlayback(rig);

  const samples = await captureDuring(rig, async () => {
    await rig.advance(2500);
    rig.dispatch(setLoopRegion(0, 3));
    await rig.advance(4500);
  });

  expect(getIntervals(findOnsetFrames(samples))).toEqual([96_000, 72_000, 72_000, 72_000]);
});

test('reversing a clip does not disturb another track', async () => {
  const rig = await createLoopRig([
    [createTone(220), () => 0],
    [() => 0, createTone(330)],
  ]);
  await startPlayback(rig);
  await rig.advance(300);
  const previousCycle = await captureDuring(rig, () => rig.advance(2000), 1);

  const samples = await captureDuring(
    rig,
    async () => {
      rig.dispatch(setSelection([rig.getSong().clips[0].id]));
      rig.dispatch(reverseSelection());
      await rig.advance(2000);
    },
    1,
  );

  expect(measureMaxDifference(samples, previousCycle)).toBeLessThan(TOLERANCE);
});

test('muting silences one track without a click', async () => {
  const rig = await createLoopRig([[createTone(100, 0.4)], [createTone(150, 0.4)]]);
  await startPlayback(rig);
  await rig.advance(300);

  const samples = await captureDuring(rig, async () => {
    rig.dispatch(toggleMute(rig.getSong().tracks[0].id));
    await rig.advance(1100);
  });

  const mutedSamples = samples.subarray(-SAMPLE_RATE);
  expect(measureAmplitude(mutedSamples, 100)).toBeLessThan(TOLERANCE);
  expect(measureAmplitude(mutedSamples, 150)).toBeCloseTo(0.4, 4);
  expect(measureMaxStep(samples)).toBeLessThan(getToneStep(250, 0.4) * 1.1);
});

test('dragging a volume ends at the last value without a click', async () => {
  const rig = await createLoopRig([[createTone(100)]]);
  await startPlayback(rig);
  await rig.advance(300);

  const samples = await captureDuring(rig, async () => {
    for (let step = 500; step >= 0; step--) {
      rig.dispatch(previewTrackVolume(rig.getSong().tracks[0].id, 0.5 + (step % 20) / 20));
      await rig.advance(4);
    }
    await rig.advance(1200);
  });

  expect(measureAmplitude(samples.subarray(-SAMPLE_RATE), 100)).toBeCloseTo(0.25, 4);
  expect(measureMaxStep(samples)).toBeLessThan(getToneStep(100, 0.75) * 1.1);
});

test('a merge into a track at half volume leaves the samples unchanged', async () => {
  const rig = await createLoopRig([[createTone(220, 0.3)], [createTone(330, 0.3)]]);
  const [target, source] = rig.getSong().tracks;
  rig.dispatch(previewTrackVolume(target.id, 0.5));
  await startPlayback(rig);
  await rig.advance(300);

  const samples = await captureDuring(rig, async () => {
    await rig.advance(500);
    await rig.dispatch(mergeTracks([source.id], target.id));
    await rig.advance(500);
  });

  // Both tones repeat every 100 ms.
  const difference = measureMaxDifference(samples, samples.subarray(SAMPLE_RATE / 10));
  expect(rig.getSong().clips).toHaveLength(1);
  expect(measurePeak(samples)).toBeGreaterThan(0.3);
  expect(difference).toBeLessThan(TOLERANCE);
});

/** Everything that replaces queues or changes their rate, ending at a rate other than 1. */
async function performSession(rig) {
  const { dispatch, device } = rig;
  device.inputSignal = createTone(170, 0.2);
  const steps = [
    () => dispatch(updateSettings({ metronomeEnabled: true })),
    () => dispatch(togglePlayback()),
    () => dispatch(setTempo(97)),
    () => dispatch(setSelection([rig.getSong().clips[0].id])),
    () => dispatch(reverseSelection()),
    () => dispatch(tapRecord()),
    () => dispatch(setLoopRegion(1, 3)),
    () => device.stall(400),
    () => dispatch(tapRecord()),
    () => dispatch(setTempo(233)),
    () => device.stall(3000),
    () => dispatch(togglePlayback()),
  ];
  for (const performStep of steps) {
    await performStep();
    await rig.advance(1130);
  }
}

test('a session with edits, an overdub and stalls sounds as on the fake device', async () => {
  const captureSession = async (isRendererUsed) => {
    const tracks = [[createTone(220, 0.2)], [createTone(330, 0.1), createTone(110, 0.1)]];
    const rig = await createLoopRig(tracks, { isRendererUsed });
    return captureDuring(rig, () => performSession(rig));
  };
  const expected = await captureSession(false);
  const actual = await captureSession(true);
  expect(measurePeak(expected)).toBeGreaterThan(0.2);
  expect(measureMaxDifference(actual, expected)).toBeLessThan(TOLERANCE);
});

test('a session leaves no source or connection behind', async () => {
  const rig = await createLoopRig([[createTone(220, 0.2)]]);
  const idleResources = rig.device.output.countResources();
  await performSession(rig);
  expect(rig.device.output.countResources()).toEqual(idleResources);
});
