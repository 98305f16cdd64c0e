export {
  BluetoothAccessError,
  NoSerialServiceError,
  type AccessProblem,
  type BluetoothLink,
  type DiscoveredDevice,
} from './bluetooth-link';
export { runOnAbort, type GattCharacteristic } from './gatt-transport';
export { findUnsendableCharacter, MAX_LINE_LENGTH } from './line-framing';
export { createSerialLink } from './serial-link';
