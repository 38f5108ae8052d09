import { Platform } from 'react-native';

import { TemporaryDirectoryPath } from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type { PhotoPicker, PhotoPickerResult } from '../photoPicker';
import { deleteMatchingEntries } from './directoryCleanup';
import { toFilePath } from './fileUri';

// A quality below 1 forces re-encoding, which drops EXIF data such as the location.
const JPEG_QUALITY = 0.8;

const ANDROID_TEMPORARY_FILE_PATTERN = /^rn_image_picker_lib_temp_/;
// iOS names each file by a UUID.
const IOS_TEMPORARY_FILE_PATTERN = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;

function toPickerResult(response: ImagePickerResponse): PhotoPickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }
  const { uri, width = 0, height = 0 } = response.assets?.[0] ?? {};
  return uri
    ? { status: 'picked', path: toFilePath(uri), width, height }
    : { status: 'failed' };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source, maximumEdge) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      maxWidth: maximumEdge,
      maxHeight: maximumEdge,
      quality: JPEG_QUALITY,
    });
    return toPickerResult(response);
  },

  deleteTemporaryFiles() {
    const namePattern =
      Platform.OS === 'ios'
        ? IOS_TEMPORARY_FILE_PATTERN
        : ANDROID_TEMPORARY_FILE_PATTERN;
    return deleteMatchingEntries(TemporaryDirectoryPath, namePattern);
  },
};
