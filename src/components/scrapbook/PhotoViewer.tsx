import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { splitDay } from '../../rules/calendar';
import { formatYearlyDate } from '../../rules/dateFormat';
import { createPhotosQuery } from '../../services/queries/friendQueries';
import type { Photo } from '../../types/records';
import AppText from '../AppText';
import FadeInView from '../FadeInView';
import HeaderBar from '../HeaderBar';
import IconButton from '../IconButton';
import Screen from '../Screen';
import PhotoPager from './PhotoPager';

interface PhotoViewerProps {
  friendId: string;
  initialIndex: number;
  onEdit(photo: Photo): void;
  onClose(): void;
}

const LONG_CAPTION_LENGTH = 60;

const PhotoViewer = ({
  friendId,
  initialIndex,
  onEdit,
  onClose,
}: PhotoViewerProps) => {
  const insets = useSafeAreaInsets();
  const photos = useLiveQuery(createPhotosQuery(friendId)) ?? [];
  const [index, setIndex] = useState(initialIndex);
  const photo: Photo | undefined = photos[index];
  useBackButton(onClose);

  return (
    <FadeInView
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label="Photo viewer"
      style={styles.fill}
      onAccessibilityEscape={() => onClose()}
    >
      <Screen>
        <HeaderBar>
          <IconButton label="Close" Icon={X} onPress={onClose} />
          <AppText size={16} font="bold">{`${index + 1} of ${
            photos.length
          }`}</AppText>
          <IconButton
            label="Edit photo"
            Icon={Pencil}
            size={23}
            onPress={photo && (() => onEdit(photo))}
          />
        </HeaderBar>
        <PhotoPager photos={photos} index={index} onIndexChange={setIndex} />
        {photo && (
          <View style={[styles.footer, { marginBottom: insets.bottom }]}>
            <IconButton
              label="Previous photo"
              Icon={ChevronLeft}
              onPress={index > 0 ? () => setIndex(index - 1) : undefined}
            />
            <View style={styles.fill}>
              <AppText
                font="script"
                size={photo.caption.length > LONG_CAPTION_LENGTH ? 19 : 26}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {photo.caption}
              </AppText>
              <AppText size={13} tone="muted" isCentered>
                {formatYearlyDate(splitDay(photo.takenOn))}
              </AppText>
            </View>
            <IconButton
              label="Next photo"
              Icon={ChevronRight}
              onPress={
                index < photos.length - 1
                  ? () => setIndex(index + 1)
                  : undefined
              }
            />
          </View>
        )}
      </Screen>
    </FadeInView>
  );
};

export default PhotoViewer;

const styles = StyleSheet.create({
  fill: { flex: 1 },

  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 110,
    padding: 8,
  },
});
