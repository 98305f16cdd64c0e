import {
  acceptsValueBlock,
  addName,
  assignBlockIds,
  createBlock,
  findBlock,
  findRoot,
  findStatementPosition,
  getBodyEnd,
  insertRoot,
  insertStatement,
  listBlocks,
  listBlockSlots,
  type Block,
  type BlockProgram,
  type InsertionPoint,
  type SlotReference,
} from '@blinkbench/engine/blocks';

/** Returns where the next block goes: below the selected block, at `chosenPoint` if it still exists, or at the end. */
export function resolveInsertionPoint(
  program: BlockProgram,
  selectedBlockId: string | null,
  chosenPoint: InsertionPoint | null,
): InsertionPoint | null {
  const selectedBlock = selectedBlockId === null ? undefined : findBlock(program, selectedBlockId);
  if (selectedBlock) {
    const position = findStatementPosition(program, selectedBlock.id);
    return position ? { ...position, index: position.index + 1 } : getBodyEnd(selectedBlock);
  }
  const chosenBody = chosenPoint && findBlock(program, chosenPoint.parentId)?.body;
  if (chosenPoint && chosenBody) return { ...chosenPoint, index: Math.min(chosenPoint.index, chosenBody.length) };
  const root = findRoot(program, 'loop') ?? findRoot(program, 'setup');
  return root ? getBodyEnd(root) : null;
}

export interface StatementAddition {
  program: BlockProgram;
  /** Inside a new C-shape, and below any other block. */
  nextPoint: InsertionPoint;
  /** The slot of the new block that a value block would most likely fill. */
  valueSlot: SlotReference | null;
}

/** Adds a block from the palette with the variables that it names. With no `point`, it starts a `rootType` block. */
export function addStatement(
  program: BlockProgram,
  point: InsertionPoint | null,
  template: Block,
  rootType: 'setup' | 'loop',
): StatementAddition {
  if (!point) {
    const root = assignBlockIds(program, createBlock(rootType));
    return addStatement(insertRoot(program, root), getBodyEnd(root), template, rootType);
  }
  const block = assignBlockIds(program, template);
  const variableNames = listBlocks([block]).flatMap(({ slots }) =>
    typeof slots?.variable === 'string' ? [slots.variable] : [],
  );
  const [slotName] = listBlockSlots(block).find(([, slot]) => slot.kind !== 'pin' && acceptsValueBlock(slot)) ?? [];
  return {
    program: insertStatement(
      variableNames.reduce((edited, name) => addName(edited, 'variable', name), program),
      point,
      block,
    ),
    nextPoint: block.body ? getBodyEnd(block) : { ...point, index: point.index + 1 },
    valueSlot: slotName === undefined ? null : { blockId: block.id, slotName },
  };
}

export function hasValueSlot(program: BlockProgram): boolean {
  return listBlocks(program.roots).some((block) => listBlockSlots(block).some(([, slot]) => acceptsValueBlock(slot)));
}

/** Returns the block that has `slot`, unless an edit or an undo has removed it. */
export function findSlotOwner(program: BlockProgram, slot: SlotReference | null): Block | undefined {
  const block = slot ? findBlock(program, slot.blockId) : undefined;
  return slot && block?.slots?.[slot.slotName] !== undefined ? block : undefined;
}
