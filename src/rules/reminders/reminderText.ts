import type { Reminder } from '../../types/reminders';
import type { Day } from '../../types/time';
import { getDay, getTimeOfDay } from '../calendar';
import {
  formatDayDistance,
  formatDueStatus,
  formatRelativeDay,
  formatShortDay,
  formatTimeOfDay,
} from '../dateFormat';
import { describeDate } from '../dateLabels';
import { capitalizeText, formatCount, joinDetails } from '../text';

function describeTiming({ kind, time }: Reminder, today: Day): string {
  const day = getDay(time);
  const timeOfDay = formatTimeOfDay(getTimeOfDay(time));
  if (day < today) {
    return kind === 'date'
      ? capitalizeText(formatDayDistance(day, today))
      : formatDueStatus(day, today);
  }
  return day === today
    ? timeOfDay
    : joinDetails([
        formatRelativeDay(day, today),
        kind === 'nudge' && timeOfDay,
      ]);
}

/** Returns the two lines of a row in the Reminders list. */
export function describeReminder(
  reminder: Reminder,
  today: Day,
  waitingGiftCount: number,
): { title: string; detail: string } {
  const { friend } = reminder;
  const timing = describeTiming(reminder, today);
  if (reminder.kind === 'checkIn') {
    return {
      title: `Check in with ${friend.name}`,
      detail: joinDetails([timing, friend.rhythm]),
    };
  }
  if (reminder.kind === 'nudge') {
    return {
      title: reminder.nudge.title,
      detail: joinDetails([friend.name, timing]),
    };
  }

  const { date, occurrence } = reminder;
  const { title, ownerName, extraLabel } = describeDate(
    date,
    friend,
    occurrence,
  );
  return {
    title,
    detail: joinDetails([
      ownerName,
      timing,
      reminder.kind === 'dateSnooze' &&
        `was ${formatShortDay(occurrence, today)}`,
      date.snoozedUntil !== null &&
        date.snoozedUntil > reminder.time &&
        `again ${formatShortDay(date.snoozedUntil, today)}`,
      date.kind === 'birthday' &&
        waitingGiftCount > 0 &&
        formatCount(waitingGiftCount, 'gift idea'),
      extraLabel,
    ]),
  };
}
