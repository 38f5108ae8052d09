import { giftIdeasTable } from '../database/tables/giftIdeas';
import type { GiftFormValues, RecordKey } from '../types/forms';
import type { GiftStatus } from '../types/records';
import type { ServiceContext } from './context';
import { deleteRecords, writeRecords } from './recordWrites';

export function saveGift(
  context: ServiceContext,
  key: RecordKey,
  values: GiftFormValues,
): Promise<void> {
  return writeRecords(context, async transaction => {
    const saved = await giftIdeasTable.findById(transaction, key.id);
    await giftIdeasTable.saveRecord(transaction, {
      ...key,
      ...values,
      createdAt: saved?.createdAt ?? context.clock.getInstant(),
    });
  });
}

export async function setGiftStatus(
  context: ServiceContext,
  giftId: string,
  status: GiftStatus,
): Promise<void> {
  await writeRecords(context, transaction =>
    giftIdeasTable.updateRecord(transaction, giftId, { status }),
  );
}

export function deleteGift(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  return deleteRecords(context, transaction =>
    giftIdeasTable.deleteById(transaction, key.id),
  );
}
