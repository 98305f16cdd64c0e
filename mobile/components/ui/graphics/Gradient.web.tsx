import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GradientProps } from './Gradient';

const ANGLES_DEG = { diagonal: 110, horizontal: 90, vertical: 180 };

/** Uses fixed angles, because expo-linear-gradient forces a layout and renders again to compute one. */
export function Gradient({ colors, direction = 'vertical', style, children }: GradientProps): ReactElement {
  const backgroundImage = `linear-gradient(${ANGLES_DEG[direction]}deg, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]}>{children}</View>;
}
