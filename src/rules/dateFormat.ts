import { MONTH_NAMES } from '../constants/time';
import type { Day, YearlyDate } from '../types/time';
import {
  countDaysBetween,
  getWeekdayIndex,
  getYear,
  splitDay,
} from './calendar';
import { formatCount } from './text';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** "12 May" or "12 May 1991". */
export function formatYearlyDate({ day, month, year }: YearlyDate): string {
  return `${day} ${MONTH_NAMES[month - 1]}${year === null ? '' : ` ${year}`}`;
}

/** "8 March", with the year unless it is the year of `today`. */
export function formatLongDay(day: Day, today: Day): string {
  const parts = splitDay(day);
  return formatYearlyDate({
    ...parts,
    year: parts.year === getYear(today) ? null : parts.year,
  });
}

/** "8 Mar", with the year unless it is the year of `today`. */
export function formatShortDay(day: Day, today: Day): string {
  return formatLongDay(day, today).replace(/[A-Za-z]+/, monthName =>
    monthName.slice(0, 3),
  );
}

/** "Today", "Tomorrow", "Yesterday", "Sat 6 Mar" within the next week, otherwise "14 Mar". */
export function formatRelativeDay(day: Day, today: Day): string {
  const dayCount = countDaysBetween(today, day);
  if (Math.abs(dayCount) <= 1) {
    return ['Yesterday', 'Today', 'Tomorrow'][dayCount + 1];
  }
  const shortDay = formatShortDay(day, today);
  return dayCount > 0 && dayCount < 7
    ? `${WEEKDAY_NAMES[getWeekdayIndex(day)]} ${shortDay}`
    : shortDay;
}

/** "today", "tomorrow", "yesterday", "in 16 days" or "3 days ago". */
export function formatDayDistance(day: Day, today: Day): string {
  const dayCount = countDaysBetween(today, day);
  if (Math.abs(dayCount) <= 1) {
    return formatRelativeDay(day, today).toLowerCase();
  }
  return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
}

/** "Due today" or "10 days overdue". `dueDay` must not be after `today`. */
export function formatDueStatus(dueDay: Day, today: Day): string {
  const dayCount = countDaysBetween(dueDay, today);
  return dayCount === 0
    ? 'Due today'
    : `${formatCount(dayCount, 'day')} overdue`;
}

/** Converts `HH:mm` to "9:00 AM". */
export function formatTimeOfDay(timeOfDay: string): string {
  const hour = Number(timeOfDay.slice(0, 2));
  return `${hour % 12 || 12}:${timeOfDay.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}
