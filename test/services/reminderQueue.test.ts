import { addDays, splitDay } from '../../src/rules/calendar';
import { markCaughtUp } from '../../src/services/catchUps';
import { saveNote } from '../../src/services/notes';
import { updateSettings } from '../../src/services/settings';
import {
  buildDate,
  buildFriend,
  buildFullBackupData,
  buildNudge,
} from '../support/recordBuilders';
import {
  launchApp,
  launchWithTables,
  listPending,
  saveFriendForm,
  setLocalTime,
} from '../support/serviceHarness';

const listTimes = async app => (await listPending(app)).map(({ time }) => time);

/** One gotcha day on each of `dayCount` days from 2 March. */
const buildDailyDates = dayCount =>
  Array.from({ length: dayCount }, (_, index) =>
    buildDate({
      ...splitDay(addDays('2027-03-02', index)),
      year: null,
      petName: `Pet ${index}`,
    }),
  );

async function topUpAt(app, localTime) {
  setLocalTime(app.device, localTime);
  await app.runtime.reminderQueue.topUpNow();
}

describe('queue planning', () => {
  it('fills spare slots with the following two years', async () => {
    const app = await launchWithTables(
      {
        friends: [
          buildFriend({
            birthdayMonth: 2,
            birthdayDay: 29,
            birthdayYear: 1996,
          }),
        ],
      },
      { now: '2027-02-10T12:00' },
    );
    expect(await listPending(app)).toMatchObject([
      { time: '2027-02-28T09:00', title: 'Mirel Oss turns 31' },
      { time: '2028-02-29T09:00', title: 'Mirel Oss turns 32' },
      { time: '2029-02-28T09:00', title: 'Mirel Oss turns 33' },
    ]);
  });

  it.each([
    ['00:00', '2027'],
    ['08:59', '2027'],
    ['09:00', '2028'],
    ['09:01', '2028'],
    ['23:59', '2028'],
  ])(
    'at %s on the day, first schedules a date in %s',
    async (time, expectedYear) => {
      const app = await launchWithTables(
        { specialDates: [buildDate()] },
        { now: `2027-03-06T${time}` },
      );
      expect((await listTimes(app))[0]).toBe(`${expectedYear}-03-06T09:00`);
    },
  );

  it('adds a heads-up before a date', async () => {
    const app = await launchWithTables({
      specialDates: [buildDate()],
      settings: { headsUpDays: 3 },
    });
    expect((await listPending(app))[0]).toMatchObject({
      time: '2027-03-03T09:00',
      title: "In 3 days: Biscuit's gotcha day",
    });
  });

  it('adds round-ups on the next, second and fourth Sunday', async () => {
    const app = await launchWithTables({
      friends: ['a', 'b', 'c'].map(id => buildFriend({ id, rhythm: 'weekly' })),
    });
    expect(await listPending(app)).toMatchObject(
      ['2027-03-07', '2027-03-14', '2027-03-28'].map(day => ({
        time: `${day}T09:00`,
        title: '3 people would love to hear from you',
      })),
    );
  });

  it('skips a round-up when the check-in is only two days overdue', async () => {
    const app = await launchWithTables({
      friends: [buildFriend({ rhythm: 'weekly', lastContactAt: '2027-02-26' })],
    });
    expect(await listTimes(app)).toEqual([
      '2027-03-05T09:00',
      '2027-03-14T09:00',
      '2027-03-28T09:00',
    ]);
  });

  it('shares a morning on overflow, except for a nudge', async () => {
    const app = await launchWithTables({
      specialDates: [...buildDailyDates(70), buildDate({ day: 2 })],
      nudges: [buildNudge({ dueAt: '2027-03-02T09:00' })],
    });
    expect(
      (await listPending(app)).filter(
        ({ time }) => time === '2027-03-02T09:00',
      ),
    ).toMatchObject([
      {
        body: "Pet 0's gotcha day (Mirel Oss)\nBiscuit's gotcha day (Mirel Oss)",
      },
      { title: 'Ask how the interview went' },
    ]);
  });

  it('asks to be opened in the last notification before an omitted date', async () => {
    const app = await launchWithTables({ specialDates: buildDailyDates(61) });
    const requests = (await listPending(app)).filter(({ body }) =>
      body.endsWith('Open Dearfolk to keep reminders coming'),
    );
    expect(requests).toMatchObject([{ time: '2027-04-30T09:00' }]);
    expect(app.runtime.reminderQueue.status.getValue().coveredUntil).toBe(
      '2027-04-30',
    );
  });

  it('prefers a distant date to a nearer check-in beyond the nearest 60 events', async () => {
    const app = await launchWithTables({
      friends: [
        buildFriend({ rhythm: 'quarterly', lastContactAt: '2027-03-01' }),
      ],
      specialDates: [
        ...buildDailyDates(59),
        buildDate({ day: 2 }),
        buildDate({ month: 12, day: 1 }),
      ],
    });
    expect((await listTimes(app)).slice(-2)).toEqual([
      '2027-04-29T09:00',
      '2027-12-01T09:00',
    ]);
  });
});

describe('late delivery', () => {
  const launchWithCheckIn = () =>
    launchWithTables({
      friends: [buildFriend({ rhythm: 'weekly', lastContactAt: '2027-02-22' })],
    });

  it.each([
    ['2027-03-02T09:00', true],
    ['2027-03-02T09:01', false],
  ])(
    'at %s, keeping the undelivered notification of 1 March is %s',
    async (localTime, isKept) => {
      const app = await launchWithCheckIn();
      await topUpAt(app, localTime);
      expect((await listTimes(app)).includes('2027-03-01T09:00')).toBe(isKept);
    },
  );

  it.each([
    ['its check-in is handled', runtime => markCaughtUp(runtime, 'mirel')],
    [
      'its friend is renamed',
      runtime =>
        saveFriendForm(runtime, { name: 'Mirel Kerr', rhythm: 'weekly' }),
    ],
    [
      'names become hidden',
      runtime => updateSettings(runtime, { hideNames: true }),
    ],
  ])('cancels a late notification when %s', async (_title, applyChange) => {
    const app = await launchWithCheckIn();
    await topUpAt(app, '2027-03-01T09:30');
    await applyChange(app.runtime);
    expect(await listTimes(app)).not.toContain('2027-03-01T09:00');
  });

  it("keeps today's notification when travel east skips 09:00", async () => {
    const app = await launchWithTables({
      specialDates: [buildDate({ day: 1 })],
    });
    app.device.timeZone = 'Asia/Tokyo';
    app.device.lifecycle.state.setValue('active');
    expect((await listTimes(app)).slice(0, 2)).toEqual([
      '2027-03-01T18:00',
      '2028-03-01T09:00',
    ]);
  });
});

describe('top-up', () => {
  it('makes no scheduler call when a note is saved', async () => {
    const app = await launchApp({ data: buildFullBackupData() });
    const spies = ['schedule', 'cancel', 'cancelAll', 'pending'].map(method =>
      jest.spyOn(app.device.notifications, method),
    );
    await saveNote(
      app.runtime,
      { id: 'note', friendId: 'mirel' },
      { body: 'Hello', color: 'mint' },
    );
    await listPending(app);
    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  it('schedules every notification again on a return to the foreground', async () => {
    const app = await launchWithTables({ specialDates: [buildDate()] });
    const scheduleSpy = jest.spyOn(app.device.notifications, 'schedule');
    app.device.lifecycle.state.setValue('active');
    await listPending(app);
    expect(scheduleSpy).toHaveBeenCalledTimes(3);
  });

  it('starts at once when the app leaves the foreground', async () => {
    const { device, runtime } = await launchApp();
    await saveFriendForm(runtime, { rhythm: 'quarterly' });
    device.lifecycle.state.setValue('background');
    await new Promise(setImmediate);
    expect(device.notifications.pendingNotifications).toHaveLength(1);
  });

  it('cancels nothing when the database cannot be read', async () => {
    const app = await launchWithTables({ specialDates: [buildDate()] });
    jest
      .spyOn(app.runtime.database, 'read')
      .mockRejectedValue(new Error('I/O error'));
    await app.runtime.reminderQueue.topUpNow();
    expect(await listPending(app)).toHaveLength(3);
    expect(app.runtime.reminderQueue.status.getValue().hasFailed).toBe(true);
  });

  it('does not hold up a save while the scheduler hangs', async () => {
    const { device, runtime } = await launchApp();
    const schedulerReached = new Promise(resolve =>
      jest
        .spyOn(device.notifications, 'schedule')
        .mockImplementation(() => new Promise(() => resolve())),
    );
    await saveFriendForm(runtime, { rhythm: 'weekly' });
    await schedulerReached;
    await expect(
      saveFriendForm(runtime, { rhythm: 'monthly' }),
    ).resolves.toBeUndefined();
  });

  it('asks for permission once, when the first reminder is created', async () => {
    const app = await launchApp();
    app.device.permissions.statuses.notifications = 'denied';
    const promptCounts = [];
    for (const rhythm of ['none', 'weekly', 'monthly']) {
      await saveFriendForm(app.runtime, { rhythm });
      await listPending(app);
      promptCounts.push(app.device.permissions.promptedNames.length);
    }
    expect(promptCounts).toEqual([0, 1, 1]);
  });
});
