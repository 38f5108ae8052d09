import { useCallback } from 'react';

import { useRuntime } from '../context/runtimeContext';
import type { ServiceContext } from '../services/context';
import type { RecordKey } from '../types/forms';
import { useActions } from './useActions';
import { useDialogs } from './useDialogs';

export type DeleteService = (
  context: ServiceContext,
  key: RecordKey,
) => Promise<void>;

/** Returns a function that asks for confirmation, deletes the record and calls `onDeleted`. */
export function useRecordDeletion(
  recordNoun: string,
  deleteRecord: DeleteService,
) {
  const runtime = useRuntime();
  const { showMessage } = useDialogs();
  const { runAction } = useActions();

  return useCallback(
    (key: RecordKey, onDeleted?: () => void): Promise<void> =>
      runAction(async () => {
        if (
          await showMessage({
            title: `Delete this ${recordNoun}?`,
            message: "This can't be undone.",
            confirmLabel: 'Delete',
            isDestructive: true,
          })
        ) {
          await deleteRecord(runtime, key);
          onDeleted?.();
        }
      }, "That couldn't be deleted. Please try again."),
    [deleteRecord, recordNoun, runAction, runtime, showMessage],
  );
}
