import { useEffect } from 'react';

import { usePlatform } from '../context/applicationContext';
import { useInterfaceStore } from '../redux/store';

/** Consumes Android's back button while the component is mounted and not beneath the lock cover. */
export function useBackButton(onPress?: () => void): void {
  const { lifecycle } = usePlatform();
  const store = useInterfaceStore();
  useEffect(
    () =>
      lifecycle.subscribeToBackButton(() => {
        const { hasBeenUnlocked, status } = store.getState().lock;
        if (hasBeenUnlocked && status === 'locked') {
          return false;
        }
        onPress?.();
        return true;
      }),
    [lifecycle, onPress, store],
  );
}
