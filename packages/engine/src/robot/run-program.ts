import {
  generateSketch,
  getStepLines,
  isBlock,
  listBlocks,
  type Block,
  type BlockProgram,
  type BlockSourceMap,
} from '../blocks';
import { compileProgram, Machine, type Program } from '../c';
import type { Message } from '../diagnostics';
import { listCells, type Board } from './board';
import { createRobotState, createWinPredicate, getStateKey, type RobotEvent, type RobotState } from './robot';
import { ROBOT_LIBRARIES, type RobotContext } from './robot-library';

const MAX_STEP_COUNT = 500;
const STEP_COST_US = 100;
/** Any time limit well above `STEP_COST_US` lets a step complete. */
const STEP_TIMEOUT_US = 1_000_000;

/** The world after one block has run. The first frame of a run is the start, with no block. */
export interface RobotFrame {
  blockId: string | null;
  state: RobotState;
  event: RobotEvent | null;
}

export interface RobotFailure extends Message {
  /** The block at fault, if one is. */
  blockId: string | null;
}

export interface BoardRun {
  frames: RobotFrame[];
  /** Null if the board was won. */
  failure: RobotFailure | null;
}

interface CompiledRobotProgram {
  program: Program<RobotContext> | null;
  sourceMap: BlockSourceMap;
  blocksById: Map<string | null, Block>;
}

/** Turns a sensor's reading into the value of the whole condition of `block`, which may negate it. */
function applyNegations(event: RobotEvent | null, block: Block | undefined): RobotEvent | null {
  const condition = block?.slots?.condition;
  if (event?.type !== 'sensorRead' || !isBlock(condition) || condition.type !== 'not') return event;
  return applyNegations({ ...event, value: !event.value }, condition);
}

/** Returns why a program that ended with no error has not won. */
function findFinalFailure(board: Board, frames: RobotFrame[]): Message | null {
  const isWon = createWinPredicate(board);
  const { state } = frames[frames.length - 1];
  if (isWon(state)) return null;
  if (frames.length === 1) return { messageKey: 'robot:emptyProgram' };
  if (frames.every((frame) => frame.state === state)) return { messageKey: 'robot:noAction' };
  const remainingCount = listCells(board, 'item').length - state.collectedCellKeys.length;
  if (remainingCount > 0) return { messageKey: 'robot:itemsRemaining', params: { count: remainingCount } };
  return { messageKey: frames.some((frame) => isWon(frame.state)) ? 'robot:goalPassed' : 'robot:goalNotReached' };
}

function runOnBoard({ program, sourceMap, blocksById }: CompiledRobotProgram, board: Board): BoardRun {
  const frames = [createStartFrame(board)];
  if (!program) return { frames, failure: { messageKey: 'robot:unsupportedBlock', blockId: null } };
  const context: RobotContext = { board, state: frames[0].state, event: null };
  const machine = new Machine(program, context);
  const loopStateKeys = new Set<string>();

  /** A `while` block that is tested twice with the same world and the same `repeat` counters never ends. */
  function isLoopStateRepeated({ blockId, state }: RobotFrame): boolean {
    if (blocksById.get(blockId)?.type !== 'while') return false;
    const key = [blockId, getStateKey(state), ...machine.listVariables().map(({ value }) => value)].join('|');
    if (loopStateKeys.has(key)) return true;
    loopStateKeys.add(key);
    return false;
  }

  function findStepFailure(frame: RobotFrame): Message | null {
    if (frame.event?.type === 'collision') {
      return { messageKey: createWinPredicate(board)(frame.state) ? 'robot:collisionAfterWin' : 'robot:collision' };
    }
    if (frame.event?.type === 'emptyCollect') return { messageKey: 'robot:emptyCollect' };
    if (isLoopStateRepeated(frame)) return { messageKey: 'robot:endlessLoop' };
    return frames.length > MAX_STEP_COUNT ? { messageKey: 'robot:stepLimit', params: { limit: MAX_STEP_COUNT } } : null;
  }

  let status = machine.isAtStep ? 'step' : machine.step(STEP_TIMEOUT_US);
  while (status === 'step') {
    const blockId = sourceMap.blockIdByLine[machine.line];
    context.event = null;
    status = machine.step(machine.timeUs + STEP_TIMEOUT_US);
    const frame = { blockId, state: context.state, event: applyNegations(context.event, blocksById.get(blockId)) };
    frames.push(frame);
    const failure = findStepFailure(frame);
    if (failure) return { frames, failure: { ...failure, blockId } };
  }
  // The machine idles inside an empty loop with a constant condition, instead of stepping through it.
  const idleBlockId = sourceMap.blockIdByLine[machine.line];
  if (blocksById.get(idleBlockId)?.type === 'while') {
    return { frames, failure: { messageKey: 'robot:endlessLoop', blockId: idleBlockId } };
  }
  const failure = findFinalFailure(board, frames);
  return { frames, failure: failure && { ...failure, blockId: null } };
}

export function createStartFrame(board: Board): RobotFrame {
  return { blockId: null, state: createRobotState(board), event: null };
}

/** Runs `blocks` to its end or first failure on each board, and records a frame for every block that runs. */
export function runRobotProgram(blocks: BlockProgram, boards: readonly Board[]): BoardRun[] {
  const { source, sourceMap } = generateSketch(blocks);
  const { program } = compileProgram(source, {
    profile: 'sketch',
    libraries: ROBOT_LIBRARIES,
    fixedCost: { lines: getStepLines(sourceMap), costUs: STEP_COST_US },
  });
  const blocksById = new Map(listBlocks(blocks.roots).map((block) => [block.id, block]));
  return boards.map((board) => runOnBoard({ program, sourceMap, blocksById }, board));
}
