import { snapToStep } from './snapToStep';

const RANGE = { min: 0, max: 1.5, step: 0.1 };

test('a value snaps to an exact decimal step', () => {
  expect(snapToStep(0.31, RANGE)).toBe(0.3);
});

test('a value outside the range snaps to its limit', () => {
  expect([snapToStep(-1, RANGE), snapToStep(2, RANGE)]).toEqual([0, 1.5]);
});

test('a small negative value snaps to positive zero', () => {
  expect(snapToStep(-0.2, { min: -200, max: 200, step: 1 })).toBe(0);
});
