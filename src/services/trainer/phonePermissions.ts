import { Linking, Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission as SystemPermission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import type { BluetoothAccess } from '../../types/trainer';
import type { Permission, BluetoothPermissions } from './trainerLink';

const ANDROID_12 = 31;

const ANDROID_SETTINGS: Partial<Record<BluetoothAccess, string>> = {
  bluetoothOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function needed(): SystemPermission[] {
  if (Platform.OS !== 'android') return [PERMISSIONS.IOS.BLUETOOTH];
  return Platform.Version >= ANDROID_12
    ? [
        PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
        PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
      ]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

function summarise(
  answers: Record<string, PermissionStatus>,
  whenAskable: Permission,
): Permission {
  const statuses = Object.values(answers);
  if (statuses.includes('blocked')) return 'denied';
  // iOS answers "unavailable" while Bluetooth is off: Bluetooth's state says which.
  return statuses.includes('denied') ? whenAskable : 'granted';
}

export const phonePermissions: BluetoothPermissions = {
  check: async () => summarise(await checkMultiple(needed()), 'unasked'),
  request: async () => summarise(await requestMultiple(needed()), 'denied'),
  openSettings(problem) {
    const intent = Platform.OS === 'android' && ANDROID_SETTINGS[problem];
    return intent ? Linking.sendIntent(intent) : openSettings();
  },
};
