import { BLOCK_DEFINITIONS, isBlock, listBlockParts, type Block } from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

/** The circuit whose parts the blocks name. */
export const BlockSchematicContext = createContext<Schematic | undefined>(undefined);

function hasPartSlot({ slots = {} }: Block): boolean {
  return 'part' in slots || Object.values(slots).some((value) => isBlock(value) && hasPartSlot(value));
}

/** Returns the circuit only if `block` names a part, so that an edit of the circuit renders no other block. */
export function useBlockSchematic(block: Block): Schematic | undefined {
  return hasPartSlot(block) ? use(BlockSchematicContext) : undefined;
}

/** Returns the part's label, or else its kind, numbered if the block could name several. */
export function describeBlockPart(block: Block, partId: string, t: TFunction, schematic?: Schematic): string {
  const candidates = listBlockParts(block.type, schematic?.components);
  const index = candidates.findIndex(({ id }) => id === partId);
  if (schematic && index < 0) return t('blockEditor:parts.missing');
  const partType = candidates[index]?.type ?? BLOCK_DEFINITIONS[block.type].partTypes?.[0];
  return (
    candidates[index]?.label ?? t(`blockEditor:parts.${partType}`) + (candidates.length > 1 ? ` ${index + 1}` : '')
  );
}
