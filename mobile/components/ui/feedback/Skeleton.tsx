import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const styles = css.create({
  pulse: {
    animationName: { to: { opacity: 0.5 } },
    animationDuration: 700,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

/** A pulsing placeholder for content that is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className={mergeClasses('overflow-hidden rounded-panel bg-inset', className)}>
      <Animated.View
        style={[{ flex: 1, opacity: 0, backgroundColor: colors.track }, !isMotionReduced && styles.pulse]}
      />
    </View>
  );
}
