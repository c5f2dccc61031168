import { getWaveformTiles } from './waveformTiles';

/** Each part is [originX, startX, endX]. Returns [tileIndex, firstBarIndex, barCount] per run. */
function getRuns(...parts) {
  const tiles = getWaveformTiles(
    parts.map(([originX, startX, endX]) => ({ originX, startX, endX })),
  );
  return [...tiles].flatMap(([tileIndex, runs]) =>
    runs.map((run) => [tileIndex, run.firstBarIndex, run.barCount]),
  );
}

test('the bars of a short clip fit inside it', () => {
  expect(getRuns([0, 0, 100])).toEqual([[0, 0, 33]]);
});

test('a clip narrower than a bar has no bars', () => {
  expect(getRuns([0, 0, 2])).toEqual([]);
});

test('only the requested part of a long clip is drawn', () => {
  expect(getRuns([0, 3900, 4254])).toEqual([
    [10, 1300, 108],
    [11, 1408, 10],
  ]);
});

test('short clips share a tile', () => {
  expect(getRuns([10, 10, 40], [41, 41, 71])).toEqual([
    [0, 0, 10],
    [0, 0, 10],
  ]);
});

test('a bar on the boundary of two tiles is drawn once', () => {
  expect(getRuns([370.5, 370.5, 400.5])).toEqual([
    [0, 0, 5],
    [1, 5, 5],
  ]);
});

test('a part whose first bar lies in the next tile adds no empty tile', () => {
  expect(getRuns([1, 383, 400])).toEqual([[1, 128, 5]]);
});
