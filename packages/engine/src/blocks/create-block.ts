import type { Block, BlockProgram, BlockType, SlotValue } from './block-program';
import { BLOCK_DEFINITIONS, listSlotDefinitions } from './definitions';
import { listBlocks, transformChildren } from './tree';

/** Creates a block with default values in the slots that `slots` omits. It gets its id when an edit inserts it. */
export function createBlock(type: BlockType, slots: Record<string, SlotValue> = {}): Block {
  const block: Block = { id: '', type };
  const slotEntries = listSlotDefinitions(type)
    .filter(([name, slot]) => !slot.isOptional || name in slots)
    .map(([name, slot]) => [name, slots[name] ?? slot.defaultValue] as const);
  if (slotEntries.length > 0) block.slots = Object.fromEntries(slotEntries);
  if (BLOCK_DEFINITIONS[type].hasBody) block.body = [];
  return block;
}

function mapBlockIds(root: Block, mapId: (id: string) => string): Block {
  const replaceId = (block: Block): Block => {
    const id = mapId(block.id);
    return id === block.id ? block : { ...block, id };
  };
  return replaceId(transformChildren(root, replaceId));
}

/** Returns a copy of `block` that an edit inserts as new. */
export function clearBlockIds(block: Block): Block {
  return mapBlockIds(block, () => '');
}

/** Gives `block` and the blocks inside it, where they have no id, one that `program` does not use. */
export function assignBlockIds(program: BlockProgram, block: Block): Block {
  const usedIds = new Set(listBlocks([...program.roots, block]).map(({ id }) => id));
  usedIds.delete('');
  let idNumber = usedIds.size;
  const allocateId = (): string => {
    do idNumber++;
    while (usedIds.has(`b${idNumber}`));
    return `b${idNumber}`;
  };
  return mapBlockIds(block, (id) => id || allocateId());
}
