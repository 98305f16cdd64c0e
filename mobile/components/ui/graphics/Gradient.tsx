import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

const ANGLES_DEG = { diagonal: 135, horizontal: 90, vertical: 180 };

export interface GradientProps extends PropsWithChildren {
  colors: readonly [string, string, ...string[]];
  direction?: keyof typeof ANGLES_DEG;
  style?: StyleProp<ViewStyle>;
}

/** A view whose background is a linear gradient. */
export function Gradient({ colors, direction = 'vertical', style, children }: GradientProps): ReactElement {
  const image = `linear-gradient(${ANGLES_DEG[direction]}deg, ${colors.join(', ')})`;
  // Browsers read the first property, and phones the second.
  return (
    <View cssInterop={false} style={[style, { backgroundImage: image, experimental_backgroundImage: image }]}>
      {children}
    </View>
  );
}
