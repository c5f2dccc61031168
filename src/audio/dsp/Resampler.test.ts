import * as fc from 'fast-check';

import { createTone, measurePeak, sampleSignal } from '../../../test/support/signals';
import { Resampler } from './Resampler';

/** Output frames at each end in which the filter still sees the silence around the input. */
const EDGE_FRAME_COUNT = 600;

function resample(samples, ratio, blockFrameCount = samples.length) {
  const resampler = new Resampler(ratio);
  const blocks = [];
  for (let frame = 0; frame < samples.length; frame += blockFrameCount) {
    blocks.push(resampler.process(samples.subarray(frame, frame + blockFrameCount)).slice());
  }
  return Float32Array.from([...blocks, resampler.flush()].flatMap((block) => [...block]));
}

function resampleTone(frequencyHz, inputRate, outputRate) {
  const tone = createTone(frequencyHz, 1);
  const input = Float32Array.from({ length: inputRate / 10 }, (_, frame) =>
    tone(frame / inputRate),
  );
  return resample(input, outputRate / inputRate);
}

/** Against the ideal tone, so that errors of gain and delay count as noise. */
function measureSnrDb(frequencyHz, inputRate, outputRate) {
  const output = resampleTone(frequencyHz, inputRate, outputRate);
  const tone = createTone(frequencyHz, 1);
  let signalEnergy = 0;
  let noiseEnergy = 0;
  for (let frame = EDGE_FRAME_COUNT; frame < output.length - EDGE_FRAME_COUNT; frame++) {
    signalEnergy += tone(frame / outputRate) ** 2;
    noiseEnergy += (output[frame] - tone(frame / outputRate)) ** 2;
  }
  return 10 * Math.log10(signalEnergy / noiseEnergy);
}

describe.each([1000, 10_000])('a tone of %d Hz', (frequencyHz) => {
  test.each([
    [32_000, 48_000],
    [44_100, 48_000],
    [88_200, 48_000],
    [192_000, 48_000],
    [48_000, 32_000],
    [48_000, 48_000 / 0.83],
    [48_000, 48_000 * Math.SQRT1_2],
    [48_000, 48_002.4],
    [48_000, 288_000],
  ])('has 70 dB SNR from %d to %d Hz', (inputRate, outputRate) => {
    expect(measureSnrDb(frequencyHz, inputRate, outputRate)).toBeGreaterThan(70);
  });
});

test.each([
  [96_000, 48_000],
  [192_000, 48_000],
  [48_000, 44_100],
  [48_000, 48_000 / 1.37],
  [48_000, 16_000],
])(
  'from %d to %d Hz, tones above the new Nyquist limit are 60 dB down',
  (inputRate, outputRate) => {
    for (const share of [0.001, 0.01, 0.05, 0.2, 0.5, 0.99]) {
      const frequencyHz = (outputRate + share * (inputRate - outputRate)) / 2;
      const output = resampleTone(frequencyHz, inputRate, outputRate);
      expect(measurePeak(output.subarray(EDGE_FRAME_COUNT, -EDGE_FRAME_COUNT))).toBeLessThan(0.001);
    }
  },
);

test.each([0.26, 0.55, 0.61, 0.67, 0.98, 1.02, 1.49, 2])(
  'at ratio %d, tones up to half of the lower Nyquist limit have 85 dB SNR',
  (ratio) => {
    for (const share of [0.01, 0.1, 0.2, 0.3, 0.4, 0.5]) {
      const frequencyHz = share * 24_000 * Math.min(1, ratio);
      expect(measureSnrDb(frequencyHz, 48_000, 48_000 * ratio)).toBeGreaterThan(85);
    }
  },
);

test.each([0.25, 0.5, 2, 3])('at ratio %d, the response to an impulse is symmetric', (ratio) => {
  const input = new Float32Array(800);
  input[400] = 1;
  const output = resample(input, ratio);
  const centerFrame = 400 * ratio;
  expect(output[centerFrame]).toBe(measurePeak(output));
  for (let distance = 1; distance < 60; distance++) {
    expect(output[centerFrame + distance]).toBeCloseTo(output[centerFrame - distance], 6);
  }
});

const ratios = fc.double({ min: 1 / 40, max: 12, noNaN: true });

test('the output does not depend on the size of the input blocks', () => {
  const input = sampleSignal(createTone(997), 0.02);
  fc.assert(
    fc.property(ratios, fc.integer({ min: 1, max: 400 }), (ratio, blockFrameCount) => {
      expect(resample(input, ratio, blockFrameCount)).toEqual(resample(input, ratio));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a ratio of two lengths turns the one exactly into the other', () => {
  const lengths = fc.integer({ min: 1, max: 2000 });
  fc.assert(
    fc.property(lengths, lengths, (inputLength, outputLength) => {
      const output = resample(new Float32Array(inputLength).fill(1), outputLength / inputLength);
      expect(output.length).toBe(outputLength);
      expect(output.every(Number.isFinite)).toBe(true);
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('ratio 1 leaves the samples unchanged', () => {
  const input = sampleSignal(createTone(23_000), 0.01);
  expect(resample(input, 1, 100)).toEqual(input);
});

test.each([0, -1, NaN, Infinity])('ratio %d is refused', (ratio) => {
  expect(() => new Resampler(ratio)).toThrow(RangeError);
});
