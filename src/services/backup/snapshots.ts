import { SCHEMA_VERSION } from '../../constants/limits';
import {
  deleteCircleRecords,
  insertCircleRecords,
  selectCircleRecords,
} from '../../database/circleRecords';
import { deviceStateTable } from '../../database/tables/deviceState';
import { settingsTable } from '../../database/tables/settings';
import { deriveSnapshotFields } from '../../rules/backup/derivedFields';
import { validateSnapshot } from '../../rules/backup/snapshotValidation';
import type { Snapshot } from '../../types/records';
import type { ServiceContext } from '../context';
import { purgeDeletedText } from '../recordWrites';
import { clearAllDeliveredNotifications } from '../reminders/notificationTray';

export function readSnapshot(context: ServiceContext): Promise<Snapshot> {
  return context.database.read(async reader => ({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: context.clock.getInstant(),
    ...(await selectCircleRecords(reader)),
    settings: await settingsTable.selectValues(reader),
  }));
}

/** Turns a parsed `data.json` into a complete snapshot, or throws an `AppError`. */
export function parseSnapshot(
  context: ServiceContext,
  data: unknown,
): Snapshot {
  return deriveSnapshotFields(validateSnapshot(data), {
    createId: context.createId,
    toLocalDay: context.clock.toLocalDay,
  });
}

/** Replaces every row in one transaction. This phone's lock and `hideNames` stay as they are. */
export async function replaceAllRows(
  context: ServiceContext,
  snapshot: Snapshot,
): Promise<void> {
  const { themeId, headsUpDays, lastBackupAt } = snapshot.settings;
  await context.database.write(async transaction => {
    await deleteCircleRecords(transaction);
    await insertCircleRecords(transaction, snapshot);
    await settingsTable.updateValues(transaction, {
      themeId,
      headsUpDays,
      lastBackupAt,
    });
    await deviceStateTable.updateValues(transaction, {
      changedSince: null,
      backupCardDismissedOn: null,
    });
  });
  await purgeDeletedText(context);
  await clearAllDeliveredNotifications(context.platform);
}
