import Battery from '@blinkbench/mobile/assets/artwork/game-battery.svg';
import { getAdjacentCell, type Board, type Cell, type RobotFrame } from '@blinkbench/engine/robot';
import { Artwork, SPRING_EASING } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Polyline } from 'react-native-svg';

import { getCellStyle } from './board-layout';
import { OutcomeBadge, type Outcome } from './OutcomeBadge';

/** Offsets are in cells. */
const ITEM_POSES = {
  resting: { x: 0, y: 0, scale: 1, opacity: 1 },
  underRobot: { x: 0.32, y: -0.32, scale: 0.7, opacity: 1 },
  collected: { x: 0, y: -0.9, scale: 1.4, opacity: 0 },
};
const MARKER_CLASSES = { positive: 'border-accent', negative: 'border-white/70', error: 'border-danger bg-danger/20' };
const TRAIL_DOTS_PER_CELL = 5;

interface CellProps {
  cell: Cell;
  cellSize: number;
}

/** A battery. It moves to a corner while the robot stands on it, and flies off when collected. */
export function ItemSprite({ cell, cellSize, phase }: CellProps & { phase: keyof typeof ITEM_POSES }): ReactElement {
  const { x, y, scale, opacity } = ITEM_POSES[phase];
  return (
    <Animated.View
      style={[
        getCellStyle(cell, cellSize),
        {
          opacity,
          transform: [{ translateX: x * cellSize }, { translateY: y * cellSize }, { scale }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: 300,
          transitionTimingFunction: ['ease-in', SPRING_EASING],
        },
      ]}
    >
      <Artwork source={Battery} className="flex-1" />
    </Animated.View>
  );
}

function findMarkedCell({ state, event }: RobotFrame): { cell: Cell; outcome: Outcome } | null {
  if (event?.type === 'sensorRead') return { cell: event.cell, outcome: event.value ? 'positive' : 'negative' };
  if (event?.type === 'collision') return { cell: getAdjacentCell(state), outcome: 'error' };
  return event?.type === 'emptyCollect' ? { cell: state.cell, outcome: 'error' } : null;
}

/** Outlines the square that a sensor read or an action failed on, with the outcome. */
export function EventMarker({ frame, cellSize }: { frame: RobotFrame; cellSize: number }): ReactElement | null {
  const mark = findMarkedCell(frame);
  if (!mark) return null;
  const { cell, outcome } = mark;
  const { column, row } = frame.state.cell;
  // A blocked square can be outside the grid, so its badge stays near the robot's square.
  const distance = outcome === 'positive' ? 1 : 0.6;
  const badgeCell =
    cell.column === column && cell.row === row
      ? { column: column - 0.4, row: row - 0.4 }
      : { column: column + (cell.column - column) * distance, row: row + (cell.row - row) * distance };
  return (
    <>
      <View
        className={`border-[3px] ${MARKER_CLASSES[outcome]}`}
        style={[getCellStyle(cell, cellSize), { borderRadius: cellSize * 0.25 }]}
      />
      <View className="items-center justify-center" style={getCellStyle(badgeCell, cellSize)}>
        <OutcomeBadge outcome={outcome} />
      </View>
    </>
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
