import { MemoryAccess, type Opcode } from './opcodes';

/** A compiled instruction. A machine runs its own copy, a `LoadedInstruction`. */
export interface Instruction {
  opcode: Opcode;
  /** The first instruction of a statement or basic block holds the cost of the whole block; the others hold 0. */
  costCycles: number;
  // The operands, as `Opcode` lists them.
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
  g: number;
  nextAddress: number;
  jumpAddress: number;
  /** Where a `RepeatCountedLoop` leads after the last iteration. */
  exitAddress: number;
  access: MemoryAccess;
  /** Whether it begins a statement at which the debugger can stop. */
  isStep: boolean;
  argumentRegisters: readonly number[];
  /** Its index in the program. */
  address: number;
  /** 0 for the startup code. */
  line: number;
  /** The source text of the operand that a runtime error names. */
  operandName: string;
}

/** The sum of two immediates of this size is still a small integer. */
export const MAX_IMMEDIATE = 2 ** 28;

const NO_REGISTERS: readonly number[] = [];

export function createInstruction(
  opcode: Opcode,
  operands: readonly number[],
  address: number,
  line: number,
): Instruction {
  const { length } = operands;
  return {
    opcode,
    costCycles: 0,
    // `| 0` keeps these small integers. After one operand held as a double, V8 would box them in every instruction.
    a: length > 0 ? operands[0] | 0 : 0,
    b: length > 1 ? operands[1] | 0 : 0,
    c: length > 2 ? operands[2] | 0 : 0,
    d: length > 3 ? operands[3] | 0 : 0,
    e: length > 4 ? operands[4] | 0 : 0,
    f: length > 5 ? operands[5] | 0 : 0,
    g: 0,
    nextAddress: address + 1,
    jumpAddress: address,
    exitAddress: address,
    access: MemoryAccess.None,
    isStep: false,
    argumentRegisters: NO_REGISTERS,
    address,
    line,
    operandName: '',
  };
}
