import {
  ARGUMENT_SLOT_NAMES,
  BLOCK_DEFINITIONS,
  createBlock,
  findBlockPath,
  findRoot,
  listBlocks,
  listBlockParts,
  listNames,
  listParameters,
  listSlotDefinitions,
  wrapValue,
  type Block,
  type BlockProgram,
  type BlockType,
  type InsertionPoint,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import type { BoardPinWiring, Schematic } from '@blinkbench/engine/circuit';

import { hasPartForRole, suggestPin } from './pin-suggestions';

/** The context that determines the initial slot values of palette blocks. */
export interface SuggestionContext {
  program: BlockProgram;
  blockTypes: readonly BlockType[];
  schematic?: Schematic;
  boardPins: BoardPinWiring[];
  insertionPoint: InsertionPoint | null;
  /** Translated names for a first variable, and for the palette's function block. */
  defaultNames: { variable: string; function: string };
  /** By block type, the translation of the text that a new block starts with. */
  defaultTexts?: Partial<Record<BlockType, string>>;
}

const COUNTER_NAMES = ['i', 'j', 'k'];

/** Returns the nearest block of `type` that comes before the insertion point in the same root. */
function findPrecedingBlock(type: BlockType, { program, insertionPoint }: SuggestionContext): Block | undefined {
  if (!insertionPoint) return undefined;
  const path = findBlockPath(program, insertionPoint.parentId);
  return path
    .flatMap((block, depth) => {
      const children = [...(block.body ?? []), ...(block.branches ?? [])];
      const endIndex = depth + 1 < path.length ? children.indexOf(path[depth + 1]) : insertionPoint.index;
      return listBlocks([{ ...block, body: children.slice(0, endIndex), branches: undefined }]);
    })
    .findLast((block) => block.type === type);
}

function suggestVariable(type: BlockType, { program, insertionPoint, defaultNames }: SuggestionContext): string {
  if (type !== 'count') {
    return program.variables.filter((name) => !COUNTER_NAMES.includes(name)).pop() ?? defaultNames.variable;
  }
  const outerCounters = findBlockPath(program, insertionPoint?.parentId ?? '').map(({ slots }) => slots?.variable);
  return COUNTER_NAMES.find((name) => !outerCounters.includes(name)) ?? defaultNames.variable;
}

function suggestCondition(type: BlockType, context: SuggestionContext): SlotValue {
  const { blockTypes, boardPins, program } = context;
  const isAllowed = (...types: BlockType[]): boolean => types.every((candidate) => blockTypes.includes(candidate));
  if (type === 'while' && isAllowed('not', 'atGoal')) return createBlock('not', { condition: createBlock('atGoal') });
  const robotSensor = (['path', 'onItem', 'atGoal'] as const).find((sensor) => isAllowed(sensor));
  if (robotSensor) return createBlock(robotSensor);

  if (isAllowed('compare', 'command') && findPrecedingBlock('readCommand', context)) {
    return createBlock('compare', { left: createBlock('command'), operator: '==', right: 'F' });
  }
  const partTests = blockTypes.filter((candidate) => {
    const definition = BLOCK_DEFINITIONS[candidate];
    return definition.partTypes && definition.shape === 'value' && definition.output === 'condition';
  });
  // A test for a new key is usually followed by a comparison of that key.
  if (isAllowed('keypadKey') && findPrecedingBlock('keypadPressed', context)) {
    return createBlock('compare', { left: suggestBlock('keypadKey', context), operator: '==', right: '1' });
  }
  if (isAllowed('remoteIs') && findPrecedingBlock('remotePressed', context)) return suggestBlock('remoteIs', context);
  if (partTests.length > 0) return suggestBlock(partTests[0], context);
  const variable = program.variables[program.variables.length - 1];
  if (!hasPartForRole('digitalInput', boardPins)) {
    if (variable !== undefined && isAllowed('compare', 'variable')) {
      return createBlock('compare', { left: createBlock('variable', { variable }) });
    }
    if (hasPartForRole('analogInput', boardPins) && isAllowed('compare', 'analogRead')) {
      return createBlock('compare', { left: suggestBlock('analogRead', context), right: 500 });
    }
    if (hasPartForRole('echo', boardPins) && isAllowed('compare', 'distance')) {
      return createBlock('compare', { left: suggestBlock('distance', context), right: 20 });
    }
  }
  const usesPullup = listBlocks(program.roots).some((block) => block.type === 'digitalReadPullup');
  if (usesPullup && isAllowed('not', 'digitalReadPullup')) {
    const isReleased = suggestBlock('digitalReadPullup', context);
    // A program that already tests for a press usually waits for the release.
    return type === 'waitUntil' ? isReleased : createBlock('not', { condition: isReleased });
  }
  if (!isAllowed('digitalRead')) return true;
  const read = suggestBlock('digitalRead', context);
  return (isAllowed('compare') && wrapValue(read, createBlock('compare'))) || read;
}

/** Creates a block whose slots already fit the circuit and the program around the insertion point. */
export function suggestBlock(type: BlockType, context: SuggestionContext): Block {
  const slots: Record<string, SlotValue> = {};
  for (const [slotName, slot] of listSlotDefinitions(type)) {
    if (slot.isOptional) continue;
    if (slot.kind === 'part') {
      const partIds = listBlockParts(type, context.schematic?.components).map(({ id }) => id);
      // After the left motor comes the right one.
      const previousIndex = partIds.indexOf(String(findPrecedingBlock(type, context)?.slots?.part));
      slots[slotName] = partIds[(previousIndex + 1) % partIds.length];
    }
    if (slot.kind === 'list') slots[slotName] = listNames(context.program, 'list').at(-1) ?? '';
    if (slot.kind === 'pin') {
      const previous = findPrecedingBlock(type, context)?.slots;
      const recentPin = previous?.[slotName];
      slots[slotName] = suggestPin(slot, context.boardPins, typeof recentPin === 'string' ? recentPin : undefined);
      // After HIGH, a learner nearly always needs LOW.
      if (slots[slotName] === recentPin && typeof previous?.level === 'boolean') slots.level = !previous.level;
    }
    if (slot.kind === 'any' && typeof slot.defaultValue === 'string') {
      slots[slotName] = context.defaultTexts?.[type] ?? slot.defaultValue;
    }
    if (slot.kind === 'variable') slots[slotName] = suggestVariable(type, context);
    if (slot.kind === 'function') slots[slotName] = context.defaultNames.function;
    if (slot.kind === 'condition' && BLOCK_DEFINITIONS[type].shape !== 'value') {
      slots[slotName] = suggestCondition(type, context);
    }
  }
  return createBlock(type, slots);
}

function createCall(type: BlockType, root: Block): Block {
  const values = listParameters(root).map((_, index) => [ARGUMENT_SLOT_NAMES[index], 1]);
  return createBlock(type, { ...root.slots, ...Object.fromEntries(values) });
}

function listVariants(type: BlockType, context: SuggestionContext): Block[] {
  const { program, blockTypes } = context;
  if (BLOCK_DEFINITIONS[type].shape === 'branch') return [];
  if ((type === 'setup' || type === 'loop') && findRoot(program, type)) return [];
  if (type === 'variable') return program.variables.map((variable) => createBlock(type, { variable }));
  const functionRoots = program.roots.filter((root) => root.type === 'function');
  if (type === 'call') return functionRoots.map((root) => createCall(type, root));
  if (type === 'result') {
    return functionRoots
      .filter((root) => listBlocks([root]).some((block) => block.type === 'return'))
      .map((root) => createCall(type, root));
  }
  if (type === 'return' && findBlockPath(program, context.insertionPoint?.parentId ?? '')[0]?.type !== 'function') {
    return [];
  }
  if (BLOCK_DEFINITIONS[type].slots?.list && listNames(program, 'list').length === 0) return [];
  const block = suggestBlock(type, context);
  return type === 'if' && blockTypes.includes('else')
    ? [block, { ...block, branches: [createBlock('else')] }]
    : [block];
}

/**
 * Returns the palette blocks among `types`. A missing `setup` or `loop` comes last, since the program list shows it
 * too.
 */
export function listBlockSuggestions(context: SuggestionContext, types = context.blockTypes): Block[] {
  const blocks = types.flatMap((type) => listVariants(type, context));
  const isFixedRoot = ({ type }: Block): boolean => type === 'setup' || type === 'loop';
  return [...blocks.filter((block) => !isFixedRoot(block)), ...blocks.filter(isFixedRoot)];
}
