import { NativeModules, View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import '../src/i18n/deferred-messages';
import { bleModule } from './phone/ble-module';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-audio-api', () => require('react-native-audio-api/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

NativeModules.BlePlx = bleModule;
// The mocked View lacks this method. Only the journeys have a layout to measure.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ width: 0, height: 0 }) });
setUpTests();
