import Battery from '@blinkbench/mobile/assets/artwork/game-battery.svg';
import type { Board, Cell, RobotFrame } from '@blinkbench/engine/robot';
import { Artwork } from '@blinkbench/mobile/components/ui';
import { useSpringValue } from '@blinkbench/mobile/src/hooks/useSpringValue';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { getCellStyle } from './board-layout';
import { OutcomeBadge } from './OutcomeBadge';

const ITEM_PHASES = ['resting', 'underRobot', 'collected'] as const;
const TRAIL_DOTS_PER_CELL = 5;

interface CellProps {
  cell: Cell;
  cellSize: number;
}

/** A battery. It moves to a corner while the robot stands on it, and flies off when collected. */
export function ItemSprite({
  cell,
  cellSize,
  phase,
}: CellProps & { phase: (typeof ITEM_PHASES)[number] }): ReactElement {
  const progress = useSpringValue(ITEM_PHASES.indexOf(phase));
  const interpolatePhases = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1, 1.8, 2], outputRange, extrapolate: 'clamp' });
  const transform = [
    { translateX: interpolatePhases(0, cellSize * 0.32, 0, 0) },
    { translateY: interpolatePhases(0, cellSize * -0.32, cellSize * -0.7, cellSize * -0.9) },
    { scale: interpolatePhases(1, 0.7, 1.3, 1.4) },
  ];
  return (
    <Animated.View style={[getCellStyle(cell, cellSize), { opacity: interpolatePhases(1, 1, 1, 0), transform }]}>
      <Artwork source={Battery} className="flex-1" />
    </Animated.View>
  );
}

/** Outlines the square that a sensor read or an action failed on, with the outcome. */
export function CellMarker({ cell, cellSize, isPositive }: CellProps & { isPositive: boolean }): ReactElement {
  return (
    <View
      className={mergeClasses('border-[3px]', isPositive ? 'border-accent bg-accent/20' : 'border-danger bg-danger/20')}
      style={[getCellStyle(cell, cellSize), { borderRadius: cellSize * 0.25 }]}
    >
      <OutcomeBadge isPositive={isPositive} className="-left-2 -top-2" />
    </View>
  );
}

interface TrailProps {
  board: Board;
  frames: RobotFrame[];
  cellSize: number;
  color: string;
}

/** Dots along the squares that the robot has driven over. */
export function Trail({ board, frames, cellSize, color }: TrailProps): ReactElement {
  const points = frames
    .filter(({ event }, index) => index === 0 || event?.type === 'move')
    .map(({ state: { cell } }) => `${(cell.column + 0.5) * cellSize},${(cell.row + 0.5) * cellSize}`);
  return (
    <View className="absolute left-0 top-0">
      {points.length > 1 && (
        <Svg width={board.rows[0].length * cellSize} height={board.rows.length * cellSize}>
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={cellSize * 0.1}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={[0.1, cellSize / TRAIL_DOTS_PER_CELL - 0.1]}
          />
        </Svg>
      )}
    </View>
  );
}
