/** A reason why the app cannot use the radio at all. */
export type AccessProblem = 'unsupported' | 'permissionDenied' | 'poweredOff' | 'locationOff';

export interface DiscoveredDevice {
  id: string;
  name: string | null;
  /** Null where the platform reports no signal strength. */
  rssiDbm: number | null;
}

export type Unsubscribe = () => void;

export interface BluetoothScanner {
  /** True if `scan` opens the platform's own chooser, which needs a user gesture and yields at most one device. */
  readonly hasDeviceChooser: boolean;
  /** Shows the permission prompt if there is one. Resolves to null if the radio is usable. */
  requestAccess(): Promise<AccessProblem | null>;
  /** Repeats the check of `requestAccess` without a prompt. */
  checkAccess(): Promise<AccessProblem | null>;
  onAccessChange(listener: () => void): Unsubscribe;
  /** Reports each advertisement, and resolves when the scan ends. `signal` ends it early. */
  scan(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
}

/** A line-based connection to one BLE serial module at a time. */
export interface BluetoothLink extends BluetoothScanner {
  connect(deviceId: string): Promise<void>;
  /**
   * Queues printable ASCII `line` and a line feed. A waiting line with the same `coalescingKey` is dropped. Resolves to
   * whether `line` was written.
   */
  send(line: string, coalescingKey?: string): Promise<boolean>;
  /** Reports each received line without its terminator. */
  onLine(listener: (line: string) => void): Unsubscribe;
  /** Reports a lost link. `disconnect` does not trigger it. */
  onDisconnect(listener: () => void): Unsubscribe;
  /** Writes the queued lines and closes the connection, or cancels a pending `connect`. */
  disconnect(): Promise<void>;
}

export class BluetoothAccessError extends Error {
  constructor(readonly problem: AccessProblem) {
    super(`Bluetooth is not accessible: ${problem}`);
  }
}

export class NoSerialServiceError extends Error {
  constructor(deviceId: string) {
    super(`deviceId ${deviceId} has no writable serial characteristic`);
  }
}
