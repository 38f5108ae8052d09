import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText';
import DatesNudgeRow from '../../components/dates/DatesNudgeRow';
import DatesRow from '../../components/dates/DatesRow';
import ScreenScroll from '../../components/ScreenScroll';
import SectionTitle from '../../components/SectionTitle';
import { useFriend } from '../../context/friendContext';
import { useToday } from '../../context/TodayProvider';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { compareStrings } from '../../rules/text';
import { getNextOccurrence } from '../../rules/yearlyDates';
import { createScheduleQuery } from '../../services/queries/friendQueries';

const DatesScreen = () => {
  const navigation = useNavigation();
  const today = useToday();
  const friendId = useFriend().id;
  const schedule = useLiveQuery(createScheduleQuery(friendId));
  if (!schedule) {
    return null;
  }

  const { openNudges } = schedule;
  const dates = [...schedule.specialDates].sort((left, right) =>
    compareStrings(
      getNextOccurrence(left, today),
      getNextOccurrence(right, today),
    ),
  );
  return (
    <ScreenScroll gap={4}>
      <SectionTitle title="Special dates" count={dates.length} />
      {dates.map(date => (
        <DatesRow key={date.id} date={date} />
      ))}
      {dates.length === 0 && (
        <AppText tone="muted">
          Birthdays, anniversaries, gotcha days: add one once, and it comes
          round every year.
        </AppText>
      )}

      <SectionTitle
        title="Nudges"
        count={openNudges.length}
        action={{
          title: 'Add nudge',
          onPress: () => navigation.navigate('NudgeForm', { friendId }),
        }}
      />
      {openNudges.map(nudge => (
        <DatesNudgeRow key={nudge.id} nudge={nudge} />
      ))}
      {openNudges.length === 0 && (
        <AppText tone="muted">
          Something big coming up for them? A nudge reminds you to ask how it
          went.
        </AppText>
      )}
    </ScreenScroll>
  );
};

export default DatesScreen;
