import type { SchematicLayout } from '@blinkbench/engine/layout';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { LiveCircuit } from '../types';

const DOT_SPACING = 14;
const DOT_PATTERN = [0.01, DOT_SPACING - 0.01];
const CYCLE_DURATION_MS = 1200;
/** The dots move one spacing per cycle for each of these that the current reaches. */
const SPEED_THRESHOLDS_MA = [0.01, 1, 8, 20];

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface FlowProps {
  pathData: string;
  /** Repeats from 0 to 1. */
  phase: SharedValue<number>;
}

function MovingDots({
  pathData,
  phase,
  speed,
  color,
  size,
}: FlowProps & { speed: number; color: string; size: number }): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const cycles = -speed * phase.get();
    return { strokeDashoffset: (cycles - Math.floor(cycles)) * DOT_SPACING };
  });
  return (
    <AnimatedPath
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={size}
      strokeLinecap="round"
      strokeDasharray={DOT_PATTERN}
      animatedProps={animatedProps}
    />
  );
}

function WireFlow({
  live,
  wireId,
  ...flowProps
}: FlowProps & { live: LiveCircuit; wireId: string }): ReactElement | null {
  const { colors } = useTheme();
  const speed = useSyncExternalStore(live.subscribe, () => {
    const currentMa = live.getWireCurrentMa?.(wireId) ?? 0;
    return Math.sign(currentMa) * SPEED_THRESHOLDS_MA.filter((threshold) => Math.abs(currentMa) >= threshold).length;
  });
  if (speed === 0) return null;
  return (
    <>
      <MovingDots {...flowProps} speed={speed} color={colors.blockControlInk} size={7} />
      <MovingDots {...flowProps} speed={speed} color={colors.blockRoot} size={5} />
    </>
  );
}

/** Dots that follow the conventional current along each wire, faster for more current. */
export function CurrentFlow({ layout, live }: { layout: SchematicLayout; live: LiveCircuit }): ReactElement {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase]);
  return (
    <>
      {Array.from(layout.routes, ([wireId, { pathData }]) => (
        <WireFlow key={wireId} live={live} wireId={wireId} pathData={pathData} phase={phase} />
      ))}
    </>
  );
}
