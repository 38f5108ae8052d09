import { StyleSheet, View } from 'react-native';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';

const SettingsLeadCard = () => {
  const theme = useTheme();
  return (
    <Card style={styles.card}>
      <ShieldCheck size={28} color={theme.accent} />
      <View style={styles.lines}>
        <AppText font="bold">Everything stays on this phone</AppText>
        <AppText size={13} tone="muted">
          No account, no ads, no network.
        </AppText>
      </View>
    </Card>
  );
};

export default SettingsLeadCard;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },

  lines: { flex: 1 },
});
