import {
  fitRange,
  getScrollLimits,
  isRangeFitted,
  MAX_POINTS_PER_BEAT,
  MIN_POINTS_PER_BEAT,
  START_PADDING,
  zoomPosition,
} from './viewRange';

const WIDTH = 296;
const FOUR_BARS = { startBeat: 0, endBeat: 16 };
const POSITION = { scrollBeat: 100, pointsPerBeat: 16 };

describe('fitRange', () => {
  test('fills the view between its paddings', () => {
    expect(fitRange(FOUR_BARS, WIDTH)).toEqual({ scrollBeat: -0.5, pointsPerBeat: 16 });
  });

  test('shows at least four beats', () => {
    expect(fitRange({ startBeat: 0, endBeat: 1 }, WIDTH).pointsPerBeat).toBe(64);
  });

  test('stops at the zoom-out limit', () => {
    expect(fitRange({ startBeat: 0, endBeat: 3600 }, WIDTH).pointsPerBeat).toBe(
      MIN_POINTS_PER_BEAT,
    );
  });
});

test.each([
  ['one bar shorter', { startBeat: 0, endBeat: 12 }, true],
  ['a quarter as long', { startBeat: 0, endBeat: 4 }, false],
  ['partly out of view', { startBeat: 4, endBeat: 20 }, false],
])('isRangeFitted for a range that is %s', (_, range, expected) => {
  expect(isRangeFitted(range, fitRange(FOUR_BARS, WIDTH), WIDTH)).toBe(expected);
});

describe('zoomPosition', () => {
  test('keeps the beat under the fingers in place', () => {
    expect(zoomPosition(POSITION, 2, 160)).toEqual({ scrollBeat: 105, pointsPerBeat: 32 });
  });

  test('stops at the zoom-in limit', () => {
    expect(zoomPosition(POSITION, 1000, 0).pointsPerBeat).toBe(MAX_POINTS_PER_BEAT);
  });

  test('shows only the padding before beat 0', () => {
    const position = zoomPosition({ scrollBeat: 0, pointsPerBeat: 16 }, 0.5, 200);
    expect(position.scrollBeat * position.pointsPerBeat).toBe(-START_PADDING);
  });
});

test('the view cannot scroll when its content is shorter than a quarter of it', () => {
  expect(getScrollLimits(4, WIDTH, 8)).toEqual([-2, -2]);
});
