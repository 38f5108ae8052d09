import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { GUTTER } from '../../constants/layout';
import { createStylesHook } from '../../hooks/createStylesHook';

const SettingsGroup = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
};

export default SettingsGroup;

const useStyles = createStylesHook(theme => ({
  group: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    borderTopWidth: 5,
    borderColor: theme.control,
  },
}));
