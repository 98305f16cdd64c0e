import { EventEmitter } from 'node:events';
import { vi } from 'vitest';

/** Properties by characteristic UUID, by service UUID. W: write, w: write without response, n: notify, i: indicate. */
export type GattTable = Record<string, Record<string, string>>;

const MAX_WRITE_BYTES = 20;

function expandUuid(uuid: string) {
  return (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid).toLowerCase();
}

/** Follows the documented behaviour of react-native-ble-plx's BleManager, with one peripheral in range. */
export class MockBleManager extends EventEmitter {
  state = 'PoweredOn';
  gattTable: GattTable = { FFE0: { FFE1: 'wn' } };
  writes: { uuid: string; text: string }[] = [];
  monitoredUuid: string | undefined;
  writeDurationMs = 0;
  isScanning = false;
  isConnected = false;

  startDeviceScan = vi.fn(async (_uuids: unknown, _options: unknown, listener: (...values: unknown[]) => void) => {
    if (this.state !== 'PoweredOn') throw new Error(`Scan started in state ${this.state}`);
    this.isScanning = true;
    this.on('scan', listener);
  });

  connectToDevice = vi.fn(async () => {
    this.isConnected = true;
    let isDiscovered = false;
    return {
      discoverAllServicesAndCharacteristics: async () => (isDiscovered = true),
      services: async () => {
        if (!isDiscovered) throw new Error('Services are not discovered');
        return Object.entries(this.gattTable).map(([serviceUuid, members]) => ({
          characteristics: async () =>
            Object.entries(members).map(([uuid, properties]) =>
              this.createCharacteristic(serviceUuid, uuid, properties),
            ),
        }));
      },
    };
  });

  async stopDeviceScan() {
    this.isScanning = false;
    this.removeAllListeners('scan');
  }

  onStateChange(listener: (state: string) => void, emitCurrentState = false) {
    if (emitCurrentState) void Promise.resolve().then(() => listener(this.state));
    return this.subscribe('state', listener);
  }

  onDeviceDisconnected(_deviceId: string, listener: () => void) {
    return this.subscribe('disconnection', listener);
  }

  async cancelDeviceConnection() {
    if (!this.isConnected) throw new Error('Device is not connected');
    this.dropConnection();
  }

  setState(state: string) {
    this.state = state;
    this.emit('state', state);
  }

  dropConnection() {
    this.isConnected = false;
    this.emit('notification', new Error('Device was disconnected'), null);
    this.emit('disconnection', null, {});
  }

  notifyBytes(bytes: string | number[]) {
    this.emit('notification', null, { value: Buffer.from(bytes).toString('base64') });
  }

  private subscribe(eventName: string, listener: Parameters<EventEmitter['on']>[1]) {
    this.on(eventName, listener);
    return { remove: () => this.off(eventName, listener) };
  }

  private createCharacteristic(serviceUuid: string, uuid: string, properties: string) {
    const createWriter = (property: string) => async (valueBase64: string) => {
      const bytes = Buffer.from(valueBase64, 'base64');
      if (!this.isConnected || !properties.includes(property)) throw new Error(`Write to ${uuid} failed`);
      this.writes.push({ uuid, text: bytes.subarray(0, MAX_WRITE_BYTES).toString() });
      if (this.writeDurationMs > 0) await new Promise((resolve) => setTimeout(resolve, this.writeDurationMs));
    };
    return {
      serviceUUID: expandUuid(serviceUuid),
      uuid: expandUuid(uuid),
      isWritableWithResponse: properties.includes('W'),
      isWritableWithoutResponse: properties.includes('w'),
      isNotifiable: properties.includes('n'),
      isIndicatable: properties.includes('i'),
      writeWithResponse: createWriter('W'),
      writeWithoutResponse: createWriter('w'),
      monitor: (listener: () => void) => {
        this.monitoredUuid = uuid;
        return this.subscribe('notification', listener);
      },
    };
  }
}
