import { AppState } from 'react-native';

import { browserWindow } from '../lib/browser';

/** Longer than the interval between the keystrokes of a word. */
const DEBOUNCE_MS = 250;
/** Bounds what a crash during uninterrupted editing can lose. */
const MAX_DELAY_MS = 1000;

const pendingWrites = new Map<string, () => Promise<unknown>>();
let debounceTimer: ReturnType<typeof setTimeout> | undefined;
let cancelFlush: (() => void) | undefined;

function scheduleFlush(): () => void {
  const deadlineTimer = setTimeout(flushDeferredWrites, MAX_DELAY_MS);
  // A browser reports a hidden tab as a change to `background`. Safari may report an unload only as `pagehide`.
  const subscription = AppState.addEventListener('change', flushDeferredWrites);
  browserWindow?.addEventListener('pagehide', flushDeferredWrites);
  return () => {
    clearTimeout(debounceTimer);
    clearTimeout(deadlineTimer);
    subscription.remove();
    browserWindow?.removeEventListener('pagehide', flushDeferredWrites);
  };
}

/**
 * Calls `write` at the next pause in editing, or earlier if the app leaves the foreground or the user changes. It
 * replaces a pending write with the same `key`. `write` reports its own failure.
 */
export function deferWrite(key: string, write: () => Promise<unknown>): void {
  pendingWrites.set(key, write);
  cancelFlush ??= scheduleFlush();
  clearTimeout(debounceTimer);
  debounceTimer = setTimeout(flushDeferredWrites, DEBOUNCE_MS);
}

/** Starts every deferred write now, and resolves once they have settled. */
export async function flushDeferredWrites(): Promise<void> {
  cancelFlush?.();
  cancelFlush = undefined;
  const writes = [...pendingWrites.values()];
  pendingWrites.clear();
  await Promise.allSettled(writes.map((write) => write()));
}
