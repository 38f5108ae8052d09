import {
  buildBackupData,
  buildDate,
  buildFullBackupData,
} from '../support/recordBuilders';
import { expect, HOUR_MS, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp({ data: buildFullBackupData() }));

test.describe('the Reminders list', () => {
  test.beforeEach(({ app }) => app.selectTab('Reminders'));

  test('a birthday shows its waiting gift ideas', async ({ app }) => {
    await expect(app.getControl(/^Mirel Oss turns 36/)).toContainText(
      '1 gift idea',
    );
  });

  test('a swipe marks a nudge done, and Undo brings it back', async ({
    app,
  }) => {
    const row = app.getControl(/^Ask how the interview went/);
    await app.swipeLeft(row);
    await app.tapControl('Done');
    await expect(row).toBeHidden();
    await app.tapControl('Undo');
    await expect(row).toBeVisible();
  });

  test('the menu snoozes a check-in without a swipe', async ({ app }) => {
    await app.tapControl('More actions for Check in with Mirel Oss');
    await app.tapControl('Snooze');
    await app.tapControl(/^3 days/);
    await expect(app.getControl(/^Check in with Mirel Oss/)).toContainText(
      'Thu 4 Mar',
    );
  });

  test('it shows a change made on another tab', async ({ app }) => {
    await app.selectTab('Circle');
    await app.tapControl('Mark caught up with Mirel Oss');
    await app.selectTab('Reminders');
    await expect(app.getControl(/^Check in with Mirel Oss/)).toContainText(
      '1 Apr',
    );
  });
});

test.describe('the nudge form', () => {
  test.beforeEach(async ({ app }) => {
    await app.openFriend('Dates');
    await app.tapControl('Add nudge');
  });

  test('the due day follows the event day until it is edited', async ({
    app,
  }) => {
    await app.pickDate(/^Event day/, '2027-03-10');
    await expect(app.getControl('Due date: 11 March')).toBeVisible();
    await app.pickDate(/^Due time/, '18:00');
    await app.pickDate(/^Event day/, '2027-03-20');
    await expect(app.getControl('Due date: 11 March')).toBeVisible();
  });

  test('a time in the past is refused', async ({ app }) => {
    await app.tapControl('Exam');
    await app.pickDate(/^Due date/, '2027-02-27');
    await app.tapControl('Save');
    await expect(app.getText('That time is in the past')).toBeVisible();
  });
});

test('adding an event day keeps the due time of a saved nudge', async ({
  app,
}) => {
  await app.openFriend('Dates');
  await app.tapControl(/^Ask how the interview went/);
  await app.pickDate(/^Event day/, '2027-03-10');
  await expect(app.getControl('Due time: 6:00 PM')).toBeVisible();
});

test('a tapped notification opens its friend', async ({ app }) => {
  await app.callPreview('background');
  await app.callPreview('advance', 12 * HOUR_MS);
  const [notification] = await app.callPreview('delivered');
  await app.callPreview('press', notification.id, 'default');
  await expect(app.getControl('Mirel Oss', 'heading')).toBeVisible();
});

test('a large circle lists its distant dates too', async ({ app }) => {
  const specialDates = [3, 9].flatMap(month =>
    Array.from({ length: 30 }, () => buildDate({ month, day: 20 })),
  );
  await app.callPreview('restore', buildBackupData({ specialDates }));
  await app.selectTab('Reminders');
  await expect(app.getControl('Later', 'heading').locator('..')).toHaveText(
    'Later60',
  );
});

test('a tapped round-up opens Reminders', async ({ app }) => {
  await app.callPreview('advance', 7 * 24 * HOUR_MS);
  const roundUp = (await app.callPreview('delivered')).find(({ title }) =>
    title.includes('would love to hear'),
  );
  await app.callPreview('press', roundUp.id, 'default');
  await expect(app.getControl('Reminders', 'heading')).toBeVisible();
});

test('granting permission later fills the queue and removes the banner', async ({
  app,
}) => {
  await app.callPreview('set', { notifications: 'denied' });
  await app.tapControl('Mark caught up with Mirel Oss');
  const hasCheckIn = async () =>
    (await app.listPending()).some(
      ({ title }) => title === 'Check in with Mirel Oss',
    );
  expect(await hasCheckIn()).toBe(false);

  await app.callPreview('set', { notifications: 'granted' });

  expect(await hasCheckIn()).toBe(true);
  await expect(app.getText('Reminders are off')).toBeHidden();
});

test.describe('notification settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.selectTab('Settings');
    await app.tapControl(/^Notifications/);
  });

  test('a heads-up is scheduled once chosen', async ({ app }) => {
    await app.selectOption('1 day');
    expect(await app.listPending()).toContainEqual(
      expect.objectContaining({
        time: '2027-03-05T09:00',
        title: "Tomorrow: Biscuit's 7th gotcha day",
      }),
    );
  });

  test('denied exact alarms link to their system page', async ({ app }) => {
    await app.callPreview('set', { alarms: 'denied' });
    await app.tapControl(/^Exact alarms Off/);
    expect(await app.callPreview('listSystemCalls')).toEqual([
      'settings:alarms',
    ]);
  });
});
