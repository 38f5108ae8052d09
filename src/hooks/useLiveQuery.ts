import { useSyncExternalStore } from 'react';

import { useRuntime } from '../context/runtimeContext';
import type { Query } from '../services/liveQueries';

/** Returns undefined until the first read. `ReadFailureBanner` reports any read that fails. */
export function useLiveQuery<Result>(query: Query<Result>): Result | undefined {
  const liveQuery = useRuntime().liveQueries.getLiveQuery(query);
  return useSyncExternalStore(liveQuery.subscribe, liveQuery.getResult);
}
