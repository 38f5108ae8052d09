import { deleteFriendRecords } from '../database/circleRecords';
import type { Transaction } from '../database/database';
import { friendsTable } from '../database/tables/friends';
import {
  findBirthdayMirror,
  specialDatesTable,
} from '../database/tables/specialDates';
import {
  createBirthdayMirror,
  getBirthday,
  toBirthdayFields,
} from '../rules/birthdays';
import { rescheduleCheckIn } from '../rules/checkIns';
import { createBlankFriend } from '../rules/recordDefaults';
import { moveSpecialDate } from '../rules/yearlyDates';
import type { FriendFormValues } from '../types/forms';
import type { Friend, FriendStatus } from '../types/records';
import type { ServiceContext } from './context';
import { deleteRecords, requireFriend, writeRecords } from './recordWrites';
import { clearDeliveredNotifications } from './reminders/notificationTray';
import {
  changePhotoFiles,
  getPhotoPath,
  storePhotoFile,
} from './storage/photoFiles';

/** Saves `friend` and creates, moves or deletes the special date that mirrors the birthday. */
export async function writeFriendWithBirthday(
  context: ServiceContext,
  transaction: Transaction,
  friend: Friend,
): Promise<void> {
  await friendsTable.saveRecord(transaction, {
    ...friend,
    updatedAt: context.clock.getInstant(),
  });

  const birthday = getBirthday(friend);
  const mirror = await findBirthdayMirror(transaction, friend.id);
  if (birthday) {
    await specialDatesTable.saveRecord(
      transaction,
      mirror
        ? moveSpecialDate(mirror, birthday)
        : createBirthdayMirror(context.createId(), friend.id, birthday),
    );
  } else if (mirror) {
    await specialDatesTable.deleteById(transaction, mirror.id);
  }
}

async function clearNotificationsIfRemembered(
  context: ServiceContext,
  friendId: string,
  status: FriendStatus,
): Promise<void> {
  if (status === 'remembered') {
    await clearDeliveredNotifications(context.platform, friendId);
  }
}

/** Creates the friend with id `friendId`, or updates it. */
export async function saveFriend(
  context: ServiceContext,
  friendId: string,
  values: FriendFormValues,
): Promise<void> {
  const { avatarPath, birthday, rhythm, ...fields } = values;

  const writeFriend = (avatarUri: string | null): Promise<void> =>
    writeRecords(context, async transaction => {
      const saved =
        (await friendsTable.findById(transaction, friendId)) ??
        createBlankFriend(friendId, context.clock.getInstant());
      const edited = {
        ...saved,
        ...fields,
        ...toBirthdayFields(birthday),
        avatarUri,
      };
      await writeFriendWithBirthday(
        context,
        transaction,
        rescheduleCheckIn(
          edited,
          { rhythm },
          context.clock.toLocalDay(saved.createdAt),
        ),
      );
    });

  const savedFriend = await context.database.read(reader =>
    friendsTable.findById(reader, friendId),
  );
  const savedAvatarUri = savedFriend?.avatarUri ?? null;
  if (
    avatarPath === (savedAvatarUri && getPhotoPath(context, savedAvatarUri))
  ) {
    await writeFriend(savedAvatarUri);
  } else {
    await changePhotoFiles(context, async () =>
      writeFriend(avatarPath && (await storePhotoFile(context, avatarPath))),
    );
  }
  await clearNotificationsIfRemembered(context, friendId, values.status);
}

/** Unlike `saveFriend`, it cannot bring back a friend who was deleted while the form was open. */
export async function updateFriend(
  context: ServiceContext,
  friendId: string,
  values: FriendFormValues,
): Promise<void> {
  await context.database.read(reader => requireFriend(reader, friendId));
  await saveFriend(context, friendId, values);
}

export async function setFriendStatus(
  context: ServiceContext,
  friendId: string,
  status: FriendStatus,
): Promise<void> {
  await writeRecords(context, transaction =>
    friendsTable.updateRecord(transaction, friendId, {
      status,
      updatedAt: context.clock.getInstant(),
    }),
  );
  await clearNotificationsIfRemembered(context, friendId, status);
}

/** Deletes the friend with all their records, photo files and notifications. */
export async function deleteFriend(
  context: ServiceContext,
  friendId: string,
): Promise<void> {
  await changePhotoFiles(context, () =>
    deleteRecords(context, transaction =>
      deleteFriendRecords(transaction, friendId),
    ),
  );
  await clearDeliveredNotifications(context.platform, friendId);
}
