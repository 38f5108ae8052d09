import {
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';

import type { Archive } from '../../src/platform/archive';

const AES_256_STRENGTH = 3;

/** The byte-level file access that a native library has, and app code does not. */
export interface ByteStore {
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns paths relative to `directory`. */
  listFilesRecursively(directory: string): Promise<string[]>;
}

function isPasswordError(error: unknown): boolean {
  return (
    error instanceof Error &&
    [ERR_ENCRYPTED, ERR_INVALID_PASSWORD].includes(error.message)
  );
}

export function createZipArchive(store: ByteStore): Archive {
  const readEntries = async (zipPath: string) =>
    new ZipReader(new Uint8ArrayReader(await store.readBytes(zipPath)), {
      useWebWorkers: false,
    }).getEntries();

  return {
    async createZip(sourceDirectory, zipPath, { password, onProgress }) {
      const writer = new ZipWriter(new Uint8ArrayWriter(), {
        useWebWorkers: false,
        password: password ?? undefined,
        encryptionStrength: AES_256_STRENGTH,
      });
      const relativePaths = await store.listFilesRecursively(sourceDirectory);
      for (const [index, relativePath] of relativePaths.entries()) {
        await writer.add(
          relativePath,
          new Uint8ArrayReader(
            await store.readBytes(`${sourceDirectory}/${relativePath}`),
          ),
        );
        onProgress((index + 1) / relativePaths.length);
      }
      await store.writeBytes(zipPath, await writer.close());
    },

    async listEntries(zipPath) {
      const entries = await readEntries(zipPath);
      return entries.map(entry => ({
        path: entry.filename,
        size: entry.uncompressedSize,
        isDirectory: entry.directory,
        isEncrypted: entry.encrypted,
      }));
    },

    async extractEntries(
      zipPath,
      outputDirectory,
      entryPaths,
      { password, onProgress },
    ) {
      if (entryPaths.length === 0) {
        throw new Error('entryPaths must not be empty');
      }
      const entries = (await readEntries(zipPath)).filter(({ filename }) =>
        entryPaths.some(
          path => filename === path || filename.startsWith(`${path}/`),
        ),
      );
      try {
        for (const [index, entry] of entries.entries()) {
          if (entry.filename.split('/').includes('..')) {
            throw new Error(
              `Entry ${entry.filename} is outside outputDirectory`,
            );
          }
          if (!entry.directory) {
            const bytes = await entry.getData(new Uint8ArrayWriter(), {
              password: password ?? undefined,
              checkSignature: true,
            });
            await store.writeBytes(
              `${outputDirectory}/${entry.filename}`,
              bytes,
            );
          }
          onProgress((index + 1) / entries.length);
        }
        return 'extracted';
      } catch (error) {
        if (isPasswordError(error)) {
          return 'wrongPassword';
        }
        throw error;
      }
    },
  };
}
