import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { diagonal: { x: 1, y: 1 }, horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };

export interface GradientProps extends PropsWithChildren {
  colors: readonly [string, string, ...string[]];
  direction?: keyof typeof END_POINTS;
  style?: StyleProp<ViewStyle>;
}

/** A view whose background is a linear gradient. */
export function Gradient({ direction = 'vertical', ...gradientProps }: GradientProps): ReactElement {
  return <LinearGradient start={START_POINT} end={END_POINTS[direction]} {...gradientProps} />;
}
