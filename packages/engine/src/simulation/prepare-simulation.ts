import {
  type BlockProgram,
  EMPTY_BLOCK_PROGRAM,
  type GeneratedSketch,
  generateSketch,
  getStepLines,
  hasPartBlocks,
} from '../blocks';
import { compileProgram, compileProgramInSteps, type CompileResult, type SourceFile } from '../c';
import { checkCircuit, describeBoardPins, findBoard, type Schematic } from '../circuit';
import { type Diagnostic, isErrorDiagnostic } from '../diagnostics';
import { runTask, type Task } from '../task';
import type { Board } from './board/board';
import type { RunPlan } from './core/run-plan';
import { SKETCH_LIBRARIES } from './library';
import type { Program } from './program';
import { SimulationRun } from './simulation-run';
import type { PreparedSimulation } from './types';

/** At this cost, a run that keeps to the clock executes at most 10,000 blocks a second. */
const STATEMENT_BLOCK_US = 100;

/** Compiles a typed sketch against the Arduino library. */
export function compileSketch(source: string, files?: readonly SourceFile[]): CompileResult<Board> {
  return runTask(compileSketchInSteps(source, files));
}

function compileSketchInSteps(source: string, files?: readonly SourceFile[]): Task<CompileResult<Board>> {
  return compileProgramInSteps(source, { profile: 'sketch', libraries: SKETCH_LIBRARIES, files });
}

function generateCheckedSketch(blocks: BlockProgram, schematic?: Schematic): GeneratedSketch {
  return generateSketch(blocks, schematic, { hasIndexChecks: true });
}

function compileGeneratedSketch({ source, sourceMap, errors }: GeneratedSketch): CompileResult<Board> {
  if (errors.length > 0) return { program: null, diagnostics: errors };
  const { program, diagnostics } = compileProgram(source, {
    profile: 'sketch',
    libraries: SKETCH_LIBRARIES,
    fixedCost: { lines: getStepLines(sourceMap), costUs: STATEMENT_BLOCK_US },
  });
  const addBlockId = (diagnostic: Diagnostic): Diagnostic => ({
    ...diagnostic,
    blockId: sourceMap.blockIdByLine[diagnostic.line ?? 0] ?? undefined,
  });
  return { program, diagnostics: diagnostics.map(addBlockId) };
}

export type ProgramCompilation = CompileResult<Board> & Pick<RunPlan, 'source' | 'blocks' | 'generatedSketch'>;

/** A block program compiles to the C that is generated from it, never to a stored copy. */
export function* compileCircuitProgram(
  { source, files, blocks }: Program,
  schematic?: Schematic,
): Task<ProgramCompilation> {
  if (typeof source === 'string') {
    return { ...(yield* compileSketchInSteps(source, files)), source, blocks: null, generatedSketch: null };
  }
  const blockProgram = blocks ?? EMPTY_BLOCK_PROGRAM;
  const generatedSketch = generateCheckedSketch(blockProgram, schematic);
  return {
    ...compileGeneratedSketch(generatedSketch),
    source: generatedSketch.source,
    blocks: blockProgram,
    generatedSketch,
  };
}

/** Blocks for parts take their pins from the wiring, so their C changes with it. */
function fitsWiring({ blocks, source, program }: ProgramCompilation, schematic: Schematic): boolean {
  return (
    !blocks ||
    !hasPartBlocks(blocks) ||
    (program !== null && generateCheckedSketch(blocks, schematic).source === source)
  );
}

/** Checks the circuit, and compiles its program unless `knownCompilation` fits. */
export function prepareSimulation(
  circuit: Schematic & { program: Program },
  knownCompilation?: ProgramCompilation,
): PreparedSimulation {
  const compilation =
    knownCompilation && fitsWiring(knownCompilation, circuit)
      ? knownCompilation
      : runTask(compileCircuitProgram(circuit.program, circuit));
  const schematic = { components: circuit.components, wires: circuit.wires };
  const { source, program, blocks, generatedSketch, diagnostics: programDiagnostics } = compilation;
  const allDiagnostics = [...checkCircuit(schematic), ...programDiagnostics];
  const errors = allDiagnostics.filter(isErrorDiagnostic);
  const diagnostics = [...errors, ...allDiagnostics.filter((diagnostic) => !isErrorDiagnostic(diagnostic))];
  const board = findBoard(schematic);
  if (errors.length > 0 || !program || !board) return { status: 'blocked', diagnostics };

  const pinWirings = describeBoardPins(schematic);
  const plan = { schematic, boardId: board.id, pinWirings, source, program, blocks, generatedSketch, diagnostics };
  return { status: 'ready', diagnostics, start: (options = {}) => new SimulationRun(plan, options) };
}
