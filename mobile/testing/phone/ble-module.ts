import { DeviceEventEmitter, Platform } from 'react-native';

const DEVICE = { id: 'A4:06:E9:00:00:01', name: 'HM-10', rssi: -50 };
const SERVICE = { id: 1, uuid: '0000ffe0-0000-1000-8000-00805f9b34fb', deviceID: DEVICE.id };
const CHARACTERISTIC = {
  id: 2,
  uuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  serviceUUID: SERVICE.uuid,
  deviceID: DEVICE.id,
  isWritableWithoutResponse: true,
  isNotifiable: true,
};

export const radio = { isPermitted: true, receivedText: '' };

/** The native module of react-native-ble-plx, with one HM-10 in range. */
export const bleModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  // Android reports a refusal only through PermissionsAndroid.
  state: jest.fn(async () => (radio.isPermitted || Platform.OS === 'android' ? 'PoweredOn' : 'Unauthorized')),
  startDeviceScan: jest.fn(async () => DeviceEventEmitter.emit('ScanEvent', [null, DEVICE])),
  stopDeviceScan: jest.fn(async () => undefined),
  isDeviceConnected: async () => false,
  connectToDevice: async () => DEVICE,
  cancelDeviceConnection: async () => DEVICE,
  discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
  servicesForDevice: async () => [SERVICE],
  characteristicsForService: async () => [CHARACTERISTIC],
  // The promise settles only when the monitor ends.
  monitorCharacteristic: jest.fn((_id: number, _transactionId: string) => new Promise(jest.fn())),
  cancelTransaction: async () => undefined,
  async writeCharacteristic(_id: number, base64Value: string) {
    radio.receivedText += atob(base64Value);
    return CHARACTERISTIC;
  },
};

export function emitNotification(text: string) {
  const [, transactionId] = bleModule.monitorCharacteristic.mock.lastCall;
  DeviceEventEmitter.emit('ReadEvent', [null, { ...CHARACTERISTIC, value: btoa(text) }, transactionId]);
}
