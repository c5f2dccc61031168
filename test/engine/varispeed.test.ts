import { SAMPLE_RATE } from '@/song/timing';
import { setTempo } from '@/store/editor/songControlThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { addTestClip, createEditorRig } from '../support/createStoreRig';
import {
  addLoop,
  playIntoMicrophone,
  readClipFile,
  recordFor,
  startPlayback,
} from '../support/musician';
import {
  createTone,
  findOnsetFrames,
  measureFrequency,
  measureLongestGap,
  measureMaxDifference,
  measureMaxStep,
  sampleSignal,
} from '../support/signals';

const getCents = (frequencyHz, referenceHz) =>
  Math.abs(1200 * Math.log2(frequencyHz / referenceHz));

test.each([
  [120, 60],
  [40, 240],
  [240, 40],
])('a %i BPM song at %i BPM shifts its pitch by that ratio', async (baseTempoBpm, tempoBpm) => {
  const rig = await createEditorRig({ song: { tempoBpm: baseTempoBpm } });
  addLoop(rig, sampleSignal(createTone(440), 3), (3 * baseTempoBpm) / 60);
  await startPlayback(rig);
  rig.dispatch(setTempo(tempoBpm));
  const output = rig.device.captureOutput(3000);
  const expectedHz = (440 * tempoBpm) / baseTempoBpm;
  expect(getCents(measureFrequency(output.subarray(4800)), expectedHz)).toBeLessThan(0.1);
  expect(measureLongestGap(output)).toBeLessThan(3);
});

describe.each([60, 97, 240])('440 Hz recorded at %i BPM in a 120 BPM song', (tempoBpm) => {
  const beatSec = 60 / tempoBpm;

  /** Records one bar with a note on beats 2 and 3. */
  async function recordNote() {
    const rig = await createEditorRig();
    rig.dispatch(setTempo(tempoBpm));
    const startFrame = rig.device.getHeardFrame();
    playIntoMicrophone(rig, (timeSec) =>
      timeSec >= beatSec && timeSec < 3 * beatSec
        ? 0.5 * Math.cos(2 * Math.PI * 440 * (timeSec - beatSec))
        : 0,
    );
    await recordFor(rig, 4000 * beatSec);
    await rig.advance(4000 * beatSec);
    const cycleFrameCount = Math.round(4 * beatSec * SAMPLE_RATE);
    const output = rig.device.output.readSamples(startFrame + cycleFrameCount, cycleFrameCount);
    return { rig, output };
  }

  test('plays back within 1 cent', async () => {
    const { output } = await recordNote();
    const note = output.subarray(output.length * 0.3, output.length * 0.7);
    expect(getCents(measureFrequency(note), 440)).toBeLessThan(1);
  });

  test('plays back on the beat', async () => {
    const { output } = await recordNote();
    expect(Math.abs(findOnsetFrames(output, 0.25)[0] - beatSec * SAMPLE_RATE)).toBeLessThanOrEqual(
      2,
    );
  });

  test('is stored at the natural rate', async () => {
    const { rig } = await recordNote();
    const samples = readClipFile(rig, rig.getSong().clips[0]);
    const storedHz = measureFrequency(samples.subarray(30_000, 66_000));
    expect([samples.length, getCents(storedHz, (440 * 120) / tempoBpm) < 1]).toEqual([
      96_000,
      true,
    ]);
  });
});

describe('dragging the tempo for 10 s', () => {
  async function dragTempo(rig) {
    const startFrame = await startPlayback(rig);
    for (let step = 0; step < 600; step++) {
      rig.dispatch(setTempo(140 + 100 * Math.sin(step / 15)));
      rig.device.advance(1000 / 60);
    }
    await rig.advance(200);
    return (channel) => rig.device.output.readSamples(startFrame, 10.2 * SAMPLE_RATE, channel);
  }

  test('leaves no gap or click', async () => {
    const rig = await createEditorRig({ device: { jitterMs: 10 } });
    const tone = sampleSignal(createTone(200), 2);
    addLoop(rig, tone, 4);
    const output = (await dragTempo(rig))(0);
    expect(measureLongestGap(output)).toBeLessThan(3);
    expect(measureMaxStep(output)).toBeLessThan(2.01 * measureMaxStep(tone));
  });

  test('keeps the tracks and the playhead together', async () => {
    const rig = await createEditorRig();
    const ramp = sampleSignal((timeSec) => timeSec / 25, 20);
    const silence = new Float32Array(ramp.length);
    rig.dispatch(addTestClip({ channels: [ramp, silence] }));
    rig.dispatch(addTestClip({ channels: [silence, ramp], trackIndex: 1 }));
    const readOutput = await dragTempo(rig);
    expect(measureMaxDifference(readOutput(0), readOutput(1))).toBe(0);
    const [heardSample] = rig.device.output.readSamples(rig.device.getHeardFrame(), 1);
    expect(rig.engine.getPosition().beat).toBeCloseTo(heardSample * 25 * 2, 3);
  });
});

test('the tempo cannot change while recording', async () => {
  const rig = await createEditorRig();
  await rig.dispatch(tapRecord());
  rig.dispatch(setTempo(90));
  expect(rig.getSong().tempoBpm).toBe(120);
});
