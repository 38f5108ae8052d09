import { View, type ViewProps } from 'react-native';

import { CARD_RADIUS } from '../constants/layout';
import { createStylesHook } from '../hooks/createStylesHook';

const Card = ({ style, ...viewProps }: ViewProps) => {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
};

export default Card;

const useStyles = createStylesHook(theme => ({
  card: {
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.surface,
  },
}));
