import { addTempoTap, getTappedTempoBpm } from './tapTempo';

function measureTempo(tapTimesMs) {
  return getTappedTempoBpm(tapTimesMs.reduce(addTempoTap, []));
}

test('one tap gives no tempo', () => {
  expect(measureTempo([1000])).toBeNull();
});

test('uneven taps give their mean tempo', () => {
  expect(measureTempo([0, 620, 1190, 1815, 2400])).toBe(100);
});

test.each([
  [100, 240],
  [1900, 40],
])('an interval of %d ms is limited to %d BPM', (intervalMs, expectedBpm) => {
  expect(measureTempo([0, intervalMs])).toBe(expectedBpm);
});

test('a pause starts a new measurement', () => {
  expect(measureTempo([0, 300, 600, 5000, 6000])).toBe(60);
});

test('only the latest taps count', () => {
  const fastTaps = Array.from({ length: 8 }, (_, index) => 3000 + 500 * index);
  expect(measureTempo([0, 1000, 2000, ...fastTaps])).toBe(120);
});

test('two taps at the same instant give no tempo', () => {
  expect(measureTempo([500, 500])).toBeNull();
});
