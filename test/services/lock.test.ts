import { hasLockTimeoutExpired } from '../../src/rules/lockTimeout';
import { eraseAllData } from '../../src/services/eraseData';
import {
  authenticateOwner,
  setHideNames,
  setLockEnabled,
} from '../../src/services/lock';
import { readSettings } from '../../src/services/settings';
import {
  buildBackupData,
  buildFullBackupData,
  buildNudge,
} from '../support/recordBuilders';
import {
  exportZip,
  importZip,
  launchApp,
  listPending,
  readStoredState,
  setLocalTime,
} from '../support/serviceHarness';
import { buildZip } from '../support/zipBuilder';

const readPendingText = async app =>
  (await listPending(app))
    .map(({ title, body }) => `${title} ${body}`)
    .join('\n');

describe('lock', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({
      data: buildFullBackupData({
        nudges: [buildNudge({ note: 'confidential' })],
        settings: { headsUpDays: 3 },
      }),
    });
  });

  it('stays off without a successful prompt', async () => {
    app.device.authenticationResult = 'cancelled';
    await expect(setLockEnabled(app.runtime, true)).rejects.toMatchObject({
      code: 'authenticationFailed',
    });
    expect((await readSettings(app.runtime)).lockEnabled).toBe(false);
  });

  it("never puts a nudge's note in a notification", async () => {
    expect(await readPendingText(app)).not.toContain('confidential');
  });

  it('rewrites pending notifications without names or titles', async () => {
    const expectedCount = (await listPending(app)).length;
    await setLockEnabled(app.runtime, true);
    expect(await readPendingText(app)).not.toMatch(/Mirel|Biscuit|interview/);
    expect(await listPending(app)).toHaveLength(expectedCount);
  });

  it('clears delivered notifications', async () => {
    setLocalTime(app.device, '2027-03-01T18:00');
    expect(app.device.notifications.deliverNextDue()).not.toBeNull();
    await setLockEnabled(app.runtime, true);
    expect(app.device.notifications.deliveredNotifications).toEqual([]);
  });

  it.each([
    ['export', () => exportZip(app)],
    [
      'import',
      () => importZip(app, buildZip({ 'data.json': buildBackupData() })),
    ],
    ['erase', () => eraseAllData(app.runtime)],
    ['show names', () => setHideNames(app.runtime, false)],
    ['turn off', () => setLockEnabled(app.runtime, false)],
  ])('refuses to %s after a failed prompt', async (_title, runAction) => {
    await setLockEnabled(app.runtime, true);
    const expectedState = await readStoredState(app);
    app.device.authenticationResult = 'failure';
    await expect(runAction()).rejects.toMatchObject({
      code: 'authenticationFailed',
    });
    expect(await readStoredState(app)).toEqual(expectedState);
  });

  it('turns off when the phone has no passcode', async () => {
    await setLockEnabled(app.runtime, true);
    app.device.authenticationResult = 'noPasscode';
    await authenticateOwner(app.runtime, 'Unlock');
    expect((await readSettings(app.runtime)).lockEnabled).toBe(false);
  });

  it.each([
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('after %i ms in the background, expiry is %s', (elapsedMs, isExpired) => {
    expect(hasLockTimeoutExpired(1_000_000, 1_000_000 + elapsedMs)).toBe(
      isExpired,
    );
  });

  it('is reset with everything else by Delete all data', async () => {
    await setLockEnabled(app.runtime, true);
    await eraseAllData(app.runtime);
    expect(await readStoredState(app)).toEqual(
      await readStoredState(await launchApp()),
    );
    expect(await listPending(app)).toEqual([]);
  });
});
