import { useRef, useState } from 'react';

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialogs } from './useDialogs';
import { useUnfinishedTask } from './useUnfinishedTask';

/** Asks before a screen with unsaved changes closes. Returns the function that disables the guard. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { showMessage } = useDialogs();
  const isDisabledRef = useRef(false);

  // A note that was saved automatically is still being written.
  const [hasBeenEdited, setHasBeenEdited] = useState(false);
  if (hasUnsavedChanges && !hasBeenEdited) {
    setHasBeenEdited(true);
  }
  useUnfinishedTask(hasBeenEdited);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      isDisabledRef.current ||
      (await showMessage({
        title: 'Discard your changes?',
        message: "Your latest changes haven't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}
