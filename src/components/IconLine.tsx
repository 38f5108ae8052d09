import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { TextTone } from '../data/themes';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';

interface IconLineProps extends ComponentProps<typeof AppText> {
  Icon: LucideIcon;
  iconTone?: TextTone;
}

/** Text with an icon beside its first line. */
const IconLine = ({
  Icon,
  iconTone = 'muted',
  ...textProps
}: IconLineProps) => {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={19} color={theme[iconTone]} />
      <AppText {...textProps} style={styles.text} />
    </View>
  );
};

export default IconLine;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },

  text: { flex: 1 },
});
