import { notesTable } from '../database/tables/notes';
import type { NoteFormValues, RecordKey } from '../types/forms';
import type { ServiceContext } from './context';
import { deleteRecords, writeRecords } from './recordWrites';

export function saveNote(
  context: ServiceContext,
  key: RecordKey,
  values: NoteFormValues,
): Promise<void> {
  const updatedAt = context.clock.getInstant();
  return writeRecords(context, async transaction => {
    const saved = await notesTable.findById(transaction, key.id);
    await notesTable.saveRecord(transaction, {
      ...key,
      ...values,
      createdAt: saved?.createdAt ?? updatedAt,
      updatedAt,
    });
  });
}

export function deleteNote(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  return deleteRecords(context, transaction =>
    notesTable.deleteById(transaction, key.id),
  );
}
