import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER } from '../../constants/layout';
import { useToday } from '../../context/TodayProvider';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import {
  getReminderKey,
  listUpcomingDates,
} from '../../rules/reminders/reminderList';
import { createUpcomingDatesQuery } from '../../services/queries/circleQueries';
import type { FriendSummary } from '../../types/records';
import type { DateReminder } from '../../types/reminders';
import SectionTitle from '../SectionTitle';
import HomeUpcomingBubble from './HomeUpcomingBubble';

const renderBubble = ({ item }: { item: DateReminder }) => (
  <HomeUpcomingBubble
    friend={item.friend}
    date={item.date}
    occurrence={item.occurrence}
  />
);

const HomeUpcoming = ({ friends }: { friends: FriendSummary[] }) => {
  const today = useToday();
  const specialDates = useLiveQuery(createUpcomingDatesQuery(today));
  const reminders = useMemo(
    () =>
      listUpcomingDates({ friends, specialDates: specialDates ?? [] }, today),
    [friends, specialDates, today],
  );

  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Upcoming" count={reminders.length} />
      <FlatList
        horizontal
        data={reminders}
        keyExtractor={getReminderKey}
        renderItem={renderBubble}
        initialNumToRender={6}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
    </>
  );
};

export default HomeUpcoming;

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },

  content: { paddingHorizontal: GUTTER - 3, paddingTop: 2 },
});
