export interface ArchiveEntry {
  /** Path inside the archive, with forward slashes. */
  path: string;
  /** Uncompressed size in bytes, as the archive declares it. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ArchiveOptions {
  /** AES-256 password, or null for an unencrypted archive. */
  password: string | null;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
}

export type ExtractionResult = 'extracted' | 'wrongPassword';

export interface Archive {
  /** Puts the contents of `sourceDirectory` at the archive root. `zipPath` must not exist. */
  createZip(
    sourceDirectory: string,
    zipPath: string,
    options: ArchiveOptions,
  ): Promise<void>;
  /** Rejects if `zipPath` has no readable central directory. */
  listEntries(zipPath: string): Promise<ArchiveEntry[]>;
  /**
   * Extracts each of `entryPaths`, and everything below it, keeping the archive's directory
   * structure. Rejects if `entryPaths` is empty. A failure can leave partial output.
   */
  extractEntries(
    zipPath: string,
    outputDirectory: string,
    entryPaths: string[],
    options: ArchiveOptions,
  ): Promise<ExtractionResult>;
}
