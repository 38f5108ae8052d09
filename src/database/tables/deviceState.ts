import type { DeviceState } from '../../types/records';
import { KeyValueTable } from '../keyValueTable';

export const deviceStateTable = new KeyValueTable<DeviceState>('deviceState', {
  notificationsAsked: false,
  changedSince: null,
  backupCardDismissedOn: null,
  captureDraft: '',
});
