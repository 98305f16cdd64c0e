import {
  BLOCK_DEFINITIONS,
  getSlot,
  listBlocks,
  listBlockSlots,
  setSlot,
  transformProgram,
  type Block,
  type BlockProgram,
} from '../blocks';
import { createProgram, type Program } from '../simulation';

/** Blocks, or C source. Its lines are counted from 1. */
export type Listing = BlockProgram | string;

/** An indented line that holds one statement, other than the `return 0;` of `main`. */
const MOVABLE_LINE_PATTERN = /^\s+(?!return 0;)[^\s{}][^{}]*;$/;

/** Lists the block on each line of `program`. */
export function listLineBlocks(program: BlockProgram): Block[] {
  return listBlocks(program.roots).filter(({ type }) =>
    ['root', 'statement', 'branch'].includes(BLOCK_DEFINITIONS[type].shape),
  );
}

/** Lists the lines that hold a statement with no body. */
export function listMovableLines(listing: Listing): number[] {
  const flags =
    typeof listing === 'string'
      ? listing.split('\n').map((text) => MOVABLE_LINE_PATTERN.test(text))
      : listLineBlocks(listing).map(({ body }) => body === undefined);
  return flags.flatMap((isMovable, index) => (isMovable ? index + 1 : []));
}

/** Maps the index of each movable line to the index of the line that moves there. */
function mapLineIndexes(listing: Listing, order: number[]): Map<number, number> {
  const lines = listMovableLines(listing);
  return new Map(lines.map((line, index) => [line - 1, lines[order[index] - 1] - 1]));
}

/** `order` is a permutation of the movable statements, which are numbered from 1. */
export function reorderSource(source: string, order: number[]): string {
  const texts = source.split('\n');
  const sourceIndexes = mapLineIndexes(source, order);
  return texts
    .map((text, index) => text.replace(/\S.*/, () => texts[sourceIndexes.get(index) ?? index].trim()))
    .join('\n');
}

export function reorderProgram<Input extends Program>(program: Input, order: number[]): Input {
  const listing = program.source ?? program.blocks ?? '';
  if (typeof listing === 'string') return { ...program, source: reorderSource(listing, order) };
  const blocks = listLineBlocks(listing);
  const replacements = new Map([...mapLineIndexes(listing, order)].map(([to, from]) => [blocks[to].id, blocks[from]]));
  return { ...program, ...createProgram(transformProgram(listing, (block) => replacements.get(block.id) ?? block)) };
}

/** Replaces the last number in the slots of the block on `line`. Returns `program` itself if there is none. */
export function setLineValue<Input extends Program>(program: Input, line: number, value: number): Input {
  const block = program.blocks && listLineBlocks(program.blocks).at(line - 1);
  const slot =
    block &&
    listBlockSlots(block)
      .filter(([name]) => typeof getSlot(block, name) === 'number')
      .at(-1);
  if (!program.blocks || !slot) return program;
  return { ...program, ...createProgram(setSlot(program.blocks, { blockId: block.id, slotName: slot[0] }, value)) };
}
