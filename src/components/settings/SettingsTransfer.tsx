import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';

import { useRuntime } from '../../context/runtimeContext';
import { useToday } from '../../context/TodayProvider';
import { useBackupImport } from '../../hooks/useBackupImport';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { formatLongDay } from '../../rules/dateFormat';
import { settingsQuery } from '../../services/settings';
import OptionRow from '../OptionRow';

const SettingsTransfer = () => {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const today = useToday();
  const startImport = useBackupImport();
  const lastBackupAt = useLiveQuery(settingsQuery)?.lastBackupAt;
  const exportHint = lastBackupAt
    ? `Last export ${formatLongDay(clock.toLocalDay(lastBackupAt), today)}`
    : 'Keep a copy of your circle';

  return (
    <>
      <OptionRow
        title="Export a backup"
        hint={exportHint}
        Icon={Upload}
        onPress={() => navigation.navigate('Export')}
      />
      <OptionRow
        title="Import a backup"
        Icon={Download}
        onPress={startImport}
      />
      <OptionRow
        title="Add people from contacts"
        Icon={BookUser}
        onPress={() => navigation.navigate('ContactImport')}
      />
    </>
  );
};

export default SettingsTransfer;
