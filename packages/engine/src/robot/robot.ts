import { getCellKey, getCellKind, listCells, START_SYMBOLS, type Board, type Cell } from './board';

const HEADINGS = ['up', 'right', 'down', 'left'] as const;
export type Heading = (typeof HEADINGS)[number];

const HEADING_OFFSETS: Record<Heading, Cell> = {
  up: { column: 0, row: -1 },
  right: { column: 1, row: 0 },
  down: { column: 0, row: 1 },
  left: { column: -1, row: 0 },
};

export const ROBOT_ACTIONS = ['forward', 'turnLeft', 'turnRight', 'collect'] as const;
export type RobotAction = (typeof ROBOT_ACTIONS)[number];

export interface RobotState {
  readonly cell: Cell;
  /** Clockwise from facing up. It does not wrap, so an animation between two states turns the short way. */
  readonly quarterTurnCount: number;
  /** Sorted. */
  readonly collectedCellKeys: readonly string[];
}

export type RobotEvent =
  | { type: 'move' | 'turn' | 'collect' | 'collision' | 'emptyCollect' }
  | { type: 'sensorRead'; cell: Cell; value: boolean };

export function createRobotState(board: Board): RobotState {
  const [cell] = listCells(board, 'start');
  return { cell, quarterTurnCount: START_SYMBOLS.indexOf(board.rows[cell.row][cell.column]), collectedCellKeys: [] };
}

/** Returns the robot's heading after `quarterTurnOffset` further clockwise turns. */
export function getHeading(state: RobotState, quarterTurnOffset = 0): Heading {
  return HEADINGS[(state.quarterTurnCount + quarterTurnOffset) & 3];
}

export function getAdjacentCell(state: RobotState, quarterTurnOffset = 0): Cell {
  const offset = HEADING_OFFSETS[getHeading(state, quarterTurnOffset)];
  return { column: state.cell.column + offset.column, row: state.cell.row + offset.row };
}

/** States with equal keys are indistinguishable to a program. */
export function getStateKey(state: RobotState): string {
  return `${getCellKey(state.cell)} ${getHeading(state)} ${state.collectedCellKeys.join(' ')}`;
}

export function isOnItem(board: Board, { cell, collectedCellKeys }: RobotState): boolean {
  return getCellKind(board, cell) === 'item' && !collectedCellKeys.includes(getCellKey(cell));
}

export function isAtGoal(board: Board, { cell }: RobotState): boolean {
  return getCellKind(board, cell) === 'goal';
}

/** Returns the test of a winning state: every item is collected, and the robot is on the goal if there is one. */
export function createWinPredicate(board: Board): (state: RobotState) => boolean {
  const itemCount = listCells(board, 'item').length;
  const hasGoal = listCells(board, 'goal').length > 0;
  return (state) => state.collectedCellKeys.length === itemCount && (!hasGoal || isAtGoal(board, state));
}

/** An action that fails returns the same `state`. */
export function applyAction(
  board: Board,
  state: RobotState,
  action: RobotAction,
): { state: RobotState; event: RobotEvent } {
  if (action === 'forward') {
    const cell = getAdjacentCell(state);
    if (getCellKind(board, cell) === 'blocked') return { state, event: { type: 'collision' } };
    return { state: { ...state, cell }, event: { type: 'move' } };
  }
  if (action === 'collect') {
    if (!isOnItem(board, state)) return { state, event: { type: 'emptyCollect' } };
    const collectedCellKeys = [...state.collectedCellKeys, getCellKey(state.cell)].sort();
    return { state: { ...state, collectedCellKeys }, event: { type: 'collect' } };
  }
  const quarterTurnCount = state.quarterTurnCount + (action === 'turnRight' ? 1 : -1);
  return { state: { ...state, quarterTurnCount }, event: { type: 'turn' } };
}
