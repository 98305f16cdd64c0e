import type { BlockProgram } from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import type { TFunction } from 'i18next';

import { BLOCK_TONES, getToneName, type BlockTone } from '../blocks/block-appearance';
import { describeBlock } from '../blocks/block-labels';
import { listProgramRows } from './program-rows';

export interface BlockLine extends BlockTone {
  text: string;
  depth: number;
}

/** Returns each statement as one line of text, for print. */
export function listBlockLines(program: BlockProgram, t: TFunction, schematic: Schematic): BlockLine[] {
  return listProgramRows(program, {}).flatMap((row) =>
    row.kind === 'block'
      ? { ...BLOCK_TONES[getToneName(row.block.type)], text: describeBlock(row.block, t, schematic), depth: row.depth }
      : [],
  );
}
