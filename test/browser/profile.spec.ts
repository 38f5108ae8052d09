import {
  buildDossierEntry,
  buildFullBackupData,
} from '../support/recordBuilders';
import { expect, test } from './support/fixtures';

const dossierEntries = [
  buildDossierEntry(),
  buildDossierEntry({ section: 'sizes', key: 'Shoe', value: 'EU 39' }),
  buildDossierEntry({ section: 'sizes', key: 'Ring', value: 'EU 54' }),
];

test.beforeEach(({ app }) =>
  app.openApp({ data: buildFullBackupData({ dossierEntries }) }),
);

test('an allergy is one tap from Home', async ({ app }) => {
  await app.openFriend();
  await expect(app.getText('Allergic to Hazelnuts')).toBeInViewport();
  expect(app.tapCount).toBe(1);
});

test('a size is two taps from Home', async ({ app }) => {
  await app.openFriend('Dossier');
  await expect(app.getText('EU 39')).toBeInViewport();
  expect(app.tapCount).toBe(2);
});

test('an earlier catch-up becomes the last contact', async ({ app }) => {
  await app.openFriend();
  await app.tapControl('Log an earlier one');
  await app.pickDate(/^Day/, '2027-02-20');
  await app.getField('What you did (optional)').fill('Cinema');
  await app.tapControl('Save');

  await expect(app.getControl('20 Feb Cinema')).toBeVisible();
  await expect(app.getText(/^20 March$/)).toBeVisible();
});

test('a call hands off to the phone and asks on return', async ({ app }) => {
  await app.openFriend();
  await app.tapControl('Call');
  expect(await app.callPreview('listSystemCalls')).toEqual([
    'tel:+447700900123',
  ]);
  await app.leaveAndReturn(300_000);
  await app.tapControl('Yes, we caught up');

  expect((await app.callPreview('snapshot')).friends[0].lastContactAt).toBe(
    '2027-03-01',
  );
});

test('a preset adds a dossier entry', async ({ app }) => {
  await app.openFriend('Dossier');
  await app.tapControl('Add Coffee');
  await app.getField('Detail').fill('Oat flat white');
  await app.tapControl('Save');

  await expect(app.getControl('Coffee Oat flat white')).toBeVisible();
});

test('a dossier entry moves up', async ({ app, page }) => {
  await app.openFriend('Dossier');
  await app.tapControl('More actions for Ring');
  await app.tapControl('Move up');

  await expect(page.getByText(/^EU \d+/)).toHaveText(['EU 54', 'EU 39']);
});

test('a dossier entry is deleted after confirmation', async ({ app, page }) => {
  await app.openFriend('Dossier');
  await app.tapControl('More actions for Ring');
  await app.tapControl('Delete');
  await app.getText('Delete this detail?').waitFor();
  await app.tapControl('Delete');

  await expect(page.getByText(/^EU \d+/)).toHaveText(['EU 39']);
});

test('a double tap moves a gift one status', async ({ app }) => {
  await app.openFriend('Gifts');
  await app.doubleTapControl(/^Idea:/);

  expect((await app.callPreview('snapshot')).giftIdeas[0].status).toBe(
    'bought',
  );
});

test('a bought gift shows under Before you meet', async ({ app }) => {
  await app.openFriend('Gifts');
  await app.tapControl('Add gift idea');
  await app.getField('Title').fill('Film');
  await app.selectOption('Bought');
  await app.tapControl('Save');
  await app.selectTab('Overview');

  await expect(app.getText('Bought, not yet given: Film')).toBeVisible();
});
