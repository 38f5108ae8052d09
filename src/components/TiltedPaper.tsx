import type { ViewProps } from 'react-native';

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { pickOptionById } from '../rules/recordDefaults';

interface TiltedPaperProps extends ViewProps {
  /** Determines the angle, so a record always tilts the same way. */
  recordId: string;
}

const TILT_DEGREES = [-1.6, 1.1, -0.8, 1.5];
const SETTLE_DURATION_MS = 380;

/** Settles a sticky note or a polaroid into place at a slight angle. */
const TiltedPaper = ({ recordId, style, ...viewProps }: TiltedPaperProps) => {
  const tiltDegrees = pickOptionById(TILT_DEGREES, recordId);
  const progress = useEntranceProgress(SETTLE_DURATION_MS);
  const settleStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${tiltDegrees * (3 - 2 * progress.value)}deg` },
      { scale: 0.92 + 0.08 * progress.value },
    ],
  }));
  return <Animated.View style={[style, settleStyle]} {...viewProps} />;
};

export default TiltedPaper;
