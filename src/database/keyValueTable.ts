import type { Reader, TableName, Transaction } from './database';

/** Stores one object as a row for each property that has been set. */
export class KeyValueTable<Values extends object> {
  private readonly name: TableName;
  private readonly defaults: Values;

  constructor(name: TableName, defaults: Values) {
    this.name = name;
    this.defaults = defaults;
  }

  async selectValues(reader: Reader): Promise<Values> {
    const rows = await reader.select<{ name: string; value: string }>(
      `SELECT name, value FROM ${this.name}`,
    );
    return {
      ...this.defaults,
      ...Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)])),
    };
  }

  async updateValues(
    transaction: Transaction,
    changes: Partial<Values>,
  ): Promise<void> {
    for (const [name, value] of Object.entries(changes)) {
      await transaction.execute(
        `INSERT OR REPLACE INTO ${this.name} (name, value) VALUES (?, ?)`,
        [name, JSON.stringify(value)],
      );
    }
    transaction.markChanged(this.name);
  }

  async deleteAll(transaction: Transaction): Promise<void> {
    await transaction.execute(`DELETE FROM ${this.name}`);
    transaction.markChanged(this.name);
  }
}
