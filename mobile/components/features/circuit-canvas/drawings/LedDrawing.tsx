import { getLedColor, getPartDefinition, type LedColor } from '@blinkbench/engine/circuit';
import { memo, type ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { LED_MATERIALS, MATERIALS } from './materials';
import { Glow, Legs, Stroke, useGradient, type DrawingProps, type OverlayProps } from './primitives';

const { glow: GLOW_CENTER } = getPartDefinition('led').anchors;
const LENS_PATH = 'M5 28V12a10 10 0 0 1 20 0V28h1q1 0 1 1v3q0 1-1 1H5.5q-1 0-1-1v-3z';
const MIN_GLOW_RADIUS = 20;
const MAX_GLOW_RADIUS = 58;

export function LedDrawing({ component }: DrawingProps): ReactElement {
  const lens = useGradient(LED_MATERIALS[getLedColor(component)].lens, 'horizontal');
  return (
    <>
      {lens.definition}
      <Legs d="M10 32V50M20 32v3l5 4v2l-5 4v5" />
      <Path d={LENS_PATH} fill={lens.fill} />
      <Path d="M9 28V18h9l-3 5h-3.5v5zM19 28v-5h-2l3-5h1v10z" fill={MATERIALS.white} fillOpacity={0.25} />
      <Rect x={4.5} y={28} width={22.5} height={5} rx={1.2} fill={MATERIALS.shadow} fillOpacity={0.16} />
      <Stroke d="M8.2 14v-2a7 7 0 0 1 4.5-6.5" stroke={MATERIALS.white} strokeWidth={1.8} strokeOpacity={0.7} />
    </>
  );
}

/** Inherits its opacity, so that a change of brightness updates one node. The colours' suffixes are alpha values. */
const LitLens = memo(function LitLens({ color }: { color: LedColor }): ReactElement {
  const { light, core } = LED_MATERIALS[color];
  return (
    <>
      <Path d={LENS_PATH} fill={light} />
      <Stroke d="M15 13v8" stroke={`${core}4D`} strokeWidth={14} />
      <Stroke d="M15 13v8" stroke={`${core}80`} strokeWidth={10} />
      <Stroke d="M15 13v8" stroke={MATERIALS.white} strokeWidth={6} />
    </>
  );
});

export function LedLight({ component, state }: OverlayProps): ReactElement | null {
  if (state?.type !== 'led') return null;
  const color = getLedColor(component);
  // Perceived brightness grows about as the square root of the current.
  const intensity = Math.sqrt(state.brightness);
  const radius = MIN_GLOW_RADIUS + (MAX_GLOW_RADIUS - MIN_GLOW_RADIUS) * intensity;
  return (
    <>
      <Glow center={GLOW_CENTER} radius={radius} color={color} intensity={intensity} />
      <G fillOpacity={intensity} strokeOpacity={intensity}>
        <LitLens color={color} />
      </G>
    </>
  );
}
