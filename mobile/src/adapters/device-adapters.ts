import { browserWindow } from '../lib/browser';
import type { Adapters } from './adapters';
import { createSerialLink } from './bluetooth';
import { createDeviceTransport } from './bluetooth/device-transport';
import { createDeviceEvents } from './device-events';
import { createFileTransfer } from './file-transfer';
import { createSoundPlayer } from './sound-player';
import { createTokenStorage } from './token-storage';

const DEFAULT_API_URL = 'http://localhost:3000';
/** Its links open only where the app is installed. */
const APP_SCHEME_URL = 'blinkbench:/';

export function createDeviceAdapters(): Adapters {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL,
    bluetoothLink: createSerialLink(createDeviceTransport()),
    deviceEvents: createDeviceEvents(),
    fileTransfer: createFileTransfer(),
    siteUrl: process.env.EXPO_PUBLIC_SITE_URL?.replace(/\/$/, '') || (browserWindow?.location.origin ?? APP_SCHEME_URL),
    soundPlayer: createSoundPlayer(),
    tokenStorage: createTokenStorage(),
  };
}
