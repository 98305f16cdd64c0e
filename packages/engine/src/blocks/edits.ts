import { isBlock, type Block, type BlockProgram, type SlotValue } from './block-program';
import { assignBlockIds, clearBlockIds, createBlock } from './create-block';
import { BLOCK_DEFINITIONS, getSlotDefinition, isDigitalRead, listBlockSlots } from './definitions';
import type { BranchBlockType } from './definitions/control';
import { deleteName } from './names';
import { setParameters } from './parameters';
import {
  findBlock,
  findBlockPath,
  findStatementPosition,
  getSlot,
  getTextSlot,
  listInsertionPoints,
  listParameters,
  transformProgram,
  type BlockTransform,
  type InsertionPoint,
  type SlotReference,
} from './tree';
import { acceptsLiteral } from './validation';

// Every edit is pure, and returns `program` itself when it does not apply. validateBlockProgram checks the limits.

const ROOT_ORDER = ['setup', 'loop', 'function'];

function replaceBlock(program: BlockProgram, blockId: string, replace: BlockTransform): BlockProgram {
  return transformProgram(program, (block) => (block.id === blockId ? replace(block) : block));
}

/** Adds a `setup`, `loop` or `function` block in that order, unless the program already has it. */
export function insertRoot(program: BlockProgram, root: Block): BlockProgram {
  const isSameRoot = ({ type, slots }: Block): boolean =>
    type === root.type && slots?.function === root.slots?.function;
  if (program.roots.some(isSameRoot)) return program;
  const roots = [...program.roots, assignBlockIds(program, root)];
  return { ...program, roots: ROOT_ORDER.flatMap((type) => roots.filter((block) => block.type === type)) };
}

export function insertStatement(program: BlockProgram, point: InsertionPoint, statement: Block): BlockProgram {
  const inserted = assignBlockIds(program, statement);
  return replaceBlock(program, point.parentId, (parent) =>
    parent.body
      ? { ...parent, body: [...parent.body.slice(0, point.index), inserted, ...parent.body.slice(point.index)] }
      : parent,
  );
}

/** Moves a statement to `target`, a gap in the program as it is before the move. */
export function moveStatement(program: BlockProgram, blockId: string, target: InsertionPoint): BlockProgram {
  const statement = findBlock(program, blockId);
  const source = findStatementPosition(program, blockId);
  if (!statement || !source) return program;
  const isSameParent = source.parentId === target.parentId;
  const index = isSameParent && target.index > source.index ? target.index - 1 : target.index;
  if (isSameParent && index === source.index) return program;

  const remainder = replaceBlock(program, blockId, () => []);
  const result = insertStatement(remainder, { parentId: target.parentId, index }, statement);
  // The insertion does not apply when the target is inside the statement itself.
  return result === remainder ? program : result;
}

/** Returns the gap above or below a statement in reading order, which leads into and out of C-shaped blocks. */
export function findShiftTarget(
  program: BlockProgram,
  blockId: string,
  direction: 'up' | 'down',
): InsertionPoint | undefined {
  const source = findStatementPosition(program, blockId);
  if (!source) return undefined;
  const points = listInsertionPoints(program.roots, blockId);
  const sourceIndex = points.findIndex((point) => point.parentId === source.parentId && point.index === source.index);
  return points[direction === 'up' ? sourceIndex - 1 : sourceIndex + 2];
}

export function shiftStatement(program: BlockProgram, blockId: string, direction: 'up' | 'down'): BlockProgram {
  const target = findShiftTarget(program, blockId, direction);
  return target ? moveStatement(program, blockId, target) : program;
}

/** Inserts a copy of a statement or an `elseIf` branch directly below it. */
export function duplicateBlock(program: BlockProgram, blockId: string): BlockProgram {
  return replaceBlock(program, blockId, (block) =>
    BLOCK_DEFINITIONS[block.type].shape === 'statement' || block.type === 'elseIf'
      ? [block, assignBlockIds(program, clearBlockIds(block))]
      : block,
  );
}

export function setSlot(program: BlockProgram, { blockId, slotName }: SlotReference, value: SlotValue): BlockProgram {
  const newValue = isBlock(value) ? assignBlockIds(program, value) : value;
  const result = replaceBlock(program, blockId, (block) =>
    getSlot(block, slotName) === newValue ? block : { ...block, slots: { ...block.slots, [slotName]: newValue } },
  );
  // A call of another function needs that function's arguments.
  const calledRoot = slotName === 'function' && program.roots.find(({ slots }) => slots?.function === value);
  return calledRoot && result !== program ? setParameters(result, calledRoot, listParameters(calledRoot)) : result;
}

/** Returns the slot that holds the value block `blockId`, or null for any other kind of block. */
export function findParentSlot(program: BlockProgram, blockId: string): SlotReference | null {
  const [block, parent] = findBlockPath(program, blockId).reverse();
  const slotName = Object.keys(parent?.slots ?? {}).find((name) => getSlot(parent, name) === block);
  return slotName === undefined ? null : { blockId: parent.id, slotName };
}

/**
 * Deletes a block with all that it holds. A value leaves its slot's default, and a function's calls are deleted with
 * it.
 */
export function deleteBlock(program: BlockProgram, blockId: string): BlockProgram {
  const [block, parent] = findBlockPath(program, blockId).reverse();
  if (block?.type === 'function') return deleteName(program, 'function', getTextSlot(block, 'function'));
  const slot = findParentSlot(program, blockId);
  return replaceBlock(program, blockId, () => (slot ? getSlotDefinition(parent.type, slot.slotName).defaultValue : []));
}

function getComparisonSlots(left: SlotValue, right: SlotValue): Record<string, SlotValue> {
  if (!isBlock(left)) return { left };
  const definition = BLOCK_DEFINITIONS[left.type];
  // A pressed button pulls a pull-up input LOW.
  if (isDigitalRead(left)) return { left, operator: '==', right: left.type !== 'digitalReadPullup' };
  if (left.type === 'keypadKey') return { left, operator: '==', right: '1' };
  const output = definition.shape === 'value' ? definition.output : undefined;
  if (output === 'text') return { left, operator: '==', right: 'F' };
  // The HIGH or LOW of a digital read is no operand for the number that replaces it.
  return output === 'number' && typeof right === 'boolean' ? { ...createBlock('compare').slots, left } : { left };
}

/** Returns `wrapper` with `value` as its operand, such as `light + 1` for `light`, or null if it takes no such operand. */
export function wrapValue(value: SlotValue, wrapper: Block): Block | null {
  if (wrapper.type === 'compare') {
    return { ...wrapper, slots: { ...wrapper.slots, ...getComparisonSlots(value, getSlot(wrapper, 'right')) } };
  }
  const operandNames = listBlockSlots(wrapper)
    .filter(([, slot]) => slot.kind === 'number' || slot.kind === 'condition' || slot.kind === 'any')
    .map(([slotName]) => slotName);
  if (operandNames.length === 0 || wrapper.type === 'random') return null;
  // Text goes first in a join, and a measurement follows its label.
  const isText = isBlock(value) ? value.type === 'join' : typeof value === 'string';
  const slotName = operandNames[wrapper.type === 'join' && !isText ? 1 : 0];
  const isAccepted = isBlock(value) || acceptsLiteral(getSlotDefinition(wrapper.type, slotName), value);
  return isAccepted ? { ...wrapper, slots: { ...wrapper.slots, [slotName]: value } } : null;
}

/** Adds an `elseIf` after the existing ones, or the `else`, to the `if` block `blockId`. */
export function addBranch(
  program: BlockProgram,
  blockId: string,
  type: BranchBlockType,
  slots?: Record<string, SlotValue>,
): BlockProgram {
  return replaceBlock(program, blockId, (block) => {
    const branches = block.branches ?? [];
    const elseBranches = branches.filter((branch) => branch.type === 'else');
    if (block.type !== 'if' || (type === 'else' && elseBranches.length > 0)) return block;
    const newBranch = assignBlockIds(program, createBlock(type, slots));
    return { ...block, branches: [...branches.filter((branch) => branch.type !== 'else'), newBranch, ...elseBranches] };
  });
}
