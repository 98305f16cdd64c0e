import { expect, it, vi } from 'vitest';

import { startRunLoop } from './run-loop';
import { FRAME_INTERVAL_MS, installFakeFrames } from './testing/fake-frames';

installFakeFrames();

it('gives up the frame when the simulation is too slow, and does not catch up later', () => {
  const getFakeTimeMs = performance.now.bind(performance);
  let busyMs = 0;
  let isSlow = true;
  vi.spyOn(performance, 'now').mockImplementation(() => getFakeTimeMs() + busyMs);
  const simulation = {
    timeMs: 0,
    advanceSlice(targetMs: number) {
      this.timeMs = isSlow ? this.timeMs + 0.1 : targetMs;
      if (isSlow) busyMs++;
      return isSlow ? ('yielded' as const) : ('reached' as const);
    },
  };
  startRunLoop(simulation, Infinity, () => {});

  vi.advanceTimersByTime(50 * FRAME_INTERVAL_MS);
  expect(busyMs / 50).toBeLessThan(1000 / 60);

  isSlow = false;
  const previousTimeMs = simulation.timeMs;
  vi.advanceTimersByTime(FRAME_INTERVAL_MS);
  expect(simulation.timeMs - previousTimeMs).toBeLessThan(2 * FRAME_INTERVAL_MS);
});
