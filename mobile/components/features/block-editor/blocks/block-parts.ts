import { BLOCK_DEFINITIONS, listBlockParts, type Block } from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import type { TFunction } from 'i18next';
import { createContext } from 'react';

/** The circuit whose parts the blocks name. */
export const BlockSchematicContext = createContext<Schematic | undefined>(undefined);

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
