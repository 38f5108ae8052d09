import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRecyclingState } from '@shopify/flash-list';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook } from '../../hooks/createStylesHook';
import SwipeActions from './SwipeActions';

interface SwipeableRowProps {
  children(isRevealed: boolean): ReactNode;
  /** Changes when the list recycles this row for another reminder. */
  rowKey: string;
  onDone(): void;
  onSnooze(): void;
}

const SwipeableRow = ({
  rowKey,
  onDone,
  onSnooze,
  children,
}: SwipeableRowProps) => {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [rowKey], () =>
    swipeableRef.current?.reset(),
  );

  const closeAndRun = (action: () => void): void => {
    swipeableRef.current?.close();
    setIsRevealed(false);
    action();
  };
  // The container always renders, because the swipe distance is measured from it.
  const renderActions = () => (
    <View style={styles.actions}>
      {isRevealed && (
        <SwipeActions
          onSnooze={() => closeAndRun(onSnooze)}
          onDone={() => closeAndRun(onDone)}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      <View style={isRevealed && styles.revealedRow}>
        {children(isRevealed)}
      </View>
    </Swipeable>
  );
};

export default SwipeableRow;

const useStyles = createStylesHook(theme => ({
  actions: { flexDirection: 'row', width: 160 },

  revealedRow: { backgroundColor: theme.surface },
}));
