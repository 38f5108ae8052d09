import type { FileSystem } from '../../platform/fileSystem';

export const DATABASE_FILE_NAME = 'dearfolk.db';
export const BACKUP_JSON_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

export interface StoragePaths {
  dataDirectory: string;
  databaseFile: string;
  /** Exists once the database key has failed to load, until it loads again. */
  keyFailureMarker: string;
  /** Laid out like a backup, so that an export zips it without copying any photo. */
  contentDirectory: string;
  photoDirectory: string;
  /** Exists only while an export is being zipped. */
  exportJsonFile: string;
  temporaryDirectory: string;
}

/** Computed at each start, because iOS moves the app's directories when it updates the app. */
export function getStoragePaths({
  storageRoot,
  cacheRoot,
}: FileSystem): StoragePaths {
  const dataDirectory = `${storageRoot}/dearfolk`;
  const contentDirectory = `${dataDirectory}/content`;
  return {
    dataDirectory,
    databaseFile: `${dataDirectory}/${DATABASE_FILE_NAME}`,
    keyFailureMarker: `${dataDirectory}/key-failure`,
    contentDirectory,
    photoDirectory: `${contentDirectory}/${PHOTO_DIRECTORY_NAME}`,
    exportJsonFile: `${contentDirectory}/${BACKUP_JSON_NAME}`,
    temporaryDirectory: `${cacheRoot}/dearfolk`,
  };
}
