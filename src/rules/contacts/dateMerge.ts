import type { CandidateDate } from '../../types/contactImport';
import type { YearlyDate } from '../../types/time';
import { groupByKey } from '../collections';
import { isSameMonthAndDay } from '../yearlyDates';

const getDayKey = ({ month, day }: YearlyDate): string => `${month}-${day}`;
const getLabelKey = ({ kind, label }: CandidateDate): string =>
  `${kind} ${label.toLowerCase()}`;

/** Fills a missing birthday, or the missing year of the same birthday. */
export function mergeBirthday(
  existing: YearlyDate | null,
  incoming: YearlyDate | null,
): YearlyDate | null {
  const addsYear =
    existing?.year === null &&
    incoming !== null &&
    isSameMonthAndDay(existing, incoming);
  return addsYear ? incoming : existing ?? incoming;
}

/** Exporters write one date under several properties. Of those, the one with a year is kept. */
function removeDuplicateDates(dates: CandidateDate[]): CandidateDate[] {
  const groups = groupByKey(
    dates,
    date =>
      `${getDayKey(date)} ${
        date.kind === 'anniversary' ? '' : getLabelKey(date)
      }`,
  );
  return [...groups.values()].map(
    duplicates => duplicates.find(({ year }) => year !== null) ?? duplicates[0],
  );
}

/** A date counts as known if its day matches, or if its label does and the user moved it. */
export function listNewDates(
  existingDates: CandidateDate[],
  incomingDates: CandidateDate[],
): CandidateDate[] {
  const existingDayKeys = new Set(existingDates.map(getDayKey));
  const incomingDayKeys = new Set(incomingDates.map(getDayKey));
  const movedLabelKeys = new Set(
    existingDates
      .filter(date => !incomingDayKeys.has(getDayKey(date)))
      .map(getLabelKey),
  );
  return removeDuplicateDates(incomingDates).filter(
    date =>
      !existingDayKeys.has(getDayKey(date)) &&
      !movedLabelKeys.has(getLabelKey(date)),
  );
}
