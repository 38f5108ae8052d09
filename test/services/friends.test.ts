import { readSnapshot } from '../../src/services/backup/snapshots';
import {
  deleteFriend,
  setFriendStatus,
  updateFriend,
} from '../../src/services/friends';
import { saveNudge } from '../../src/services/nudges';
import { addPhoto } from '../../src/services/scrapbook';
import {
  deleteSpecialDate,
  saveSpecialDate,
} from '../../src/services/specialDates';
import { buildFullBackupData } from '../support/recordBuilders';
import {
  launchApp,
  listPending,
  pickPhotoWithBytes,
  readStoredState,
  saveFriendForm,
  setLocalTime,
} from '../support/serviceHarness';

const BIRTHDAY = { month: 5, day: 12, year: 1991 };

describe('friends', () => {
  it.each(['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'])(
    'announces a 12 May birthday on 12 May in %s',
    async timeZone => {
      const app = await launchApp({ timeZone });
      await saveFriendForm(app.runtime, { birthday: BIRTHDAY });
      expect((await listPending(app))[0]).toMatchObject({
        time: '2027-05-12T09:00',
        title: 'Mirel Oss turns 36',
        body: expect.stringContaining('12 May'),
      });
    },
  );

  it('keeps one birthday record and notification through repeated saves and a rename', async () => {
    const app = await launchApp();
    for (const name of ['Mirel Oss', 'Mirel Oss', 'Mirel Oss', 'Mirel Kerr']) {
      await saveFriendForm(app.runtime, { name, birthday: BIRTHDAY });
      await listPending(app);
    }
    expect((await readSnapshot(app.runtime)).specialDates).toHaveLength(1);
    expect(
      (await listPending(app)).filter(
        ({ time }) => time === '2027-05-12T09:00',
      ),
    ).toMatchObject([{ title: 'Mirel Kerr turns 36' }]);
  });

  it('schedules a birthday that is added later, and cancels it when it is cleared', async () => {
    const app = await launchApp();
    await saveFriendForm(app.runtime);
    await saveFriendForm(app.runtime, { birthday: BIRTHDAY });
    expect(await listPending(app)).toHaveLength(3);
    await saveFriendForm(app.runtime, { birthday: null });
    expect(await listPending(app)).toEqual([]);
  });

  it('cancels the check-in when the rhythm becomes none', async () => {
    const app = await launchApp();
    await saveFriendForm(app.runtime, { rhythm: 'weekly' });
    expect(await listPending(app)).not.toEqual([]);
    await saveFriendForm(app.runtime, { rhythm: 'none' });
    expect(await listPending(app)).toEqual([]);
  });

  it('does not move the next check-in when the friend is edited in another zone', async () => {
    const { device, runtime } = await launchApp({ now: '2027-03-01T23:00' });
    await saveFriendForm(runtime, { rhythm: 'weekly' });
    device.timeZone = 'Pacific/Kiritimati';
    await saveFriendForm(runtime, { rhythm: 'weekly', nickname: 'Miri' });
    expect((await readSnapshot(runtime)).friends[0].nextCheckInAt).toBe(
      '2027-03-08',
    );
  });

  it('edits the birthday when a date of that kind is added', async () => {
    const { runtime } = await launchApp();
    await saveFriendForm(runtime, { birthday: BIRTHDAY });
    await saveSpecialDate(
      runtime,
      { id: 'date', friendId: 'mirel' },
      {
        kind: 'birthday',
        label: '',
        petName: null,
        date: { month: 6, day: 1, year: null },
      },
    );
    expect(await readSnapshot(runtime)).toMatchObject({
      friends: [{ birthdayMonth: 6, birthdayDay: 1, birthdayYear: null }],
      specialDates: [{ kind: 'birthday', month: 6, day: 1 }],
    });
  });

  it('clears the birthday when its date is deleted', async () => {
    const { runtime } = await launchApp();
    await saveFriendForm(runtime, { birthday: BIRTHDAY });
    await deleteSpecialDate(
      runtime,
      (
        await readSnapshot(runtime)
      ).specialDates[0],
    );
    expect(await readSnapshot(runtime)).toMatchObject({
      friends: [{ birthdayMonth: null }],
      specialDates: [],
    });
  });

  it('refuses to update a friend who has been deleted', async () => {
    const { runtime } = await launchApp();
    await expect(updateFriend(runtime, 'mirel', {})).rejects.toMatchObject({
      code: 'recordNotFound',
    });
  });

  it('refuses a new nudge about a remembered friend', async () => {
    const { runtime } = await launchApp();
    await saveFriendForm(runtime, { status: 'remembered' });
    await expect(
      saveNudge(
        runtime,
        { id: 'nudge', friendId: 'mirel' },
        { title: 'Ask', dueAt: '2027-03-02T09:00' },
      ),
    ).rejects.toThrow('in memory');
  });

  it('keeps only dates and nudges for a paused friend', async () => {
    const app = await launchApp({
      data: buildFullBackupData(),
      now: '2027-02-01T08:00',
    });
    await setFriendStatus(app.runtime, 'mirel', 'paused');
    expect(
      new Set((await listPending(app)).map(({ id }) => id.split('|')[0])),
    ).toEqual(new Set(['date', 'nudge']));
  });

  it('announces nothing for a remembered friend', async () => {
    const app = await launchApp({ data: buildFullBackupData() });
    await setFriendStatus(app.runtime, 'mirel', 'remembered');
    expect(await listPending(app)).toEqual([]);
  });

  it('leaves no row, file or notification of a deleted friend', async () => {
    const app = await launchApp({ data: buildFullBackupData() });
    await addPhoto(
      app.runtime,
      { id: 'photo', friendId: 'mirel' },
      { takenOn: '2027-03-01', caption: '' },
      await pickPhotoWithBytes(app, [1]),
    );
    setLocalTime(app.device, '2027-03-01T18:00');
    expect(app.device.notifications.deliverNextDue()).not.toBeNull();

    await deleteFriend(app.runtime, 'mirel');

    expect(await readStoredState(app)).toEqual(
      await readStoredState(await launchApp()),
    );
    expect(await listPending(app)).toEqual([]);
    expect(app.device.notifications.deliveredNotifications).toEqual([]);
  });
});
