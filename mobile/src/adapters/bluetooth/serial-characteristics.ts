import type { GattCharacteristic } from './gatt-transport';

/** `isDuplex`: the first characteristic normally carries both directions, and a second one configures the module. */
const SERIAL_SERVICES = [
  // HM-10, AT-09, JDY, HC-08
  { uuid: '0000ffe0-0000-1000-8000-00805f9b34fb', isDuplex: true },
  // Nordic UART
  { uuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e', isDuplex: false },
  // Microchip Transparent UART
  { uuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455', isDuplex: false },
  // DFRobot Bluno
  { uuid: '0000dfb0-0000-1000-8000-00805f9b34fb', isDuplex: true },
];

export const SERIAL_SERVICE_UUIDS = SERIAL_SERVICES.map(({ uuid }) => uuid);

/** The Bluetooth SIG's own services, 0x18xx, none of which is a serial port. */
const STANDARD_SERVICE_PREFIX = '000018';

export interface SerialCharacteristics {
  writer: GattCharacteristic;
  notifier: GattCharacteristic | undefined;
}

function rankWriter({ canNotify, canWriteWithoutResponse }: GattCharacteristic): number {
  return (canNotify ? 0 : 2) + (canWriteWithoutResponse ? 1 : 0);
}

function selectInService(
  characteristics: readonly GattCharacteristic[],
  serviceUuid: string,
  isDuplex: boolean,
): SerialCharacteristics | undefined {
  const members = characteristics
    .filter((characteristic) => characteristic.serviceUuid === serviceUuid)
    .sort((first, second) => first.uuid.localeCompare(second.uuid));
  const writers = members.filter((member) => member.canWriteWithResponse || member.canWriteWithoutResponse);
  if (writers.length === 0) return undefined;
  if (!isDuplex) writers.sort((first, second) => rankWriter(second) - rankWriter(first));
  return { writer: writers[0], notifier: members.find((member) => member.canNotify) };
}

/** Selects by properties: in a known serial service, or else in any vendor service that both writes and notifies. */
export function selectSerialCharacteristics(
  characteristics: readonly GattCharacteristic[],
): SerialCharacteristics | undefined {
  return (
    SERIAL_SERVICES.map(({ uuid, isDuplex }) => selectInService(characteristics, uuid, isDuplex)).find(Boolean) ??
    characteristics
      .filter(({ serviceUuid, canNotify }) => canNotify && !serviceUuid.startsWith(STANDARD_SERVICE_PREFIX))
      .map(({ serviceUuid }) => selectInService(characteristics, serviceUuid, false))
      .find(Boolean)
  );
}
