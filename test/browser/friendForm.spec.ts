import {
  buildBackupData,
  buildFullBackupData,
} from '../support/recordBuilders';
import { expect, HOUR_MS, test } from './support/fixtures';

test.describe('adding a friend', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.tapControl('Add someone');
    await app.getField('Name').fill('  Mirel Oss ');
  });

  test('a double tap saves one friend, trimmed', async ({ app }) => {
    await app.getControl('Save').dblclick();
    expect((await app.callPreview('snapshot')).friends).toMatchObject([
      { name: 'Mirel Oss', nickname: null },
    ]);
  });

  test('leaving asks first and keeps the text', async ({ app }) => {
    await app.tapControl('Back');
    await app.tapControl('Keep editing');
    await expect(app.getField('Name')).toHaveValue('  Mirel Oss ');
  });

  test("Android's back button closes a sheet first", async ({ app, page }) => {
    await app.tapControl('Month');
    expect(await app.callPreview('pressBackButton')).toBe(true);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('31 April is refused', async ({ app }) => {
    await app.fillYearlyDate('31', 'April');
    await app.tapControl('Save');
    await expect(app.getText('April has days 1 to 30')).toBeVisible();
  });

  test('the calendar fills the birthday', async ({ app }) => {
    await app.pickDate(/^Pick from calendar/, '1991-05-12');
    await app.tapControl('Save');
    expect((await app.callPreview('snapshot')).friends).toMatchObject([
      { birthdayDay: 12, birthdayMonth: 5, birthdayYear: 1991 },
    ]);
  });

  test('a failed save keeps the form and its text', async ({ app }) => {
    await app.callPreview('set', { disk: 'full' });
    await app.tapControl('Save');
    await expect(app.getText('Your phone is out of space')).toBeVisible();
    await expect(app.getField('Name')).toHaveValue('  Mirel Oss ');
  });

  test('an avatar survives a reload', async ({ app, page }) => {
    await app.tapControl('Add a photo');
    await app.chooseImage();
    await app.getControl('Change photo').waitFor();
    await app.tapControl('Save');
    await app.getControl('Edit').waitFor();
    await page.reload();
    await expect(app.getControl(/^Mirel Oss/).locator('img')).toHaveJSProperty(
      'naturalWidth',
      640,
    );
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a 12 May birthday reads 12 May in the list and the form', async ({
      app,
    }) => {
      await app.openApp({
        now: '2027-05-01T23:30',
        data: buildFullBackupData(),
      });
      await expect(app.getControl(/turns 36/)).toContainText('12 May');
      await app.openFriend();
      await app.tapControl('Edit');
      await expect(app.getField('Day')).toHaveValue('12');
    });
  });
}

test('the delete confirmation can keep a friend in memory', async ({ app }) => {
  await app.openApp({ data: buildFullBackupData() });
  await app.openFriend();
  await app.tapControl('Edit');
  await app.tapControl('Delete this person');
  await app.tapControl(/^Keep in memory instead/);

  await expect(app.getText(/^In memory ·/)).toBeVisible();
  expect(await app.listPending()).toEqual([]);
});

test('a sheet ignores the second half of a double tap', async ({ app }) => {
  await app.openApp({ data: buildBackupData() });
  await app.openFriend();
  await app.tapControl('Edit');
  await app.getControl('Delete this person').hover();
  await app.runWithPausedTimers(async () => {
    await app.tapControl('Delete this person');
    await app.getControl(/^Delete Removes/).click({ force: true });
  });

  expect((await app.callPreview('snapshot')).friends).toHaveLength(1);
});

test('a friend can be paused from the form', async ({ app }) => {
  await app.openApp({ data: buildBackupData() });
  await app.openFriend();
  await app.tapControl('Edit');
  await app.selectOption('Paused');
  await app.tapControl('Save');

  await expect(app.getText(/^Paused ·/)).toBeVisible();
});

test('acceptance check 12: cascade delete', async ({ app }) => {
  await app.openApp({ data: buildFullBackupData() });
  await app.openFriend('Scrapbook');
  await app.addPhoto('Snow day');
  await app.callPreview('advance', 12 * HOUR_MS);
  const listLeftovers = () =>
    Promise.all(
      ['files', 'pending', 'delivered'].map(method => app.callPreview(method)),
    );
  expect(await listLeftovers()).not.toContainEqual([]);

  await app.tapControl('Edit');
  await app.tapControl('Delete this person');
  await app.tapControl(/^Delete Removes/);

  await expect(app.getControl('Add your first person')).toBeVisible();
  expect(
    Object.values(await app.callPreview('snapshot'))
      .filter(Array.isArray)
      .flat(),
  ).toEqual([]);
  expect(await listLeftovers()).toEqual([[], [], []]);
});
