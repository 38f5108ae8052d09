export const DAY_MS = 86_400_000;

/** Local time of every check-in and date reminder. */
export const REMINDER_TIME = '09:00';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
