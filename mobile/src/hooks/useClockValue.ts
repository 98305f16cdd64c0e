import { useSyncExternalStore } from 'react';

/** Under a second, so that timer drift does not make a countdown skip a digit. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the wall clock, and renders again only when that value changes. */
export function useClockValue<Value extends number | string | boolean>(selectValue: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
