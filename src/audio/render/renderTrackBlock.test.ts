import * as fc from 'fast-check';

import { convertBeatsToFrames, convertBeatsToSeconds } from '@/song/timing';

import { createRenderRig } from '../../../test/support/createRenderRig';
import {
  createTone,
  findOnsetFrames,
  measureMaxDifference,
  measureMaxStep,
  sampleSignal,
} from '../../../test/support/signals';
import { planTrack } from './planTrack';
import { EDGE_FADE_FRAME_COUNT, renderTrackBlock } from './renderTrackBlock';

const BEAT_FRAME_COUNT = 24_000;
const createRamp = (frameCount) => Float32Array.from({ length: frameCount }, (_, frame) => frame);
const createConstant = (frameCount, value = 1) => new Float32Array(frameCount).fill(value);

describe('placement', () => {
  test('a trimmed clip plays its span of the file from its start beat', () => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([createRamp(48_000)]), {
      startBeat: 1,
      offsetSec: 0.25,
      durationSec: 0.5,
    });
    const [samples] = rig.render(0, 3 * BEAT_FRAME_COUNT);
    expect([samples[23_999], samples[25_000], samples[48_000]]).toEqual([0, 13_000, 0]);
  });

  test('a reversed clip plays the same span backwards', () => {
    const rig = createRenderRig();
    const fields = { offsetSec: 0.25, durationSec: 0.5 };
    const clip = rig.addClip(rig.addFile([createRamp(48_000)]), fields);
    const [forwardSamples] = rig.render(0, BEAT_FRAME_COUNT);
    clip.reversed = true;
    expect(measureMaxDifference(rig.render(0, BEAT_FRAME_COUNT)[0], forwardSamples.reverse())).toBe(
      0,
    );
  });

  test.each([1, 2, 4, 5, 9])('%d overlapping clips are summed with their gains', (clipCount) => {
    const rig = createRenderRig();
    const file = rig.addFile([createConstant(1000)]);
    for (let gain = 1; gain <= clipCount; gain++) rig.addClip(file, { gain });
    expect(rig.render(0, 1000)[0][500]).toBe((clipCount * (clipCount + 1)) / 2);
  });

  test('a mono clip sounds on both channels beside a stereo clip', () => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([createConstant(1000, 1)]));
    rig.addClip(rig.addFile([createConstant(1000, 2), createConstant(1000, 4)]));
    expect(rig.render(0, 1000).map((samples) => samples[500])).toEqual([3, 5]);
  });

  test('a mono clip alone in a stereo plan gives each channel its own samples', () => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([createConstant(1000, 1)]));
    rig.addClip(rig.addFile([createConstant(1000), createConstant(1000)]), { startBeat: 1 });
    const plan = planTrack(rig.song, rig.song.clips, { startFrame: 0, endFrame: 48_000 });
    const [left, right] = rig.withReader((reader) => renderTrackBlock(plan, 400, 2, reader));
    left.fill(0);
    expect([...right]).toEqual([1, 1]);
  });

  test('the other clips play when a file is missing', () => {
    const rig = createRenderRig();
    const files = [1, 2].map((value) => rig.addFile([createConstant(1000, value)]));
    files.forEach((file) => rig.addClip(file));
    rig.documentFiles.delete(files[0].path);
    expect(rig.render(0, 1000)[0][500]).toBe(2);
  });
});

describe('edge fades', () => {
  const FADE_STEP = 1.001 / EDGE_FADE_FRAME_COUNT;

  test('a clip fades in and out linearly', () => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([createConstant(1000)]), { startBeat: 0.01 });
    const [samples] = rig.render(0, 2000);
    expect(measureMaxStep(samples)).toBeLessThan(FADE_STEP);
    expect(samples.filter((sample) => sample === 1)).toHaveLength(1000 - 2 * EDGE_FADE_FRAME_COUNT);
  });

  test('a clip that the range cuts fades at both ends of the range', () => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([createConstant(3000)], { cyclic: true }));
    const [samples] = rig.render(1000, 2000);
    expect(Math.max(samples[0], samples[999])).toBeLessThan(FADE_STEP);
  });

  test.each([false, true])('a loop in its own range has none (reversed: %s)', (reversed) => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([createConstant(1000)], { cyclic: true }), { reversed });
    expect(rig.render(0, 1000)).toEqual([createConstant(1000)]);
  });

  test.each([
    ['a file that is not cyclic', false, {}],
    ['another gain', true, { gain: 0.5 }],
    ['another direction', true, { reversed: true }],
    ['another track', true, { trackIndex: 1 }],
    ['another offset', true, { offsetSec: 0.1, durationSec: 0.4 }],
  ])('adjacent copies fade with %s', (_, cyclic, fields) => {
    const rig = createRenderRig();
    const file = rig.addFile([createConstant(BEAT_FRAME_COUNT)], { cyclic });
    rig.addClip(file);
    rig.addClip(file, { startBeat: 1, ...fields });
    const [samples] = rig.render(0, 3 * BEAT_FRAME_COUNT);
    expect(Math.max(samples[23_999], samples[24_000])).toBeLessThan(FADE_STEP);
  });
});

test('a split changes no sample', () => {
  const fractions = fc.double({ min: 0.1, max: 0.9, noNaN: true });
  const tempos = fc.integer({ min: 40, max: 240 });
  fc.assert(
    fc.property(tempos, fractions, fractions, fc.boolean(), (tempoBpm, start, share, reversed) => {
      const rig = createRenderRig({ tempoBpm });
      const file = rig.addFile([createRamp(12_000)]);
      const span = { startBeat: start / 10, offsetSec: start / 50, durationSec: 0.2, reversed };
      const left = rig.addClip(file, span);
      const [expectedSamples] = rig.render(0, 20_000);

      left.durationSec = 0.2 * share;
      const right = rig.addClip(file, { ...span, durationSec: 0.2 - left.durationSec });
      right.startBeat += (left.durationSec * tempoBpm) / 60;
      if (reversed) left.offsetSec += right.durationSec;
      else right.offsetSec += left.durationSec;
      expect(measureMaxDifference(rig.render(0, 20_000)[0], expectedSamples)).toBe(0);
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe('a one-bar loop duplicated for 64 bars at 133 BPM', () => {
  const BAR_FRAME_COUNT = (4 * 60 * 48_000) / 133;

  function renderDuplicates(loopSamples) {
    const rig = createRenderRig({ tempoBpm: 133 });
    const file = rig.addFile([loopSamples], { cyclic: true });
    for (let bar = 0; bar <= 64; bar++) {
      rig.addClip(file, { startBeat: bar * 4, durationSec: convertBeatsToSeconds(4, 133) });
    }
    return rig.render(0, convertBeatsToFrames(65 * 4, 133))[0];
  }

  test('has 64 further onsets, each within 1 frame of its bar', () => {
    const loopSamples = new Float32Array(Math.round(BAR_FRAME_COUNT)).fill(0.5, 0, 96);
    const onsetFrames = findOnsetFrames(renderDuplicates(loopSamples));
    expect(onsetFrames).toHaveLength(65);
    const errors = onsetFrames.map((frame, bar) => Math.abs(frame - bar * BAR_FRAME_COUNT));
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  test('has no gap in the bars that are a frame longer than the file', () => {
    const samples = renderDuplicates(createConstant(Math.floor(BAR_FRAME_COUNT)));
    expect(samples.every((sample) => sample === 1)).toBe(true);
  });
});

test('the samples do not depend on the block size', () => {
  const fractions = fc.integer({ min: 1, max: 1000 }).map((value) => value / 1000);
  const clipValues = fc.tuple(fractions, fractions, fractions, fc.boolean(), fc.nat(1));
  const blockSizes = fc.integer({ min: 7, max: 900 });
  fc.assert(
    fc.property(fc.array(clipValues, { maxLength: 12 }), blockSizes, (clips, blockFrameCount) => {
      const rig = createRenderRig();
      const tone = sampleSignal(createTone(441), 0.05);
      const files = [rig.addFile([tone], { cyclic: true }), rig.addFile([tone, createRamp(2400)])];
      [0, 0.1].forEach((startBeat) => rig.addClip(files[0], { startBeat }));
      for (const [start, length, gain, reversed, fileIndex] of clips) {
        const fields = { startBeat: start / 5, durationSec: length / 20, gain, reversed };
        rig.addClip(files[fileIndex], fields);
      }
      const expectedBlock = rig.render(0, 4800);
      const plan = planTrack(rig.song, rig.song.clips, { startFrame: 0, endFrame: 4800 });
      for (let frame = 0; frame < 4800; frame += blockFrameCount) {
        const block = rig.withReader((reader) =>
          renderTrackBlock(plan, frame, blockFrameCount, reader),
        );
        expectedBlock.forEach((samples, channel) => {
          const expectedSamples = samples.subarray(frame, frame + blockFrameCount);
          expect(measureMaxDifference(block[channel], expectedSamples)).toBe(0);
        });
      }
    }),
    { seed: 2, numRuns: 40 },
  );
});

test('frames outside the range are silent', () => {
  const rig = createRenderRig();
  rig.addClip(rig.addFile([createConstant(3000)]));
  const plan = planTrack(rig.song, rig.song.clips, { startFrame: 1000, endFrame: 2000 });
  const [samples] = rig.withReader((reader) => renderTrackBlock(plan, 0, 3000, reader));
  expect([samples.findIndex(Boolean), samples.findLastIndex(Boolean)]).toEqual([1000, 1999]);
});
