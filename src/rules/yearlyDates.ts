import type { SpecialDate } from '../types/records';
import type { Day, YearlyDate } from '../types/time';
import { buildDay, getMonthLength, getYear } from './calendar';

/** 29 February falls on 28 February in a common year. */
function getOccurrenceInYear(date: YearlyDate, year: number): Day {
  return buildDay(
    year,
    date.month,
    Math.min(date.day, getMonthLength(date.month, year)),
  );
}

/** Returns the first occurrence on or after `fromDay`. There is none before `date.year`. */
export function getNextOccurrence(date: YearlyDate, fromDay: Day): Day {
  const year = Math.max(getYear(fromDay), date.year ?? 0);
  const occurrence = getOccurrenceInYear(date, year);
  return occurrence >= fromDay
    ? occurrence
    : getOccurrenceInYear(date, year + 1);
}

export function getFollowingOccurrence(date: YearlyDate, occurrence: Day): Day {
  return getOccurrenceInYear(date, getYear(occurrence) + 1);
}

/** Like `getNextOccurrence`, but skips every occurrence up to the one marked done. */
export function getNextOpenOccurrence(date: SpecialDate, fromDay: Day): Day {
  if (date.doneFor === null || date.doneFor < fromDay) {
    return getNextOccurrence(date, fromDay);
  }
  const occurrence = getNextOccurrence(date, date.doneFor);
  return occurrence > date.doneFor
    ? occurrence
    : getFollowingOccurrence(date, occurrence);
}

/** Returns the open occurrence that `date.snoozedUntil` refers to: the last one before that day. */
export function getSnoozedOccurrence(date: SpecialDate): Day | null {
  if (date.snoozedUntil === null) {
    return null;
  }
  const year = getYear(date.snoozedUntil);
  const sameYearOccurrence = getOccurrenceInYear(date, year);
  const occurrence =
    sameYearOccurrence < date.snoozedUntil
      ? sameYearOccurrence
      : getOccurrenceInYear(date, year - 1);
  return getNextOpenOccurrence(date, occurrence) === occurrence
    ? occurrence
    : null;
}

/** A different day or month clears the done mark and the snooze, which belonged to the old day. */
export function moveSpecialDate(
  date: SpecialDate,
  { month, day, year }: YearlyDate,
): SpecialDate {
  const isSameDay = isSameMonthAndDay(date, { month, day, year });
  return isSameDay
    ? { ...date, year }
    : { ...date, month, day, year, doneFor: null, snoozedUntil: null };
}

export function isSameMonthAndDay(
  left: YearlyDate,
  right: YearlyDate,
): boolean {
  return left.month === right.month && left.day === right.day;
}

export function hasFutureYear(date: YearlyDate | null, today: Day): boolean {
  return (date?.year ?? 0) > getYear(today);
}
