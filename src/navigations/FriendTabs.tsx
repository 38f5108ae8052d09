import type { PropsWithChildren } from 'react';

import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import FriendHeader from '../components/friend/FriendHeader';
import ThemeBackground from '../components/ThemeBackground';
import { FRIEND_TAB_NAMES } from '../data/friendTabs';
import type { FriendCounts } from '../database/tables/friends';
import DatesScreen from '../screens/friend/DatesScreen';
import DossierScreen from '../screens/friend/DossierScreen';
import GiftsScreen from '../screens/friend/GiftsScreen';
import NotesScreen from '../screens/friend/NotesScreen';
import OverviewScreen from '../screens/friend/OverviewScreen';
import ScrapbookScreen from '../screens/friend/ScrapbookScreen';
import type { FriendTabName, FriendTabParams } from '../types/navigation';
import FriendTabBar from './FriendTabBar';

interface FriendTabsProps {
  counts: FriendCounts;
  initialTab?: FriendTabName;
}

const Tabs = createBottomTabNavigator<FriendTabParams>();

const SCREEN_OPTIONS = { headerShown: false, tabBarPosition: 'top' } as const;

const renderTabPage = ({ children }: PropsWithChildren) => (
  <>
    <ThemeBackground />
    {children}
  </>
);

const FriendTabs = ({ counts, initialTab }: FriendTabsProps) => {
  // The profile header is part of the tab bar because its main button follows the active tab.
  const renderTabBar = ({ state, navigation }: BottomTabBarProps) => {
    const tabProps = {
      activeTab: FRIEND_TAB_NAMES[state.index],
      onSelectTab: (tab: FriendTabName) => navigation.navigate(tab),
    };
    return (
      <>
        <FriendHeader counts={counts} {...tabProps} />
        <FriendTabBar {...tabProps} />
      </>
    );
  };

  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderTabPage}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Scrapbook" component={ScrapbookScreen} />
      <Tabs.Screen name="Dossier" component={DossierScreen} />
      <Tabs.Screen name="Gifts" component={GiftsScreen} />
      <Tabs.Screen name="Dates" component={DatesScreen} />
    </Tabs.Navigator>
  );
};

export default FriendTabs;
