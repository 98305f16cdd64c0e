import { expect, it, vi } from 'vitest';

import { startRunLoop } from './run-loop';
import { FRAME_INTERVAL_MS, installFakeFrames } from '../testing/fake-frames';

installFakeFrames();

it('yields the frame when the simulation is too slow, and does not catch up later', () => {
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

/** Returns the simulation's time in each of 600 frames of a sketch that can never keep up. */
function listBudgetsMs(refreshIntervalMs: number, renderMs: number) {
  let nowMs = 0;
  let runFrame = () => {};
  vi.spyOn(performance, 'now').mockImplementation(() => nowMs);
  vi.stubGlobal('requestAnimationFrame', (callback: () => void) => (runFrame = callback));
  const advanceSlice = () => {
    nowMs += 0.25;
    return 'yielded' as const;
  };
  startRunLoop({ timeMs: 0, advanceSlice }, Infinity, () => {});
  return Array.from({ length: 600 }, () => {
    const startMs = (nowMs = Math.ceil((nowMs + renderMs) / refreshIntervalMs) * refreshIntervalMs);
    runFrame();
    return nowMs - startMs;
  });
}

it.each([
  { refreshIntervalMs: 1000 / 60, renderMs: 11 },
  { refreshIntervalMs: 1000 / 120, renderMs: 3 },
])('leaves enough time to render 95% of frames in time: %j', ({ refreshIntervalMs, renderMs }) => {
  const budgetsMs = listBudgetsMs(refreshIntervalMs, renderMs);
  const lateFrameCount = budgetsMs.filter((budgetMs) => budgetMs + renderMs > refreshIntervalMs).length;
  expect(lateFrameCount / budgetsMs.length).toBeLessThan(0.05);
});

it('gives the simulation half of a 60 Hz frame when rendering is fast', () => {
  expect(listBudgetsMs(1000 / 60, 2).at(-1)).toBeCloseTo(1000 / 60 / 2, 0);
});
