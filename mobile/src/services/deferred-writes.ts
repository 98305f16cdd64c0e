import { AppState } from 'react-native';

/** Long enough for the frame that shows an edit to be painted first. */
const WRITE_DELAY_MS = 100;

const pendingWrites = new Map<string, () => Promise<unknown>>();
let cancelFlush: (() => void) | undefined;

function scheduleFlush(): () => void {
  const timer = setTimeout(flushDeferredWrites, WRITE_DELAY_MS);
  // A browser reports a tab that is hidden, reloaded or closed as a change to `background`.
  const subscription = AppState.addEventListener('change', flushDeferredWrites);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/**
 * Calls `write` within `WRITE_DELAY_MS`, or earlier if the app leaves the foreground or the user changes. It replaces a
 * pending write with the same `key`. `write` reports its own failure.
 */
export function deferWrite(key: string, write: () => Promise<unknown>): void {
  pendingWrites.set(key, write);
  cancelFlush ??= scheduleFlush();
}

/** Starts every deferred write now, and resolves once they have settled. */
export async function flushDeferredWrites(): Promise<void> {
  cancelFlush?.();
  cancelFlush = undefined;
  const writes = [...pendingWrites.values()];
  pendingWrites.clear();
  await Promise.allSettled(writes.map((write) => write()));
}
