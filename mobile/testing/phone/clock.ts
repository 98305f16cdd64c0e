import { act } from '@testing-library/react-native';

import { updateLayout } from './layout';

const STEP_MS = 100;

let isLayoutStale = false;

export function invalidateLayout() {
  isLayoutStale = true;
}

/** Calls `emitEvents`, and then renders and lays out until nothing changes. */
export async function dispatchEvents(emitEvents: () => unknown) {
  await act(async () => void (await emitEvents()));
  while (isLayoutStale) {
    isLayoutStale = false;
    await act(async () => updateLayout());
  }
}

export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    await dispatchEvents(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, STEP_MS)));
  }
}

/** Advances the phone's clock until `getResult` no longer throws. */
export async function waitUntil<Result>(getResult: () => Result, timeoutMs = 3000): Promise<Awaited<Result>> {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += 5 * STEP_MS) {
    try {
      return await getResult();
    } catch {
      await advanceTime(5 * STEP_MS);
    }
  }
  return await getResult();
}
