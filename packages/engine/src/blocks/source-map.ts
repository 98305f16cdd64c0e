import type { Diagnostic } from '../diagnostics';

/** 1-based and inclusive. */
export interface LineRange {
  firstLine: number;
  lastLine: number;
}

export interface BlockSourceMap {
  /**
   * By 1-based line, the root, statement or branch block that runs there. A line holds at most one block. Inferred
   * set-up, helper functions and closing braces have `null`.
   */
  blockIdByLine: (string | null)[];
  /** Every block's lines, with those of the blocks inside it. A value block has the line on which its statement runs. */
  linesByBlockId: Map<string, LineRange>;
}

export type ValueType = 'boolean' | 'integer' | 'decimal' | 'text';

export interface GeneratedVariable {
  /** As the learner wrote it. */
  name: string;
  /** The global or parameter that holds it in the sketch. */
  identifier: string;
  /** For a list, the global that counts its items. */
  lengthIdentifier?: string;
  valueType: ValueType;
}

export interface GeneratedSketch {
  source: string;
  sourceMap: BlockSourceMap;
  variables: GeneratedVariable[];
  /** Without a `loop` block the run idles after `setup`. An empty `loop` block never pauses. */
  hasLoopBlock: boolean;
  /** The parts that are missing or not wired. With any, the sketch has unknown pins and cannot run. */
  errors: Diagnostic[];
}

/** Returns the lines on which a block runs, for the compiler's `fixedCost` option. */
export function getStepLines({ blockIdByLine }: BlockSourceMap): Set<number> {
  return new Set(blockIdByLine.flatMap((blockId, line) => (blockId === null ? [] : line)));
}
