import {
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_JSON_BYTES,
  MEGABYTE,
} from '../../constants/limits';
import type { ArchiveEntry } from '../../platform/archive';
import { createBackupError } from '../../rules/backup/snapshotValidation';
import { BACKUP_JSON_NAME, PHOTO_DIRECTORY_NAME } from '../storage/paths';

// The unpacked text, the rows with their folded copies and indexes, and the write-ahead log.
const DISK_BYTES_PER_JSON_BYTE = 5;

export interface ArchiveLayout {
  /** Empty, or the top directory and a slash if the backup was unzipped and zipped again. */
  rootPrefix: string;
  photoFileNames: Set<string>;
  isEncrypted: boolean;
}

export function assertJsonSizeWithinLimit(byteCount: number): void {
  if (byteCount > MAX_BACKUP_JSON_BYTES) {
    throw createBackupError('Its data.json is too large: the limit is 128 MB.');
  }
}

function findJsonEntry(fileEntries: ArchiveEntry[]): ArchiveEntry {
  const rootEntry = fileEntries.find(({ path }) => path === BACKUP_JSON_NAME);
  const nestedEntries = fileEntries.filter(
    ({ path }) =>
      path.endsWith(`/${BACKUP_JSON_NAME}`) && !path.startsWith('__MACOSX/'),
  );
  if (!rootEntry && nestedEntries.length !== 1) {
    throw createBackupError(
      nestedEntries.length === 0
        ? 'The zip has no data.json, so it is not a Dearfolk backup.'
        : 'The zip has more than one data.json. Zip each backup on its own.',
    );
  }
  return rootEntry ?? nestedEntries[0];
}

/** Locates the backup inside an archive and checks the limits, before anything is unpacked. */
export function inspectArchiveEntries(
  entries: ArchiveEntry[],
  freeBytes: number,
): ArchiveLayout {
  if (entries.length > MAX_BACKUP_ENTRY_COUNT) {
    throw createBackupError(
      'The zip has too many files: the limit is 100,000.',
    );
  }
  if (entries.some(({ path }) => /photos\\|\\data\.json$/.test(path))) {
    throw createBackupError(
      'The zip has backslashes in its paths, which a phone cannot unpack. Zip it again with another tool.',
    );
  }
  const fileEntries = entries.filter(entry => !entry.isDirectory);
  const jsonEntry = findJsonEntry(fileEntries);
  assertJsonSizeWithinLimit(jsonEntry.size);

  const rootPrefix = jsonEntry.path.slice(0, -BACKUP_JSON_NAME.length);
  const photoPrefix = `${rootPrefix}${PHOTO_DIRECTORY_NAME}/`;
  const photoEntries = fileEntries.filter(({ path }) =>
    path.startsWith(photoPrefix),
  );
  const requiredBytes = photoEntries.reduce(
    (sum, { size }) => sum + size,
    jsonEntry.size * DISK_BYTES_PER_JSON_BYTE,
  );
  if (requiredBytes > freeBytes) {
    throw createBackupError(
      `There is not enough space on this phone: it needs ${Math.ceil(
        requiredBytes / MEGABYTE,
      )} MB free.`,
    );
  }
  return {
    rootPrefix,
    photoFileNames: new Set(
      photoEntries.map(({ path }) => path.slice(photoPrefix.length)),
    ),
    isEncrypted: jsonEntry.isEncrypted,
  };
}
