import { useEffect, useState } from 'react';

/**
 * Returns `value` one animation frame late. Unlike that of `useDeferredValue`, the later render is not restarted by each
 * frame of a run.
 */
export function useNextFrameValue<Value>(value: Value, initialValue: Value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(requestId);
  }, [value]);
  return delayedValue;
}
