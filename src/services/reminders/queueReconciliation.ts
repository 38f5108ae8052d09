import type { AppPlatform } from '../../platform/platform';
import type { ScheduledNotification } from '../../platform/reminderScheduler';
import { indexById } from '../../rules/collections';
import type { QueuePlan } from '../../rules/reminders/queuePlan';

interface ReconciliationInput {
  plan: QueuePlan;
  pending: ScheduledNotification[];
  /** Also schedules unchanged notifications. Android lists ones whose alarms it has dropped. */
  rescheduleAll: boolean;
}

function isSameNotification(
  left: ScheduledNotification,
  right: ScheduledNotification,
): boolean {
  return (
    left.fireAt === right.fireAt &&
    left.title === right.title &&
    left.body === right.body
  );
}

/** Makes the scheduler match `plan`. One failed call does not stop the others. */
export async function reconcileQueue(
  { scheduler, systemClock }: AppPlatform,
  { plan, pending, rescheduleAll }: ReconciliationInput,
): Promise<{ hasFailed: boolean }> {
  let hasFailed = false;
  const recordFailure = (): 'failed' => {
    hasFailed = true;
    return 'failed';
  };

  // Cancelling comes first so that the queue never exceeds its capacity.
  const retainedIds = new Set([
    ...plan.lateIds,
    ...plan.notifications.map(({ id }) => id),
  ]);
  for (const { id } of pending.filter(
    notification => !retainedIds.has(notification.id),
  )) {
    await scheduler.cancel(id).catch(recordFailure);
  }

  const pendingById = indexById(pending);
  let isDenied = false;
  for (const notification of plan.notifications) {
    const { id, fireAt, title, body, repeatYearly } = notification;
    const existing = pendingById.get(id);
    const isCurrent =
      existing !== undefined && isSameNotification(existing, notification);
    if ((isCurrent && !rescheduleAll) || fireAt <= systemClock.getEpochMs()) {
      continue;
    }
    // An existing id is overwritten, not cancelled: on Android a late cancel can delete its successor.
    const result: string = isDenied
      ? 'denied'
      : await scheduler
          .schedule(id, fireAt, title, body, repeatYearly)
          .catch(recordFailure);
    isDenied = result === 'denied';
    if (result !== 'scheduled' && existing && !isCurrent) {
      await scheduler.cancel(id).catch(recordFailure);
    }
  }
  return { hasFailed };
}
