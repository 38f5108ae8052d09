import type { ImportCandidate } from '../../types/contactImport';
import type { Friend } from '../../types/records';
import type { Day } from '../../types/time';
import { getBirthday, toBirthdayFields } from '../birthdays';
import { addDays, countDaysBetween } from '../calendar';
import { hasFutureYear } from '../yearlyDates';
import { mergeBirthday } from './dateMerge';
import { getImportFingerprint } from './identity';

/** Copies the candidate's values into the empty fields of `friend`, and overwrites nothing. */
export function fillEmptyFields(
  friend: Friend,
  candidate: ImportCandidate,
  today: Day,
): Friend {
  const { birthday } = candidate;
  return {
    ...friend,
    ...toBirthdayFields(
      mergeBirthday(
        getBirthday(friend),
        birthday && hasFutureYear(birthday, today)
          ? { ...birthday, year: null }
          : birthday,
      ),
    ),
    nickname: friend.nickname ?? candidate.nickname,
    phone: friend.phone ?? candidate.phones[0] ?? null,
    email: friend.email ?? candidate.emails[0] ?? null,
    importFingerprint:
      friend.importFingerprint ?? getImportFingerprint(candidate),
  };
}

/** Snoozes friend number `index` of `count`, so that first check-ins spread over one interval. */
export function staggerFirstCheckIn(
  friend: Friend,
  index: number,
  count: number,
  today: Day,
): Friend {
  if (friend.nextCheckInAt === null) {
    return friend;
  }
  const offsetDays = Math.floor(
    (index * countDaysBetween(today, friend.nextCheckInAt)) / count,
  );
  return {
    ...friend,
    snoozedUntil:
      offsetDays === 0 ? null : addDays(friend.nextCheckInAt, offsetDays),
  };
}
