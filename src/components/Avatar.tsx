import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { useRuntime } from '../context/runtimeContext';
import { FIXED_COLORS, PALETTE_COLORS } from '../data/palettes';
import { getInitials } from '../rules/names';
import { getPhotoPath } from '../services/storage/photoFiles';
import type { Friend } from '../types/records';
import AppText from './AppText';
import StoredImage from './StoredImage';

interface AvatarProps {
  friend: Pick<Friend, 'name' | 'paletteId' | 'avatarUri'>;
  /** Outer diameter, including the ring. */
  size: number;
  ringColor?: string;
  /** Replaces the initials. */
  Icon?: LucideIcon;
  /** Overrides the friend's stored photo. Null shows none. */
  imagePath?: string | null;
}

const RING_INSET = 4;

const Avatar = ({ friend, size, ringColor, Icon, imagePath }: AvatarProps) => {
  const runtime = useRuntime();
  const path =
    imagePath === undefined
      ? friend.avatarUri && getPhotoPath(runtime, friend.avatarUri)
      : imagePath;
  const diameter = ringColor ? size - 2 * RING_INSET : size;

  const placeholder = Icon ? (
    <Icon size={diameter * 0.42} color={FIXED_COLORS.ink} />
  ) : (
    <AppText
      size={diameter * 0.36}
      font="bold"
      allowFontScaling={false}
      style={styles.initials}
    >
      {getInitials(friend.name)}
    </AppText>
  );

  return (
    <View
      aria-hidden
      style={
        ringColor !== undefined && [styles.ring, { borderColor: ringColor }]
      }
    >
      <View
        style={[
          styles.disc,
          {
            width: diameter,
            height: diameter,
            backgroundColor: PALETTE_COLORS[friend.paletteId],
          },
        ]}
      >
        {path ? (
          <StoredImage path={path} fallback={placeholder} />
        ) : (
          placeholder
        )}
      </View>
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  ring: {
    padding: RING_INSET / 2,
    borderWidth: RING_INSET / 2,
    borderRadius: 999,
  },

  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    overflow: 'hidden',
  },

  initials: { color: FIXED_COLORS.ink },
});
