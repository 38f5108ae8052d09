import Heart from 'lucide-react-native/icons/heart';

import EmptyState from '../components/EmptyState';
import DueRow from '../components/home/DueRow';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenList from '../components/ScreenList';
import { useDueReminders } from '../hooks/useDueReminders';
import { useTapCooldown } from '../hooks/useTapCooldown';
import { getReminderKey } from '../rules/reminders/reminderList';

const DueNowScreen = () => {
  const reminders = useDueReminders();
  const cooldown = useTapCooldown();
  return (
    <Screen>
      <ScreenHeader title="Due now" />
      <ScreenList
        data={reminders}
        keyExtractor={getReminderKey}
        renderItem={({ item }) => (
          <DueRow reminder={item} cooldown={cooldown} />
        )}
        ListEmptyComponent={
          <EmptyState
            Icon={Heart}
            title="All caught up"
            message="Nobody is due right now."
          />
        }
      />
    </Screen>
  );
};

export default DueNowScreen;
