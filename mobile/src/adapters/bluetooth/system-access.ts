import { Linking, Platform } from 'react-native';

import type { AccessProblem } from './bluetooth-link';

const ANDROID_12_API_LEVEL = 31;

// `BleManager.enable` can hang on Android 12 and later, so the system's own prompt turns Bluetooth on.
const ANDROID_INTENTS: Partial<Record<AccessProblem, string>> = {
  poweredOff: 'android.bluetooth.adapter.action.REQUEST_ENABLE',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Returns the group under which the system's settings list the permission that a scan needs. */
export function getPermissionGroup(): 'bluetooth' | 'nearbyDevices' | 'location' {
  if (Platform.OS !== 'android') return 'bluetooth';
  return Platform.Version >= ANDROID_12_API_LEVEL ? 'nearbyDevices' : 'location';
}

/** Opens the phone's screen that resolves `problem`. A browser has none that a page may open. */
export function openSystemSettings(problem: AccessProblem): Promise<void> {
  const intent = Platform.OS === 'android' ? ANDROID_INTENTS[problem] : undefined;
  return intent ? Linking.sendIntent(intent) : Linking.openSettings();
}
