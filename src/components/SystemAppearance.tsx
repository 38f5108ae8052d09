import { useEffect } from 'react';

import { usePlatform } from '../context/applicationContext';
import { useTheme } from '../hooks/useTheme';

/** Keeps the status bar, keyboard and system dialogs in step with the theme. */
const SystemAppearance = () => {
  const { appearance } = usePlatform();
  const { isDark } = useTheme();
  useEffect(
    () => appearance.setColorScheme(isDark ? 'dark' : 'light'),
    [appearance, isDark],
  );
  return null;
};

export default SystemAppearance;
