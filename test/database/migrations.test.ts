import { SCHEMA_VERSION } from '../../src/constants/limits';
import { applyMigrations, MIGRATIONS } from '../../src/database/migrations';
import { createDevice } from '../support/serviceHarness';

const NEXT_MIGRATION = [
  'CREATE TABLE pets (id TEXT)',
  "INSERT INTO pets VALUES ('biscuit')",
];

async function openCurrentDatabase() {
  const device = createDevice();
  const connection = await device.databaseDriver.openConnection({
    directory: device.rootDirectory,
    fileName: 'test.db',
    rawKey: `x'${'ab'.repeat(32)}'`,
    failOnCreate: false,
  });
  await applyMigrations(connection, MIGRATIONS);
  return connection;
}

async function readSchemaState(connection) {
  const [{ user_version: version }] = await connection.execute(
    'PRAGMA user_version',
  );
  const petTables = await connection.execute(
    "SELECT name FROM sqlite_master WHERE name = 'pets'",
  );
  return { version, hasPetsTable: petTables.length > 0 };
}

describe('migrations', () => {
  it('ends at the version that backups carry', async () => {
    expect((await readSchemaState(await openCurrentDatabase())).version).toBe(
      SCHEMA_VERSION,
    );
  });

  it('applies only the missing migrations', async () => {
    const connection = await openCurrentDatabase();
    await applyMigrations(connection, [...MIGRATIONS, NEXT_MIGRATION]);
    expect(await readSchemaState(connection)).toEqual({
      version: SCHEMA_VERSION + 1,
      hasPetsTable: true,
    });
  });

  it.each(['BEGIN', ...NEXT_MIGRATION, 'PRAGMA user_version =', 'COMMIT'])(
    'keeps the old schema when %s fails',
    async failingSql => {
      const connection = await openCurrentDatabase();
      const faultyConnection = {
        execute: sql =>
          sql.startsWith(failingSql)
            ? Promise.reject(new Error('I/O error'))
            : connection.execute(sql),
      };

      await expect(
        applyMigrations(faultyConnection, [...MIGRATIONS, NEXT_MIGRATION]),
      ).rejects.toThrow('I/O error');

      expect(await readSchemaState(connection)).toEqual({
        version: SCHEMA_VERSION,
        hasPetsTable: false,
      });
    },
  );

  it('refuses a database from a newer version', async () => {
    const connection = await openCurrentDatabase();
    await applyMigrations(connection, [...MIGRATIONS, NEXT_MIGRATION]);
    await expect(applyMigrations(connection, MIGRATIONS)).rejects.toMatchObject(
      { code: 'databaseTooNew' },
    );
  });
});
