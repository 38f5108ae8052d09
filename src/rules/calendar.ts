import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, REMINDER_TIME } from '../constants/time';
import type { Day, WallClockTime } from '../types/time';

// Days carry no zone, so arithmetic runs in UTC, where every day has 24 hours.
dayjs.extend(utc);

const DAY_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
const COMMON_YEAR_MONTH_LENGTHS = [
  31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
];

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** With `year` null, February has 29 days. An invalid `month` has 0. */
export function getMonthLength(month: number, year: number | null): number {
  if (month === 2 && (year === null || isLeapYear(year))) {
    return 29;
  }
  return COMMON_YEAR_MONTH_LENGTHS[month - 1] ?? 0;
}

export function buildDay(year: number, month: number, day: number): Day {
  return `${year}-${month < 10 ? '0' : ''}${month}-${
    day < 10 ? '0' : ''
  }${day}`;
}

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

export function splitDay(day: Day): {
  year: number;
  month: number;
  day: number;
} {
  return {
    year: getYear(day),
    month: Number(day.slice(5, 7)),
    day: Number(day.slice(8, 10)),
  };
}

/** Checks the parts directly because dayjs rolls an impossible day over into the next month. */
export function isValidDay(text: string): boolean {
  if (!DAY_PATTERN.test(text)) {
    return false;
  }
  const { year, month, day } = splitDay(text);
  return day >= 1 && day <= getMonthLength(month, year);
}

export function addDays(day: Day, dayCount: number): Day {
  return dayjs.utc(day).add(dayCount, 'day').toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter target month. */
export function addMonths(day: Day, monthCount: number): Day {
  return dayjs.utc(day).add(monthCount, 'month').toISOString().slice(0, 10);
}

/** Negative if `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}

/** Sunday is 0. */
export function getWeekdayIndex(day: Day): number {
  return new Date(day).getUTCDay();
}

export function getLaterDay(day: Day, otherDay: Day | null): Day {
  return otherDay !== null && otherDay > day ? otherDay : day;
}

export function buildWallClockTime(
  day: Day,
  timeOfDay: string = REMINDER_TIME,
): WallClockTime {
  return `${day}T${timeOfDay}`;
}

export function getDay(time: WallClockTime): Day {
  return time.slice(0, 10);
}

export function getTimeOfDay(time: WallClockTime): string {
  return time.slice(11);
}
