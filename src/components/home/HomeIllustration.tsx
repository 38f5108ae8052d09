import { StyleSheet, View } from 'react-native';

import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import PawPrint from 'lucide-react-native/icons/paw-print';

import {
  FIXED_COLORS,
  PALETTE_COLORS,
  PAPER_SHADOW,
} from '../../data/palettes';

const PRINTS = [
  { Icon: Cake, color: PALETTE_COLORS.butter, rotate: '-9deg', translateY: 6 },
  { Icon: Heart, color: PALETTE_COLORS.rose, rotate: '2deg', translateY: 0 },
  {
    Icon: PawPrint,
    color: PALETTE_COLORS.lagoon,
    rotate: '10deg',
    translateY: 8,
  },
];

const HomeIllustration = () => (
  <View aria-hidden style={styles.row}>
    {PRINTS.map(({ Icon, color, rotate, translateY }) => (
      <View
        key={color}
        style={[styles.print, { transform: [{ translateY }, { rotate }] }]}
      >
        <View style={[styles.picture, { backgroundColor: color }]}>
          <Icon size={38} strokeWidth={1.6} color={FIXED_COLORS.ink} />
        </View>
      </View>
    ))}
  </View>
);

export default HomeIllustration;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingTop: 8 },

  print: {
    marginHorizontal: -7,
    padding: 7,
    paddingBottom: 24,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: PAPER_SHADOW,
  },

  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
  },
});
