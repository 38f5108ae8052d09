import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useRuntime } from '../../context/runtimeContext';
import { useActions } from '../../hooks/useActions';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { useTheme } from '../../hooks/useTheme';
import { isAllergy } from '../../rules/dossier';
import { deleteDossierEntry, moveDossierEntry } from '../../services/dossier';
import type { DossierEntry } from '../../types/records';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

interface DossierEntryRowProps {
  entry: DossierEntry;
  canMoveUp: boolean;
  canMoveDown: boolean;
}

const DossierEntryRow = ({
  entry,
  canMoveUp,
  canMoveDown,
}: DossierEntryRowProps) => {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const theme = useTheme();
  const { runAction } = useActions();
  const { chooseOption } = useDialogs();
  const confirmDeletion = useRecordDeletion('detail', deleteDossierEntry);

  const handleEdit = () =>
    navigation.navigate('DossierForm', {
      friendId: entry.friendId,
      record: entry,
    });
  const handleMove = (offset: -1 | 1) =>
    runAction(() => moveDossierEntry(runtime, entry, offset));
  const handleMorePress = async (): Promise<void> => {
    const options = [
      { title: 'Edit', Icon: Pencil, value: handleEdit },
      canMoveUp && {
        title: 'Move up',
        Icon: ArrowUp,
        value: () => handleMove(-1),
      },
      canMoveDown && {
        title: 'Move down',
        Icon: ArrowDown,
        value: () => handleMove(1),
      },
      {
        title: 'Delete',
        Icon: Trash,
        isDestructive: true,
        value: () => confirmDeletion(entry),
      },
    ];
    const runChoice = await chooseOption(
      entry.key || 'Detail',
      options.filter(option => option !== false),
    );
    runChoice?.();
  };

  return (
    <View style={styles.row}>
      <Touchable style={styles.entry} onPress={handleEdit}>
        <AppText size={14} tone="muted" style={styles.key}>
          {entry.key}
        </AppText>
        <View style={styles.valueLine}>
          {isAllergy(entry) && <TriangleAlert size={16} color={theme.danger} />}
          <AppText
            font="bold"
            tone={isAllergy(entry) ? 'danger' : 'text'}
            style={styles.value}
          >
            {entry.value}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label={`More actions for ${entry.key}`}
        Icon={Ellipsis}
        size={20}
        tone="muted"
        onPress={handleMorePress}
      />
    </View>
  );
};

export default DossierEntryRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -10 },

  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingVertical: 4,
  },

  key: { minWidth: '31%', maxWidth: '100%' },

  valueLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },

  value: { flexShrink: 1 },
});
