import { RECORD_TABLE_NAMES } from '../../database/circleRecords';
import type { Reader } from '../../database/database';
import {
  selectDossierMatches,
  selectMentions,
  selectNameMatchIds,
  selectSearchNames,
  type DossierMatch,
  type Mention,
} from '../../database/search';
import { splitQueryWords } from '../../rules/search/folding';
import { matchesNameWithTypo } from '../../rules/search/typos';
import type { Query } from '../liveQueries';

export const SEARCH_PAGE_SIZE = 30;
// Far more than anyone types, and well below SQLite's limit on expression depth.
const MAX_WORD_COUNT = 50;

export interface SearchResults {
  words: string[];
  /** Friends who match by name or nickname or, if nobody does, with one typo. */
  nameMatchIds: string[];
  dossierMatches: DossierMatch[];
  mentions: Mention[];
  /** True if a larger `limit` could give more results. */
  hasMore: boolean;
}

async function findNameMatchIds(
  reader: Reader,
  words: string[],
): Promise<string[]> {
  const exactMatchIds = await selectNameMatchIds(reader, words);
  if (exactMatchIds.length > 0) {
    return exactMatchIds;
  }
  const searchNames = await selectSearchNames(reader);
  return searchNames
    .filter(({ searchName }) => matchesNameWithTypo(searchName, words))
    .map(({ id }) => id);
}

async function searchCircle(
  reader: Reader,
  words: string[],
  limit: number,
): Promise<SearchResults> {
  if (words.length === 0 || words.length > MAX_WORD_COUNT) {
    return {
      words,
      nameMatchIds: [],
      dossierMatches: [],
      mentions: [],
      hasMore: false,
    };
  }
  const nameMatchIds = await findNameMatchIds(reader, words);
  const dossierMatches = await selectDossierMatches(reader, words, limit);
  const mentions = await selectMentions(
    reader,
    words,
    limit - dossierMatches.length,
  );
  const dossierMatchIds = new Set(dossierMatches.map(match => match.friendId));
  return {
    words,
    nameMatchIds: nameMatchIds.filter(id => !dossierMatchIds.has(id)),
    dossierMatches,
    mentions,
    hasMore: dossierMatches.length + mentions.length === limit,
  };
}

/** `limit` bounds the dossier matches and mentions together. Name matches are always complete. */
export function createSearchQuery(
  text: string,
  limit: number = SEARCH_PAGE_SIZE,
): Query<SearchResults> {
  const words = splitQueryWords(text);
  return {
    key: `search:${limit}:${words.join(' ')}`,
    tables: words.length === 0 ? [] : RECORD_TABLE_NAMES,
    read: reader => searchCircle(reader, words, limit),
  };
}
