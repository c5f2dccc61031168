import { ClockEstimator } from './ClockEstimator';

/** Every 10 ms, observes a 48 kHz counter that reads `offset` at time 0, up to 6 ms late. */
function observe(clock, startMs, endMs, offset) {
  for (let timeMs = startMs; timeMs < endMs; timeMs += 10) {
    clock.addObservation(timeMs + (timeMs % 7), offset + timeMs * 48);
  }
}

test('the earliest observation decides', () => {
  const clock = new ClockEstimator();
  observe(clock, 10, 1000, 500);
  expect(clock.estimateFrame(2000)).toBe(96_500);
});

test('a late observation after a stall does not move the estimate', () => {
  const clock = new ClockEstimator();
  observe(clock, 0, 1000, 500);
  clock.addObservation(60_000, 48_500);
  expect(clock.estimateFrame(2000)).toBe(96_500);
});

test('a lasting step backwards is followed within 4 s', () => {
  const clock = new ClockEstimator();
  observe(clock, 0, 5000, 500);
  observe(clock, 5000, 9000, -1548);
  expect(clock.estimateFrame(10_000)).toBe(478_452);
});
