import type { RandomSource } from '../randomSource';

// index.js installs this global by importing react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export const randomSource: RandomSource = {
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
};
