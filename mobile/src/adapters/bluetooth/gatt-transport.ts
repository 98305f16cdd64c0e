import type { BluetoothScanner } from './bluetooth-link';

export interface GattCharacteristic {
  /** Both UUIDs are 128-bit and in lower case. */
  serviceUuid: string;
  uuid: string;
  canWriteWithResponse: boolean;
  canWriteWithoutResponse: boolean;
  /** By notification or by indication. */
  canNotify: boolean;
  writeWithResponse(bytes: Uint8Array<ArrayBuffer>): Promise<unknown>;
  writeWithoutResponse(bytes: Uint8Array<ArrayBuffer>): Promise<unknown>;
  subscribe(onBytes: (bytes: Uint8Array) => void): Promise<void>;
}

/** The platform-specific part of a `BluetoothLink`. */
export interface GattTransport extends BluetoothScanner {
  /** Connects and discovers the characteristics. Aborting `signal` closes the connection and its subscriptions. */
  connect(deviceId: string, onDisconnect: () => void, signal: AbortSignal): Promise<GattCharacteristic[]>;
}

export const CONNECT_TIMEOUT_MS = 15_000;

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function runOnAbort(signal: AbortSignal, listener: () => void): void {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', () => listener());
}
