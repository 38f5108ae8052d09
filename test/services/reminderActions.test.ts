import {
  listAllReminders,
  listDueReminders,
  listUpcomingDates,
} from '../../src/rules/reminders/reminderList';
import { readSnapshot } from '../../src/services/backup/snapshots';
import { deleteFriend } from '../../src/services/friends';
import { cancelNudge } from '../../src/services/nudges';
import { createUpcomingDatesQuery } from '../../src/services/queries/circleQueries';
import {
  completeReminder,
  snoozeReminder,
} from '../../src/services/reminders/reminderActions';
import { readQueueSources } from '../../src/services/reminders/reminderQueue';
import { saveSpecialDate } from '../../src/services/specialDates';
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
  setLocalTime,
} from '../support/serviceHarness';

const WEEKLY_FRIEND = buildFriend({
  rhythm: 'weekly',
  lastContactAt: '2027-02-22',
});

async function readReminders(runtime, listReminders = listAllReminders) {
  return listReminders(
    (await runtime.database.read(readQueueSources)).sources,
    runtime.clock.getToday(),
  );
}

async function readUpcomingDays(runtime) {
  const today = runtime.clock.getToday();
  const specialDates = await runtime.database.read(
    createUpcomingDatesQuery(today).read,
  );
  const { friends } = await readSnapshot(runtime);
  return listUpcomingDates({ friends, specialDates }, today).map(
    ({ occurrence }) => occurrence,
  );
}

describe('reminder lists', () => {
  it.each(['00:00', '09:01', '23:59'])(
    "puts today's date first in Upcoming at %s",
    async time => {
      const { runtime } = await launchWithTables(
        { specialDates: [buildDate({ day: 7 }), buildDate()] },
        { now: `2027-03-06T${time}` },
      );
      expect(await readUpcomingDays(runtime)).toEqual([
        '2027-03-06',
        '2027-03-07',
      ]);
    },
  );

  it.each([
    ['2027-12-20', { month: 1, day: 5 }, ['2028-01-05']],
    ['2027-01-29', { month: 2, day: 29 }, ['2027-02-28']],
    ['2028-01-29', { month: 2, day: 29 }, []],
  ])('on %s, Upcoming shows %j as %j', async (today, date, expectedDays) => {
    const { runtime } = await launchWithTables(
      { specialDates: [buildDate(date)] },
      { now: `${today}T12:00` },
    );
    expect(await readUpcomingDays(runtime)).toEqual(expectedDays);
  });

  it.each([
    ['2027-03-13', '2027-03-06'],
    ['2027-03-14', '2028-03-06'],
  ])('on %s, lists a 6 March date as %s', async (today, occurrence) => {
    const { runtime } = await launchWithTables(
      { specialDates: [buildDate()] },
      { now: `${today}T12:00` },
    );
    expect(await readReminders(runtime)).toMatchObject([{ occurrence }]);
  });

  it('keeps a snoozed date for a week after its second reminder', async () => {
    const { runtime } = await launchWithTables(
      { specialDates: [buildDate({ snoozedUntil: '2027-03-15' })] },
      { now: '2027-03-22T12:00' },
    );
    expect(await readReminders(runtime)).toMatchObject([
      { occurrence: '2027-03-06' },
    ]);
  });

  it('orders due check-ins most overdue first, then due nudges', async () => {
    const { runtime } = await launchWithTables({
      friends: [
        WEEKLY_FRIEND,
        buildFriend({ id: 'zeb', name: 'Zeb', rhythm: 'weekly' }),
      ],
      nudges: [buildNudge({ dueAt: '2026-01-01T09:00' })],
    });
    expect(
      (await readReminders(runtime, listDueReminders)).map(
        ({ kind, friend }) => `${kind} ${friend.id}`,
      ),
    ).toEqual(['checkIn zeb', 'checkIn mirel', 'nudge mirel']);
  });
});

describe('done and snooze', () => {
  it('keeps a snoozed check-in out of Due now after a relaunch', async () => {
    const { device, runtime } = await launchWithTables(
      { friends: [WEEKLY_FRIEND] },
      { now: '2027-06-10T12:00' },
    );
    await snoozeReminder(runtime, (await readReminders(runtime))[0], 7);
    setLocalTime(device, '2027-06-11T12:00');
    const relaunched = await device.launchApp();

    expect(await readReminders(relaunched, listDueReminders)).toEqual([]);
    expect((await readSnapshot(relaunched)).friends[0]).toMatchObject({
      snoozedUntil: '2027-06-17',
      lastContactAt: '2027-02-22',
      nextCheckInAt: '2027-03-01',
    });
  });

  it('adds a second notification for a snoozed date', async () => {
    const app = await launchWithTables({ specialDates: [buildDate()] });
    await snoozeReminder(app.runtime, (await readReminders(app.runtime))[0], 1);
    expect((await listPending(app)).slice(0, 2)).toMatchObject([
      { time: '2027-03-06T09:00', title: "Biscuit's gotcha day" },
      { time: '2027-03-07T09:00', title: "Yesterday: Biscuit's gotcha day" },
    ]);
  });

  it('moves a snoozed nudge and keeps its time of day', async () => {
    const app = await launchWithTables({ nudges: [buildNudge()] });
    await snoozeReminder(app.runtime, (await readReminders(app.runtime))[0], 3);
    expect(await listPending(app)).toMatchObject([
      { time: '2027-03-04T18:00' },
    ]);
  });

  it("keeps next year's occurrence of a date that is done", async () => {
    const app = await launchWithTables({
      specialDates: [buildDate({ snoozedUntil: '2027-03-07' })],
    });
    await completeReminder(app.runtime, (await readReminders(app.runtime))[0]);
    expect((await listPending(app))[0].time).toBe('2028-03-06T09:00');
  });

  it('clears the done mark when the date moves', async () => {
    const app = await launchWithTables({
      specialDates: [buildDate({ id: 'date', doneFor: '2027-03-06' })],
    });
    await saveSpecialDate(
      app.runtime,
      { id: 'date', friendId: 'mirel' },
      {
        kind: 'gotcha',
        label: '',
        petName: null,
        date: { month: 3, day: 4, year: null },
      },
    );
    expect((await listPending(app))[0].time).toBe('2027-03-04T09:00');
  });

  describe.each([
    ['done', completeReminder],
    ['snooze', (runtime, reminder) => snoozeReminder(runtime, reminder, 3)],
  ])('undoing %s', (_title, applyAction) => {
    it.each(['checkIn', 'date', 'nudge'])('restores a %s', async kind => {
      const { runtime } = await launchApp({ data: buildFullBackupData() });
      const expectedSnapshot = await readSnapshot(runtime);
      const undoAction = await applyAction(
        runtime,
        (await readReminders(runtime)).find(reminder => reminder.kind === kind),
      );
      expect(await readSnapshot(runtime)).not.toEqual(expectedSnapshot);
      await undoAction();
      expect(await readSnapshot(runtime)).toEqual(expectedSnapshot);
    });
  });
});

describe('notification actions', () => {
  async function deliverFirstNotification(tables) {
    const app = await launchWithTables(tables);
    app.device.epochMs =
      app.device.notifications.pendingNotifications[0].fireAt;
    const { id } = app.device.notifications.deliverNextDue();
    return {
      ...app,
      pressAction: action =>
        app.device.notifications.pressNotification(id, action),
    };
  }

  it('acceptance check 6: Done completes a nudge from a cold start with no screen mounted', async () => {
    const { device, pressAction } = await deliverFirstNotification({
      nudges: [buildNudge({ dueAt: '2027-03-01T08:01' })],
    });
    device.startProcess();
    device.lifecycle.state.setValue('background');
    await pressAction('done');
    expect((await readSnapshot(await device.launchApp())).nudges).toMatchObject(
      [{ state: 'done' }],
    );
  });

  it('records one catch-up when Done is repeated a day later', async () => {
    const { device, runtime, pressAction } = await deliverFirstNotification({
      friends: [WEEKLY_FRIEND],
    });
    await pressAction('done');
    setLocalTime(device, '2027-03-02T12:00');
    await pressAction('done');
    expect((await readSnapshot(runtime)).friends[0].lastContactAt).toBe(
      '2027-03-01',
    );
  });

  it.each([
    [
      'the check-in of a deleted friend',
      { friends: [WEEKLY_FRIEND] },
      runtime => deleteFriend(runtime, 'mirel'),
    ],
    [
      'the nudge of a deleted friend',
      { nudges: [buildNudge()] },
      runtime => deleteFriend(runtime, 'mirel'),
    ],
    [
      'a cancelled nudge',
      { nudges: [buildNudge({ id: 'nudge' })] },
      runtime => cancelNudge(runtime, { id: 'nudge', friendId: 'mirel' }),
    ],
  ])('changes nothing on Done for %s', async (_title, tables, deleteRecord) => {
    const app = await deliverFirstNotification(tables);
    await deleteRecord(app.runtime);
    const expectedSnapshot = await readSnapshot(app.runtime);
    await app.pressAction('done');
    expect(await readSnapshot(app.runtime)).toEqual(expectedSnapshot);
    expect(await listPending(app)).toEqual([]);
  });

  it('ignores Done for a nudge that has been moved since', async () => {
    const app = await deliverFirstNotification({ nudges: [buildNudge()] });
    await snoozeReminder(app.runtime, (await readReminders(app.runtime))[0], 3);
    await app.pressAction('done');
    expect(await listPending(app)).toMatchObject([
      { time: '2027-03-04T18:00' },
    ]);
  });

  it('holds a cold-start tap until a screen can open it', async () => {
    const { device, pressAction } = await deliverFirstNotification({
      friends: [WEEKLY_FRIEND],
    });
    const application = device.startProcess();
    await pressAction('default');
    expect(application.tappedNotification.getValue()).toMatchObject({
      friendId: 'mirel',
    });
  });
});
