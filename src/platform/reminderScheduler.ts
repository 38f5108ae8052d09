export interface ScheduledNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
}

export type ScheduleResult = 'scheduled' | 'denied';

export interface ReminderScheduler {
  /**
   * Schedules one notification, replacing a pending one with the same `id`. Rejects unless `fireAt`
   * is in the future. Without permission it stores nothing and resolves with `denied`.
   * `repeatYearly` marks a yearly date; the caller schedules each later occurrence itself.
   */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    repeatYearly: boolean,
  ): Promise<ScheduleResult>;
  /** Cancels a pending notification. A delivered one stays in the tray. */
  cancel(id: string): Promise<void>;
  /** Cancels every pending notification. Delivered ones stay in the tray. */
  cancelAll(): Promise<void>;
  /** Returns the pending notifications with `title` and `body` as they were passed to `schedule`. */
  pending(): Promise<ScheduledNotification[]>;
}
