import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';

import { useOverlay } from '../../context/overlayContext';
import { useRuntime } from '../../context/runtimeContext';
import { useActions } from '../../hooks/useActions';
import { useDialogs } from '../../hooks/useDialogs';
import { setSearchText } from '../../redux/searchSlice';
import { useInterfaceDispatch } from '../../redux/store';
import { eraseAllData } from '../../services/eraseData';
import OptionRow from '../OptionRow';

const SettingsErase = () => {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const dispatch = useInterfaceDispatch();
  const overlay = useOverlay();
  const { confirmErasure, runWithProgress } = useDialogs();
  const { runAction } = useActions();

  const handlePress = (): Promise<void> =>
    runAction(async () => {
      const isConfirmed = await confirmErasure({
        title: 'Delete all data?',
        message:
          "Every person, note, photo and setting on this phone will be gone for good. Backups you've exported are not affected.",
        confirmLabel: 'Delete everything',
      });
      if (isConfirmed) {
        await runWithProgress('Deleting everything', () =>
          eraseAllData(runtime),
        );
        dispatch(setSearchText(''));
        overlay.hideToast();
        navigation.navigate('Main', { screen: 'Circle' });
      }
    }, 'Nothing was deleted. Please try again.');

  return (
    <OptionRow
      title="Delete all data"
      Icon={Trash}
      isDestructive
      trailing={null}
      onPress={handlePress}
    />
  );
};

export default SettingsErase;
