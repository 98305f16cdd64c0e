import { generateSketch, type BlockProgram } from '../blocks';
import type { Schematic } from '../circuit';

/** `blocks` with the `generatedC` derived from them, or a typed `source`. Blocks beside a `source` are kept, not run. */
export interface Program {
  blocks: BlockProgram | null;
  generatedC: string;
  source?: string | null;
}

export interface Circuit extends Schematic {
  formatVersion: number;
  title: string;
  program: Program;
}

export function createProgram(blocks: BlockProgram): Program {
  return { blocks, generatedC: generateSketch(blocks).source };
}
