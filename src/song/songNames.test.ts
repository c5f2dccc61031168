import { createCopyName, createDefaultSongName } from './songNames';

test.each([
  [[], 'Song 1'],
  [['Idea'], 'Song 2'],
  [['Song 3', 'Song 4'], 'Song 5'],
])('the default name beside %j is %s', (usedNames, expectedName) => {
  expect(createDefaultSongName(usedNames)).toBe(expectedName);
});

test.each([
  [['Idea'], 'Idea copy'],
  [['Idea', 'Idea copy'], 'Idea copy 2'],
])('the copy of Idea beside %j is %s', (usedNames, expectedName) => {
  expect(createCopyName('Idea', usedNames)).toBe(expectedName);
});

test('the copy of a long name is cut between characters to stay within the limit', () => {
  expect(createCopyName('🇧🇷'.repeat(60), [])).toBe(`${'🇧🇷'.repeat(55)} copy`);
});
