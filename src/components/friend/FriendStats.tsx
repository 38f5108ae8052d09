import { StyleSheet, View } from 'react-native';

import { useFriend } from '../../context/friendContext';
import { PALETTE_COLORS } from '../../data/palettes';
import type { FriendCounts } from '../../database/tables/friends';
import type { FriendTabName } from '../../types/navigation';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Touchable from '../Touchable';

interface FriendStatsProps {
  counts: FriendCounts;
  onSelectTab(tab: FriendTabName): void;
}

const STATS = [
  { tab: 'Notes', countName: 'noteCount', noun: 'note' },
  { tab: 'Scrapbook', countName: 'photoCount', noun: 'photo' },
  { tab: 'Gifts', countName: 'giftCount', noun: 'gift' },
] as const;

const FriendStats = ({ counts, onSelectTab }: FriendStatsProps) => {
  const friend = useFriend();
  return (
    <View style={styles.row}>
      <Avatar
        friend={friend}
        size={72}
        ringColor={PALETTE_COLORS[friend.paletteId]}
      />
      {STATS.map(({ tab, countName, noun }) => (
        <Touchable
          key={tab}
          style={styles.stat}
          onPress={() => onSelectTab(tab)}
        >
          <AppText size={21} font="bold">
            {counts[countName]}
          </AppText>
          <AppText size={14} tone="muted">
            {counts[countName] === 1 ? noun : `${noun}s`}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default FriendStats;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },

  stat: { flex: 1, alignItems: 'center' },
});
