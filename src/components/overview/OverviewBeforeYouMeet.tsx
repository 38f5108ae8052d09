import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useFriend } from '../../context/friendContext';
import { useToday } from '../../context/TodayProvider';
import { DATE_KIND_INFO } from '../../data/dateKinds';
import { FRIEND_TAB_ICONS } from '../../data/friendTabs';
import { formatDayDistance, formatLongDay } from '../../rules/dateFormat';
import { describeDate } from '../../rules/dateLabels';
import {
  listDateReminders,
  sortByTime,
} from '../../rules/reminders/reminderList';
import type { FriendOverview } from '../../services/queries/friendQueries';
import AppText from '../AppText';
import Card from '../Card';
import IconLine from '../IconLine';

const OverviewBeforeYouMeet = ({ overview }: { overview: FriendOverview }) => {
  const { allergies, openNudges, latestNote, specialDates, boughtGifts } =
    overview;
  const friend = useFriend();
  const today = useToday();
  const [nextDate] = sortByTime(
    listDateReminders({ friends: [friend], specialDates }, today),
  );
  const isEmpty =
    !latestNote &&
    [allergies, openNudges, specialDates, boughtGifts].every(
      records => records.length === 0,
    );

  return (
    <Card>
      <AppText role="heading" font="bold">
        Before you meet
      </AppText>
      {allergies.length > 0 && (
        <IconLine Icon={TriangleAlert} iconTone="danger">
          Allergic to{' '}
          <AppText font="bold">
            {allergies.map(entry => entry.value).join(', ')}
          </AppText>
        </IconLine>
      )}
      {openNudges.map(nudge => (
        <IconLine key={nudge.id} Icon={Bell}>
          {nudge.title}
        </IconLine>
      ))}
      {latestNote && (
        <IconLine Icon={FRIEND_TAB_ICONS.Notes} numberOfLines={3}>
          {latestNote.body}
        </IconLine>
      )}
      {nextDate && (
        <IconLine Icon={DATE_KIND_INFO[nextDate.date.kind].Icon}>
          {`${
            describeDate(nextDate.date, friend, nextDate.occurrence).title
          } · ${formatLongDay(nextDate.occurrence, today)}, ${formatDayDistance(
            nextDate.occurrence,
            today,
          )}`}
        </IconLine>
      )}
      {boughtGifts.length > 0 && (
        <IconLine
          Icon={FRIEND_TAB_ICONS.Gifts}
        >{`Bought, not yet given: ${boughtGifts
          .map(gift => gift.title)
          .join(', ')}`}</IconLine>
      )}
      {isEmpty && (
        <AppText tone="muted">
          Their allergies, your latest note, the next date and any waiting gifts
          will gather here.
        </AppText>
      )}
    </Card>
  );
};

export default OverviewBeforeYouMeet;
