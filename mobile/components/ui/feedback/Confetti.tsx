import { THEME_COLORS } from '@blinkbench/mobile/src/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { Dimensions, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

const PARTICLE_COUNT = 50;
const DURATION_MS = 3200;
const PARTICLE_COLORS = ['blockControl', 'danger', 'accentSoft', 'codeFunction', 'codeNumber'] as const;

/** A particle is thrown up from below the window, and spins as it falls back. */
function createParticleStyle(index: number): CSSStyle<ViewStyle> {
  const { width, height } = Dimensions.get('window');
  const translateX = (Math.random() - 0.5) * width;
  const peakY = -(0.6 + Math.random() * 0.4) * height;
  const rotationDegrees = (3 + Math.random() * 5) * 360;
  return {
    position: 'absolute',
    bottom: -20,
    left: '50%',
    width: 12,
    height: 8,
    borderRadius: 2,
    backgroundColor: THEME_COLORS.light[PARTICLE_COLORS[index % PARTICLE_COLORS.length]],
    animationDuration: DURATION_MS,
    animationName: {
      from: {
        transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }],
        animationTimingFunction: 'ease-out',
      },
      '10%': {
        transform: [{ translateX }, { translateY: peakY }, { rotate: `${rotationDegrees / 10}deg` }],
        animationTimingFunction: 'ease-in',
      },
      to: { transform: [{ translateX }, { translateY: 0 }, { rotate: `${rotationDegrees}deg` }] },
    },
  };
}

/** Falls once over its parent, and not at all with reduced motion. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const [particleStyles, setParticleStyles] = useState(() =>
    Array.from({ length: PARTICLE_COUNT }, (_, index) => createParticleStyle(index)),
  );
  useEffect(() => {
    const timer = setTimeout(() => setParticleStyles([]), DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {particleStyles.map((style, index) => (
        <Animated.View key={index} style={style} />
      ))}
    </View>
  );
}
