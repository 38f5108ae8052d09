import type { AppPlatform } from '../../src/platform/platform';
import type { ScheduledNotification } from '../../src/platform/reminderScheduler';
import { FakeKeyStore } from '../../test/standIns/fakeKeyStore';
import { FakeLifecycle } from '../../test/standIns/fakeLifecycle';
import { FakeNotifications } from '../../test/standIns/fakeNotifications';
import { FakePermissions } from '../../test/standIns/fakePermissions';
import { createZipArchive } from '../../test/standIns/zipArchive';
import { sampleContacts } from '../sample/sampleContacts';
import { createBrowserBiometrics } from './browserBiometrics';
import BrowserDatePicker from './BrowserDatePicker';
import { BrowserFileSystem } from './browserFileSystem';
import BrowserGradient from './BrowserGradient';
import {
  createBrowserDocuments,
  createBrowserPhotoPicker,
} from './browserPickers';
import { DEFAULT_DEVICE_OPTIONS, type DeviceOptions } from './deviceOptions';
import { createSqlJsDriver } from './sqlJsDriver';

const STORAGE_KEY = 'dearfolk-preview';

/** What the simulated phone keeps across reloads, besides its files. */
interface SavedDevice {
  options: DeviceOptions;
  clockOffsetMs: number;
  key: string | null;
  pending: ScheduledNotification[];
  delivered: ScheduledNotification[];
}

/** `?now=` stops the clock at a local time. `?persist=0` neither loads nor saves anything. */
export function createBrowserDevice(query: URLSearchParams) {
  const isPersistent = query.get('persist') !== '0';
  const fixedTime = query.get('now');
  const saved: Partial<SavedDevice> = JSON.parse(
    (isPersistent && localStorage.getItem(STORAGE_KEY)) || '{}',
  );

  let clockOffsetMs = fixedTime ? 0 : saved.clockOffsetMs ?? 0;
  const systemClock = {
    getEpochMs: () =>
      (fixedTime ? Date.parse(fixedTime) : Date.now()) + clockOffsetMs,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  const options = { ...DEFAULT_DEVICE_OPTIONS };
  const lifecycle = new FakeLifecycle();
  const permissions = new FakePermissions();
  const keyStore = new FakeKeyStore();
  const notifications = new FakeNotifications(systemClock, permissions);
  const files = new BrowserFileSystem(systemClock, isPersistent);
  const systemCalls: string[] = [];

  function saveDevice(): void {
    const state: SavedDevice = {
      options,
      clockOffsetMs: fixedTime ? 0 : clockOffsetMs,
      key: keyStore.key,
      pending: notifications.pendingNotifications,
      delivered: notifications.deliveredNotifications,
    };
    if (isPersistent) {
      localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    }
  }

  function setOptions(changes: Partial<DeviceOptions>): void {
    const { camera, contacts, photos, alarms, key } = Object.assign(
      options,
      changes,
    );
    permissions.statuses = {
      camera,
      contacts,
      photos,
      notifications: options.notifications,
    };
    notifications.exactAlarmStatus = alarms;
    keyStore.failureMode = key === 'readable' ? 'none' : 'rejects';
  }

  function moveClock(durationMs: number): void {
    clockOffsetMs += durationMs;
  }

  async function recordSystemCall(description: string): Promise<void> {
    systemCalls.push(description);
  }

  keyStore.key = saved.key ?? null;
  // An unreadable key stays so until the app replaces it.
  keyStore.onChange = () => {
    setOptions({ key: 'readable' });
    saveDevice();
  };
  notifications.pendingNotifications = saved.pending ?? [];
  notifications.deliveredNotifications = saved.delivered ?? [];
  setOptions(saved.options ?? {});
  window.addEventListener('pagehide', saveDevice);

  const platform: AppPlatform = {
    appearance: {
      setColorScheme: scheme =>
        document
          .getElementById('phone')
          ?.style.setProperty('color-scheme', scheme),
    },
    archive: createZipArchive(files),
    biometrics: createBrowserBiometrics(options),
    contacts: sampleContacts,
    databaseDriver: createSqlJsDriver(files, isPersistent, options),
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    documents: createBrowserDocuments(files),
    files,
    Gradient: BrowserGradient,
    haptics: { playSuccessFeedback: () => recordSystemCall('haptic') },
    keyStore,
    lifecycle,
    links: { openUrl: recordSystemCall },
    notificationCenter: notifications,
    permissions,
    photoPicker: createBrowserPhotoPicker(files, permissions),
    random: {
      getRandomBytes: byteCount =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    scheduler: notifications,
    systemClock,
  };
  const listSystemCalls = (): string[] => [
    ...systemCalls,
    ...permissions.openedSettingsPages.map(page => `settings:${page}`),
  ];

  return {
    platform,
    files,
    lifecycle,
    notifications,
    options,
    listSystemCalls,
    moveClock,
    saveDevice,
    setOptions,
  };
}

export type BrowserDevice = ReturnType<typeof createBrowserDevice>;
