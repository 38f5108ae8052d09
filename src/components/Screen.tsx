import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';

import { createStylesHook } from '../hooks/createStylesHook';
import ThemeBackground from './ThemeBackground';

/** The page beneath every screen. The screen's header applies the top inset. */
const Screen = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ThemeBackground />
      {/* iOS scroll views inset themselves. An edge-to-edge Android window does not resize. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;

const useStyles = createStylesHook(theme => ({
  page: { flex: 1, backgroundColor: theme.page },

  content: { flex: 1 },
}));
