import { useEffect, useState } from 'react';

import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';

import { useRuntime } from '../../context/runtimeContext';
import { useActions } from '../../hooks/useActions';
import { useBusyGuard } from '../../hooks/useBusyGuard';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { lockAppManually } from '../../redux/lockSlice';
import { useInterfaceDispatch } from '../../redux/store';
import { setLockEnabled } from '../../services/lock';
import { settingsQuery } from '../../services/settings';
import OptionRow from '../OptionRow';
import ToggleRow from '../ToggleRow';

const SettingsLock = () => {
  const runtime = useRuntime();
  const dispatch = useInterfaceDispatch();
  const { runAction } = useActions();
  const { runGuarded } = useBusyGuard();
  const lockEnabled = useLiveQuery(settingsQuery)?.lockEnabled ?? false;
  const [isEnrolled, setIsEnrolled] = useState(true);
  const { biometrics, lifecycle } = runtime.platform;

  useEffect(() => {
    const checkEnrolment = (): void => {
      biometrics
        .hasEnrolledBiometrics()
        .then(setIsEnrolled, () => setIsEnrolled(false));
    };
    checkEnrolment();
    return lifecycle.subscribe(checkEnrolment);
  }, [biometrics, lifecycle]);

  // A lock that is on can still be turned off with the passcode.
  const canToggle = isEnrolled || lockEnabled;
  const handleToggle = (isOn: boolean) =>
    runGuarded(() => runAction(() => setLockEnabled(runtime, isOn)));

  return (
    <>
      <ToggleRow
        title="Biometric lock"
        hint={
          canToggle
            ? 'Locks after a minute away'
            : "No biometrics are enrolled. Add a face or fingerprint in your phone's settings first."
        }
        Icon={Lock}
        isOn={lockEnabled}
        onChange={canToggle ? handleToggle : undefined}
      />
      {lockEnabled && (
        <OptionRow
          title="Lock now"
          Icon={KeyRound}
          trailing={null}
          onPress={() => dispatch(lockAppManually())}
        />
      )}
    </>
  );
};

export default SettingsLock;
