import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import { CARD_RADIUS } from '../../constants/layout';
import { useRuntime } from '../../context/runtimeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useActions } from '../../hooks/useActions';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import { capitalizeText, joinDetails } from '../../rules/text';
import { setGiftStatus } from '../../services/gifts';
import type { GiftIdea, GiftStatus } from '../../types/records';
import Button from '../Button';
import ListRow from '../ListRow';

const STATUS_INFO: Record<
  GiftStatus,
  { Icon: LucideIcon; nextStatus: GiftStatus }
> = {
  idea: { Icon: Lightbulb, nextStatus: 'bought' },
  bought: { Icon: ShoppingBag, nextStatus: 'given' },
  given: { Icon: Check, nextStatus: 'idea' },
};

const GiftRow = ({ gift }: { gift: GiftIdea }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { runAction } = useActions();
  const { Icon, nextStatus } = STATUS_INFO[gift.status];
  const statusTitle = capitalizeText(gift.status);
  const { isCoolingDown, startCooldown } = useTapCooldown();

  const handleStatusPress = (): void => {
    startCooldown();
    runAction(() => setGiftStatus(runtime, gift.id, nextStatus));
  };

  return (
    <ListRow
      title={gift.title}
      subtitle={joinDetails([gift.priceHint, gift.note])}
      action={
        <Button
          title={statusTitle}
          label={`${statusTitle}: ${gift.title}`}
          Icon={Icon}
          variant={gift.status === 'bought' ? 'primary' : 'secondary'}
          style={styles.statusButton}
          isCoolingDown={isCoolingDown}
          onPress={handleStatusPress}
        />
      }
      style={styles.card}
      onPress={() =>
        navigation.navigate('GiftForm', {
          friendId: gift.friendId,
          record: gift,
        })
      }
    />
  );
};

export default GiftRow;

const useStyles = createStylesHook(theme => ({
  card: {
    minHeight: 68,
    marginBottom: 10,
    paddingHorizontal: 14,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.surface,
  },

  statusButton: { minWidth: 104 },
}));
