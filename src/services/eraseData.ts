import { deleteCircleRecords } from '../database/circleRecords';
import { deviceStateTable } from '../database/tables/deviceState';
import { settingsTable } from '../database/tables/settings';
import type { ServiceContext } from './context';
import { requireOwner } from './lock';
import { purgeDeletedText } from './recordWrites';
import { clearAllDeliveredNotifications } from './reminders/notificationTray';
import { changePhotoFiles } from './storage/photoFiles';
import { deleteAllTemporaryFiles } from './storage/temporaryFiles';

/** Returns the app to the state of a fresh install, keeping the key and the connection. */
export async function eraseAllData(context: ServiceContext): Promise<void> {
  await requireOwner(context, 'Delete all data');
  await changePhotoFiles(context, () =>
    context.database.write(async transaction => {
      await deleteCircleRecords(transaction);
      await settingsTable.deleteAll(transaction);
      await deviceStateTable.deleteAll(transaction);
    }),
  );
  await purgeDeletedText(context);
  await deleteAllTemporaryFiles(context);
  await clearAllDeliveredNotifications(context.platform);
}
