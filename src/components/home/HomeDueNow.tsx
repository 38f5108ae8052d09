import { useNavigation } from '@react-navigation/native';

import { useDueReminders } from '../../hooks/useDueReminders';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import { getReminderKey } from '../../rules/reminders/reminderList';
import SectionTitle from '../SectionTitle';
import DueRow from './DueRow';

const VISIBLE_ROW_COUNT = 5;

const HomeDueNow = () => {
  const navigation = useNavigation();
  const reminders = useDueReminders();
  const cooldown = useTapCooldown();
  const showAllAction = {
    title: 'Show all',
    onPress: () => navigation.navigate('DueNow'),
  };

  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Due now"
        count={reminders.length}
        action={
          reminders.length > VISIBLE_ROW_COUNT ? showAllAction : undefined
        }
      />
      {reminders.slice(0, VISIBLE_ROW_COUNT).map(reminder => (
        <DueRow
          key={getReminderKey(reminder)}
          reminder={reminder}
          cooldown={cooldown}
        />
      ))}
    </>
  );
};

export default HomeDueNow;
