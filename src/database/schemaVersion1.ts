// `searchText` and `searchName` hold folded text. They precede long columns, so a scan stops early.
const CHILD_KEYS = `id TEXT PRIMARY KEY NOT NULL,
    friendId TEXT NOT NULL REFERENCES friends (id) ON DELETE CASCADE`;

export const SCHEMA_VERSION_1 = [
  `CREATE TABLE friends (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    nickname TEXT,
    relationship TEXT NOT NULL,
    avatarUri TEXT,
    paletteId TEXT NOT NULL,
    rhythm TEXT NOT NULL,
    status TEXT NOT NULL,
    lastContactAt TEXT,
    nextCheckInAt TEXT,
    snoozedUntil TEXT,
    birthdayMonth INTEGER,
    birthdayDay INTEGER,
    birthdayYear INTEGER,
    metOn TEXT,
    phone TEXT,
    email TEXT,
    importFingerprint TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT,
    originStory TEXT
  )`,
  `CREATE TABLE notes (
    ${CHILD_KEYS},
    color TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT,
    body TEXT NOT NULL
  )`,
  'CREATE INDEX notesByFriend ON notes (friendId, createdAt)',
  `CREATE TABLE photos (
    ${CHILD_KEYS},
    searchText TEXT,
    fileUri TEXT NOT NULL,
    takenOn TEXT NOT NULL,
    caption TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  'CREATE INDEX photosByFriend ON photos (friendId)',
  `CREATE TABLE dossierEntries (
    ${CHILD_KEYS},
    searchText TEXT,
    section TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    sortOrder INTEGER NOT NULL
  )`,
  'CREATE INDEX dossierEntriesByFriend ON dossierEntries (friendId)',
  `CREATE TABLE giftIdeas (
    ${CHILD_KEYS},
    searchText TEXT,
    title TEXT NOT NULL,
    note TEXT,
    priceHint TEXT,
    status TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  'CREATE INDEX giftIdeasByFriend ON giftIdeas (friendId, status)',
  `CREATE TABLE specialDates (
    ${CHILD_KEYS},
    searchText TEXT,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    petName TEXT,
    month INTEGER NOT NULL,
    day INTEGER NOT NULL,
    year INTEGER,
    doneFor TEXT,
    snoozedUntil TEXT
  )`,
  'CREATE INDEX specialDatesByFriend ON specialDates (friendId)',
  "CREATE UNIQUE INDEX birthdayByFriend ON specialDates (friendId) WHERE kind = 'birthday'",
  `CREATE TABLE nudges (
    ${CHILD_KEYS},
    state TEXT NOT NULL,
    dueAt TEXT NOT NULL,
    eventOn TEXT,
    title TEXT NOT NULL,
    note TEXT
  )`,
  'CREATE INDEX nudgesByFriend ON nudges (friendId)',
  `CREATE TABLE catchUps (
    ${CHILD_KEYS},
    searchText TEXT,
    day TEXT NOT NULL,
    note TEXT,
    UNIQUE (friendId, day)
  )`,
  // Both hold one JSON value for each name. A name without a row has its default.
  'CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  'CREATE TABLE deviceState (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
];
