import {
  describeClip,
  describeLoopLength,
  describePosition,
  listClipDetails,
} from './descriptions';

test.each([
  [0, 4, 'bar 1 beat 1'],
  [7, 3, 'bar 3 beat 2'],
  [5.5, 4, 'bar 2 beat 2.5'],
  [3.9999999, 4, 'bar 2 beat 1'],
])('beat %d with %d beats per bar is "%s"', (beat, beatsPerBar, expected) => {
  expect(describePosition(beat, beatsPerBar)).toBe(expected);
});

test.each([
  [16, '4 bars'],
  [4, '1 bar'],
  [1, '1 beat'],
  [6.537, '6.5 beats'],
])('a loop of %d beats in 4/4 is "%s"', (beatCount, expected) => {
  expect(describeLoopLength(beatCount, 4)).toBe(expected);
});

test('a clip is named by its track, position and length', () => {
  expect(describeClip('Track 1', { startBeat: 0, endBeat: 8 }, 4)).toBe(
    'Clip on Track 1, bar 1 beat 1, 8 beats',
  );
});

test('a plain clip has no details', () => {
  const condition = { layerIndex: 0, isMissing: false, isAudible: true };
  expect(listClipDetails({ reversed: false, gain: 1 }, condition)).toEqual([]);
});

test('each state of a clip has a word, so that none depends on color', () => {
  const condition = { layerIndex: 1, isMissing: true, isAudible: false };
  expect(listClipDetails({ reversed: true, gain: 0.5 }, condition)).toEqual([
    'audio missing',
    'layer 2',
    'reversed',
    '50%',
    'muted',
  ]);
});
