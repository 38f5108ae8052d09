import { memo } from 'react';

import { useToday } from '../../context/TodayProvider';
import { FRIEND_STATUS_INFO } from '../../data/friendStatuses';
import type { DossierMatch } from '../../database/search';
import { createStylesHook } from '../../hooks/createStylesHook';
import { countDaysBetween } from '../../rules/calendar';
import { getCheckInDueDay } from '../../rules/checkIns';
import { formatDayDistance, formatShortDay } from '../../rules/dateFormat';
import { capitalizeText } from '../../rules/text';
import type { FriendSummary } from '../../types/records';
import type { Day } from '../../types/time';
import AppText from '../AppText';
import FriendCard from './FriendCard';

interface HomeFriendRowProps {
  friend: FriendSummary;
  dossierMatch?: DossierMatch;
}

const RECENT_CONTACT_DAYS = 7;

function describeContactState(friend: FriendSummary, today: Day): string {
  const { status, lastContactAt } = friend;
  const dueDay = getCheckInDueDay(friend);
  if (status !== 'active') {
    return FRIEND_STATUS_INFO[status].title;
  }
  if (
    lastContactAt !== null &&
    countDaysBetween(lastContactAt, today) < RECENT_CONTACT_DAYS
  ) {
    return `Caught up ${formatDayDistance(lastContactAt, today)}`;
  }
  if (dueDay !== null) {
    return dueDay <= today
      ? 'Time to say hello'
      : `Next check-in ${formatShortDay(dueDay, today)}`;
  }
  return lastContactAt === null
    ? 'No catch-ups yet'
    : `Caught up ${formatShortDay(lastContactAt, today)}`;
}

const HomeFriendRow = ({ friend, dossierMatch }: HomeFriendRowProps) => {
  const styles = useStyles();
  const today = useToday();
  return (
    <FriendCard
      friend={friend}
      title={friend.name}
      subtitle={
        dossierMatch
          ? `${dossierMatch.key}: ${dossierMatch.value}`
          : describeContactState(friend, today)
      }
      badge={
        <AppText size={11} font="bold" style={styles.tag}>
          {capitalizeText(friend.relationship)}
        </AppText>
      }
      initialTab={dossierMatch && 'Dossier'}
    />
  );
};

export default memo(HomeFriendRow);

const useStyles = createStylesHook(theme => ({
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: theme.surface,
  },
}));
