import type {
  PermissionName,
  Permissions,
  PermissionStatus,
  SystemSettingsPage,
} from '../../src/platform/permissions';

export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionStatus> = {
    notifications: 'granted',
    camera: 'granted',
    photos: 'granted',
    contacts: 'granted',
  };
  /** The user's answer to a system prompt. */
  promptAnswer: PermissionStatus = 'denied';
  readonly promptedNames: PermissionName[] = [];
  readonly openedSettingsPages: SystemSettingsPage[] = [];

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'denied') {
      this.promptedNames.push(name);
      this.statuses[name] = this.promptAnswer;
    }
    return this.statuses[name];
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }
}
