import type { Adapters } from './adapters';
import { createSoundPlayer } from './sound-player';

export function createDeviceAdapters(): Adapters {
  return {
    soundPlayer: createSoundPlayer(),
  };
}
