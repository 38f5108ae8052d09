import { deviceStateTable } from '../database/tables/deviceState';
import { settingsTable } from '../database/tables/settings';
import type { DeviceState, Settings } from '../types/records';
import type { ServiceContext } from './context';
import type { Query } from './liveQueries';

export const settingsQuery: Query<Settings> = {
  key: 'settings',
  tables: ['settings'],
  read: reader => settingsTable.selectValues(reader),
};

export const deviceStateQuery: Query<DeviceState> = {
  key: 'deviceState',
  tables: ['deviceState'],
  read: reader => deviceStateTable.selectValues(reader),
};

export function readSettings(context: ServiceContext): Promise<Settings> {
  return context.database.read(settingsQuery.read);
}

export function readDeviceState(context: ServiceContext): Promise<DeviceState> {
  return context.database.read(deviceStateQuery.read);
}

export function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  return context.database.write(transaction =>
    settingsTable.updateValues(transaction, changes),
  );
}

export function updateDeviceState(
  context: ServiceContext,
  changes: Partial<DeviceState>,
): Promise<void> {
  return context.database.write(transaction =>
    deviceStateTable.updateValues(transaction, changes),
  );
}
