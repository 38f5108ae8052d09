import { MAX_VCARD_FILE_BYTES } from '../../src/constants/limits';
import { getCheckInDueDay } from '../../src/rules/checkIns';
import { readSnapshot } from '../../src/services/backup/snapshots';
import {
  loadDeviceCandidates,
  loadVcardCandidates,
} from '../../src/services/contactImport/candidateSources';
import { importCandidates } from '../../src/services/contactImport/importCandidates';
import { saveSpecialDate } from '../../src/services/specialDates';
import {
  ignoreProgress,
  launchApp,
  readStoredState,
  saveFriendForm,
} from '../support/serviceHarness';
import { buildVcard, PNG_BASE64 } from '../support/vcardBuilder';

const ANSEL_CARD = buildVcard([
  'FN:Ansel Vorn',
  'NICKNAME:Anse',
  'BDAY:1990-03-22',
  'ANNIVERSARY:20150620',
  'TEL:+44 7700 900123',
  'EMAIL:ansel@example.org',
  `PHOTO;ENCODING=b:${PNG_BASE64}`,
]);

describe('contact import', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
  });

  async function importVcard(text, rhythm = 'none') {
    app.device.documents.pickedBytes = Buffer.from(text);
    const { candidates } = await loadVcardCandidates(app.runtime);
    return importCandidates(app.runtime, candidates, {
      relationship: 'family',
      rhythm,
      onProgress: ignoreProgress,
    });
  }

  const readFriends = async () => (await readSnapshot(app.runtime)).friends;

  it('takes every supported field of a card', async () => {
    await importVcard(ANSEL_CARD);
    expect(await readStoredState(app)).toMatchObject({
      friends: [
        {
          name: 'Ansel Vorn',
          nickname: 'Anse',
          relationship: 'family',
          birthdayYear: 1990,
          phone: '+44 7700 900123',
          email: 'ansel@example.org',
          avatarUri: PNG_BASE64,
        },
      ],
      specialDates: [
        { kind: 'birthday', month: 3, day: 22 },
        { kind: 'anniversary', month: 6, day: 20, year: 2015 },
      ],
    });
  });

  it('spreads first check-ins over separate days without faking a contact', async () => {
    await importVcard(
      Array.from({ length: 30 }, (_, index) =>
        buildVcard([`FN:Person ${index}`]),
      ).join(''),
      'monthly',
    );
    const friends = await readFriends();
    expect(new Set(friends.map(getCheckInDueDay)).size).toBe(30);
    expect(friends.filter(friend => friend.lastContactAt !== null)).toEqual([]);
  });

  it('changes nothing when the same file is imported again', async () => {
    await importVcard(ANSEL_CARD);
    const expectedState = await readStoredState(app);
    expect(await importVcard(ANSEL_CARD, 'weekly')).toMatchObject({
      addedCount: 0,
      matchedCount: 1,
    });
    expect(await readStoredState(app)).toEqual(expectedState);
  });

  it('keeps edits to the name, birthday and phone', async () => {
    await importVcard(ANSEL_CARD);
    const [{ id }] = await readFriends();
    await saveFriendForm(app.runtime, {
      id,
      name: 'Uncle A',
      phone: '555 0100',
      birthday: { month: 4, day: 1, year: null },
    });
    await importVcard(ANSEL_CARD);
    expect(await readFriends()).toMatchObject([
      {
        name: 'Uncle A',
        phone: '555 0100',
        birthdayMonth: 4,
        birthdayYear: null,
      },
    ]);
  });

  it('does not add back an anniversary that the user moved', async () => {
    await importVcard(ANSEL_CARD);
    const anniversary = (await readSnapshot(app.runtime)).specialDates[1];
    await saveSpecialDate(app.runtime, anniversary, {
      ...anniversary,
      date: { month: 6, day: 21, year: 2015 },
    });
    await importVcard(ANSEL_CARD);
    expect((await readSnapshot(app.runtime)).specialDates).toMatchObject([
      { kind: 'birthday' },
      { day: 21 },
    ]);
  });

  it('fills the empty fields of a friend who was typed in', async () => {
    await saveFriendForm(app.runtime, {
      name: 'ansel vorn',
      nickname: 'Vornie',
    });
    await importVcard(ANSEL_CARD);
    expect(await readFriends()).toMatchObject([
      {
        name: 'ansel vorn',
        nickname: 'Vornie',
        relationship: 'friend',
        birthdayDay: 22,
      },
    ]);
  });

  it('recognises a renamed friend whose card has gained a birthday', async () => {
    await importVcard(buildVcard(['FN:Helen Oss', 'TEL:555 0100']));
    await saveFriendForm(app.runtime, {
      id: (await readFriends())[0].id,
      name: 'Mum',
    });
    await importVcard(
      buildVcard(['FN:Helen Oss', 'TEL:555 0100', 'BDAY:--0803']),
    );
    expect(await readFriends()).toMatchObject([
      { name: 'Mum', birthdayMonth: 8 },
    ]);
  });

  it.each([
    ['John Doe', 'Mr. John Doe', 1],
    ['Ada', '\u202AAda\u202C', 1],
    ['Mr Oss', 'Mrs Oss', 2],
  ])('counts %s and %s as %i', async (friendName, cardName, expectedCount) => {
    await saveFriendForm(app.runtime, { name: friendName });
    await importVcard(buildVcard([`FN:${cardName}`]));
    expect(await readFriends()).toHaveLength(expectedCount);
  });

  it('takes an anniversary that is written twice once, with its year', async () => {
    await importVcard(
      buildVcard([
        'FN:Ada',
        'ANNIVERSARY:--0620',
        'item1.X-ABDATE:2015-06-20',
        'item1.X-ABLabel:anniversary',
      ]),
    );
    expect((await readSnapshot(app.runtime)).specialDates).toMatchObject([
      { year: 2015 },
    ]);
  });

  it('keeps a person with a date of death in memory', async () => {
    await importVcard(
      buildVcard(['FN:Gran', 'BDAY:19300101', 'DEATHDATE:20200101']),
    );
    expect(await readFriends()).toMatchObject([{ status: 'remembered' }]);
  });

  it('keeps namesakes with different phone numbers apart', async () => {
    await importVcard(
      buildVcard(['FN:Sam Lee', 'TEL:555 0100']) +
        buildVcard(['FN:Sam Lee', 'TEL:555 0199']),
    );
    expect(await readFriends()).toHaveLength(2);
  });

  it('adds the person and reports a photo that is no image', async () => {
    expect(
      await importVcard(buildVcard(['FN:Ada', 'PHOTO;ENCODING=b:aGVsbG8='])),
    ).toMatchObject({ addedCount: 1, omissions: ['unreadablePhoto'] });
  });

  it('refuses an oversized file without copying it', async () => {
    jest.spyOn(app.device.documents, 'pickDocument').mockResolvedValue({
      uri: 'content://large',
      size: MAX_VCARD_FILE_BYTES + 1,
    });
    await expect(loadVcardCandidates(app.runtime)).rejects.toThrow(
      'larger than 50 MB',
    );
  });

  it('reads the address book without its companies and placeholder years', async () => {
    const emptyContact = {
      birthday: null,
      phones: [],
      emails: [],
      photoReference: null,
    };
    app.device.deviceContacts = [
      {
        ...emptyContact,
        givenName: 'Ada',
        familyName: 'Cole',
        birthday: { month: 6, day: 9, year: 1604 },
      },
      { ...emptyContact, displayName: 'Acme', company: 'Acme' },
    ];
    expect(await loadDeviceCandidates(app.runtime)).toMatchObject({
      candidates: [
        { name: 'Ada Cole', birthday: { month: 6, day: 9, year: null } },
      ],
      omissions: ['notAPerson'],
    });
  });

  it('reports a refused contacts permission', async () => {
    app.device.permissions.statuses.contacts = 'denied';
    await expect(loadDeviceCandidates(app.runtime)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
