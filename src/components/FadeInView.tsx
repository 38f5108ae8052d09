import type { ViewProps } from 'react-native';

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntranceProgress } from '../hooks/useEntranceProgress';

const FADE_DURATION_MS = 240;

const FadeInView = ({ style, ...viewProps }: ViewProps) => {
  const progress = useEntranceProgress(FADE_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
};

export default FadeInView;
