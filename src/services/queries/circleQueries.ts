import {
  friendsTable,
  findFriendSummary,
  selectFriendsByRecency,
  selectFriendSummaries,
} from '../../database/tables/friends';
import { countWaitingGifts } from '../../database/tables/giftIdeas';
import { selectScheduledNudges } from '../../database/tables/nudges';
import {
  selectDatesInRange,
  specialDatesTable,
} from '../../database/tables/specialDates';
import { addDays } from '../../rules/calendar';
import { sortByName } from '../../rules/names';
import { UPCOMING_DAY_COUNT } from '../../rules/reminders/reminderList';
import type { FriendSummary, Nudge, SpecialDate } from '../../types/records';
import type { Day } from '../../types/time';
import type { Query } from '../liveQueries';

/** Every friend, sorted by name. */
export const circleQuery: Query<FriendSummary[]> = {
  key: 'circle',
  tables: [friendsTable.name],
  read: async reader => sortByName(await selectFriendSummaries(reader)),
  // Replacing one row keeps a catch-up as cheap in a large circle as in a small one.
  update: async (reader, previous, { friendIds }) => {
    const changed =
      friendIds?.size === 1
        ? await findFriendSummary(reader, [...friendIds][0])
        : null;
    const keepsPosition =
      changed !== null &&
      previous.some(
        ({ id, name }) => id === changed.id && name === changed.name,
      );
    return keepsPosition
      ? previous.map(friend => (friend.id === changed.id ? changed : friend))
      : circleQuery.read(reader);
  },
};

export const recentFriendsQuery: Query<{ id: string; searchName: string }[]> = {
  key: 'recentFriends',
  tables: ['friends'],
  read: selectFriendsByRecency,
};

export const scheduledNudgesQuery: Query<Nudge[]> = {
  key: 'scheduledNudges',
  tables: ['nudges'],
  read: selectScheduledNudges,
};

export const allDatesQuery: Query<SpecialDate[]> = {
  key: 'allDates',
  tables: ['specialDates'],
  read: reader => specialDatesTable.selectAll(reader),
};

export const waitingGiftCountsQuery: Query<Map<string, number>> = {
  key: 'waitingGiftCounts',
  tables: ['giftIdeas'],
  read: countWaitingGifts,
};

export function createUpcomingDatesQuery(today: Day): Query<SpecialDate[]> {
  return {
    key: `upcomingDates:${today}`,
    tables: ['specialDates'],
    read: reader =>
      selectDatesInRange(reader, today, addDays(today, UPCOMING_DAY_COUNT)),
  };
}
