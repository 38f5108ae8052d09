import { catchUpSchema } from '../../rules/schemas/records';
import type { CatchUp } from '../../types/records';
import type { Day } from '../../types/time';
import type { Reader } from '../database';
import { RecordTable } from '../recordTable';

export const catchUpsTable = new RecordTable<CatchUp>({
  name: 'catchUps',
  schema: catchUpSchema,
  fields: catchUpSchema.shape,
  searchColumns: { searchText: catchUp => catchUp.note },
  displayOrder: 'day DESC',
});

export async function findCatchUpOnDay(
  reader: Reader,
  friendId: string,
  day: Day,
): Promise<CatchUp | null> {
  const [catchUp] = await catchUpsTable.selectWhere(
    reader,
    'WHERE friendId = ? AND day = ?',
    [friendId, day],
  );
  return catchUp ?? null;
}

export async function findLatestCatchUpDay(
  reader: Reader,
  friendId: string,
): Promise<Day | null> {
  const [row] = await reader.select<{ day: Day | null }>(
    'SELECT max(day) AS day FROM catchUps WHERE friendId = ?',
    [friendId],
  );
  return row.day;
}
