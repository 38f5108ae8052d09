import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import { useFieldStyles } from './fieldStyles';

interface ChoiceFieldProps {
  label: string;
  valueText: string | null;
  error?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** Without it the value cannot be cleared. */
  onClear?(): void;
}

/** A field whose value is chosen in a sheet or a picker. */
const ChoiceField = ({
  label,
  valueText,
  error,
  style,
  onPress,
  onClear,
}: ChoiceFieldProps) => {
  const fieldStyles = useFieldStyles();
  const theme = useTheme();
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <View style={[fieldStyles.container, style]}>
      <View
        style={[
          fieldStyles.box,
          styles.row,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <Touchable
          aria-label={valueText === null ? label : `${label}: ${valueText}`}
          style={styles.pressableArea}
          onPress={onPress}
        >
          <AppText size={13} tone="muted" style={fieldStyles.label}>
            {label}
          </AppText>
          <AppText style={fieldStyles.value}>{valueText ?? ' '}</AppText>
          {!isClearable && (
            <View style={styles.chevron}>
              <ChevronDown size={16} color={theme.muted} />
            </View>
          )}
        </Touchable>
        {isClearable && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            Icon={X}
            size={18}
            tone="muted"
            onPress={onClear}
          />
        )}
      </View>
      <ErrorText message={error} />
    </View>
  );
};

export default ChoiceField;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },

  pressableArea: { flex: 1 },

  chevron: { position: 'absolute', top: 9, right: 12 },
});
