import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
} from 'react-native-fs';

import type { FileSystem } from '../fileSystem';
import { toFileUri } from './fileUri';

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
  readBase64: path => readFile(path, 'base64'),
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  getImageUri: toFileUri,
};
