import { getRangeFrame, OFFSCREEN_MARGIN } from './rangeFrame';

const VIEW_WIDTH = 300;
const CUT_WIDTH = VIEW_WIDTH + 2 * OFFSCREEN_MARGIN;

function getFrame(startBeat, endBeat, scrollBeat) {
  return getRangeFrame({ startBeat, endBeat }, { scrollBeat, pointsPerBeat: 10 }, VIEW_WIDTH);
}

test('a short range keeps its width as it leaves the view', () => {
  expect(getFrame(4, 20, 0)).toEqual({ x: 40, width: 160 });
  expect(getFrame(4, 20, 18)).toEqual({ x: -140, width: 160 });
});

test('a long range is cut after a start that is in view', () => {
  expect(getFrame(4, 400, 0)).toEqual({ x: 40, width: CUT_WIDTH });
});

test('a long range is cut before an end that is in view', () => {
  expect(getFrame(4, 400, 390)).toEqual({ x: 100 - CUT_WIDTH, width: CUT_WIDTH });
});

test('a long range covers the view between its edges', () => {
  expect(getFrame(4, 400, 200)).toEqual({ x: -OFFSCREEN_MARGIN, width: CUT_WIDTH });
});

test.each([
  [0, VIEW_WIDTH + OFFSCREEN_MARGIN],
  [900, -OFFSCREEN_MARGIN],
])('a range that is out of view at scrollBeat %d is empty at x = %d', (scrollBeat, x) => {
  expect(getFrame(100, 400, scrollBeat)).toEqual({ x, width: 0 });
});
