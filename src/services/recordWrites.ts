import type { Reader, Transaction } from '../database/database';
import { deviceStateTable } from '../database/tables/deviceState';
import { friendsTable } from '../database/tables/friends';
import { AppError } from '../rules/appError';
import type { Friend } from '../types/records';
import type { ServiceContext } from './context';
import { attemptCleanup } from './storage/fileOperations';
import { deleteTemporaryExports } from './storage/temporaryFiles';

/** Runs `task` in a transaction and notes that the circle has changes that no export contains. */
export function writeRecords<Result>(
  context: ServiceContext,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.database.write(async transaction => {
    const result = await task(transaction);
    const { changedSince } = await deviceStateTable.selectValues(transaction);
    if (changedSince === null) {
      await deviceStateTable.updateValues(transaction, {
        changedSince: context.clock.getToday(),
      });
    }
    return result;
  });
}

/** Removes the remaining copies of deleted text: the write-ahead log and temporary exports. */
export async function purgeDeletedText(context: ServiceContext): Promise<void> {
  await attemptCleanup(() => context.database.truncateWriteAheadLog());
  await deleteTemporaryExports(context);
}

export async function deleteRecords(
  context: ServiceContext,
  task: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await writeRecords(context, task);
  await purgeDeletedText(context);
}

export async function requireFriend(
  reader: Reader,
  friendId: string,
): Promise<Friend> {
  const friend = await friendsTable.findById(reader, friendId);
  if (!friend) {
    throw new AppError(
      'recordNotFound',
      'This person is no longer in your circle.',
    );
  }
  return friend;
}
