import { RHYTHMS } from '../../src/constants/recordOptions';
import { DAY_MS } from '../../src/constants/time';
import { listAllReminders } from '../../src/rules/reminders/reminderList';
import { readSnapshot } from '../../src/services/backup/snapshots';
import { deleteFriend, setFriendStatus } from '../../src/services/friends';
import { saveNudge } from '../../src/services/nudges';
import {
  completeReminder,
  snoozeReminder,
} from '../../src/services/reminders/reminderActions';
import { readQueueSources } from '../../src/services/reminders/reminderQueue';
import { updateSettings } from '../../src/services/settings';
import { saveSpecialDate } from '../../src/services/specialDates';
import { TIME_ZONES } from '../support/arbitraries';
import {
  formatLocalTime,
  listAnnouncedTokens,
  listExpectedEvents,
} from '../support/reminderOracle';
import { SeededRandom } from '../support/seededRandom';
import { launchApp, saveFriendForm } from '../support/serviceHarness';

const HOUR_MS = 3_600_000;

async function createSimulation(seed, friendCount) {
  const { device, runtime } = await launchApp();
  const random = new SeededRandom(seed);
  let recordCount = 0;
  const createId = () => `record-${(recordCount += 1)}`;
  const createToken = () => `[${createId()}]`;
  const pickDate = () =>
    random.getFraction() < 0.05
      ? { month: 2, day: 29, year: 1996 }
      : {
          month: random.getInteger(1, 12),
          day: random.getInteger(1, 28),
          year: null,
        };
  const saveRandomFriend = id =>
    saveFriendForm(runtime, {
      id,
      name: createToken(),
      rhythm: random.pickItem(RHYTHMS),
      birthday: pickDate(),
    });
  const actOnReminder = async applyAction => {
    const reminders = listAllReminders(
      (await runtime.database.read(readQueueSources)).sources,
      runtime.clock.getToday(),
    );
    return (
      reminders.length > 0 &&
      applyAction(
        runtime,
        random.pickItem(reminders.slice(0, 30)),
        random.pickItem([1, 3, 7]),
      )
    );
  };

  const edits = [
    () => saveRandomFriend(createId()),
    saveRandomFriend,
    async friendId => {
      await deleteFriend(runtime, friendId);
      await saveRandomFriend(createId());
    },
    friendId =>
      setFriendStatus(
        runtime,
        friendId,
        random.pickItem(['active', 'paused', 'remembered']),
      ),
    friendId =>
      saveSpecialDate(
        runtime,
        { id: createId(), friendId },
        { kind: 'gotcha', label: '', petName: createToken(), date: pickDate() },
      ),
    async friendId => {
      await setFriendStatus(runtime, friendId, 'active');
      const day = formatLocalTime(
        device.epochMs + random.getInteger(1, 40) * DAY_MS,
        device.timeZone,
      ).slice(0, 10);
      const dueAt = `${day}T${random.pickItem(['09:00', '18:30'])}`;
      return saveNudge(
        runtime,
        { id: createId(), friendId },
        { title: createToken(), dueAt, note: null, eventOn: null },
      );
    },
    () => actOnReminder(completeReminder),
    () => actOnReminder(snoozeReminder),
    () =>
      updateSettings(runtime, { headsUpDays: random.pickItem([0, 1, 3, 7]) }),
  ];

  for (let index = 0; index < friendCount; index += 1) {
    await saveRandomFriend(createId());
  }
  await runtime.reminderQueue.flushTopUp();

  const getLocalTime = (epochMs = device.epochMs) =>
    formatLocalTime(epochMs, device.timeZone);
  return {
    device,
    runtime,
    random,
    getLocalTime,
    applyRandomEdit: async () =>
      random.pickItem(edits)(
        random.pickItem((await readSnapshot(runtime)).friends).id,
      ),
    readExpectedEvents: async () =>
      listExpectedEvents(await readSnapshot(runtime), getLocalTime()),
    listEvents: notifications =>
      notifications.flatMap(item =>
        listAnnouncedTokens(item).map(
          token => `${getLocalTime(item.fireAt)} ${token}`,
        ),
      ),
  };
}

const filterByTime = (events, startTime, endTime) =>
  events.filter(
    event => event.slice(0, 16) > startTime && event.slice(0, 16) <= endTime,
  );

async function assertQueueInvariants({
  device,
  runtime,
  getLocalTime,
  listEvents,
  readExpectedEvents,
}) {
  const expectedEvents = await readExpectedEvents();
  const pending = device.notifications.pendingNotifications;
  // A notification whose local time was skipped by a change of zone keeps its old instant.
  const upcoming = pending.filter(
    ({ id }) => `${id.split('|')[3]}T09:00`.slice(0, 16) > getLocalTime(),
  );
  const announcedEvents = listEvents(upcoming);

  expect(device.notifications.evictionCount).toBe(0);
  // The stand-in rejects a time in the past, which would show up as a failure.
  expect(runtime.reminderQueue.status.getValue().hasFailed).toBe(false);
  expect(new Set(announcedEvents).size).toBe(announcedEvents.length);
  expect(
    announcedEvents.filter(event => !expectedEvents.includes(event)),
  ).toEqual([]);
  if (device.permissions.statuses.notifications === 'granted') {
    const nearestEvents = filterByTime(
      expectedEvents,
      getLocalTime(),
      getLocalTime(device.epochMs + 364 * DAY_MS),
    ).slice(0, 61);
    // Events that tie with the 61st are not strictly among the nearest 60.
    const requiredEvents = nearestEvents.filter(
      event => event.slice(0, 16) !== nearestEvents[60]?.slice(0, 16),
    );
    expect(
      requiredEvents.filter(event => !announcedEvents.includes(event)),
    ).toEqual([]);
  }
}

describe('reminder model', () => {
  it.each([
    [1, 5],
    [2, 35],
    [3, 120],
  ])(
    'holds its invariants for three years with seed %i and %i friends',
    async (seed, friendCount) => {
      const simulation = await createSimulation(seed, friendCount);
      const { device, runtime, random } = simulation;
      const endMs = device.epochMs + 3 * 365 * DAY_MS;

      while (device.epochMs < endMs) {
        device.epochMs += random.getInteger(
          1,
          random.pickItem([HOUR_MS, DAY_MS, 20 * DAY_MS]),
        );
        while (device.notifications.deliverNextDue()) {}
        if (random.getFraction() < 0.1) {
          device.timeZone = random.pickItem(TIME_ZONES);
        }
        device.permissions.statuses.notifications =
          random.getFraction() < 0.1 ? 'blocked' : 'granted';

        const failingSpy =
          random.getFraction() < 0.15
            ? jest
                .spyOn(
                  device.notifications,
                  random.pickItem(['schedule', 'cancel', 'pending']),
                )
                .mockRejectedValue(new Error('Scheduler failure'))
            : null;
        await simulation.applyRandomEdit();
        await runtime.reminderQueue.flushTopUp();
        failingSpy?.mockRestore();

        await runtime.reminderQueue.topUpNow();
        await assertQueueInvariants(simulation);
      }
    },
  );

  it.each([
    [4, 25],
    [5, 150],
  ])(
    'loses nothing when delivery is late and one at a time, with seed %i and %i friends',
    async (seed, friendCount) => {
      const simulation = await createSimulation(seed, friendCount);
      const { device, runtime, random, getLocalTime } = simulation;
      for (let index = 0; index < 40; index += 1) {
        await simulation.applyRandomEdit();
      }
      await runtime.reminderQueue.flushTopUp();
      const endMs = device.epochMs + 400 * DAY_MS;
      const expectedEvents = filterByTime(
        await simulation.readExpectedEvents(),
        getLocalTime(),
        getLocalTime(endMs),
      );

      const delivered = [];
      while (device.notifications.pendingNotifications[0].fireAt <= endMs) {
        device.epochMs = Math.max(
          device.epochMs,
          device.notifications.pendingNotifications[0].fireAt +
            random.getInteger(0, HOUR_MS),
        );
        const notification = device.notifications.deliverNextDue();
        delivered.push(notification);
        await device.notifications.emitEvent({
          type: 'delivered',
          notificationId: notification.id,
        });
      }

      expect(simulation.listEvents(delivered).sort()).toEqual(expectedEvents);
    },
  );
});
