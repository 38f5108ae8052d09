import { toEpochMs, toWallClockTime } from '../../rules/timeZone';
import type { DatePickerProps } from '../components';
import { systemClock } from './systemClock';

// Noon keeps the day even if the picker and Intl disagree on a historical offset.
const ANCHOR_TIME = '12:00';
// No zone changes its offset on this day, so every time of day exists exactly once.
const ANCHOR_DAY = '2020-01-15';
const END_OF_DAY = '23:59';

interface DatePickerOptions {
  mode: DatePickerProps['mode'];
  value: Date;
  maximumDate?: Date;
  timeZoneName: string;
  onValueChange(event: unknown, selection: Date): void;
}

/**
 * Translates between wall-clock text and the native picker's instants. Both directions use the
 * system's zone explicitly, because the local fields of Hermes's `Date` can use a stale one.
 */
export function buildDatePickerOptions({
  mode,
  value,
  maximumDay,
  onChange,
}: Pick<
  DatePickerProps,
  'mode' | 'value' | 'maximumDay' | 'onChange'
>): DatePickerOptions {
  const timeZone = systemClock.getTimeZone();
  const toDate = (day: string, time: string) =>
    new Date(toEpochMs(`${day}T${time}`, timeZone));

  return {
    mode,
    value:
      mode === 'date' ? toDate(value, ANCHOR_TIME) : toDate(ANCHOR_DAY, value),
    maximumDate: maximumDay ? toDate(maximumDay, END_OF_DAY) : undefined,
    timeZoneName: timeZone,
    onValueChange(_event, selection) {
      const wallClockTime = toWallClockTime(selection.getTime(), timeZone);
      const [day, time] = wallClockTime.split('T');
      onChange(mode === 'date' ? day : time);
    },
  };
}
