/// <reference types="web-bluetooth" />
import { BluetoothAccessError, type AccessProblem } from './bluetooth-link';
import { runOnAbort, type GattCharacteristic, type GattTransport } from './gatt-transport';
import { SERIAL_SERVICE_UUIDS } from './serial-characteristics';

/** Web Bluetooth rejects with NotFoundError for an empty result, and for a chooser that was closed. */
function handleQueryError(error: unknown): never[] {
  const name = error instanceof DOMException ? error.name : undefined;
  if (name === 'NotFoundError') return [];
  throw name === 'SecurityError' || name === 'NotAllowedError' ? new BluetoothAccessError('permissionDenied') : error;
}

async function checkAccess(): Promise<AccessProblem | null> {
  return 'bluetooth' in navigator && (await navigator.bluetooth.getAvailability()) ? null : 'unsupported';
}

function wrapCharacteristic(
  characteristic: BluetoothRemoteGATTCharacteristic,
  signal: AbortSignal,
): GattCharacteristic {
  const { service, uuid, properties } = characteristic;
  return {
    serviceUuid: service.uuid,
    uuid,
    canWriteWithResponse: properties.write,
    canWriteWithoutResponse: properties.writeWithoutResponse,
    canNotify: properties.notify || properties.indicate,
    writeWithResponse: (bytes) => characteristic.writeValueWithResponse(bytes),
    writeWithoutResponse: (bytes) => characteristic.writeValueWithoutResponse(bytes),
    async subscribe(onBytes) {
      const handleValueChange = (): void => {
        const { value } = characteristic;
        if (value) onBytes(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
      };
      characteristic.addEventListener('characteristicvaluechanged', handleValueChange);
      runOnAbort(signal, () => characteristic.removeEventListener('characteristicvaluechanged', handleValueChange));
      await characteristic.startNotifications();
    },
  };
}

/** The transport for browsers, on Web Bluetooth. */
export function createDeviceTransport(): GattTransport {
  const chosenDevices = new Map<string, BluetoothDevice>();

  return {
    hasDeviceChooser: true,
    checkAccess,
    // The chooser is the permission prompt, and itself asks the user to turn Bluetooth on.
    requestAccess: checkAccess,
    onAccessChange: () => () => undefined,

    async scan(onDevice) {
      const devices = await navigator.bluetooth
        .requestDevice({ acceptAllDevices: true, optionalServices: SERIAL_SERVICE_UUIDS })
        .then((device) => [device], handleQueryError);
      for (const device of devices) {
        chosenDevices.set(device.id, device);
        onDevice({ id: device.id, name: device.name ?? null, rssiDbm: null });
      }
    },

    async connect(deviceId, onDisconnect, signal) {
      const server = chosenDevices.get(deviceId)?.gatt;
      if (!server) throw new Error(`deviceId ${deviceId} was not selected in the chooser`);
      runOnAbort(signal, () => {
        server.device.removeEventListener('gattserverdisconnected', onDisconnect);
        server.disconnect();
      });
      server.device.addEventListener('gattserverdisconnected', onDisconnect);
      await server.connect();
      if (signal.aborted) server.disconnect();
      const characteristics: BluetoothRemoteGATTCharacteristic[] = [];
      // Chrome on Android allows one GATT operation at a time.
      for (const service of await server.getPrimaryServices().catch(handleQueryError)) {
        characteristics.push(...(await service.getCharacteristics().catch(handleQueryError)));
      }
      return characteristics.map((characteristic) => wrapCharacteristic(characteristic, signal));
    },
  };
}
