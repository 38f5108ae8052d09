import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useInterfaceStore } from '../redux/store';

/** Has screen readers speak `text`, unless the app is locked. */
export function useAnnouncement(text: string): void {
  const store = useInterfaceStore();
  useEffect(() => {
    if (store.getState().lock.status === 'unlocked') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [store, text]);
}
