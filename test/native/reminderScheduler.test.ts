import {
  ALARM_SETTING,
  AUTHORIZATION,
  loadNotificationAdapters,
} from './support/notifeeHarness';
import type { OperatingSystem } from './support/operatingSystem';
import { hasProjectFile } from './support/projectFiles';

const HOUR_MS = 3_600_000;
const NUDGE = {
  id: 'nudge|friend-1|nudge-1|2027-03-01T09:00',
  fireAt: Date.now() + HOUR_MS,
  title: 'Bo <3 & Co',
  body: 'Ask about <b>the move</b>\nThey wrote &amp; literally',
};
const DATE_ID = 'date|friend-1|date-1|2027-03-01';

function setUpScheduler(operatingSystem: OperatingSystem) {
  const harness = loadNotificationAdapters(operatingSystem);

  const scheduleReminder = (overrides: Partial<typeof NUDGE> = {}) => {
    const { id, fireAt, title, body } = { ...NUDGE, ...overrides };
    return harness.reminderScheduler.schedule(id, fireAt, title, body, false);
  };
  /** Returns what Notifee passed to its native module after validation. */
  const captureRequest = async (overrides?: Partial<typeof NUDGE>) => {
    await scheduleReminder(overrides);
    const [request] = await harness.nativeModule.getTriggerNotifications();
    return request;
  };
  return { ...harness, scheduleReminder, captureRequest };
}

describe.each(['ios', 'android'] as const)(
  'reminderScheduler on %s',
  operatingSystem => {
    it("passes Notifee's validators", async () => {
      const { scheduleReminder } = setUpScheduler(operatingSystem);
      expect(await scheduleReminder()).toBe('scheduled');
    });

    it("passes Notifee's validators with an empty body", async () => {
      const { scheduleReminder } = setUpScheduler(operatingSystem);
      expect(await scheduleReminder({ body: '' })).toBe('scheduled');
    });

    it('lists a pending notification with its original text', async () => {
      const { scheduleReminder, reminderScheduler } =
        setUpScheduler(operatingSystem);
      await scheduleReminder();
      expect(await reminderScheduler.pending()).toEqual([NUDGE]);
    });

    it('rejects a time in the past', async () => {
      const { scheduleReminder } = setUpScheduler(operatingSystem);
      await expect(
        scheduleReminder({ fireAt: Date.now() - 1 }),
      ).rejects.toThrow('must be in the future');
    });

    it.each(['denied', 'notDetermined'] as const)(
      'stores nothing while authorization is %s',
      async status => {
        const { scheduleReminder, reminderScheduler, nativeModule } =
          setUpScheduler(operatingSystem);
        nativeModule.getNotificationSettings.mockResolvedValue({
          authorizationStatus: AUTHORIZATION[status],
        });
        expect(await scheduleReminder()).toBe('denied');
        expect(await reminderScheduler.pending()).toEqual([]);
      },
    );
  },
);

describe('an iOS notification', () => {
  it('carries its text unescaped', async () => {
    const { notification } = await setUpScheduler('ios').captureRequest();
    expect(notification).toMatchObject({
      title: 'Bo <3 & Co',
      body: NUDGE.body,
    });
  });

  it('plays the default sound', async () => {
    const { notification } = await setUpScheduler('ios').captureRequest();
    expect(notification.ios?.sound).toBe('default');
  });

  it('has a Done action that opens the app if it is a nudge', async () => {
    const { captureRequest, nativeModule } = setUpScheduler('ios');
    const { notification } = await captureRequest();
    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notification.ios?.categoryId,
        actions: [{ id: 'done', title: 'Done', foreground: true }],
      },
    ]);
  });

  it('has no action if it is a date', async () => {
    const { notification } = await setUpScheduler('ios').captureRequest({
      id: DATE_ID,
    });
    expect(notification.ios?.categoryId).toBeUndefined();
  });
});

describe('an Android notification', () => {
  it('escapes its title, which the system parses as HTML', async () => {
    const { notification } = await setUpScheduler('android').captureRequest();
    expect(notification.title).toBe('Bo &lt;3 &amp; Co');
  });

  it('expands to its escaped body with line breaks', async () => {
    const { notification } = await setUpScheduler('android').captureRequest();
    const expectedHtml =
      'Ask about &lt;b&gt;the move&lt;/b&gt;<br>They wrote &amp;amp; literally';
    expect(notification).toMatchObject({
      body: expectedHtml,
      android: { style: { text: expectedHtml } },
    });
  });

  it('opens the app on a tap', async () => {
    const { notification } = await setUpScheduler('android').captureRequest();
    expect(notification.android?.pressAction).toMatchObject({
      id: 'default',
      launchActivity: 'default',
    });
  });

  it('has a Done action that stays in the background if it is a nudge', async () => {
    const { notification } = await setUpScheduler('android').captureRequest();
    expect(notification.android?.actions).toEqual([
      { title: 'Done', pressAction: { id: 'done' } },
    ]);
  });

  it('has no action if it is a date', async () => {
    const { notification } = await setUpScheduler('android').captureRequest({
      id: DATE_ID,
    });
    expect(notification.android?.actions).toBeUndefined();
  });

  it('names a small icon that the Android project has', async () => {
    const { notification } = await setUpScheduler('android').captureRequest();
    const iconPath = `android/app/src/main/res/drawable-mdpi/${notification.android?.smallIcon}.png`;
    expect(hasProjectFile(iconPath)).toBe(true);
  });

  it('uses a channel that was created with a sound', async () => {
    const { captureRequest, nativeModule } = setUpScheduler('android');
    const { notification } = await captureRequest();
    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android?.channelId,
        sound: 'default',
      }),
    );
  });

  it('is denied if its channel is blocked', async () => {
    const { scheduleReminder, nativeModule } = setUpScheduler('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect(await scheduleReminder()).toBe('denied');
  });

  it.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'enabled'],
    ['SET_AND_ALLOW_WHILE_IDLE', 'disabled'],
  ] as const)(
    'uses %s if exact alarms are %s',
    async (expectedType, alarmSetting) => {
      const { captureRequest, nativeModule, library } =
        setUpScheduler('android');
      nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AUTHORIZATION.authorized,
        android: { alarm: ALARM_SETTING[alarmSetting] },
      });
      const { trigger } = await captureRequest();
      expect(trigger.alarmManager).toEqual({
        type: library.AlarmType[expectedType],
      });
    },
  );
});
