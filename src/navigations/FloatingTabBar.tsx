import { View } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Settings from 'lucide-react-native/icons/settings';

import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { FIXED_COLORS } from '../data/palettes';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';

const TAB_ICONS: Record<string, LucideIcon> = {
  Circle: HeartHandshake,
  Reminders: Bell,
  Settings,
};

const FloatingTabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom: Math.max(insets.bottom + 6, 20) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const Icon = TAB_ICONS[name];
        const isActive = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            style={[styles.tab, isActive && styles.activeTab]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon
              size={23}
              strokeWidth={2.2}
              color={isActive ? theme.page : theme.muted}
            />
            {isActive && (
              <AppText
                size={14}
                font="bold"
                maxFontSizeMultiplier={1.3}
                style={styles.activeTitle}
              >
                {name}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

export default FloatingTabBar;

const useStyles = createStylesHook(theme => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    padding: 4,
    borderRadius: 40,
    borderWidth: 1,
    borderColor: theme.control,
    backgroundColor: theme.surface,
    boxShadow: `0 8px 18px ${FIXED_COLORS.shadow}`,
  },

  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 66,
    minHeight: 47,
    paddingHorizontal: 14,
    borderRadius: 24,
  },

  activeTab: { backgroundColor: theme.text },

  activeTitle: { color: theme.page },
}));
