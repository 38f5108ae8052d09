import type { SystemClock } from '../platform/systemClock';
import { getDay } from '../rules/calendar';
import { toWallClockTime } from '../rules/timeZone';
import type { Day, Instant, WallClockTime } from '../types/time';

export interface Clock {
  getInstant(): Instant;
  getLocalTime(): WallClockTime;
  getToday(): Day;
  toLocalDay(instant: Instant): Day;
}

export function createClock(systemClock: SystemClock): Clock {
  const getLocalTime = (): WallClockTime =>
    toWallClockTime(systemClock.getEpochMs(), systemClock.getTimeZone());
  return {
    getInstant: () => new Date(systemClock.getEpochMs()).toISOString(),
    getLocalTime,
    getToday: () => getDay(getLocalTime()),
    toLocalDay: instant =>
      getDay(toWallClockTime(Date.parse(instant), systemClock.getTimeZone())),
  };
}
