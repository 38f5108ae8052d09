import fc from 'fast-check';

import { addDays } from '../../src/rules/calendar';
import { readSnapshot } from '../../src/services/backup/snapshots';
import {
  deleteCatchUp,
  markCaughtUp,
  saveCatchUp,
} from '../../src/services/catchUps';
import {
  dayArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from '../support/arbitraries';
import { buildBackupData, buildFriend } from '../support/recordBuilders';
import { launchApp, listPending } from '../support/serviceHarness';

const launchWithFriend = (friend, options = {}) =>
  launchApp({
    data: buildBackupData({ friends: [buildFriend(friend)] }),
    ...options,
  });
const readFriend = async runtime => (await readSnapshot(runtime)).friends[0];
const logCatchUp = (runtime, id, day, note = null) =>
  saveCatchUp(runtime, { id, friendId: 'mirel' }, { day, note });

describe('catch-ups', () => {
  it('uses the local day on a Sydney morning', async () => {
    const { runtime } = await launchWithFriend(
      { rhythm: 'weekly' },
      { now: '2027-03-02T07:30', timeZone: 'Australia/Sydney' },
    );
    await markCaughtUp(runtime, 'mirel');
    expect(await readFriend(runtime)).toMatchObject({
      lastContactAt: '2027-03-02',
      nextCheckInAt: '2027-03-09',
    });
  });

  it('schedules a weekly check-in for 09:00 local time in any zone', async () => {
    await fc.assert(
      fc.asyncProperty(
        dayArbitrary,
        fc.constantFrom('01:00', '12:00', '23:59'),
        timeZoneArbitrary,
        async (day, time, timeZone) => {
          const app = await launchWithFriend(
            { rhythm: 'weekly' },
            { now: `${day}T${time}`, timeZone },
          );
          await markCaughtUp(app.runtime, 'mirel');
          expect((await listPending(app))[0]).toMatchObject({
            title: 'Check in with Mirel Oss',
            time: `${addDays(day, 7)}T09:00`,
          });
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });

  it('records one catch-up for two simultaneous taps', async () => {
    const { runtime } = await launchWithFriend({});
    await Promise.all([
      markCaughtUp(runtime, 'mirel'),
      markCaughtUp(runtime, 'mirel'),
    ]);
    expect((await readSnapshot(runtime)).catchUps).toHaveLength(1);
  });

  it('clears the snooze', async () => {
    const { runtime } = await launchWithFriend({
      rhythm: 'weekly',
      snoozedUntil: '2027-03-20',
    });
    await markCaughtUp(runtime, 'mirel');
    expect((await readFriend(runtime)).snoozedUntil).toBeNull();
  });

  it('restores the dates and the snooze on undo', async () => {
    const { runtime } = await launchWithFriend({
      rhythm: 'weekly',
      lastContactAt: '2027-02-01',
      snoozedUntil: '2027-03-04',
    });
    const expectedSnapshot = await readSnapshot(runtime);
    const undoCatchUp = await markCaughtUp(runtime, 'mirel');
    await undoCatchUp();
    expect(await readSnapshot(runtime)).toEqual(expectedSnapshot);
  });

  it('keeps the next check-in when an earlier catch-up is logged', async () => {
    const { runtime } = await launchWithFriend(
      { rhythm: 'biweekly' },
      { now: '2027-06-10T12:00' },
    );
    await logCatchUp(runtime, 'first', '2027-06-06');
    expect((await readFriend(runtime)).nextCheckInAt).toBe('2027-06-20');
    await logCatchUp(runtime, 'second', '2027-06-01');
    expect((await readFriend(runtime)).nextCheckInAt).toBe('2027-06-20');
  });

  it('falls back to the previous catch-up when the latest is removed', async () => {
    const { runtime } = await launchWithFriend({
      rhythm: 'weekly',
      lastContactAt: '2027-02-01',
    });
    await logCatchUp(runtime, 'latest', '2027-02-20');
    await deleteCatchUp(runtime, { id: 'latest', friendId: 'mirel' });
    expect(await readFriend(runtime)).toMatchObject({
      lastContactAt: '2027-02-01',
      nextCheckInAt: '2027-02-08',
    });
  });

  it('keeps the existing note when a day is logged again without one', async () => {
    const { runtime } = await launchWithFriend({});
    await logCatchUp(runtime, 'first', '2027-02-20', 'Ramen');
    await logCatchUp(runtime, 'second', '2027-02-20');
    expect((await readSnapshot(runtime)).catchUps).toMatchObject([
      { note: 'Ramen' },
    ]);
  });

  it('refuses to overwrite the note of the same day', async () => {
    const { runtime } = await launchWithFriend({});
    await logCatchUp(runtime, 'first', '2027-02-20', 'Ramen');
    await expect(
      logCatchUp(runtime, 'second', '2027-02-20', 'Cinema'),
    ).rejects.toThrow('already has a catch-up');
  });
});
