import fs from 'node:fs';

import type {
  PhotoPicker,
  PhotoPickerResult,
} from '../../src/platform/photoPicker';
import type { NodeFileSystem } from './nodeFileSystem';

export class FakePhotoPicker implements PhotoPicker {
  nextPhoto = { bytes: Uint8Array.of(1, 2, 3), width: 800, height: 600 };
  private readonly files: NodeFileSystem;
  private readonly directory: string;

  constructor(files: NodeFileSystem) {
    this.files = files;
    this.directory = `${files.cacheRoot}/picker`;
  }

  async pickPhoto(): Promise<PhotoPickerResult> {
    const { bytes, width, height } = this.nextPhoto;
    const path = `${this.directory}/resized.jpg`;
    await this.files.writeBytes(path, bytes);
    // Android's picker also leaves a full-size copy that it does not report.
    await this.files.writeBytes(`${this.directory}/original.jpg`, bytes);
    return { status: 'picked', path, width, height };
  }

  async deleteTemporaryFiles(): Promise<void> {
    fs.rmSync(this.directory, { recursive: true, force: true });
  }
}
