import type { Reader } from './database';

/** The SQL expression for the text that a match in each table shows, in the order of the results. */
const MENTION_TEXT_BY_SOURCE = {
  specialDates: "coalesce(petName || ' ', '') || label",
  notes: 'body',
  giftIdeas:
    "title || coalesce(' · ' || priceHint, '') || coalesce(' · ' || note, '')",
  photos: 'caption',
  friends: 'originStory',
  catchUps: 'note',
};

export type MentionSource = keyof typeof MENTION_TEXT_BY_SOURCE;

export interface Mention {
  source: MentionSource;
  id: string;
  friendId: string;
  text: string;
}

export interface DossierMatch {
  friendId: string;
  key: string;
  value: string;
}

// `instr` treats every character of a word literally, unlike LIKE or a full-text query.
function buildWordConditions(
  column: string,
  words: string[],
  operator: 'AND' | 'OR',
): string {
  return words.map(() => `instr(${column}, ?)`).join(` ${operator} `);
}

export function selectSearchNames(
  reader: Reader,
): Promise<{ id: string; searchName: string }[]> {
  return reader.select('SELECT id, searchName FROM friends');
}

export async function selectNameMatchIds(
  reader: Reader,
  words: string[],
): Promise<string[]> {
  const rows = await reader.select<{ id: string }>(
    `SELECT id FROM friends WHERE ${buildWordConditions(
      'searchName',
      words,
      'AND',
    )}`,
    words,
  );
  return rows.map(row => row.id);
}

/** Selects one entry for each friend who has all `words` only with the help of their dossier. */
export function selectDossierMatches(
  reader: Reader,
  words: string[],
  limit: number,
): Promise<DossierMatch[]> {
  const hasWord = `(instr(searchName, ?) OR EXISTS (
    SELECT 1 FROM dossierEntries AS other WHERE other.friendId = friends.id AND instr(other.searchText, ?)))`;
  return reader.select(
    `SELECT friendId, key, value FROM (
        SELECT friendId, key, value, min(rowid) FROM dossierEntries NOT INDEXED
        WHERE ${buildWordConditions(
          'searchText',
          words,
          'OR',
        )} GROUP BY friendId
      ) JOIN friends ON friends.id = friendId
      WHERE NOT (${buildWordConditions('searchName', words, 'AND')})
        AND ${words.map(() => hasWord).join(' AND ')}
      ORDER BY searchName LIMIT ?`,
    [...words, ...words, ...words.flatMap(word => [word, word]), limit],
  );
}

/** Selects up to `limit` records that contain all `words`, newest first within each table. */
export async function selectMentions(
  reader: Reader,
  words: string[],
  limit: number,
): Promise<Mention[]> {
  const mentions: Mention[] = [];
  for (const [source, textSql] of Object.entries(MENTION_TEXT_BY_SOURCE)) {
    if (mentions.length < limit) {
      const rows = await reader.select<Mention>(
        `SELECT '${source}' AS source, id, ${
          source === 'friends' ? 'id' : 'friendId'
        } AS friendId, ${textSql} AS text
          FROM ${source} WHERE ${buildWordConditions(
          'searchText',
          words,
          'AND',
        )}
          ORDER BY rowid DESC LIMIT ?`,
        [...words, limit - mentions.length],
      );
      mentions.push(...rows);
    }
  }
  return mentions;
}
