import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { useFriend } from '../../context/friendContext';
import { DOSSIER_SECTION_INFO } from '../../data/dossierSections';
import type { DossierEntry, DossierSection } from '../../types/records';
import Card from '../Card';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import IconLine from '../IconLine';
import DossierEntryRow from './DossierEntryRow';

interface DossierSectionCardProps {
  section: DossierSection;
  entries: DossierEntry[];
}

const DossierSectionCard = ({ section, entries }: DossierSectionCardProps) => {
  const navigation = useNavigation();
  const friendId = useFriend().id;
  const { title, Icon, presetKeys } = DOSSIER_SECTION_INFO[section];
  const unusedPresetKeys = presetKeys.filter(
    presetKey =>
      !entries.some(({ key }) => key.toLowerCase() === presetKey.toLowerCase()),
  );
  const handleAdd = (presetKey?: string) =>
    navigation.navigate('DossierForm', { friendId, section, presetKey });

  return (
    <Card style={styles.card}>
      <IconLine
        Icon={Icon}
        iconTone="accent"
        role="heading"
        size={16}
        font="bold"
      >
        {title}
      </IconLine>
      {entries.map((entry, index) => (
        <DossierEntryRow
          key={entry.id}
          entry={entry}
          canMoveUp={index > 0}
          canMoveDown={index < entries.length - 1}
        />
      ))}
      <ChipRow>
        {unusedPresetKeys.map(presetKey => (
          <Chip
            key={presetKey}
            title={presetKey}
            label={`Add ${presetKey}`}
            Icon={Plus}
            onPress={() => handleAdd(presetKey)}
          />
        ))}
        <Chip
          title="Other"
          label={`Add other to ${title}`}
          Icon={Plus}
          onPress={() => handleAdd()}
        />
      </ChipRow>
    </Card>
  );
};

export default DossierSectionCard;

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 8 },
});
