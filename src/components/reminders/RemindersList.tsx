import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Bell from 'lucide-react-native/icons/bell';

import { GUTTER } from '../../constants/layout';
import { useToday } from '../../context/TodayProvider';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { addDays } from '../../rules/calendar';
import {
  getReminderKey,
  listAllReminders,
  PAST_DATE_RETENTION_DAYS,
} from '../../rules/reminders/reminderList';
import { insertSectionTitles } from '../../rules/reminders/reminderSections';
import {
  allDatesQuery,
  circleQuery,
  createUpcomingDatesQuery,
  scheduledNudgesQuery,
  waitingGiftCountsQuery,
} from '../../services/queries/circleQueries';
import EmptyState from '../EmptyState';
import ScreenList from '../ScreenList';
import SectionTitle from '../SectionTitle';
import ReminderRow from './ReminderRow';

const SCREENFUL_ROW_COUNT = 20;

const RemindersList = () => {
  const today = useToday();
  // Deferred, so that rebuilding this list never delays a catch-up made on another screen.
  const friends = useDeferredValue(useLiveQuery(circleQuery));
  const nudges = useLiveQuery(scheduledNudgesQuery);
  const giftCounts = useLiveQuery(waitingGiftCountsQuery);
  // A large circle has thousands of dates, so the first frame shows only those of the nearest weeks.
  const [hasRendered, setHasRendered] = useState(false);
  const nearDatesQuery = createUpcomingDatesQuery(
    addDays(today, -PAST_DATE_RETENTION_DAYS),
  );
  const nearDates = useLiveQuery(nearDatesQuery);
  const needsAllDates =
    hasRendered ||
    (nearDates !== undefined && nearDates.length < SCREENFUL_ROW_COUNT);
  const loadedDates = useLiveQuery(
    needsAllDates ? allDatesQuery : nearDatesQuery,
  );
  const specialDates = hasRendered ? loadedDates ?? nearDates : loadedDates;
  const items = useMemo(
    () =>
      friends &&
      specialDates &&
      nudges &&
      insertSectionTitles(
        listAllReminders({ friends, specialDates, nudges }, today),
        today,
      ),
    [friends, nudges, specialDates, today],
  );

  if (!items) {
    return null;
  }
  return (
    <ScreenList
      gutter={0}
      onLoad={() => setTimeout(() => setHasRendered(true), 0)}
      data={items}
      keyExtractor={item =>
        item.kind === 'sectionTitle' ? item.title : getReminderKey(item)
      }
      getItemType={item => (item.kind === 'sectionTitle' ? 'title' : 'row')}
      renderItem={({ item }) =>
        item.kind === 'sectionTitle' ? (
          <View style={styles.inset}>
            <SectionTitle title={item.title} count={item.count} />
          </View>
        ) : (
          <ReminderRow
            reminder={item}
            waitingGiftCount={giftCounts?.get(item.friend.id) ?? 0}
          />
        )
      }
      ListEmptyComponent={
        <View style={styles.inset}>
          <EmptyState
            Icon={Bell}
            title="All quiet for now"
            message="Give someone a check-in rhythm, a birthday or a nudge, and it will wait for you here."
          />
        </View>
      }
    />
  );
};

export default RemindersList;

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER },
});
