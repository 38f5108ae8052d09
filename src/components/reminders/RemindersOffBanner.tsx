import BellOff from 'lucide-react-native/icons/bell-off';

import { useRuntime } from '../../context/runtimeContext';
import { useActions } from '../../hooks/useActions';
import { useObservable } from '../../hooks/useObservable';
import { SETTINGS_FAILURE_MESSAGE } from '../../hooks/useSystemSettings';
import NoticeCard from '../NoticeCard';

const RemindersOffBanner = () => {
  const { reminderQueue } = useRuntime();
  const { runAction } = useActions();
  const { permission, hasFailed } = useObservable(reminderQueue.status);

  if (permission !== null && permission !== 'granted') {
    return (
      <NoticeCard
        Icon={BellOff}
        text="Reminders are off — enable in Settings"
        onPress={() =>
          runAction(
            () => reminderQueue.enableNotifications(),
            SETTINGS_FAILURE_MESSAGE,
          )
        }
      />
    );
  }
  return hasFailed ? (
    <NoticeCard
      Icon={BellOff}
      text="Some reminders couldn't be scheduled. Tap to try again."
      onPress={() => reminderQueue.topUpNow()}
    />
  ) : null;
};

export default RemindersOffBanner;
