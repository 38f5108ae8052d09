import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

export interface OptionRowProps {
  title: string;
  hint?: string;
  Icon?: LucideIcon;
  isDestructive?: boolean;
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
  role?: Role;
  isChecked?: boolean;
  /** Without it the row is disabled. */
  onPress?(): void;
}

const OptionRow = ({
  title,
  hint,
  Icon,
  isDestructive = false,
  trailing,
  role,
  isChecked,
  onPress,
}: OptionRowProps) => {
  const theme = useTheme();
  const tone = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={!onPress}
      style={styles.row}
      onPress={() => onPress?.()}
    >
      {Icon && <Icon size={22} color={theme[tone]} />}
      <View style={styles.lines}>
        <AppText
          size={16}
          tone={tone}
          font={isDestructive ? 'bold' : 'regular'}
        >
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText size={13} tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      {trailing === undefined ? (
        <ChevronRight size={20} color={theme.muted} />
      ) : (
        trailing
      )}
    </Touchable>
  );
};

export default OptionRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingVertical: 8,
  },

  lines: { flex: 1 },
});
