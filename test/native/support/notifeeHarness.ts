import type {
  Event,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';

import type { OperatingSystem } from './operatingSystem';

const ANDROID_API_LEVEL = 34;
const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';

// The values of Notifee's enums on the native bridge.
export const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1 };
export const ALARM_SETTING = { disabled: 0, enabled: 1 };

function createNativeModule() {
  const triggers: { notification: Notification; trigger: TimestampTrigger }[] =
    [];
  return {
    ANDROID_API_LEVEL,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    setNotificationCategories: jest.fn().mockResolvedValue(undefined),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue({
      authorizationStatus: AUTHORIZATION.authorized,
      android: { alarm: ALARM_SETTING.enabled },
    }),
    async createTriggerNotification(
      notification: Notification,
      trigger: TimestampTrigger,
    ) {
      triggers.push({ notification, trigger });
    },
    getTriggerNotifications: async () => triggers,
  };
}

/**
 * Loads the adapters over Notifee's real JavaScript, validators included, with only its native
 * module replaced. Notifee reads `Platform.OS` on import, so each call resets the module registry.
 */
export function loadNotificationAdapters(operatingSystem: OperatingSystem) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  }: typeof import('react-native') = require('react-native');

  const nativeModule = createNativeModule();
  NativeModules.NotifeeApiModule = nativeModule;
  Platform.OS = operatingSystem;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_API_LEVEL);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  const library: typeof import('@notifee/react-native') = require('@notifee/react-native');
  const {
    reminderScheduler,
  }: typeof import('../../../src/platform/phone/reminderScheduler') = require('../../../src/platform/phone/reminderScheduler');
  const {
    notificationCenter,
  }: typeof import('../../../src/platform/phone/notificationCenter') = require('../../../src/platform/phone/notificationCenter');

  return {
    library,
    nativeModule,
    reminderScheduler,
    notificationCenter,
    emitForegroundEvent(event: Event) {
      DeviceEventEmitter.emit(FOREGROUND_EVENT_NAME, event);
    },
    /** Android only. The task has the same name as the foreground event. */
    async runHeadlessTask(event: Event) {
      const createTask = new Map(registerHeadlessTask.mock.calls).get(
        FOREGROUND_EVENT_NAME,
      );
      await createTask?.()(event);
    },
  };
}
