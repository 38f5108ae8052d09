import { dossierEntriesTable } from '../database/tables/dossierEntries';
import type { DossierFormValues, RecordKey } from '../types/forms';
import type { DossierEntry } from '../types/records';
import type { ServiceContext } from './context';
import { deleteRecords, writeRecords } from './recordWrites';

/** A new entry, or one that moves to another section, goes last. */
export function saveDossierEntry(
  context: ServiceContext,
  key: RecordKey,
  values: DossierFormValues,
): Promise<void> {
  return writeRecords(context, async transaction => {
    const entries = await dossierEntriesTable.selectByFriend(
      transaction,
      key.friendId,
    );
    const sectionEntries = entries.filter(
      entry => entry.section === values.section,
    );
    const lastSortOrder =
      sectionEntries[sectionEntries.length - 1]?.sortOrder ?? -1;
    const sortOrder =
      sectionEntries.find(entry => entry.id === key.id)?.sortOrder ??
      lastSortOrder + 1;
    await dossierEntriesTable.saveRecord(transaction, {
      ...key,
      ...values,
      sortOrder,
    });
  });
}

/** Moves `entry` by `offset` positions within its section. */
export function moveDossierEntry(
  context: ServiceContext,
  entry: DossierEntry,
  offset: -1 | 1,
): Promise<void> {
  return writeRecords(context, async transaction => {
    const entries = await dossierEntriesTable.selectByFriend(
      transaction,
      entry.friendId,
    );
    const sectionEntries = entries.filter(
      ({ section }) => section === entry.section,
    );
    const index = sectionEntries.findIndex(({ id }) => id === entry.id);
    if (index < 0 || !sectionEntries[index + offset]) {
      return;
    }
    const [movedEntry] = sectionEntries.splice(index, 1);
    sectionEntries.splice(index + offset, 0, movedEntry);
    // All are renumbered because a restored section can have equal `sortOrder` values.
    for (const [sortOrder, sectionEntry] of sectionEntries.entries()) {
      await dossierEntriesTable.saveRecord(transaction, {
        ...sectionEntry,
        sortOrder,
      });
    }
  });
}

export function deleteDossierEntry(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  return deleteRecords(context, transaction =>
    dossierEntriesTable.deleteById(transaction, key.id),
  );
}
