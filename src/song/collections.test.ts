import { matchSubset } from './collections';

test.each([
  { title: 'an empty subset', subset: [], expected: [0, 0, 0] },
  { title: 'an ordered subset', subset: ['a', 'c'], expected: [1, 0, 1] },
  { title: 'an unordered subset', subset: ['c', 'a'], expected: [1, 0, 1] },
  { title: 'a repeated member', subset: ['a', 'a', 'b'], expected: [1, 1, 0] },
  { title: 'an unknown member', subset: ['x', 'b'], expected: [0, 1, 0] },
])('matchSubset matches $title', ({ subset, expected }) => {
  expect([...matchSubset(['a', 'b', 'c'], subset)]).toEqual(expected);
});
