import { useSpringValue } from '@blinkbench/mobile/src/hooks/useSpringValue';
import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

interface FadeInProps extends PropsWithChildren {
  /** The vertical offset that the content starts from. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and slides its children in when it mounts. */
export function FadeIn({ offsetY = 12, style, children }: FadeInProps): ReactElement {
  const progress = useSpringValue(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0], extrapolate: 'clamp' });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>{children}</Animated.View>;
}
