import { convertBlockToSpans } from './mixSpans';
import { quantizeSpans } from './quantizeSpans';

function quantizeBlock(block, gain) {
  return quantizeSpans(convertBlockToSpans(block), gain);
}

function createSource(steps, gain = 1) {
  return { samples: Float32Array.from(steps, (step) => step / 32_768), gain };
}

test('samples are rounded to the nearest 16-bit value and interleaved', () => {
  const block = [
    [0.4, 0.6],
    [-0.4, -0.6],
  ].map((steps) => Float32Array.from(steps, (step) => step / 32_768));
  expect([...quantizeBlock(block, 1).samples]).toEqual([0, 0, 1, -1]);
});

test('full scale is not an overload and does not wrap around', () => {
  const { samples, overloadPeak } = quantizeBlock([Float32Array.of(1, -1)], 1);
  expect([...samples]).toEqual([32_767, 32_767, -32_768, -32_768]);
  expect(overloadPeak).toBeLessThanOrEqual(1);
});

test('the largest magnitude above full scale is reported after the gain', () => {
  expect(quantizeBlock([Float32Array.of(0.75, -1.5, 1)], 2).overloadPeak).toBe(3);
});

test.each([1, 2])('NaN becomes silence in a block of %i channels', (channelCount) => {
  const block = Array.from({ length: channelCount }, () => createSource([1, NaN, -1]).samples);
  expect([...quantizeBlock(block, 1).samples]).toEqual([1, 1, 0, 0, -1, -1]);
});

test('NaN does not hide an overload', () => {
  expect(quantizeBlock([Float32Array.of(2, NaN)], 1).overloadPeak).toBe(2);
});

test('every 16-bit value of a mono block reaches both channels', () => {
  const values = Array.from({ length: 65_536 }, (_, index) => index - 32_768);
  const { samples } = quantizeBlock([createSource(values).samples], 1);
  expect([...samples]).toEqual(values.flatMap((value) => [value, value]));
});

test.each([2, 5, 8, 9, 21])('%i sources are summed before they are rounded', (sourceCount) => {
  const sources = Array.from({ length: sourceCount }, () => createSource([1.1, -1.1], 0.25));
  const { samples } = quantizeSpans([{ frameCount: 2, sourcesByChannel: [sources] }], 3);
  const expectedSample = Math.round(sourceCount * 1.1 * 0.25 * 3);
  expect([...samples]).toEqual([expectedSample, expectedSample, -expectedSample, -expectedSample]);
});

test('spans follow each other, and a channel without sources is silent', () => {
  const spans = [
    { frameCount: 2, sourcesByChannel: [[createSource([1, 2])], [createSource([-1, -2])]] },
    { frameCount: 1, sourcesByChannel: [[], []] },
    { frameCount: 1, sourcesByChannel: [[createSource([3])], [createSource([-3])]] },
  ];
  expect([...quantizeSpans(spans, 1).samples]).toEqual([1, -1, 2, -2, 0, 0, 3, -3]);
});
