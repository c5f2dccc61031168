import { quantizeBlock } from './quantizeBlock';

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
