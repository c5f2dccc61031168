import { getWaveformSegments } from './waveformSegments';

test('a short clip is one segment whose bars fit inside it', () => {
  expect(getWaveformSegments(0, 100)).toEqual([{ startX: 0, barCount: 33 }]);
});

test('a clip narrower than a bar has no segment', () => {
  expect(getWaveformSegments(0, 2)).toEqual([]);
});

test('only the segments in the requested part of a long clip are drawn', () => {
  expect(getWaveformSegments(3900, 4254)).toEqual([
    { startX: 3840, barCount: 128 },
    { startX: 4224, barCount: 10 },
  ]);
});
