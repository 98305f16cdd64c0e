import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { useSpringValue } from '@blinkbench/mobile/src/hooks/useSpringValue';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

const PULSE_PERIOD_MS = 1400;

export interface MotionProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

export interface FadeInProps extends MotionProps {
  /** The vertical offset that the content starts from. */
  offsetY?: number;
}

export interface SlideProps extends MotionProps {
  /** The horizontal offset, in multiples of the view's own width. */
  index: number;
}

/** Fades and slides its children in when it mounts, and each time that an `Activity` reveals it. */
export function FadeIn({ offsetY = 12, style, children }: FadeInProps): ReactElement {
  const progress = useSpringValue(1, 0);
  useEffect(() => () => progress.setValue(0), [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0], extrapolate: 'clamp' });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>{children}</Animated.View>;
}

/** Springs sideways when `index` changes. */
export function Slide({ index, style, children }: SlideProps): ReactElement {
  const [width, setWidth] = useState(0);
  const translateX = Animated.multiply(useSpringValue(index), width);
  return (
    <Animated.View
      style={[style, { transform: [{ translateX }] }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {children}
    </Animated.View>
  );
}

/** Fades between transparent and half opaque, and stays transparent with reduced motion. */
export function Pulse({ style }: MotionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_PERIOD_MS, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 0.5, 0] });
  return <Animated.View style={[style, { opacity }]} />;
}
