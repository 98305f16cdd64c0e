import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { THEME_COLORS } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfettiBurst } from './ConfettiBurst';

const CONFETTI_COUNT = 50;
const CONFETTI_COLORS = (['blockControl', 'danger', 'accentSoft', 'codeFunction', 'codeNumber'] as const).map(
  (name) => THEME_COLORS.light[name],
);

/** Falls once over its parent, and not at all with reduced motion. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const [hasFallen, setHasFallen] = useState(false);
  if (isMotionReduced || hasFallen) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <ConfettiBurst count={CONFETTI_COUNT} colors={CONFETTI_COLORS} onAnimationEnd={() => setHasFallen(true)} />
    </View>
  );
}
