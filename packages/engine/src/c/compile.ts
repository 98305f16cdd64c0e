import type { Diagnostic } from '../diagnostics';
import { runTask, type Task } from '../task';
import { checkProgram } from './check/check-program';
import { createCheckContext } from './check/context';
import { getLibraryIndex } from './check/names/library-index';
import { CompileError } from './compile-error';
import type { CostModel } from './emit/assembler';
import { emitProgram } from './emit/emit-program';
import { assignFile } from './file-diagnostics';
import { convertToCycles } from './machine/processor';
import type { Program } from './machine/program';
import type { Library, ProfileName } from './native-library';
import { isLibraryLine, ParseError, parseProgram, type SourceFile } from './syntax';
import { PROFILES } from './types';

export interface CompileOptions<Context> {
  profile: ProfileName;
  /** The other files of the program: more `.ino` files, headers, and `.cpp` and `.c` files. */
  files?: readonly SourceFile[];
  /** Keep this array constant: its index is cached by identity. */
  libraries: readonly Library<Context>[];
  /** The statements on `lines` each cost `costUs` apart from their waits, and no others are steps. */
  fixedCost?: { lines: ReadonlySet<number>; costUs: number };
}

export interface CompileResult<Context> {
  /** Null if `diagnostics` holds an error. */
  program: Program<Context> | null;
  diagnostics: Diagnostic[];
}

const MIN_SAFE_FREE_BYTE_COUNT = 200;

const TOO_COMPLEX: Diagnostic = {
  code: 'compile-error',
  severity: 'error',
  messageKey: 'compiler:programTooComplex',
  line: 1,
  column: 1,
};

/** The clock of a hosted program counts its statements. */
const STATEMENT_COUNT_MODEL: CostModel = { getFixedCost: () => 1, isStepLine: () => true };

function createCostModel({ profile, fixedCost }: Omit<CompileOptions<never>, 'libraries'>): CostModel {
  if (profile === 'hosted') return STATEMENT_COUNT_MODEL;
  return {
    getFixedCost: (line) => (fixedCost?.lines.has(line) ? convertToCycles(fixedCost.costUs) : null),
    isStepLine: (line) => fixedCost?.lines.has(line) ?? !isLibraryLine(line),
  };
}

/** The machine charges less stack than the board needs, and bounds the stack and the heap separately. */
function checkLowMemory({ profile, globalByteCount }: Program<never>): Diagnostic[] {
  const params = { freeByteCount: profile.ramByteCount - globalByteCount, limit: profile.ramByteCount };
  if (profile.name !== 'sketch' || params.freeByteCount >= MIN_SAFE_FREE_BYTE_COUNT) return [];
  return [{ code: 'board-difference', severity: 'info', messageKey: 'compiler:lowMemory', params }];
}

/** Compiles `source`, and returns its warnings or its first error. */
export function compileProgram<Context>(source: string, options: CompileOptions<Context>): CompileResult<Context> {
  return runTask(compileProgramInSteps(source, options));
}

/** As `compileProgram`, yielding between the stages, and before each declaration that it checks or emits. */
export function* compileProgramInSteps<Context>(
  source: string,
  options: CompileOptions<Context>,
): Task<CompileResult<Context>> {
  const profile = PROFILES[options.profile];
  const libraryIndex = getLibraryIndex(options.libraries, profile);
  const { files = [] } = options;
  try {
    const units = yield* parseProgram(source, files, libraryIndex.environments);
    const context = createCheckContext(profile, libraryIndex, Boolean(options.fixedCost));
    const { program, warnings } = yield* checkProgram(context, units, files);
    // The program's native functions all come from `options.libraries`, or take no context.
    const emitted = { ...(yield* emitProgram(program, profile, createCostModel(options))), files } as Program<Context>;
    return {
      program: emitted,
      diagnostics: warnings.map((warning) => assignFile(files, warning)).concat(checkLowMemory(emitted)),
    };
  } catch (error) {
    if (error instanceof ParseError) return { program: null, diagnostics: [assignFile(files, error.toDiagnostic())] };
    if (error instanceof CompileError) return { program: null, diagnostics: [assignFile(files, error.diagnostic)] };
    // The parser bounds nesting, but how much stack that takes depends on the JavaScript engine.
    if (error instanceof RangeError && /call stack/i.test(error.message)) {
      return { program: null, diagnostics: [TOO_COMPLEX] };
    }
    throw error;
  }
}
