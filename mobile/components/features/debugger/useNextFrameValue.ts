import { useEffect, useState } from 'react';

/** Returns `value` one animation frame late, which spreads a costly update over two frames. */
export function useNextFrameValue<Value extends object>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(requestId);
  }, [value]);
  return delayedValue;
}
