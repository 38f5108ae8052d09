import { compareStrings } from './text';

const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;
// One emoji: a flag, or a base with its modifiers, tags and zero-width-joined parts.
const FIRST_SYMBOL =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D\S)*/u;
const HONORIFIC = /^(mr|mrs|ms|mx|miss|dr|prof|aunt|auntie|uncle|cousin)\.?$/i;

const nameCollator = new Intl.Collator();

export function isHonorific(word: string): boolean {
  return HONORIFIC.test(word);
}

function listNameWords(name: string): string[] {
  return name.split(/\s+/).filter(word => FIRST_LETTER.test(word));
}

/** Returns the first letters of the first and last word, or the first emoji if there is no word. */
export function getInitials(name: string): string {
  const words = listNameWords(name);
  if (words.length === 0) {
    return name.match(FIRST_SYMBOL)?.[0] ?? '';
  }
  const outerWords =
    words.length === 1 ? words : [words[0], words[words.length - 1]];
  return outerWords
    .map(word => word.match(FIRST_LETTER)?.[0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return listNameWords(name).find(word => !isHonorific(word)) ?? name;
}

/** Returns a copy of `people` in the locale's collation order. */
export function sortByName<Person extends { id: string; name: string }>(
  people: Person[],
): Person[] {
  return [...people].sort(
    (left, right) =>
      nameCollator.compare(left.name, right.name) ||
      compareStrings(left.id, right.id),
  );
}

/** Returns the text that a search for a person's name looks in. */
export function joinNameAndNickname({
  name,
  nickname,
}: {
  name: string;
  nickname: string | null;
}): string {
  return `${name} ${nickname ?? ''}`;
}
