import { SAMPLE_RATE } from '@/song/timing';

import { RateMap } from './RateMap';

function createRateMap() {
  const rates = new RateMap({ outputFrame: 1000, streamFrame: 0, rate: 1 });
  rates.addChange(2000, 0.5);
  return rates;
}

test.each([
  [500, -500],
  [2000, 1000],
  [3000, 1500],
])('output frame %i and stream frame %i convert to each other', (outputFrame, streamFrame) => {
  const rates = createRateMap();
  expect([rates.getStreamFrame(outputFrame), rates.getOutputFrame(streamFrame)]).toEqual([
    streamFrame,
    outputFrame,
  ]);
});

test('a frame from a minute ago converts the same after many changes', () => {
  const rates = createRateMap();
  const changeRate = (second) => rates.addChange(second * SAMPLE_RATE, 1 + (second % 3));
  for (let second = 1; second <= 100; second++) changeRate(second);
  const streamFrame = rates.getStreamFrame(99.5 * SAMPLE_RATE);
  for (let second = 101; second <= 160; second++) changeRate(second);
  expect(rates.getStreamFrame(99.5 * SAMPLE_RATE)).toBe(streamFrame);
});
