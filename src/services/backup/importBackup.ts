import { AppError, getUserMessage } from '../../rules/appError';
import {
  listPhotoFileNames,
  renamePhotoFiles,
} from '../../rules/backup/photoReferences';
import { createBackupError } from '../../rules/backup/snapshotValidation';
import { decodeUtf8 } from '../../rules/utf8';
import type { Snapshot } from '../../types/records';
import type { ProgressListener, ServiceContext } from '../context';
import { requireOwner } from '../lock';
import { deleteIfPresent, readBinaryString } from '../storage/fileOperations';
import { BACKUP_JSON_NAME, PHOTO_DIRECTORY_NAME } from '../storage/paths';
import {
  changePhotoFiles,
  createPhotoFileName,
  getPhotoPath,
} from '../storage/photoFiles';
import {
  copyPickedDocument,
  createTemporaryDirectory,
  discardTemporaryPath,
} from '../storage/temporaryFiles';
import {
  assertJsonSizeWithinLimit,
  inspectArchiveEntries,
  type ArchiveLayout,
} from './archiveLayout';
import { parseSnapshot, replaceAllRows } from './snapshots';

const ZIP_NAME = 'import.zip';

export interface PickedBackup extends ArchiveLayout {
  /** Holds every temporary file of this import. */
  directory: string;
}

export interface ValidatedBackup {
  snapshot: Snapshot;
  /** The path of the unpacked file for each photo name that the archive has. */
  photoPathsByName: Map<string, string>;
  missingPhotoCount: number;
}

/**
 * Step 1: copies the chosen file locally, inspects it and passes it to `processBackup`, after which
 * all temporary files are deleted. Returns null if the user cancels the file picker.
 */
export async function pickBackup<Result>(
  context: ServiceContext,
  processBackup: (backup: PickedBackup) => Promise<Result>,
): Promise<Result | null> {
  const { archive, documents, files } = context.platform;
  await requireOwner(context, 'Import a backup');
  const document = await documents.pickDocument('zip');
  if (!document) {
    return null;
  }
  const directory = await createTemporaryDirectory(context, 'import');
  try {
    await copyPickedDocument(
      context,
      document,
      `${directory}/${ZIP_NAME}`,
      'backupUnreadable',
    );
    const entries = await archive
      .listEntries(`${directory}/${ZIP_NAME}`)
      .catch(() => {
        throw createBackupError(
          'The file is not a zip, or it is damaged or incomplete.',
        );
      });
    return await processBackup({
      directory,
      ...inspectArchiveEntries(entries, await files.getFreeBytes()),
    });
  } finally {
    await discardTemporaryPath(context, directory);
  }
}

async function readJsonFile(
  context: ServiceContext,
  path: string,
): Promise<unknown> {
  // The size that the archive declared may have been false.
  assertJsonSizeWithinLimit(await context.platform.files.getFileSize(path));
  const text = decodeUtf8(await readBinaryString(context.platform.files, path));
  if (text === null) {
    throw createBackupError('Its data.json is not saved as UTF-8 text.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw createBackupError('Its data.json is damaged: it is not valid JSON.');
  }
}

/** Step 2: unpacks and validates everything, and changes none of the app's data. */
export async function validateBackup(
  context: ServiceContext,
  backup: PickedBackup,
  password: string | null,
  onProgress: ProgressListener,
): Promise<ValidatedBackup> {
  const outputDirectory = `${backup.directory}/unpacked`;
  const jsonEntry = backup.rootPrefix + BACKUP_JSON_NAME;
  const photoEntry = backup.rootPrefix + PHOTO_DIRECTORY_NAME;
  const entryPaths =
    backup.photoFileNames.size > 0 ? [jsonEntry, photoEntry] : [jsonEntry];

  // An attempt with a wrong password can leave partial output.
  await deleteIfPresent(context.platform.files, outputDirectory);
  const result = await context.platform.archive
    .extractEntries(
      `${backup.directory}/${ZIP_NAME}`,
      outputDirectory,
      entryPaths,
      { password, onProgress },
    )
    .catch(error => {
      throw createBackupError(
        getUserMessage(error, 'The zip is damaged and could not be unpacked.'),
      );
    });
  if (result === 'wrongPassword') {
    // iOS reports a damaged encrypted entry the same way.
    throw new AppError(
      'wrongPassword',
      "Wrong password. If you're sure it's right, the file is damaged.",
    );
  }

  const snapshot = parseSnapshot(
    context,
    await readJsonFile(context, `${outputDirectory}/${jsonEntry}`),
  );
  const referencedNames = listPhotoFileNames(snapshot);
  const presentNames = referencedNames.filter(name =>
    backup.photoFileNames.has(name),
  );
  return {
    snapshot,
    photoPathsByName: new Map(
      presentNames.map(name => [
        name,
        `${outputDirectory}/${photoEntry}/${name}`,
      ]),
    ),
    missingPhotoCount: referencedNames.length - presentNames.length,
  };
}

/** Step 3: moves the photos in, never over an existing file, then replaces all rows at once. */
export function restoreBackup(
  context: ServiceContext,
  {
    snapshot,
    photoPathsByName,
  }: Pick<ValidatedBackup, 'snapshot' | 'photoPathsByName'>,
  onProgress: ProgressListener,
): Promise<void> {
  const { files } = context.platform;
  return changePhotoFiles(context, async () => {
    const newNamesByOldName = new Map<string, string>();
    for (const [name, sourcePath] of photoPathsByName) {
      const isNameTaken = await files.pathExists(getPhotoPath(context, name));
      const newName = isNameTaken ? createPhotoFileName(context, name) : name;
      await files.moveFile(sourcePath, getPhotoPath(context, newName));
      newNamesByOldName.set(name, newName);
      onProgress(newNamesByOldName.size / (photoPathsByName.size + 1));
    }
    await replaceAllRows(
      context,
      renamePhotoFiles(snapshot, newNamesByOldName),
    );
    onProgress(1);
  });
}
