import { View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  title: string;
  /** Overrides `title` as the accessible name. */
  label?: string;
  Icon?: LucideIcon;
  /** If given, the chip is a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

const Chip = ({ title, label, Icon, isSelected, onPress }: ChipProps) => {
  const styles = useStyles();
  const theme = useTheme();
  const isRadio = isSelected !== undefined;
  const color = isSelected ? theme.page : theme.text;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.target, isRadio && styles.stretched]}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {Icon && <Icon size={15} color={color} />}
        <AppText size={13} font="bold" style={{ color }}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
};

export default Chip;

const useStyles = createStylesHook(theme => ({
  target: { justifyContent: 'center', paddingVertical: 4 },

  stretched: { flexGrow: 1 },

  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 9,
    borderRadius: 99,
    backgroundColor: theme.control,
  },

  selectedPill: { backgroundColor: theme.text },
}));
