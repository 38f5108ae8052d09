import fs from 'node:fs';

import { unzipSync } from 'fflate';

import {
  buildBackupData,
  buildFriend,
  buildGift,
} from '../support/recordBuilders';
import { expect, test } from './support/fixtures';

test('acceptance check 1: name required', async ({ app }) => {
  await app.openApp();
  await app.tapControl('Add your first person');
  await app.tapControl('Save');

  await expect(app.getText('Name is required')).toBeVisible();
  expect((await app.callPreview('snapshot')).friends).toEqual([]);
});

test('acceptance check 2: weekly due date', async ({ app }) => {
  await app.openApp({ data: buildBackupData() });
  await app.openFriend();
  await app.tapControl('Edit');
  await app.selectOption('Weekly');
  await app.tapControl('Save');
  await app.tapControl('Mark caught up');

  await expect(app.getText(/^8 March$/)).toBeVisible();
  expect((await app.listPending())[0]).toMatchObject({
    time: '2027-03-08T09:00',
    title: 'Check in with Mirel Oss',
  });
});

test('acceptance check 3: overdue on Home', async ({ app }) => {
  await app.openApp({
    data: buildBackupData({
      friends: [
        buildFriend({ rhythm: 'monthly', lastContactAt: '2027-01-20' }),
      ],
    }),
  });

  await expect(app.getControl('Due now', 'heading')).toBeVisible();
  await expect(
    app.getControl('Mirel Oss 9 days overdue · monthly'),
  ).toBeVisible();
});

for (const [time, expectedTime, expectedTitle] of [
  ['08:00', '2026-10-09T09:00', "Biscuit's 6th gotcha day"],
  ['10:00', '2027-10-09T09:00', "Biscuit's 7th gotcha day"],
]) {
  test(`acceptance check 4: gotcha day added at ${time}`, async ({ app }) => {
    await app.openApp({ now: `2026-10-09T${time}`, data: buildBackupData() });
    await app.openFriend('Dates');
    await app.tapControl('Add date');
    await app.selectOption('Gotcha day');
    await app.getField('Pet name (optional)').fill('Biscuit');
    await app.fillYearlyDate('9', 'October', '2020');
    await app.tapControl('Save');

    await expect(
      app.getControl(/Biscuit's 6th gotcha day.*Today/),
    ).toBeVisible();
    expect((await app.listPending())[0]).toMatchObject({
      time: expectedTime,
      title: expectedTitle,
    });
  });
}

test('acceptance check 5: leap day', async ({ app }) => {
  await app.openApp({
    now: '2027-02-10T08:00',
    data: buildBackupData({
      friends: [
        buildFriend({ birthdayMonth: 2, birthdayDay: 29, birthdayYear: 1996 }),
      ],
    }),
  });

  await expect(app.getControl(/turns 31/)).toContainText('28 Feb');
});

test('acceptance check 6: nudge from notification', async ({ app }) => {
  await app.openApp({ data: buildBackupData() });
  await app.openFriend('Dates');
  await app.tapControl('Add nudge');
  await app.tapControl('Interview');
  await app.pickDate(/^Due date/, '2027-03-01');
  await app.pickDate(/^Due time/, '08:01');
  await app.tapControl('Save');
  await expect(app.getControl(/^Ask how the interview went/)).toBeVisible();

  await app.callPreview('advance', 60_000);
  const [notification] = await app.callPreview('delivered');
  await app.callPreview('press', notification.id, 'done');

  expect((await app.callPreview('snapshot')).nudges).toMatchObject([
    { state: 'done' },
  ]);
  await expect(app.getControl(/^Ask how the interview went/)).toBeHidden();
});

test('acceptance check 7: gift status', async ({ app }) => {
  await app.openApp({ data: buildBackupData({ giftIdeas: [buildGift()] }) });
  await app.openFriend('Gifts');
  await app.tapControl('Idea: Pottery tool roll');

  await expect(app.getControl('Bought: Pottery tool roll')).toHaveText(
    'Bought',
  );
});

test('acceptance check 8: backup round trip', async ({ app, page }) => {
  await app.openApp({
    data: buildBackupData({
      friends: [buildFriend(), buildFriend({ id: 'tavi', name: 'Tavi Kerr' })],
    }),
  });
  await app.openFriend('Scrapbook');
  await app.addPhoto('Snow day');
  await app.tapControl('Back');
  const [fileName] = await app.callPreview('files');

  await app.selectTab('Settings');
  await app.tapControl(/^Export a backup/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapControl('Share backup'),
  ]);
  const zipBytes = fs.readFileSync(await download.path());
  expect(Object.keys(unzipSync(zipBytes))).toEqual([
    'data.json',
    `photos/${fileName}`,
  ]);

  await app.tapControl('Delete all data');
  await expect(app.getControl('Delete everything')).toBeDisabled();
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.tapControl('Delete everything');
  await expect(app.getControl('Add your first person')).toBeVisible();
  expect(await app.callPreview('files')).toEqual([]);

  await app.chooseFile(
    'Restore a backup',
    download.suggestedFilename(),
    zipBytes,
  );
  await expect(
    app.getText('holds 2 people, 0 notes and 1 photo'),
  ).toBeVisible();
  await app.tapControl('Replace all data');
  await expect(app.getControl(/^Tavi Kerr/)).toBeVisible();
  await app.openFriend('Scrapbook');
  await expect(app.getControl(/Snow day/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('acceptance check 9: lock', async ({ app, page }) => {
  await app.openApp({ data: buildBackupData() });
  await app.enableLock();
  await app.leaveAndReturn(120_000);
  await app.tapControl('Try again');

  await expect(app.getText("That didn't match.")).toBeVisible();
  expect(await page.locator('body').innerText()).not.toContain('Mirel');
});

test('acceptance check 10: denied notifications', async ({ app, page }) => {
  await app.openApp();
  await app.callPreview('set', { notifications: 'denied' });
  await page.reload();

  await expect(
    app.getControl('Reminders are off — enable in Settings'),
  ).toBeVisible();
});

test('acceptance check 11: theme', async ({ app, page }) => {
  const midnightTextColor = 'rgb(244, 238, 255)';
  await app.openApp();
  await app.selectTab('Settings');
  await app.selectOption('Midnight Velvet');
  await expect(app.getControl('Settings', 'heading')).toHaveCSS(
    'color',
    midnightTextColor,
  );
  await app.selectTab('Circle');
  await expect(app.getControl('Dearfolk', 'heading')).toHaveCSS(
    'color',
    midnightTextColor,
  );

  await page.reload();

  await expect(app.getControl('Dearfolk', 'heading')).toHaveCSS(
    'color',
    midnightTextColor,
  );
});
