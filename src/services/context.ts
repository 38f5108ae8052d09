import type { Database } from '../database/database';
import type { AppPlatform } from '../platform/platform';
import type { Mutex } from '../rules/mutex';
import type { Clock } from './clock';
import type { StoragePaths } from './storage/paths';

/** The first parameter of every service function. */
export interface ServiceContext {
  platform: AppPlatform;
  database: Database;
  clock: Clock;
  paths: StoragePaths;
  /** Guards the photo directory. Acquire it before the database queue, never inside a transaction. */
  storageLock: Mutex;
  createId(): string;
}

/** Reverts the action that returned it. */
export type Undo = () => Promise<void>;

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
