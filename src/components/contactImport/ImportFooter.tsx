import { useState } from 'react';
import { View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../constants/layout';
import { RELATIONSHIPS, RHYTHMS } from '../../constants/recordOptions';
import { createStylesHook } from '../../hooks/createStylesHook';
import type { ImportChoices } from '../../hooks/useCandidateImport';
import { useDialogs } from '../../hooks/useDialogs';
import { capitalizeText, formatPeopleCount } from '../../rules/text';
import Button from '../Button';
import ChoiceField from '../form/ChoiceField';

interface ImportFooterProps {
  selectedCount: number;
  onImport(choices: ImportChoices): void;
}

const CHOICE_FIELDS = [
  { name: 'relationship', label: 'Relationship', options: RELATIONSHIPS },
  { name: 'rhythm', label: 'Rhythm', options: RHYTHMS },
] as const;

const ImportFooter = ({ selectedCount, onImport }: ImportFooterProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { chooseOption } = useDialogs();
  const [choices, setChoices] = useState<ImportChoices>({
    relationship: 'friend',
    rhythm: 'none',
  });

  const handleFieldPress = async ({
    name,
    label,
    options,
  }: (typeof CHOICE_FIELDS)[number]): Promise<void> => {
    const chosenValue = await chooseOption(
      label,
      options.map(value => ({
        value,
        title: capitalizeText(value),
        isSelected: value === choices[name],
      })),
    );
    setChoices({ ...choices, [name]: chosenValue ?? choices[name] });
  };

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
      <View style={styles.fields}>
        {CHOICE_FIELDS.map(field => (
          <ChoiceField
            key={field.name}
            label={field.label}
            valueText={capitalizeText(choices[field.name])}
            style={styles.field}
            onPress={() => handleFieldPress(field)}
          />
        ))}
      </View>
      {selectedCount > 0 ? (
        <Button
          title={`Add ${formatPeopleCount(selectedCount)}`}
          onPress={() => onImport(choices)}
        />
      ) : (
        <Button title="Choose who to add" />
      )}
    </View>
  );
};

export default ImportFooter;

const useStyles = createStylesHook(theme => ({
  footer: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: theme.control,
    backgroundColor: theme.page,
  },

  fields: { flexDirection: 'row', gap: 8 },

  field: { flex: 1 },
}));
