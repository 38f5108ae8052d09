import BackupPasswordSheet from '../components/settings/BackupPasswordSheet';
import { useOverlay } from '../context/overlayContext';
import { useRuntime } from '../context/runtimeContext';
import { AppError, hasErrorCode } from '../rules/appError';
import { formatLongDay } from '../rules/dateFormat';
import { formatCount, formatPeopleCount } from '../rules/text';
import {
  pickBackup,
  restoreBackup,
  validateBackup,
  type PickedBackup,
  type ValidatedBackup,
} from '../services/backup/importBackup';
import type { Clock } from '../services/clock';
import { canOfferLock, setLockEnabled } from '../services/lock';
import { useActions } from './useActions';
import { useDialogs } from './useDialogs';
import { useTransferRunner } from './useTransferRunner';

function describeBackup(
  { snapshot, missingPhotoCount }: ValidatedBackup,
  clock: Clock,
): string {
  const { exportedAt, friends, notes, photos } = snapshot;
  const origin = exportedAt
    ? ` from ${formatLongDay(clock.toLocalDay(exportedAt), clock.getToday())}`
    : '';
  const contents = `${formatPeopleCount(friends.length)}, ${formatCount(
    notes.length,
    'note',
  )} and ${formatCount(photos.length, 'photo')}`;
  const warning =
    missingPhotoCount > 0
      ? ` ${formatCount(
          missingPhotoCount,
          'photo file is',
          'photo files are',
        )} missing, but captions are kept.`
      : '';
  return `This backup${origin} holds ${contents}.${warning} It will replace everything that is in Dearfolk now.`;
}

function getFailureTitle(error: unknown): string {
  return hasErrorCode(error, 'backupUnreadable')
    ? 'Backup could not be read'
    : 'Backup could not be restored';
}

/** Returns the function that walks the user through choosing, checking and restoring a backup. */
export function useBackupImport(): () => Promise<void> {
  const runtime = useRuntime();
  const overlay = useOverlay();
  const { showMessage, runWithProgress } = useDialogs();
  const { runAction } = useActions();
  const runTransfer = useTransferRunner();

  async function openBackup(
    pickedBackup: PickedBackup,
    passwordError?: string,
  ): Promise<ValidatedBackup | null> {
    const password = pickedBackup.isEncrypted
      ? await overlay.openOverlay<string>(close => (
          <BackupPasswordSheet error={passwordError} onClose={close} />
        )).result
      : null;
    if (password === undefined) {
      return null;
    }
    try {
      return await runWithProgress('Checking the backup', onProgress =>
        validateBackup(runtime, pickedBackup, password, onProgress),
      );
    } catch (error) {
      if (
        error instanceof AppError &&
        error.code === 'wrongPassword' &&
        password !== null
      ) {
        return openBackup(pickedBackup, error.message);
      }
      throw error;
    }
  }

  async function offerLock(): Promise<void> {
    const offer = {
      title: 'Turn the lock on?',
      message: 'This backup came from a phone with the biometric lock on.',
      confirmLabel: 'Turn on the lock',
      cancelLabel: 'Not now',
    };
    if ((await canOfferLock(runtime)) && (await showMessage(offer))) {
      await setLockEnabled(runtime, true);
    }
  }

  async function confirmAndRestore(pickedBackup: PickedBackup): Promise<void> {
    const backup = await openBackup(pickedBackup);
    if (
      !backup ||
      !(await showMessage({
        title: 'Replace all data?',
        message: describeBackup(backup, runtime.clock),
        confirmLabel: 'Replace all data',
        isDestructive: true,
      }))
    ) {
      return;
    }
    await runWithProgress('Restoring your circle', onProgress =>
      restoreBackup(runtime, backup, onProgress),
    );
    overlay.showToast({ text: 'Your circle is restored' });
    if (backup.snapshot.settings.lockEnabled) {
      await runAction(offerLock);
    }
  }

  return () =>
    runTransfer(() => pickBackup(runtime, confirmAndRestore), getFailureTitle);
}
