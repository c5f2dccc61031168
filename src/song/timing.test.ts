import * as fc from 'fast-check';

import {
  convertBeatsToFrames,
  convertBeatsToSeconds,
  convertSecondsToBeats,
  getSemitoneShift,
  isAccentedBeat,
} from './timing';

test('a beat at 120 BPM is 24,000 frames', () => {
  expect(convertBeatsToFrames(1, 120)).toBe(24_000);
});

test('half the rate is an octave lower', () => {
  expect(getSemitoneShift(0.5)).toBe(-12);
});

test.each([
  ['4/4', [0, 4]],
  ['3/4', [0, 3]],
  ['6/8', [0, 3]],
])('%s accents beats %j of the first six', (timeSignature, expectedBeats) => {
  const accentedBeats = [0, 1, 2, 3, 4, 5].filter((beat) => isAccentedBeat(beat, timeSignature));
  expect(accentedBeats).toEqual(expectedBeats);
});

test('a duration of whole beats ends on the frame at which the next beat starts', () => {
  const tempos = fc.integer({ min: 40, max: 240 });
  fc.assert(
    fc.property(tempos, fc.nat(8000), fc.nat(64), (tempoBpm, startBeat, beatCount) => {
      const durationSec = convertBeatsToSeconds(beatCount, tempoBpm);
      const endBeat = startBeat + convertSecondsToBeats(durationSec, tempoBpm);
      expect(convertBeatsToFrames(endBeat, tempoBpm)).toBe(
        convertBeatsToFrames(startBeat + beatCount, tempoBpm),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
