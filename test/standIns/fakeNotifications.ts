import type {
  ExactAlarmStatus,
  NotificationCenter,
  NotificationEvent,
} from '../../src/platform/notificationCenter';
import type { Permissions } from '../../src/platform/permissions';
import type {
  ReminderScheduler,
  ScheduledNotification,
  ScheduleResult,
} from '../../src/platform/reminderScheduler';
import type { SystemClock } from '../../src/platform/systemClock';

const PENDING_LIMIT = 60;

/** Keeps the nearest 60 notifications, refuses the past and repeats nothing by itself. */
export class FakeNotifications
  implements ReminderScheduler, NotificationCenter
{
  /** Earliest first. */
  pendingNotifications: ScheduledNotification[] = [];
  deliveredNotifications: ScheduledNotification[] = [];
  exactAlarmStatus: ExactAlarmStatus = 'notApplicable';
  /** The number of notifications dropped because the queue was full. */
  evictionCount = 0;
  private readonly systemClock: SystemClock;
  private readonly permissions: Permissions;
  private eventHandler: ((event: NotificationEvent) => Promise<void>) | null =
    null;

  constructor(systemClock: SystemClock, permissions: Permissions) {
    this.systemClock = systemClock;
    this.permissions = permissions;
  }

  async schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
  ): Promise<ScheduleResult> {
    if (
      (await this.permissions.checkPermission('notifications')) !== 'granted'
    ) {
      return 'denied';
    }
    if (fireAt <= this.systemClock.getEpochMs()) {
      throw new Error(`fireAt must be in the future, but is ${fireAt}`);
    }
    const notifications = [
      ...this.pendingNotifications.filter(other => other.id !== id),
      { id, fireAt, title, body },
    ];
    this.pendingNotifications = notifications
      .sort((left, right) => left.fireAt - right.fireAt)
      .slice(0, PENDING_LIMIT);
    this.evictionCount +=
      notifications.length - this.pendingNotifications.length;
    return 'scheduled';
  }

  async cancel(id: string): Promise<void> {
    this.pendingNotifications = this.pendingNotifications.filter(
      other => other.id !== id,
    );
  }

  async cancelAll(): Promise<void> {
    this.pendingNotifications = [];
  }

  async pending(): Promise<ScheduledNotification[]> {
    return [...this.pendingNotifications];
  }

  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void {
    this.eventHandler = handler;
  }

  async listDeliveredIds(): Promise<string[]> {
    return this.deliveredNotifications.map(({ id }) => id);
  }

  async clearDelivered(notificationIds: string[]): Promise<void> {
    this.deliveredNotifications = this.deliveredNotifications.filter(
      ({ id }) => !notificationIds.includes(id),
    );
  }

  async getExactAlarmStatus(): Promise<ExactAlarmStatus> {
    return this.exactAlarmStatus;
  }

  /** Moves the earliest due notification to the tray. Until this is called, it is running late. */
  deliverNextDue(): ScheduledNotification | null {
    const [notification, ...remaining] = this.pendingNotifications;
    if (!notification || notification.fireAt > this.systemClock.getEpochMs()) {
      return null;
    }
    this.pendingNotifications = remaining;
    this.deliveredNotifications = [
      ...this.deliveredNotifications.filter(({ id }) => id !== notification.id),
      notification,
    ];
    return notification;
  }

  async emitEvent(event: NotificationEvent): Promise<void> {
    await this.eventHandler?.(event);
  }

  async pressNotification(
    notificationId: string,
    action: 'default' | 'done',
  ): Promise<void> {
    await this.clearDelivered([notificationId]);
    await this.emitEvent({ type: action, notificationId });
  }
}
