import type { FriendSummary, Nudge, SpecialDate } from './records';
import type { Day, WallClockTime } from './time';

export interface ReminderSources {
  friends: FriendSummary[];
  specialDates: SpecialDate[];
  /** Nudges in the `scheduled` state. */
  nudges: Nudge[];
}

export interface CheckInReminder {
  kind: 'checkIn';
  time: WallClockTime;
  friend: FriendSummary;
}

export interface NudgeReminder {
  kind: 'nudge';
  time: WallClockTime;
  friend: FriendSummary;
  nudge: Nudge;
}

export interface DateReminder {
  /** `date` falls on `occurrence`, `headsUp` before it and `dateSnooze` after it. */
  kind: 'date' | 'headsUp' | 'dateSnooze';
  time: WallClockTime;
  friend: FriendSummary;
  date: SpecialDate;
  occurrence: Day;
}

export type Reminder = CheckInReminder | NudgeReminder | DateReminder;

/** A friend can be marked caught up whether or not a check-in is scheduled. */
export type CompletableReminder = Reminder | Omit<CheckInReminder, 'time'>;

export interface RoundUp {
  kind: 'roundUp';
  time: WallClockTime;
  overdueCount: number;
}

/** Anything that a notification can announce. */
export type ReminderEvent = Reminder | RoundUp;
