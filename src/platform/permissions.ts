export type PermissionName = 'notifications' | 'camera' | 'photos' | 'contacts';

/** `denied` can still be requested, and includes "never asked". `blocked` needs system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export type SystemSettingsPage = 'application' | 'notifications' | 'alarms';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows it, and resolves with the resulting status. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}
