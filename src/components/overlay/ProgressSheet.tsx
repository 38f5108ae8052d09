import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useObservable } from '../../hooks/useObservable';
import type { Observable } from '../../rules/observable';
import AppText from '../AppText';
import Sheet from './Sheet';

interface ProgressSheetProps {
  title: string;
  percent: Observable<number>;
}

const ProgressSheet = ({ title, percent }: ProgressSheetProps) => {
  const styles = useStyles();
  const currentPercent = useObservable(percent);
  return (
    <Sheet title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={currentPercent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${currentPercent}%` }]} />
      </View>
      <AppText size={13} tone="muted" isCentered>
        Keep Dearfolk open until this finishes.
      </AppText>
    </Sheet>
  );
};

export default ProgressSheet;

const useStyles = createStylesHook(theme => ({
  track: {
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: theme.control,
  },

  fill: {
    minWidth: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: theme.accent,
  },
}));
