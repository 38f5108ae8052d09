import type { Transaction } from '../database/database';
import {
  catchUpsTable,
  findCatchUpOnDay,
  findLatestCatchUpDay,
} from '../database/tables/catchUps';
import { friendsTable } from '../database/tables/friends';
import { AppError } from '../rules/appError';
import { rescheduleCheckIn } from '../rules/checkIns';
import type { CatchUpFormValues, RecordKey } from '../types/forms';
import type { Friend } from '../types/records';
import type { ServiceContext, Undo } from './context';
import { deleteRecords, requireFriend, writeRecords } from './recordWrites';

/** Sets `lastContactAt` to the friend's latest catch-up and recomputes the next check-in. */
async function refreshLastContact(
  context: ServiceContext,
  transaction: Transaction,
  friend: Friend,
): Promise<Friend> {
  const lastContactAt = await findLatestCatchUpDay(transaction, friend.id);
  const updated = rescheduleCheckIn(
    friend,
    { lastContactAt },
    context.clock.toLocalDay(friend.createdAt),
  );
  await friendsTable.saveRecord(transaction, updated);
  return updated;
}

async function revertCatchUp(
  context: ServiceContext,
  catchUpId: string,
  previous: Friend,
): Promise<void> {
  await writeRecords(context, async transaction => {
    const friend = await friendsTable.findById(transaction, previous.id);
    if (!friend) {
      return;
    }
    await catchUpsTable.deleteById(transaction, catchUpId);
    const { rhythm, lastContactAt } = await refreshLastContact(
      context,
      transaction,
      friend,
    );
    if (
      rhythm === previous.rhythm &&
      lastContactAt === previous.lastContactAt
    ) {
      const { nextCheckInAt, snoozedUntil } = previous;
      await friendsTable.updateRecord(transaction, friend.id, {
        nextCheckInAt,
        snoozedUntil,
      });
    }
  });
}

/** Records a catch-up for today, unless there is one already. */
export function markCaughtUp(
  context: ServiceContext,
  friendId: string,
): Promise<Undo> {
  const catchUp = {
    id: context.createId(),
    friendId,
    day: context.clock.getToday(),
    note: null,
  };
  return writeRecords(context, async transaction => {
    const friend = await requireFriend(transaction, friendId);
    if (!(await findCatchUpOnDay(transaction, friendId, catchUp.day))) {
      await catchUpsTable.saveRecord(transaction, catchUp);
      await refreshLastContact(context, transaction, friend);
    }
    return () => revertCatchUp(context, catchUp.id, friend);
  });
}

/** A day holds one catch-up, so saving onto an occupied day merges the two unless both have a note. */
export function saveCatchUp(
  context: ServiceContext,
  key: RecordKey,
  values: CatchUpFormValues,
): Promise<void> {
  return writeRecords(context, async transaction => {
    const friend = await requireFriend(transaction, key.friendId);
    const sameDayCatchUp = await findCatchUpOnDay(
      transaction,
      key.friendId,
      values.day,
    );
    let { note } = values;
    if (sameDayCatchUp && sameDayCatchUp.id !== key.id) {
      if (
        note !== null &&
        sameDayCatchUp.note !== null &&
        note !== sameDayCatchUp.note
      ) {
        throw new AppError(
          'invalidRecord',
          'That day already has a catch-up with a note. Edit that one, or choose another day.',
        );
      }
      note ??= sameDayCatchUp.note;
      await catchUpsTable.deleteById(transaction, sameDayCatchUp.id);
    }
    await catchUpsTable.saveRecord(transaction, {
      ...key,
      day: values.day,
      note,
    });
    await refreshLastContact(context, transaction, friend);
  });
}

export function deleteCatchUp(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  return deleteRecords(context, async transaction => {
    await catchUpsTable.deleteById(transaction, key.id);
    await refreshLastContact(
      context,
      transaction,
      await requireFriend(transaction, key.friendId),
    );
  });
}
