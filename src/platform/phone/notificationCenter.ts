import { Platform } from 'react-native';

import type {
  NotificationCenter,
  NotificationEventType,
} from '../notificationCenter';
import {
  AndroidNotificationSetting,
  EventType,
  notifee,
  type Event,
} from './notifee';
import { DEFAULT_ACTION_ID, DONE_ACTION } from './notificationSetup';

const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

function getPressType(actionId?: string): NotificationEventType | null {
  switch (actionId) {
    case DEFAULT_ACTION_ID:
      return 'default';
    case DONE_ACTION.id:
      return 'done';
    default:
      return null;
  }
}

function getEventType({ type, detail }: Event): NotificationEventType | null {
  switch (type) {
    case EventType.PRESS:
      return 'default';
    case EventType.ACTION_PRESS:
      return getPressType(detail.pressAction?.id);
    case EventType.DELIVERED:
      return 'delivered';
    default:
      // Scheduling raises an event too; forwarding it to a handler that schedules would loop.
      return null;
  }
}

export const notificationCenter: NotificationCenter = {
  setEventHandler(handler) {
    const callHandler = async (
      type: NotificationEventType | null,
      notificationId?: string,
    ) => {
      if (type && notificationId) {
        await handler({ type, notificationId });
      }
    };
    const forwardEvent = (event: Event) =>
      callHandler(getEventType(event), event.detail.notification?.id);

    notifee.onForegroundEvent(forwardEvent);
    notifee.onBackgroundEvent(forwardEvent);

    // iOS queues the press that launched the app; Android drops it if React is not running yet.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then(initial =>
        // A result without `pressAction` comes from the launch intent, which Recents replays.
        callHandler(
          getPressType(initial?.pressAction?.id),
          initial?.notification.id,
        ),
      );
    }
  },

  async listDeliveredIds() {
    const entries = await notifee.getDisplayedNotifications();
    return entries.flatMap(entry => entry.id ?? []);
  },

  clearDelivered: notificationIds =>
    notifee.cancelDisplayedNotifications(notificationIds),

  async getExactAlarmStatus() {
    if (
      Platform.OS !== 'android' ||
      Platform.Version < EXACT_ALARM_PERMISSION_API_LEVEL
    ) {
      return 'notApplicable';
    }
    const { android } = await notifee.getNotificationSettings();
    return android.alarm === AndroidNotificationSetting.DISABLED
      ? 'denied'
      : 'granted';
  },
};
