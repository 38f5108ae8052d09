import { DAY_MS } from '../constants/time';
import type { WallClockTime } from '../types/time';

// Constructing a formatter costs far more than using one.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

const FORMAT_OPTIONS = {
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
} as const;

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    // Hermes can reject the system's name for a renamed zone. The default is that same system zone.
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formattersByZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock time in `timeZone`, to the minute, encoded as if it were a UTC instant. */
function getWallClockMs(epochMs: number, timeZone: string): number {
  const text = getFormatter(timeZone).format(epochMs);
  const [month, day, year, hour, minute] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  // With `hour12: false`, some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Uses `Intl` with an explicit zone because Hermes's `Date` keeps the zone of process start. */
export function toWallClockTime(
  epochMs: number,
  timeZone: string,
): WallClockTime {
  return new Date(getWallClockMs(epochMs, timeZone)).toISOString().slice(0, 16);
}

/** A time that occurs twice resolves to its first instant; a skipped time moves forward by the gap. */
export function toEpochMs(time: WallClockTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${time}:00Z`);
  const applyOffsetAt = (probeMs: number): number =>
    wallClockMs - (getWallClockMs(probeMs, timeZone) - probeMs);

  const usingEarlierOffset = applyOffsetAt(wallClockMs - DAY_MS);
  if (getWallClockMs(usingEarlierOffset, timeZone) === wallClockMs) {
    return usingEarlierOffset;
  }
  const usingLaterOffset = applyOffsetAt(wallClockMs + DAY_MS);
  const isSkippedTime =
    getWallClockMs(usingLaterOffset, timeZone) !== wallClockMs;
  return isSkippedTime ? usingEarlierOffset : usingLaterOffset;
}
