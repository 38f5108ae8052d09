import type { NotificationEvent } from '../platform/notificationCenter';
import type { AppPlatform } from '../platform/platform';
import { hasErrorCode } from '../rules/appError';
import { Observable } from '../rules/observable';
import {
  parseNotificationId,
  type NotificationKey,
} from '../rules/reminders/notificationId';
import { clearAllDeliveredNotifications } from './reminders/notificationTray';
import { completeNotification } from './reminders/reminderActions';
import { createRuntime, type Runtime } from './runtime';
import { destroyEncryptedStorage } from './storage/encryptedDatabase';
import { attemptCleanup, deleteIfPresent } from './storage/fileOperations';
import { getStoragePaths } from './storage/paths';

/** The one object of a process. It exists before React does, and without it. */
export interface Application {
  platform: AppPlatform;
  /** The notification whose screen is yet to be opened. */
  tappedNotification: Observable<NotificationKey | null>;
  /** Opens the database once. After a failure, the next call tries again. */
  startRuntime(): Promise<Runtime>;
  /** True once the key has failed both in this process and in an earlier one. */
  canEraseUnreadableData(): boolean;
  eraseUnreadableData(): Promise<void>;
}

export function createApplication(platform: AppPlatform): Application {
  const { files } = platform;
  const paths = getStoragePaths(files);
  const tappedNotification = new Observable<NotificationKey | null>(null);
  let runtimePromise: Promise<Runtime> | null = null;
  let hasKeyFailedInEarlierProcess: boolean | null = null;

  async function recordKeyFailure(): Promise<void> {
    hasKeyFailedInEarlierProcess ??= await files.pathExists(
      paths.keyFailureMarker,
    );
    await files.createDirectory(paths.keyFailureMarker);
  }

  async function openRuntime(): Promise<Runtime> {
    try {
      const runtime = await createRuntime(platform, paths);
      await attemptCleanup(() =>
        deleteIfPresent(files, paths.keyFailureMarker),
      );
      return runtime;
    } catch (error) {
      if (hasErrorCode(error, 'keyUnreadable')) {
        await attemptCleanup(recordKeyFailure);
      }
      runtimePromise = null;
      throw error;
    }
  }

  function startRuntime(): Promise<Runtime> {
    runtimePromise ??= openRuntime();
    return runtimePromise;
  }

  async function handleNotificationEvent({
    type,
    notificationId,
  }: NotificationEvent): Promise<void> {
    const key = parseNotificationId(notificationId);
    if (type === 'default') {
      tappedNotification.setValue(key);
    }
    // A failed start has its own screen, and the reminder stays open in the app.
    const runtime = await startRuntime().catch(() => null);
    if (runtime && key && type === 'done') {
      await completeNotification(runtime, key);
    }
    await runtime?.reminderQueue.topUpNow();
  }

  async function eraseUnreadableData(): Promise<void> {
    await destroyEncryptedStorage(platform, paths);
    await attemptCleanup(() => platform.scheduler.cancelAll());
    await clearAllDeliveredNotifications(platform);
  }

  platform.notificationCenter.setEventHandler(handleNotificationEvent);
  return {
    platform,
    tappedNotification,
    startRuntime,
    canEraseUnreadableData: () => hasKeyFailedInEarlierProcess === true,
    eraseUnreadableData,
  };
}
