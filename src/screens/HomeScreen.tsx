import HomeEmptyState from '../components/home/HomeEmptyState';
import HomeHeader from '../components/home/HomeHeader';
import HomeList from '../components/home/HomeList';
import Screen from '../components/Screen';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { circleQuery } from '../services/queries/circleQueries';

const HomeScreen = () => {
  const friends = useLiveQuery(circleQuery);
  const hasFriends = friends !== undefined && friends.length > 0;
  return (
    <Screen>
      <HomeHeader hasFriends={hasFriends} />
      {hasFriends ? (
        <HomeList friends={friends} />
      ) : (
        friends && <HomeEmptyState />
      )}
    </Screen>
  );
};

export default HomeScreen;
