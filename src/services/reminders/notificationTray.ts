import type { AppPlatform } from '../../platform/platform';
import { parseNotificationId } from '../../rules/reminders/notificationId';
import { attemptCleanup } from '../storage/fileOperations';

function clearMatchingNotifications(
  { notificationCenter }: AppPlatform,
  isMatch: (notificationId: string) => boolean,
): Promise<void> {
  return attemptCleanup(async () => {
    const notificationIds = (
      await notificationCenter.listDeliveredIds()
    ).filter(isMatch);
    if (notificationIds.length > 0) {
      await notificationCenter.clearDelivered(notificationIds);
    }
  });
}

export function clearAllDeliveredNotifications(
  platform: AppPlatform,
): Promise<void> {
  return clearMatchingNotifications(platform, () => true);
}

/** `recordId` is the id of a friend, date or nudge. Digests go too, since any of them may name it. */
export function clearDeliveredNotifications(
  platform: AppPlatform,
  recordId: string,
): Promise<void> {
  return clearMatchingNotifications(platform, notificationId => {
    const key = parseNotificationId(notificationId);
    return (
      key?.kind === 'digest' ||
      key?.friendId === recordId ||
      key?.recordId === recordId
    );
  });
}
