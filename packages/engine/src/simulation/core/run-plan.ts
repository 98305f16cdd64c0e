import type { BlockProgram, GeneratedSketch } from '../../blocks';
import type { Program } from '../../c';
import type { BoardPinWiring, Schematic } from '../../circuit';
import type { Diagnostic } from '../../diagnostics';
import type { Board } from '../board/board';

/** What is known before Run. Every run of one circuit shares it, and none changes it. */
export interface RunPlan {
  schematic: Schematic;
  /** The Uno that runs the program. */
  boardId: string;
  /** By pin number. */
  pinWirings: readonly BoardPinWiring[];
  source: string;
  program: Program<Board>;
  /** Null for a typed sketch, as is `generatedSketch`. */
  blocks: BlockProgram | null;
  generatedSketch: GeneratedSketch | null;
  diagnostics: readonly Diagnostic[];
}
