import type { AppPlatform } from '../../platform/platform';
import type { ScheduledNotification } from '../../platform/reminderScheduler';
import { indexById } from '../../rules/collections';
import {
  QUEUE_CAPACITY,
  type QueuePlan,
} from '../../rules/reminders/queuePlan';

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
  let failureCount = 0;
  const recordFailure = (): 'failed' => {
    failureCount += 1;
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
  // A notification that could not be cancelled still occupies its slot.
  let occupiedSlotCount =
    pending.filter(({ id }) => retainedIds.has(id)).length + failureCount;
  let isDenied = false;
  for (const notification of plan.notifications) {
    const { id, fireAt, title, body, repeatYearly } = notification;
    const existing = pendingById.get(id);
    const isCurrent =
      existing !== undefined && isSameNotification(existing, notification);
    const hasSlot =
      existing !== undefined || occupiedSlotCount < QUEUE_CAPACITY;
    if (
      (isCurrent && !rescheduleAll) ||
      !hasSlot ||
      fireAt <= systemClock.getEpochMs()
    ) {
      continue;
    }
    occupiedSlotCount += existing ? 0 : 1;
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
  return { hasFailed: failureCount > 0 };
}
