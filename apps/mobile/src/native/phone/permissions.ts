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

import type { Permissions, PermissionStatus } from '../system';

const SCOPED_STORAGE_API_LEVEL = 29;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Before Android 10, the Downloads directory needs a permission and has no MediaStore API. */
export function hasLegacyStorage(): boolean {
  return Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL;
}

async function resolveStatus(
  name: 'microphone' | 'storage',
  query: (permission: Permission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
  if (name === 'microphone') {
    const isIos = Platform.OS === 'ios';
    return STATUSES[
      await query(isIos ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO)
    ];
  }
  if (!hasLegacyStorage()) return 'granted';
  return STATUSES[await query(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)];
}

export const permissions: Permissions = {
  availability: 'available',
  async check(name) {
    if (name !== 'notifications') return resolveStatus(name, check);
    const { status } = await checkNotifications();
    return STATUSES[status];
  },
  async request(name) {
    if (name !== 'notifications') return resolveStatus(name, request);
    const { status } = await requestNotifications(['alert', 'badge', 'sound']);
    return STATUSES[status];
  },
  openSettings: () => openSettings('application'),
};
