import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText';
import OverviewBeforeYouMeet from '../../components/overview/OverviewBeforeYouMeet';
import OverviewCatchUpRow from '../../components/overview/OverviewCatchUpRow';
import OverviewCheckIn from '../../components/overview/OverviewCheckIn';
import OverviewOriginStory from '../../components/overview/OverviewOriginStory';
import ScreenList from '../../components/ScreenList';
import SectionTitle from '../../components/SectionTitle';
import { useFriend } from '../../context/friendContext';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { createOverviewQuery } from '../../services/queries/friendQueries';

const OverviewScreen = () => {
  const navigation = useNavigation();
  const friend = useFriend();
  const overview = useLiveQuery(createOverviewQuery(friend.id));

  if (!overview) {
    return null;
  }
  return (
    <ScreenList
      data={overview.catchUps}
      keyExtractor={catchUp => catchUp.id}
      renderItem={({ item }) => <OverviewCatchUpRow catchUp={item} />}
      ListHeaderComponent={
        <View style={styles.cards}>
          <OverviewCheckIn />
          {friend.status !== 'remembered' && (
            <OverviewBeforeYouMeet overview={overview} />
          )}
          <OverviewOriginStory />
          <SectionTitle
            title="Catch-ups"
            count={overview.catchUps.length}
            action={{
              title: 'Log an earlier one',
              onPress: () =>
                navigation.navigate('CatchUpForm', { friendId: friend.id }),
            }}
          />
        </View>
      }
      ListEmptyComponent={
        <AppText tone="muted">
          Each time you catch up, the day is kept here.
        </AppText>
      }
    />
  );
};

export default OverviewScreen;

const styles = StyleSheet.create({
  cards: { gap: 10 },
});
