import { StyleSheet, View } from 'react-native';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../constants/layout';
import { useRuntime } from '../context/runtimeContext';
import { useObservable } from '../hooks/useObservable';
import NoticeCard from './NoticeCard';

const HEADER_CLEARANCE = 60;

/** Shown over any screen while one of its live queries has failed. */
const ReadFailureBanner = () => {
  const { liveQueries } = useRuntime();
  const insets = useSafeAreaInsets();
  const failedKeys = useObservable(liveQueries.failedKeys);

  if (failedKeys.length === 0) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[styles.banner, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <NoticeCard
        Icon={TriangleAlert}
        text="Some of your circle couldn't be loaded. Tap to try again."
        onPress={() => liveQueries.retryFailedQueries()}
      />
    </View>
  );
};

export default ReadFailureBanner;

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: GUTTER, right: GUTTER },
});
