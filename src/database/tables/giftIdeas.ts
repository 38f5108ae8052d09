import { giftIdeaSchema } from '../../rules/schemas/records';
import type { GiftIdea } from '../../types/records';
import type { Reader } from '../database';
import { RecordTable } from '../recordTable';

export const giftIdeasTable = new RecordTable<GiftIdea>({
  name: 'giftIdeas',
  schema: giftIdeaSchema,
  fields: giftIdeaSchema.shape,
  searchColumns: {
    searchText: gift => [gift.title, gift.priceHint, gift.note].join(' '),
  },
  // Independent of status, so a row stays where it is when its status changes.
  displayOrder: 'createdAt DESC, rowid DESC',
});

/** Maps a friend's id to the number of their gifts that have not been given yet. */
export async function countWaitingGifts(
  reader: Reader,
): Promise<Map<string, number>> {
  const rows = await reader.select<{ friendId: string; giftCount: number }>(
    "SELECT friendId, count(*) AS giftCount FROM giftIdeas WHERE status <> 'given' GROUP BY friendId",
  );
  return new Map(rows.map(row => [row.friendId, row.giftCount]));
}
