import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { DatabaseDriver, SqlRow } from '../../src/platform/databaseDriver';
import type { BrowserFileSystem } from './browserFileSystem';
import type { DeviceOptions } from './deviceOptions';

const CONNECTION_PRAGMA = /^PRAGMA (?!user_version)\w+ =/;

/** Unencrypted SQLite in memory. If `isPersistent`, each commit is saved before it resolves. */
export function createSqlJsDriver(
  files: BrowserFileSystem,
  isPersistent: boolean,
  options: DeviceOptions,
): DatabaseDriver {
  return {
    async openConnection({ directory, fileName, failOnCreate }) {
      const path = `${directory}/${fileName}`;
      const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
      const database = new Database(
        failOnCreate ? await files.readBytes(path) : null,
      );
      const connectionPragmas: string[] = [];

      return {
        async execute(sql, parameters) {
          if (options.disk === 'full' && sql === 'COMMIT') {
            throw new Error('database or disk is full');
          }
          if (options.disk === 'unreadable') {
            throw new Error('disk I/O error');
          }
          const [{ columns, values } = { columns: [], values: [] }] =
            database.exec(sql, parameters);
          if (CONNECTION_PRAGMA.test(sql)) {
            connectionPragmas.push(sql);
          }
          if (sql === 'COMMIT' && isPersistent) {
            await files.writeBytes(path, database.export());
            // `export` reopens the database, which resets its pragmas.
            connectionPragmas.forEach(pragma => database.exec(pragma));
          }
          return values.map(rowValues => {
            const row: Record<string, unknown> = {};
            columns.forEach((column, index) => {
              row[column] = rowValues[index];
            });
            return row as SqlRow;
          });
        },
        close: async () => database.close(),
      };
    },
  };
}
