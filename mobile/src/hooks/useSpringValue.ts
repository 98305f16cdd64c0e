import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { startSpring } from '../lib/animation';

/** Returns an animated value that springs to `targetValue`, or jumps to it when motion is reduced. */
export function useSpringValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));
  useEffect(() => {
    if (isMotionReduced) value.setValue(targetValue);
    else startSpring(value, targetValue);
  }, [isMotionReduced, targetValue, value]);
  return value;
}
