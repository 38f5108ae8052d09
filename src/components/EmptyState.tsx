import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import AppText from './AppText';
import GlyphDisc from './GlyphDisc';

interface EmptyStateProps extends PropsWithChildren {
  Icon?: LucideIcon;
  title: string;
  message: string;
}

/** `children` are the actions below the message. */
const EmptyState = ({ Icon, title, message, children }: EmptyStateProps) => (
  <View style={styles.container}>
    {Icon && <GlyphDisc Icon={Icon} size={64} />}
    <AppText
      role="heading"
      font="script"
      size={34}
      isCentered
      style={styles.title}
    >
      {title}
    </AppText>
    <AppText size={16} tone="muted" isCentered>
      {message}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingTop: 28,
  },

  title: { alignSelf: 'stretch' },

  actions: { alignSelf: 'stretch', gap: 10, marginTop: 18 },
});
