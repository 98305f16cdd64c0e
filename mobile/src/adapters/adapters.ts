import { createContext, useContext } from 'react';

import type { SoundPlayer } from './sound-player';

/** The device capabilities that an entry point hands to `createApp`. */
export interface Adapters {
  soundPlayer: SoundPlayer;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
