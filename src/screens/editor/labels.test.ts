import { formatPitchShift, formatTempo } from './labels';

test.each([
  [120, 'Original pitch'],
  [60, '−12 semitones'],
  [105, '−2.3 semitones'],
  [127, '+1 semitone'],
])('a 120 BPM song at %i BPM reads "%s"', (tempoBpm, expectedText) => {
  expect(formatPitchShift({ tempoBpm, baseTempoBpm: 120 })).toBe(expectedText);
});

test('a fractional tempo is shown to a tenth', () => {
  expect(formatTempo(97.2649)).toBe('97.3 BPM');
});
