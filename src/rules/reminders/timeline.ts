import type {
  CheckInReminder,
  DateReminder,
  ReminderEvent,
  ReminderSources,
  RoundUp,
} from '../../types/reminders';
import type { WallClockTime } from '../../types/time';
import {
  addDays,
  addMonths,
  buildWallClockTime,
  getDay,
  getTimeOfDay,
  getWeekdayIndex,
} from '../calendar';
import { groupByKey } from '../collections';
import { getFollowingOccurrence } from '../yearlyDates';
import {
  createDateReminder,
  findSnoozeReminder,
  listCheckInReminders,
  listDateReminders,
  listNudgeReminders,
  sortByTime,
} from './reminderList';

// Weeks after the next Sunday. Week -1 is only there to recognise a round-up that is running late.
const ROUND_UP_WEEK_OFFSETS = [-1, 0, 1, 3];
const ROUND_UP_OVERDUE_DAYS = 3;
// Covers a delivery that is 24 hours late, plus a change of time zone.
const RECENT_DAY_COUNT = 2;

export interface Timeline {
  /** Events of the last days, whose notifications can still be pending. */
  recentEvents: ReminderEvent[];
  /** Events of the coming year, earliest first. */
  comingEvents: ReminderEvent[];
  /** Lists the events of the two years after that, earliest first, without heads-ups. */
  listLaterEvents(): ReminderEvent[];
}

function addYears(time: WallClockTime, yearCount: number): WallClockTime {
  return buildWallClockTime(
    addMonths(getDay(time), 12 * yearCount),
    getTimeOfDay(time),
  );
}

function listRoundUps(
  checkIns: CheckInReminder[],
  now: WallClockTime,
): RoundUp[] {
  const lastSunday = addDays(getDay(now), -getWeekdayIndex(getDay(now)));
  const nextSunday =
    buildWallClockTime(lastSunday) > now ? lastSunday : addDays(lastSunday, 7);

  return ROUND_UP_WEEK_OFFSETS.map((weekOffset): RoundUp => {
    const sunday = addDays(nextSunday, 7 * weekOffset);
    const latestDueTime = buildWallClockTime(
      addDays(sunday, -ROUND_UP_OVERDUE_DAYS),
    );
    const overdueCount = checkIns.filter(
      checkIn => checkIn.time <= latestDueTime,
    ).length;
    return { kind: 'roundUp', time: buildWallClockTime(sunday), overdueCount };
  }).filter(roundUp => roundUp.overdueCount > 0);
}

/** Repeats each of `firstReminders` yearly, up to and including `endTime`. */
function expandYearlyOccurrences(
  firstReminders: DateReminder[],
  endTime: WallClockTime,
): DateReminder[] {
  const reminders: DateReminder[] = [];
  for (let reminder of firstReminders) {
    while (reminder.time <= endTime) {
      reminders.push(reminder);
      const { date, friend, occurrence } = reminder;
      reminder = createDateReminder(
        date,
        friend,
        getFollowingOccurrence(date, occurrence),
      );
    }
  }
  return reminders;
}

function listHeadsUps(
  dateReminders: DateReminder[],
  headsUpDays: number,
): DateReminder[] {
  if (headsUpDays === 0) {
    return [];
  }
  // Grouped so that the date arithmetic runs once for each day, not for each date.
  return [
    ...groupByKey(dateReminders, reminder => reminder.occurrence),
  ].flatMap(([occurrence, reminders]) => {
    const time = buildWallClockTime(addDays(occurrence, -headsUpDays));
    return reminders.map(
      ({ date, friend }): DateReminder => ({
        kind: 'headsUp',
        time,
        friend,
        date,
        occurrence,
      }),
    );
  });
}

export function buildTimeline(
  sources: ReminderSources,
  now: WallClockTime,
  headsUpDays: number,
): Timeline {
  const firstDay = addDays(getDay(now), -RECENT_DAY_COUNT);
  const comingYearEnd = addYears(now, 1);
  const laterYearsEnd = addYears(now, 3);

  const checkIns = listCheckInReminders(sources.friends);
  const firstDateReminders = listDateReminders(sources, firstDay);
  const dateReminders = expandYearlyOccurrences(
    firstDateReminders,
    comingYearEnd,
  );
  const oneOffReminders = [
    ...firstDateReminders.flatMap(
      reminder => findSnoozeReminder(reminder, firstDay) ?? [],
    ),
    ...checkIns,
    ...listNudgeReminders(sources),
  ];
  // This order is the order of the lines in a shared notification.
  const events = [
    ...dateReminders,
    ...listHeadsUps(dateReminders, headsUpDays),
    ...oneOffReminders,
    ...listRoundUps(checkIns, now),
  ];

  return {
    recentEvents: events.filter(({ time }) => time <= now && time > firstDay),
    comingEvents: sortByTime(
      events.filter(({ time }) => time > now && time <= comingYearEnd),
    ),
    listLaterEvents: () =>
      sortByTime(
        [
          ...expandYearlyOccurrences(firstDateReminders, laterYearsEnd),
          ...oneOffReminders,
        ].filter(({ time }) => time > comingYearEnd && time <= laterYearsEnd),
      ),
  };
}
