import { photosTable } from '../database/tables/photos';
import type { PhotoFormValues, RecordKey } from '../types/forms';
import type { ServiceContext } from './context';
import { deleteRecords, writeRecords } from './recordWrites';
import { changePhotoFiles, storePhotoFile } from './storage/photoFiles';

/** `pickedPath` is a path that `pickPhoto` returned. */
export function addPhoto(
  context: ServiceContext,
  key: RecordKey,
  values: PhotoFormValues,
  pickedPath: string,
): Promise<void> {
  return changePhotoFiles(context, async () => {
    const fileUri = await storePhotoFile(context, pickedPath);
    await writeRecords(context, transaction =>
      photosTable.saveRecord(transaction, {
        ...key,
        ...values,
        fileUri,
        createdAt: context.clock.getInstant(),
      }),
    );
  });
}

export async function updatePhoto(
  context: ServiceContext,
  key: RecordKey,
  values: PhotoFormValues,
): Promise<void> {
  await writeRecords(context, transaction =>
    photosTable.updateRecord(transaction, key.id, values),
  );
}

export function deletePhoto(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  return changePhotoFiles(context, () =>
    deleteRecords(context, transaction =>
      photosTable.deleteById(transaction, key.id),
    ),
  );
}
