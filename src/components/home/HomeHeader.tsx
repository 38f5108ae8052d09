import { Keyboard, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useOverlay } from '../../context/overlayContext';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import HeaderBar from '../HeaderBar';
import IconButton from '../IconButton';

const HomeHeader = ({ hasFriends }: { hasFriends: boolean }) => {
  const navigation = useNavigation();
  const overlay = useOverlay();
  const { Motif, accent } = useTheme();

  const handleCapturePress = (): void => {
    if (hasFriends) {
      // A screen that mounts under an open keyboard is never told its height.
      Keyboard.dismiss();
      navigation.navigate('QuickCapture');
    } else {
      overlay.showToast({
        text: 'Add someone first, then jot things down about them here.',
      });
    }
  };

  return (
    <HeaderBar>
      <IconButton
        label="Add someone"
        Icon={UserPlus}
        onPress={() => navigation.navigate('FriendForm', {})}
      />
      <View style={styles.brand}>
        <AppText
          role="heading"
          font="script"
          size={34}
          allowFontScaling={false}
          style={styles.wordmark}
        >
          Dearfolk
        </AppText>
        <Motif size={18} color={accent} />
      </View>
      <IconButton
        label="Quick capture"
        Icon={SquarePen}
        onPress={handleCapturePress}
      />
    </HeaderBar>
  );
};

export default HomeHeader;

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center' },

  // The script face overhangs its text box, which phones clip.
  wordmark: { paddingRight: 8 },
});
