import { Platform } from 'react-native';

import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
} from 'react-native-fs';

import type { FileSystem } from '../fileSystem';
import { toFileUri } from './fileUri';

// A multiple of 3, so that no chunk but the last ends in base64 padding.
const READ_CHUNK_BYTES = 3 * 1024 * 1024;

/** Android's `readFile` holds about four times the file's size on the Java heap. */
async function readInChunks(path: string): Promise<string> {
  const { size } = await stat(path);
  const chunks: string[] = [];
  for (let offset = 0; offset < size; offset += READ_CHUNK_BYTES) {
    chunks.push(
      await read(
        path,
        Math.min(READ_CHUNK_BYTES, size - offset),
        offset,
        'base64',
      ),
    );
  }
  return chunks.join('');
}

export const fileSystem: FileSystem = {
  storageRoot: DocumentDirectoryPath,
  cacheRoot: CachesDirectoryPath,

  // Android ignores the option; its manifest excludes all app data from backups.
  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

  async listDirectory(path) {
    const entries = await readDir(path);
    return entries.map(({ name, mtime }) => ({
      name,
      modifiedAt: mtime?.getTime() ?? 0,
    }));
  },

  async getFileSize(path) {
    const { size } = await stat(path);
    return size;
  },

  async getFreeBytes() {
    const { freeSpace } = await getFSInfo();
    return freeSpace;
  },

  pathExists: exists,
  copyFile,
  moveFile,
  deletePath: unlink,
  // The library's `read` declares parameter types that iOS cannot pass on the new architecture.
  readBase64: path =>
    Platform.OS === 'android' ? readInChunks(path) : readFile(path, 'base64'),
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  getImageUri: toFileUri,
};
