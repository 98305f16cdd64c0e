import { type BlockProgram, generateSketch } from '../blocks';
import type { SourceFile } from '../c';

/** `blocks` with the `generatedC` derived from them, or a typed `source`. Blocks beside a `source` are kept, not run. */
export interface Program {
  blocks: BlockProgram | null;
  generatedC: string;
  source?: string | null;
  /** The files beside `source`. */
  files?: readonly SourceFile[];
}

export function createProgram(blocks: BlockProgram): Program {
  return { blocks, generatedC: generateSketch(blocks).source };
}
