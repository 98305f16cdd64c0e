import { type BlockProgram, generateSketch, hasPartBlocks } from '../blocks';
import type { SourceFile } from '../c';
import type { Schematic } from '../circuit';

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

/** Returns `circuit` with the generated C that its wiring gives. Whatever does not change keeps its identity. */
export function refreshGeneratedC<Circuit extends Schematic & { program: Program }>(circuit: Circuit): Circuit {
  const { program } = circuit;
  if (!program.blocks || !hasPartBlocks(program.blocks)) return circuit;
  const generatedC = generateSketch(program.blocks, circuit).source;
  return generatedC === program.generatedC ? circuit : { ...circuit, program: { ...program, generatedC } };
}

/** The text of a typed program. */
export type ProgramText = Pick<Program, 'source' | 'files'>;

/** Returns the text of the main file for an undefined `fileName`, and undefined for a file that `program` lacks. */
export function getFileText({ source, files }: ProgramText, fileName: string | undefined): string | undefined {
  return fileName === undefined ? (source ?? '') : files?.find(({ name }) => name === fileName)?.text;
}

export function setFileText<Edited extends ProgramText>(
  program: Edited,
  fileName: string | undefined,
  text: string,
): Edited {
  if (fileName === undefined) return { ...program, source: text };
  return { ...program, files: program.files?.map((file) => (file.name === fileName ? { ...file, text } : file)) };
}
