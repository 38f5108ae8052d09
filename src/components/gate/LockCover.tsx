import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { useRuntime } from '../../context/runtimeContext';
import { useBusyGuard } from '../../hooks/useBusyGuard';
import { useLifecycleListener } from '../../hooks/useLifecycleListener';
import type { AuthenticationResult } from '../../platform/biometrics';
import { unlockApp } from '../../redux/lockSlice';
import { useInterfaceDispatch, useInterfaceState } from '../../redux/store';
import { authenticateOwner } from '../../services/lock';
import Button from '../Button';
import GateLayout from './GateLayout';

const LockCover = () => {
  const runtime = useRuntime();
  const dispatch = useInterfaceDispatch();
  const { lifecycle } = runtime.platform;
  const hasUnfinishedTask = useInterfaceState(
    state => state.lock.unfinishedTaskCount > 0,
  );
  const { runGuarded } = useBusyGuard();
  const [result, setResult] = useState<AuthenticationResult | null>(null);
  // After "Lock now", an automatic face scan would unlock the app again at once.
  const shouldPromptRef = useRef(
    !useInterfaceState(state => state.lock.wasLockedManually),
  );

  const handleUnlock = (): Promise<void> =>
    runGuarded(async () => {
      const promptResult = await authenticateOwner(
        runtime,
        'Unlock Dearfolk',
      ).catch(() => 'failure' as const);
      setResult(promptResult);
      if (promptResult === 'success') {
        dispatch(unlockApp());
      }
    });

  // The system refuses a prompt until the app is active.
  const promptOnceWhenActive = (): void => {
    if (shouldPromptRef.current && lifecycle.getState() === 'active') {
      shouldPromptRef.current = false;
      handleUnlock();
    }
  };
  useEffect(promptOnceWhenActive);
  useLifecycleListener(promptOnceWhenActive);

  // Neither the keyboard nor the back button may reach the screens beneath.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(
    () =>
      lifecycle.subscribeToBackButton(() => {
        // Leaving would unmount a half-written form.
        if (!hasUnfinishedTask) {
          lifecycle.leaveApp();
        }
        return true;
      }),
    [hasUnfinishedTask, lifecycle],
  );

  if (result === 'noPasscode') {
    return (
      <GateLayout
        Icon={LockOpen}
        message="This phone has no passcode, so the lock is now off. Set a passcode, then turn the lock on again in Settings."
      >
        <Button title="Continue" onPress={() => dispatch(unlockApp())} />
      </GateLayout>
    );
  }
  return (
    <GateLayout
      Icon={Lock}
      message="Your circle is locked."
      error={result === 'failure' ? "That didn't match." : null}
    >
      <Button
        title={result === null ? 'Unlock' : 'Try again'}
        onPress={handleUnlock}
      />
    </GateLayout>
  );
};

export default LockCover;
