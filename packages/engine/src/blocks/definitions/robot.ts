import { BOOLEAN_RANGE, createVolatile, type Expression } from '../generator/expression';
import { getTextSlot } from '../tree';
import { defineOptionSlot, type CategoryDefinitions, type StatementDefinition } from './block-definition';

const PATH_SENSOR_FUNCTIONS: Record<string, string> = {
  ahead: 'isPathAhead',
  left: 'isPathLeft',
  right: 'isPathRight',
};

function defineAction(functionName: string): StatementDefinition {
  return { shape: 'statement', generate: (block, writer) => writer.writeStep(block, `${functionName}();`) };
}

function createSensorRead(functionName: string): Expression {
  return createVolatile(`${functionName}()`, 'bool', BOOLEAN_RANGE);
}

export type RobotBlockType = 'forward' | 'turnLeft' | 'turnRight' | 'collect' | 'path' | 'atGoal' | 'onItem';

export const ROBOT_BLOCKS: CategoryDefinitions<RobotBlockType> = {
  forward: defineAction('moveForward'),
  turnLeft: defineAction('turnLeft'),
  turnRight: defineAction('turnRight'),
  collect: defineAction('collectItem'),
  path: {
    shape: 'value',
    output: 'condition',
    slots: { direction: defineOptionSlot(...Object.keys(PATH_SENSOR_FUNCTIONS)) },
    generate: (block) => createSensorRead(PATH_SENSOR_FUNCTIONS[getTextSlot(block, 'direction')]),
  },
  atGoal: { shape: 'value', output: 'condition', generate: () => createSensorRead('isAtGoal') },
  onItem: { shape: 'value', output: 'condition', generate: () => createSensorRead('isOnItem') },
};
