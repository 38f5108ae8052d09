import Sqlite from 'better-sqlite3-multiple-ciphers';

import type {
  DatabaseConnection,
  DatabaseDriver,
  OpenDatabaseOptions,
  SqlRow,
} from '../../src/platform/databaseDriver';

/** Writes real SQLCipher 4 files. */
export class SqlCipherDriver implements DatabaseDriver {
  private readonly databases: Sqlite.Database[] = [];

  async openConnection({
    directory,
    fileName,
    rawKey,
    failOnCreate,
  }: OpenDatabaseOptions): Promise<DatabaseConnection> {
    const database = new Sqlite(`${directory}/${fileName}`, {
      fileMustExist: failOnCreate,
    });
    this.databases.push(database);
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "${rawKey}"`);
    // The phone's engine starts with foreign keys off.
    database.pragma('foreign_keys = OFF');

    return {
      async execute(sql, parameters = []) {
        const statement = database.prepare<unknown[], SqlRow>(sql);
        if (statement.reader) {
          return statement.all(parameters);
        }
        statement.run(parameters);
        return [];
      },
      async close() {
        database.close();
      },
    };
  }

  /** Drops every connection and its open transaction, as the end of a process does. */
  closeAllConnections(): void {
    this.databases.splice(0).forEach(database => database.close());
  }
}
