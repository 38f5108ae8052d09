import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** A control ignores taps while `isCoolingDown`, so that a double tap acts once. */
export function useTapCooldown({ startsOnMount = false } = {}) {
  const [isCoolingDown, setIsCoolingDown] = useState(startsOnMount);

  useEffect(() => {
    const timer = isCoolingDown
      ? setTimeout(() => setIsCoolingDown(false), DOUBLE_TAP_INTERVAL_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}

export type TapCooldown = ReturnType<typeof useTapCooldown>;
