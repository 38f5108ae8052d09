import type { FriendSummary, SpecialDate } from '../types/records';
import type { Day } from '../types/time';
import { getYear } from './calendar';
import {
  capitalizeText,
  formatCount,
  formatOrdinal,
  joinDetails,
} from './text';

type DateOwner = Pick<FriendSummary, 'name' | 'status'>;

interface DateLabels {
  /** A complete headline, such as "Biscuit's 6th gotcha day". */
  title: string;
  /** The headline without its subject, such as "6th gotcha day". */
  shortLabel: string;
}

export interface DateDescription extends DateLabels {
  /** The friend's name, or null if `title` already has it. */
  ownerName: string | null;
  /** The user's label, or null if it adds nothing to `title`. */
  extraLabel: string | null;
}

export function isPetDate(date: Pick<SpecialDate, 'kind'>): boolean {
  return date.kind === 'gotcha' || date.kind === 'petBirthday';
}

/** Family dates and milestones have no wording of their own: the label is their title. */
export function isTitledByLabel(date: Pick<SpecialDate, 'kind'>): boolean {
  return date.kind === 'family' || date.kind === 'milestone';
}

function buildOrdinalLabels(
  subject: string,
  noun: string,
  yearCount: number | null,
): DateLabels {
  const shortLabel =
    yearCount === null ? noun : `${formatOrdinal(yearCount)} ${noun}`;
  return { title: `${subject}'s ${shortLabel}`, shortLabel };
}

function buildBirthdayLabels(subject: string, age: number | null): DateLabels {
  return age === null
    ? buildOrdinalLabels(subject, 'birthday', null)
    : { title: `${subject} turns ${age}`, shortLabel: `turns ${age}` };
}

function buildLabels(
  date: SpecialDate,
  friendName: string,
  yearCount: number | null,
): DateLabels {
  switch (date.kind) {
    case 'birthday':
      return buildBirthdayLabels(friendName, yearCount);
    case 'petBirthday':
      return buildBirthdayLabels(
        date.petName ?? `${friendName}'s pet`,
        yearCount,
      );
    case 'anniversary':
      return buildOrdinalLabels(friendName, 'anniversary', yearCount);
    case 'gotcha':
      return buildOrdinalLabels(
        date.petName ?? `${friendName}'s pet`,
        'gotcha day',
        yearCount,
      );
    case 'family':
    case 'milestone': {
      const shortLabel =
        date.label || (date.kind === 'family' ? 'family date' : 'milestone');
      const headline = date.label || capitalizeText(shortLabel);
      return {
        title: joinDetails([
          headline,
          yearCount !== null && formatCount(yearCount, 'year'),
        ]),
        shortLabel,
      };
    }
  }
}

/** Returns null when no number is to be shown: no known year, the first year, or in memory. */
function countYears(
  date: SpecialDate,
  friend: DateOwner,
  occurrence: Day,
): number | null {
  if (date.year === null || friend.status === 'remembered') {
    return null;
  }
  const yearCount = getYear(occurrence) - date.year;
  return yearCount > 0 ? yearCount : null;
}

export function describeDate(
  date: SpecialDate,
  friend: DateOwner,
  occurrence: Day,
): DateDescription {
  const labels = buildLabels(
    date,
    friend.name,
    countYears(date, friend, occurrence),
  );
  const titleOmitsFriend =
    isTitledByLabel(date) || (isPetDate(date) && date.petName !== null);
  const isLabelRedundant =
    date.kind === 'birthday' ||
    labels.title.toLowerCase().includes(date.label.toLowerCase());
  return {
    ...labels,
    ownerName: titleOmitsFriend ? friend.name : null,
    extraLabel: isLabelRedundant ? null : date.label,
  };
}
