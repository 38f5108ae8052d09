import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Archive } from '../../src/platform/archive';
import type { AuthenticationResult } from '../../src/platform/biometrics';
import type { DeviceContact } from '../../src/platform/contacts';
import type { AppPlatform } from '../../src/platform/platform';
import {
  createApplication,
  type Application,
} from '../../src/services/application';
import type { Runtime } from '../../src/services/runtime';
import { FakeDocuments } from './fakeDocuments';
import { FakeKeyStore } from './fakeKeyStore';
import { FakeLifecycle } from './fakeLifecycle';
import { FakeNotifications } from './fakeNotifications';
import { FakePermissions } from './fakePermissions';
import { FakePhotoPicker } from './fakePhotoPicker';
import { NodeFileSystem } from './nodeFileSystem';
import { SqlCipherDriver } from './sqlCipherDriver';
import type { ByteStore } from './zipArchive';

export async function waitForBackgroundWork(runtime: Runtime): Promise<void> {
  await runtime.reminderQueue.flushTopUp();
  await runtime.storageLock.waitUntilIdle();
}

/** A simulated phone on Node. Its storage, key and notifications outlive each app process. */
export class TestDevice {
  epochMs = Date.parse('2027-03-01T08:00:00Z');
  timeZone = 'UTC';
  authenticationResult: AuthenticationResult = 'success';
  /** A contact's `photoReference` is the photo itself, in base64. */
  deviceContacts: DeviceContact[] = [];
  lifecycle = new FakeLifecycle();

  readonly rootDirectory = fs.mkdtempSync(join(tmpdir(), 'dearfolk-'));
  readonly systemClock = {
    getEpochMs: () => this.epochMs,
    getTimeZone: () => this.timeZone,
  };
  readonly files = new NodeFileSystem(this.rootDirectory);
  readonly databaseDriver = new SqlCipherDriver();
  readonly documents = new FakeDocuments(this.files);
  readonly keyStore = new FakeKeyStore();
  readonly permissions = new FakePermissions();
  readonly notifications = new FakeNotifications(
    this.systemClock,
    this.permissions,
  );
  readonly photoPicker = new FakePhotoPicker(this.files);
  readonly archive: Archive;

  constructor(createArchive: (store: ByteStore) => Archive) {
    this.archive = createArchive(this.files);
  }

  /** Ends the running process, if any, and starts a new one. */
  startProcess(
    wrapPlatform = (platform: AppPlatform) => platform,
  ): Application {
    this.databaseDriver.closeAllConnections();
    this.lifecycle = new FakeLifecycle();
    return createApplication(
      wrapPlatform({
        appearance: { setColorScheme: () => undefined },
        archive: this.archive,
        biometrics: {
          hasEnrolledBiometrics: async () => true,
          authenticate: async () => this.authenticationResult,
        },
        contacts: {
          listContacts: async () => this.deviceContacts,
          readPhotoBase64: async reference => reference,
        },
        databaseDriver: this.databaseDriver,
        datePicker: { presentation: 'inline', Component: () => null },
        documents: this.documents,
        files: this.files,
        Gradient: () => null,
        haptics: { playSuccessFeedback: () => undefined },
        keyStore: this.keyStore,
        lifecycle: this.lifecycle,
        links: { openUrl: async () => undefined },
        notificationCenter: this.notifications,
        permissions: this.permissions,
        photoPicker: this.photoPicker,
        random: { getRandomBytes: byteCount => randomBytes(byteCount) },
        scheduler: this.notifications,
        systemClock: this.systemClock,
      }),
    );
  }

  /** Starts a new process and waits for its first top-up and sweep. */
  async launchApp(
    wrapPlatform?: (platform: AppPlatform) => AppPlatform,
  ): Promise<Runtime> {
    const runtime = await this.startProcess(wrapPlatform).startRuntime();
    await waitForBackgroundWork(runtime);
    return runtime;
  }

  deleteStorage(): void {
    this.databaseDriver.closeAllConnections();
    fs.rmSync(this.rootDirectory, { recursive: true, force: true });
  }
}
