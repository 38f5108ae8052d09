import type { RecordTable } from '../../database/recordTable';
import { catchUpsTable } from '../../database/tables/catchUps';
import { dossierEntriesTable } from '../../database/tables/dossierEntries';
import {
  friendsTable,
  selectFriendCounts,
  type FriendCounts,
} from '../../database/tables/friends';
import { giftIdeasTable } from '../../database/tables/giftIdeas';
import { findLatestNote, notesTable } from '../../database/tables/notes';
import { nudgesTable } from '../../database/tables/nudges';
import { photosTable } from '../../database/tables/photos';
import { specialDatesTable } from '../../database/tables/specialDates';
import { isAllergy } from '../../rules/dossier';
import type {
  CatchUp,
  CircleRecords,
  DossierEntry,
  Friend,
  GiftIdea,
  Note,
  Nudge,
  RecordTableName,
  SpecialDate,
} from '../../types/records';
import type { Query } from '../liveQueries';

export interface FriendProfile {
  friend: Friend;
  counts: FriendCounts;
}

export interface FriendSchedule {
  specialDates: SpecialDate[];
  openNudges: Nudge[];
}

export interface FriendOverview extends FriendSchedule {
  allergies: DossierEntry[];
  latestNote: Note | null;
  boughtGifts: GiftIdea[];
  catchUps: CatchUp[];
}

function defineChildQuery<Item extends CircleRecords[RecordTableName][number]>(
  table: RecordTable<Item>,
) {
  return (friendId: string): Query<Item[]> => ({
    key: `${table.name}:${friendId}`,
    tables: [table.name],
    read: reader => table.selectByFriend(reader, friendId),
  });
}

export const createNotesQuery = defineChildQuery(notesTable);
export const createPhotosQuery = defineChildQuery(photosTable);
export const createDossierQuery = defineChildQuery(dossierEntriesTable);
export const createGiftsQuery = defineChildQuery(giftIdeasTable);

/** The result is null once the friend has been deleted. */
export function createProfileQuery(
  friendId: string,
): Query<FriendProfile | null> {
  return {
    key: `profile:${friendId}`,
    tables: ['friends', 'notes', 'photos', 'giftIdeas'],
    read: async reader => {
      const friend = await friendsTable.findById(reader, friendId);
      return (
        friend && { friend, counts: await selectFriendCounts(reader, friendId) }
      );
    },
  };
}

export function createScheduleQuery(friendId: string): Query<FriendSchedule> {
  return {
    key: `schedule:${friendId}`,
    tables: ['specialDates', 'nudges'],
    read: async reader => ({
      specialDates: await specialDatesTable.selectByFriend(reader, friendId),
      openNudges: (await nudgesTable.selectByFriend(reader, friendId)).filter(
        nudge => nudge.state === 'scheduled',
      ),
    }),
  };
}

export function createOverviewQuery(friendId: string): Query<FriendOverview> {
  const scheduleQuery = createScheduleQuery(friendId);
  return {
    key: `overview:${friendId}`,
    tables: [
      ...scheduleQuery.tables,
      'dossierEntries',
      'notes',
      'giftIdeas',
      'catchUps',
    ],
    read: async reader => ({
      ...(await scheduleQuery.read(reader)),
      allergies: (
        await dossierEntriesTable.selectByFriend(reader, friendId)
      ).filter(isAllergy),
      latestNote: await findLatestNote(reader, friendId),
      boughtGifts: (
        await giftIdeasTable.selectByFriend(reader, friendId)
      ).filter(gift => gift.status === 'bought'),
      catchUps: await catchUpsTable.selectByFriend(reader, friendId),
    }),
  };
}
