import { MAX_PHOTO_EDGE_PIXELS } from '../constants/limits';
import type { PhotoPickerResult, PhotoSource } from '../platform/photoPicker';
import { AppError } from '../rules/appError';
import type { ServiceContext } from './context';
import { attemptCleanup } from './storage/fileOperations';
import { createPhotoFileName } from './storage/photoFiles';

function createPickerError(
  status: PhotoPickerResult['status'],
  source: PhotoSource,
): AppError {
  if (status === 'denied') {
    const facility = source === 'camera' ? 'the camera' : 'your photos';
    return new AppError(
      'permissionDenied',
      `Dearfolk has no access to ${facility}. You can allow it in your phone's settings.`,
    );
  }
  return new AppError(
    'photoUnusable',
    status === 'cameraUnavailable'
      ? 'The camera is not available right now.'
      : 'That file is not an image that Dearfolk can read. Choose another photo.',
  );
}

function isUsableEdge(pixelCount: number): boolean {
  return pixelCount > 0 && pixelCount <= MAX_PHOTO_EDGE_PIXELS;
}

/**
 * Returns the path of a resized temporary copy, or null if the user cancels. The caller discards it
 * with `discardTemporaryPath`.
 */
export async function pickPhoto(
  context: ServiceContext,
  source: PhotoSource,
): Promise<string | null> {
  const { files, permissions, photoPicker } = context.platform;
  // The library picker needs no permission, but iOS shows a black view for a refused camera.
  const permission =
    source === 'camera'
      ? await permissions.requestPermission('camera')
      : 'granted';
  if (permission !== 'granted') {
    throw createPickerError(
      permission === 'unavailable' ? 'cameraUnavailable' : 'denied',
      source,
    );
  }

  try {
    const result = await photoPicker.pickPhoto(source, MAX_PHOTO_EDGE_PIXELS);
    if (result.status === 'cancelled') {
      return null;
    }
    if (
      result.status !== 'picked' ||
      !isUsableEdge(result.width) ||
      !isUsableEdge(result.height)
    ) {
      throw createPickerError(result.status, source);
    }
    const path = `${context.paths.temporaryDirectory}/${createPhotoFileName(
      context,
      result.path,
    )}`;
    await files.createDirectory(context.paths.temporaryDirectory);
    await files.moveFile(result.path, path);
    return path;
  } finally {
    await attemptCleanup(() => photoPicker.deleteTemporaryFiles());
  }
}
