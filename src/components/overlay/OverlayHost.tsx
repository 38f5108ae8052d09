import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  OverlayContext,
  OverlayController,
} from '../../context/overlayContext';
import { useObservable } from '../../hooks/useObservable';
import Toast from './Toast';

/** Draws sheets and toasts as ordinary views, because a native modal would draw above the lock. */
const OverlayHost = ({ children }: PropsWithChildren) => {
  const [controller] = useState(() => new OverlayController());
  const overlays = useObservable(controller.overlays);
  const toast = useObservable(controller.toast);

  return (
    <OverlayContext value={controller}>
      <View
        collapsable={false}
        aria-hidden={overlays.length > 0}
        style={styles.content}
      >
        {children}
        {toast && <Toast message={toast} onHide={controller.hideToast} />}
      </View>
      {overlays.map(({ id, content }, index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
};

export default OverlayHost;

const styles = StyleSheet.create({
  content: { flex: 1 },
});
