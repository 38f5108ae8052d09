// Builders for the records of a `data.json`. Child records belong to friend `mirel` by default.

const CREATED_AT = '2027-01-01T12:00:00.000Z';

function defineBuilder(defaults: object) {
  let recordCount = 0;
  return (fields: object = {}) => {
    recordCount += 1;
    return { id: `record-${recordCount}`, ...defaults, ...fields };
  };
}

export const buildFriend = defineBuilder({
  id: 'mirel',
  name: 'Mirel Oss',
  relationship: 'friend',
  paletteId: 'peach',
  rhythm: 'none',
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
});
export const buildNote = defineBuilder({
  friendId: 'mirel',
  body: 'Moving to Porto in June',
  color: 'lemon',
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
});
export const buildPhoto = defineBuilder({
  friendId: 'mirel',
  fileUri: 'swim.jpg',
  takenOn: '2026-09-06',
  caption: 'Last swim of summer',
  createdAt: CREATED_AT,
});
export const buildDossierEntry = defineBuilder({
  friendId: 'mirel',
  section: 'food',
  key: 'Allergies',
  value: 'Hazelnuts',
  sortOrder: 0,
});
export const buildGift = defineBuilder({
  friendId: 'mirel',
  title: 'Pottery tool roll',
  status: 'idea',
  createdAt: CREATED_AT,
});
export const buildDate = defineBuilder({
  friendId: 'mirel',
  kind: 'gotcha',
  label: '',
  petName: 'Biscuit',
  month: 3,
  day: 6,
});
export const buildNudge = defineBuilder({
  friendId: 'mirel',
  title: 'Ask how the interview went',
  dueAt: '2027-03-01T18:00',
  state: 'scheduled',
});
export const buildCatchUp = defineBuilder({
  friendId: 'mirel',
  day: '2027-01-19',
  note: 'Ramen after work',
});

export function buildBackupData(tables: object = {}) {
  return {
    schemaVersion: 1,
    exportedAt: CREATED_AT,
    friends: [buildFriend()],
    notes: [],
    photos: [],
    dossierEntries: [],
    giftIdeas: [],
    specialDates: [],
    nudges: [],
    catchUps: [],
    settings: {},
    ...tables,
  };
}

/** One friend with a record in every table. */
export function buildFullBackupData(tables: object = {}) {
  return buildBackupData({
    friends: [
      buildFriend({
        nickname: 'Miri',
        rhythm: 'monthly',
        birthdayMonth: 5,
        birthdayDay: 12,
        birthdayYear: 1991,
        originStory: 'Shared one umbrella',
        metOn: '2016-09-10',
        phone: '+44 7700 900123',
        email: 'mirel@example.org',
      }),
    ],
    notes: [buildNote()],
    photos: [buildPhoto()],
    dossierEntries: [buildDossierEntry()],
    giftIdeas: [buildGift()],
    specialDates: [buildDate({ year: 2020 })],
    nudges: [buildNudge()],
    catchUps: [buildCatchUp()],
    ...tables,
  });
}
