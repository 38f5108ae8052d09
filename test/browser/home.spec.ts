import {
  buildBackupData,
  buildFriend,
  buildFullBackupData,
  buildNote,
} from '../support/recordBuilders';
import { expect, HOUR_MS, test } from './support/fixtures';

const buildDueFriends = count =>
  Array.from({ length: count }, (_, index) =>
    buildFriend({
      id: `due-${index}`,
      name: `Person ${index}`,
      rhythm: 'weekly',
    }),
  );

test('a newcomer adds a friend, is reminded, catches up and reloads', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.tapControl('Add your first person');
  await app.getField('Name').fill('Mirel Oss');
  await app.selectOption('Weekly');
  await app.fillYearlyDate('12', 'May', '1991');
  await app.tapControl('Save');
  await expect(app.getText('Birthday 12 May')).toBeVisible();
  await app.tapControl('Back');

  await app.callPreview('advance', 169 * HOUR_MS);
  expect(await app.callPreview('delivered')).toMatchObject([
    { title: 'Check in with Mirel Oss' },
  ]);
  await app.tapControl('Mark caught up with Mirel Oss');
  await expect(app.getText('Caught up today')).toBeVisible();
  await page.reload();

  expect((await app.callPreview('snapshot')).friends).toMatchObject([
    { lastContactAt: '2027-03-08', birthdayYear: 1991 },
  ]);
});

test('one tap marks a due friend caught up, with a haptic', async ({ app }) => {
  await app.openApp({ data: buildBackupData({ friends: buildDueFriends(1) }) });
  await app.tapControl('Mark caught up with Person 0');

  await expect(app.getControl('Due now', 'heading')).toBeHidden();
  expect(await app.callPreview('listSystemCalls')).toEqual(['haptic']);
});

test('Undo makes the friend due again', async ({ app }) => {
  await app.openApp({ data: buildBackupData({ friends: buildDueFriends(1) }) });
  await app.tapControl('Mark caught up with Person 0');
  await app.tapControl('Undo');

  await expect(app.getControl('Mark caught up with Person 0')).toBeVisible();
});

test('a double tap does not mark the next friend', async ({ app }) => {
  await app.openApp({ data: buildBackupData({ friends: buildDueFriends(2) }) });
  await app.doubleTapControl('Mark caught up with Person 0');

  expect((await app.callPreview('snapshot')).catchUps).toHaveLength(1);
});

test('Due now shows five rows until Show all', async ({ app, page }) => {
  await app.openApp({ data: buildBackupData({ friends: buildDueFriends(7) }) });
  const tickButtons = page.getByRole('button', { name: 'Mark caught up' });
  await expect(tickButtons).toHaveCount(5);
  await app.tapControl('Show all');
  await expect(tickButtons).toHaveCount(7);
});

test('an open Home rolls over at midnight', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-02-28T23:50:00Z') });
  await page.goto('/');
  await app.callPreview(
    'restore',
    buildBackupData({
      friends: [buildFriend({ rhythm: 'weekly', lastContactAt: '2027-02-22' })],
    }),
  );
  await expect(app.getText('Due today')).toBeHidden();
  await page.clock.fastForward('10:00');

  await expect(app.getText('Due today')).toBeVisible();
});

test('the list filters by relationship', async ({ app }) => {
  await app.openApp({
    data: buildBackupData({
      friends: [
        buildFriend(),
        buildFriend({ id: 'mum', name: 'Mum', relationship: 'family' }),
      ],
    }),
  });
  await app.selectOption('Family');

  await expect(app.getControl(/^Mum/)).toBeVisible();
  await expect(app.getControl(/^Mirel/)).toBeHidden();
});

test('search results replace Due now while the field keeps its focus', async ({
  app,
  page,
}) => {
  await app.openApp({ data: buildFullBackupData() });
  await page.getByRole('searchbox').pressSequentially('HAZEL', { delay: 40 });

  await expect(app.getControl(/^Mirel Oss Allergies: Hazelnuts/)).toBeVisible();
  await expect(app.getControl('Due now', 'heading')).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a mention opens its tab', async ({ app, page }) => {
  await app.openApp({ data: buildFullBackupData() });
  await page.getByRole('searchbox').fill('pottery');
  await app.tapControl(/Pottery tool roll/);

  await expect(app.getControl('Gifts', 'tab')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('scrolling loads further mentions', async ({ app, page }) => {
  await app.openApp({
    data: buildBackupData({
      notes: Array.from({ length: 70 }, (_, index) =>
        buildNote({ body: `Porto trip ${index}` }),
      ),
    }),
  });
  await page.getByRole('searchbox').fill('porto');
  await app.getControl(/trip 69$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getControl(/trip 0$/)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a failed write shows a message', async ({ app }) => {
  await app.openApp({ data: buildBackupData({ friends: buildDueFriends(1) }) });
  await app.callPreview('set', { disk: 'full' });
  await app.tapControl('Mark caught up with Person 0');

  await expect(app.getText('Your phone is out of space')).toBeVisible();
});

test('a failed read shows a message that retries', async ({ app }) => {
  await app.openApp({ data: buildFullBackupData() });
  await app.callPreview('set', { disk: 'unreadable' });
  await app.openFriend();
  await app.callPreview('set', { disk: 'working' });
  await app.tapControl(/couldn't be loaded/);

  await expect(app.getText('Before you meet')).toBeVisible();
});
