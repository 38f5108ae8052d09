export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement and returns its rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface OpenDatabaseOptions {
  directory: string;
  fileName: string;
  /** SQLCipher raw key in the form `x'<64 hex digits>'`. */
  rawKey: string;
  /** If true, a missing file is an error instead of being created. */
  failOnCreate: boolean;
}

export interface DatabaseDriver {
  /** A wrong key opens without error; the first statement fails with "file is not a database". */
  openConnection(options: OpenDatabaseOptions): Promise<DatabaseConnection>;
}
