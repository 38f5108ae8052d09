import { useEffect, useRef } from 'react';

import { useRuntime } from '../context/runtimeContext';
import { readDeviceState, updateDeviceState } from '../services/settings';
import { useActions } from './useActions';

/**
 * Returns a function that stores text for quick capture, in case the process ends. Closing the form
 * removes that text. An earlier draft is preserved unless the form `containsEarlierDraft`.
 */
export function useCaptureDraft({
  containsEarlierDraft,
}: {
  containsEarlierDraft: boolean;
}): (text: string) => Promise<void> {
  const runtime = useRuntime();
  const { runAction } = useActions();
  const earlierDraftRef = useRef(containsEarlierDraft ? '' : null);

  useEffect(
    () => () => {
      const captureDraft = earlierDraftRef.current;
      // Android also unmounts screens in the background, which must keep the text.
      if (
        captureDraft !== null &&
        runtime.platform.lifecycle.getState() === 'active'
      ) {
        runAction(() => updateDeviceState(runtime, { captureDraft }));
      }
    },
    [runAction, runtime],
  );

  return async text => {
    earlierDraftRef.current ??= (await readDeviceState(runtime)).captureDraft;
    await updateDeviceState(runtime, {
      captureDraft: `${earlierDraftRef.current}\n\n${text}`.trim(),
    });
  };
}
