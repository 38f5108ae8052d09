import RemindersList from '../components/reminders/RemindersList';
import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

const RemindersScreen = () => (
  <Screen>
    <TabHeader title="Reminders" />
    <RemindersList />
  </Screen>
);

export default RemindersScreen;
