import { collapseWhitespace } from '../text';
import { foldText } from './folding';

const LEADING_CHARACTER_COUNT = 28;
const TRAILING_CHARACTER_COUNT = 120;

export interface Snippet {
  prefix: string;
  match: string;
  suffix: string;
}

/** Folding changes lengths, so a binary search maps an offset in folded text back to the original. */
function countSourceCharacters(
  characters: string[],
  foldedLength: number,
): number {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldText(characters.slice(0, middle).join('')).length < foldedLength) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the part of `text` around the first occurrence of `foldedWord`. */
export function buildSnippet(text: string, foldedWord: string): Snippet {
  const singleLine = collapseWhitespace(text);
  const foldedIndex = foldText(singleLine).indexOf(foldedWord);
  const characters = Array.from(singleLine);
  const isFound = foldedIndex >= 0;
  const startIndex = isFound
    ? countSourceCharacters(characters, foldedIndex + 1) - 1
    : 0;
  const endIndex = isFound
    ? countSourceCharacters(characters, foldedIndex + foldedWord.length)
    : 0;

  const prefixIndex = Math.max(0, startIndex - LEADING_CHARACTER_COUNT);
  const prefix = characters.slice(prefixIndex, startIndex).join('');
  return {
    prefix:
      prefixIndex > 0 ? `…${prefix.slice(prefix.indexOf(' ') + 1)}` : prefix,
    match: characters.slice(startIndex, endIndex).join(''),
    suffix: characters
      .slice(endIndex, endIndex + TRAILING_CHARACTER_COUNT)
      .join(''),
  };
}
