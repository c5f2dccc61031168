import { formatDuration } from './formatDuration';

test.each([
  [0, '0:00'],
  [0.25, '0:01'],
  [8, '0:08'],
  [59.6, '1:00'],
  [108, '1:48'],
  [3605, '1:00:05'],
])('%d seconds are formatted as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
