import { isSQLCipher, open } from '@op-engineering/op-sqlite';

import type { DatabaseDriver, SqlRow } from '../databaseDriver';

const RAW_KEY_PATTERN = /^x'[0-9a-fA-F]{64}'$/;

export const databaseDriver: DatabaseDriver = {
  async openConnection({ directory, fileName, rawKey, failOnCreate }) {
    // Without SQLCipher, or with an empty key, op-sqlite silently writes plain text.
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher. Set op-sqlite.sqlcipher in package.json.',
      );
    }
    if (!RAW_KEY_PATTERN.test(rawKey)) {
      throw new Error("rawKey must have the form x'<64 hex digits>'.");
    }

    const database = open({
      location: directory,
      name: fileName,
      encryptionKey: rawKey,
      failOnCreate,
    });

    return {
      async execute(sql, parameters) {
        const { rows } = await database.execute(sql, parameters);
        // The library's row type also allows blobs, which the schema does not have.
        return rows as SqlRow[];
      },
      close: () => database.closeAsync(),
    };
  },
};
