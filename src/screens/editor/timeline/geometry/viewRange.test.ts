import * as fc from 'fast-check';

import {
  canStretchDrawnRange,
  fitRange,
  getDrawnRange,
  getScrollLimits,
  isRangeFitted,
  MAX_POINTS_PER_BEAT,
  MIN_POINTS_PER_BEAT,
  START_PADDING,
  zoomPosition,
} from './viewRange';

const WIDTH = 280;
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

describe('getDrawnRange', () => {
  test('covers the view with a margin of bounded width', () => {
    const beats = fc.double({ min: 0, max: 15_000, noNaN: true });
    const zooms = fc.double({ min: MIN_POINTS_PER_BEAT, max: MAX_POINTS_PER_BEAT, noNaN: true });
    fc.assert(
      fc.property(beats, zooms, (scrollBeat, pointsPerBeat) => {
        const { startBeat, endBeat } = getDrawnRange({ scrollBeat, pointsPerBeat }, WIDTH);
        expect(startBeat).toBeLessThan(scrollBeat);
        expect(endBeat).toBeGreaterThan(scrollBeat + WIDTH / pointsPerBeat);
        expect((endBeat - startBeat) * pointsPerBeat).toBeLessThan(WIDTH + 1000);
      }),
      { seed: 1 },
    );
  });

  test('stays the same over a short scroll', () => {
    const scrolled = { ...POSITION, scrollBeat: 101 };
    expect(getDrawnRange(scrolled, WIDTH)).toEqual(getDrawnRange(POSITION, WIDTH));
  });
});

test.each([
  [1.5, true],
  [0.75, true],
  [4, false],
  [0.2, false],
])('canStretchDrawnRange after a zoom by %d is %s', (factor, expected) => {
  const zoomed = zoomPosition(POSITION, factor, WIDTH / 2);
  expect(canStretchDrawnRange(getDrawnRange(POSITION, WIDTH), zoomed, WIDTH)).toBe(expected);
});
