import { searchSongs } from './searchSongs';

const SONGS = ['Café Waltz', 'Porch Groove', 'Idea (2)'].map((name) => ({ name }));

test.each([
  ['part of a word, ignoring case', 'ORCH', ['Porch Groove']],
  ['a word without its accent', 'cafe', ['Café Waltz']],
  ['words in any order', 'groove  porch', ['Porch Groove']],
  ['punctuation literally', '(2', ['Idea (2)']],
  ['nothing if one word is absent', 'porch waltz', []],
  ['every song for a blank query', '  ', ['Café Waltz', 'Porch Groove', 'Idea (2)']],
])('search matches %s', (_description, query, expectedNames) => {
  expect(searchSongs(SONGS, query).map(({ name }) => name)).toEqual(expectedNames);
});
