import { useEffect, useLayoutEffect, useRef } from 'react';

import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';

import { useApplication } from '../context/applicationContext';
import { useOverlay } from '../context/overlayContext';
import { useObservable } from '../hooks/useObservable';
import { useInterfaceState, useInterfaceStore } from '../redux/store';
import type { RootStackParams } from '../types/navigation';

type RootNavigation = NavigationContainerRef<RootStackParams>;

/** Android reports the tap that starts the app twice, which must not open two profiles. */
function isFriendOnTop(navigation: RootNavigation, friendId: string): boolean {
  const state = navigation.getRootState();
  const { name, params = {} } = state?.routes[state.index] ?? {};
  return (
    name === 'Friend' && 'friendId' in params && params.friendId === friendId
  );
}

/** Unlocking leads to Home, unless that would interrupt an unsaved form or a transfer. */
export function useHomeAfterUnlock(navigation: RootNavigation): void {
  const overlay = useOverlay();
  const store = useInterfaceStore();
  const isLocked = useInterfaceState(state => state.lock.status === 'locked');
  const wasLockedRef = useRef(isLocked);

  useLayoutEffect(() => {
    if (
      wasLockedRef.current &&
      !isLocked &&
      store.getState().lock.unfinishedTaskCount === 0
    ) {
      overlay.closeAllOverlays();
      navigation.navigate('Main', { screen: 'Circle' }, { pop: true });
    }
    wasLockedRef.current = isLocked;
  }, [isLocked, navigation, overlay, store]);
}

/** Opens the friend of a tapped notification, or Reminders for a shared one, once unlocked. */
export function useNotificationRouting(
  navigation: RootNavigation,
  isReady: boolean,
): void {
  const { tappedNotification } = useApplication();
  const overlay = useOverlay();
  const store = useInterfaceStore();
  const notificationKey = useObservable(tappedNotification);
  const isUnlocked = useInterfaceState(
    state => state.lock.status === 'unlocked',
  );

  useEffect(() => {
    if (!notificationKey || !isReady || !isUnlocked) {
      return;
    }
    tappedNotification.setValue(null);
    if (store.getState().lock.unfinishedTaskCount === 0) {
      overlay.closeAllOverlays();
    }
    if (notificationKey.friendId === '') {
      navigation.navigate('Main', { screen: 'Reminders' }, { pop: true });
    } else if (!isFriendOnTop(navigation, notificationKey.friendId)) {
      navigation.dispatch(
        StackActions.push('Friend', { friendId: notificationKey.friendId }),
      );
    }
  }, [
    isReady,
    isUnlocked,
    navigation,
    notificationKey,
    overlay,
    store,
    tappedNotification,
  ]);
}
