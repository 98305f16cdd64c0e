import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { RequestError } from '../api/request-error';
import { SyncScheduler } from './sync-scheduler';

function createScheduler() {
  const options = { runPass: vi.fn(async (_isFull: boolean) => {}), onPhaseChange: vi.fn() };
  return { ...options, scheduler: new SyncScheduler(options) };
}

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => void vi.useRealTimers());

it('retries with delays that double up to a minute, until a pass succeeds', async () => {
  const { scheduler, runPass, onPhaseChange } = createScheduler();
  runPass.mockRejectedValue(new RequestError('unreachable'));
  await scheduler.requestPass({ isFull: false });
  expect(onPhaseChange).toHaveBeenLastCalledWith('offline');

  for (const expectedDelayMs of [2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
    const startMs = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    expect(Date.now() - startMs).toBe(expectedDelayMs);
  }
  runPass.mockResolvedValue();
  await vi.runAllTimersAsync();
  expect(runPass).toHaveBeenCalledTimes(9);
  expect(onPhaseChange).toHaveBeenLastCalledWith('idle');
});

it('coalesces the requests made during a pass into one more pass', async () => {
  const { scheduler, runPass } = createScheduler();
  await Promise.all([false, true, false].map((isFull) => scheduler.requestPass({ isFull })));
  expect(runPass.mock.calls).toEqual([[false], [true]]);
});

it('makes no request before Retry-After has elapsed', async () => {
  const { scheduler, runPass } = createScheduler();
  runPass.mockRejectedValueOnce(new RequestError('unavailable', 429, undefined, 30_000));
  await scheduler.requestPass({ isFull: true });
  await vi.advanceTimersByTimeAsync(29_999);
  await scheduler.requestPass({ isFull: true });
  expect(runPass).toHaveBeenCalledOnce();
  await vi.advanceTimersByTimeAsync(1);
  expect(runPass).toHaveBeenCalledTimes(2);
});

it('neither retries nor reports a pass that fails after it was stopped', async () => {
  const { scheduler, runPass, onPhaseChange } = createScheduler();
  runPass.mockRejectedValue(new RequestError('unauthorized'));
  const pass = scheduler.requestPass({ isFull: true });
  scheduler.stop();
  await pass;
  expect(vi.getTimerCount()).toBe(0);
  expect(onPhaseChange).not.toHaveBeenCalled();
});

it('treats the last full pass as stale after 15 s', async () => {
  const { scheduler, runPass } = createScheduler();
  await scheduler.requestPass({ isFull: true });
  await vi.advanceTimersByTimeAsync(14_999);
  scheduler.requestPassIfStale();
  await scheduler.requestPass({ isFull: false });
  await vi.advanceTimersByTimeAsync(1);
  scheduler.requestPassIfStale();
  expect(runPass.mock.calls).toEqual([[true], [false], [true]]);
});
