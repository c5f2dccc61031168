import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NAME_LENGTH } from './model';

function findUnusedName(
  usedNames: readonly string[],
  firstNumber: number,
  formatName: (number: number) => string,
): string {
  const usedNameSet = new Set(usedNames);
  let number = firstNumber;
  while (usedNameSet.has(formatName(number))) number++;
  return formatName(number);
}

export function createDefaultSongName(usedNames: readonly string[]): string {
  return findUnusedName(usedNames, usedNames.length + 1, (number) => `Song ${number}`);
}

/** "Idea copy", then "Idea copy 2". A long `name` is shortened to make room for the suffix. */
export function createCopyName(name: string, usedNames: readonly string[]): string {
  const graphemes = [...splitGraphemes(name)];
  return findUnusedName(usedNames, 1, (number) => {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const prefix = graphemes.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    return prefix.trimEnd() + suffix;
  });
}
