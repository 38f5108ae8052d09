import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** For buttons that stay on screen after acting: they ignore taps while `isCoolingDown`. */
export function useTapCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    const timer = isCoolingDown
      ? setTimeout(() => setIsCoolingDown(false), DOUBLE_TAP_INTERVAL_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}

export type TapCooldown = ReturnType<typeof useTapCooldown>;
