import type { Database } from '../../database/database';
import { isWrongKeyError, openDatabase } from '../../database/openDatabase';
import type { AppPlatform } from '../../platform/platform';
import { AppError } from '../../rules/appError';
import { createRandomHex } from '../randomIds';
import { deleteIfPresent } from './fileOperations';
import { DATABASE_FILE_NAME, type StoragePaths } from './paths';

const KEY_BYTE_COUNT = 64;
const KEY_PATTERN = /^[0-9a-f]{128}$/;
// SQLCipher uses a 32-byte key as is. It would run slow key derivation on any other length.
const RAW_KEY_HEX_LENGTH = 64;

function createKeyError(): AppError {
  return new AppError(
    'keyUnreadable',
    'The key to your circle could not be read. Nothing has been changed. Restart your phone, then try again.',
  );
}

async function loadOrCreateKey(
  { keyStore, random }: AppPlatform,
  databaseExists: boolean,
): Promise<string | null> {
  const storedKey = await keyStore.readKey();
  // Android reports a Keystore failure as an absent key, so null alone does not mean first launch.
  if (storedKey !== null || databaseExists) {
    return storedKey;
  }
  await keyStore.writeKey(createRandomHex(random, KEY_BYTE_COUNT));
  return keyStore.readKey();
}

/** Never replaces an existing database, whatever happened to its key. */
export async function openEncryptedDatabase(
  platform: AppPlatform,
  paths: StoragePaths,
): Promise<{ database: Database; isNew: boolean }> {
  const databaseExists = await platform.files.pathExists(paths.databaseFile);
  const key = await loadOrCreateKey(platform, databaseExists).catch(() => null);
  if (key === null || !KEY_PATTERN.test(key)) {
    throw createKeyError();
  }
  try {
    const database = await openDatabase(platform.databaseDriver, {
      directory: paths.dataDirectory,
      fileName: DATABASE_FILE_NAME,
      rawKey: `x'${key.slice(0, RAW_KEY_HEX_LENGTH)}'`,
      failOnCreate: databaseExists,
    });
    return { database, isNew: !databaseExists };
  } catch (error) {
    throw isWrongKeyError(error) ? createKeyError() : error;
  }
}

/** Removes the database first and the key last, so no interruption leaves a database without a key. */
export async function destroyEncryptedStorage(
  platform: AppPlatform,
  paths: StoragePaths,
): Promise<void> {
  await deleteIfPresent(platform.files, paths.databaseFile);
  await deleteIfPresent(platform.files, paths.dataDirectory);
  await deleteIfPresent(platform.files, paths.temporaryDirectory);
  await platform.keyStore.deleteKey();
}
