import { dossierEntrySchema } from '../../rules/schemas/records';
import type { DossierEntry } from '../../types/records';
import { RecordTable } from '../recordTable';

export const dossierEntriesTable = new RecordTable<DossierEntry>({
  name: 'dossierEntries',
  schema: dossierEntrySchema,
  fields: dossierEntrySchema.shape,
  searchColumns: { searchText: entry => entry.value },
  displayOrder: 'sortOrder, rowid',
});
