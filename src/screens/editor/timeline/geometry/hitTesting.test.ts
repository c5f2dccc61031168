import {
  classifyLaneDrag,
  findClipIdsAt,
  findClipIdsInArea,
  findRangePart,
  findSelectionHit,
  getTapSelection,
} from './hitTesting';

/** At this scale a handle reaches 2 beats to each side. */
const POINTS_PER_BEAT = 11;

function createClip(id, laneIndex, startBeat, endBeat) {
  return { clip: { id }, laneIndex, startBeat, endBeat };
}

const LOWER = createClip('lower', 0, 0, 12);
const UPPER = createClip('upper', 0, 4, 8);
const NEXT = createClip('next', 0, 12, 24);
const BELOW = createClip('below', 1, 0, 4);
const CLIPS = [LOWER, UPPER, NEXT, BELOW];

describe('findRangePart', () => {
  test.each([
    [9.9, null],
    [10.1, 'start'],
    [13.9, 'start'],
    [18, 'body'],
    [25.9, 'end'],
    [26.1, null],
  ])('beat %d of the range 12 to 24 is %s', (beat, expected) => {
    expect(findRangePart(NEXT, beat, POINTS_PER_BEAT)).toBe(expected);
  });

  test('the middle of a very short range is its body', () => {
    expect(findRangePart({ startBeat: 0, endBeat: 1 }, 0.5, POINTS_PER_BEAT)).toBe('body');
  });
});

describe('findSelectionHit', () => {
  test("the clip under the finger wins over its neighbor's handle", () => {
    const hit = findSelectionHit([LOWER, NEXT], { beat: 11.5, lane: 0.5 }, POINTS_PER_BEAT);
    expect(hit).toEqual({ box: LOWER, part: 'end' });
  });

  test('a clip in another lane is not hit', () => {
    expect(findSelectionHit([LOWER], { beat: 6, lane: 1.1 }, POINTS_PER_BEAT)).toBeNull();
  });
});

describe('findClipIdsAt', () => {
  test('lists overlapping clips from the top', () => {
    expect(findClipIdsAt(CLIPS, { beat: 5, lane: 0.5 }, POINTS_PER_BEAT)).toEqual([
      'upper',
      'lower',
    ]);
  });

  test('does not include the neighbor of the clip that is hit', () => {
    expect(findClipIdsAt(CLIPS, { beat: 11.9, lane: 0.5 }, POINTS_PER_BEAT)).toEqual(['lower']);
  });

  test('finds a clip that a tap just missed', () => {
    expect(findClipIdsAt(CLIPS, { beat: 4.2, lane: 1.5 }, POINTS_PER_BEAT)).toEqual(['below']);
  });
});

test.each([
  ['selects the top clip', ['upper', 'lower'], [], ['upper']],
  ['goes on to the clip under the selected one', ['upper', 'lower'], ['upper'], ['lower']],
  ['returns to the top after the bottom clip', ['upper', 'lower'], ['lower'], ['upper']],
  ['reduces a multi-selection to the top clip', ['upper', 'lower'], ['upper', 'next'], ['upper']],
  ['on empty space clears the selection', [], ['upper'], []],
])('a tap %s', (_, hitIds, selectedIds, expectedIds) => {
  expect(getTapSelection(hitIds, selectedIds)).toEqual(expectedIds);
});

describe('findClipIdsInArea', () => {
  test('finds the clips that it touches, in either drag direction', () => {
    const ids = findClipIdsInArea(CLIPS, { beat: 5, lane: 1.2 }, { beat: 3, lane: 0.8 });
    expect(ids).toEqual(['lower', 'upper', 'below']);
  });

  test('an exactly vertical drag finds the clips that it crosses', () => {
    const ids = findClipIdsInArea(CLIPS, { beat: 2, lane: 0.5 }, { beat: 2, lane: 3 });
    expect(ids).toEqual(['lower', 'below']);
  });
});

describe('classifyLaneDrag', () => {
  const start = {
    from: { beat: 11, lane: 0.5 },
    hit: null,
    isVertical: false,
    isAfterLongPress: false,
  };
  const edgeHit = { box: LOWER, part: 'end' };

  test.each([
    ['a horizontal drag scrolls', {}, { kind: 'scroll' }],
    ['a vertical drag selects an area', { isVertical: true }, { kind: 'area' }],
    ['a drag after a long press selects an area', { isAfterLongPress: true }, { kind: 'area' }],
    ['a horizontal drag of an edge trims', { hit: edgeHit }, { hit: { part: 'end' } }],
    [
      'a vertical drag of an edge moves',
      { hit: edgeHit, isVertical: true },
      { hit: { part: 'body' } },
    ],
    [
      'a vertical drag just outside an edge selects an area',
      { hit: edgeHit, isVertical: true, from: { beat: 13, lane: 0.5 } },
      { kind: 'area' },
    ],
  ])('%s', (_, changes, expected) => {
    expect(classifyLaneDrag({ ...start, ...changes })).toMatchObject(expected);
  });
});
