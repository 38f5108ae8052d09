import fs from 'node:fs';

import Sqlite from 'better-sqlite3-multiple-ciphers';

import { readSnapshot } from '../../src/services/backup/snapshots';
import { deleteNote, saveNote } from '../../src/services/notes';
import { buildFullBackupData } from '../support/recordBuilders';
import { createDevice, launchApp } from '../support/serviceHarness';

const KEY_FAILURES = [
  ['rejects', { failureMode: 'rejects' }],
  ['reads null', { failureMode: 'readsNull' }],
  ['has lost the key', { key: null }],
  ['holds another key', { key: 'ab'.repeat(64) }],
  ['holds an empty key', { key: '' }],
];

async function failToStart(application) {
  await expect(application.startRuntime()).rejects.toMatchObject({
    code: 'keyUnreadable',
  });
  return application;
}

/** Returns every page of the database in plain text, free space included. */
function decryptDatabaseFile({ device, runtime }) {
  const copyPath = `${device.rootDirectory}/copy.db`;
  fs.copyFileSync(runtime.paths.databaseFile, copyPath);
  const database = new Sqlite(copyPath);
  [
    "cipher = 'sqlcipher'",
    'legacy = 4',
    `key = "x'${device.keyStore.key.slice(0, 64)}'"`,
    'journal_mode = DELETE',
  ].forEach(pragma => database.pragma(pragma));
  const pages = database.serialize().toString('latin1');
  database.close();
  return pages;
}

describe('encrypted database', () => {
  it('stores a 64-byte key on first launch', async () => {
    const { device } = await launchApp();
    expect(device.keyStore.key).toMatch(/^[0-9a-f]{128}$/);
  });

  it.each(['', '-wal'])(
    'has no readable name in dearfolk.db%s',
    async suffix => {
      const { runtime } = await launchApp({ data: buildFullBackupData() });
      await saveNote(
        runtime,
        { id: 'note', friendId: 'mirel' },
        { body: 'Mirel again', color: 'mint' },
      );
      expect(
        fs.readFileSync(runtime.paths.databaseFile + suffix, 'latin1'),
      ).not.toMatch(/mirel|SQLite format/i);
    },
  );

  it.each(KEY_FAILURES)(
    'changes neither file nor key when the key store %s',
    async (_title, keyStoreState) => {
      const { device, runtime } = await launchApp({
        data: buildFullBackupData(),
      });
      device.databaseDriver.closeAllConnections();
      const expectedBytes = fs.readFileSync(
        runtime.paths.databaseFile,
        'base64',
      );
      const expectedKey = Object.assign(device.keyStore, keyStoreState).key;

      await failToStart(device.startProcess());

      expect(fs.readFileSync(runtime.paths.databaseFile, 'base64')).toBe(
        expectedBytes,
      );
      expect(device.keyStore.key).toBe(expectedKey);
    },
  );

  it('opens on a retry once the key is readable', async () => {
    const { device } = await launchApp({ data: buildFullBackupData() });
    device.keyStore.failureMode = 'rejects';
    const application = await failToStart(device.startProcess());

    device.keyStore.failureMode = 'none';

    expect(
      (await readSnapshot(await application.startRuntime())).friends,
    ).toHaveLength(1);
  });

  it('reuses a key that outlived an uninstall', async () => {
    const device = createDevice();
    device.keyStore.key = 'cd'.repeat(64);
    await device.launchApp();
    expect(device.keyStore.key).toBe('cd'.repeat(64));
  });

  it('does not offer erasing after retries within one process', async () => {
    const { device } = await launchApp();
    device.keyStore.key = null;
    const application = await failToStart(
      await failToStart(device.startProcess()),
    );
    expect(application.canEraseUnreadableData()).toBe(false);
  });

  it('offers erasing after failures in two processes', async () => {
    const { device } = await launchApp();
    device.keyStore.key = null;
    await failToStart(device.startProcess());
    expect(
      (await failToStart(device.startProcess())).canEraseUnreadableData(),
    ).toBe(true);
  });

  it('forgets a key failure after a successful start', async () => {
    const { device } = await launchApp();
    device.keyStore.failureMode = 'rejects';
    await failToStart(device.startProcess());
    device.keyStore.failureMode = 'none';
    await device.launchApp();
    device.keyStore.failureMode = 'rejects';
    expect(
      (await failToStart(device.startProcess())).canEraseUnreadableData(),
    ).toBe(false);
  });

  it('removes deleted text from the file and its log', async () => {
    const app = await launchApp({ data: buildFullBackupData() });
    const key = { id: 'note', friendId: 'mirel' };
    await saveNote(app.runtime, key, {
      body: 'confidential '.repeat(150),
      color: 'mint',
    });
    await app.runtime.database.truncateWriteAheadLog();
    expect(decryptDatabaseFile(app)).toContain('confidential');

    await deleteNote(app.runtime, key);

    expect(decryptDatabaseFile(app)).not.toContain('confidential');
    expect(fs.statSync(`${app.runtime.paths.databaseFile}-wal`).size).toBe(0);
  });
});
