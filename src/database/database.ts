import type { DatabaseConnection, SqlValue } from '../platform/databaseDriver';
import { Mutex } from '../rules/mutex';
import { Observable } from '../rules/observable';
import type { RecordTableName } from '../types/records';

export type TableName = RecordTableName | 'settings' | 'deviceState';

export interface DatabaseChange {
  tables: Set<TableName>;
  /** Ids of the changed `friends` rows, or null if any of them may have changed. */
  friendIds: Set<string> | null;
}

export interface Reader {
  select<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  execute(sql: string, parameters?: SqlValue[]): Promise<unknown>;
  /** Reports a write to live queries after the commit. Without `recordId`, any row may have changed. */
  markChanged(table: TableName, recordId?: string): void;
}

export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Serialises all access to one connection, since a stray statement would join an open transaction.
 * A task must use only the handle that it receives; calling `read` or `write` inside it deadlocks.
 */
export class Database {
  private readonly connection: DatabaseConnection;
  private readonly queue = new Mutex();
  private readonly lastChange = new Observable<DatabaseChange>({
    tables: new Set(),
    friendIds: null,
  });
  private readonly reader: Reader = {
    select: <Row>(sql: string, parameters?: SqlValue[]) =>
      this.connection.execute(sql, parameters) as Promise<Row[]>,
  };

  constructor(connection: DatabaseConnection) {
    this.connection = connection;
  }

  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(() => task(this.reader));
  }

  write<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const change: DatabaseChange = { tables: new Set(), friendIds: new Set() };
    const transaction: Transaction = {
      ...this.reader,
      execute: (sql, parameters) => this.connection.execute(sql, parameters),
      markChanged: (table, recordId) => {
        change.tables.add(table);
        if (table === 'friends') {
          change.friendIds =
            recordId === undefined
              ? null
              : change.friendIds?.add(recordId) ?? null;
        }
      },
    };
    return this.queue.runExclusive(async () => {
      const result = await runInTransaction(this.connection, () =>
        task(transaction),
      );
      this.lastChange.setValue(change);
      return result;
    });
  }

  /** Calls `listener` after each commit that changed one of `tables`. Returns its removal function. */
  subscribe(
    tables: readonly TableName[],
    listener: (change: DatabaseChange) => void,
  ): () => void {
    return this.lastChange.subscribe(change => {
      if (tables.some(table => change.tables.has(table))) {
        listener(change);
      }
    });
  }

  /** Deleted text stays in the write-ahead log until it is truncated. */
  async truncateWriteAheadLog(): Promise<void> {
    await this.read(reader => reader.select('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }
}
