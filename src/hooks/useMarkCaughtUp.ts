import { useCallback } from 'react';

import { useOverlay } from '../context/overlayContext';
import { useRuntime } from '../context/runtimeContext';
import { markCaughtUp } from '../services/catchUps';
import type { FriendSummary } from '../types/records';
import { useActions } from './useActions';

export function useMarkCaughtUp(): (friend: FriendSummary) => void {
  const runtime = useRuntime();
  const overlay = useOverlay();
  const { runUndoableAction } = useActions();

  return useCallback(
    friend => {
      if (friend.lastContactAt === runtime.clock.getToday()) {
        overlay.showToast({
          text: `You've already caught up with ${friend.name} today`,
        });
        return;
      }
      runtime.platform.haptics.playSuccessFeedback();
      runUndoableAction(
        () => markCaughtUp(runtime, friend.id),
        `Caught up with ${friend.name}`,
      );
    },
    [overlay, runUndoableAction, runtime],
  );
}
