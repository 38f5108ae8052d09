import type { Friend, Rhythm } from '../types/records';
import type { Day } from '../types/time';
import { addDays, addMonths, getLaterDay } from './calendar';

type CheckInState = Pick<Friend, 'status' | 'nextCheckInAt' | 'snoozedUntil'>;

export function addRhythmInterval(startDay: Day, rhythm: Rhythm): Day | null {
  switch (rhythm) {
    case 'none':
      return null;
    case 'weekly':
      return addDays(startDay, 7);
    case 'biweekly':
      return addDays(startDay, 14);
    case 'monthly':
      return addMonths(startDay, 1);
    case 'quarterly':
      return addMonths(startDay, 3);
  }
}

/** Returns null for a friend who has no rhythm, is paused or is remembered. */
export function getCheckInDueDay(friend: CheckInState): Day | null {
  if (friend.status !== 'active' || friend.nextCheckInAt === null) {
    return null;
  }
  return getLaterDay(friend.nextCheckInAt, friend.snoozedUntil);
}

/**
 * Applies a new rhythm or last contact, recomputes `nextCheckInAt` and clears the snooze. Unchanged
 * inputs change nothing, so `createdDay`, which depends on the zone, cannot move a stored date.
 */
export function rescheduleCheckIn(
  friend: Friend,
  changes: Partial<Pick<Friend, 'rhythm' | 'lastContactAt'>>,
  createdDay: Day,
): Friend {
  const { rhythm, lastContactAt } = { ...friend, ...changes };
  if (rhythm === friend.rhythm && lastContactAt === friend.lastContactAt) {
    return friend;
  }
  const nextCheckInAt = addRhythmInterval(lastContactAt ?? createdDay, rhythm);
  return {
    ...friend,
    rhythm,
    lastContactAt,
    nextCheckInAt,
    snoozedUntil: null,
  };
}
