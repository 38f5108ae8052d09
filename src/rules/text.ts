const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function formatOrdinal(count: number): string {
  const isTeen = count % 100 >= 11 && count % 100 <= 13;
  return `${count}${isTeen ? 'th' : ORDINAL_SUFFIXES[count % 10] ?? 'th'}`;
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts code points, so that a character outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Compares by code unit. Use it for days, times and ids, not for names. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Returns a stable, non-cryptographic hash below 2^45. */
export function hashText(text: string): number {
  const MODULUS = 2 ** 45 - 55;
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 131 + text.charCodeAt(index)) % MODULUS;
  }
  return hash;
}
