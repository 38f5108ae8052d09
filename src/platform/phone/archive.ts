import {
  BEST_SPEED,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';

import type { Archive, ArchiveOptions } from '../archive';
import { hasNativeErrorCode } from './errorCode';

// Most bytes are photos, which a higher level would not shrink.
const COMPRESSION_LEVEL = BEST_SPEED;

/** The library has one global progress event, so operations must not overlap. */
async function runWithProgress(
  onProgress: ArchiveOptions['onProgress'],
  operation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(event => onProgress(event.progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archive: Archive = {
  createZip(sourceDirectory, zipPath, { password, onProgress }) {
    return runWithProgress(onProgress, () =>
      password === null
        ? zip(sourceDirectory, zipPath, COMPRESSION_LEVEL)
        : zipWithPassword(
            sourceDirectory,
            zipPath,
            password,
            EncryptionMethods.AES_256,
            COMPRESSION_LEVEL,
          ),
    );
  },

  listEntries: zipPath => listContents(zipPath),

  async extractEntries(zipPath, outputDirectory, entryPaths, options) {
    const { password, onProgress } = options;
    try {
      await runWithProgress(onProgress, () =>
        password === null
          ? unzip(zipPath, outputDirectory, entryPaths)
          : unzipWithPassword(zipPath, outputDirectory, password, entryPaths),
      );
      return 'extracted';
    } catch (error) {
      if (hasNativeErrorCode(error, ErrorCodes.WRONG_PASSWORD)) {
        return 'wrongPassword';
      }
      throw error;
    }
  },
};
