import { del, entries, set } from 'idb-keyval';

import type { DirectoryEntry, FileSystem } from '../../src/platform/fileSystem';
import type { SystemClock } from '../../src/platform/systemClock';
import type { ByteStore } from '../../test/standIns/zipArchive';

interface FileNode {
  /** Null for a directory. */
  bytes: Uint8Array | null;
  modifiedAt: number;
}

const BASE64_CHUNK_BYTES = 3 * 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let base64 = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES) {
    base64 += btoa(
      String.fromCharCode(
        ...bytes.subarray(offset, offset + BASE64_CHUNK_BYTES),
      ),
    );
  }
  return base64;
}

/** Files in memory, written through to IndexedDB if `isPersistent`. */
export class BrowserFileSystem implements FileSystem, ByteStore {
  readonly storageRoot = '/storage';
  readonly cacheRoot = '/cache';
  private nodes = new Map<string, FileNode>();
  private readonly imageUris = new WeakMap<Uint8Array, string>();
  private readonly loaded: Promise<void>;

  constructor(
    private readonly systemClock: SystemClock,
    private readonly isPersistent: boolean,
  ) {
    this.loaded = this.loadNodes();
  }

  async createDirectory(path: string): Promise<void> {
    if (path !== '' && !(await this.pathExists(path))) {
      await this.putNode(path, null);
    }
  }

  async pathExists(path: string): Promise<boolean> {
    await this.loaded;
    return this.nodes.has(path);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    await this.getNode(path);
    return this.listDescendants(path)
      .filter(([name]) => !name.includes('/'))
      .map(([name, { modifiedAt }]) => ({ name, modifiedAt }));
  }

  async listFilesRecursively(directory: string): Promise<string[]> {
    await this.loaded;
    return this.listDescendants(directory)
      .filter(([, node]) => node.bytes)
      .map(([relativePath]) => relativePath)
      .sort();
  }

  async getFileSize(path: string): Promise<number> {
    return (await this.readBytes(path)).length;
  }

  async getFreeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (await this.pathExists(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    await this.writeBytes(destinationPath, await this.readBytes(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.copyFile(sourcePath, destinationPath);
    await this.deletePath(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    await this.getNode(path);
    const paths = [
      path,
      ...this.listDescendants(path).map(
        ([relativePath]) => `${path}/${relativePath}`,
      ),
    ];
    paths.forEach(nodePath => this.nodes.delete(nodePath));
    if (this.isPersistent) {
      await Promise.all(paths.map(nodePath => del(nodePath)));
    }
  }

  async readBase64(path: string): Promise<string> {
    return encodeBase64(await this.readBytes(path));
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    const existingBytes = (await this.pathExists(path))
      ? await this.readBytes(path)
      : new Uint8Array();
    const binary = atob(base64);
    const bytes = new Uint8Array(existingBytes.length + binary.length);
    bytes.set(existingBytes);
    for (let index = 0; index < binary.length; index += 1) {
      bytes[existingBytes.length + index] = binary.charCodeAt(index);
    }
    await this.writeBytes(path, bytes);
  }

  getImageUri(path: string): string {
    const bytes = this.nodes.get(path)?.bytes;
    if (!bytes) {
      // Fails to decode, like a missing file, without making a request.
      return 'data:,';
    }
    const uri =
      this.imageUris.get(bytes) ??
      URL.createObjectURL(new Blob([bytes.slice()]));
    this.imageUris.set(bytes, uri);
    return uri;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const { bytes } = await this.getNode(path);
    if (!bytes) {
      throw new Error(`EISDIR: ${path}`);
    }
    return bytes;
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.putNode(path, bytes);
  }

  private async loadNodes(): Promise<void> {
    this.nodes = new Map(
      this.isPersistent ? await entries<string, FileNode>() : [],
    );
  }

  private async getNode(path: string): Promise<FileNode> {
    await this.loaded;
    const node = this.nodes.get(path);
    if (!node) {
      throw new Error(`ENOENT: ${path}`);
    }
    return node;
  }

  private async putNode(path: string, bytes: Uint8Array | null): Promise<void> {
    await this.createDirectory(path.slice(0, path.lastIndexOf('/')));
    const node = { bytes, modifiedAt: this.systemClock.getEpochMs() };
    this.nodes.set(path, node);
    if (this.isPersistent) {
      await set(path, node);
    }
  }

  private listDescendants(directory: string): [string, FileNode][] {
    return [...this.nodes]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, node]) => [path.slice(directory.length + 1), node]);
  }
}
