import { useEffect } from 'react';

import { usePlatform } from '../context/applicationContext';

/** Consumes Android's back button while the component is mounted. */
export function useBackButton(onPress?: () => void): void {
  const { lifecycle } = usePlatform();
  useEffect(
    () =>
      lifecycle.subscribeToBackButton(() => {
        onPress?.();
        return true;
      }),
    [lifecycle, onPress],
  );
}
