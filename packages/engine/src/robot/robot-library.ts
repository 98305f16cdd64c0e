import type { Library, NativeFunction } from '../c';
import { getCellKind, type Board, type Cell } from './board';
import {
  applyAction,
  getAdjacentCell,
  isAtGoal,
  isOnItem,
  type RobotAction,
  type RobotEvent,
  type RobotState,
} from './robot';

export interface RobotContext {
  readonly board: Board;
  state: RobotState;
  /** What the latest native call did. */
  event: RobotEvent | null;
}

function defineAction(name: string, action: RobotAction): NativeFunction<RobotContext> {
  return {
    signature: `void ${name}()`,
    run(_call, context) {
      Object.assign(context, applyAction(context.board, context.state, action));
    },
  };
}

type SensorReader = (board: Board, state: RobotState) => { cell: Cell; value: boolean };

function defineSensor(name: string, readSensor: SensorReader): NativeFunction<RobotContext> {
  return {
    signature: `bool ${name}()`,
    run(_call, context) {
      const reading = readSensor(context.board, context.state);
      context.event = { type: 'sensorRead', ...reading };
      return reading.value;
    },
  };
}

function definePathSensor(name: string, quarterTurnOffset: number): NativeFunction<RobotContext> {
  return defineSensor(name, (board, state) => {
    const cell = getAdjacentCell(state, quarterTurnOffset);
    return { cell, value: getCellKind(board, cell) !== 'blocked' };
  });
}

/** The functions that the robot's blocks generate calls to. */
export const ROBOT_LIBRARIES: Library<RobotContext>[] = [
  {
    headers: ['Robot.h'],
    isImplicit: true,
    functions: [
      defineAction('moveForward', 'forward'),
      defineAction('turnLeft', 'turnLeft'),
      defineAction('turnRight', 'turnRight'),
      defineAction('collectItem', 'collect'),
      definePathSensor('isPathAhead', 0),
      definePathSensor('isPathLeft', -1),
      definePathSensor('isPathRight', 1),
      defineSensor('isAtGoal', (board, state) => ({ cell: state.cell, value: isAtGoal(board, state) })),
      defineSensor('isOnItem', (board, state) => ({ cell: state.cell, value: isOnItem(board, state) })),
    ],
  },
];
