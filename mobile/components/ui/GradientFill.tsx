import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { diagonal: { x: 1, y: 1 }, horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };
const PILL_RADIUS = 999;

interface GradientFillProps {
  from?: ColorName;
  to?: ColorName;
  direction?: keyof typeof END_POINTS;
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
    <LinearGradient
      colors={[colors[from], colors[to]]}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={[StyleSheet.absoluteFill, { borderRadius: radius, pointerEvents: 'none' }]}
    />
  );
}
