import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The row at the top of a screen, clear of the status bar. */
const HeaderBar = ({ children }: PropsWithChildren) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>{children}</View>
  );
};

export default HeaderBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    minHeight: 56,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
