import type { DatabaseConnection } from '../platform/databaseDriver';
import { AppError } from '../rules/appError';
import { runInTransaction } from './database';
import { SCHEMA_VERSION_1 } from './schemaVersion1';

/** Entry `n` holds the statements that lead from version `n` to `n + 1`. Never edit a released one. */
export const MIGRATIONS = [SCHEMA_VERSION_1];

/** Applies all missing `migrations` in one transaction, which also covers `user_version`. */
export async function applyMigrations(
  connection: DatabaseConnection,
  migrations: string[][],
): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const storedVersion = Number(versionRow.user_version);
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      'Your circle was saved by a newer version of Dearfolk. Update the app to open it.',
    );
  }
  if (storedVersion === migrations.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await connection.execute(statement);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
