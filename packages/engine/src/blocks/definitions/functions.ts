import type { Block } from '../block-program';
import { formatCall, type Expression } from '../generator/expression';
import type { SketchWriter } from '../generator/sketch-writer';
import { ARGUMENT_SLOT_NAMES, getTextSlot, listParameters, PARAMETER_SLOT_NAMES } from '../tree';
import { defineAnySlot, VARIABLE_SLOT, type CategoryDefinitions, type SlotDefinition } from './block-definition';

function defineFunctionSlots(optionalNames: string[], slot: SlotDefinition): Record<string, SlotDefinition> {
  const optionalSlots = optionalNames.map((name) => [name, { ...slot, isOptional: true }]);
  return { function: { kind: 'function', defaultValue: '' }, ...Object.fromEntries(optionalSlots) };
}

const CALL_SLOTS = defineFunctionSlots(ARGUMENT_SLOT_NAMES, defineAnySlot(0));

function formatFunctionCall(block: Block, writer: SketchWriter): string {
  const operands = listParameters(writer.getFunctionRoot(block)).map((name, index) =>
    writer.assignValue('variable', name, writer.getValue(block, ARGUMENT_SLOT_NAMES[index])),
  );
  return formatCall(writer.getFunctionIdentifier(block), operands);
}

export type FunctionBlockType = 'function' | 'call' | 'return' | 'result';

export const FUNCTION_BLOCKS: CategoryDefinitions<FunctionBlockType> = {
  function: { shape: 'root', slots: defineFunctionSlots(PARAMETER_SLOT_NAMES, VARIABLE_SLOT), hasBody: true },
  call: {
    shape: 'statement',
    slots: CALL_SLOTS,
    generate: (block, writer) => writer.writeStep(block, `${formatFunctionCall(block, writer)};`),
  },
  return: {
    shape: 'statement',
    slots: { value: defineAnySlot(0) },
    generate(block, writer) {
      const { root } = writer;
      if (root?.type !== 'function') return writer.writeStep(block, 'return;');
      const value = writer.assignValue('function', getTextSlot(root, 'function'), writer.getValue(block, 'value'));
      writer.writeStep(block, `return ${value.code};`);
    },
  },
  result: {
    shape: 'value',
    output: 'any',
    slots: CALL_SLOTS,
    generate: (block, writer): Expression => ({
      ...writer.getStoredValue('function', getTextSlot(block, 'function')),
      code: formatFunctionCall(block, writer),
      isVolatile: true,
    }),
  },
};
