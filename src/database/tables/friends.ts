import { joinNameAndNickname } from '../../rules/names';
import { friendFieldsSchema, friendSchema } from '../../rules/schemas/records';
import type { Friend, FriendSummary } from '../../types/records';
import type { Reader } from '../database';
import { RecordTable } from '../recordTable';

const SUMMARY_SQL = `SELECT id, name, relationship, avatarUri, paletteId, rhythm, status,
  lastContactAt, nextCheckInAt, snoozedUntil FROM friends`;

export interface FriendCounts {
  noteCount: number;
  photoCount: number;
  giftCount: number;
}

export const friendsTable = new RecordTable<Friend>({
  name: 'friends',
  schema: friendSchema,
  fields: friendFieldsSchema.shape,
  searchColumns: {
    searchName: joinNameAndNickname,
    searchText: friend => friend.originStory,
  },
});

/** The order is close to the locale's collation, which makes the final sort cheap. */
export function selectFriendSummaries(
  reader: Reader,
): Promise<FriendSummary[]> {
  return reader.select(`${SUMMARY_SQL} ORDER BY searchName, id`);
}

export async function findFriendSummary(
  reader: Reader,
  friendId: string,
): Promise<FriendSummary | null> {
  const [summary] = await reader.select<FriendSummary>(
    `${SUMMARY_SQL} WHERE id = ?`,
    [friendId],
  );
  return summary ?? null;
}

export async function selectFriendCounts(
  reader: Reader,
  friendId: string,
): Promise<FriendCounts> {
  const [counts] = await reader.select<FriendCounts>(
    `SELECT (SELECT count(*) FROM notes WHERE friendId = ?) AS noteCount,
      (SELECT count(*) FROM photos WHERE friendId = ?) AS photoCount,
      (SELECT count(*) FROM giftIdeas WHERE friendId = ?) AS giftCount`,
    [friendId, friendId, friendId],
  );
  return counts;
}

/** Orders friends by their latest note, gift idea, catch-up or edit. */
export function selectFriendsByRecency(
  reader: Reader,
): Promise<{ id: string; searchName: string }[]> {
  return reader.select(
    `SELECT id, searchName FROM friends ORDER BY max(
      updatedAt,
      coalesce(lastContactAt, ''),
      coalesce((SELECT max(createdAt) FROM notes WHERE friendId = friends.id), ''),
      coalesce((SELECT max(createdAt) FROM giftIdeas WHERE friendId = friends.id), '')
    ) DESC, searchName`,
  );
}
