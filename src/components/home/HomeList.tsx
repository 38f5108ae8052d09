import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FlashListRef } from '@shopify/flash-list';

import { RELATIONSHIPS } from '../../constants/recordOptions';
import {
  useHomeItems,
  type HomeItem,
  type RelationshipFilter,
} from '../../hooks/useHomeItems';
import { setSearchText } from '../../redux/searchSlice';
import { useInterfaceDispatch, useInterfaceState } from '../../redux/store';
import type { FriendSummary } from '../../types/records';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import RemindersOffBanner from '../reminders/RemindersOffBanner';
import ScreenList from '../ScreenList';
import SearchBar from '../SearchBar';
import SectionTitle from '../SectionTitle';
import HomeDueNow from './HomeDueNow';
import HomeExportCard from './HomeExportCard';
import HomeFriendRow from './HomeFriendRow';
import HomeMentionRow from './HomeMentionRow';
import HomeUpcoming from './HomeUpcoming';

const FILTERS: RelationshipFilter[] = ['all', ...RELATIONSHIPS];

function renderItem({ item }: { item: HomeItem }) {
  switch (item.type) {
    case 'friend':
      return (
        <HomeFriendRow friend={item.friend} dossierMatch={item.dossierMatch} />
      );
    case 'mentionsTitle':
      return <SectionTitle title="Also mentioned" />;
    case 'mention':
      return (
        <HomeMentionRow
          friend={item.friend}
          mention={item.mention}
          word={item.word}
        />
      );
  }
}

const HomeList = ({ friends }: { friends: FriendSummary[] }) => {
  const dispatch = useInterfaceDispatch();
  const searchText = useInterfaceState(state => state.search.text);
  const [filter, setFilter] = useState<RelationshipFilter>('all');
  const { items, loadMoreResults } = useHomeItems(friends, searchText, filter);
  const listRef = useRef<FlashListRef<HomeItem>>(null);
  const isSearching = searchText.trim() !== '';

  // A query hides the sections above the search bar, which moves it to the top of the list.
  useEffect(() => {
    if (isSearching) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [isSearching]);

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      onEndReached={loadMoreResults}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isSearching && (
            <>
              <RemindersOffBanner />
              <HomeExportCard />
              <HomeDueNow />
              <HomeUpcoming friends={friends} />
              <SectionTitle title="Your circle" count={friends.length} />
            </>
          )}
          <View style={styles.search}>
            <SearchBar
              placeholder="Search people, notes, favourites"
              value={searchText}
              onChange={text => dispatch(setSearchText(text))}
            />
            {!isSearching && (
              <ChipGroup
                label="Filter by relationship"
                options={FILTERS}
                value={filter}
                onChange={setFilter}
              />
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            title="Nothing found"
            message="Try fewer words, or just part of one."
          />
        ) : (
          <EmptyState
            title="Nobody here yet"
            message="Choose All to see your whole circle."
          />
        )
      }
    />
  );
};

export default HomeList;

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },

  search: { gap: 4 },
});
