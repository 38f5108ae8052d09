import { readDir, unlink } from 'react-native-fs';

/** Deletes each direct child of `directory` whose name matches `namePattern`. */
export async function deleteMatchingEntries(
  directory: string,
  namePattern: RegExp,
): Promise<void> {
  const entries = await readDir(directory);
  await Promise.all(
    entries
      .filter(entry => namePattern.test(entry.name))
      .map(entry => unlink(entry.path)),
  );
}
