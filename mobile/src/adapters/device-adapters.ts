import type { Adapters } from './adapters';
import { createSerialLink } from './bluetooth';
import { createDeviceTransport } from './bluetooth/device-transport';
import { createDeviceEvents } from './device-events';
import { createFileTransfer } from './file-transfer';
import { createSoundPlayer } from './sound-player';
import { createTokenStorage } from './token-storage';

const DEFAULT_API_URL = 'http://localhost:3000';

export function createDeviceAdapters(): Adapters {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL,
    bluetoothLink: createSerialLink(createDeviceTransport()),
    deviceEvents: createDeviceEvents(),
    fileTransfer: createFileTransfer(),
    soundPlayer: createSoundPlayer(),
    tokenStorage: createTokenStorage(),
  };
}
