import type { ComponentProps, ReactElement } from 'react';

import { useFriend } from '../../context/friendContext';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Query } from '../../services/liveQueries';
import EmptyState from '../EmptyState';
import ScreenList from '../ScreenList';

interface FriendRecordListProps<Item> {
  layout: 'rows' | 'grid';
  emptyState: ComponentProps<typeof EmptyState>;
  createQuery(friendId: string): Query<Item[]>;
  renderRecord(record: Item, index: number): ReactElement;
}

// Grid cells add their own margin to reach the screen's gutter.
const GRID_PROPS = { masonry: true, numColumns: 2, gutter: 10 };

/** A virtualised list of one kind of the open friend's records. */
const FriendRecordList = <Item extends { id: string }>({
  layout,
  emptyState,
  createQuery,
  renderRecord,
}: FriendRecordListProps<Item>) => {
  const records = useLiveQuery(createQuery(useFriend().id));
  if (!records) {
    return null;
  }
  return (
    <ScreenList
      {...(layout === 'grid' && GRID_PROPS)}
      data={records}
      keyExtractor={record => record.id}
      renderItem={({ item, index }) => renderRecord(item, index)}
      ListEmptyComponent={<EmptyState {...emptyState} />}
    />
  );
};

export default FriendRecordList;
