import { generateSketch, type BlockProgram } from '../blocks';

/** `blocks` with the `generatedC` derived from them, or a typed `source`. Blocks beside a `source` are kept, not run. */
export interface Program {
  blocks: BlockProgram | null;
  generatedC: string;
  source?: string | null;
}

export function createProgram(blocks: BlockProgram): Program {
  return { blocks, generatedC: generateSketch(blocks).source };
}
