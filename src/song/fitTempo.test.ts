import { fitTempoToLoop } from './fitTempo';
import { SAMPLE_RATE } from './timing';

test.each([
  [2.4, '4/4', 120, 100],
  [2.4, '4/4', 170, 200],
  [1.8, '3/4', 120, 100],
  [7.2, '6/8', 120, 100],
  [1.9, '4/4', 240, 126.316],
])('%d s in %s near %i BPM is %d BPM', (durationSec, timeSignature, tempoBpm, expectedBpm) => {
  const frameCount = durationSec * SAMPLE_RATE;
  expect(fitTempoToLoop(frameCount, tempoBpm, timeSignature)).toBeCloseTo(expectedBpm);
});

test.each([0.5, 100])('%d s fits no tempo within the limits and keeps the tempo', (durationSec) => {
  expect(fitTempoToLoop(durationSec * SAMPLE_RATE, 120, '4/4')).toBe(120);
});
