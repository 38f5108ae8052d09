import { memo } from 'react';

import { useNavigation } from '@react-navigation/native';

import { FRIEND_TAB_ICONS } from '../../data/friendTabs';
import type { Mention, MentionSource } from '../../database/search';
import { buildSnippet } from '../../rules/search/snippet';
import type { FriendTabName } from '../../types/navigation';
import type { FriendSummary } from '../../types/records';
import AppText from '../AppText';
import GlyphDisc from '../GlyphDisc';
import ListRow from '../ListRow';

interface HomeMentionRowProps {
  friend: FriendSummary;
  mention: Mention;
  /** The folded query word to highlight. */
  word: string;
}

const TAB_BY_SOURCE: Record<MentionSource, FriendTabName> = {
  friends: 'Overview',
  catchUps: 'Overview',
  notes: 'Notes',
  photos: 'Scrapbook',
  giftIdeas: 'Gifts',
  specialDates: 'Dates',
};

const HomeMentionRow = ({ friend, mention, word }: HomeMentionRowProps) => {
  const navigation = useNavigation();
  const initialTab = TAB_BY_SOURCE[mention.source];
  const { prefix, match, suffix } = buildSnippet(mention.text, word);
  return (
    <ListRow
      leading={<GlyphDisc Icon={FRIEND_TAB_ICONS[initialTab]} />}
      title={friend.name}
      subtitle={
        <>
          {prefix}
          <AppText size={14} font="bold">
            {match}
          </AppText>
          {suffix}
        </>
      }
      onPress={() =>
        navigation.navigate('Friend', { friendId: friend.id, initialTab })
      }
    />
  );
};

export default memo(HomeMentionRow);
