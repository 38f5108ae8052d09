import { useMemo } from 'react';

import { useOverlay } from '../context/overlayContext';
import { getUserMessage } from '../rules/appError';
import type { Undo } from '../services/context';

/** Runs service calls from event handlers, and shows any failure in a toast. */
export function useActions() {
  const overlay = useOverlay();

  return useMemo(() => {
    async function runAction(
      action: () => Promise<unknown>,
      failureMessage = "That couldn't be saved. Please try again.",
    ): Promise<void> {
      try {
        await action();
      } catch (error) {
        overlay.showToast({ text: getUserMessage(error, failureMessage) });
      }
    }

    function runUndoableAction(
      action: () => Promise<Undo>,
      successMessage: string,
    ): Promise<void> {
      return runAction(async () => {
        const undoAction = await action();
        overlay.showToast({
          text: successMessage,
          onUndo: () => runAction(undoAction),
        });
      });
    }

    return { runAction, runUndoableAction };
  }, [overlay]);
}
