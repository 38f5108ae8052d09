import fs from 'node:fs';

import { pickPhoto } from '../../src/services/photoPicking';
import { addPhoto, deletePhoto } from '../../src/services/scrapbook';
import { buildBackupData } from '../support/recordBuilders';
import {
  launchApp,
  pickPhotoWithBytes,
  readStoredState,
  saveFriendForm,
} from '../support/serviceHarness';

const KEY = { id: 'photo', friendId: 'mirel' };
const VALUES = { takenOn: '2027-03-01', caption: 'Snow day' };

describe('photos', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ data: buildBackupData() });
  });

  const listCacheFiles = () =>
    app.device.files.listFilesRecursively(app.device.files.cacheRoot);

  it('finds the avatar and the scrapbook after the app directory moves', async () => {
    await saveFriendForm(app.runtime, {
      avatarPath: await pickPhotoWithBytes(app, [1]),
    });
    await addPhoto(
      app.runtime,
      KEY,
      VALUES,
      await pickPhotoWithBytes(app, [2]),
    );
    const { device } = app;
    device.databaseDriver.closeAllConnections();
    fs.renameSync(device.files.storageRoot, `${device.rootDirectory}/moved`);
    device.files.storageRoot = `${device.rootDirectory}/moved`;

    const state = await readStoredState({
      device,
      runtime: await device.launchApp(),
    });

    expect(state).toMatchObject({
      friends: [{ avatarUri: 'AQ==' }],
      photos: [{ fileUri: 'Ag==' }],
    });
  });

  it('deletes a replaced avatar', async () => {
    await saveFriendForm(app.runtime, {
      avatarPath: await pickPhotoWithBytes(app, [1]),
    });
    await saveFriendForm(app.runtime, {
      avatarPath: await pickPhotoWithBytes(app, [2]),
    });
    expect(await readStoredState(app)).toMatchObject({
      friends: [{ avatarUri: 'Ag==' }],
      fileCount: 1,
    });
  });

  it('deletes the file with its row', async () => {
    await addPhoto(
      app.runtime,
      KEY,
      VALUES,
      await pickPhotoWithBytes(app, [1]),
    );
    await deletePhoto(app.runtime, KEY);
    expect(await readStoredState(app)).toMatchObject({
      photos: [],
      fileCount: 0,
    });
  });

  it('leaves neither row nor partial file when the disk fills', async () => {
    const pickedPath = await pickPhotoWithBytes(app, [1]);
    jest
      .spyOn(app.device.files, 'copyFile')
      .mockImplementation(async (_sourcePath, destinationPath) => {
        fs.writeFileSync(destinationPath, 'partial');
        throw new Error('ENOSPC: no space left on device');
      });
    await expect(
      addPhoto(app.runtime, KEY, VALUES, pickedPath),
    ).rejects.toThrow('out of space');
    expect(await readStoredState(app)).toMatchObject({
      photos: [],
      fileCount: 0,
    });
  });

  it.each([0, 4000])(
    'refuses and deletes a picker result that is %i pixels wide',
    async width => {
      app.device.photoPicker.nextPhoto.width = width;
      await expect(pickPhoto(app.runtime, 'library')).rejects.toThrow(
        'not an image',
      );
      expect(await listCacheFiles()).toEqual([]);
    },
  );

  it('deletes an abandoned picked photo at the next start', async () => {
    await pickPhoto(app.runtime, 'library');
    expect(await listCacheFiles()).toHaveLength(1);
    await app.device.launchApp();
    expect(await listCacheFiles()).toEqual([]);
  });

  it('reports a refused camera permission', async () => {
    app.device.permissions.statuses.camera = 'blocked';
    await expect(pickPhoto(app.runtime, 'camera')).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
