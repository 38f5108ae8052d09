import { Platform } from 'react-native';

import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { CachesDirectoryPath, moveFile } from 'react-native-fs';
import Share from 'react-native-share';

import type { DocumentKind, Documents } from '../documents';
import { deleteMatchingEntries } from './directoryCleanup';
import { hasNativeErrorCode } from './errorCode';
import { toFilePath, toFileUri } from './fileUri';

const ZIP_MIME_TYPE = 'application/zip';
// Some Android providers report this type for any downloaded file.
const BINARY_MIME_TYPE = 'application/octet-stream';

const ANDROID_MIME_TYPES: Record<DocumentKind, string[]> = {
  zip: [ZIP_MIME_TYPE, 'application/x-zip-compressed', BINARY_MIME_TYPE],
  vcard: ['text/vcard', 'text/x-vcard', 'text/directory', BINARY_MIME_TYPE],
};
const IOS_TYPE_IDENTIFIERS: Record<DocumentKind, string[]> = {
  zip: ['public.zip-archive'],
  vcard: ['public.vcard'],
};

// `keepLocalCopy` creates a cache directory named by a UUID, and does not report it on failure.
const LOCAL_COPY_DIRECTORY_PATTERN = /^[0-9a-f-]{36}$/i;

export const documents: Documents = {
  async pickDocument(kind) {
    const typesByKind =
      Platform.OS === 'ios' ? IOS_TYPE_IDENTIFIERS : ANDROID_MIME_TYPES;
    try {
      const [{ uri, size }] = await pick({ type: typesByKind[kind] });
      return { uri, size: size ?? null };
    } catch (error) {
      if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },

  async copyDocument({ uri }, destinationPath) {
    try {
      const [localCopy] = await keepLocalCopy({
        files: [{ uri, fileName: 'document' }],
        destination: 'cachesDirectory',
      });
      if (localCopy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${localCopy.copyError}`);
      }
      await moveFile(toFilePath(localCopy.localUri), destinationPath);
    } finally {
      await deleteMatchingEntries(
        CachesDirectoryPath,
        LOCAL_COPY_DIRECTORY_PATTERN,
      );
    }
  },

  async shareZip(zipPath) {
    const { success } = await Share.open({
      url: toFileUri(zipPath),
      type: ZIP_MIME_TYPE,
      failOnCancel: false,
    });
    // Android often reports a cancellation after a successful share.
    return success || Platform.OS === 'android' ? 'completed' : 'cancelled';
  },

  async saveZip(zipPath) {
    try {
      const [savedDocument] = await saveDocuments({
        sourceUris: [toFileUri(zipPath)],
        fileName: zipPath.split('/').pop(),
        mimeType: ZIP_MIME_TYPE,
        // iOS moves the source file by default.
        copy: true,
      });
      if (savedDocument.error) {
        throw new Error(`saveDocuments failed: ${savedDocument.error}`);
      }
      return 'completed';
    } catch (error) {
      if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
