import { Platform } from 'react-native';

import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';
import { isChannelBlocked } from './notificationSetup';

/** Returns null if the system needs no permission: Android's camera and photo picker are other apps. */
function getSystemPermission(
  name: Exclude<PermissionName, 'notifications'>,
): Permission | null {
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'camera':
      return isIos ? PERMISSIONS.IOS.CAMERA : null;
    case 'photos':
      return isIos ? PERMISSIONS.IOS.PHOTO_LIBRARY : null;
    case 'contacts':
      return isIos
        ? PERMISSIONS.IOS.CONTACTS
        : PERMISSIONS.ANDROID.READ_CONTACTS;
  }
}

/** `limited` is iOS access to the items that the user selected, which is enough. */
function toPermissionStatus(status: SystemStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

async function toNotificationStatus(
  status: SystemStatus,
): Promise<PermissionStatus> {
  return status === 'granted' && (await isChannelBlocked())
    ? 'blocked'
    : toPermissionStatus(status);
}

export const permissions: Permissions = {
  async checkPermission(name) {
    if (name === 'notifications') {
      const { status } = await checkNotifications();
      return toNotificationStatus(status);
    }
    const permission = getSystemPermission(name);
    return permission ? toPermissionStatus(await check(permission)) : 'granted';
  },

  async requestPermission(name) {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return toNotificationStatus(status);
    }
    const permission = getSystemPermission(name);
    return permission
      ? toPermissionStatus(await request(permission))
      : 'granted';
  },

  openSystemSettings: page => openSettings(page),
};
