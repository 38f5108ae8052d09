import { useContext, useMemo } from 'react';

import { NavigationRouteContext } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CONTENT_BOTTOM_SPACE,
  GUTTER,
  TAB_BAR_CLEARANCE,
} from '../constants/layout';

const TAB_BAR_ROUTE_NAMES = ['Circle', 'Reminders', 'Settings'];

/** Returns the padding that keeps scrolling content clear of the home bar and the floating tab bar. */
export function useContentPadding(gutter: number = GUTTER) {
  const insets = useSafeAreaInsets();
  const isUnderTabBar = TAB_BAR_ROUTE_NAMES.includes(
    useContext(NavigationRouteContext)?.name ?? '',
  );
  const paddingBottom =
    insets.bottom + (isUnderTabBar ? TAB_BAR_CLEARANCE : CONTENT_BOTTOM_SPACE);
  const paddingTop = isUnderTabBar ? 0 : 10;
  return useMemo(
    () => ({ paddingTop, paddingHorizontal: gutter, paddingBottom }),
    [gutter, paddingBottom, paddingTop],
  );
}
