import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createSerialLink, NoSerialServiceError, type BluetoothLink } from '.';
import { createDeviceTransport } from './device-transport';
import { openSystemSettings } from './system-access';
import { MockBleManager, type GattTable } from './testing/mock-ble-manager';

const { Platform, PermissionsAndroid, Linking, BleManager } = vi.hoisted(() => ({
  Platform: { OS: 'ios', Version: 0 },
  PermissionsAndroid: { check: vi.fn(), requestMultiple: vi.fn() },
  Linking: { openSettings: vi.fn(), sendIntent: vi.fn() },
  BleManager: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform, PermissionsAndroid, Linking }));
vi.mock('react-native-ble-plx', () => ({
  BleManager,
  ScanMode: { LowLatency: 2 },
  State: { PoweredOn: 'PoweredOn', PoweredOff: 'PoweredOff', Unauthorized: 'Unauthorized', Unsupported: 'Unsupported' },
  BleErrorCode: {
    BluetoothUnsupported: 100,
    BluetoothUnauthorized: 101,
    BluetoothPoweredOff: 102,
    LocationServicesDisabled: 601,
  },
}));

let manager: MockBleManager;
let link: BluetoothLink;
const onDisconnect = vi.fn();
const listWrites = () => manager.writes.map(({ text }) => text);

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  Platform.OS = 'ios';
  manager = new MockBleManager();
  BleManager.mockImplementation(function () {
    return manager;
  });
  link = createSerialLink(createDeviceTransport());
  link.onDisconnect(onDisconnect);
});

afterEach(() => void vi.useRealTimers());

describe('access on iOS', () => {
  it('constructs BleManager, which prompts, only on first use', async () => {
    expect(BleManager).not.toHaveBeenCalled();
    await link.requestAccess();
    await link.checkAccess();
    expect(BleManager).toHaveBeenCalledOnce();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', null],
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ])('waits through Unknown and Resetting for %s', async (state, expectedProblem) => {
    manager.state = 'Unknown';
    const problem = link.requestAccess();
    await vi.advanceTimersByTimeAsync(5000);
    manager.setState('Resetting');
    manager.setState(state);
    expect(await problem).toBe(expectedProblem);
    expect(manager.listenerCount('state')).toBe(0);
  });
});

describe.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('access on Android API %i', (apiLevel, permissions) => {
  beforeEach(() => void Object.assign(Platform, { OS: 'android', Version: apiLevel }));

  const grantPermissions = (granted: string[]) =>
    void PermissionsAndroid.check.mockImplementation(async (permission) => granted.includes(permission));

  it('requests its permissions once', async () => {
    PermissionsAndroid.requestMultiple.mockImplementation(grantPermissions);
    expect([await link.requestAccess(), await link.requestAccess()]).toEqual([null, null]);
    expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([[permissions]]);
  });

  it('reports a refusal of any permission, and detects a later grant without a prompt', async () => {
    grantPermissions(permissions.slice(1));
    expect(await link.requestAccess()).toBe('permissionDenied');
    expect(await link.checkAccess()).toBe('permissionDenied');
    grantPermissions(permissions);
    expect(await link.checkAccess()).toBeNull();
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledOnce();
  });

  it("opens the system's Bluetooth prompt, and the app's settings for a refusal", async () => {
    await openSystemSettings('poweredOff');
    await openSystemSettings('permissionDenied');
    expect(Linking.sendIntent.mock.calls).toEqual([['android.bluetooth.adapter.action.REQUEST_ENABLE']]);
    expect(Linking.openSettings).toHaveBeenCalledOnce();
  });
});

describe('scan', () => {
  it('has no service filter, and stops after 10 s', async () => {
    const onDevice = vi.fn();
    const scan = link.scan(onDevice, new AbortController().signal);
    manager.emit('scan', null, { id: 'id', name: 'Cached name', localName: 'HMSoft', rssi: -50 });
    await vi.advanceTimersByTimeAsync(9999);
    expect(manager.isScanning).toBe(true);
    await vi.advanceTimersByTimeAsync(1);
    await scan;
    expect(manager.isScanning).toBe(false);
    expect(manager.startDeviceScan.mock.calls[0][0]).toBeNull();
    expect(onDevice.mock.calls).toEqual([[{ id: 'id', name: 'HMSoft', rssiDbm: -50 }]]);
  });

  it.each([
    [101, 'permissionDenied'],
    [102, 'poweredOff'],
    [601, 'locationOff'],
  ])('rejects error code %i as %s', async (errorCode, problem) => {
    const scan = link.scan(vi.fn(), new AbortController().signal);
    manager.emit('scan', { errorCode }, null);
    await expect(scan).rejects.toMatchObject({ problem });
    expect(manager.isScanning).toBe(false);
  });
});

describe('connect', () => {
  const getNordicUuid = (index: number) => `6E40000${index}-B5A3-F393-E0A9-E50E24DCCA9E`;
  const [nordicService, nordicSecond, nordicThird] = [1, 2, 3].map(getNordicUuid);
  const microchipTx = '49535343-1E4D-4BD9-BA61-23C647249616';
  const microchipRx = '49535343-8841-43F4-A8D4-ECBE34729BB3';
  const microchipControl = '49535343-4C8A-39B3-2F49-511CFF073B7E';

  it.each<[string, GattTable, string, string]>([
    ['HM-10', { FFE0: { FFE1: 'wn' } }, 'FFE1', 'FFE1'],
    ['JDY, which is configured on FFE2', { FFE0: { FFE2: 'Ww', FFE1: 'Wwn' } }, 'FFE1', 'FFE1'],
    ['a clone that writes on FFE2', { FFE0: { FFE1: 'n', FFE2: 'W' } }, 'FFE2', 'FFE1'],
    [
      'Nordic UART beside a firmware update service',
      { FE59: { '0003': 'Wi' }, [nordicService]: { [nordicSecond]: 'W', [nordicThird]: 'n' } },
      nordicSecond,
      nordicThird,
    ],
    ['micro:bit', { [nordicService]: { [nordicSecond]: 'i', [nordicThird]: 'Ww' } }, nordicThird, nordicSecond],
    [
      'RN4870',
      {
        '49535343-FE7D-4AE5-8FA9-9FAFD205E455': {
          [microchipControl]: 'Wn',
          [microchipTx]: 'Wwni',
          [microchipRx]: 'Ww',
        },
      },
      microchipRx,
      microchipTx,
    ],
    ['Bluno', { DFB0: { DFB1: 'Wwn', DFB2: 'Wwn' } }, 'DFB1', 'DFB1'],
    ['an unlisted vendor service', { FFF0: { FFF1: 'n', FFF2: 'w' } }, 'FFF2', 'FFF1'],
  ])('selects the characteristics of %s', async (_name, gattTable, writeUuid, notifyUuid) => {
    manager.gattTable = { '1800': { '2A00': 'W' }, '1801': { '2A05': 'i', '2B29': 'W' }, ...gattTable };
    await link.connect('id');
    expect(await link.send('F')).toBe(true);
    expect(manager.writes).toEqual([{ uuid: writeUuid, text: 'F\n' }]);
    expect(manager.monitoredUuid).toBe(notifyUuid);
  });

  it('refuses and disconnects a device with no serial service', async () => {
    manager.gattTable = { '180D': { '2A37': 'n', '2A39': 'W' } };
    await expect(link.connect('id')).rejects.toThrow(NoSerialServiceError);
    expect(manager.isConnected).toBe(false);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('times out when the device never responds', async () => {
    manager.connectToDevice.mockReturnValue(new Promise(() => undefined));
    await Promise.all([expect(link.connect('id')).rejects.toThrow('aborted'), vi.advanceTimersByTimeAsync(15_000)]);
    expect(manager.connectToDevice).toHaveBeenCalledWith('id', { timeout: 15_000 });
  });

  it('is cancelled by disconnect', async () => {
    await Promise.all([expect(link.connect('id')).rejects.toThrow('aborted'), link.disconnect()]);
    expect(manager.isConnected).toBe(false);
  });
});

describe('an established link', () => {
  beforeEach(() => link.connect('id'));

  it('splits a 20-character command and its line feed into two writes', async () => {
    await Promise.all([link.send('ABCDEFGHIJKLMNOPQRST'), link.send('F')]);
    expect(listWrites()).toEqual(['ABCDEFGHIJKLMNOPQRST', '\n', 'F\n']);
  });

  it.each(['año', 'F\nB'])('refuses %j, which is not one ASCII line', async (line) => {
    await expect(link.send(line)).rejects.toThrow(RangeError);
    expect(manager.writes).toEqual([]);
  });

  it('paces a burst to 960 bytes a second', async () => {
    for (let index = 0; index < 100; index++) void link.send('x'.repeat(19));
    await vi.advanceTimersByTimeAsync(1000);
    expect(listWrites().join('').length).toBeGreaterThanOrEqual(960);
    expect(listWrites().join('').length).toBeLessThanOrEqual(960 + 64);
  });

  it('keeps only the latest waiting value of each slider', async () => {
    manager.writeDurationMs = 100;
    for (const line of ['S1:1', 'S1:2', 'S2:9', 'S1:3']) void link.send(line, line.slice(0, 2));
    void link.send('F');
    void link.send('F');
    await vi.runAllTimersAsync();
    expect(listWrites()).toEqual(['S1:1\n', 'S2:9\n', 'S1:3\n', 'F\n', 'F\n']);
  });

  it('reassembles fragmented lines, and splits an endless one', () => {
    const lines: string[] = [];
    link.onLine((line) => lines.push(line));
    for (const packet of ['Rea', 'dy\r', '\nA\r\nB\n21', [0xc2], [0xb0], 'C\r\n', 'x'.repeat(250)]) {
      manager.notifyBytes(packet);
    }
    expect(lines).toEqual(['Ready', 'A', 'B', '21°C', 'x'.repeat(200)]);
  });

  it('sends nothing after a lost link, and nothing queued after a reconnection', async () => {
    manager.writeDurationMs = 100;
    const results = [link.send('F'), link.send('L')];
    manager.dropConnection();
    expect(await Promise.all([...results, link.send('R')])).toEqual([false, false, false]);
    await link.connect('id');
    void link.send('B');
    await vi.runAllTimersAsync();
    expect(listWrites()).toEqual(['F\n', 'B\n']);
    expect(onDisconnect).toHaveBeenCalledOnce();
  });

  it('is lost when Bluetooth is turned off', () => {
    manager.setState('PoweredOff');
    expect(onDisconnect).toHaveBeenCalledOnce();
  });

  it('is lost when a write fails', async () => {
    manager.isConnected = false;
    expect(await link.send('S')).toBe(false);
    expect(onDisconnect).toHaveBeenCalledOnce();
  });

  it('writes queued lines before a requested disconnection, and reports no loss', async () => {
    manager.writeDurationMs = 100;
    await Promise.all([link.send('F'), link.send('S'), link.disconnect(), vi.runAllTimersAsync()]);
    expect(listWrites()).toEqual(['F\n', 'S\n']);
    expect(manager.isConnected).toBe(false);
    expect(manager.eventNames()).toEqual([]);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('keeps a connection that is opened while the previous one is still closing', async () => {
    manager.writeDurationMs = 100;
    await Promise.all([link.send('S'), link.disconnect(), link.connect('id'), vi.advanceTimersByTimeAsync(1000)]);
    expect(manager.isConnected).toBe(true);
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
