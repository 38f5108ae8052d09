import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '../../data/palettes';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import AppText from '../AppText';
import Button from '../Button';
import FadeInView from '../FadeInView';

interface SheetProps extends PropsWithChildren {
  title: string;
  dismissLabel?: string;
  /** Without it the sheet cannot be dismissed. */
  onDismiss?(): void;
}

const SLIDE_DURATION_MS = 220;
const SLIDE_DISTANCE = 96;

const Sheet = ({
  title,
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: SheetProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress(SLIDE_DURATION_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * SLIDE_DISTANCE }],
  }));
  useBackButton(onDismiss);
  useAnnouncement(title);
  // The second half of a double tap must not choose an option, least of all Delete.
  const { isCoolingDown } = useTapCooldown({ startsOnMount: true });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + 48 }]}
    >
      <FadeInView style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.scrim}
          onPress={() => onDismiss?.()}
        />
      </FadeInView>
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom + 16 },
          slideStyle,
        ]}
        onAccessibilityEscape={() => onDismiss?.()}
      >
        <View style={styles.handle} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" size={18} font="bold" isCentered>
            {title}
          </AppText>
          {children}
        </ScrollView>
        {onDismiss && (
          <Button
            title={dismissLabel}
            variant="secondary"
            style={styles.dismissButton}
            onPress={onDismiss}
          />
        )}
      </Animated.View>
      {isCoolingDown && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </KeyboardAvoidingView>
  );
};

export default Sheet;

const useStyles = createStylesHook(theme => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },

  scrim: { flex: 1, backgroundColor: FIXED_COLORS.scrim },

  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: theme.surface,
  },

  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: theme.control,
  },

  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 10 },

  dismissButton: { marginHorizontal: 20 },
}));
