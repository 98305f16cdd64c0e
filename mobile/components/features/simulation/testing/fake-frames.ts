import { afterEach, beforeEach, vi } from 'vitest';

export const FRAME_INTERVAL_MS = 20;

/** Gives each test of the calling file a fake clock that delivers animation frames. */
export function installFakeFrames() {
  beforeEach(() => {
    vi.useFakeTimers();
    vi.stubGlobal('requestAnimationFrame', (callback: () => void) => setTimeout(callback, FRAME_INTERVAL_MS));
    vi.stubGlobal('cancelAnimationFrame', clearTimeout);
  });
  afterEach(() => {
    vi.restoreAllMocks();
    vi.useRealTimers();
  });
}
