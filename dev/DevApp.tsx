import { createApp } from '@blinkbench/mobile/app/create-app';
import { createDeviceAdapters } from '@blinkbench/mobile/src/adapters/device-adapters';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createFakeBluetooth } from './bluetooth/fake-bluetooth';
import { FakeBluetoothPanel } from './bluetooth/FakeBluetoothPanel';

const fakeBluetooth = createFakeBluetooth(AsyncStorage);
const App = createApp({ ...createDeviceAdapters(), bluetoothLink: fakeBluetooth.link });

/** The app on a fake radio, above the panel that operates it. */
export function DevApp(): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      <App />
      <FakeBluetoothPanel fake={fakeBluetooth} />
    </View>
  );
}
