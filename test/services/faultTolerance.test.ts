import { loadDeviceCandidates } from '../../src/services/contactImport/candidateSources';
import { importCandidates } from '../../src/services/contactImport/importCandidates';
import { eraseAllData } from '../../src/services/eraseData';
import { deleteFriend } from '../../src/services/friends';
import { addPhoto } from '../../src/services/scrapbook';
import { createFaultInjector } from '../support/faultInjector';
import { buildFriend, buildFullBackupData } from '../support/recordBuilders';
import { SeededRandom } from '../support/seededRandom';
import {
  createDevice,
  ignoreProgress,
  importZip,
  launchApp,
  pickPhotoWithBytes,
  readStoredState,
  saveFriendForm,
} from '../support/serviceHarness';
import { PNG_BASE64 } from '../support/vcardBuilder';
import { buildZip } from '../support/zipBuilder';

const buildCircleZip = name =>
  buildZip({
    'data.json': buildFullBackupData({
      friends: [buildFriend({ name, avatarUri: `${name}.jpg` })],
    }),
    [`photos/${name}.jpg`]: `${name} avatar`,
    // Both circles use this name, for different content.
    'photos/swim.jpg': `${name} photo`,
  });

const OLD_ZIP = buildCircleZip('Old');
const NEW_ZIP = buildCircleZip('New');

const OPERATIONS = {
  restore: app => importZip(app, NEW_ZIP),
  'add photo': async app =>
    addPhoto(
      app.runtime,
      { id: 'new', friendId: 'mirel' },
      { takenOn: '2027-03-01', caption: '' },
      await pickPhotoWithBytes(app, [7]),
    ),
  'replace avatar': async app =>
    saveFriendForm(app.runtime, {
      avatarPath: await pickPhotoWithBytes(app, [8]),
    }),
  'delete friend': app => deleteFriend(app.runtime, 'mirel'),
  erase: app => eraseAllData(app.runtime),
  'import contacts': async ({ device, runtime }) => {
    device.deviceContacts = ['Ada', 'Bo'].map(givenName => ({
      givenName,
      birthday: null,
      phones: [],
      emails: [],
      photoReference: PNG_BASE64,
    }));
    const { candidates } = await loadDeviceCandidates(runtime);
    await importCandidates(runtime, candidates, {
      relationship: 'friend',
      rhythm: 'none',
      onProgress: ignoreProgress,
    });
  },
};

/** Makes generated ids repeatable, so that the states of separate runs can be compared. */
function seedPlatform(platform) {
  const random = new SeededRandom(1);
  return {
    ...platform,
    random: {
      getRandomBytes: length =>
        Uint8Array.from({ length }, () => random.getInteger(0, 255)),
    },
  };
}

async function launchWithOldCircle() {
  const app = await launchApp();
  await importZip(app, OLD_ZIP);
  await app.runtime.reminderQueue.flushTopUp();
  return app;
}

const readStateAfterRestart = async device =>
  readStoredState({ device, runtime: await device.launchApp() });

/** Calls `runStep` with a fault at each step in turn, until it reports that there was no such step. */
async function forEachFault(mode, runStep) {
  let faultIndex = 0;
  while ((await runStep(createFaultInjector(mode, faultIndex))).wasInjected) {
    faultIndex += 1;
  }
  expect(faultIndex).toBeGreaterThan(4);
}

describe.each(['fail', 'stop'])('a %s at each step', mode => {
  it.each(Object.entries(OPERATIONS))(
    'of %s leaves the whole old state or the whole new one',
    async (_title, runOperation) => {
      const runInterrupted = async injector => {
        const { device } = await launchWithOldCircle();
        const runtime = await device.launchApp(platform =>
          injector.wrapPlatform(seedPlatform(platform)),
        );
        const result = await injector.runWithFault(() =>
          runOperation({ device, runtime }),
        );
        return { ...result, state: await readStateAfterRestart(device) };
      };
      const oldState = await readStoredState(await launchWithOldCircle());
      const { state: newState } = await runInterrupted(
        createFaultInjector(mode, Infinity),
      );
      expect(newState).not.toEqual(oldState);
      const allowedStates = {
        completed: [newState],
        failed: [oldState],
        stopped: [oldState, newState],
      };

      await forEachFault(mode, async injector => {
        const result = await runInterrupted(injector);
        expect(allowedStates[result.outcome]).toContainEqual(result.state);
        return result;
      });
    },
  );

  it('of the first launch and its migration leaves an app that starts', async () => {
    const emptyState = await readStoredState(await launchApp());
    await forEachFault(mode, async injector => {
      const device = createDevice();
      const result = await injector.runWithFault(() =>
        device.launchApp(injector.wrapPlatform),
      );
      expect(await readStateAfterRestart(device)).toEqual(emptyState);
      return result;
    });
  });

  it('of the key-error erase never leaves a database without its key', () =>
    forEachFault(mode, async injector => {
      const { device } = await launchWithOldCircle();
      const result = await injector.runWithFault(() =>
        device.startProcess(injector.wrapPlatform).eraseUnreadableData(),
      );
      await expect(device.launchApp()).resolves.toBeDefined();
      return result;
    }));
});
