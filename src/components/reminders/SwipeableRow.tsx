import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import SwipeActions, { SWIPE_ACTIONS_WIDTH } from './SwipeActions';

interface SwipeableRowProps {
  /** Changes when the list recycles this row for another reminder. */
  rowKey: string;
  children(isRevealed: boolean): ReactNode;
  onDone(): void;
  onSnooze(): void;
}

const DRAG_THRESHOLD = 12;

/** A swipe to the left slides the actions in over the end of the row, so its title stays visible. */
const SwipeableRow = ({
  rowKey,
  children,
  onDone,
  onSnooze,
}: SwipeableRowProps) => {
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  const revealedWidth = useSharedValue(0);
  const isRevealed = revealedKey === rowKey;

  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => {
      'worklet';
      revealedWidth.value = isRevealed ? SWIPE_ACTIONS_WIDTH : 0;
      scheduleOnRN(setRevealedKey, rowKey);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      revealedWidth.value = clamp(
        revealedWidth.value - changeX,
        0,
        SWIPE_ACTIONS_WIDTH,
      );
    },
    onDeactivate: () => {
      'worklet';
      if (revealedWidth.value > SWIPE_ACTIONS_WIDTH / 3) {
        revealedWidth.value = withTiming(SWIPE_ACTIONS_WIDTH);
      } else {
        revealedWidth.value = withTiming(0, undefined, isFinished => {
          if (isFinished) {
            scheduleOnRN(setRevealedKey, null);
          }
        });
      }
    },
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.row}>
        {children(isRevealed)}
        {isRevealed && (
          <SwipeActions
            revealedWidth={revealedWidth}
            onSnooze={onSnooze}
            onDone={onDone}
            onClose={() => setRevealedKey(null)}
          />
        )}
      </View>
    </GestureDetector>
  );
};

export default SwipeableRow;

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
});
