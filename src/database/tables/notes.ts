import { noteSchema } from '../../rules/schemas/records';
import type { Note } from '../../types/records';
import type { Reader } from '../database';
import { RecordTable } from '../recordTable';

const NEWEST_FIRST = 'createdAt DESC, rowid DESC';

export const notesTable = new RecordTable<Note>({
  name: 'notes',
  schema: noteSchema,
  fields: noteSchema.shape,
  searchColumns: { searchText: note => note.body },
  displayOrder: NEWEST_FIRST,
});

export async function findLatestNote(
  reader: Reader,
  friendId: string,
): Promise<Note | null> {
  const [note] = await notesTable.selectWhere(
    reader,
    `WHERE friendId = ? ORDER BY ${NEWEST_FIRST} LIMIT 1`,
    [friendId],
  );
  return note ?? null;
}
