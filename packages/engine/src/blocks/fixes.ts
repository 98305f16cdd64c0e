import type { Block, BlockProgram } from './block-program';
import { createBlock } from './create-block';
import { BLOCK_DEFINITIONS, listSlotDefinitions } from './definitions';
import { insertStatement } from './edits';
import { findBlockPath, findRoot, getBodyEnd, transformProgram, type BlockTransform } from './tree';

/** Long enough to see a level. */
const BLINK_WAIT_MS = 500;
/** Short enough that inputs still feel immediate. */
const POLLING_WAIT_MS = 100;

function applyFix(program: BlockProgram, transform: BlockTransform): BlockProgram | null {
  const result = transformProgram(program, transform);
  return result === program ? null : result;
}

/** Returns the indexes of the writes whose level another write in the repeating `body` replaces before any wait. */
function listOverwrittenWrites(body: Block[]): number[] {
  return body.flatMap((write, index) => {
    if (write.type !== 'digitalWrite') return [];
    const next = [...body.slice(index + 1), ...body.slice(0, index)].find(
      ({ type, slots }) => BLOCK_DEFINITIONS[type].isWait || (type === write.type && slots?.pin === write.slots?.pin),
    );
    return next?.type === write.type && next.slots?.level !== write.slots?.level ? [index] : [];
  });
}

/** Returns the loop that keeps `blockId` running: the innermost `while` around it, or else the `loop` block. */
export function findEndlessLoop(program: BlockProgram, blockId: string): Block | undefined {
  const ancestors = findBlockPath(program, blockId).reverse();
  return ancestors.find((block) => block.type === 'while') ?? findRoot(program, 'loop');
}

/**
 * Adds the waits that the loop around `blockId` lacks: one after each pin level that is replaced at once, or else one at
 * its end.
 */
export function addMissingWait(program: BlockProgram, blockId = ''): BlockProgram | null {
  const ancestors = findBlockPath(program, blockId).reverse();
  const endlessLoop = findEndlessLoop(program, blockId);
  for (const { id: parentId, body = [] } of endlessLoop ? [...ancestors, endlessLoop] : ancestors) {
    const wait = createBlock('wait', { duration: BLINK_WAIT_MS });
    const result = listOverwrittenWrites(body).reduceRight(
      (edited, index) => insertStatement(edited, { parentId, index: index + 1 }, wait),
      program,
    );
    if (result !== program) return result;
  }
  if (!endlessLoop) return null;
  return insertStatement(program, getBodyEnd(endlessLoop), createBlock('wait', { duration: POLLING_WAIT_MS }));
}

export function enablePullup(program: BlockProgram, pinName: string): BlockProgram | null {
  return applyFix(program, (block) =>
    block.type === 'digitalRead' && block.slots?.pin === pinName ? { ...block, type: 'digitalReadPullup' } : block,
  );
}

export function replacePin(program: BlockProgram, fromPinName: string, toPinName: string): BlockProgram | null {
  return applyFix(program, (block) =>
    listSlotDefinitions(block.type)
      .filter(([slotName, slot]) => slot.kind === 'pin' && block.slots?.[slotName] === fromPinName)
      .reduce((edited, [slotName]) => ({ ...edited, slots: { ...edited.slots, [slotName]: toPinName } }), block),
  );
}
