import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useRuntime } from '../../context/runtimeContext';
import { getPhotoPath } from '../../services/storage/photoFiles';
import type { Photo } from '../../types/records';
import AppText from '../AppText';
import StoredImage from '../StoredImage';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

const MIN_SWIPE_DISTANCE = 50;

/** Swipes between photos. Only the current one and its two neighbours are mounted. */
const PhotoPager = ({ photos, index, onIndexChange }: PhotoPagerProps) => {
  const runtime = useRuntime();
  const [pageWidth, setPageWidth] = useState(0);
  const scrollPosition = useSharedValue(index);
  const lastIndex = photos.length - 1;
  const mountedIndexes = [index - 1, index, index + 1].filter(
    pageIndex => pageIndex >= 0 && pageIndex <= lastIndex,
  );

  useEffect(() => {
    scrollPosition.value = withTiming(index);
  }, [index, scrollPosition]);

  const panGesture = usePanGesture({
    onUpdate: ({ translationX }) => {
      'worklet';
      scrollPosition.value = index - translationX / pageWidth;
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      const step =
        Math.abs(translationX) < MIN_SWIPE_DISTANCE
          ? 0
          : -Math.sign(translationX);
      const nextIndex = clamp(index + step, 0, lastIndex);
      scrollPosition.value = withTiming(nextIndex);
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollPosition.value * pageWidth }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        style={styles.viewport}
        onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
          {mountedIndexes.map(pageIndex => (
            <View
              key={photos[pageIndex].id}
              aria-hidden={pageIndex !== index}
              style={[
                styles.page,
                { left: pageIndex * pageWidth, width: pageWidth },
              ]}
            >
              <StoredImage
                path={getPhotoPath(runtime, photos[pageIndex].fileUri)}
                label="Photo"
                resizeMode="contain"
                fallback={
                  <AppText tone="muted">This photo's file is missing.</AppText>
                }
              />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default PhotoPager;

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },

  page: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
