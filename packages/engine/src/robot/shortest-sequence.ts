import { assignBlockIds, createBlock, EMPTY_BLOCK_PROGRAM, type BlockProgram, type BlockType } from '../blocks';
import type { Board } from './board';
import {
  applyAction,
  createRobotState,
  createWinPredicate,
  getStateKey,
  ROBOT_ACTIONS,
  type RobotAction,
} from './robot';

function createSequenceProgram(actions: RobotAction[]): BlockProgram {
  const root = { ...createBlock('setup'), body: actions.map((action) => createBlock(action)) };
  return { ...EMPTY_BLOCK_PROGRAM, roots: [assignBlockIds(EMPTY_BLOCK_PROGRAM, root)] };
}

/** Searches breadth first for the shortest winning program of the actions in `blockTypes`. Returns null if none wins. */
export function findShortestSequence(board: Board, blockTypes: readonly BlockType[]): BlockProgram | null {
  const allowedActions = ROBOT_ACTIONS.filter((action) => blockTypes.includes(action));
  const isWon = createWinPredicate(board);
  const queue = [{ state: createRobotState(board), actions: new Array<RobotAction>() }];
  const visitedKeys = new Set([getStateKey(queue[0].state)]);
  for (let index = 0; index < queue.length; index++) {
    const { state, actions } = queue[index];
    if (isWon(state)) return createSequenceProgram(actions);
    for (const action of allowedActions) {
      const nextState = applyAction(board, state, action).state;
      const key = getStateKey(nextState);
      if (!visitedKeys.has(key)) queue.push({ state: nextState, actions: [...actions, action] });
      visitedKeys.add(key);
    }
  }
  return null;
}
