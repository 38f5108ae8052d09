import { splitDay } from '../../rules/calendar';
import {
  specialDateFieldsSchema,
  specialDateSchema,
} from '../../rules/schemas/records';
import type { SpecialDate } from '../../types/records';
import type { Day } from '../../types/time';
import type { Reader } from '../database';
import { RecordTable } from '../recordTable';

export const specialDatesTable = new RecordTable<SpecialDate>({
  name: 'specialDates',
  schema: specialDateSchema,
  fields: specialDateFieldsSchema.shape,
  // The user did not write a birthday mirror's label, so search skips it.
  searchColumns: {
    searchText: date =>
      date.kind === 'birthday' ? null : `${date.petName ?? ''} ${date.label}`,
  },
});

export async function findBirthdayMirror(
  reader: Reader,
  friendId: string,
): Promise<SpecialDate | null> {
  const [mirror] = await specialDatesTable.selectWhere(
    reader,
    "WHERE friendId = ? AND kind = 'birthday'",
    [friendId],
  );
  return mirror ?? null;
}

/** Selects the dates whose month and day fall in a range of less than a year. */
export function selectDatesInRange(
  reader: Reader,
  firstDay: Day,
  lastDay: Day,
): Promise<SpecialDate[]> {
  const [lowerBound, upperBound] = [firstDay, lastDay]
    .map(splitDay)
    .map(({ month, day }) => month * 100 + day);
  const operator = lowerBound <= upperBound ? 'AND' : 'OR';
  // Adding 1 includes 29 February in a range that ends on 28 February.
  return specialDatesTable.selectWhere(
    reader,
    `WHERE month * 100 + day >= ? ${operator} month * 100 + day <= ?`,
    [lowerBound, upperBound + 1],
  );
}
