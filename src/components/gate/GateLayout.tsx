import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../AppText';
import ErrorText from '../ErrorText';
import GlyphDisc from '../GlyphDisc';
import Screen from '../Screen';
import ScreenScroll from '../ScreenScroll';

interface GateLayoutProps extends PropsWithChildren {
  Icon: LucideIcon;
  message: string;
  error?: string | null;
}

/** The full-screen page that stands in front of the app. `children` are its buttons. */
const GateLayout = ({ Icon, message, error, children }: GateLayoutProps) => {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenScroll
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <View style={styles.heading}>
          <GlyphDisc Icon={Icon} size={84} isAccented />
          <AppText
            role="heading"
            font="script"
            size={44}
            isCentered
            style={styles.wordmark}
          >
            Dearfolk
          </AppText>
          <AppText size={16} tone="muted" isCentered>
            {message}
          </AppText>
        </View>
        <ErrorText message={error} isCentered />
        {children}
      </ScreenScroll>
    </Screen>
  );
};

export default GateLayout;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 28 },

  heading: { alignItems: 'center', marginBottom: 16 },

  wordmark: { alignSelf: 'stretch' },
});
