import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { TextTone } from '../data/themes';
import { useTheme } from '../hooks/useTheme';
import Touchable from './Touchable';

interface IconButtonProps {
  label: string;
  Icon: LucideIcon;
  size?: number;
  tone?: TextTone;
  style?: StyleProp<ViewStyle>;
  /** Without it the button is disabled. */
  onPress?(): void;
}

const IconButton = ({
  label,
  Icon,
  size = 26,
  tone = 'text',
  style,
  onPress,
}: IconButtonProps) => {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      style={[styles.button, !onPress && styles.disabled, style]}
      onPress={() => onPress?.()}
    >
      <Icon size={size} color={theme[tone]} />
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },

  disabled: { opacity: 0.3 },
});
