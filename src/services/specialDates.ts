import type { Transaction } from '../database/database';
import { specialDatesTable } from '../database/tables/specialDates';
import { toBirthdayFields } from '../rules/birthdays';
import { isPetDate } from '../rules/dateLabels';
import { moveSpecialDate } from '../rules/yearlyDates';
import type { DateFormValues, RecordKey } from '../types/forms';
import type { YearlyDate } from '../types/time';
import type { ServiceContext } from './context';
import { writeFriendWithBirthday } from './friends';
import { deleteRecords, requireFriend, writeRecords } from './recordWrites';
import { clearDeliveredNotifications } from './reminders/notificationTray';

async function setBirthday(
  context: ServiceContext,
  transaction: Transaction,
  friendId: string,
  birthday: YearlyDate | null,
): Promise<void> {
  const friend = await requireFriend(transaction, friendId);
  await writeFriendWithBirthday(context, transaction, {
    ...friend,
    ...toBirthdayFields(birthday),
  });
}

/** The friend record owns the birthday, so the `birthday` kind edits the friend. */
export function saveSpecialDate(
  context: ServiceContext,
  key: RecordKey,
  values: DateFormValues,
): Promise<void> {
  const { kind, label, date } = values;
  return writeRecords(context, async transaction => {
    const saved = await specialDatesTable.findById(transaction, key.id);
    if (kind === 'birthday') {
      if (saved && saved.kind !== 'birthday') {
        await specialDatesTable.deleteById(transaction, key.id);
      }
      await setBirthday(context, transaction, key.friendId, date);
      return;
    }
    if (saved?.kind === 'birthday') {
      await setBirthday(context, transaction, key.friendId, null);
    }
    const schedule = saved
      ? moveSpecialDate(saved, date)
      : { ...date, doneFor: null, snoozedUntil: null };
    await specialDatesTable.saveRecord(transaction, {
      ...schedule,
      id: key.id,
      friendId: key.friendId,
      kind,
      label,
      petName: isPetDate(values) ? values.petName : null,
    });
  });
}

export async function deleteSpecialDate(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  await deleteRecords(context, async transaction => {
    const date = await specialDatesTable.findById(transaction, key.id);
    if (date?.kind === 'birthday') {
      await setBirthday(context, transaction, key.friendId, null);
    } else {
      await specialDatesTable.deleteById(transaction, key.id);
    }
  });
  await clearDeliveredNotifications(context.platform, key.id);
}
