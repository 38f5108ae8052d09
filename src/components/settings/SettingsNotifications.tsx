import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { useNotificationSummary } from '../../hooks/useNotificationSummary';
import OptionRow from '../OptionRow';

const SettingsNotifications = () => {
  const navigation = useNavigation();
  const summary = useNotificationSummary();
  return (
    <OptionRow
      title="Notifications"
      hint={summary}
      Icon={Bell}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
};

export default SettingsNotifications;
