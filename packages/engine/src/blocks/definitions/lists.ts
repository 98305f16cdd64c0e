import { MAX_LIST_LENGTH, type Block } from '../block-program';
import { createPrimary, type Expression } from '../generator/expression';
import type { SketchWriter } from '../generator/sketch-writer';
import { getTextSlot, listNames } from '../tree';
import { defineAnySlot, defineNumberSlot, type CategoryDefinitions, type NameSlotDefinition } from './block-definition';

const LIST_SLOT: NameSlotDefinition = { kind: 'list', defaultValue: '' };
const INDEX_SLOT = defineNumberSlot(0, [0, 1, 2, 3]);

export function requireListLength(name: string, writer: SketchWriter): string {
  return writer.requireDeclaration({ id: `list ${name}`, label: name }, 'length', (identifier) => ({
    globals: [`int ${identifier} = 0;`],
  }));
}

/** A list's array is longer than the list, so the bounds check of the array is not enough. */
function getItemIndex(block: Block, writer: SketchWriter): Expression {
  const index = writer.getInteger(block, 'index');
  if (!writer.options.hasIndexChecks) return index;
  const name = getTextSlot(block, 'list');
  const listIndex = listNames(writer.program, 'list').indexOf(name);
  return { ...index, code: `__checkListIndex(${listIndex}, ${requireListLength(name, writer)}, ${index.code})` };
}

function createItem(block: Block, writer: SketchWriter, index: Expression): Expression {
  const item = writer.getStoredValue('list', getTextSlot(block, 'list'));
  return { ...item, code: `${item.code}[${index.code}]`, isVolatile: index.isVolatile };
}

function writeItem(block: Block, writer: SketchWriter, index: Expression): void {
  const value = writer.assignValue('list', getTextSlot(block, 'list'), writer.getValue(block, 'value'));
  writer.writeStep(block, `${createItem(block, writer, index).code} = ${value.code};`);
}

export type ListBlockType = `list${'Add' | 'Set' | 'Clear' | 'Item' | 'Length'}`;

export const LIST_BLOCKS: CategoryDefinitions<ListBlockType> = {
  listAdd: {
    shape: 'statement',
    slots: { list: LIST_SLOT, value: defineAnySlot(0) },
    generate(block, writer) {
      const length = requireListLength(getTextSlot(block, 'list'), writer);
      writeItem(block, writer, createPrimary(length, 'int'));
      writer.writeSupportLine(block, `${length}++;`);
    },
  },
  listItem: {
    shape: 'value',
    output: 'any',
    slots: { list: LIST_SLOT, index: INDEX_SLOT },
    generate: (block, writer) => createItem(block, writer, getItemIndex(block, writer)),
  },
  listLength: {
    shape: 'value',
    output: 'number',
    slots: { list: LIST_SLOT },
    generate: (block, writer) =>
      createPrimary(requireListLength(getTextSlot(block, 'list'), writer), 'int', { min: 0, max: MAX_LIST_LENGTH }),
  },
  listSet: {
    shape: 'statement',
    slots: { list: LIST_SLOT, index: INDEX_SLOT, value: defineAnySlot(0) },
    generate: (block, writer) => writeItem(block, writer, getItemIndex(block, writer)),
  },
  listClear: {
    shape: 'statement',
    slots: { list: LIST_SLOT },
    generate: (block, writer) =>
      writer.writeStep(block, `${requireListLength(getTextSlot(block, 'list'), writer)} = 0;`),
  },
};
