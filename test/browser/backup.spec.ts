import fs from 'node:fs';

import {
  buildBackupData,
  buildFullBackupData,
} from '../support/recordBuilders';
import { buildZip } from '../support/zipBuilder';
import { expect, HOUR_MS, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp({ data: buildFullBackupData() }));

test('a corrupt file shows its cause', async ({ app }) => {
  await app.selectTab('Settings');
  await app.chooseFile('Import a backup', 'backup.zip', 'hello');
  await expect(
    app.getControl('Backup could not be read', 'dialog'),
  ).toContainText('not a zip');
});

test('a protected backup opens only with its password', async ({
  app,
  page,
}) => {
  await app.selectTab('Settings');
  await app.tapControl(/^Export a backup/);
  await app.tapControl(/^Protect with a password/, 'switch');
  await app.getField('Password').fill('sweet peas ');
  await app.getField('Repeat password').fill('sweet peas ');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapControl('Save to a file'),
  ]);

  await app.chooseFile(
    'Import a backup',
    'backup.zip',
    fs.readFileSync(await download.path()),
  );
  await app.getField('Password').fill('sweet peas');
  await app.tapControl('Open backup');
  await expect(app.getText('Wrong password')).toBeVisible();
  await app.getField('Password').fill('sweet peas ');
  await app.tapControl('Open backup');
  await expect(app.getControl('Replace all data?', 'dialog')).toContainText(
    '1 photo file is missing',
  );
});

test('a backup that had the lock on offers to turn it on', async ({ app }) => {
  await app.callPreview('set', { biometrics: 'pass' });
  await app.selectTab('Settings');
  await app.chooseFile(
    'Import a backup',
    'backup.zip',
    buildZip({
      'data.json': buildBackupData({ settings: { lockEnabled: true } }),
    }),
  );
  await app.tapControl('Replace all data');
  await app.tapControl('Turn on the lock');
  await expect(app.getControl(/^Biometric lock/, 'switch')).toBeChecked();
});

test('the export card appears 30 days after a change, until it is dismissed', async ({
  app,
}) => {
  const card = app.getText('only on this phone');
  await app.tapControl('Mark caught up with Mirel Oss');
  await app.leaveAndReturn(29 * 24 * HOUR_MS);
  await expect(card).toBeHidden();
  await app.leaveAndReturn(24 * HOUR_MS);
  await expect(card).toBeVisible();
  await app.tapControl('Dismiss');
  await expect(card).toBeHidden();
});
