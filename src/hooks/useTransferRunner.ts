import { getUserMessage } from '../rules/appError';
import { useBusyGuard } from './useBusyGuard';
import { useDialogs } from './useDialogs';
import { useUnfinishedTaskRunner } from './useUnfinishedTask';

/** Runs one import or export at a time, keeps it on screen across the lock, and shows its failure. */
export function useTransferRunner() {
  const { showMessage } = useDialogs();
  const { runGuarded } = useBusyGuard();
  const runUnfinishedTask = useUnfinishedTaskRunner();

  return (
    transfer: () => Promise<unknown>,
    getFailureTitle: (error: unknown) => string,
  ): Promise<void> =>
    runGuarded(() =>
      runUnfinishedTask(() =>
        transfer().catch(error =>
          showMessage({
            title: getFailureTitle(error),
            message: getUserMessage(
              error,
              'Nothing has changed. Please try again.',
            ),
          }),
        ),
      ),
    );
}
