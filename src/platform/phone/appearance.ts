import {
  Appearance as NativeAppearance,
  Platform,
  StatusBar,
} from 'react-native';

import type { Appearance } from '../appearance';

export const appearance: Appearance = {
  setColorScheme(scheme) {
    NativeAppearance.setColorScheme(scheme);
    // The iOS status bar follows the window's scheme. `setBarStyle` has no effect from iOS 27.
    if (Platform.OS === 'android') {
      StatusBar.setBarStyle(
        scheme === 'dark' ? 'light-content' : 'dark-content',
      );
    }
  },
};
