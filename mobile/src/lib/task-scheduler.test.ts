import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { scheduleTask } from './task-scheduler';

const STEP_DURATION_MS = 5;
let stepCount = 0;

function* countSteps(totalCount: number) {
  for (stepCount = 1; stepCount < totalCount; stepCount++) yield;
  return stepCount;
}

beforeEach(() => {
  stepCount = 0;
  vi.useFakeTimers();
  vi.spyOn(performance, 'now').mockImplementation(() => stepCount * STEP_DURATION_MS);
});
afterEach(() => vi.useRealTimers());

it('yields to the event loop when a slice exceeds its budget', () => {
  const onResult = vi.fn();
  scheduleTask(countSteps(10), onResult);
  vi.advanceTimersToNextTimer();
  expect(stepCount).toBe(2);
  vi.runAllTimers();
  expect(onResult).toHaveBeenCalledExactlyOnceWith(10);
});

it('stops a cancelled task', () => {
  const onResult = vi.fn();
  const cancelTask = scheduleTask(countSteps(10), onResult);
  vi.advanceTimersToNextTimer();
  cancelTask();
  vi.runAllTimers();
  expect(stepCount).toBe(2);
  expect(onResult).not.toHaveBeenCalled();
});
