import { useEffect } from 'react';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_RADIUS, GUTTER, TAB_BAR_CLEARANCE } from '../../constants/layout';
import type { ToastMessage } from '../../context/overlayContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import FadeInView from '../FadeInView';
import Touchable from '../Touchable';

interface ToastProps {
  message: ToastMessage;
  onHide(): void;
}

const MESSAGE_TIMEOUT_MS = 4500;
const UNDO_TIMEOUT_MS = 7000;

const Toast = ({ message, onHide }: ToastProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useAnnouncement(message.text);
  useEffect(() => {
    const timer = setTimeout(
      onHide,
      message.onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [message, onHide]);

  const handleUndo = (): void => {
    onHide();
    message.onUndo?.();
  };

  return (
    <FadeInView
      role="status"
      style={[
        styles.toast,
        !message.onUndo && styles.passive,
        { bottom: insets.bottom + TAB_BAR_CLEARANCE - 8 },
      ]}
    >
      <AppText size={14} style={styles.text}>
        {message.text}
      </AppText>
      {message.onUndo && (
        <Touchable style={styles.undoButton} onPress={handleUndo}>
          <AppText font="bold" style={styles.undoText}>
            Undo
          </AppText>
        </Touchable>
      )}
    </FadeInView>
  );
};

export default Toast;

const useStyles = createStylesHook(theme => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.text,
  },

  passive: { pointerEvents: 'none' },

  text: { flex: 1, paddingVertical: 14, color: theme.page },

  undoButton: { alignItems: 'center', justifyContent: 'center' },

  undoText: { color: theme.page, textDecorationLine: 'underline' },
}));
