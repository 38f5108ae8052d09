// Shorter words are one edit away from too many names.
const MIN_TYPO_WORD_LENGTH = 3;

/** True if at most one insertion, deletion, substitution or adjacent swap separates the words. */
function isWithinOneEdit(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < left.length && left[index] === right[index]) {
    index += 1;
  }
  const isSwap =
    left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1) ||
    (isSwap && left.slice(index + 2) === right.slice(index + 2))
  );
}

/** True if `foldedName` contains all `words` but one, which is one edit from a part of the name. */
export function matchesNameWithTypo(
  foldedName: string,
  words: string[],
): boolean {
  const missingWords = words.filter(word => !foldedName.includes(word));
  if (
    missingWords.length !== 1 ||
    missingWords[0].length < MIN_TYPO_WORD_LENGTH
  ) {
    return false;
  }
  const nameParts = foldedName.split(' ');
  if (foldedName.includes('-')) {
    nameParts.push(...foldedName.split(/[ -]/));
  }
  return nameParts.some(namePart => isWithinOneEdit(missingWords[0], namePart));
}
