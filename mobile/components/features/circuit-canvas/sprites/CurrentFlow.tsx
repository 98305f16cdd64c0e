import { getDistance, type Point } from '@blinkbench/engine/circuit';
import type { SchematicLayout } from '@blinkbench/engine/layout';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Stroke } from '../drawings/primitives';
import type { LiveCircuit } from '../types';
import { SvgRegion } from './SvgRegion';

const DOT_SPACING = 14;
const DOT_SIZE = 7;
const DOT_PATTERN = [0.01, DOT_SPACING - 0.01];
const CYCLE_DURATION_MS = 1200;
/** The dots move one spacing per cycle for each of these that the current reaches. */
const SPEED_THRESHOLDS_MA = [0.01, 1, 8, 20];

interface Segment {
  start: Point;
  end: Point;
  /** The length of the wire before `start`. */
  startDistance: number;
}

function listSegments(points: readonly Point[]): Segment[] {
  let startDistance = 0;
  return points.slice(1).map((end, index) => {
    const segment = { start: points[index], end, startDistance };
    startDistance += getDistance(segment.start, end);
    return segment;
  });
}

interface FlowProps {
  /** Repeats from 0 to 1. */
  phase: SharedValue<number>;
}

/** A row of dots that is drawn once, and slides inside a view that clips it to the segment. */
function SegmentFlow({
  start,
  end,
  startDistance,
  phase,
  speed,
}: Segment & FlowProps & { speed: number }): ReactElement {
  const { colors } = useTheme();
  const length = getDistance(start, end);
  const slideStyle = useAnimatedStyle(() => {
    const cycles = speed * phase.get() - startDistance / DOT_SPACING;
    return { transform: [{ translateX: (cycles - Math.floor(cycles)) * DOT_SPACING }] };
  });
  const rotate = `${Math.atan2(end.y - start.y, end.x - start.x)}rad`;
  const left = (start.x + end.x - length) / 2;
  const top = (start.y + end.y - DOT_SIZE) / 2;
  const dotProps = { d: `M${-DOT_SPACING} ${DOT_SIZE / 2}H${length + DOT_SIZE}`, strokeDasharray: DOT_PATTERN };
  return (
    <View
      className="absolute overflow-hidden"
      style={{ left, top, width: length, height: DOT_SIZE, transform: [{ rotate }] }}
    >
      <Animated.View style={slideStyle}>
        <SvgRegion rect={{ x: -2 * DOT_SPACING, y: 0, width: length + 2 * DOT_SPACING, height: DOT_SIZE }}>
          <Stroke {...dotProps} stroke={colors.blockControlInk} strokeWidth={DOT_SIZE} />
          <Stroke {...dotProps} stroke={colors.blockRoot} strokeWidth={DOT_SIZE - 2} />
        </SvgRegion>
      </Animated.View>
    </View>
  );
}

function WireFlow({
  live,
  wireId,
  points,
  phase,
}: FlowProps & { live: LiveCircuit; wireId: string; points: Point[] }): ReactElement[] {
  const speed = useSyncExternalStore(live.subscribe, () => {
    const currentMa = live.getWireCurrentMa?.(wireId) ?? 0;
    return Math.sign(currentMa) * SPEED_THRESHOLDS_MA.filter((threshold) => Math.abs(currentMa) >= threshold).length;
  });
  if (speed === 0) return [];
  return listSegments(points).map((segment, index) => (
    <SegmentFlow key={index} {...segment} phase={phase} speed={speed} />
  ));
}

/** Dots that follow the conventional current along each wire, faster for more current. */
export function CurrentFlow({ layout, live }: { layout: SchematicLayout; live: LiveCircuit }): ReactElement[] {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase]);
  return Array.from(layout.routes, ([wireId, { points }]) => (
    <WireFlow key={wireId} live={live} wireId={wireId} points={points} phase={phase} />
  ));
}
