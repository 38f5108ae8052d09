import { photoSchema } from '../../rules/schemas/records';
import type { Photo } from '../../types/records';
import type { Reader } from '../database';
import { RecordTable } from '../recordTable';

export const photosTable = new RecordTable<Photo>({
  name: 'photos',
  schema: photoSchema,
  fields: photoSchema.shape,
  searchColumns: { searchText: photo => photo.caption },
  displayOrder: 'takenOn DESC, rowid DESC',
});

/** Returns the name of every file that a scrapbook photo or an avatar refers to. */
export async function selectReferencedFileNames(
  reader: Reader,
): Promise<Set<string>> {
  const rows = await reader.select<{ fileUri: string }>(
    'SELECT fileUri FROM photos UNION ALL SELECT avatarUri FROM friends WHERE avatarUri IS NOT NULL',
  );
  return new Set(rows.map(row => row.fileUri));
}
