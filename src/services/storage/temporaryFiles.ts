import { DAY_MS } from '../../constants/time';
import type { PickedDocument } from '../../platform/documents';
import type { DirectoryEntry } from '../../platform/fileSystem';
import {
  AppError,
  getUserMessage,
  type AppErrorCode,
} from '../../rules/appError';
import type { ServiceContext } from '../context';
import { attemptCleanup, deleteIfPresent } from './fileOperations';

type TemporaryPurpose = 'export' | 'import';

export async function createTemporaryDirectory(
  context: ServiceContext,
  purpose: TemporaryPurpose,
): Promise<string> {
  const directory = `${
    context.paths.temporaryDirectory
  }/${purpose}-${context.createId()}`;
  await context.platform.files.createDirectory(directory);
  return directory;
}

export function discardTemporaryPath(
  context: ServiceContext,
  path: string,
): Promise<void> {
  return attemptCleanup(() => deleteIfPresent(context.platform.files, path));
}

function deleteTemporaryEntries(
  context: ServiceContext,
  shouldDelete: (entry: DirectoryEntry) => boolean,
): Promise<void> {
  const { temporaryDirectory } = context.paths;
  return attemptCleanup(async () => {
    const entries = await context.platform.files.listDirectory(
      temporaryDirectory,
    );
    for (const entry of entries.filter(shouldDelete)) {
      await discardTemporaryPath(
        context,
        `${temporaryDirectory}/${entry.name}`,
      );
    }
  });
}

function isExport(entry: DirectoryEntry): boolean {
  return entry.name.startsWith('export-');
}

export function deleteTemporaryExports(context: ServiceContext): Promise<void> {
  return deleteTemporaryEntries(context, isExport);
}

export function deleteAllTemporaryFiles(
  context: ServiceContext,
): Promise<void> {
  return deleteTemporaryEntries(context, () => true);
}

/** For process start. A shared export stays for a day, since the receiving app may still read it. */
export async function deleteAbandonedTemporaryFiles(
  context: ServiceContext,
): Promise<void> {
  const nowMs = context.platform.systemClock.getEpochMs();
  await discardTemporaryPath(context, context.paths.exportJsonFile);
  await deleteTemporaryEntries(
    context,
    entry => !isExport(entry) || Math.abs(nowMs - entry.modifiedAt) >= DAY_MS,
  );
  await attemptCleanup(() =>
    context.platform.photoPicker.deleteTemporaryFiles(),
  );
}

/** A picked document can live on a cloud drive, so it is always read from a local copy. */
export async function copyPickedDocument(
  context: ServiceContext,
  document: PickedDocument,
  destinationPath: string,
  errorCode: AppErrorCode,
): Promise<void> {
  try {
    await context.platform.documents.copyDocument(document, destinationPath);
  } catch (error) {
    throw new AppError(
      errorCode,
      getUserMessage(
        error,
        'The file could not be copied to this phone. If it is on a cloud drive, download it first.',
      ),
    );
  }
}
