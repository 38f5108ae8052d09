import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { Theme } from '../data/themes';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'destructive'
  | 'link'
  | 'destructiveLink';

interface ButtonProps {
  title: string;
  /** Overrides `title` as the accessible name. */
  label?: string;
  variant?: ButtonVariant;
  Icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
  /** Disables the button briefly, without dimming it. */
  isCoolingDown?: boolean;
  /** Without it the button is disabled. */
  onPress?(): void;
}

function getButtonColors(
  variant: ButtonVariant,
  theme: Theme,
): { backgroundColor?: string; color: string } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: theme.accent, color: theme.onAccent };
    case 'secondary':
      return { backgroundColor: theme.control, color: theme.text };
    case 'destructive':
      return { backgroundColor: theme.danger, color: theme.page };
    case 'link':
      return { color: theme.accent };
    case 'destructiveLink':
      return { color: theme.danger };
  }
}

const Button = ({
  title,
  label,
  variant = 'primary',
  Icon,
  style,
  isCoolingDown = false,
  onPress,
}: ButtonProps) => {
  const { backgroundColor, color } = getButtonColors(variant, useTheme());
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress || isCoolingDown}
      style={[
        styles.button,
        { backgroundColor },
        !onPress && styles.disabled,
        style,
      ]}
      onPress={() => onPress?.()}
    >
      {Icon && <Icon size={18} strokeWidth={2.3} color={color} />}
      <AppText font="bold" isCentered style={[styles.title, { color }]}>
        {title}
      </AppText>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 10,
  },

  disabled: { opacity: 0.5 },

  title: { flexShrink: 1 },
});
