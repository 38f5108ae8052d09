import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';

import { useRuntime } from '../../context/runtimeContext';
import { useToday } from '../../context/TodayProvider';
import { useActions } from '../../hooks/useActions';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { isExportOverdue } from '../../rules/backup/exportReminder';
import { deviceStateQuery, updateDeviceState } from '../../services/settings';
import NoticeCard from '../NoticeCard';

const HomeExportCard = () => {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const today = useToday();
  const { runAction } = useActions();
  const deviceState = useLiveQuery(deviceStateQuery);

  if (!deviceState || !isExportOverdue(deviceState, today)) {
    return null;
  }
  return (
    <NoticeCard
      Icon={Upload}
      text="Your latest memories are only on this phone. Export a backup to keep them safe."
      onPress={() => navigation.navigate('Export')}
      onDismiss={() =>
        runAction(() =>
          updateDeviceState(runtime, { backupCardDismissedOn: today }),
        )
      }
    />
  );
};

export default HomeExportCard;
