import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';

export interface ListRowProps {
  title: string;
  /** Text, or nested `AppText` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Shown at the end of the pressable area. */
  badge?: ReactNode;
  /** A separate control after the pressable area. */
  action?: ReactNode;
  role?: Role;
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const ListRow = ({
  title,
  subtitle,
  leading,
  badge,
  action,
  role,
  isChecked,
  style,
  onPress,
}: ListRowProps) => (
  <View style={[styles.row, style]}>
    <Touchable
      role={role}
      aria-checked={isChecked}
      style={styles.pressableArea}
      onPress={onPress}
    >
      {leading}
      <View style={styles.lines}>
        <AppText size={16} font="bold" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size={14} tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {badge}
    </Touchable>
    {action}
  </View>
);

export default ListRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },

  pressableArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },

  lines: { flex: 1 },
});
