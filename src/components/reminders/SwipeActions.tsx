import { StyleSheet } from 'react-native';

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface SwipeActionsProps {
  revealedWidth: SharedValue<number>;
  onSnooze(): void;
  onDone(): void;
  onClose(): void;
}

export const SWIPE_ACTIONS_WIDTH = 160;

const SwipeActions = ({
  revealedWidth,
  onSnooze,
  onDone,
  onClose,
}: SwipeActionsProps) => {
  const theme = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: SWIPE_ACTIONS_WIDTH - revealedWidth.value }],
  }));
  const actions = [
    {
      title: 'Snooze',
      Icon: AlarmClock,
      backgroundColor: theme.control,
      color: theme.text,
      runAction: onSnooze,
    },
    {
      title: 'Done',
      Icon: Check,
      backgroundColor: theme.accent,
      color: theme.onAccent,
      runAction: onDone,
    },
  ];

  const handlePress = (runAction: () => void): void => {
    onClose();
    runAction();
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.panel, slideStyle]}>
      <Touchable
        aria-label="Hide actions"
        style={styles.closeArea}
        onPress={onClose}
      />
      {actions.map(({ title, Icon, backgroundColor, color, runAction }) => (
        <Touchable
          key={title}
          style={[styles.action, { backgroundColor }]}
          onPress={() => handlePress(runAction)}
        >
          <Icon size={20} color={color} />
          <AppText
            size={14}
            font="bold"
            maxFontSizeMultiplier={1.4}
            style={{ color }}
          >
            {title}
          </AppText>
        </Touchable>
      ))}
    </Animated.View>
  );
};

export default SwipeActions;

const styles = StyleSheet.create({
  panel: { flexDirection: 'row' },

  closeArea: { flex: 1 },

  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWIPE_ACTIONS_WIDTH / 2,
  },
});
