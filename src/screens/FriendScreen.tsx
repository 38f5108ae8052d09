import { useEffect } from 'react';

import { useIsFocused } from '@react-navigation/native';

import Screen from '../components/Screen';
import { FriendContext } from '../context/friendContext';
import { useLiveQuery } from '../hooks/useLiveQuery';
import FriendTabs from '../navigations/FriendTabs';
import { createProfileQuery } from '../services/queries/friendQueries';
import type { ScreenProps } from '../types/navigation';

const FriendScreen = ({ navigation, route }: ScreenProps<'Friend'>) => {
  const { friendId, initialTab } = route.params;
  const profile = useLiveQuery(createProfileQuery(friendId));
  const isFocused = useIsFocused();
  const isDeleted = profile === null;

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen>
      {profile && (
        <FriendContext value={profile.friend}>
          <FriendTabs counts={profile.counts} initialTab={initialTab} />
        </FriendContext>
      )}
    </Screen>
  );
};

export default FriendScreen;
