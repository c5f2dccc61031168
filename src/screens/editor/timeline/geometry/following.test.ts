import { getFollowingPosition } from './following';
import { fitRange } from './viewRange';

const WIDTH = 296;
/** Shows beats -0.5 to 18. */
const POSITION = fitRange({ startBeat: 0, endBeat: 16 }, WIDTH);

function followStep(step) {
  return getFollowingPosition(POSITION, WIDTH, {
    restingRange: null,
    firstLoopStartBeat: null,
    ...step,
  });
}

test('the view stays while the playhead is in it', () => {
  expect(followStep({ previousBeat: 10, beat: 11 })).toBeNull();
});

test('the view pages when the playhead leaves it', () => {
  expect(followStep({ previousBeat: 18, beat: 19 })).toEqual({
    scrollBeat: 18.5,
    pointsPerBeat: 16,
  });
});

test('a view that the user scrolled away from the playhead stays', () => {
  expect(followStep({ previousBeat: 40, beat: 41 })).toBeNull();
});

test('a view that is zoomed in on part of the loop stays', () => {
  const restingRange = { startBeat: 0, endBeat: 32 };
  expect(followStep({ previousBeat: 18, beat: 19, restingRange })).toBeNull();
});

test('the view pages through a loop that is too long to fit', () => {
  const restingRange = { startBeat: 0, endBeat: 1000 };
  expect(followStep({ previousBeat: 18, beat: 19, restingRange }).scrollBeat).toBe(18.5);
});

test('the view fits the loop when the playhead jumps into it', () => {
  const restingRange = { startBeat: 32, endBeat: 40 };
  expect(followStep({ previousBeat: 4, beat: 32, restingRange })).toEqual(
    fitRange(restingRange, WIDTH),
  );
});

test('the view zooms out to keep a growing first loop whole', () => {
  expect(followStep({ previousBeat: 18, beat: 19, firstLoopStartBeat: 0 })).toEqual(
    fitRange({ startBeat: 0, endBeat: 38 }, WIDTH),
  );
});
