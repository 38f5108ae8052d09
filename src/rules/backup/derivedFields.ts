import type {
  CatchUp,
  Friend,
  Snapshot,
  SpecialDate,
} from '../../types/records';
import type { Day, Instant } from '../../types/time';
import {
  createBirthdayMirror,
  getBirthday,
  toBirthdayFields,
} from '../birthdays';
import { getLaterDay, isValidDay } from '../calendar';
import { addRhythmInterval } from '../checkIns';
import { groupByKey } from '../collections';
import { isSameMonthAndDay } from '../yearlyDates';
import { createBackupError } from './snapshotValidation';

interface DerivationOptions {
  createId(): string;
  toLocalDay(instant: Instant): Day;
}

function deriveCheckInFields(
  friend: Friend,
  catchUps: CatchUp[],
  options: DerivationOptions,
): Friend {
  const lastContactAt = catchUps.reduce(
    (latestDay, { day }) => getLaterDay(day, latestDay),
    friend.lastContactAt,
  );
  const nextCheckInAt = addRhythmInterval(
    lastContactAt ?? options.toLocalDay(friend.createdAt),
    friend.rhythm,
  );
  if (nextCheckInAt !== null && !isValidDay(nextCheckInAt)) {
    throw createBackupError(
      `The next check-in with ${friend.name} is outside the calendar.`,
    );
  }
  return { ...friend, lastContactAt, nextCheckInAt };
}

/** The friend owns the birthday, so its mirror follows it. Any other birthday is a family date. */
function alignBirthdayDate(
  date: SpecialDate,
  mirrorsByFriendId: Map<string, SpecialDate>,
): SpecialDate[] {
  const mirror = mirrorsByFriendId.get(date.friendId);
  if (date.kind !== 'birthday' || !mirror) {
    return [date];
  }
  if (date.id === mirror.id) {
    return [mirror];
  }
  const isDuplicate = isSameMonthAndDay(date, mirror);
  return isDuplicate
    ? []
    : [{ ...date, kind: 'family', label: date.label || 'Birthday' }];
}

/** Recomputes every field of `snapshot` that follows from other fields. */
export function deriveSnapshotFields(
  snapshot: Snapshot,
  options: DerivationOptions,
): Snapshot {
  const catchUpsByFriendId = groupByKey(
    snapshot.catchUps,
    catchUp => catchUp.friendId,
  );
  const birthdayDatesByFriendId = groupByKey(
    snapshot.specialDates.filter(date => date.kind === 'birthday'),
    date => date.friendId,
  );
  const mirrorsByFriendId = new Map<string, SpecialDate>();
  const addedMirrors: SpecialDate[] = [];
  const addedCatchUps: CatchUp[] = [];

  const friends = snapshot.friends.map(friend => {
    const catchUps = catchUpsByFriendId.get(friend.id) ?? [];
    if (
      friend.lastContactAt !== null &&
      !catchUps.some(({ day }) => day === friend.lastContactAt)
    ) {
      addedCatchUps.push({
        id: options.createId(),
        friendId: friend.id,
        day: friend.lastContactAt,
        note: null,
      });
    }

    const birthday = getBirthday(friend);
    const birthdayDates = birthdayDatesByFriendId.get(friend.id);
    const mirror =
      birthdayDates?.find(
        date => birthday && isSameMonthAndDay(date, birthday),
      ) ?? birthdayDates?.[0];
    if (mirror) {
      mirrorsByFriendId.set(friend.id, { ...mirror, ...birthday });
    } else if (birthday) {
      addedMirrors.push(
        createBirthdayMirror(options.createId(), friend.id, birthday),
      );
    }
    // A birthday that only the mirror holds is adopted rather than dropped.
    return {
      ...deriveCheckInFields(friend, catchUps, options),
      ...toBirthdayFields(birthday ?? mirror ?? null),
    };
  });

  return {
    ...snapshot,
    friends,
    catchUps: [...snapshot.catchUps, ...addedCatchUps],
    specialDates: [
      ...snapshot.specialDates.flatMap(date =>
        alignBirthdayDate(date, mirrorsByFriendId),
      ),
      ...addedMirrors,
    ],
  };
}
