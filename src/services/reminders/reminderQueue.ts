import type { Reader } from '../../database/database';
import { selectFriendSummaries } from '../../database/tables/friends';
import { selectScheduledNudges } from '../../database/tables/nudges';
import { settingsTable } from '../../database/tables/settings';
import { specialDatesTable } from '../../database/tables/specialDates';
import type { ExactAlarmStatus } from '../../platform/notificationCenter';
import type { PermissionStatus } from '../../platform/permissions';
import { Mutex } from '../../rules/mutex';
import { Observable } from '../../rules/observable';
import { planQueue, type QueueInput } from '../../rules/reminders/queuePlan';
import type { Day } from '../../types/time';
import type { ServiceContext } from '../context';
import { readDeviceState, updateDeviceState } from '../settings';
import { reconcileQueue } from './queueReconciliation';

// Lets the screen update before planning occupies the JavaScript thread.
const TOP_UP_DELAY_MS = 250;

export interface ReminderStatus {
  /** Null until the first check. */
  permission: PermissionStatus | null;
  exactAlarms: ExactAlarmStatus;
  coveredUntil: Day | null;
  /** True if the last top-up could not finish. */
  hasFailed: boolean;
}

export async function readQueueSources(
  reader: Reader,
): Promise<Pick<QueueInput, 'sources' | 'settings'>> {
  return {
    sources: {
      friends: await selectFriendSummaries(reader),
      specialDates: await specialDatesTable.selectAll(reader),
      nudges: await selectScheduledNudges(reader),
    },
    settings: await settingsTable.selectValues(reader),
  };
}

/** Keeps the pending notifications in step with the data, one top-up at a time. */
export class ReminderQueue {
  readonly status = new Observable<ReminderStatus>({
    permission: null,
    exactAlarms: 'notApplicable',
    coveredUntil: null,
    hasFailed: false,
  });
  private readonly context: ServiceContext;
  private readonly mutex = new Mutex();
  private delayTimer: ReturnType<typeof setTimeout> | undefined;
  private isOutdated = false;
  private shouldRescheduleAll = true;

  constructor(context: ServiceContext) {
    this.context = context;
  }

  /** Requests the first top-up, and another after each relevant commit and each return to the app. */
  startWatching(): void {
    const { database, platform } = this.context;
    database.subscribe(['friends', 'specialDates', 'nudges', 'settings'], () =>
      this.requestTopUp(),
    );
    platform.lifecycle.subscribe(state => {
      if (state === 'active') {
        this.shouldRescheduleAll = true;
        this.requestTopUp();
      } else {
        // Timers stop in the background, so a delayed top-up must start now.
        this.flushTopUp();
      }
    });
    this.requestTopUp();
    // Checked ahead of the delayed top-up so that the banner is part of Home's first frame.
    this.checkPermissions().catch(() => this.updateStatus({ hasFailed: true }));
  }

  /** Starts a requested top-up without further delay. Resolves when none is running; never rejects. */
  flushTopUp(): Promise<void> {
    clearTimeout(this.delayTimer);
    return this.mutex.runExclusive(async () => {
      if (this.isOutdated) {
        this.isOutdated = false;
        await this.runTopUp().catch(() =>
          this.updateStatus({ hasFailed: true }),
        );
      }
    });
  }

  topUpNow(): Promise<void> {
    this.isOutdated = true;
    return this.flushTopUp();
  }

  /** Shows the system prompt, or opens system settings if the app has asked before. */
  async enableNotifications(): Promise<void> {
    if (await this.canPromptForPermission()) {
      await this.promptForPermission();
      await this.topUpNow();
    } else {
      await this.context.platform.permissions.openSystemSettings(
        'notifications',
      );
    }
  }

  private requestTopUp(): void {
    if (this.context.platform.lifecycle.getState() === 'active') {
      this.isOutdated = true;
      clearTimeout(this.delayTimer);
      this.delayTimer = setTimeout(() => this.flushTopUp(), TOP_UP_DELAY_MS);
    } else {
      this.topUpNow();
    }
  }

  private updateStatus(changes: Partial<ReminderStatus>): void {
    this.status.setValue({ ...this.status.getValue(), ...changes });
  }

  private async checkPermissions(): Promise<void> {
    const { notificationCenter, permissions } = this.context.platform;
    this.updateStatus({
      permission: await permissions.checkPermission('notifications'),
      exactAlarms: await notificationCenter.getExactAlarmStatus(),
    });
  }

  private async canPromptForPermission(): Promise<boolean> {
    // Android reports "never asked" and "refused" alike, so the app remembers that it asked.
    return (
      this.status.getValue().permission === 'denied' &&
      !(await readDeviceState(this.context)).notificationsAsked
    );
  }

  private async promptForPermission(): Promise<void> {
    this.updateStatus({
      permission: await this.context.platform.permissions.requestPermission(
        'notifications',
      ),
    });
    await updateDeviceState(this.context, { notificationsAsked: true });
  }

  private async runTopUp(): Promise<void> {
    const { database, platform } = this.context;
    await this.checkPermissions();
    const pending = await platform.scheduler.pending();
    const plan = planQueue({
      ...(await database.read(readQueueSources)),
      pending,
      nowMs: platform.systemClock.getEpochMs(),
      timeZone: platform.systemClock.getTimeZone(),
    });
    if (
      plan.notifications.length > 0 &&
      platform.lifecycle.getState() === 'active' &&
      (await this.canPromptForPermission())
    ) {
      await this.promptForPermission();
    }

    const rescheduleAll = this.shouldRescheduleAll;
    this.shouldRescheduleAll = false;
    const { hasFailed } = await reconcileQueue(platform, {
      plan,
      pending,
      rescheduleAll,
    });
    this.shouldRescheduleAll ||= rescheduleAll && hasFailed;
    this.updateStatus({ coveredUntil: plan.coveredUntil, hasFailed });
  }
}
