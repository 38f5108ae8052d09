import fs from 'node:fs';
import { dirname, join } from 'node:path';

import type { DirectoryEntry, FileSystem } from '../../src/platform/fileSystem';
import type { ByteStore } from './zipArchive';

/** Real files, with iOS's refusal to copy or move over an existing file. */
export class NodeFileSystem implements FileSystem, ByteStore {
  storageRoot: string;
  cacheRoot: string;
  freeBytes = 10 * 1024 ** 3;

  constructor(rootDirectory: string) {
    this.storageRoot = join(rootDirectory, 'storage');
    this.cacheRoot = join(rootDirectory, 'cache');
    fs.mkdirSync(this.cacheRoot, { recursive: true });
  }

  async createDirectory(path: string): Promise<void> {
    fs.mkdirSync(path, { recursive: true });
  }

  async pathExists(path: string): Promise<boolean> {
    return fs.existsSync(path);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    const names = await fs.promises.readdir(path);
    return names.map(name => ({
      name,
      modifiedAt: fs.statSync(`${path}/${name}`).mtimeMs,
    }));
  }

  async getFileSize(path: string): Promise<number> {
    return fs.statSync(path).size;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    fs.linkSync(sourcePath, destinationPath);
    fs.unlinkSync(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    fs.rmSync(path, { recursive: true });
  }

  async readBase64(path: string): Promise<string> {
    return fs.readFileSync(path, 'base64');
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    fs.appendFileSync(path, base64, 'base64');
  }

  getImageUri(path: string): string {
    return `file://${path}`;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(path));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, bytes);
  }

  async listFilesRecursively(directory: string): Promise<string[]> {
    const relativePaths = fs.readdirSync(directory, {
      recursive: true,
      encoding: 'utf8',
    });
    return relativePaths
      .filter(path => fs.statSync(join(directory, path)).isFile())
      .sort();
  }
}
