import type {
  DatabaseDriver,
  OpenDatabaseOptions,
} from '../platform/databaseDriver';
import { Database } from './database';
import { applyMigrations, MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = [
  // WAL with full synchronisation loses no acknowledged commit when the process is killed.
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA secure_delete = ON',
  // Temporary files would not be encrypted.
  'PRAGMA temp_store = MEMORY',
  // Up to 64 MB of decrypted pages, so that search does not decrypt them on each keystroke.
  'PRAGMA cache_size = -65536',
];

export function isWrongKeyError(error: unknown): boolean {
  return /file is not a database/i.test(String(error));
}

export async function openDatabase(
  driver: DatabaseDriver,
  options: OpenDatabaseOptions,
): Promise<Database> {
  const connection = await driver.openConnection(options);
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(pragma);
    }
    await applyMigrations(connection, MIGRATIONS);
    // Enabled only now: with foreign keys on, a migration that rebuilds a table deletes its children.
    await connection.execute('PRAGMA foreign_keys = ON');
    return new Database(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
