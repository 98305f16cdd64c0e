import {
  LED_ON_CURRENT_MA,
  MAX_LED_CURRENT_MA,
  type Anchor,
  type LedColor,
  type Point,
} from '@blinkbench/engine/circuit';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useId, type ReactElement } from 'react';

import { LED_MATERIALS, MATERIALS } from './materials';
import { getSquareAround, type Sprite } from './part-drawing';
import { Stroke } from './primitives';

export const LED_GLOW_RADIUS = 58;
const INDICATOR_GLOW_RADIUS = 14;
/** Fractions of the rated current. */
const MIN_DIM_BRIGHTNESS = LED_ON_CURRENT_MA / MAX_LED_CURRENT_MA;
const MIN_ON_BRIGHTNESS = 0.05;

export function describeBrightness(brightness: number): 'off' | 'dim' | 'on' {
  if (brightness < MIN_DIM_BRIGHTNESS) return 'off';
  return brightness < MIN_ON_BRIGHTNESS ? 'dim' : 'on';
}

/** Perceived brightness grows about as the square root of `brightness`, a fraction of the rated current. */
export function getLightOpacity(brightness: number): number {
  return Math.sqrt(Math.min(brightness, 1));
}

/** Returns the fully bright colour that has the hue of `levels`, which are red, green and blue. */
export function mixLight(levels: readonly number[]): string {
  const maxLevel = Math.max(...levels) || 1;
  return `rgb(${levels.map((level) => Math.round(40 + 215 * (level / maxLevel))).join(',')})`;
}

function Glow({ x, y, radius, color }: Point & { radius: number; color: string }): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={MATERIALS.white} />
          <Stop offset={0.28} stopColor={color} stopOpacity={0.75} />
          <Stop offset={0.6} stopColor={color} stopOpacity={0.32} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}

/** The light of a 5 mm LED. Its rays tell a lit LED from a dark one without colour. */
export function LedLight({ x, y, color, rayColor }: Point & { color: string; rayColor: string }): ReactElement {
  return (
    <>
      <Glow x={x} y={y} radius={LED_GLOW_RADIUS} color={color} />
      <Stroke d={`M${x - 20} ${y - 20}l-9-9m49 9l9-9m-9 49l9 9m-49-9l-9 9`} stroke={rayColor} strokeWidth={2.4} />
      <Path d={`M${x - 10} ${y + 13}v-17a10 10 0 0 1 20 0v17z`} fill={color} />
      <Circle cx={x} cy={y} r={7} fill={MATERIALS.white} fillOpacity={0.4} />
      <Circle cx={x} cy={y} r={4.4} fill={MATERIALS.white} />
    </>
  );
}

/** Creates the light of a small LED on a board. */
export function createIndicator<State>(
  { x, y, radius = INDICATOR_GLOW_RADIUS }: Anchor,
  color: LedColor,
  getBrightness: (state: State) => number | boolean | undefined,
): Sprite<State> {
  return {
    isLiveOnly: true,
    rect: getSquareAround({ x, y }, radius),
    content: <Glow x={x} y={y} radius={radius} color={LED_MATERIALS[color].light} />,
    getPose: (state) => ({ opacity: getLightOpacity(Number(getBrightness(state) ?? 0)) }),
  };
}
