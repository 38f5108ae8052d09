import type { RandomSource } from '../platform/randomSource';

export function createRandomHex(
  random: RandomSource,
  byteCount: number,
): string {
  return Array.from(random.getRandomBytes(byteCount), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** Returns a version 4 UUID. */
export function createUuid(random: RandomSource): string {
  const hex = createRandomHex(random, 16);
  const variant = '89ab'[parseInt(hex[16], 16) % 4];
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    variant + hex.slice(17, 20),
    hex.slice(20),
  ].join('-');
}
