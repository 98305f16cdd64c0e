import type { Instruction } from './instruction';
import type { Register } from './register';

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
  exitTarget: LoadedInstruction;
  /** Of a `CallKnown`: the moves that pass its arguments, and the registers that it saves if the callee is active. */
  argumentMoves: ArgumentMove | null;
  savedRegisters: readonly Register[];
  /** The instruction as it was compiled, with register indexes and no short form. */
  readonly source: Instruction;
}

/** Represents a successor until the loader sets it. */
const UNLINKED = {} as LoadedInstruction;
const NO_REGISTERS: readonly Register[] = [];

export function loadInstruction(source: Instruction, registers: readonly Register[]): LoadedInstruction {
  return {
    opcode: source.opcode,
    costCycles: source.costCycles,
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
    access: source.access,
    isStep: source.isStep,
    argumentMoves: null,
    savedRegisters: NO_REGISTERS,
    source,
  };
}
