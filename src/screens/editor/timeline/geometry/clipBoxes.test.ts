import { findLaneGaps, getExposedRanges, getLayeredClips } from './clipBoxes';

const RANGE = { startBeat: 0, endBeat: 32 };

/** Each box is [startBeat, endBeat, laneIndex]. */
function getLayerIndexes(...boxes) {
  const clips = boxes.map(([startBeat, endBeat, laneIndex = 0]) => ({
    startBeat,
    endBeat,
    laneIndex,
  }));
  return getLayeredClips(clips, RANGE).map((clip) => clip.layerIndex);
}

test('each overlapping clip is one layer higher', () => {
  expect(getLayerIndexes([0, 8], [0, 8], [4, 6])).toEqual([0, 1, 2]);
});

test('clips that abut within a rounding error share a layer', () => {
  expect(getLayerIndexes([0, 4.0000001], [4, 8])).toEqual([0, 0]);
});

test('a clip over two neighbors is the second layer', () => {
  expect(getLayerIndexes([0, 4], [4, 8], [0, 8])).toEqual([0, 0, 1]);
});

test('clips that overlap only their neighbors stay on the second layer', () => {
  expect(getLayerIndexes([0, 6], [4, 10], [8, 14])).toEqual([0, 1, 1]);
});

test('a clip keeps its layer when the clip under it is outside the range', () => {
  expect(getLayerIndexes([36, 40], [30, 38])).toEqual([1]);
});

test('clips in different lanes do not overlap', () => {
  expect(getLayerIndexes([0, 8, 0], [0, 8, 5])).toEqual([0, 0]);
});

test('clips outside the range are left out', () => {
  expect(getLayerIndexes([40, 48], [30, 34])).toEqual([0]);
});

test('a clip is exposed up to the first clip over it', () => {
  const clips = [0, 6, 3].map((startBeat) => ({ startBeat, endBeat: startBeat + 8, laneIndex: 0 }));
  expect(getLayeredClips(clips, RANGE)[0].exposedEndBeat).toBe(3);
});

describe('getExposedRanges', () => {
  test('a cover in the middle leaves both ends', () => {
    expect(getExposedRanges(RANGE, [{ startBeat: 8, endBeat: 12 }])).toEqual([
      { startBeat: 0, endBeat: 8 },
      { startBeat: 12, endBeat: 32 },
    ]);
  });

  test('a cover of the whole range leaves nothing', () => {
    expect(getExposedRanges(RANGE, [RANGE])).toEqual([]);
  });
});

describe('findLaneGaps', () => {
  test('a lane without clips is one gap', () => {
    expect(findLaneGaps([], 4)[0]).toEqual([{ startBeat: -Infinity, endBeat: Infinity }]);
  });

  test('gaps shorter than minBeatCount are left out', () => {
    const clips = [
      { laneIndex: 1, startBeat: 20, endBeat: 24 },
      { laneIndex: 1, startBeat: 0, endBeat: 8 },
      { laneIndex: 1, startBeat: 10, endBeat: 12 },
    ];
    expect(findLaneGaps(clips, 4)[1]).toEqual([
      { startBeat: -Infinity, endBeat: 0 },
      { startBeat: 12, endBeat: 20 },
      { startBeat: 24, endBeat: Infinity },
    ]);
  });

  test('a clip inside a longer one opens no gap', () => {
    const clips = [
      { laneIndex: 0, startBeat: 0, endBeat: 16 },
      { laneIndex: 0, startBeat: 2, endBeat: 4 },
    ];
    expect(findLaneGaps(clips, 4)[0].at(-1)).toEqual({ startBeat: 16, endBeat: Infinity });
  });
});
