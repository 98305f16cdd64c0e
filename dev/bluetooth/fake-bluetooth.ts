import {
  BluetoothAccessError,
  createSerialLink,
  runOnAbort,
  type AccessProblem,
  type BluetoothLink,
  type DiscoveredDevice,
  type GattCharacteristic,
} from '@blinkbench/mobile/src/adapters/bluetooth';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

const ADVERTISING_INTERVAL_MS = 150;
const CONNECT_DURATION_MS = 300;
const MAX_RECEIVED_LENGTH = 400;

/** The device without a name is no serial module. */
const DEVICES: DiscoveredDevice[] = [
  { id: 'fake-hm-10', name: 'HM-10', rssiDbm: -48 },
  { id: 'fake-esp32', name: 'ESP32 Rover', rssiDbm: -66 },
  { id: 'fake-jdy-23', name: 'JDY-23', rssiDbm: -77 },
  { id: 'fake-beacon', name: null, rssiDbm: -92 },
];

export type FakeMode = 'ready' | 'emptyScan' | AccessProblem;

interface FakeState {
  mode: FakeMode;
  scanCount: number;
  isConnected: boolean;
  /** The latest bytes that the module received. */
  receivedText: string;
}

export interface FakeBluetooth {
  link: BluetoothLink;
  store: StoreApi<FakeState>;
  setMode(mode: FakeMode): void;
  dropLink(): void;
  /** Sends `line` to the app as `Serial.println` would. */
  emitLine(line: string): void;
}

/** A radio with a few modules in range, under the app's own framing and write queue. `storage` keeps the mode. */
export function createFakeBluetooth(storage: StateStorage): FakeBluetooth {
  const store = createStore<FakeState>()(
    persist((): FakeState => ({ mode: 'ready', scanCount: 0, isConnected: false, receivedText: '' }), {
      name: 'blinkbench-dev/bluetooth',
      storage: createJSONStorage(() => storage),
      partialize: ({ mode }) => ({ mode }),
    }),
  );
  let connection: { onDisconnect: () => void; onBytes?: (bytes: Uint8Array) => void } | null = null;

  async function checkAccess(): Promise<AccessProblem | null> {
    if (!store.persist.hasHydrated()) await store.persist.rehydrate();
    const { mode } = store.getState();
    // As on Android, only a scan detects that Location is off.
    return mode === 'ready' || mode === 'emptyScan' || mode === 'locationOff' ? null : mode;
  }

  async function receiveBytes(bytes: Uint8Array): Promise<void> {
    const receivedText = store.getState().receivedText + new TextDecoder().decode(bytes);
    store.setState({ receivedText: receivedText.slice(-MAX_RECEIVED_LENGTH) });
  }

  const serialCharacteristic: GattCharacteristic = {
    serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
    uuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
    canWriteWithResponse: true,
    canWriteWithoutResponse: true,
    canNotify: true,
    writeWithResponse: receiveBytes,
    writeWithoutResponse: receiveBytes,
    async subscribe(onBytes) {
      if (connection) connection.onBytes = onBytes;
    },
  };

  const link = createSerialLink({
    hasDeviceChooser: false,
    checkAccess,
    requestAccess: checkAccess,
    onAccessChange: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.mode !== previousState.mode) listener();
      }),

    async scan(onDevice, signal) {
      if (store.getState().mode === 'locationOff') throw new BluetoothAccessError('locationOff');
      store.setState(({ scanCount }) => ({ scanCount: scanCount + 1 }));
      let advertisementCount = 0;
      const timer = setInterval(() => {
        if (store.getState().mode === 'ready') onDevice(DEVICES[advertisementCount++ % DEVICES.length]);
      }, ADVERTISING_INTERVAL_MS);
      await new Promise<void>((resolve) => runOnAbort(signal, resolve));
      clearInterval(timer);
    },

    async connect(deviceId, onDisconnect, signal) {
      await new Promise((resolve) => setTimeout(resolve, CONNECT_DURATION_MS));
      const { mode } = store.getState();
      if (mode !== 'ready' || signal.aborted) throw new Error(`deviceId ${deviceId} did not connect in mode ${mode}`);
      connection = { onDisconnect };
      store.setState({ isConnected: true });
      runOnAbort(signal, () => {
        connection = null;
        store.setState({ isConnected: false });
      });
      return DEVICES.some(({ id, name }) => id === deviceId && name !== null) ? [serialCharacteristic] : [];
    },
  });

  return {
    link,
    store,
    setMode(mode) {
      store.setState({ mode });
      if (mode !== 'ready') connection?.onDisconnect();
    },
    dropLink: () => connection?.onDisconnect(),
    emitLine: (line) => connection?.onBytes?.(new TextEncoder().encode(`${line}\r\n`)),
  };
}
