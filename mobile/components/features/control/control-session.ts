import {
  BluetoothAccessError,
  NoSerialServiceError,
  type AccessProblem,
  type BluetoothLink,
  type DiscoveredDevice,
} from '@blinkbench/mobile/src/adapters/bluetooth';
import { createStore } from 'zustand/vanilla';

import { mergeDevice } from './scan/device-list';

export type ScanStatus = 'idle' | 'scanning' | 'finished' | 'failed';

export interface Connection {
  device: DiscoveredDevice;
  status: 'connecting' | 'connected' | 'lost' | 'reconnecting';
}

interface ControlState {
  accessProblem: AccessProblem | null;
  scanStatus: ScanStatus;
  devices: readonly DiscoveredDevice[];
  connection: Connection | null;
  /** Why the latest attempt to connect failed. */
  failure: { device: DiscoveredDevice; cause: 'unreachable' | 'noSerialService' } | null;
}

/** The Control tab's state machine: access to the radio, the scan and the connection. */
export class ControlSession {
  readonly store = createStore<ControlState>(() => ({
    accessProblem: null,
    scanStatus: 'idle',
    devices: [],
    connection: null,
    failure: null,
  }));

  private scanController: AbortController | null = null;
  isVisible = false;

  constructor(
    readonly link: BluetoothLink,
    private readonly onConnect: (device: DiscoveredDevice) => void,
  ) {}

  /** A visible tab scans by itself, unless that needs a user gesture or the user has refused. */
  async setVisible(isVisible: boolean): Promise<void> {
    this.isVisible = isVisible;
    if (!isVisible) this.stopScan();
    else if (this.canScanAutomatically()) await this.startScan();
    else await this.recheckAccess();
  }

  /** Never prompts: closing a prompt brings the app to the foreground, which calls this again. */
  async recheckAccess(): Promise<void> {
    const accessProblem = await this.link.checkAccess();
    if (accessProblem === this.store.getState().accessProblem) return;
    if (accessProblem) this.stopScan();
    this.store.setState({ accessProblem, failure: null });
    if (this.canScanAutomatically()) await this.startScan();
  }

  async startScan(): Promise<void> {
    if (this.scanController) return;
    const controller = new AbortController();
    this.scanController = controller;
    const changes = await this.runScan(controller.signal).then(
      (): Partial<ControlState> => ({ scanStatus: 'finished' }),
      (error: unknown): Partial<ControlState> =>
        error instanceof BluetoothAccessError
          ? { scanStatus: 'idle', accessProblem: error.problem }
          : { scanStatus: 'failed' },
    );
    if (controller.signal.aborted) return;
    this.scanController = null;
    this.store.setState(changes);
  }

  stopScan(): void {
    if (!this.scanController) return;
    this.scanController.abort();
    this.scanController = null;
    this.store.setState({ scanStatus: 'idle' });
  }

  /**
   * Timers stop in the background, so a scan would outlast its timeout. A permission prompt or a browser's chooser can
   * also send the app there, and those must not be cancelled.
   */
  handleBackground(): void {
    if (this.store.getState().scanStatus === 'scanning' && !this.link.hasDeviceChooser) this.stopScan();
  }

  /** Connects to `device`, or reconnects to it after a lost link. */
  async connect(device: DiscoveredDevice): Promise<void> {
    const { devices, connection } = this.store.getState();
    // A browser reaches only the devices that were chosen since the page loaded.
    if (this.link.hasDeviceChooser && !devices.some(({ id }) => id === device.id)) return this.startScan();
    this.stopScan();
    const lostConnection = connection?.status === 'lost' ? connection : null;
    const attempt: Connection = { device, status: lostConnection ? 'reconnecting' : 'connecting' };
    const isCancelled = (): boolean => this.store.getState().connection !== attempt;
    this.store.setState({ connection: attempt, failure: null });
    try {
      await this.link.connect(device.id);
      if (isCancelled()) return;
      this.store.setState({ connection: { device, status: 'connected' } });
      this.onConnect(device);
    } catch (error) {
      if (isCancelled()) return;
      const cause = error instanceof NoSerialServiceError ? 'noSerialService' : 'unreachable';
      this.store.setState({ connection: lostConnection, failure: { device, cause } });
    }
  }

  async disconnect(): Promise<void> {
    this.store.setState({ connection: null, failure: null });
    await this.link.disconnect();
  }

  /** Follows the link until the returned function is called, which also closes it. */
  attach(): () => void {
    const unsubscribers = [
      this.link.onDisconnect(() =>
        this.store.setState(({ connection }) => ({ connection: connection && { ...connection, status: 'lost' } })),
      ),
      this.link.onAccessChange(() => void this.recheckAccess()),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      this.stopScan();
      void this.disconnect();
    };
  }

  private canScanAutomatically(): boolean {
    const { accessProblem, connection } = this.store.getState();
    return this.isVisible && !this.link.hasDeviceChooser && !accessProblem && !connection;
  }

  private async runScan(signal: AbortSignal): Promise<void> {
    const accessProblem = await this.link.requestAccess();
    if (accessProblem) throw new BluetoothAccessError(accessProblem);
    if (signal.aborted) return;
    this.store.setState({ accessProblem, scanStatus: 'scanning', devices: [], failure: null });
    await this.link.scan((device) => {
      const { devices } = this.store.getState();
      const mergedDevices = mergeDevice(devices, device);
      if (mergedDevices !== devices) this.store.setState({ devices: mergedDevices });
      if (this.link.hasDeviceChooser) void this.connect(device);
    }, signal);
  }
}
