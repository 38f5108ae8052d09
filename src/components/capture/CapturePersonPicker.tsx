import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import { indexById } from '../../rules/collections';
import { containsAllWords, splitQueryWords } from '../../rules/search/folding';
import {
  circleQuery,
  recentFriendsQuery,
} from '../../services/queries/circleQueries';
import AppText from '../AppText';
import Avatar from '../Avatar';
import ErrorText from '../ErrorText';
import FieldGroup from '../form/FieldGroup';
import ListRow from '../ListRow';
import SearchBar from '../SearchBar';
import SelectionMark from '../SelectionMark';

interface CapturePersonPickerProps {
  selectedId: string;
  error?: string;
  onSelect(friendId: string): void;
}

const VISIBLE_FRIEND_COUNT = 30;

const CapturePersonPicker = ({
  selectedId,
  error,
  onSelect,
}: CapturePersonPickerProps) => {
  const [searchText, setSearchText] = useState('');
  const circle = useLiveQuery(circleQuery);
  const recentFriends = useLiveQuery(recentFriendsQuery);
  const friendsById = useMemo(() => indexById(circle ?? []), [circle]);

  const words = splitQueryWords(searchText);
  const matchingIds = (recentFriends ?? [])
    .filter(({ searchName }) => containsAllWords(searchName, words))
    .slice(0, VISIBLE_FRIEND_COUNT)
    .map(({ id }) => id);
  const visibleIds = matchingIds.includes(selectedId)
    ? matchingIds
    : [selectedId, ...matchingIds];
  const friends = visibleIds.flatMap(id => friendsById.get(id) ?? []);

  return (
    <FieldGroup label="Who is it about?">
      <ErrorText message={error} />
      <SearchBar
        placeholder="Search people"
        value={searchText}
        onChange={setSearchText}
      />
      <View role="radiogroup" aria-label="Person">
        {friends.map(friend => (
          <ListRow
            key={friend.id}
            role="radio"
            isChecked={friend.id === selectedId}
            title={friend.name}
            leading={<Avatar friend={friend} size={40} />}
            badge={<SelectionMark isSelected={friend.id === selectedId} />}
            onPress={() => onSelect(friend.id)}
          />
        ))}
      </View>
      {recentFriends && matchingIds.length === 0 && (
        <AppText tone="muted" isCentered>
          Nobody in your circle has that name.
        </AppText>
      )}
    </FieldGroup>
  );
};

export default CapturePersonPicker;
