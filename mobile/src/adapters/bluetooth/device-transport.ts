import { fromByteArray, toByteArray } from 'base64-js';
import { PermissionsAndroid, type Permission } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Characteristic,
  type Subscription,
} from 'react-native-ble-plx';

import { BluetoothAccessError, type AccessProblem } from './bluetooth-link';
import { CONNECT_TIMEOUT_MS, runOnAbort, type GattCharacteristic, type GattTransport } from './gatt-transport';
import { getPermissionGroup } from './system-access';

const RUNTIME_PERMISSIONS: Record<ReturnType<typeof getPermissionGroup>, Permission[]> = {
  // iOS prompts when BleManager is constructed, and reports a refusal as a state.
  bluetooth: [],
  nearbyDevices: ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'],
  location: ['android.permission.ACCESS_FINE_LOCATION'],
};

/** `Unknown` and `Resetting` are transient, and have no entry. */
const PROBLEM_BY_STATE: Partial<Record<State, AccessProblem | null>> = {
  [State.PoweredOn]: null,
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

const PROBLEM_BY_ERROR_CODE: Partial<Record<BleErrorCode, AccessProblem>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

async function hasRuntimePermissions(): Promise<boolean> {
  const permissions = RUNTIME_PERMISSIONS[getPermissionGroup()];
  const results = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
  return results.every(Boolean);
}

function waitForSettledState(manager: BleManager): Promise<AccessProblem | null> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const problem = PROBLEM_BY_STATE[state];
      if (problem === undefined) return;
      subscription.remove();
      resolve(problem);
    }, true);
  });
}

function removeOnAbort(signal: AbortSignal, subscription: Subscription): void {
  runOnAbort(signal, () => subscription.remove());
}

function wrapCharacteristic(characteristic: Characteristic, signal: AbortSignal): GattCharacteristic {
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    canWriteWithResponse: characteristic.isWritableWithResponse,
    canWriteWithoutResponse: characteristic.isWritableWithoutResponse,
    canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
    writeWithResponse: (bytes) => characteristic.writeWithResponse(fromByteArray(bytes)),
    writeWithoutResponse: (bytes) => characteristic.writeWithoutResponse(fromByteArray(bytes)),
    async subscribe(onBytes) {
      // The monitor ends with an error at every disconnection, which `onDeviceDisconnected` reports.
      const subscription = characteristic.monitor((_error, update) => {
        if (update?.value) onBytes(toByteArray(update.value));
      });
      removeOnAbort(signal, subscription);
    },
  };
}

/** The transport for phones, on react-native-ble-plx. */
export function createDeviceTransport(): GattTransport {
  let cachedManager: BleManager | undefined;
  let pendingDisconnection: Promise<unknown> | undefined;
  const getManager = (): BleManager => (cachedManager ??= new BleManager());

  async function checkAccess(): Promise<AccessProblem | null> {
    return (await hasRuntimePermissions()) ? waitForSettledState(getManager()) : 'permissionDenied';
  }

  return {
    hasDeviceChooser: false,
    checkAccess,

    async requestAccess() {
      if (!(await hasRuntimePermissions())) {
        await PermissionsAndroid.requestMultiple(RUNTIME_PERMISSIONS[getPermissionGroup()]);
      }
      return checkAccess();
    },

    onAccessChange(listener) {
      const subscription = getManager().onStateChange(listener);
      return () => subscription.remove();
    },

    scan: (onDevice, signal) =>
      new Promise((resolve, reject) => {
        const manager = getManager();
        // Many modules do not advertise their serial service, so the scan has no service filter.
        manager
          .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
            if (device) onDevice({ id: device.id, name: device.localName ?? device.name, rssiDbm: device.rssi });
            if (!error) return;
            const problem = PROBLEM_BY_ERROR_CODE[error.errorCode];
            reject(problem ? new BluetoothAccessError(problem) : error);
          })
          .catch(reject);
        runOnAbort(signal, () => void manager.stopDeviceScan().then(resolve, reject));
      }),

    async connect(deviceId, onDisconnect, signal) {
      const manager = getManager();
      await pendingDisconnection;
      if (signal.aborted) return [];
      const closeConnection = (): void => {
        // The call rejects if the device is already disconnected.
        pendingDisconnection = manager.cancelDeviceConnection(deviceId).catch(() => undefined);
      };
      runOnAbort(signal, closeConnection);
      const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
      // On Android the library makes another native call first, so an early cancellation finds nothing to cancel.
      if (signal.aborted) closeConnection();
      removeOnAbort(signal, manager.onDeviceDisconnected(deviceId, onDisconnect));
      removeOnAbort(
        signal,
        manager.onStateChange((state) => {
          if (state !== State.PoweredOn) onDisconnect();
        }),
      );
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const characteristics = await Promise.all(services.map((service) => service.characteristics()));
      return characteristics.flat().map((characteristic) => wrapCharacteristic(characteristic, signal));
    },
  };
}
