import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import HomeScreen from '../screens/HomeScreen';
import RemindersScreen from '../screens/RemindersScreen';
import SettingsScreen from '../screens/SettingsScreen';
import type { MainTabParams } from '../types/navigation';
import FloatingTabBar from './FloatingTabBar';

const Tabs = createBottomTabNavigator<MainTabParams>();

const renderTabBar = (props: BottomTabBarProps) => (
  <FloatingTabBar {...props} />
);

const MainTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Circle" component={HomeScreen} />
    <Tabs.Screen name="Reminders" component={RemindersScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
