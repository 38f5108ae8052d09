import { nudgeSchema } from '../../rules/schemas/records';
import type { Nudge } from '../../types/records';
import type { Reader } from '../database';
import { RecordTable } from '../recordTable';

export const nudgesTable = new RecordTable<Nudge>({
  name: 'nudges',
  schema: nudgeSchema,
  fields: nudgeSchema.shape,
  displayOrder: 'dueAt, rowid',
});

export function selectScheduledNudges(reader: Reader): Promise<Nudge[]> {
  return nudgesTable.selectWhere(
    reader,
    "WHERE state = 'scheduled' ORDER BY rowid",
  );
}
