import { LED_COLORS, type LedColor } from '@blinkbench/engine/circuit';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

import { LED_MATERIALS, MATERIALS } from '../drawings/materials';

type LightStyles = Record<'glow' | 'glowWithRays' | 'lens', ViewStyle>;

const BACKGROUND_IMAGE_KEY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

const GLOW_STYLE: ViewStyle = {
  alignItems: 'center',
  justifyContent: 'center',
  opacity: 0,
};

/** The rays are two thin ellipses, which this turn of the glow makes diagonal. The lens turns back. */
export const RAY_ANGLE_DEGREES = 45;

/** The colours' suffixes are alpha values. */
function createLightStyles(color: LedColor): LightStyles {
  const { light, core, lens } = LED_MATERIALS[color];
  const glow = `radial-gradient(closest-side, ${core} 0%, ${light}B3 28%, ${light}52 60%, ${light}00 100%)`;
  const rays = ['42% 2.4%', '2.4% 42%'].map((size) => `radial-gradient(${size}, ${lens[1]} 55%, ${lens[1]}00 100%)`);
  return StyleSheet.create({
    glow: { ...GLOW_STYLE, [BACKGROUND_IMAGE_KEY]: glow },
    glowWithRays: { ...GLOW_STYLE, [BACKGROUND_IMAGE_KEY]: [glow, ...rays].join(', ') },
    lens: {
      width: 20,
      height: 28,
      borderTopLeftRadius: 10,
      borderTopRightRadius: 10,
      transform: [{ rotate: `${-RAY_ANGLE_DEGREES}deg` }],
      backgroundColor: light,
      [BACKGROUND_IMAGE_KEY]: `radial-gradient(42% 45%, ${MATERIALS.white} 42%, ${core}80 66%, ${core}00 100%)`,
    },
  });
}

export const LIGHT_STYLES = Object.fromEntries(LED_COLORS.map((color) => [color, createLightStyles(color)])) as Record<
  LedColor,
  LightStyles
>;
