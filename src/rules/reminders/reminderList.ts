import type { FriendSummary, SpecialDate } from '../../types/records';
import type {
  CheckInReminder,
  DateReminder,
  NudgeReminder,
  Reminder,
  ReminderEvent,
  ReminderSources,
} from '../../types/reminders';
import type { Day } from '../../types/time';
import { addDays, buildWallClockTime, getDay, getLaterDay } from '../calendar';
import { getCheckInDueDay } from '../checkIns';
import { groupByKey, indexById } from '../collections';
import { getNextOpenOccurrence, getSnoozedOccurrence } from '../yearlyDates';

export const UPCOMING_DAY_COUNT = 30;
export const PAST_DATE_RETENTION_DAYS = 7;

type DateSources = Pick<ReminderSources, 'friends' | 'specialDates'>;
type NudgeSources = Pick<ReminderSources, 'friends' | 'nudges'>;

/** A stable sort. Most events share their time with others, so it sorts only the distinct times. */
export function sortByTime<Event extends ReminderEvent>(
  events: Event[],
): Event[] {
  const eventsByTime = groupByKey(events, event => event.time);
  return [...eventsByTime.keys()]
    .sort()
    .flatMap(time => eventsByTime.get(time) ?? []);
}

/** Maps each record with its friend, skipping the records of remembered friends. */
function mapRemindableRecords<Item extends { friendId: string }, Result>(
  friends: FriendSummary[],
  records: Item[],
  mapRecord: (record: Item, friend: FriendSummary) => Result,
): Result[] {
  const friendsById = indexById(friends);
  const results: Result[] = [];
  for (const record of records) {
    const friend = friendsById.get(record.friendId);
    if (friend && friend.status !== 'remembered') {
      results.push(mapRecord(record, friend));
    }
  }
  return results;
}

export function listCheckInReminders(
  friends: FriendSummary[],
): CheckInReminder[] {
  const reminders: CheckInReminder[] = [];
  for (const friend of friends) {
    const dueDay = getCheckInDueDay(friend);
    if (dueDay !== null) {
      reminders.push({
        kind: 'checkIn',
        time: buildWallClockTime(dueDay),
        friend,
      });
    }
  }
  return reminders;
}

export function listNudgeReminders({
  friends,
  nudges,
}: NudgeSources): NudgeReminder[] {
  return mapRemindableRecords(friends, nudges, (nudge, friend) => ({
    kind: 'nudge',
    time: nudge.dueAt,
    friend,
    nudge,
  }));
}

export function createDateReminder(
  date: SpecialDate,
  friend: FriendSummary,
  occurrence: Day,
): DateReminder {
  return {
    kind: 'date',
    time: buildWallClockTime(occurrence),
    friend,
    date,
    occurrence,
  };
}

/** Lists each date's first open occurrence on or after `fromDay`. */
export function listDateReminders(
  { friends, specialDates }: DateSources,
  fromDay: Day,
): DateReminder[] {
  return mapRemindableRecords(friends, specialDates, (date, friend) =>
    createDateReminder(date, friend, getNextOpenOccurrence(date, fromDay)),
  );
}

/** Returns the second reminder that a snooze adds, if it falls on or after `fromDay`. */
export function findSnoozeReminder(
  { date, friend }: DateReminder,
  fromDay: Day,
): DateReminder | null {
  if (date.snoozedUntil === null || date.snoozedUntil < fromDay) {
    return null;
  }
  const occurrence = getSnoozedOccurrence(date);
  return occurrence === null
    ? null
    : {
        kind: 'dateSnooze',
        time: buildWallClockTime(date.snoozedUntil),
        friend,
        date,
        occurrence,
      };
}

/** Check-ins that are due, most overdue first, then the nudges that are due. */
export function listDueReminders(
  sources: NudgeSources,
  today: Day,
): (CheckInReminder | NudgeReminder)[] {
  const endOfToday = buildWallClockTime(today, '23:59');
  const isDue = (reminder: Reminder): boolean => reminder.time <= endOfToday;
  return [
    ...sortByTime(listCheckInReminders(sources.friends).filter(isDue)),
    ...sortByTime(listNudgeReminders(sources).filter(isDue)),
  ];
}

export function listUpcomingDates(
  sources: DateSources,
  today: Day,
): DateReminder[] {
  const lastDay = addDays(today, UPCOMING_DAY_COUNT);
  return sortByTime(
    listDateReminders(sources, today).filter(
      reminder => reminder.occurrence <= lastDay,
    ),
  );
}

/** One reminder for each check-in, date and nudge, earliest first. */
export function listAllReminders(
  sources: ReminderSources,
  today: Day,
): Reminder[] {
  const firstDay = addDays(today, -PAST_DATE_RETENTION_DAYS);
  const dateReminders = listDateReminders(sources, firstDay).map(reminder => {
    const snoozeReminder = findSnoozeReminder(reminder, firstDay);
    return snoozeReminder && snoozeReminder.occurrence <= today
      ? snoozeReminder
      : reminder;
  });
  return sortByTime([
    ...dateReminders,
    ...listCheckInReminders(sources.friends),
    ...listNudgeReminders(sources),
  ]);
}

/** Returns the id of the special date or nudge behind `event`, or the empty string. */
export function getSourceRecordId(event: ReminderEvent): string {
  if (event.kind === 'checkIn' || event.kind === 'roundUp') {
    return '';
  }
  return event.kind === 'nudge' ? event.nudge.id : event.date.id;
}

export function getReminderKey(reminder: Reminder): string {
  return `${reminder.kind}:${
    getSourceRecordId(reminder) || reminder.friend.id
  }`;
}

/** A snooze counts from today or from the due day, whichever is later. */
export function getSnoozeDay(
  reminder: Reminder,
  today: Day,
  dayCount: number,
): Day {
  return addDays(getLaterDay(today, getDay(reminder.time)), dayCount);
}
