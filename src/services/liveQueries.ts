import type {
  Database,
  DatabaseChange,
  Reader,
  TableName,
} from '../database/database';
import { Observable } from '../rules/observable';

export interface Query<Result> {
  /** Equal for queries that give the same result, which then share one read. */
  key: string;
  /** The query runs again after a commit to any of these. */
  tables: readonly TableName[];
  read(reader: Reader): Promise<Result>;
  /** Optionally brings `previous` up to date more cheaply than `read`. */
  update?(
    reader: Reader,
    previous: Result,
    change: DatabaseChange,
  ): Promise<Result>;
}

/** Keeps the result of one query current while it has subscribers. */
export interface LiveQuery<Result> {
  /** Returns undefined until the first successful read. */
  getResult(): Result | undefined;
  subscribe(listener: () => void): () => void;
  refreshResult(): Promise<void>;
}

export class LiveQueryCache {
  /** The keys of the active queries whose last read failed. */
  readonly failedKeys = new Observable<string[]>([]);
  private readonly database: Database;
  private readonly liveQueriesByKey = new Map<string, LiveQuery<unknown>>();

  constructor(database: Database) {
    this.database = database;
  }

  getLiveQuery<Result>(query: Query<Result>): LiveQuery<Result> {
    const liveQuery =
      this.liveQueriesByKey.get(query.key) ?? this.createLiveQuery(query);
    this.liveQueriesByKey.set(query.key, liveQuery);
    return liveQuery as LiveQuery<Result>;
  }

  retryFailedQueries(): void {
    this.failedKeys
      .getValue()
      .forEach(key => this.liveQueriesByKey.get(key)?.refreshResult());
  }

  private hasFailed(key: string): boolean {
    return this.failedKeys.getValue().includes(key);
  }

  private setFailed(key: string, hasFailed: boolean): void {
    if (hasFailed !== this.hasFailed(key)) {
      const otherKeys = this.failedKeys
        .getValue()
        .filter(otherKey => otherKey !== key);
      this.failedKeys.setValue(hasFailed ? [...otherKeys, key] : otherKeys);
    }
  }

  private createLiveQuery<Result>({
    key,
    tables,
    read,
    update,
  }: Query<Result>): LiveQuery<Result> {
    const result = new Observable<Result | undefined>(undefined);
    let subscriberCount = 0;
    let stopWatching: (() => void) | undefined;

    const refreshResult = (change?: DatabaseChange): Promise<void> =>
      this.database.read(async reader => {
        const previous = result.getValue();
        const canUpdate =
          update && change && previous !== undefined && !this.hasFailed(key);
        try {
          result.setValue(
            await (canUpdate ? update(reader, previous, change) : read(reader)),
          );
          this.setFailed(key, false);
        } catch {
          this.setFailed(key, subscriberCount > 0);
        }
      });

    const subscribe = (listener: () => void): (() => void) => {
      const unsubscribe = result.subscribe(listener);
      subscriberCount += 1;
      if (subscriberCount === 1) {
        // A screen that replaces another can subscribe just after that one has evicted the query.
        this.liveQueriesByKey.set(key, liveQuery);
        stopWatching = this.database.subscribe(tables, refreshResult);
        refreshResult();
      }
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount === 0) {
          stopWatching?.();
          this.liveQueriesByKey.delete(key);
          this.setFailed(key, false);
        }
      };
    };

    const liveQuery = { getResult: result.getValue, subscribe, refreshResult };
    return liveQuery;
  }
}
