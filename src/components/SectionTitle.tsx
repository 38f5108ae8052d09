import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/layout';
import { createStylesHook } from '../hooks/createStylesHook';
import AppText from './AppText';
import Button from './Button';

interface SectionTitleProps {
  title: string;
  /** Hidden at zero. */
  count?: number;
  action?: { title: string; onPress(): void };
}

const SectionTitle = ({ title, count = 0, action }: SectionTitleProps) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" size={16} font="bold">
        {title}
      </AppText>
      {count > 0 && (
        <AppText size={12} font="bold" style={styles.count}>
          {count}
        </AppText>
      )}
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
};

export default SectionTitle;

const useStyles = createStylesHook(theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },

  count: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: theme.control,
  },

  action: {
    marginLeft: 'auto',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
  },
}));
