import { getGridLines } from './gridLines';

function getBeats(lines) {
  return lines.map((line) => line.beat);
}

test.each([
  ['4/4', [0, 4, 8, 12]],
  ['3/4', [0, 3, 6, 9, 12]],
  ['6/8', [0, 6, 12]],
])('%s has bar lines at %j', (timeSignature, expectedBeats) => {
  const lines = getGridLines({ startBeat: 0, endBeat: 12, pointsPerBeat: 16 }, timeSignature);
  expect(getBeats(lines.filter((line) => line.isBarLine))).toEqual(expectedBeats);
});

test('there is a line per beat, and none before beat 0', () => {
  const lines = getGridLines({ startBeat: -3, endBeat: 3.5, pointsPerBeat: 16 }, '4/4');
  expect(getBeats(lines)).toEqual([0, 1, 2, 3]);
});

test('6/8 keeps its two pulses per bar when eighth notes do not fit', () => {
  const lines = getGridLines({ startBeat: 0, endBeat: 9, pointsPerBeat: 5 }, '6/8');
  expect(getBeats(lines)).toEqual([0, 3, 6, 9]);
});

test('zoomed out, only every fourth bar has a number', () => {
  const lines = getGridLines({ startBeat: 10, endBeat: 50, pointsPerBeat: 2.5 }, '4/4');
  expect(lines.flatMap((line) => line.barNumber ?? [])).toEqual([5, 9, 13]);
});
