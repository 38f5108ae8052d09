import { buildBackupData } from '../support/recordBuilders';
import { buildVcard } from '../support/vcardBuilder';
import { expect, test } from './support/fixtures';

const VCARD_FILE =
  buildVcard(['FN:Mirel Oss']) +
  buildVcard(['FN:Łucja Marek', 'BDAY:1990-02-30']) +
  buildVcard(['TEL:555 0100']);

test('a fresh install reaches 30 people with birthdays and a rhythm in six taps', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.tapControl('Choose from contacts');
  await app.getControl(/^Amara/, 'checkbox').waitFor();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await app.tapControl('Everyone with a birthday');
  await app.tapControl(/^Rhythm/);
  await app.selectOption('Monthly');
  await app.tapControl('Add 30 people');
  await app.tapControl('OK');

  const { friends } = await app.callPreview('snapshot');
  expect(
    friends.filter(
      ({ birthdayDay, rhythm }) => birthdayDay && rhythm === 'monthly',
    ),
  ).toHaveLength(30);
  expect(app.tapCount).toBe(6);
});

test.describe('without access to contacts', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ data: buildBackupData() });
    await app.callPreview('set', { contacts: 'denied' });
    await app.tapControl('Add someone');
    await app.tapControl('Choose from contacts');
    await app.getControl('Open settings').waitFor();
  });

  test('the contacts load once access is granted', async ({ app }) => {
    await app.callPreview('set', { contacts: 'granted' });
    await expect(app.getControl(/^Amara/, 'checkbox')).toBeVisible();
  });

  test('a vCard file marks who is already in the circle', async ({ app }) => {
    await app.chooseFile('Use a vCard file', 'people.vcf', VCARD_FILE);
    await expect(app.getControl(/^Mirel Oss/, 'checkbox')).toContainText(
      'Already in your circle',
    );
  });

  test('the summary says what was left out and why', async ({ app, page }) => {
    await app.chooseFile('Use a vCard file', 'people.vcf', VCARD_FILE);
    await page.getByRole('searchbox').fill('lucja');
    await app.tapControl('Select all');
    await app.tapControl('Add 1 person');
    await expect(app.getControl('1 person added', 'dialog')).toContainText(
      "Left out: 1 contact with no name 1 date that couldn't be read",
    );
  });

  test('a file that is no vCard names the cause', async ({ app }) => {
    await app.chooseFile('Use a vCard file', 'people.vcf', 'name,phone');
    await expect(app.getText('This is not a vCard file')).toBeVisible();
  });
});
