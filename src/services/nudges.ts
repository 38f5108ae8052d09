import { nudgesTable } from '../database/tables/nudges';
import { AppError } from '../rules/appError';
import type { NudgeFormValues, RecordKey } from '../types/forms';
import type { ServiceContext } from './context';
import { deleteRecords, requireFriend, writeRecords } from './recordWrites';
import { clearDeliveredNotifications } from './reminders/notificationTray';

export function saveNudge(
  context: ServiceContext,
  key: RecordKey,
  values: NudgeFormValues,
): Promise<void> {
  return writeRecords(context, async transaction => {
    const saved = await nudgesTable.findById(transaction, key.id);
    const friend = await requireFriend(transaction, key.friendId);
    if (!saved && friend.status === 'remembered') {
      throw new AppError(
        'invalidRecord',
        `${friend.name} is kept in memory, so a nudge would never remind you. Write a note instead.`,
      );
    }
    // A nudge that was completed from its notification while its form was open stays done.
    const state = saved?.dueAt === values.dueAt ? saved.state : 'scheduled';
    await nudgesTable.saveRecord(transaction, { ...key, ...values, state });
  });
}

/** The row stays in the `cancelled` state, but its text is erased like any deleted text. */
export async function cancelNudge(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  await deleteRecords(context, async transaction => {
    await nudgesTable.updateRecord(transaction, key.id, {
      state: 'cancelled',
      title: 'Deleted nudge',
      note: null,
      eventOn: null,
    });
  });
  await clearDeliveredNotifications(context.platform, key.id);
}
