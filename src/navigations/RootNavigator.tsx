import { useMemo, useState } from 'react';

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../hooks/useTheme';
import CatchUpFormScreen from '../screens/CatchUpFormScreen';
import ContactImportScreen from '../screens/ContactImportScreen';
import DateFormScreen from '../screens/DateFormScreen';
import DossierFormScreen from '../screens/DossierFormScreen';
import DueNowScreen from '../screens/DueNowScreen';
import ExportScreen from '../screens/ExportScreen';
import FriendFormScreen from '../screens/FriendFormScreen';
import FriendScreen from '../screens/FriendScreen';
import GiftFormScreen from '../screens/GiftFormScreen';
import NoteFormScreen from '../screens/NoteFormScreen';
import NotificationSettingsScreen from '../screens/NotificationSettingsScreen';
import NudgeFormScreen from '../screens/NudgeFormScreen';
import PhotoFormScreen from '../screens/PhotoFormScreen';
import QuickCaptureScreen from '../screens/QuickCaptureScreen';
import type { RootStackParams } from '../types/navigation';
import MainTabs from './MainTabs';
import { useHomeAfterUnlock, useNotificationRouting } from './rootRouting';

const Stack = createNativeStackNavigator<RootStackParams>();

// No screen is presented modally, because a native modal would draw above the lock cover.
const RootNavigator = () => {
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const { isDark, page } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [isDark, page],
  );

  useHomeAfterUnlock(navigationRef);
  useNotificationRouting(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="DueNow" component={DueNowScreen} />
        <Stack.Screen name="Friend" component={FriendScreen} />
        <Stack.Screen name="FriendForm" component={FriendFormScreen} />
        <Stack.Screen name="CatchUpForm" component={CatchUpFormScreen} />
        <Stack.Screen name="NoteForm" component={NoteFormScreen} />
        <Stack.Screen name="PhotoForm" component={PhotoFormScreen} />
        <Stack.Screen name="DossierForm" component={DossierFormScreen} />
        <Stack.Screen name="GiftForm" component={GiftFormScreen} />
        <Stack.Screen name="DateForm" component={DateFormScreen} />
        <Stack.Screen name="NudgeForm" component={NudgeFormScreen} />
        <Stack.Screen name="QuickCapture" component={QuickCaptureScreen} />
        <Stack.Screen name="ContactImport" component={ContactImportScreen} />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
        />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
