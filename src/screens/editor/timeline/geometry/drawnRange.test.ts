import * as fc from 'fast-check';

import { createDrawnRange, createVisibleRange, getNextDrawnRange } from './drawnRange';
import { MAX_POINTS_PER_BEAT, MIN_POINTS_PER_BEAT, zoomPosition } from './viewRange';

const WIDTH = 280;
const POSITION = { scrollBeat: 100, pointsPerBeat: 16 };
const DRAWN = createDrawnRange(POSITION, WIDTH, 0);

test('the drawn range always covers the view, with a margin of bounded width', () => {
  const beats = fc.double({ min: 0, max: 15_000, noNaN: true });
  const zooms = fc.oneof(
    fc.constant(POSITION.pointsPerBeat),
    fc.double({ min: MIN_POINTS_PER_BEAT, max: MAX_POINTS_PER_BEAT, noNaN: true }),
  );
  fc.assert(
    fc.property(beats, zooms, fc.boolean(), (scrollBeat, pointsPerBeat, isZooming) => {
      const range =
        getNextDrawnRange(DRAWN, { scrollBeat, pointsPerBeat }, WIDTH, isZooming) ?? DRAWN;
      expect(range.startBeat).toBeLessThanOrEqual(scrollBeat);
      expect(range.endBeat).toBeGreaterThanOrEqual(scrollBeat + WIDTH / pointsPerBeat);
      expect((range.endBeat - range.startBeat) * range.pointsPerBeat).toBeLessThan(WIDTH + 1000);
    }),
    { seed: 1 },
  );
});

test.each([8, -8])('a scroll of %d points per frame renders in under 3%% of its frames', (step) => {
  let drawn = DRAWN;
  let renderCount = 0;
  for (let frame = 0; frame < 1000; frame++) {
    const position = { ...POSITION, scrollBeat: 100 + (frame * step) / POSITION.pointsPerBeat };
    const next = getNextDrawnRange(drawn, position, WIDTH, false);
    if (next !== null) renderCount++;
    drawn = next ?? drawn;
  }
  expect(renderCount).toBeLessThan(30);
});

test.each([
  [1.5, false],
  [0.75, false],
  [4, true],
  [0.2, true],
])('during a zoom by %d, the need for a render is %s', (factor, expected) => {
  const zoomed = zoomPosition(POSITION, factor, WIDTH / 2);
  expect(getNextDrawnRange(DRAWN, zoomed, WIDTH, true) !== null).toBe(expected);
});

test('the first range gets the same margin on both sides', () => {
  const firstRange = createVisibleRange(POSITION, WIDTH);
  expect(getNextDrawnRange(firstRange, POSITION, WIDTH, false)).toEqual(DRAWN);
});

test('the end of a zoom renders at the new scale', () => {
  const zoomed = zoomPosition(POSITION, 1.5, WIDTH / 2);
  expect(getNextDrawnRange(DRAWN, zoomed, WIDTH, false).pointsPerBeat).toBe(24);
});
