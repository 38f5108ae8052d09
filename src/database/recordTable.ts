import type { z } from 'zod/v3';

import type { SqlValue } from '../platform/databaseDriver';
import { AppError } from '../rules/appError';
import { splitIntoChunks } from '../rules/collections';
import { foldText } from '../rules/search/folding';
import type { RecordTableName } from '../types/records';
import type { Reader, Transaction } from './database';

const ROWS_PER_INSERT = 200;

type StoredRecord = { id: string } & Record<string, SqlValue>;

interface RecordTableDefinition<Item> {
  name: RecordTableName;
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>;
  /** The record's fields, which are also its column names. */
  fields: Record<keyof Item, unknown>;
  /** For each folded column, the function that returns the text to fold. */
  searchColumns?: Record<string, (record: Item) => string | null>;
  /** The ORDER BY terms for one friend's records. */
  displayOrder?: string;
}

/** The statements that every table of records needs. */
export class RecordTable<Item extends StoredRecord> {
  readonly name: RecordTableName;
  private readonly definition: RecordTableDefinition<Item>;
  private readonly fieldNames: string[];
  private readonly columnNames: string[];

  constructor(definition: RecordTableDefinition<Item>) {
    this.name = definition.name;
    this.definition = definition;
    this.fieldNames = Object.keys(definition.fields);
    this.columnNames = [
      ...this.fieldNames,
      ...Object.keys(definition.searchColumns ?? {}),
    ];
  }

  /** `clauses` is the SQL that follows the table name. */
  selectWhere(
    reader: Reader,
    clauses: string,
    parameters: SqlValue[] = [],
  ): Promise<Item[]> {
    return reader.select(
      `SELECT ${this.fieldNames.join(', ')} FROM ${this.name} ${clauses}`,
      parameters,
    );
  }

  selectAll(reader: Reader): Promise<Item[]> {
    return this.selectWhere(reader, 'ORDER BY rowid');
  }

  selectByFriend(reader: Reader, friendId: string): Promise<Item[]> {
    return this.selectWhere(
      reader,
      `WHERE friendId = ? ORDER BY ${this.definition.displayOrder ?? 'rowid'}`,
      [friendId],
    );
  }

  async findById(reader: Reader, id: string): Promise<Item | null> {
    const [record] = await this.selectWhere(reader, 'WHERE id = ?', [id]);
    return record ?? null;
  }

  /** Inserts or updates `record`. Validating here guarantees that whatever is saved can be restored. */
  async saveRecord(transaction: Transaction, record: Item): Promise<void> {
    const result = this.definition.schema.safeParse(record);
    if (!result.success) {
      throw new AppError('invalidRecord', result.error.issues[0].message);
    }
    // INSERT OR REPLACE would delete a friend's child rows.
    const assignments = this.columnNames
      .filter(column => column !== 'id')
      .map(column => `${column} = excluded.${column}`);
    await this.insertRows(
      transaction,
      [result.data],
      `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    );
    transaction.markChanged(this.name, record.id);
  }

  /** Applies `changes` and returns the previous record, or returns null if there is none. */
  async updateRecord(
    transaction: Transaction,
    id: string,
    changes: Partial<Item>,
  ): Promise<Item | null> {
    const record = await this.findById(transaction, id);
    if (record) {
      await this.saveRecord(transaction, { ...record, ...changes });
    }
    return record;
  }

  /** `records` must be new and already validated. */
  async insertRecords(
    transaction: Transaction,
    records: Item[],
  ): Promise<void> {
    for (const chunk of splitIntoChunks(records, ROWS_PER_INSERT)) {
      await this.insertRows(transaction, chunk, '');
    }
    transaction.markChanged(this.name);
  }

  async deleteById(transaction: Transaction, id: string): Promise<void> {
    await transaction.execute(`DELETE FROM ${this.name} WHERE id = ?`, [id]);
    transaction.markChanged(this.name, id);
  }

  async deleteAll(transaction: Transaction): Promise<void> {
    await transaction.execute(`DELETE FROM ${this.name}`);
    transaction.markChanged(this.name);
  }

  private async insertRows(
    transaction: Transaction,
    records: Item[],
    conflictClause: string,
  ): Promise<void> {
    const searchTextGetters = Object.values(
      this.definition.searchColumns ?? {},
    );
    const parameters: SqlValue[] = [];
    for (const record of records) {
      this.fieldNames.forEach(fieldName => parameters.push(record[fieldName]));
      searchTextGetters.forEach(getSearchText => {
        const text = getSearchText(record);
        parameters.push(text ? foldText(text) : null);
      });
    }
    const rowPlaceholders = `(${this.columnNames.map(() => '?').join(',')})`;
    const values = records.map(() => rowPlaceholders).join(',');
    await transaction.execute(
      `INSERT INTO ${this.name} (${this.columnNames.join(
        ', ',
      )}) VALUES ${values} ${conflictClause}`,
      parameters,
    );
  }
}
