import {
  BLOCK_DEFINITIONS,
  getSlot,
  getTextSlot,
  isBlock,
  listBlocks,
  listBlockSlots,
  transformProgram,
  type Block,
  type BlockProgram,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import { listNumberReplacements, listOperatorReplacements, type Mutant } from './mutant';

type Edit = [description: string, replacement: SlotValue];

function listSlotEdits(block: Block): Edit[] {
  return listBlockSlots(block).flatMap(([slotName, slot]): Edit[] => {
    const { kind } = slot;
    const value = getSlot(block, slotName);
    const createEdit = (description: string, newValue: SlotValue): Edit => [
      description,
      { ...block, slots: { ...block.slots, [slotName]: newValue } },
    ];
    if (isBlock(value)) return [];
    if (typeof value === 'boolean') return [createEdit(value ? 'HIGH to LOW' : 'LOW to HIGH', !value)];
    if (typeof value === 'string' && kind === 'any') return [createEdit('other text', '?!')];
    if (kind === 'color' || kind === 'picture') {
      return [
        createEdit(
          `opposite ${kind}`,
          String(value).replace(/\w/g, (digit) => (15 - Number.parseInt(digit, 16)).toString(16)),
        ),
      ];
    }
    const otherOption =
      kind === 'option' && block.slots?.part ? slot.options.find((option) => option !== value) : undefined;
    if (otherOption) return [createEdit(`${value} to ${otherOption}`, otherOption)];
    const otherBounds = block.type === 'random' ? [getSlot(block, slotName === 'to' ? 'from' : 'to')] : [];
    const newValues =
      typeof value === 'number' ? [...listNumberReplacements(value), ...otherBounds] : listOperatorReplacements(value);
    return [...new Set<SlotValue>(newValues)].map((newValue) =>
      createEdit(`${value} to ${isBlock(newValue) ? newValue.type : newValue}`, newValue),
    );
  });
}

function listValueEdits(block: Block): Edit[] {
  if (block.type === 'not') return [['without not', getSlot(block, 'condition')]];
  return listSlotEdits(block);
}

function describeStatement(block: Block): string {
  return block.type === 'call' ? `call ${getTextSlot(block, 'function')}` : block.type;
}

/** Deletes each statement, swaps it with the next, and changes each of its constants and operators. */
export function listBlockMutants(program: BlockProgram): Mutant<BlockProgram>[] {
  const createMutant = (name: string, replacements: Record<string, SlotValue | Block[]>): Mutant<BlockProgram> => ({
    name,
    answer: transformProgram(program, (block) => replacements[block.id] ?? block),
  });
  const blocks = listBlocks(program.roots);
  const nextStatements = new Map(
    blocks.flatMap(({ body = [] }) => body.map((block, index) => [block, body.at(index + 1)])),
  );
  return blocks
    .filter(({ type }) => ['statement', 'branch'].includes(BLOCK_DEFINITIONS[type].shape))
    .flatMap((statement) => {
      const label = describeStatement(statement);
      const next = nextStatements.get(statement);
      const valueBlocks = listBlocks(Object.values(statement.slots ?? {}).filter(isBlock));
      return [
        createMutant(`delete ${label}`, { [statement.id]: [] }),
        ...(next ? [createMutant(`swap ${label}`, { [statement.id]: next, [next.id]: statement })] : []),
        ...[statement, ...valueBlocks].flatMap((block) =>
          listValueEdits(block).map(([edit, replacement]) =>
            createMutant(`${label} ${edit}`, { [block.id]: replacement }),
          ),
        ),
      ];
    });
}
