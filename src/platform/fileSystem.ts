export interface DirectoryEntry {
  name: string;
  /** Modification time in epoch milliseconds. */
  modifiedAt: number;
}

/** All paths are absolute, without a URI scheme or percent-encoding. */
export interface FileSystem {
  /** Private, persistent app storage. The path can change between launches. */
  storageRoot: string;
  /** Private app storage that the system may purge. */
  cacheRoot: string;
  /** Creates `path` and its parents if needed, and excludes `path` from system backups. */
  createDirectory(path: string): Promise<void>;
  pathExists(path: string): Promise<boolean>;
  /** Rejects if `path` does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getFileSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** `destinationPath` must not exist. A failure can leave a partial file. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Rejects if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Appends the decoded bytes to `path`, creating the file if needed. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Returns the URI from which an `Image` loads the file at `path`. */
  getImageUri(path: string): string;
}
