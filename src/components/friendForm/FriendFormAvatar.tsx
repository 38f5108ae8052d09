import { StyleSheet } from 'react-native';

import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';

import { useDialogs } from '../../hooks/useDialogs';
import {
  PHOTO_SOURCE_OPTIONS,
  usePhotoPicker,
} from '../../hooks/usePhotoPicker';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import type { PhotoSource } from '../../platform/photoPicker';
import type { PaletteId } from '../../types/records';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Touchable from '../Touchable';

interface FriendFormAvatarProps {
  paletteId: PaletteId;
  path: string | null;
  onChange(path: string | null): void;
}

const REMOVE_OPTION = {
  value: 'remove',
  title: 'Remove photo',
  Icon: Trash,
  isDestructive: true,
} as const;

const FriendFormAvatar = ({
  paletteId,
  path,
  onChange,
}: FriendFormAvatarProps) => {
  const { chooseOption } = useDialogs();
  const pickPhoto = usePhotoPicker();
  const title = path ? 'Change photo' : 'Add a photo';
  useTemporaryFile(path);

  const handlePress = async (): Promise<void> => {
    const choice = await chooseOption<PhotoSource | 'remove'>(
      title,
      path ? [...PHOTO_SOURCE_OPTIONS, REMOVE_OPTION] : PHOTO_SOURCE_OPTIONS,
    );
    if (choice === 'remove') {
      onChange(null);
    } else if (choice) {
      onChange((await pickPhoto(choice)) ?? path);
    }
  };

  return (
    <Touchable style={styles.editor} onPress={handlePress}>
      <Avatar
        friend={{ name: '', avatarUri: null, paletteId }}
        imagePath={path}
        Icon={Camera}
        size={84}
      />
      <AppText font="bold" tone="accent">
        {title}
      </AppText>
    </Touchable>
  );
};

export default FriendFormAvatar;

const styles = StyleSheet.create({
  editor: { alignSelf: 'center', alignItems: 'center', gap: 4 },
});
