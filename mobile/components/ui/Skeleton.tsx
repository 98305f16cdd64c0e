import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { HAS_NATIVE_DRIVER } from '@blinkbench/mobile/src/lib/animation';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';

const PULSE_PERIOD_MS = 1400;

/** A pulsing shape that stands where content is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_PERIOD_MS, useNativeDriver: HAS_NATIVE_DRIVER }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 0.5, 0] });
  return (
    <View aria-hidden className={mergeClasses('overflow-hidden rounded-panel bg-inset', className)}>
      <Animated.View style={{ flex: 1, backgroundColor: colors.track, opacity }} />
    </View>
  );
}
