import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/overlayContext';
import { useRuntime } from '../../context/runtimeContext';
import { getPhotoPath } from '../../services/storage/photoFiles';
import type { Photo } from '../../types/records';
import TiltedPaper from '../TiltedPaper';
import Touchable from '../Touchable';
import PhotoViewer from './PhotoViewer';
import Polaroid from './Polaroid';

interface ScrapbookPhotoProps {
  photo: Photo;
  index: number;
}

const ScrapbookPhoto = ({ photo, index }: ScrapbookPhotoProps) => {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const overlay = useOverlay();
  const { friendId } = photo;

  const handlePress = async (): Promise<void> => {
    const record = await overlay.openOverlay<Photo>(close => (
      <PhotoViewer
        friendId={friendId}
        initialIndex={index}
        onEdit={close}
        onClose={close}
      />
    )).result;
    if (record) {
      navigation.navigate('PhotoForm', {
        friendId,
        record,
        imagePath: getPhotoPath(runtime, record.fileUri),
      });
    }
  };

  return (
    <TiltedPaper recordId={photo.id} style={styles.cell}>
      <Touchable onPress={handlePress}>
        <Polaroid
          imagePath={getPhotoPath(runtime, photo.fileUri)}
          caption={photo.caption}
          takenOn={photo.takenOn}
        />
      </Touchable>
    </TiltedPaper>
  );
};

export default memo(ScrapbookPhoto);

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 6, paddingVertical: 10 },
});
