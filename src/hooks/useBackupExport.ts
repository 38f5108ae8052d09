import { useOverlay } from '../context/overlayContext';
import { useRuntime } from '../context/runtimeContext';
import {
  exportBackup,
  type ExportOptions,
} from '../services/backup/exportBackup';
import { useDialogs } from './useDialogs';
import { useTransferRunner } from './useTransferRunner';

export function useBackupExport(
  onExported: () => void,
): (options: Omit<ExportOptions, 'onProgress'>) => Promise<void> {
  const runtime = useRuntime();
  const overlay = useOverlay();
  const { runWithProgress } = useDialogs();
  const runTransfer = useTransferRunner();

  return options =>
    runTransfer(
      async () => {
        const result = await runWithProgress(
          'Packing your backup',
          onProgress => exportBackup(runtime, { ...options, onProgress }),
        );
        if (result === 'completed') {
          overlay.showToast({ text: 'Backup exported' });
          onExported();
        }
      },
      () => 'Backup could not be exported',
    );
}
