import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient, type GradientProps } from './Gradient';

const PILL_RADIUS = 999;

interface GradientFillProps extends Pick<GradientProps, 'direction'> {
  from?: ColorName;
  to?: ColorName;
  radius?: number;
}

/** Paints its parent's background. Render it as the first child. */
export function GradientFill({
  from = 'primary',
  to = 'primaryDeep',
  direction = 'diagonal',
  radius = PILL_RADIUS,
}: GradientFillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Gradient
      colors={[colors[from], colors[to]]}
      direction={direction}
      style={[StyleSheet.absoluteFill, { borderRadius: radius, pointerEvents: 'none' }]}
    />
  );
}
