import { createContext, useContext } from 'react';

import type { AppUpdates } from './app-updates';
import type { BluetoothLink } from './bluetooth';
import type { DeviceEvents } from './device-events';
import type { FileTransfer } from './file-transfer';
import type { SoundPlayer } from './sound-player';
import type { TokenStorage } from './token-storage';

/** The device capabilities that an entry point passes to `createApp`. */
export interface Adapters {
  apiUrl: string;
  /** Only the production web app has it. */
  appUpdates?: AppUpdates;
  bluetoothLink: BluetoothLink;
  deviceEvents: DeviceEvents;
  fileTransfer: FileTransfer;
  /** What precedes `/shared` in a circuit's link. */
  siteUrl: string;
  soundPlayer: SoundPlayer;
  tokenStorage: TokenStorage;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
