import fs from 'node:fs';

import {
  buildBackupData,
  buildCatchUp,
  buildDate,
  buildDossierEntry,
  buildFriend,
  buildFullBackupData,
  buildGift,
  buildNote,
  buildNudge,
  buildPhoto,
} from '../../support/recordBuilders';
import { buildZip } from '../../support/zipBuilder';
import type { AppDriver } from './appDriver';

type Inspect = (screenName: string) => Promise<void>;

const padText = (text: string, length: number) =>
  `${text.padEnd(length - 1, ' Wolfeschlegelstein von und zu Achterberg')}a`;

/** A circle whose first friend has text at the limit of each field. */
function buildLimitData(themeId: string) {
  const [friend] = buildFullBackupData().friends;
  const otherFriends = ['butter', 'sage', 'lagoon', 'sky', 'lilac'].map(
    (paletteId, index) =>
      buildFriend({
        id: paletteId,
        paletteId,
        name: `Person ${index}`,
        rhythm: 'weekly',
        lastContactAt: '2027-02-21',
      }),
  );
  return buildFullBackupData({
    friends: [
      {
        ...friend,
        name: padText('Mirel Oss', 80),
        nickname: padText('Miri', 80),
      },
      ...otherFriends,
    ],
    notes: [
      buildNote(),
      buildNote({ body: padText('A long note', 2000), color: 'sky' }),
    ],
    photos: [
      buildPhoto(),
      buildPhoto({ caption: padText('A long caption', 200) }),
    ],
    dossierEntries: [
      buildDossierEntry(),
      buildDossierEntry({
        section: 'orders',
        key: padText('Coffee', 40),
        value: padText('Oat', 200),
      }),
    ],
    giftIdeas: [
      buildGift(),
      buildGift({
        title: padText('A long gift', 120),
        priceHint: '€14',
        status: 'bought',
      }),
    ],
    specialDates: [
      buildDate({ year: 2020 }),
      buildDate({
        kind: 'milestone',
        petName: null,
        label: padText('A long milestone', 120),
      }),
    ],
    nudges: [buildNudge({ title: padText('A long nudge', 120) })],
    catchUps: [buildCatchUp({ note: padText('Ramen', 200) })],
    settings: { themeId },
  });
}

function createVisitor(app: AppDriver, inspect: Inspect) {
  return async (buttonName: string | RegExp, closeButtonName = 'Back') => {
    await app.tapControl(buttonName);
    await inspect(`after ${buttonName}`);
    await app.tapControl(closeButtonName);
  };
}

async function visitTabs(app: AppDriver, inspect: Inspect, tabNames: string[]) {
  for (const tabName of tabNames) {
    await app.selectTab(tabName);
    await inspect(tabName);
  }
}

/** Leaves the lock on, with further prompts failing. */
async function visitProtectedBackupSheets(app: AppDriver, inspect: Inspect) {
  await app.enableLock();
  await app.callPreview('set', { biometrics: 'ask' });
  await app.selectTab('Settings');
  await app.tapControl(/^Export a backup/);
  await app.getField('Password').fill('sweet peas');
  await app.getField('Repeat password').fill('sweet peas');
  await app.tapControl('Save to a file');
  // The unanswered prompt keeps the progress sheet open. axe skips whatever is behind a modal.
  await app.page.locator('dialog').evaluate(prompt => {
    prompt.close();
    prompt.show();
  });
  await inspect('progress sheet');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapControl('Match'),
  ]);

  await app.callPreview('set', { biometrics: 'pass' });
  await app.chooseFile(
    'Import a backup',
    'backup.zip',
    fs.readFileSync(await download.path()),
  );
  await app.getField('Password').waitFor();
  await inspect('password sheet');
  await app.tapControl('Cancel');
  await app.callPreview('set', { biometrics: 'fail' });
}

export async function visitEmptyScreens(
  app: AppDriver,
  themeId: string,
  inspect: Inspect,
) {
  await app.openApp({
    data: buildBackupData({ friends: [], settings: { themeId } }),
  });
  await app.callPreview('set', {
    notifications: 'denied',
    contacts: 'denied',
    biometrics: 'none',
  });
  await visitTabs(app, inspect, ['Reminders', 'Settings', 'Circle']);
  await createVisitor(app, inspect)('Choose from contacts');
  await app.tapControl('Add your first person');
  await createVisitor(app, inspect)('Save');
  await app.callPreview('restore', buildBackupData({ settings: { themeId } }));
  await app.openFriend();
  await visitTabs(app, inspect, [
    'Overview',
    'Notes',
    'Scrapbook',
    'Dossier',
    'Gifts',
    'Dates',
  ]);
  await app.callPreview('set', { key: 'unreadable' });
  await app.page.reload();
  await inspect('key error');
}

export async function visitMainScreens(
  app: AppDriver,
  themeId: string,
  inspect: Inspect,
) {
  const visitScreen = createVisitor(app, inspect);
  await app.openApp({ data: buildLimitData(themeId) });
  await inspect('Home');
  await visitScreen('Show all');
  await visitScreen('Quick capture');
  await app.page.getByRole('searchbox').fill('achter');
  await inspect('search');
  await visitTabs(app, inspect, ['Reminders']);
  await visitScreen(/^More actions/, 'Cancel');
  await app.selectTab('Settings');
  await visitScreen(/^Notifications/);
  await visitScreen(/^Export a backup/);
  await visitScreen('Add people from contacts');
  await visitScreen('Delete all data', 'Cancel');
  await app.chooseFile(
    'Import a backup',
    'backup.zip',
    buildZip({ 'data.json': buildFullBackupData() }),
  );
  await app.getControl('Replace all data').waitFor();
  await inspect('restore confirmation');
  await app.tapControl('Cancel');
  await visitProtectedBackupSheets(app, inspect);
  await app.leaveAndReturn(60_000);
  await inspect('lock');
}

export async function visitProfileScreens(
  app: AppDriver,
  themeId: string,
  inspect: Inspect,
) {
  const visitScreen = createVisitor(app, inspect);
  await app.openApp({ data: buildLimitData(themeId) });
  await app.openFriend();
  await inspect('Overview');
  await visitScreen('Log an earlier one');
  await app.tapControl('Edit');
  await visitScreen(/^Month/, 'Cancel');
  await visitScreen(/^When you met/, 'Cancel');
  await inspect('friend form');
  await app.tapControl('Back');

  for (const [tabName, buttonName] of [
    ['Notes', /^A long note/],
    ['Dossier', /^Coffee/],
    ['Gifts', /^A long gift/],
    ['Dates', /^Biscuit/],
  ] as const) {
    await visitTabs(app, inspect, [tabName]);
    await visitScreen(buttonName);
  }
  await visitScreen(/^A long nudge/);
  await visitTabs(app, inspect, ['Scrapbook']);
  await app.tapControl(/A long caption/);
  await inspect('photo viewer');
  await visitScreen('Edit photo');
}
