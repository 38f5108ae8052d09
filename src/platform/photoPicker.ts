export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  /** `path` is a temporary file. A side of 0 or above `maximumEdge` means that decoding failed. */
  | { status: 'picked'; path: string; width: number; height: number }
  | { status: 'cancelled' | 'denied' | 'cameraUnavailable' | 'failed' };

export interface PhotoPicker {
  /** Re-encodes the photo without metadata and scales it down, never up, to `maximumEdge` pixels. */
  pickPhoto(
    source: PhotoSource,
    maximumEdge: number,
  ): Promise<PhotoPickerResult>;
  /** Deletes every temporary file that the picker wrote, including unreported full-size copies. */
  deleteTemporaryFiles(): Promise<void>;
}
