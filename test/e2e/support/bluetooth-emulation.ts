import type { Browser, Page } from '@playwright/test';

const ADDRESS = '09:09:09:09:09:09';
const SUCCESS_CODE = 0;

const expandUuid = (shortUuid: string) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

/** Replaces Chromium's radio with one that has an HM-10 in range, and selects that module in every device chooser. */
export async function emulateSerialModule(browser: Browser, page: Page) {
  const radio = await browser.newBrowserCDPSession();
  const chooser = await page.context().newCDPSession(page);
  const serviceUuid = expandUuid('ffe0');
  const packets: string[] = [];

  async function addSerialService() {
    const { serviceId } = await radio.send('BluetoothEmulation.addService', { address: ADDRESS, serviceUuid });
    const { characteristicId } = await radio.send('BluetoothEmulation.addCharacteristic', {
      serviceId,
      characteristicUuid: expandUuid('ffe1'),
      properties: { writeWithoutResponse: true, notify: true },
    });
    await radio.send('BluetoothEmulation.addDescriptor', { characteristicId, descriptorUuid: expandUuid('2902') });
  }

  await radio.send('BluetoothEmulation.enable', { state: 'powered-on', leSupported: true });
  await radio.send('BluetoothEmulation.simulatePreconnectedPeripheral', {
    address: ADDRESS,
    name: 'HMSoft',
    manufacturerData: [],
    knownServiceUuids: [serviceUuid],
  });
  await addSerialService();

  radio.on('BluetoothEmulation.gattOperationReceived', (operation) => {
    void radio.send('BluetoothEmulation.simulateGATTOperationResponse', { ...operation, code: SUCCESS_CODE });
  });
  radio.on('BluetoothEmulation.characteristicOperationReceived', ({ characteristicId, type, data = '' }) => {
    if (type === 'write') packets.push(Buffer.from(data, 'base64').toString());
    void radio.send('BluetoothEmulation.simulateCharacteristicOperationResponse', {
      characteristicId,
      type,
      code: SUCCESS_CODE,
    });
  });

  let answeredPromptId: string | undefined;
  chooser.on('DeviceAccess.deviceRequestPrompted', ({ id, devices }) => {
    if (devices.length === 0 || id === answeredPromptId) return;
    answeredPromptId = id;
    void chooser.send('DeviceAccess.selectPrompt', { id, deviceId: devices[0].id });
  });
  await chooser.send('DeviceAccess.enable');

  return {
    packets,
    async dropLink() {
      await radio.send('BluetoothEmulation.simulateGATTDisconnection', { address: ADDRESS });
      // The emulated peripheral loses its services with the connection.
      await addSerialService();
    },
    stopEmulation: () => radio.send('BluetoothEmulation.disable'),
  };
}
