import type {
  DeliveryResult,
  Documents,
  PickedDocument,
} from '../../src/platform/documents';
import type { ByteStore } from './zipArchive';

export class FakeDocuments implements Documents {
  /** The content of the file that the user picks next, or null to cancel. */
  pickedBytes: Uint8Array | null = null;
  /** The content of the last zip that was shared or saved. */
  exportedBytes: Uint8Array | null = null;
  deliveryResult: DeliveryResult = 'completed';
  private readonly store: ByteStore;

  constructor(store: ByteStore) {
    this.store = store;
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return (
      this.pickedBytes && {
        uri: 'content://cloud.drive/document/1',
        size: this.pickedBytes.length,
      }
    );
  }

  async copyDocument(
    document: PickedDocument,
    destinationPath: string,
  ): Promise<void> {
    if (!this.pickedBytes) {
      throw new Error(`No document at ${document.uri}`);
    }
    await this.store.writeBytes(destinationPath, this.pickedBytes);
  }

  async shareZip(zipPath: string): Promise<DeliveryResult> {
    this.exportedBytes = await this.store.readBytes(zipPath);
    return this.deliveryResult;
  }

  saveZip(zipPath: string): Promise<DeliveryResult> {
    return this.shareZip(zipPath);
  }
}
