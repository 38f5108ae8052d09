import type { ReminderScheduler } from '../reminderScheduler';
import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  notifee,
  TriggerType,
  type NotificationSettings,
} from './notifee';
import { buildNotification, getOriginalText } from './notificationContent';
import {
  isChannelBlocked,
  registerChannelAndCategory,
} from './notificationSetup';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

/** Without the permission, Notifee lists an exact alarm as pending but never sets it. */
function getAlarmType({ android }: NotificationSettings): AlarmType {
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export const reminderScheduler: ReminderScheduler = {
  // Notifee has no yearly repeat, so `repeatYearly` does not affect the trigger.
  async schedule(id, fireAt, title, body) {
    await registerChannelAndCategory();
    const settings = await notifee.getNotificationSettings();
    if (!isAuthorized(settings) || (await isChannelBlocked())) {
      return 'denied';
    }
    await notifee.createTriggerNotification(
      buildNotification(id, title, body),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        alarmManager: { type: getAlarmType(settings) },
      },
    );
    return 'scheduled';
  },

  cancel: id => notifee.cancelTriggerNotification(id),

  cancelAll: () => notifee.cancelTriggerNotifications(),

  async pending() {
    const entries = await notifee.getTriggerNotifications();
    return entries.flatMap(({ notification, trigger }) => {
      const { id } = notification;
      return id && trigger.type === TriggerType.TIMESTAMP
        ? [{ id, fireAt: trigger.timestamp, ...getOriginalText(notification) }]
        : [];
    });
  },
};
