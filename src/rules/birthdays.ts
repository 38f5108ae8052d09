import type { Friend, SpecialDate } from '../types/records';
import type { YearlyDate } from '../types/time';

type BirthdayFields = Pick<
  Friend,
  'birthdayMonth' | 'birthdayDay' | 'birthdayYear'
>;

export function getBirthday(friend: BirthdayFields): YearlyDate | null {
  const { birthdayMonth: month, birthdayDay: day, birthdayYear: year } = friend;
  return month === null || day === null ? null : { month, day, year };
}

export function toBirthdayFields(birthday: YearlyDate | null): BirthdayFields {
  return {
    birthdayMonth: birthday?.month ?? null,
    birthdayDay: birthday?.day ?? null,
    birthdayYear: birthday?.year ?? null,
  };
}

/** Creates the special date that mirrors a friend's birthday, from which reminders are planned. */
export function createBirthdayMirror(
  id: string,
  friendId: string,
  birthday: YearlyDate,
): SpecialDate {
  return {
    id,
    friendId,
    kind: 'birthday',
    label: 'Birthday',
    petName: null,
    ...birthday,
    doneFor: null,
    snoozedUntil: null,
  };
}
