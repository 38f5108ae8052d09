import { buildFullBackupData } from '../support/recordBuilders';
import { expect, HOUR_MS, test } from './support/fixtures';

async function expectOnlyLockScreen(page) {
  await expect(page.getByRole('button')).toHaveText(['Try again']);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Mirel|swim/);
  await expect(page.getByTestId('private-content')).toHaveCSS('opacity', '0');
}

test.beforeEach(({ app }) => app.openApp({ data: buildFullBackupData() }));

test('the toggle is disabled, with an explanation, without biometrics', async ({
  app,
}) => {
  await app.callPreview('set', { biometrics: 'none' });
  await app.selectTab('Settings');
  await expect(
    app.getControl(/^Biometric lock No biometrics are enrolled/, 'switch'),
  ).toBeDisabled();
});

test.describe('with the lock on', () => {
  test.beforeEach(({ app }) => app.enableLock());

  test('59 seconds away does not lock', async ({ app }) => {
    await app.leaveAndReturn(59_000);
    await expect(app.getControl(/^Mirel Oss/)).toBeVisible();
  });

  test('60 seconds away locks', async ({ app, page }) => {
    await app.leaveAndReturn(60_000);
    await expectOnlyLockScreen(page);
  });

  test('a launch mounts nothing private', async ({ page }) => {
    await page.reload();
    await expectOnlyLockScreen(page);
    await expect(page.getByTestId('private-content')).toBeEmpty();
  });

  test('Lock now locks at once', async ({ app }) => {
    await app.selectTab('Settings');
    await app.tapControl('Lock now');
    await expect(app.getText('Your circle is locked.')).toBeVisible();
  });

  const overlayOpeners = {
    'a toast': app => app.tapControl('Mark caught up with Mirel Oss'),
    'a sheet': async app => {
      await app.selectTab('Reminders');
      await app.tapControl('More actions for Check in with Mirel Oss');
    },
    'the photo viewer': async app => {
      await app.openFriend('Scrapbook');
      await app.tapControl(/Last swim/);
    },
  };
  for (const [title, openOverlay] of Object.entries(overlayOpeners)) {
    test(`${title} does not show through`, async ({ app, page }) => {
      await openOverlay(app);
      await app.leaveAndReturn(60_000);
      await expectOnlyLockScreen(page);
    });
  }

  test('unlocking leads to Home', async ({ app }) => {
    await overlayOpeners['the photo viewer'](app);
    await app.leaveAndReturn(60_000);
    await app.unlockApp();
    await expect(app.getControl('Your circle', 'heading')).toBeVisible();
  });

  test('a half-written form is still there after unlocking', async ({
    app,
  }) => {
    await app.tapControl('Add someone');
    await app.getField('Name').fill('Half a na');
    await app.leaveAndReturn(60_000);
    await app.unlockApp();
    await expect(app.getField('Name')).toHaveValue('Half a na');
  });

  test('a half-written note is still open after its automatic save and an unlock', async ({
    app,
  }) => {
    await app.openFriend('Notes');
    await app.tapControl('Add note');
    await app.getField('Note').fill('Half a tho');
    await app.leaveAndReturn(60_000);
    await app.unlockApp();
    await app.callPreview('waitUntilSettled');
    await expect(app.getField('Note')).toHaveValue('Half a tho');
  });

  test('a tapped notification opens its friend only after unlocking', async ({
    app,
    page,
  }) => {
    await app.callPreview('background');
    await app.callPreview('advance', 12 * HOUR_MS);
    const [notification] = await app.callPreview('delivered');
    await app.callPreview('press', notification.id, 'default');
    await expectOnlyLockScreen(page);
    await app.unlockApp();
    await expect(app.getControl('Mirel Oss', 'heading')).toBeVisible();
  });

  test('a notification about the friend who was already open shows that friend after unlocking', async ({
    app,
  }) => {
    await app.openFriend();
    await app.callPreview('background');
    await app.callPreview('advance', 12 * HOUR_MS);
    await app.callPreview(
      'press',
      (
        await app.callPreview('delivered')
      )[0].id,
      'default',
    );
    await app.unlockApp();
    await app.callPreview('waitUntilSettled');
    await expect(app.getText('Before you meet')).toBeVisible();
  });

  test('a prompt that succeeds in the background does not cover a later absence', async ({
    app,
    page,
  }) => {
    await app.callPreview('set', { biometrics: 'ask' });
    await app.leaveAndReturn(60_000);
    await app.callPreview('background');
    await app.tapControl('Match');
    await app.callPreview('set', { biometrics: 'fail' });
    await app.callPreview('advance', HOUR_MS);
    await app.callPreview('foreground');
    await expectOnlyLockScreen(page);
  });

  test('a typed export password is still there after unlocking', async ({
    app,
  }) => {
    await app.selectTab('Settings');
    await app.tapControl(/^Export a backup/);
    await app.getField('Password').fill('sweet peas');
    await app.leaveAndReturn(60_000);
    await app.unlockApp();
    await expect(app.getField('Password')).toHaveValue('sweet peas');
  });

  test('a phone without a passcode opens with an explanation', async ({
    app,
  }) => {
    await app.callPreview('set', { biometrics: 'none' });
    await app.leaveAndReturn(60_000);
    await expect(app.getText('the lock is now off')).toBeVisible();
    await app.tapControl('Continue');
    await expect(app.getControl(/^Mirel Oss/)).toBeVisible();
  });
});

test.describe('with an unreadable key', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.callPreview('set', { key: 'unreadable' });
    await page.reload();
    await app.getText('Restart your phone').waitFor();
  });

  test('Try again opens the circle once the key is readable', async ({
    app,
  }) => {
    await app.callPreview('set', { key: 'readable' });
    await app.tapControl('Try again');
    await expect(app.getControl(/^Mirel Oss/)).toBeVisible();
  });

  test('erasing is offered only at the second start', async ({ app, page }) => {
    await app.tapControl('Try again');
    await expect(app.getControl('Erase and start again')).toBeHidden();
    await page.reload();
    await app.tapControl('Erase and start again');
    await app.getField('Type DELETE to confirm').fill('DELETE');
    await app.tapControl('Erase everything');
    await expect(app.getControl('Add your first person')).toBeVisible();
  });
});
