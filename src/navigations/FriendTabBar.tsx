import { ScrollView, View } from 'react-native';

import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { FRIEND_TAB_ICONS, FRIEND_TAB_NAMES } from '../data/friendTabs';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';
import type { FriendTabName } from '../types/navigation';

interface FriendTabBarProps {
  activeTab: FriendTabName;
  onSelectTab(tab: FriendTabName): void;
}

/** Scrolls sideways when large text makes the six tabs wider than the screen. */
const FriendTabBar = ({ activeTab, onSelectTab }: FriendTabBarProps) => {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.bar}>
      <ScrollView
        role="tablist"
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {FRIEND_TAB_NAMES.map(tab => {
          const Icon = FRIEND_TAB_ICONS[tab];
          const isActive = tab === activeTab;
          const tone = isActive ? 'text' : 'muted';
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => onSelectTab(tab)}
            >
              <Icon size={21} color={theme[tone]} />
              <AppText
                size={11}
                tone={tone}
                font={isActive ? 'bold' : 'regular'}
                maxFontSizeMultiplier={1.6}
              >
                {tab}
              </AppText>
              {isActive && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

export default FriendTabBar;

const useStyles = createStylesHook(theme => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: theme.control,
    backgroundColor: theme.page,
  },

  tabs: { flexGrow: 1 },

  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: 54,
    paddingHorizontal: 4,
  },

  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: theme.text,
  },
}));
