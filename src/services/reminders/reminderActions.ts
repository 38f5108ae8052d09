import type { RecordTable } from '../../database/recordTable';
import { friendsTable } from '../../database/tables/friends';
import { nudgesTable } from '../../database/tables/nudges';
import { specialDatesTable } from '../../database/tables/specialDates';
import { buildWallClockTime, getTimeOfDay } from '../../rules/calendar';
import type { NotificationKey } from '../../rules/reminders/notificationId';
import { getSnoozeDay } from '../../rules/reminders/reminderList';
import type { Friend, Nudge, SpecialDate } from '../../types/records';
import type { CompletableReminder, Reminder } from '../../types/reminders';
import { markCaughtUp } from '../catchUps';
import type { ServiceContext, Undo } from '../context';
import { writeRecords } from '../recordWrites';

/** The undo restores only the fields in `changes`, so it keeps any edit made in between. */
async function updateWithUndo<Item extends Friend | Nudge | SpecialDate>(
  context: ServiceContext,
  table: RecordTable<Item>,
  id: string,
  changes: Partial<Item>,
): Promise<Undo> {
  const previous = await writeRecords(context, transaction =>
    table.updateRecord(transaction, id, changes),
  );
  const previousValues = Object.fromEntries(
    Object.entries(previous ?? {}).filter(
      ([fieldName]) => fieldName in changes,
    ),
  ) as Partial<Item>;
  return async () => {
    await writeRecords(context, transaction =>
      table.updateRecord(transaction, id, previousValues),
    );
  };
}

function completeNudge(
  context: ServiceContext,
  nudgeId: string,
): Promise<Undo> {
  return updateWithUndo(context, nudgesTable, nudgeId, { state: 'done' });
}

export function completeReminder(
  context: ServiceContext,
  reminder: CompletableReminder,
): Promise<Undo> {
  switch (reminder.kind) {
    case 'checkIn':
      return markCaughtUp(context, reminder.friend.id);
    case 'nudge':
      return completeNudge(context, reminder.nudge.id);
    default:
      return updateWithUndo(context, specialDatesTable, reminder.date.id, {
        doneFor: reminder.occurrence,
        snoozedUntil: null,
      });
  }
}

export function snoozeReminder(
  context: ServiceContext,
  reminder: Reminder,
  dayCount: number,
): Promise<Undo> {
  const snoozedUntil = getSnoozeDay(
    reminder,
    context.clock.getToday(),
    dayCount,
  );
  switch (reminder.kind) {
    case 'checkIn':
      return updateWithUndo(context, friendsTable, reminder.friend.id, {
        snoozedUntil,
      });
    case 'nudge':
      return updateWithUndo(context, nudgesTable, reminder.nudge.id, {
        dueAt: buildWallClockTime(snoozedUntil, getTimeOfDay(reminder.time)),
      });
    default:
      return updateWithUndo(context, specialDatesTable, reminder.date.id, {
        snoozedUntil,
      });
  }
}

/** Handles a notification's "Done". It changes nothing if the reminder was handled, moved or deleted. */
export async function completeNotification(
  context: ServiceContext,
  key: NotificationKey,
): Promise<void> {
  if (key.kind === 'nudge') {
    const nudge = await context.database.read(reader =>
      nudgesTable.findById(reader, key.recordId),
    );
    if (nudge?.state === 'scheduled' && nudge.dueAt === key.occurrence) {
      await completeNudge(context, nudge.id);
    }
  } else if (key.kind === 'checkIn') {
    const friend = await context.database.read(reader =>
      friendsTable.findById(reader, key.friendId),
    );
    if (
      friend?.status === 'active' &&
      friend.nextCheckInAt !== null &&
      friend.nextCheckInAt <= key.occurrence
    ) {
      await markCaughtUp(context, friend.id);
    }
  }
}
