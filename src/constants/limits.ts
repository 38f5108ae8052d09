export const MEGABYTE = 1024 * 1024;

/** One version number covers the database and the backup format. */
export const SCHEMA_VERSION = 1;

export const MAX_NOTE_LENGTH = 2000;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_BACKUP_JSON_BYTES = 128 * MEGABYTE;
export const MAX_BACKUP_ENTRY_COUNT = 100_000;
export const MAX_VCARD_FILE_BYTES = 50 * MEGABYTE;
export const MAX_VCARD_COUNT = 10_000;
