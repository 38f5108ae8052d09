import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that shows when it is pressed. */
const Touchable = ({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps) => (
  <Pressable
    // iOS has no trait for a tab.
    role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },

  pressed: { opacity: 0.7 },
});
