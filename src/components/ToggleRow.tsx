import { View } from 'react-native';

import { createStylesHook } from '../hooks/createStylesHook';
import OptionRow, { type OptionRowProps } from './OptionRow';

interface ToggleRowProps
  extends Pick<OptionRowProps, 'title' | 'hint' | 'Icon'> {
  isOn: boolean;
  /** Without it the toggle is disabled. */
  onChange?(isOn: boolean): void;
}

/** The whole row is the switch, so that its touch target is large enough. */
const ToggleRow = ({ isOn, onChange, ...rowProps }: ToggleRowProps) => {
  const styles = useStyles();
  return (
    <OptionRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            !onChange && styles.disabled,
          ]}
        >
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      onPress={onChange && (() => onChange(!isOn))}
    />
  );
};

export default ToggleRow;

const useStyles = createStylesHook(theme => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.control,
  },

  trackOn: {
    alignItems: 'flex-end',
    borderColor: theme.accent,
    backgroundColor: theme.accent,
  },

  disabled: { opacity: 0.4 },

  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: theme.muted,
  },

  thumbOn: { backgroundColor: theme.onAccent },
}));
