import { DAY_MS } from '../../constants/time';
import type { ReminderEvent } from '../../types/reminders';
import { groupByKey, indexById } from '../collections';
import {
  buildDigestContent,
  buildSingleContent,
  REOPEN_SUFFIX,
  type NotificationContent,
} from './notificationContent';

export interface TimedNotification extends NotificationContent {
  /** Epoch milliseconds. */
  fireAt: number;
}

/** Compares line by line, so an event added to a past morning does not invalidate its digest. */
function isStillAccurate(
  pending: NotificationContent,
  current: NotificationContent,
): boolean {
  const currentLines = new Set(current.body.split('\n'));
  const pendingLines = pending.body.replace(REOPEN_SUFFIX, '').split('\n');
  return (
    pending.title === current.title &&
    pendingLines.every(line => currentLines.has(line))
  );
}

/**
 * Returns the ids of pending notifications whose events have just passed and are unchanged.
 * Android delivers late, so cancelling these would lose them. An id includes its event's time.
 */
export function findLateNotificationIds(
  pending: TimedNotification[],
  recentEvents: ReminderEvent[],
  nowMs: number,
  hideNames: boolean,
): string[] {
  const morningEvents = recentEvents.filter(event => event.kind !== 'nudge');
  const currentById = indexById([
    ...recentEvents.map(event => buildSingleContent(event, hideNames)),
    ...[...groupByKey(morningEvents, event => event.time).values()].map(
      events => buildDigestContent(events, hideNames),
    ),
  ]);

  return pending
    .filter(notification => {
      const current = currentById.get(notification.id);
      return (
        current !== undefined &&
        nowMs - notification.fireAt <= DAY_MS &&
        isStillAccurate(notification, current)
      );
    })
    .map(notification => notification.id);
}
