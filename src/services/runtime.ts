import type { AppPlatform } from '../platform/platform';
import { Mutex } from '../rules/mutex';
import { createClock } from './clock';
import type { ServiceContext } from './context';
import { LiveQueryCache } from './liveQueries';
import { createUuid } from './randomIds';
import { ReminderQueue } from './reminders/reminderQueue';
import { openEncryptedDatabase } from './storage/encryptedDatabase';
import type { StoragePaths } from './storage/paths';
import { sweepPhotoFiles } from './storage/photoFiles';
import { deleteAbandonedTemporaryFiles } from './storage/temporaryFiles';

/** Everything that exists once the database is open. */
export interface Runtime extends ServiceContext {
  liveQueries: LiveQueryCache;
  reminderQueue: ReminderQueue;
}

export async function createRuntime(
  platform: AppPlatform,
  paths: StoragePaths,
): Promise<Runtime> {
  // Creating the directory at each start also renews its exclusion from system backups.
  await platform.files.createDirectory(paths.dataDirectory);
  await platform.files.createDirectory(paths.photoDirectory);
  const { database, isNew } = await openEncryptedDatabase(platform, paths);
  const context: ServiceContext = {
    platform,
    database,
    paths,
    clock: createClock(platform.systemClock),
    storageLock: new Mutex(),
    createId: () => createUuid(platform.random),
  };

  await deleteAbandonedTemporaryFiles(context);
  if (!isNew) {
    // Not awaited, so that listing thousands of photos does not delay the first screen.
    context.storageLock.runExclusive(() => sweepPhotoFiles(context));
  }
  const reminderQueue = new ReminderQueue(context);
  reminderQueue.startWatching();
  return {
    ...context,
    liveQueries: new LiveQueryCache(database),
    reminderQueue,
  };
}
