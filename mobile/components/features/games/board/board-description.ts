import {
  getCellKey,
  getCellKind,
  getHeading,
  type Board,
  type RobotFrame,
  type RobotState,
} from '@blinkbench/engine/robot';
import type { TFunction } from 'i18next';

function describeRobot(state: RobotState, t: TFunction): string {
  const { column, row } = state.cell;
  return t('games:board.robot', {
    column: column + 1,
    row: row + 1,
    heading: t(`games:board.headings.${getHeading(state)}`),
  });
}

/** Returns the robot's position and every square, row by row, for a screen reader. */
export function describeBoard(board: Board, state: RobotState, t: TFunction): string {
  const rowTexts = board.rows.map((symbols, row) => {
    const cellNames = Array.from(symbols, (_, column) => {
      const isCollected = state.collectedCellKeys.includes(getCellKey({ column, row }));
      return t(`games:board.cells.${isCollected ? 'path' : getCellKind(board, { column, row })}`);
    });
    return t('games:board.row', { row: row + 1, cells: cellNames.join(', ') });
  });
  return [describeRobot(state, t), ...rowTexts].join(' ');
}

/** Returns what one step did, or an empty string for a step with no effect of its own. */
export function describeFrame({ event, state }: RobotFrame, t: TFunction): string {
  if (event?.type === 'sensorRead') return t(event.value ? 'games:board.sensorTrue' : 'games:board.sensorFalse');
  if (event?.type === 'collect') return t('games:board.collected');
  return event?.type === 'move' || event?.type === 'turn' ? describeRobot(state, t) : '';
}
