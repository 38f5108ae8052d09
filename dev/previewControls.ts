import type { Application } from '../src/services/application';
import { restoreBackup } from '../src/services/backup/importBackup';
import { parseSnapshot, readSnapshot } from '../src/services/backup/snapshots';
import { getStoragePaths } from '../src/services/storage/paths';
import { loadSampleCircle } from './sample/sampleCircle';
import type { BrowserDevice } from './standIns/browserDevice';
import type { DeviceOptions } from './standIns/deviceOptions';

// A render can start a query whose result causes another render.
const SETTLE_ROUND_COUNT = 4;
const DELIVERY_INTERVAL_MS = 1000;

/** Builds `window.preview`, which the control panel and the browser tests share. */
export function createPreviewControls(
  device: BrowserDevice,
  application: Application,
) {
  const { files, lifecycle, notifications } = device;
  const { systemClock } = device.platform;

  async function waitUntilSettled(): Promise<void> {
    // Starting the runtime here would retry a failed start behind the error screen.
    const runtime =
      device.options.key === 'readable'
        ? await application.startRuntime().catch(() => null)
        : null;
    for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
      await runtime?.storageLock.waitUntilIdle();
      await runtime?.database.waitUntilIdle();
      await runtime?.reminderQueue.flushTopUp();
      await new Promise(resolve => setTimeout(resolve, 4));
    }
    device.saveDevice();
  }

  /** Makes `action` start, and resolve, only when the app has finished reacting. */
  function defineControl<Parameters extends unknown[], Result>(
    action: (...parameters: Parameters) => Result,
  ) {
    return async (...parameters: Parameters): Promise<Awaited<Result>> => {
      await waitUntilSettled();
      const result = await action(...parameters);
      await waitUntilSettled();
      return result;
    };
  }

  /** A real clock or permission changes in system settings, from which the user returns to the app. */
  function simulateReturnToApp(): void {
    if (lifecycle.getState() === 'active') {
      lifecycle.state.setValue('active');
    }
  }

  async function deliverDueNotifications(): Promise<void> {
    for (
      let due = notifications.deliverNextDue();
      due;
      due = notifications.deliverNextDue()
    ) {
      if (device.options.notifications === 'denied') {
        await notifications.clearDelivered([due.id]);
      } else if (lifecycle.getState() === 'active') {
        await notifications.emitEvent({
          type: 'delivered',
          notificationId: due.id,
        });
      }
    }
  }

  async function advanceClock(durationMs: number): Promise<void> {
    let remainingMs = durationMs;
    do {
      const untilNextMs =
        (notifications.pendingNotifications[0]?.fireAt ?? Infinity) -
        systemClock.getEpochMs();
      const stepMs = Math.min(remainingMs, Math.max(0, untilNextMs));
      device.moveClock(stepMs);
      remainingMs -= stepMs;
      await deliverDueNotifications();
    } while (remainingMs > 0);
    simulateReturnToApp();
  }

  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);

  return {
    restore: defineControl(async (data: unknown) => {
      const runtime = await application.startRuntime();
      await restoreBackup(
        runtime,
        { snapshot: parseSnapshot(runtime, data), photoPathsByName: new Map() },
        () => undefined,
      );
    }),
    snapshot: defineControl(async () =>
      readSnapshot(await application.startRuntime()),
    ),
    pending: defineControl(() => notifications.pending()),
    delivered: defineControl(() => notifications.deliveredNotifications),
    press: defineControl((id: string, action: 'done' | 'default') => {
      if (action === 'default') {
        lifecycle.state.setValue('active');
      }
      return notifications.pressNotification(id, action);
    }),
    advance: defineControl(advanceClock),
    background: defineControl(() => lifecycle.state.setValue('background')),
    foreground: defineControl(() => lifecycle.state.setValue('active')),
    set: defineControl((changes: Partial<DeviceOptions>) => {
      device.setOptions(changes);
      simulateReturnToApp();
    }),
    files: defineControl(() =>
      files.listFilesRecursively(getStoragePaths(files).photoDirectory),
    ),
    loadSample: defineControl(async () =>
      loadSampleCircle(await application.startRuntime(), files),
    ),
    pressBackButton: defineControl(() => lifecycle.pressBackButton()),
    listSystemCalls: defineControl(device.listSystemCalls),
    waitUntilSettled,
  };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;
