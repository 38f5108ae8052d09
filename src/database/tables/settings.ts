import { DEFAULT_SETTINGS } from '../../rules/schemas/records';
import type { Settings } from '../../types/records';
import { KeyValueTable } from '../keyValueTable';

export const settingsTable = new KeyValueTable<Settings>(
  'settings',
  DEFAULT_SETTINGS,
);
