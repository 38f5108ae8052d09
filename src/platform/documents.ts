export type DocumentKind = 'zip' | 'vcard';

export interface PickedDocument {
  /** Provider URI, possibly of a cloud drive. Only `copyDocument` can read it. */
  uri: string;
  /** Size in bytes, or null if the provider does not report it. */
  size: number | null;
}

export type DeliveryResult = 'completed' | 'cancelled';

/** Exchanges files with other apps through the system's pickers and share sheet. */
export interface Documents {
  /** Resolves with null if the user cancels. */
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
  /** Writes a local copy to `destinationPath`, which must not exist, and leaves no other copy. */
  copyDocument(
    document: PickedDocument,
    destinationPath: string,
  ): Promise<void>;
  /** Android cannot report a cancellation, so there a sheet that closes counts as completed. */
  shareZip(zipPath: string): Promise<DeliveryResult>;
  /** Copies `zipPath` to a location that the user chooses. */
  saveZip(zipPath: string): Promise<DeliveryResult>;
}
