/** A calendar day, `YYYY-MM-DD`. String order equals chronological order. */
export type Day = string;

/** A local time without a zone, `YYYY-MM-DDTHH:mm`. String order equals chronological order. */
export type WallClockTime = string;

/** An ISO 8601 instant in UTC. */
export type Instant = string;

/** A date that recurs every year. `year` is the year of the original event, if known. */
export interface YearlyDate {
  month: number;
  day: number;
  year: number | null;
}
