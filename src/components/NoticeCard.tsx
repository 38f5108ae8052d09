import { View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';

import { CARD_RADIUS } from '../constants/layout';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

interface NoticeCardProps {
  Icon: LucideIcon;
  text: string;
  onPress(): void;
  onDismiss?(): void;
}

const NoticeCard = ({ Icon, text, onPress, onDismiss }: NoticeCardProps) => {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.card}>
      <Touchable style={styles.pressableArea} onPress={onPress}>
        <Icon size={20} color={theme.attention} />
        <AppText size={14} font="bold" style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      {onDismiss && (
        <IconButton
          label="Dismiss"
          Icon={X}
          size={18}
          tone="muted"
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

export default NoticeCard;

const useStyles = createStylesHook(theme => ({
  card: {
    flexDirection: 'row',
    marginVertical: 4,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: theme.attention,
    backgroundColor: theme.surface,
  },

  pressableArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
  },

  text: { flex: 1 },
}));
