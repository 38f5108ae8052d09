import { Platform } from 'react-native';

import { useOverlay } from '../context/overlayContext';
import { useRuntime } from '../context/runtimeContext';
import type { DeliveryResult } from '../platform/documents';
import { useInterfaceStore, waitUntilUnlocked } from '../redux/store';
import {
  exportBackup,
  type ExportOptions,
} from '../services/backup/exportBackup';
import { deleteTemporaryExports } from '../services/storage/temporaryFiles';
import { useDialogs } from './useDialogs';
import { useTransferRunner } from './useTransferRunner';

export function useBackupExport(
  onExported: () => void,
): (options: Omit<ExportOptions, 'onProgress'>) => Promise<void> {
  const runtime = useRuntime();
  const overlay = useOverlay();
  const { runWithProgress } = useDialogs();
  const runTransfer = useTransferRunner();

  const store = useInterfaceStore();

  // The system's sheet draws above the lock cover, so it must not offer the backup while locked.
  async function exportBehindLock(
    options: ExportOptions,
  ): Promise<DeliveryResult> {
    const isLocked = (): boolean => store.getState().lock.status === 'locked';
    let stopWatching: (() => void) | undefined;
    const beforeDelivery = async (): Promise<void> => {
      await waitUntilUnlocked(store);
      // Only iOS keeps its sheet open over the app. On Android a receiver may still be reading.
      if (Platform.OS === 'ios') {
        stopWatching = store.subscribe(
          () => isLocked() && deleteTemporaryExports(runtime),
        );
      }
    };
    try {
      return await exportBackup(runtime, { ...options, beforeDelivery });
    } finally {
      stopWatching?.();
    }
  }

  return options =>
    runTransfer(
      async () => {
        const result = await runWithProgress(
          'Packing your backup',
          onProgress => exportBehindLock({ ...options, onProgress }),
        );
        if (result === 'completed') {
          overlay.showToast({ text: 'Backup exported' });
          onExported();
        }
      },
      () => 'Backup could not be exported',
    );
}
