import type { Instruction } from './instruction';
import type { Register } from './register';
import type { RegisterList } from './value-stack';

/** A linked list, which Hermes walks faster than an array. */
export interface ArgumentMove {
  readonly parameter: Register;
  readonly argument: Register;
  readonly nextMove: ArgumentMove | null;
}

type CopiedField = 'opcode' | 'costCycles' | 'isStep' | 'd' | 'e' | 'f' | 'g' | 'access';

/** One machine's copy of an instruction, whose operands `a` to `c` are that machine's registers. */
export interface LoadedInstruction extends Pick<Instruction, CopiedField> {
  a: Register;
  b: Register;
  c: Register;
  next: LoadedInstruction;
  jumpTarget: LoadedInstruction;
  /** Where a repetition leads after the last iteration, and where a `CallKnown` returns to. */
  exitTarget: LoadedInstruction;
  /** The totals of the run that starts here. */
  runCycles: number;
  runStepCount: number;
  runLastStep: Instruction | null;
  /** The same instruction as a run of its own, once that has been needed. */
  isolated: LoadedInstruction | null;
  /** Of a `CallKnown`: the moves that pass its arguments, and the registers that it has saved for an active callee. */
  argumentMoves: ArgumentMove | null;
  savedRegisters: RegisterList | null;
  /** The instruction as it was compiled, with register indexes and no short form. */
  readonly source: Instruction;
}

/** Represents a successor until the loader sets it. */
const UNLINKED = {} as LoadedInstruction;
export const UNSUMMED_CYCLES = -1;

export function loadInstruction(source: Instruction, registers: readonly Register[]): LoadedInstruction {
  // Hermes reads the first five properties fastest.
  return {
    opcode: source.opcode,
    next: UNLINKED,
    a: registers[source.a],
    b: registers[source.b],
    c: registers[source.c],
    d: source.d,
    e: source.e,
    f: source.f,
    g: source.g,
    jumpTarget: UNLINKED,
    exitTarget: UNLINKED,
    runCycles: UNSUMMED_CYCLES,
    runStepCount: 0,
    runLastStep: null,
    access: source.access,
    costCycles: source.costCycles,
    isStep: source.isStep,
    isolated: null,
    argumentMoves: null,
    savedRegisters: null,
    source,
  };
}
