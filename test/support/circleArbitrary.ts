import fc from 'fast-check';

import * as options from '../../src/constants/recordOptions';
import { toBirthdayFields } from '../../src/rules/birthdays';
import {
  dayArbitrary,
  instantArbitrary,
  yearlyDateArbitrary,
} from './arbitraries';

const CHARACTERS = Array.from(
  'aZé 🌻👩\u200D🚀שלוםمرحبا\u202E林\'"\\%_<&>;\n\r\t\u2028\uFEFF\u0301',
);

const createOptional = arbitrary => fc.option(arbitrary, { freq: 3 });
const createChoice = values => fc.constantFrom(...values);

/** Short text, or text exactly at its limit. */
function createText(maxLength) {
  return fc
    .tuple(
      fc.array(createChoice(CHARACTERS), { minLength: 1, maxLength: 20 }),
      fc.boolean(),
    )
    .map(([characters, isAtLimit]) => {
      const length = isAtLimit ? maxLength - 1 : characters.length;
      return `${Array.from(
        { length },
        (_, index) => characters[index % characters.length],
      ).join('')}x`;
    });
}

const fileNameArbitrary = fc.uuid().map(id => `${id}.jpg`);

const friendArbitrary = fc
  .record({
    name: createText(80),
    nickname: createOptional(createText(80)),
    relationship: createChoice(options.RELATIONSHIPS),
    avatarUri: createOptional(fileNameArbitrary),
    paletteId: createChoice(options.PALETTE_IDS),
    birthday: createOptional(yearlyDateArbitrary),
    rhythm: createChoice(options.RHYTHMS),
    originStory: createOptional(createText(10_000)),
    metOn: createOptional(dayArbitrary),
    status: createChoice(options.FRIEND_STATUSES),
    snoozedUntil: createOptional(dayArbitrary),
    phone: createOptional(createText(60)),
    email: createOptional(createText(254)),
    createdAt: instantArbitrary,
    updatedAt: instantArbitrary,
  })
  .map(({ birthday, ...friend }) => ({
    ...friend,
    ...toBirthdayFields(birthday),
  }));

const assignIds = records =>
  records.map((record, index) => ({ ...record, id: `id-${index}` }));

/** Any valid `data.json` with one to three friends. */
export const circleArbitrary = fc
  .array(friendArbitrary, { minLength: 1, maxLength: 3 })
  .map(assignIds)
  .chain(friends => {
    const friendId = createChoice(friends.map(({ id }) => id));
    const createTable = (fields, maxLength = 3) =>
      fc
        .array(fc.record({ friendId, ...fields }), { maxLength })
        .map(assignIds);
    return fc.record({
      schemaVersion: fc.constant(1),
      friends: fc.constant(friends),
      notes: createTable({
        body: createText(2000),
        color: createChoice(options.NOTE_COLOR_IDS),
        createdAt: instantArbitrary,
        updatedAt: instantArbitrary,
      }),
      photos: createTable({
        fileUri: fileNameArbitrary,
        takenOn: dayArbitrary,
        caption: createText(200),
        createdAt: instantArbitrary,
      }),
      dossierEntries: createTable({
        section: createChoice(options.DOSSIER_SECTIONS),
        key: createText(40),
        value: createText(200),
        sortOrder: fc.integer(),
      }),
      giftIdeas: createTable({
        title: createText(120),
        note: createOptional(createText(2000)),
        priceHint: createOptional(createText(80)),
        status: createChoice(options.GIFT_STATUSES),
        createdAt: instantArbitrary,
      }),
      specialDates: createTable({
        kind: createChoice(options.DATE_KINDS.slice(1)),
        label: createText(120),
        petName: createOptional(createText(80)),
        date: yearlyDateArbitrary,
        doneFor: createOptional(dayArbitrary),
        snoozedUntil: createOptional(dayArbitrary),
      }).map(records =>
        records.map(({ date, ...record }) => ({ ...record, ...date })),
      ),
      nudges: createTable({
        title: createText(120),
        dueAt: instantArbitrary.map(instant => instant.slice(0, 16)),
        note: createOptional(createText(2000)),
        state: createChoice(options.NUDGE_STATES),
        eventOn: createOptional(dayArbitrary),
      }),
      catchUps: createTable(
        { day: dayArbitrary, note: createOptional(createText(200)) },
        1,
      ),
      settings: fc.record({
        themeId: createChoice(options.THEME_IDS),
        headsUpDays: createChoice(options.HEADS_UP_DAYS),
      }),
    });
  });
