import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { useFriend } from '../../context/friendContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useReminderActions } from '../../hooks/useReminderActions';
import {
  PHOTO_SOURCE_OPTIONS,
  usePhotoPicker,
} from '../../hooks/usePhotoPicker';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import type { FriendTabName } from '../../types/navigation';
import Button from '../Button';

const FriendMainButton = ({ activeTab }: { activeTab: FriendTabName }) => {
  const navigation = useNavigation();
  const friend = useFriend();
  const { markDone } = useReminderActions();
  const { isCoolingDown, startCooldown } = useTapCooldown();
  const { chooseOption } = useDialogs();
  const pickPhoto = usePhotoPicker();
  const friendId = friend.id;

  const handleCaughtUp = (): void => {
    startCooldown();
    markDone({ kind: 'checkIn', friend });
  };

  const handleAddPhoto = async (): Promise<void> => {
    const source = await chooseOption('Add photo', PHOTO_SOURCE_OPTIONS);
    const imagePath = source && (await pickPhoto(source));
    if (imagePath) {
      navigation.navigate('PhotoForm', { friendId, imagePath });
    }
  };

  const buttonsByTab = {
    Overview: { title: 'Mark caught up', Icon: Check, onPress: handleCaughtUp },
    Notes: {
      title: 'Add note',
      onPress: () => navigation.navigate('NoteForm', { friendId }),
    },
    Scrapbook: { title: 'Add photo', onPress: handleAddPhoto },
    Dossier: {
      title: 'Add detail',
      onPress: () => navigation.navigate('DossierForm', { friendId }),
    },
    Gifts: {
      title: 'Add gift idea',
      onPress: () => navigation.navigate('GiftForm', { friendId }),
    },
    Dates: {
      title: 'Add date',
      onPress: () =>
        navigation.navigate('DateForm', {
          friendId,
          hasBirthday: friend.birthdayDay !== null,
        }),
    },
  };
  const isInMemory = activeTab === 'Overview' && friend.status === 'remembered';

  return (
    <Button
      Icon={Plus}
      isCoolingDown={isCoolingDown}
      style={styles.button}
      {...buttonsByTab[isInMemory ? 'Notes' : activeTab]}
    />
  );
};

export default FriendMainButton;

const styles = StyleSheet.create({
  button: { flex: 1, gap: 3, paddingHorizontal: 2 },
});
