import { AndroidImportance, notifee } from './notifee';

export const ANDROID_CHANNEL_ID = 'reminders';
export const IOS_DONE_CATEGORY_ID = 'completable';
// Android opens the app only for a press action with this id.
export const DEFAULT_ACTION_ID = 'default';
export const DONE_ACTION = { id: 'done', title: 'Done' };

let isRegistered = false;

/** Registers the Android channel and the iOS category. Each call is a no-op on the other system. */
export async function registerChannelAndCategory(): Promise<void> {
  if (isRegistered) {
    return;
  }
  await notifee.createChannel({
    id: ANDROID_CHANNEL_ID,
    name: 'Reminders',
    description: 'Check-ins, special dates and nudges',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    {
      id: IOS_DONE_CATEGORY_ID,
      // A background action could find the Keychain locked, or no scene to start JavaScript in.
      actions: [{ ...DONE_ACTION, foreground: true }],
    },
  ]);
  isRegistered = true;
}

/** Android lets the user block the channel while the app's permission stays granted. */
export function isChannelBlocked(): Promise<boolean> {
  return notifee.isChannelBlocked(ANDROID_CHANNEL_ID);
}
