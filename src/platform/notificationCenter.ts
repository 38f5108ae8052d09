/** `default` is a tap on the body, `done` a tap on the action. Only Android reports `delivered` in the background. */
export type NotificationEventType = 'default' | 'done' | 'delivered';

export interface NotificationEvent {
  type: NotificationEventType;
  notificationId: string;
}

export type ExactAlarmStatus = 'granted' | 'denied' | 'notApplicable';

export interface NotificationCenter {
  /**
   * Sets the process's one handler for foreground, background and cold-start events. The system
   * keeps a background process alive until the returned promise settles. An event can repeat.
   */
  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void;
  /** Returns the ids of the notifications that are in the tray. */
  listDeliveredIds(): Promise<string[]>;
  /** Removes notifications from the tray. Pending ones are unaffected. */
  clearDelivered(notificationIds: string[]): Promise<void>;
  getExactAlarmStatus(): Promise<ExactAlarmStatus>;
}
