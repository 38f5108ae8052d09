import { StatusBar } from 'react-native';

import { useTheme } from '../hooks/useTheme';

const ThemedStatusBar = () => {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
};

export default ThemedStatusBar;
