import { StyleSheet } from 'react-native';

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface SwipeActionsProps {
  onSnooze(): void;
  onDone(): void;
}

const SwipeActions = ({ onSnooze, onDone }: SwipeActionsProps) => {
  const theme = useTheme();
  const actions = [
    {
      title: 'Snooze',
      Icon: AlarmClock,
      backgroundColor: theme.control,
      color: theme.text,
      onPress: onSnooze,
    },
    {
      title: 'Done',
      Icon: Check,
      backgroundColor: theme.accent,
      color: theme.onAccent,
      onPress: onDone,
    },
  ];
  return actions.map(({ title, Icon, backgroundColor, color, onPress }) => (
    <Touchable
      key={title}
      style={[styles.action, { backgroundColor }]}
      onPress={onPress}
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
  ));
};

export default SwipeActions;

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
