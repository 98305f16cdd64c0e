import type { Task } from '@blinkbench/engine/grading';

/** Half a frame at 60 fps. */
const SLICE_BUDGET_MS = 8;

/** Runs `task` after `delayMs`, in slices between which touches and frames are handled. Returns its cancel function. */
export function scheduleTask<Result>(task: Task<Result>, onResult: (result: Result) => void, delayMs = 0): () => void {
  function runSlice(): void {
    const deadlineMs = performance.now() + SLICE_BUDGET_MS;
    do {
      const step = task.next();
      if (step.done) return onResult(step.value);
    } while (performance.now() < deadlineMs);
    timer = setTimeout(runSlice, 0);
  }
  let timer = setTimeout(runSlice, delayMs);
  return () => clearTimeout(timer);
}
