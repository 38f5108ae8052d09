import fs from 'node:fs';

import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { DAY_MS } from '../../src/constants/time';
import { listPhotoFileNames } from '../../src/rules/backup/photoReferences';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { readSnapshot } from '../../src/services/backup/snapshots';
import { eraseAllData } from '../../src/services/eraseData';
import { readSettings } from '../../src/services/settings';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import { circleArbitrary } from '../support/circleArbitrary';
import {
  buildBackupData,
  buildFriend,
  buildFullBackupData,
  buildNote,
  buildPhoto,
} from '../support/recordBuilders';
import {
  exportZip,
  ignoreProgress,
  importZip,
  launchApp,
  readStoredState,
} from '../support/serviceHarness';
import { buildZip } from '../support/zipBuilder';

async function launchWithPhotos() {
  const app = await launchApp();
  const data = buildFullBackupData({
    friends: [buildFriend({ avatarUri: 'a.jpg' })],
    photos: [
      buildPhoto({ fileUri: 'b.jpg' }),
      buildPhoto({ fileUri: 'c.jpg' }),
    ],
    settings: { themeId: 'moss' },
  });
  await importZip(
    app,
    buildZip({
      'data.json': data,
      'photos/a.jpg': 'A',
      'photos/b.jpg': 'B',
      'photos/c.jpg': 'C',
    }),
  );
  return app;
}

const listCacheFiles = ({ device }) =>
  device.files.listFilesRecursively(device.files.cacheRoot);

describe('backup round trip', () => {
  it('restores any valid circle after export, erase and a move of the clock', async () => {
    await fc.assert(
      fc.asyncProperty(
        circleArbitrary,
        fc.uint8Array(),
        fc.integer({ min: -20, max: 20 }),
        async (data, bytes, yearOffset) => {
          const app = await launchApp();
          const photoEntries = listPhotoFileNames(data).map((name, index) => [
            `photos/${name}`,
            Uint8Array.of(index, ...bytes),
          ]);
          await importZip(
            app,
            buildZip({
              'data.json': data,
              ...Object.fromEntries(photoEntries),
            }),
          );
          expect(await readSnapshot(app.runtime)).toMatchObject({
            ...data,
            specialDates: expect.arrayContaining(data.specialDates),
          });
          const expectedState = await readStoredState(app);

          const zipBytes = await exportZip(app);
          await eraseAllData(app.runtime);
          app.device.epochMs += yearOffset * 365 * DAY_MS;
          await importZip(app, zipBytes);

          expect(await readStoredState(app)).toEqual({
            ...expectedState,
            fileCount: photoEntries.length,
          });
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });

  it('restores the same three files and the theme', async () => {
    const app = await launchWithPhotos();
    const zipBytes = await exportZip(app);
    await eraseAllData(app.runtime);
    await importZip(app, zipBytes);
    expect(fs.readdirSync(app.runtime.paths.photoDirectory)).toEqual([
      'a.jpg',
      'b.jpg',
      'c.jpg',
    ]);
    expect((await readSettings(app.runtime)).themeId).toBe('moss');
  });

  it.each([null, 'correct horse 🐎'])(
    'restores over the same data with password %s',
    async password => {
      const app = await launchWithPhotos();
      const expectedState = await readStoredState(app);
      await importZip(app, await exportZip(app, password), password);
      expect(await readStoredState(app)).toEqual(expectedState);
    },
  );
});

describe('export', () => {
  it('writes an archive that an independent reader opens', async () => {
    const entries = unzipSync(await exportZip(await launchWithPhotos()));
    expect(Object.keys(entries)).toEqual([
      'data.json',
      'photos/a.jpg',
      'photos/b.jpg',
      'photos/c.jpg',
    ]);
  });

  it('writes a table of several chunks as one JSON array', async () => {
    const app = await launchApp({
      data: buildBackupData({
        notes: Array.from({ length: 4001 }, () => buildNote()),
      }),
    });
    const expectedSnapshot = await readSnapshot(app.runtime);
    expect(
      JSON.parse(strFromU8(unzipSync(await exportZip(app))['data.json'])),
    ).toEqual(expectedSnapshot);
  });

  it('encrypts every entry when given a password', async () => {
    const zipBytes = await exportZip(await launchWithPhotos(), 'secret');
    const entries = await new ZipReader(
      new Uint8ArrayReader(zipBytes),
    ).getEntries();
    expect(entries.map(entry => entry.encrypted)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it.each([
    ['completed', '2027-03-01T08:00:00.000Z'],
    ['cancelled', null],
  ])(
    'after a %s delivery, lastBackupAt is %s',
    async (deliveryResult, expectedInstant) => {
      const app = await launchWithPhotos();
      app.device.documents.deliveryResult = deliveryResult;
      await exportZip(app);
      expect((await readSettings(app.runtime)).lastBackupAt).toBe(
        expectedInstant,
      );
    },
  );

  it('leaves no temporary file after an import and a saved export', async () => {
    const app = await launchWithPhotos();
    await exportZip(app);
    expect(await listCacheFiles(app)).toEqual([]);
    expect(fs.existsSync(app.runtime.paths.exportJsonFile)).toBe(false);
  });

  it.each([
    [0.5, 1],
    [1.5, 0],
  ])(
    'after %d days, a start leaves %i shared archives',
    async (dayCount, expectedCount) => {
      const app = await launchWithPhotos();
      await exportBackup(app.runtime, {
        destination: 'share',
        password: null,
        onProgress: ignoreProgress,
      });
      app.device.epochMs = Date.now() + dayCount * DAY_MS;
      await app.device.launchApp();
      expect(await listCacheFiles(app)).toHaveLength(expectedCount);
    },
  );
});
