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

export interface QueryState<Result> {
  /** Undefined until the first successful read. */
  data: Result | undefined;
  hasFailed: boolean;
}

/** Keeps the result of one query current while it has subscribers. */
export class LiveQuery<Result> {
  private readonly state = new Observable<QueryState<Result>>({
    data: undefined,
    hasFailed: false,
  });
  private readonly database: Database;
  private readonly query: Query<Result>;
  private readonly onInactive: () => void;
  private subscriberCount = 0;
  private stopWatching = (): void => undefined;

  constructor(
    database: Database,
    query: Query<Result>,
    onInactive: () => void,
  ) {
    this.database = database;
    this.query = query;
    this.onInactive = onInactive;
  }

  getState = (): QueryState<Result> => this.state.getValue();

  subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = this.state.subscribe(listener);
    this.subscriberCount += 1;
    if (this.subscriberCount === 1) {
      this.stopWatching = this.database.subscribe(this.query.tables, change =>
        this.refresh(change),
      );
      this.refresh();
    }
    return () => {
      unsubscribe();
      this.subscriberCount -= 1;
      if (this.subscriberCount === 0) {
        this.stopWatching();
        this.onInactive();
      }
    };
  };

  refresh(change?: DatabaseChange): Promise<void> {
    const { read, update } = this.query;
    return this.database.read(async reader => {
      const { data: previous, hasFailed } = this.getState();
      try {
        const canUpdate =
          update && change && previous !== undefined && !hasFailed;
        const data = await (canUpdate
          ? update(reader, previous, change)
          : read(reader));
        this.state.setValue({ data, hasFailed: false });
      } catch {
        this.state.setValue({ data: previous, hasFailed: true });
      }
    });
  }
}

export class LiveQueryCache {
  private readonly database: Database;
  private readonly liveQueriesByKey = new Map<string, unknown>();

  constructor(database: Database) {
    this.database = database;
  }

  getLiveQuery<Result>(query: Query<Result>): LiveQuery<Result> {
    if (!this.liveQueriesByKey.has(query.key)) {
      this.liveQueriesByKey.set(
        query.key,
        new LiveQuery(this.database, query, () =>
          this.liveQueriesByKey.delete(query.key),
        ),
      );
    }
    return this.liveQueriesByKey.get(query.key) as LiveQuery<Result>;
  }
}
