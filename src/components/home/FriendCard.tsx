import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { CARD_RADIUS } from '../../constants/layout';
import { getPaletteTint } from '../../data/palettes';
import { useTheme } from '../../hooks/useTheme';
import type { FriendTabName } from '../../types/navigation';
import type { FriendSummary } from '../../types/records';
import Avatar from '../Avatar';
import ListRow, { type ListRowProps } from '../ListRow';

interface FriendCardProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'badge' | 'action'> {
  friend: FriendSummary;
  needsAttention?: boolean;
  initialTab?: FriendTabName;
}

/** A row in the friend's palette that opens their profile. */
const FriendCard = ({
  friend,
  needsAttention = false,
  initialTab,
  ...rowProps
}: FriendCardProps) => {
  const navigation = useNavigation();
  const theme = useTheme();
  return (
    <ListRow
      {...rowProps}
      leading={
        <Avatar
          friend={friend}
          size={48}
          ringColor={needsAttention ? theme.attention : undefined}
        />
      }
      style={[
        styles.card,
        { backgroundColor: getPaletteTint(friend.paletteId, theme) },
      ]}
      onPress={() =>
        navigation.navigate('Friend', { friendId: friend.id, initialTab })
      }
    />
  );
};

export default FriendCard;

const styles = StyleSheet.create({
  card: { marginBottom: 6, paddingHorizontal: 10, borderRadius: CARD_RADIUS },
});
