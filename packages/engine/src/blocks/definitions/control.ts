import { clampInteger } from '../generator/arithmetic';
import { createNegation, createVolatile, NON_NEGATIVE_RANGE } from '../generator/expression';
import { writeCountLoop, writeRepeatLoop } from '../generator/loops';
import { listBlocks } from '../tree';
import { CONDITION_SLOT, defineNumberSlot, VARIABLE_SLOT, type CategoryDefinitions } from './block-definition';

/** Time for the previous ping's echoes to decay, which a real sensor would otherwise measure. */
const PING_INTERVAL_MS = 60;

export type BranchBlockType = 'elseIf' | 'else';
export type ControlBlockType =
  'setup' | 'loop' | BranchBlockType | 'wait' | 'if' | 'repeat' | 'while' | 'count' | 'waitUntil' | 'millis';

export const CONTROL_BLOCKS: CategoryDefinitions<ControlBlockType> = {
  setup: { shape: 'root', hasBody: true },
  loop: { shape: 'root', hasBody: true },
  wait: {
    shape: 'statement',
    slots: { duration: defineNumberSlot(500, [50, 100, 200, 500, 1000]) },
    isWait: true,
    generate(block, writer) {
      // delay() would read a negative duration as 49 days.
      const duration = clampInteger(writer, writer.getInteger(block, 'duration'), NON_NEGATIVE_RANGE);
      writer.writeStep(block, `delay(${duration.code});`);
    },
  },
  if: {
    shape: 'statement',
    slots: { condition: CONDITION_SLOT },
    hasBody: true,
    generate: (block, writer) => writer.writeCompound(block, `if (${writer.getBoolean(block, 'condition').code})`),
  },
  elseIf: {
    shape: 'branch',
    slots: { condition: CONDITION_SLOT },
    hasBody: true,
    generate: (block, writer) => writer.writeClause(block, `} else if (${writer.getBoolean(block, 'condition').code})`),
  },
  else: { shape: 'branch', hasBody: true, generate: (block, writer) => writer.writeClause(block, '} else') },
  repeat: {
    shape: 'statement',
    slots: { times: defineNumberSlot(3, [2, 3, 4, 5, 10]) },
    hasBody: true,
    generate: writeRepeatLoop,
  },
  while: {
    shape: 'statement',
    slots: { condition: CONDITION_SLOT },
    hasBody: true,
    generate: (block, writer) => writer.writeCompound(block, `while (${writer.getBoolean(block, 'condition').code})`),
  },
  count: {
    shape: 'statement',
    slots: { variable: VARIABLE_SLOT, from: defineNumberSlot(1), to: defineNumberSlot(10), by: defineNumberSlot(1) },
    hasBody: true,
    generate: writeCountLoop,
  },
  waitUntil: {
    shape: 'statement',
    slots: { condition: CONDITION_SLOT },
    isWait: true,
    generate(block, writer) {
      const isPinging = listBlocks([block]).some(({ type }) => type === 'distance');
      // Waiting before the first test makes the block a wait even when its condition is already true.
      writer.writeSupportLine(block, 'do {');
      writer.writeSupportLine(block, `  delay(${isPinging ? PING_INTERVAL_MS : 1});`);
      writer.writeStep(block, `} while (${createNegation(writer.getBoolean(block, 'condition')).code});`);
    },
  },
  millis: {
    shape: 'value',
    output: 'number',
    generate: () => createVolatile('millis()', 'unsigned long', NON_NEGATIVE_RANGE),
  },
};
