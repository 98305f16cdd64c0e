import isEqual from 'fast-deep-equal';
import { useState } from 'react';

/** Returns the previous result for as long as `value` is deeply equal to it. */
export function useDeepStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
