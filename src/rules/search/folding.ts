const NON_ASCII = /[^\t-~]/;
const APOSTROPHES = /['`´‘’ʻʼ′]/g;
// Latin and Greek accents. After a Cyrillic letter the same marks form a different letter (й).
const ACCENTS = /([^\u0300-\u036F\u0400-\u052F])[\u0300-\u036F]+/g;
// Optional Hebrew and Arabic vowel points, and invisible formatting characters.
const IGNORABLE_MARKS =
  /[\u0591-\u05BD\u05C1\u05C2\u064B-\u0652\uFE0F\u00AD\u200B\u200E\u200F]/g;

const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ς: 'σ',
  ё: 'е',
};
const REPLACEABLE_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Reduces `text` to the form in which search compares it. The database stores the result, so a
 * change here needs a migration that folds the stored text again.
 */
export function foldText(text: string): string {
  const withoutApostrophes = text.replace(APOSTROPHES, '');
  if (!NON_ASCII.test(withoutApostrophes)) {
    return withoutApostrophes.toLowerCase();
  }
  return withoutApostrophes
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '$1')
    .replace(IGNORABLE_MARKS, '')
    .normalize('NFC')
    .replace(REPLACEABLE_LETTERS, letter => LETTER_REPLACEMENTS[letter]);
}

/** Returns the distinct folded words of `query`. */
export function splitQueryWords(query: string): string[] {
  return [...new Set(foldText(query).split(/[\s\0]+/))].filter(
    word => word !== '',
  );
}

export function containsAllWords(foldedText: string, words: string[]): boolean {
  return words.every(word => foldedText.includes(word));
}
