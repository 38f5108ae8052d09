import type { CircleRecords } from '../types/records';
import type { Reader, Transaction } from './database';
import { catchUpsTable } from './tables/catchUps';
import { dossierEntriesTable } from './tables/dossierEntries';
import { friendsTable } from './tables/friends';
import { giftIdeasTable } from './tables/giftIdeas';
import { notesTable } from './tables/notes';
import { nudgesTable } from './tables/nudges';
import { photosTable } from './tables/photos';
import { specialDatesTable } from './tables/specialDates';

const CHILD_TABLES = [
  notesTable,
  photosTable,
  dossierEntriesTable,
  giftIdeasTable,
  specialDatesTable,
  nudgesTable,
  catchUpsTable,
];

export const RECORD_TABLE_NAMES = [friendsTable, ...CHILD_TABLES].map(
  table => table.name,
);

export async function selectCircleRecords(
  reader: Reader,
): Promise<CircleRecords> {
  return {
    friends: await friendsTable.selectAll(reader),
    notes: await notesTable.selectAll(reader),
    photos: await photosTable.selectAll(reader),
    dossierEntries: await dossierEntriesTable.selectAll(reader),
    giftIdeas: await giftIdeasTable.selectAll(reader),
    specialDates: await specialDatesTable.selectAll(reader),
    nudges: await nudgesTable.selectAll(reader),
    catchUps: await catchUpsTable.selectAll(reader),
  };
}

export async function insertCircleRecords(
  transaction: Transaction,
  records: CircleRecords,
): Promise<void> {
  await friendsTable.insertRecords(transaction, records.friends);
  await notesTable.insertRecords(transaction, records.notes);
  await photosTable.insertRecords(transaction, records.photos);
  await dossierEntriesTable.insertRecords(transaction, records.dossierEntries);
  await giftIdeasTable.insertRecords(transaction, records.giftIdeas);
  await specialDatesTable.insertRecords(transaction, records.specialDates);
  await nudgesTable.insertRecords(transaction, records.nudges);
  await catchUpsTable.insertRecords(transaction, records.catchUps);
}

export async function deleteCircleRecords(
  transaction: Transaction,
): Promise<void> {
  for (const table of [...CHILD_TABLES, friendsTable]) {
    await table.deleteAll(transaction);
  }
}

/** The foreign keys cascade the deletion to every child table. */
export async function deleteFriendRecords(
  transaction: Transaction,
  friendId: string,
): Promise<void> {
  await friendsTable.deleteById(transaction, friendId);
  CHILD_TABLES.forEach(table => transaction.markChanged(table.name));
}
