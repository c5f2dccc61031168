import { FRAMES_PER_PEAK, PeakBuilder } from './peaks';

test('a peak is the largest magnitude on either channel', () => {
  const builder = new PeakBuilder();
  builder.add(0, [Float32Array.of(0.1, 0.2), Float32Array.of(-0.6, 0)]);
  expect([...builder.getPeaks()]).toEqual([153]);
});

test('a block that crosses a boundary feeds both peaks', () => {
  const builder = new PeakBuilder();
  builder.add(2 * FRAMES_PER_PEAK - 1, [Float32Array.of(0.2, 0.4)]);
  expect([...builder.getPeaks()]).toEqual([0, 51, 102]);
});

test('a quieter block does not lower a peak', () => {
  const builder = new PeakBuilder();
  builder.add(0, [Float32Array.of(0.4)]);
  builder.add(0, [Float32Array.of(0.2)]);
  expect([...builder.getPeaks()]).toEqual([102]);
});

test('samples above full scale give the largest peak', () => {
  const builder = new PeakBuilder();
  builder.add(0, [Float32Array.of(1.7)]);
  expect([...builder.getPeaks()]).toEqual([255]);
});
