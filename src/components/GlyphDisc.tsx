import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '../hooks/useTheme';

interface GlyphDiscProps {
  Icon: LucideIcon;
  size?: number;
  isAccented?: boolean;
}

const GlyphDisc = ({ Icon, size = 44, isAccented = false }: GlyphDiscProps) => {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: isAccented ? theme.accent : theme.control,
        },
      ]}
    >
      <Icon
        size={size * 0.48}
        color={isAccented ? theme.onAccent : theme.text}
      />
    </View>
  );
};

export default GlyphDisc;

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
