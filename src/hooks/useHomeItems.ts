import { useMemo, useState } from 'react';

import type { DossierMatch, Mention } from '../database/search';
import { indexById } from '../rules/collections';
import {
  createSearchQuery,
  SEARCH_PAGE_SIZE,
  type SearchResults,
} from '../services/queries/searchQuery';
import type { FriendSummary, Relationship } from '../types/records';
import { useLiveQuery } from './useLiveQuery';

export type RelationshipFilter = Relationship | 'all';

export type HomeItem =
  | {
      type: 'friend';
      key: string;
      friend: FriendSummary;
      dossierMatch?: DossierMatch;
    }
  | { type: 'mentionsTitle'; key: string }
  | {
      type: 'mention';
      key: string;
      friend: FriendSummary;
      mention: Mention;
      word: string;
    };

function createFriendItem(
  friend: FriendSummary,
  dossierMatch?: DossierMatch,
): HomeItem {
  return { type: 'friend', key: friend.id, friend, dossierMatch };
}

function listResultItems(
  friends: FriendSummary[],
  results: SearchResults,
): HomeItem[] {
  const friendsById = indexById(friends);
  const nameMatchIds = new Set(results.nameMatchIds);
  const items = friends
    .filter(({ id }) => nameMatchIds.has(id))
    .map(friend => createFriendItem(friend));

  for (const match of results.dossierMatches) {
    const friend = friendsById.get(match.friendId);
    if (friend) {
      items.push(createFriendItem(friend, match));
    }
  }
  if (results.mentions.length > 0) {
    items.push({ type: 'mentionsTitle', key: 'title:mentions' });
  }
  for (const mention of results.mentions) {
    const friend = friendsById.get(mention.friendId);
    if (friend) {
      items.push({
        type: 'mention',
        key: `${mention.source}:${mention.id}`,
        friend,
        mention,
        word: results.words[0],
      });
    }
  }
  return items;
}

/** Returns the rows of Home's list: the filtered circle, or the results for `searchText`. */
export function useHomeItems(
  friends: FriendSummary[],
  searchText: string,
  filter: RelationshipFilter,
) {
  const [paging, setPaging] = useState({ searchText, limit: SEARCH_PAGE_SIZE });
  const limit =
    paging.searchText === searchText ? paging.limit : SEARCH_PAGE_SIZE;
  const loadedResults = useLiveQuery(createSearchQuery(searchText, limit));

  // The previous results stay until the next arrive, so the list does not flash on each keystroke.
  const [latestResults, setLatestResults] = useState(loadedResults);
  if (loadedResults && loadedResults !== latestResults) {
    setLatestResults(loadedResults);
  }
  const results =
    searchText !== '' && latestResults?.words.length ? latestResults : null;

  const items = useMemo(
    () =>
      results
        ? listResultItems(friends, results)
        : friends
            .filter(
              ({ relationship }) => filter === 'all' || relationship === filter,
            )
            .map(friend => createFriendItem(friend)),
    [filter, friends, results],
  );

  const loadMoreResults = (): void => {
    if (loadedResults?.hasMore) {
      setPaging({ searchText, limit: limit * 2 });
    }
  };
  return { items, loadMoreResults };
}
