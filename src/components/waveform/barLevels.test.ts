import { FRAMES_PER_PEAK } from '@/audio/peaks/peaks';
import { SAMPLE_RATE } from '@/song/timing';

import { getBarLevels } from './barLevels';

const PEAK_SEC = FRAMES_PER_PEAK / SAMPLE_RATE;
const PEAKS = Uint8Array.of(10, 20, 30, 40, 50, 60);

/** Returns the levels as peak bytes. Offsets and lengths are in peaks. */
function getLevelBytes({
  offset = 0,
  length = 6,
  start = 0,
  peaksPerBar = 1,
  barCount = length,
  ...span
}) {
  const levels = getBarLevels(
    PEAKS,
    {
      offsetSec: offset * PEAK_SEC,
      durationSec: length * PEAK_SEC,
      reversed: false,
      gain: 1,
      ...span,
    },
    { startSec: start * PEAK_SEC, secondsPerBar: peaksPerBar * PEAK_SEC, barCount },
  );
  return Array.from(levels, (level) => Math.round(level * 255));
}

test('a bar has the largest peak under it', () => {
  expect(getLevelBytes({ peaksPerBar: 2, barCount: 3 })).toEqual([20, 40, 60]);
});

test('a trimmed clip starts at its offset', () => {
  expect(getLevelBytes({ offset: 2, length: 3 })).toEqual([30, 40, 50]);
});

test('a reversed clip shows the same span backwards', () => {
  expect(getLevelBytes({ offset: 2, length: 3, reversed: true })).toEqual([50, 40, 30]);
});

test('gain scales the levels', () => {
  expect(getLevelBytes({ length: 2, gain: 0.5 })).toEqual([5, 10]);
});

test('bars before the clip show the audio that was trimmed off', () => {
  expect(getLevelBytes({ offset: 2, length: 3, start: -2, barCount: 2 })).toEqual([10, 20]);
});

test('bars outside the file are silent', () => {
  expect(getLevelBytes({ start: -1, barCount: 8 })).toEqual([0, 10, 20, 30, 40, 50, 60, 0]);
});

test('bars that are narrower than a peak repeat it', () => {
  expect(getLevelBytes({ peaksPerBar: 0.5, barCount: 4 })).toEqual([10, 10, 20, 20]);
});
