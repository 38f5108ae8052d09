import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/applicationContext';
import { useLifecycleListener } from '../../hooks/useLifecycleListener';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { coverApp, resumeApp } from '../../redux/lockSlice';
import { useInterfaceDispatch, useInterfaceState } from '../../redux/store';
import { applyTheme } from '../../redux/themeSlice';
import { settingsQuery } from '../../services/settings';
import Screen from '../Screen';
import LockCover from './LockCover';

/** Covers `children` instead of unmounting them, so that a half-written form survives the lock. */
const LockGate = ({ children }: PropsWithChildren) => {
  const { lifecycle, systemClock } = usePlatform();
  const dispatch = useInterfaceDispatch();
  const status = useInterfaceState(state => state.lock.status);
  const hasBeenUnlocked = useInterfaceState(
    state => state.lock.hasBeenUnlocked,
  );
  const { lockEnabled, themeId } = useLiveQuery(settingsQuery) ?? {};
  const isHidden = status !== 'unlocked';

  useEffect(() => {
    if (themeId) {
      dispatch(applyTheme(themeId));
    }
  }, [dispatch, themeId]);

  // A prompt can succeed after the app has left the foreground, and that absence counts too.
  useEffect(() => {
    if (lockEnabled && !isHidden && lifecycle.getState() === 'background') {
      dispatch(coverApp(systemClock.getEpochMs()));
    }
  }, [dispatch, isHidden, lifecycle, lockEnabled, systemClock]);

  // `inactive` does not count, because the biometric prompt itself causes it.
  useLifecycleListener(state => {
    if (state === 'background' && lockEnabled !== false) {
      dispatch(coverApp(systemClock.getEpochMs()));
    } else if (state === 'active') {
      dispatch(resumeApp(systemClock.getEpochMs()));
    }
  });

  return (
    <>
      <View
        testID="private-content"
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hiddenContent]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {status === 'locked' ? <LockCover /> : <Screen />}
        </View>
      )}
    </>
  );
};

export default LockGate;

const styles = StyleSheet.create({
  content: { flex: 1 },

  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
