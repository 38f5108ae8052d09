import { useRef, useState } from 'react';

/** `runGuarded` ignores a call while an earlier one is still running, so a double tap acts once. */
export function useBusyGuard() {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that follows `setIsBusy`.
  const isBusyRef = useRef(false);

  async function runGuarded(task: () => Promise<unknown>): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await task();
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runGuarded };
}
