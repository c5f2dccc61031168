import { createBarPath } from './barPath';

test('a full-scale bar fills the height, including its round caps', () => {
  expect(createBarPath([1], 30)).toBe('M1.5 1v28');
});

test('bars are 3 points apart', () => {
  expect(createBarPath([1, 1], 30)).toBe('M1.5 1v28M4.5 1v28');
});

test('a row can start below the top of its image', () => {
  expect(createBarPath([1], 30, 24)).toBe('M1.5 25v28');
});

test('a row can start right of the edge of its image', () => {
  expect(createBarPath([1], 30, 0, 40)).toBe('M41.5 1v28');
});

test('silence is a dot on the center line', () => {
  expect(createBarPath([0], 30)).toBe('M1.5 14.75v0.5');
});

test('a level above full scale is no taller than full scale', () => {
  expect(createBarPath([2], 30)).toBe(createBarPath([1], 30));
});

test('a quiet level is drawn taller than its linear share', () => {
  expect(createBarPath([0.1], 102)).toBe('M1.5 41.5v19');
});
