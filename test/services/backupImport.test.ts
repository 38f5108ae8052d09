import { MAX_BACKUP_JSON_BYTES } from '../../src/constants/limits';
import { AppError } from '../../src/rules/appError';
import {
  parseSnapshot,
  readSnapshot,
  replaceAllRows,
} from '../../src/services/backup/snapshots';
import { readSettings } from '../../src/services/settings';
import {
  buildBackupData,
  buildCatchUp,
  buildDate,
  buildFriend,
  buildFullBackupData,
  buildNote,
  buildPhoto,
} from '../support/recordBuilders';
import { SeededRandom } from '../support/seededRandom';
import {
  exportZip,
  importZip,
  launchApp,
  readStoredState,
} from '../support/serviceHarness';
import { buildZip } from '../support/zipBuilder';

const DATA = buildFullBackupData({
  friends: [buildFriend({ name: 'Éloïse' })],
});
const CLEAN_ZIP = buildZip({ 'data.json': DATA, 'photos/swim.jpg': 'photo' });

const buildZipWithTables = tables =>
  buildZip({ 'data.json': buildBackupData(tables) });

async function importIntoNewApp(zipBytes) {
  const app = await launchApp();
  await importZip(app, zipBytes);
  return readStoredState(app);
}

async function assertRefusal(app, zipBytes, expectedMessage, password = null) {
  const expectedState = await readStoredState(app);
  await expect(importZip(app, zipBytes, password)).rejects.toThrow(
    expectedMessage,
  );
  expect(await readStoredState(app)).toEqual(expectedState);
  expect(
    await app.device.files.listFilesRecursively(app.device.files.cacheRoot),
  ).toEqual([]);
}

describe('refused backups', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ data: buildFullBackupData() });
  });

  it.each([
    [
      'backslashes in paths',
      buildZip({ 'data.json': DATA, 'photos\\swim.jpg': 'photo' }),
      /backslashes/,
    ],
    ['a text file', Buffer.from('hello'), /not a zip/],
    ['a truncated zip', CLEAN_ZIP.slice(0, -40), /incomplete/],
    [
      'a zip without data.json',
      buildZip({ 'notes.txt': 'hello' }),
      /no data\.json/,
    ],
    [
      'two backups in one zip',
      buildZip({ 'a/data.json': DATA, 'b/data.json': DATA }),
      /more than one/,
    ],
    [
      'broken JSON',
      buildZip({ 'data.json': '{"friends": [' }),
      /not valid JSON/,
    ],
    [
      'Latin-1 text',
      buildZip({
        'data.json': Uint8Array.from(
          Buffer.from(JSON.stringify(DATA), 'latin1'),
        ),
      }),
      /UTF-8/,
    ],
    [
      'an invalid record',
      buildZipWithTables({ friends: [buildFriend({ name: '' })] }),
      /friends, record 1.*Name is required/,
    ],
    [
      'an impossible day',
      buildZipWithTables({ catchUps: [buildCatchUp({ day: '2027-02-29' })] }),
      /Not a real day/,
    ],
    [
      'a missing table',
      buildZipWithTables({ notes: undefined }),
      /notes is missing/,
    ],
    [
      'a duplicate id',
      buildZipWithTables({ friends: [buildFriend(), buildFriend()] }),
      /duplicate id/,
    ],
    [
      'a record without its friend',
      buildZipWithTables({ notes: [buildNote({ friendId: 'nobody' })] }),
      /friend who is missing/,
    ],
    [
      'a photo name that is a path',
      buildZipWithTables({
        photos: [buildPhoto({ fileUri: '../../dearfolk.db' })],
      }),
      /not a path/,
    ],
    [
      'an avatar that is a link',
      buildZipWithTables({
        friends: [buildFriend({ avatarUri: 'https://example.org/a.jpg' })],
      }),
      /not a path/,
    ],
    [
      'a newer version',
      buildZip({ 'data.json': { schemaVersion: 2 } }),
      /newer version/,
    ],
  ])(
    'names the cause and changes nothing for %s',
    (_title, zipBytes, expectedMessage) =>
      assertRefusal(app, zipBytes, expectedMessage),
  );

  it('names a wrong password', async () =>
    assertRefusal(
      app,
      await exportZip(app, 'secret'),
      /Wrong password/,
      'guess',
    ));

  it.each([
    [
      'an oversized data.json',
      [{ path: 'data.json', size: MAX_BACKUP_JSON_BYTES + 1 }],
      /128 MB/,
    ],
    [
      'too many entries',
      Array(100_001).fill({ path: 'data.json', size: 1 }),
      /100,000/,
    ],
    [
      'more than the free space',
      [
        { path: 'data.json', size: 1 },
        { path: 'photos/a.jpg', size: 2 ** 40 },
      ],
      /not enough space/,
    ],
  ])(
    'refuses %s before unpacking',
    async (_title, entries, expectedMessage) => {
      jest.spyOn(app.device.archive, 'listEntries').mockResolvedValue(entries);
      const extractSpy = jest.spyOn(app.device.archive, 'extractEntries');
      await assertRefusal(app, CLEAN_ZIP, expectedMessage);
      expect(extractSpy).not.toHaveBeenCalled();
    },
  );

  it('names a failed copy from a cloud drive', () => {
    jest
      .spyOn(app.device.documents, 'copyDocument')
      .mockRejectedValue(new Error('Provider is offline'));
    return assertRefusal(app, CLEAN_ZIP, /cloud drive/);
  });
});

describe('accepted backups', () => {
  const editedJson = `\uFEFF${JSON.stringify(
    Object.fromEntries(Object.entries(DATA).reverse()),
    null,
    2,
  ).replaceAll('\n', '\r\n')}`;

  it.each([
    [
      'zipped again',
      {
        'My backup/data.json': DATA,
        'My backup/photos/swim.jpg': 'photo',
        'My backup/photos/.DS_Store': '',
        '__MACOSX/My backup/._data.json': '',
      },
    ],
    [
      'saved by an editor',
      { 'data.json': editedJson, 'photos/swim.jpg': 'photo' },
    ],
    [
      'given unknown keys',
      {
        'data.json': {
          ...DATA,
          comment: 1,
          friends: [{ ...DATA.friends[0], mood: 'sunny' }],
        },
        'photos/swim.jpg': 'photo',
      },
    ],
  ])(
    'restores a backup that was %s like a clean one',
    async (_title, entries) => {
      expect(await importIntoNewApp(buildZip(entries))).toEqual(
        await importIntoNewApp(CLEAN_ZIP),
      );
    },
  );

  it('counts a missing photo and keeps its caption', async () => {
    const app = await launchApp();
    expect(
      (await importZip(app, buildZip({ 'data.json': DATA }))).missingPhotoCount,
    ).toBe(1);
    expect((await readSnapshot(app.runtime)).photos).toMatchObject([
      { caption: 'Last swim of summer' },
    ]);
  });

  it("keeps this phone's lock settings", async () => {
    const app = await launchApp();
    await importZip(
      app,
      buildZipWithTables({ settings: { lockEnabled: true, hideNames: true } }),
    );
    expect(await readSettings(app.runtime)).toMatchObject({
      lockEnabled: false,
      hideNames: false,
    });
  });

  it('derives the next check-in and a catch-up from the last contact', async () => {
    const friends = [
      buildFriend({
        rhythm: 'weekly',
        lastContactAt: '2027-02-01',
        nextCheckInAt: '2030-01-01',
      }),
    ];
    expect(
      await importIntoNewApp(
        buildZipWithTables({ friends, catchUps: undefined }),
      ),
    ).toMatchObject({
      friends: [{ nextCheckInAt: '2027-02-08' }],
      catchUps: [{ day: '2027-02-01' }],
    });
  });

  it('keeps a second, different birthday as a family date', async () => {
    const friends = [buildFriend({ birthdayMonth: 3, birthdayDay: 6 })];
    const specialDates = [
      buildDate({ kind: 'birthday', month: 6 }),
      buildDate({ kind: 'birthday' }),
    ];
    expect(
      (await importIntoNewApp(buildZipWithTables({ friends, specialDates })))
        .specialDates,
    ).toMatchObject([
      { kind: 'family', month: 6 },
      { kind: 'birthday', month: 3 },
    ]);
  });

  it('aligns the birthday mirror and keeps its id and done mark', async () => {
    const friends = [buildFriend({ birthdayMonth: 5, birthdayDay: 12 })];
    const specialDates = [
      buildDate({ id: 'mirror', kind: 'birthday', doneFor: '2026-05-12' }),
    ];
    expect(
      (await importIntoNewApp(buildZipWithTables({ friends, specialDates })))
        .specialDates,
    ).toMatchObject([
      { id: 'mirror', month: 5, day: 12, doneFor: '2026-05-12' },
    ]);
  });
});

describe('mutated data.json', () => {
  const REPLACEMENTS = [
    undefined,
    null,
    true,
    0,
    -1,
    1.5,
    29,
    1e300,
    '',
    ' ',
    '\0',
    '\ud800',
    'mirel',
    'birthday',
    '../x',
    'x'.repeat(3000),
    '2027-02-30',
    '9999-12-31',
    '1000-01-01',
    '9999-12-31T23:59',
    '9999-12-31T23:59:59.000Z',
    '1000-01-01T00:00:00Z',
    [],
    {},
  ];

  function mutateData(data, random) {
    let parent = data;
    let key = random.pickItem(Object.keys(parent));
    while (
      typeof parent[key] === 'object' &&
      Object.keys(parent[key] ?? {}).length > 0 &&
      random.getFraction() < 0.9
    ) {
      parent = parent[key];
      key = random.pickItem(Object.keys(parent));
    }
    if (Array.isArray(parent) && random.getFraction() < 0.6) {
      parent.push({ ...parent[key], ...random.pickItem([{}, { id: 'copy' }]) });
    } else {
      parent[key] = random.pickItem(REPLACEMENTS);
    }
    return data;
  }

  it('is restored validly or refused without change, 1,500 times', async () => {
    const { runtime } = await launchApp({ data: buildFullBackupData() });
    const validJson = JSON.stringify(await readSnapshot(runtime));
    const random = new SeededRandom(5);
    const outcomes = new Set();
    let expectedSnapshot = JSON.parse(validJson);

    for (let index = 0; index < 1500; index += 1) {
      try {
        const snapshot = parseSnapshot(
          runtime,
          mutateData(JSON.parse(validJson), random),
        );
        await replaceAllRows(runtime, snapshot);
        expectedSnapshot = snapshot;
        outcomes.add('restored');
      } catch (error) {
        outcomes.add(error instanceof AppError ? 'refused' : error);
      }
      const storedSnapshot = await readSnapshot(runtime);
      await runtime.reminderQueue.flushTopUp();

      expect(storedSnapshot).toEqual({
        ...expectedSnapshot,
        exportedAt: expect.anything(),
        settings: expect.anything(),
      });
      expect(parseSnapshot(runtime, storedSnapshot)).toEqual(storedSnapshot);
      expect(runtime.reminderQueue.status.getValue().hasFailed).toBe(false);
    }
    expect(outcomes).toEqual(new Set(['restored', 'refused']));
  });
});
