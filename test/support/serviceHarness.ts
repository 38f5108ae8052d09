import { toEpochMs, toWallClockTime } from '../../src/rules/timeZone';
import { exportBackup } from '../../src/services/backup/exportBackup';
import {
  pickBackup,
  restoreBackup,
  validateBackup,
} from '../../src/services/backup/importBackup';
import {
  parseSnapshot,
  readSnapshot,
  replaceAllRows,
} from '../../src/services/backup/snapshots';
import { saveFriend } from '../../src/services/friends';
import { pickPhoto } from '../../src/services/photoPicking';
import { TestDevice } from '../standIns/testDevice';
import { createZipArchive } from '../standIns/zipArchive';
import { buildBackupData } from './recordBuilders';

const devices: TestDevice[] = [];

afterEach(() => devices.splice(0).forEach(device => device.deleteStorage()));

export const ignoreProgress = () => undefined;

export function setLocalTime(device, wallClockTime) {
  device.epochMs = toEpochMs(wallClockTime, device.timeZone);
}

export function createDevice({
  now = '2027-03-01T08:00',
  timeZone = 'UTC',
} = {}) {
  const device = new TestDevice(createZipArchive);
  devices.push(device);
  device.timeZone = timeZone;
  setLocalTime(device, now);
  return device;
}

/** Launches the app on a new device. `options.data` is a `data.json` object to load. */
export async function launchApp(options = {}) {
  const device = createDevice(options);
  const runtime = await device.launchApp();
  if (options.data) {
    await replaceAllRows(runtime, parseSnapshot(runtime, options.data));
    await runtime.reminderQueue.flushTopUp();
  }
  return { device, runtime };
}

export function launchWithTables(tables, options = {}) {
  return launchApp({ data: buildBackupData(tables), ...options });
}

export function saveFriendForm(runtime, { id = 'mirel', ...values } = {}) {
  return saveFriend(runtime, id, {
    name: 'Mirel Oss',
    nickname: null,
    relationship: 'friend',
    paletteId: 'peach',
    rhythm: 'none',
    originStory: null,
    metOn: null,
    status: 'active',
    phone: null,
    email: null,
    birthday: null,
    avatarPath: null,
    ...values,
  });
}

export function pickPhotoWithBytes({ device, runtime }, bytes) {
  device.photoPicker.nextPhoto.bytes = Uint8Array.from(bytes);
  return pickPhoto(runtime, 'library');
}

/** Finishes any requested top-up, then lists the queue with each `fireAt` as local `time`. */
export async function listPending({ device, runtime }) {
  await runtime.reminderQueue.flushTopUp();
  return device.notifications.pendingNotifications.map(notification => ({
    ...notification,
    time: toWallClockTime(notification.fireAt, device.timeZone),
  }));
}

/** Reads all stored data, with each photo's file name replaced by its content. */
export async function readStoredState({ device, runtime }) {
  const snapshot = await readSnapshot(runtime);
  const { photoDirectory } = runtime.paths;
  const fileNames = await device.files.listFilesRecursively(photoDirectory);
  const contentsByName = new Map();
  for (const name of fileNames) {
    contentsByName.set(
      name,
      await device.files.readBase64(`${photoDirectory}/${name}`),
    );
  }
  const getContent = name =>
    name && (contentsByName.get(name) ?? `missing: ${name}`);
  return {
    ...snapshot,
    exportedAt: null,
    friends: snapshot.friends.map(friend => ({
      ...friend,
      avatarUri: getContent(friend.avatarUri),
    })),
    photos: snapshot.photos.map(photo => ({
      ...photo,
      fileUri: getContent(photo.fileUri),
    })),
    fileCount: fileNames.length,
  };
}

export async function exportZip({ device, runtime }, password = null) {
  await exportBackup(runtime, {
    destination: 'file',
    password,
    onProgress: ignoreProgress,
  });
  return device.documents.exportedBytes;
}

export async function importZip(
  { device, runtime },
  zipBytes,
  password = null,
) {
  device.documents.pickedBytes = zipBytes;
  return pickBackup(runtime, async pickedBackup => {
    const backup = await validateBackup(
      runtime,
      pickedBackup,
      password,
      ignoreProgress,
    );
    await restoreBackup(runtime, backup, ignoreProgress);
    return backup;
  });
}
