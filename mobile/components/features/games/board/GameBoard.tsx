import { getCellKey, listCells, type Board, type RobotFrame } from '@blinkbench/engine/robot';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { WorldColors } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeBoard } from './board-description';
import { createBoardLayout, getCellStyle, type GridSize } from './board-layout';
import { EventMarker, ItemSprite, Trail } from './BoardMarks';
import { BoardTerrain } from './BoardTerrain';
import { RobotSprite } from './RobotSprite';

interface GameBoardProps {
  board: Board;
  /** From the start to the displayed frame. */
  frames: RobotFrame[];
  frameDurationMs: number;
  gridSize: GridSize;
  cellSize: number;
  colors: WorldColors;
}

export function GameBoard({
  board,
  frames,
  frameDurationMs,
  gridSize,
  cellSize,
  colors,
}: GameBoardProps): ReactElement {
  const { t } = useTranslation('games');
  const layout = createBoardLayout(board, gridSize);
  const frame = frames[frames.length - 1];
  const { state } = frame;

  return (
    <View
      accessible
      role="img"
      aria-label={describeBoard(board, state, t)}
      style={{ width: gridSize.columnCount * cellSize, height: gridSize.rowCount * cellSize }}
    >
      <View className="pointer-events-none" style={getCellStyle(layout.origin, cellSize)}>
        <BoardTerrain board={board} layout={layout} cellSize={cellSize} colors={colors} />
        <Trail board={board} frames={frames} cellSize={cellSize} color={colors.ground[1]} />
        <RobotSprite frame={frame} cellSize={cellSize} durationMs={frameDurationMs} />
        <EventMarker frame={frame} cellSize={cellSize} />
        {listCells(board, 'item').map((cell) => {
          const key = getCellKey(cell);
          const uncollectedPhase = key === getCellKey(state.cell) ? 'underRobot' : 'resting';
          const phase = state.collectedCellKeys.includes(key) ? 'collected' : uncollectedPhase;
          return <ItemSprite key={key} cell={cell} cellSize={cellSize} phase={phase} />;
        })}
      </View>
    </View>
  );
}
