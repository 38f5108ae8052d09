import { StyleSheet, View } from 'react-native';

import ImageOff from 'lucide-react-native/icons/image-off';

import { useToday } from '../../context/TodayProvider';
import { FIXED_COLORS, PAPER_SHADOW } from '../../data/palettes';
import { formatShortDay } from '../../rules/dateFormat';
import type { Day } from '../../types/time';
import AppText from '../AppText';
import StoredImage from '../StoredImage';

interface PolaroidProps {
  imagePath: string;
  caption: string;
  takenOn: Day;
}

const Polaroid = ({ imagePath, caption, takenOn }: PolaroidProps) => {
  const today = useToday();
  return (
    <View style={styles.frame}>
      <View style={styles.picture}>
        <StoredImage
          path={imagePath}
          label="Photo"
          fallback={<ImageOff size={28} color={FIXED_COLORS.inkMuted} />}
        />
      </View>
      {caption !== '' && (
        <AppText
          font="script"
          size={21}
          numberOfLines={2}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      <AppText size={12} style={styles.date}>
        {formatShortDay(takenOn, today)}
      </AppText>
      <View style={styles.tape} />
    </View>
  );
};

export default Polaroid;

const styles = StyleSheet.create({
  frame: {
    padding: 8,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: PAPER_SHADOW,
  },

  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    marginBottom: 6,
    backgroundColor: FIXED_COLORS.photoPlaceholder,
  },

  caption: { lineHeight: 24, color: FIXED_COLORS.ink },

  date: { color: FIXED_COLORS.inkMuted },

  tape: {
    position: 'absolute',
    top: -8,
    alignSelf: 'center',
    width: 60,
    height: 17,
    backgroundColor: FIXED_COLORS.tape,
    transform: [{ rotate: '-2deg' }],
  },
});
