import { SCHEMA_VERSION } from '../../src/constants/limits';
import { NOTE_COLOR_IDS, PALETTE_IDS } from '../../src/constants/recordOptions';
import { RECORD_TABLE_NAMES } from '../../src/database/circleRecords';
import { listPhotoFileNames } from '../../src/rules/backup/photoReferences';
import { toBirthdayFields } from '../../src/rules/birthdays';
import { addDays, getMonthLength, splitDay } from '../../src/rules/calendar';
import { restoreBackup } from '../../src/services/backup/importBackup';
import { parseSnapshot } from '../../src/services/backup/snapshots';
import type { Runtime } from '../../src/services/runtime';
import type { RecordTableName } from '../../src/types/records';
import type { Day, YearlyDate } from '../../src/types/time';
import type { ByteStore } from '../../test/standIns/zipArchive';
import { SAMPLE_PEOPLE, type SamplePerson } from './samplePeople';
import { drawSamplePicture } from './samplePictures';

const CATCH_UP_NOTES = ['Ramen after work', 'Long call on the train', null];

function buildPersonRecords(
  person: SamplePerson,
  personIndex: number,
  today: Day,
): Record<RecordTableName, object[]> {
  const { daysSinceContact, birthday } = person;
  const getPastDay = (index: number): Day =>
    addDays(today, -(daysSinceContact ?? 200) - 37 * index);
  const getTimestamps = (index: number) => ({
    createdAt: `${getPastDay(index)}T12:00:00.000Z`,
    updatedAt: `${getPastDay(index)}T12:00:00.000Z`,
  });
  const getYearlyDate = (inDays: number, yearCount?: number): YearlyDate => {
    const { year, month, day } = splitDay(addDays(today, inDays));
    const firstYear = yearCount === undefined ? null : year - yearCount;
    return {
      month,
      day: Math.min(day, getMonthLength(month, firstYear)),
      year: firstYear,
    };
  };

  return {
    friends: [
      {
        relationship: 'friend',
        rhythm: 'none',
        ...person,
        ...toBirthdayFields(birthday ? getYearlyDate(...birthday) : null),
        ...getTimestamps(10),
        paletteId: PALETTE_IDS[personIndex % PALETTE_IDS.length],
        metOn: person.originStory && getPastDay(100),
        phone: `+44 7700 900${100 + personIndex}`,
      },
    ],
    notes: (person.notes ?? []).map((body, index) => ({
      body,
      color: NOTE_COLOR_IDS[index],
      ...getTimestamps(index),
    })),
    photos: (person.captions ?? []).map((caption, index) => ({
      caption,
      fileUri: `sample-${personIndex}-${index}.jpg`,
      takenOn: getPastDay(4 + 2 * index),
      ...getTimestamps(index),
    })),
    dossierEntries: (person.details ?? []).map(
      ([section, key, value], sortOrder) => ({
        section,
        key,
        value,
        sortOrder,
      }),
    ),
    giftIdeas: (person.gifts ?? []).map(
      ([title, status, priceHint, note], index) => ({
        title,
        status,
        priceHint,
        note,
        ...getTimestamps(index),
      }),
    ),
    specialDates: (person.dates ?? []).map(date => ({
      ...date,
      ...getYearlyDate(date.inDays, date.yearCount),
    })),
    nudges: (person.nudges ?? []).map(([title, inDays]) => ({
      title,
      state: 'scheduled',
      dueAt: `${addDays(today, inDays)}T18:00`,
    })),
    catchUps:
      daysSinceContact === undefined
        ? []
        : CATCH_UP_NOTES.map((note, index) => ({
            day: getPastDay(index),
            note: personIndex % 4 === 0 ? note : null,
          })),
  };
}

function buildSampleData(today: Day): object {
  const recordsByPerson = SAMPLE_PEOPLE.map((person, index) =>
    buildPersonRecords(person, index, today),
  );
  const tables = RECORD_TABLE_NAMES.map(tableName => [
    tableName,
    recordsByPerson.flatMap((records, personIndex) =>
      records[tableName].map((record, index) => ({
        ...record,
        id: `${tableName}-${personIndex}-${index}`,
        friendId: `friends-${personIndex}-0`,
      })),
    ),
  ]);
  return { schemaVersion: SCHEMA_VERSION, ...Object.fromEntries(tables) };
}

/** Replaces all data with the sample circle, through the app's own restore. */
export async function loadSampleCircle(
  runtime: Runtime,
  store: ByteStore,
): Promise<void> {
  const snapshot = parseSnapshot(
    runtime,
    buildSampleData(runtime.clock.getToday()),
  );
  const photoPathsByName = new Map<string, string>();
  for (const name of listPhotoFileNames(snapshot)) {
    const path = `${runtime.paths.temporaryDirectory}/${name}`;
    await store.writeBytes(path, await drawSamplePicture(name, 900));
    photoPathsByName.set(name, path);
  }
  await restoreBackup(runtime, { snapshot, photoPathsByName }, () => undefined);
}
