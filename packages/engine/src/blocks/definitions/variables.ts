import type { Block } from '../block-program';
import { createArithmetic } from '../generator/arithmetic';
import { convertToNumber } from '../generator/conversions';
import type { Expression } from '../generator/expression';
import type { SketchWriter } from '../generator/sketch-writer';
import { getSlot, getTextSlot } from '../tree';
import { defineAnySlot, defineNumberSlot, VARIABLE_SLOT, type CategoryDefinitions } from './block-definition';

function writeAssignment(block: Block, writer: SketchWriter, value: Expression): void {
  const name = getTextSlot(block, 'variable');
  writer.writeStep(block, `${writer.getVariable(name).code} = ${writer.assignValue('variable', name, value).code};`);
}

function writeIncrement(block: Block, writer: SketchWriter): void {
  const name = getTextSlot(block, 'variable');
  const variable = writer.getVariable(name);
  const amount = writer.getNumber(block, 'by');
  const sum = createArithmetic(convertToNumber(variable), '+', amount);
  if (variable.cType === 'String') return writeAssignment(block, writer, sum);

  const literal = getSlot(block, 'by');
  const operation = typeof literal === 'number' && literal < 0 ? `-= ${-literal}` : `+= ${amount.code}`;
  writer.assignValue('variable', name, sum);
  writer.writeStep(block, `${variable.code} ${operation};`);
}

export type VariableBlockType = 'set' | 'change' | 'variable';

export const VARIABLE_BLOCKS: CategoryDefinitions<VariableBlockType> = {
  set: {
    shape: 'statement',
    slots: { variable: VARIABLE_SLOT, value: defineAnySlot(0) },
    generate: (block, writer) => writeAssignment(block, writer, writer.getValue(block, 'value')),
  },
  change: {
    shape: 'statement',
    slots: { variable: VARIABLE_SLOT, by: defineNumberSlot(1, [-5, -1, 1, 5, 10]) },
    generate: writeIncrement,
  },
  variable: {
    shape: 'value',
    output: 'any',
    slots: { variable: VARIABLE_SLOT },
    generate: (block, writer) => writer.getVariable(getTextSlot(block, 'variable')),
  },
};
