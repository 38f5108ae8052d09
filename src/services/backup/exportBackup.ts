import {
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_JSON_BYTES,
  MEGABYTE,
} from '../../constants/limits';
import { RECORD_TABLE_NAMES } from '../../database/circleRecords';
import { deviceStateTable } from '../../database/tables/deviceState';
import { settingsTable } from '../../database/tables/settings';
import type { DeliveryResult } from '../../platform/documents';
import type { FileSystem } from '../../platform/fileSystem';
import { AppError } from '../../rules/appError';
import { listPhotoFileNames } from '../../rules/backup/photoReferences';
import { splitIntoChunks } from '../../rules/collections';
import type { Snapshot } from '../../types/records';
import type { ProgressListener, ServiceContext } from '../context';
import { requireOwner } from '../lock';
import { appendText, deleteIfPresent } from '../storage/fileOperations';
import { sweepPhotoFiles } from '../storage/photoFiles';
import {
  createTemporaryDirectory,
  deleteTemporaryExports,
  discardTemporaryPath,
} from '../storage/temporaryFiles';
import { readSnapshot } from './snapshots';

const RECORDS_PER_WRITE = 2000;
// The archive holds `data.json` and the photo directory besides the photo files.
const FIXED_ENTRY_COUNT = 2;
const FULL_DISK_THRESHOLD_BYTES = 10 * MEGABYTE;
const JSON_PROGRESS_SHARE = 0.2;

export interface ExportOptions {
  destination: 'share' | 'file';
  password: string | null;
  onProgress: ProgressListener;
  /** Awaited once the archive is ready, before the system's sheet opens. */
  beforeDelivery?(): Promise<void>;
}

/** Writes in chunks, so that the whole JSON text and its encodings are never in memory at once. */
async function writeSnapshotJson(
  files: FileSystem,
  path: string,
  snapshot: Snapshot,
): Promise<void> {
  const { schemaVersion, exportedAt, settings } = snapshot;
  await deleteIfPresent(files, path);
  await appendText(
    files,
    path,
    JSON.stringify({ schemaVersion, exportedAt, settings }).slice(0, -1),
  );
  for (const tableName of RECORD_TABLE_NAMES) {
    await appendText(files, path, `,\n"${tableName}":[`);
    for (const [index, records] of splitIntoChunks<object>(
      snapshot[tableName],
      RECORDS_PER_WRITE,
    ).entries()) {
      await appendText(
        files,
        path,
        (index > 0 ? ',' : '') + JSON.stringify(records).slice(1, -1),
      );
    }
    await appendText(files, path, ']');
  }
  await appendText(files, path, '}\n');
}

async function writeArchive(
  context: ServiceContext,
  zipPath: string,
  { password, onProgress }: ExportOptions,
): Promise<void> {
  const { archive, files } = context.platform;
  const { contentDirectory, exportJsonFile } = context.paths;
  try {
    await sweepPhotoFiles(context);
    const snapshot = await readSnapshot(context);
    await writeSnapshotJson(files, exportJsonFile, snapshot);
    const entryCount = listPhotoFileNames(snapshot).length + FIXED_ENTRY_COUNT;
    if (
      entryCount > MAX_BACKUP_ENTRY_COUNT ||
      (await files.getFileSize(exportJsonFile)) > MAX_BACKUP_JSON_BYTES
    ) {
      throw new AppError(
        'limitExceeded',
        'Your circle is past what one backup can hold: 128 MB of text and 100,000 files.',
      );
    }
    onProgress(JSON_PROGRESS_SHARE);
    await archive.createZip(contentDirectory, zipPath, {
      password,
      onProgress: fraction =>
        onProgress(JSON_PROGRESS_SHARE + fraction * (1 - JSON_PROGRESS_SHARE)),
    });
  } catch (error) {
    // The iOS zip library does not report why it failed.
    const freeBytes = await files.getFreeBytes();
    throw freeBytes < FULL_DISK_THRESHOLD_BYTES
      ? new Error(`ENOSPC: ${freeBytes} bytes are free`)
      : error;
  } finally {
    await discardTemporaryPath(context, exportJsonFile);
  }
}

function recordExport(context: ServiceContext): Promise<void> {
  return context.database.write(async transaction => {
    await settingsTable.updateValues(transaction, {
      lastBackupAt: context.clock.getInstant(),
    });
    await deviceStateTable.updateValues(transaction, {
      changedSince: null,
      backupCardDismissedOn: null,
    });
  });
}

export async function exportBackup(
  context: ServiceContext,
  options: ExportOptions,
): Promise<DeliveryResult> {
  const { documents } = context.platform;
  await requireOwner(context, 'Export a backup');
  await deleteTemporaryExports(context);
  const directory = await createTemporaryDirectory(context, 'export');
  const zipPath = `${directory}/dearfolk-backup-${context.clock.getToday()}.zip`;

  let result: DeliveryResult = 'cancelled';
  try {
    await context.storageLock.runExclusive(() =>
      writeArchive(context, zipPath, options),
    );
    await options.beforeDelivery?.();
    result = await (options.destination === 'share'
      ? documents.shareZip(zipPath)
      : documents.saveZip(zipPath));
    if (result === 'completed') {
      await recordExport(context);
    }
    return result;
  } finally {
    // The app that receives a share can read the file after the sheet has closed.
    if (options.destination === 'file' || result === 'cancelled') {
      await discardTemporaryPath(context, directory);
    }
  }
}
