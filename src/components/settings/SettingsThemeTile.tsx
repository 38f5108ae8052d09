import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Check from 'lucide-react-native/icons/check';

import { usePlatform } from '../../context/applicationContext';
import type { Theme } from '../../data/themes';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface SettingsThemeTileProps {
  /** The theme to preview, not the current one. */
  theme: Theme;
  isSelected: boolean;
  onPress(): void;
}

const MAX_FOUR_COLUMN_FONT_SCALE = 1.1;

const SettingsThemeTile = ({
  theme,
  isSelected,
  onPress,
}: SettingsThemeTileProps) => {
  const { Gradient } = usePlatform();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.tile,
        fontScale > MAX_FOUR_COLUMN_FONT_SCALE && styles.wideTile,
      ]}
      onPress={onPress}
    >
      <View
        style={[
          styles.preview,
          isSelected && styles.selectedPreview,
          { borderColor: isSelected ? theme.accent : theme.outline },
        ]}
      >
        <Gradient topColor={theme.page} bottomColor={theme.pageEnd} />
        <View style={styles.icons}>
          <theme.Motif size={18} color={theme.accent} />
          {isSelected && (
            <Check size={16} strokeWidth={3} color={theme.accent} />
          )}
        </View>
        <View style={[styles.bar, { backgroundColor: theme.control }]} />
        <View
          style={[
            styles.bar,
            styles.shortBar,
            { backgroundColor: theme.accent },
          ]}
        />
      </View>
      <AppText size={12} font={isSelected ? 'bold' : 'regular'} isCentered>
        {theme.name}
      </AppText>
    </Touchable>
  );
};

export default SettingsThemeTile;

const styles = StyleSheet.create({
  tile: { width: '25%', gap: 2, padding: 4 },

  wideTile: { width: '50%' },

  preview: {
    justifyContent: 'space-between',
    height: 70,
    padding: 9,
    borderRadius: 12,
    borderWidth: 1,
    overflow: 'hidden',
  },

  selectedPreview: { padding: 7, borderWidth: 3 },

  icons: { flexDirection: 'row', justifyContent: 'space-between' },

  bar: { height: 9, borderRadius: 5 },

  shortBar: { width: '60%' },
});
