import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  ALARM_SETTING,
  loadNotificationAdapters,
} from './support/notifeeHarness';
import type { OperatingSystem } from './support/operatingSystem';

const notificationId = 'nudge|friend-1|nudge-1|2027-03-01T09:00';
const notification = { id: notificationId };

function setUpHandler(
  operatingSystem: OperatingSystem,
  initialNotification: object | null = null,
) {
  const harness = loadNotificationAdapters(operatingSystem);
  const handler = jest.fn().mockResolvedValue(undefined);
  harness.nativeModule.getInitialNotification.mockResolvedValue(
    initialNotification,
  );
  harness.notificationCenter.setEventHandler(handler);
  return { ...harness, handler };
}

describe.each(['ios', 'android'] as const)(
  'foreground events on %s',
  operatingSystem => {
    it.each([
      ['PRESS', 'default', { id: 'default' }],
      ['ACTION_PRESS', 'done', { id: 'done' }],
      ['DELIVERED', 'delivered', undefined],
    ] as const)('reports %s as %s', (eventName, expectedType, pressAction) => {
      const { emitForegroundEvent, handler, library } =
        setUpHandler(operatingSystem);
      emitForegroundEvent({
        type: library.EventType[eventName],
        detail: { notification, pressAction },
      });
      expect(handler.mock.calls).toEqual([
        [{ type: expectedType, notificationId }],
      ]);
    });

    it.each(['TRIGGER_NOTIFICATION_CREATED', 'DISMISSED'] as const)(
      'ignores %s',
      eventName => {
        const { emitForegroundEvent, handler, library } =
          setUpHandler(operatingSystem);
        emitForegroundEvent({
          type: library.EventType[eventName],
          detail: { notification },
        });
        expect(handler).not.toHaveBeenCalled();
      },
    );
  },
);

describe('background events on Android', () => {
  it('keeps the headless task running until the handler settles', async () => {
    const { runHeadlessTask, handler, library } = setUpHandler('android');
    let hasHandlerSettled = false;
    handler.mockImplementation(async () => {
      await flushPromises();
      hasHandlerSettled = true;
    });

    await runHeadlessTask({
      type: library.EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: 'done' } },
    });

    expect(hasHandlerSettled).toBe(true);
  });

  it('reports the tap that launched the app', async () => {
    const { handler } = setUpHandler('android', {
      notification,
      pressAction: { id: 'default' },
    });
    await flushPromises();
    expect(handler.mock.calls).toEqual([[{ type: 'default', notificationId }]]);
  });

  it('ignores a launch intent that has no press action', async () => {
    const { handler } = setUpHandler('android', { notification });
    await flushPromises();
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('getExactAlarmStatus', () => {
  it('is notApplicable on iOS', async () => {
    const { notificationCenter } = loadNotificationAdapters('ios');
    expect(await notificationCenter.getExactAlarmStatus()).toBe(
      'notApplicable',
    );
  });

  it.each([
    ['granted', 'enabled'],
    ['denied', 'disabled'],
  ] as const)(
    'is %s on Android if the setting is %s',
    async (expectedStatus, alarmSetting) => {
      const { notificationCenter, nativeModule } =
        loadNotificationAdapters('android');
      nativeModule.getNotificationSettings.mockResolvedValue({
        android: { alarm: ALARM_SETTING[alarmSetting] },
      });
      expect(await notificationCenter.getExactAlarmStatus()).toBe(
        expectedStatus,
      );
    },
  );
});
