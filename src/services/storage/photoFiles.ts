import { selectReferencedFileNames } from '../../database/tables/photos';
import { AppError, getUserMessage } from '../../rules/appError';
import type { ServiceContext } from '../context';
import { attemptCleanup } from './fileOperations';

export function getPhotoPath(
  context: Pick<ServiceContext, 'paths'>,
  fileName: string,
): string {
  return `${context.paths.photoDirectory}/${fileName}`;
}

/** Returns an unused file name with the image extension of `sourceName`. */
export function createPhotoFileName(
  context: ServiceContext,
  sourceName: string,
): string {
  const extension =
    sourceName.match(/\.(png|gif|webp)$/i)?.[1].toLowerCase() ?? 'jpg';
  return `${context.createId()}.${extension}`;
}

/** Copies a picked photo into app storage and returns its file name. Needs the storage lock. */
export async function storePhotoFile(
  context: ServiceContext,
  sourcePath: string,
): Promise<string> {
  const fileName = createPhotoFileName(context, sourcePath);
  try {
    await context.platform.files.copyFile(
      sourcePath,
      getPhotoPath(context, fileName),
    );
  } catch (error) {
    throw new AppError(
      'photoUnusable',
      getUserMessage(error, 'The photo could not be copied. Please try again.'),
    );
  }
  return fileName;
}

/** Deletes the photo files that no row refers to. Needs the storage lock. */
export function sweepPhotoFiles(context: ServiceContext): Promise<void> {
  const { files } = context.platform;
  return attemptCleanup(async () => {
    const entries = await files.listDirectory(context.paths.photoDirectory);
    const referencedNames = await context.database.read(
      selectReferencedFileNames,
    );
    for (const { name } of entries.filter(
      entry => !referencedNames.has(entry.name),
    )) {
      await attemptCleanup(() => files.deletePath(getPhotoPath(context, name)));
    }
  });
}

/**
 * Runs `task`, which writes new files first and rows second, then sweeps. The sweep removes the
 * replaced files after a success and the new ones after a failure.
 */
export function changePhotoFiles<Result>(
  context: ServiceContext,
  task: () => Promise<Result>,
): Promise<Result> {
  return context.storageLock.runExclusive(async () => {
    try {
      return await task();
    } finally {
      await sweepPhotoFiles(context);
    }
  });
}
