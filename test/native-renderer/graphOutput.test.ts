import { BUS_GAIN_RAMP_FRAME_COUNT } from '@/audio/device/AudioDevice';
import { softClipSample } from '@/audio/device/softClip';
import { SAMPLE_RATE } from '@/song/timing';

import { FakeOutput } from '../../dev/fake/FakeOutput';
import {
  createTone,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  sampleSignal,
} from '../support/signals';
import { createRendererOutput, IO_BUFFER_FRAME_COUNT } from './createRendererOutput';

/** The wave shaper interpolates its curve in 32-bit floats. */
const TOLERANCE = 2e-6;
const TONE = sampleSignal(createTone(220), 4);
const CONSTANT = new Float32Array(4 * SAMPLE_RATE).fill(0.5);

function startQueue(output, options) {
  return output.startQueue({
    busIndex: 0,
    firstBlock: [TONE],
    startFrame: 0,
    startOffset: 0,
    rate: 1,
    fadeFrameCount: 0,
    ...options,
  });
}

/** Renders up to `endFrame` and returns the left channel from frame 0. */
function renderUntil(output, endFrame) {
  while (output.getCurrentFrame() < endFrame) {
    output.renderIoBuffer();
    output.deliverEvents?.();
  }
  return output.readSamples(0, endFrame);
}

/** Sends the same commands to the renderer and to the mixer that the other tests rely on. */
function measureDifferenceFromMixer(sendCommands) {
  const [actual, expected] = [createRendererOutput(), new FakeOutput(IO_BUFFER_FRAME_COUNT)].map(
    (output) => {
      sendCommands(output);
      return renderUntil(output, 20_000);
    },
  );
  expect(measurePeak(expected)).toBeGreaterThan(0.1);
  return measureMaxDifference(actual, expected);
}

describe('a queue', () => {
  test('starts on its exact frame, at any position in a quantum', () => {
    const output = createRendererOutput();
    const startFrames = Array.from({ length: 128 }, (_, index) => index * 131);
    for (const startFrame of startFrames) {
      startQueue(output, { startFrame, firstBlock: [Float32Array.of(0.5, 0)] });
      renderUntil(output, startFrame - 1000);
    }
    const samples = renderUntil(output, 17_000);
    expect([...samples.keys()].filter((frame) => samples[frame] !== 0)).toEqual(startFrames);
  });

  test('joins blocks that are views into a larger array', () => {
    const output = createRendererOutput();
    const queue = startQueue(output, { firstBlock: [TONE.subarray(0, 333)] });
    for (let frame = 333; frame < 9000; frame += 333) {
      queue.enqueue([TONE.subarray(frame, frame + 333)]);
    }
    const samples = renderUntil(output, 9000);
    expect(measureMaxDifference(samples, TONE.subarray(0, 9000))).toBeLessThan(TOLERANCE);
  });

  test('keeps stereo channels apart while a mono queue sounds on both', () => {
    const output = createRendererOutput();
    startQueue(output, { firstBlock: [0.1, 0.2].map((level) => CONSTANT.map(() => level)) });
    startQueue(output, { firstBlock: [CONSTANT] });
    renderUntil(output, 256);
    expect(output.readSamples(100, 1, 0)[0]).toBeCloseTo(0.6, 5);
    expect(output.readSamples(100, 1, 1)[0]).toBeCloseTo(0.7, 5);
  });

  test.each([1 / 6, 0.83, 1.5, 4.5, 6])('interpolates like the mixer at rate %d', (rate) => {
    const difference = measureDifferenceFromMixer((output) => {
      const options = { startFrame: 301, startOffset: 0.4, rate: Math.fround(rate) };
      const queue = startQueue(output, { ...options, firstBlock: [TONE.subarray(0, 1000)] });
      queue.enqueue([TONE.subarray(1000)]);
    });
    expect(difference).toBeLessThan(TOLERANCE);
  });

  test('changes its rate on the same frames as the mixer', () => {
    const difference = measureDifferenceFromMixer((output) => {
      const queue = startQueue(output, { rate: 0.5 });
      for (let index = 1; index <= 50; index++) {
        queue.setRate(Math.fround(index % 2 ? 5.9 : 0.17), index * 3 * 128);
      }
    });
    expect(difference).toBeLessThan(TOLERANCE);
  });

  test('crossfades into a replacement of the same content without a change', () => {
    const output = createRendererOutput();
    startQueue(output).stop(1001, 240);
    startQueue(output, {
      startFrame: 1001,
      firstBlock: [TONE.subarray(1001)],
      fadeFrameCount: 240,
    });
    const samples = renderUntil(output, 3000);
    expect(measureMaxDifference(samples, TONE.subarray(0, 3000))).toBeLessThan(TOLERANCE);
  });

  test.each([
    [500, 0, 0],
    [310, 0, 0],
    [540, 240, 240],
  ])('stops at frame %d like the mixer (fade-in %d, fade-out %d)', (frame, fadeIn, fadeOut) => {
    const difference = measureDifferenceFromMixer((output) => {
      const options = { startFrame: 300, firstBlock: [CONSTANT], fadeFrameCount: fadeIn };
      startQueue(output, options).stop(frame, fadeOut);
    });
    expect(difference).toBeLessThan(TOLERANCE);
  });

  test.each([
    ['while it plays', TONE, 1],
    ['after it ran empty', TONE.subarray(0, 100), 1],
    ['after it ran empty at another rate', TONE.subarray(0, 100), 1.5],
  ])('is released when it is stopped %s', (_description, samples, rate) => {
    const output = createRendererOutput();
    renderUntil(output, 256);
    const idleResources = output.countResources();
    startQueue(output, { startFrame: 512, firstBlock: [samples], rate }).stop(2000, 240);
    renderUntil(output, 10_000);
    expect(output.countResources()).toEqual(idleResources);
  });
});

describe('a bus', () => {
  test('follows any number of gain changes without a step', () => {
    const output = createRendererOutput();
    startQueue(output, { firstBlock: [CONSTANT] });
    for (let index = 0; index < 2000; index++) {
      output.setBusGain(0, index % 3 === 0 ? 1.5 : 0);
      renderUntil(output, index * 8);
    }
    output.setBusGain(0, 0.5);
    const samples = renderUntil(output, 24_000);
    expect(measureMaxStep(samples)).toBeLessThan(0.76 / BUS_GAIN_RAMP_FRAME_COUNT);
    expect(samples.at(-1)).toBeCloseTo(0.25, 5);
  });

  test('keeps the last of many gain changes made while nothing plays', () => {
    const output = createRendererOutput();
    startQueue(output).stop(100, 0);
    for (let index = 1; index <= 100; index++) {
      renderUntil(output, index * 1000);
      output.setBusGain(0, index / 200);
    }
    startQueue(output, { startFrame: 102_000, firstBlock: [CONSTANT] });
    expect(renderUntil(output, 102_001).at(-1)).toBeCloseTo(0.25, 5);
  });
});

test('the master output follows the soft clipper far beyond full scale', () => {
  const output = createRendererOutput();
  const ramp = Float32Array.from({ length: 48_000 }, (_, index) => index / 2000 - 12);
  startQueue(output, { firstBlock: [ramp] });
  const samples = renderUntil(output, ramp.length);
  expect(measureMaxDifference(samples, ramp.map(softClipSample))).toBeLessThan(TOLERANCE);
});

test('ticks arrive at least every 100 ms while nothing plays', () => {
  const tickFrames = [0];
  const output = createRendererOutput(() => tickFrames.push(output.getCurrentFrame()));
  renderUntil(output, SAMPLE_RATE);
  expect(measureMaxStep([...tickFrames, SAMPLE_RATE])).toBeLessThan(SAMPLE_RATE / 10);
});

test('a disposed output is silent and stops ticking', () => {
  const onTick = jest.fn();
  const output = createRendererOutput(onTick);
  startQueue(output);
  output.dispose();
  expect(measurePeak(renderUntil(output, SAMPLE_RATE))).toBe(0);
  expect(onTick).not.toHaveBeenCalled();
});
