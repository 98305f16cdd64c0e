import { isBlock, type Block, type BlockProgram, type SlotValue } from './block-program';
import type { NameKind } from './definitions/block-definition';

/** A gap in the body of the block `parentId`: before its statement at `index`, or after the last one. */
export interface InsertionPoint {
  parentId: string;
  index: number;
}

export interface SlotReference {
  blockId: string;
  slotName: string;
}

export function getSlot(block: Block, slotName: string): SlotValue {
  const value = block.slots?.[slotName];
  if (value === undefined) throw new RangeError(`slotName must be a slot of ${block.type}, received "${slotName}"`);
  return value;
}

/** Returns a slot that always holds a string: an option, a name or a fixed pin. */
export function getTextSlot(block: Block, slotName: string): string {
  const value = getSlot(block, slotName);
  if (typeof value !== 'string') throw new TypeError(`slot ${slotName} must hold a string, received ${typeof value}`);
  return value;
}

export function listSlotBlocks(block: Block): Block[] {
  return Object.values(block.slots ?? {}).filter(isBlock);
}

/** Calls `visit` on the blocks directly inside `block`, in reading order, until it returns true. Returns whether it did. */
function visitChildren({ slots, body, branches }: Block, visit: (child: Block) => boolean): boolean {
  for (const slotName in slots) {
    const value = slots[slotName];
    if (isBlock(value) && visit(value)) return true;
  }
  return Boolean(body?.some(visit) || branches?.some(visit));
}

/** Returns `blocks` and every block inside them, in reading order. */
export function listBlocks(blocks: Block[]): Block[] {
  const result: Block[] = [];
  const visitBlock = (block: Block): boolean => {
    result.push(block);
    return visitChildren(block, visitBlock);
  };
  blocks.forEach(visitBlock);
  return result;
}

/** Counts the statements, without roots, branches and values. */
export function countStatements(program: BlockProgram): number {
  return listBlocks(program.roots).reduce((count, block) => count + (block.body?.length ?? 0), 0);
}

/** Returns the blocks from a root down to `blockId`, or an empty list if there is no such block. */
export function findBlockPath(program: BlockProgram, blockId: string): Block[] {
  const path: Block[] = [];
  const containsTarget = (block: Block): boolean => {
    const isOnPath = block.id === blockId || visitChildren(block, containsTarget);
    if (isOnPath) path.unshift(block);
    return isOnPath;
  };
  program.roots.some(containsTarget);
  return path;
}

export function findBlock(program: BlockProgram, blockId: string): Block | undefined {
  return findBlockPath(program, blockId).pop();
}

export function findRoot(program: BlockProgram, type: 'setup' | 'loop'): Block | undefined {
  return program.roots.find((root) => root.type === type);
}

/** Returns the gap just before the statement `blockId`, or null for any other kind of block. */
export function findStatementPosition(program: BlockProgram, blockId: string): InsertionPoint | null {
  const [block, parent] = findBlockPath(program, blockId).reverse();
  const index = parent?.body?.indexOf(block) ?? -1;
  return index < 0 ? null : { parentId: parent.id, index };
}

export function getBodyEnd(parent: Block): InsertionPoint {
  return { parentId: parent.id, index: parent.body?.length ?? 0 };
}

/** Returns every gap in reading order, except those inside the block `excludedId`. */
export function listInsertionPoints(blocks: Block[], excludedId?: string): InsertionPoint[] {
  const points: InsertionPoint[] = [];
  const visitBlock = (block: Block): void => {
    if (!block.body || block.id === excludedId) return;
    block.body.forEach((statement, index) => {
      points.push({ parentId: block.id, index });
      visitBlock(statement);
    });
    points.push(getBodyEnd(block));
    block.branches?.forEach(visitBlock);
  };
  blocks.forEach(visitBlock);
  return points;
}

export function listNames(program: BlockProgram, kind: NameKind): string[] {
  if (kind !== 'function') return program[`${kind}s`] ?? [];
  return program.roots.filter((root) => root.type === 'function').map((root) => getTextSlot(root, 'function'));
}

export const PARAMETER_SLOT_NAMES = ['parameter1', 'parameter2', 'parameter3', 'parameter4'];
export const ARGUMENT_SLOT_NAMES = ['argument1', 'argument2', 'argument3', 'argument4'];

/** Returns the variables that a function has as its own. */
export function listParameters(root: Block): string[] {
  return PARAMETER_SLOT_NAMES.map((slotName) => root.slots?.[slotName]).filter((name) => typeof name === 'string');
}

export function hasPartBlocks(program: BlockProgram): boolean {
  return listBlocks(program.roots).some(({ slots }) => slots?.part !== undefined);
}

/** Returns what replaces a block. In a slot, only the first replacement is kept, and there must be one. */
export type BlockTransform = (block: Block) => SlotValue | Block[];

function transformList(blocks: Block[], transform: BlockTransform): Block[] {
  const results = blocks.map((block) => transformBlock(block, transform));
  return results.every((result, index) => result === blocks[index]) ? blocks : results.flat().filter(isBlock);
}

export function transformChildren(block: Block, transform: BlockTransform): Block {
  let result = block;
  for (const slotName in block.slots) {
    const value = block.slots[slotName];
    const replacement = isBlock(value) ? transformBlock(value, transform) : value;
    if (replacement !== value) result = { ...result, slots: { ...result.slots, [slotName]: [replacement].flat()[0] } };
  }
  const body = block.body && transformList(block.body, transform);
  if (body !== block.body) result = { ...result, body };
  const branches = block.branches && transformList(block.branches, transform);
  if (branches !== block.branches) result = { ...result, branches };
  return result;
}

function transformBlock(block: Block, transform: BlockTransform): SlotValue | Block[] {
  return transform(transformChildren(block, transform));
}

/** Applies `transform` to every block, children first. Whatever does not change keeps its identity. */
export function transformProgram(program: BlockProgram, transform: BlockTransform): BlockProgram {
  const roots = transformList(program.roots, transform);
  return roots === program.roots ? program : { ...program, roots };
}
