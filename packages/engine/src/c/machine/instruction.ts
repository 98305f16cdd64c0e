import type { Opcode } from './opcodes';

const NO_REGISTERS: readonly number[] = [];

/**
 * Instructions are objects of one shape, and not words in a typed array: Hermes reads a cached property faster
 * than an array element. They never change while a program runs.
 */
export class Instruction {
  readonly opcode: Opcode;
  /** The first instruction of a statement or basic block holds the cost of the whole block; the others hold 0. */
  costCycles = 0;
  // The operands, as `Opcode` lists them.
  a: number;
  b: number;
  c: number;
  next: Instruction = this;
  jumpTarget: Instruction = this;
  /** Whether it begins a statement at which the debugger can stop. */
  isStep = false;
  readonly d: number;
  readonly e: number;
  argumentRegisters = NO_REGISTERS;
  /** Its index in the program. */
  readonly address: number;
  /** 0 for the startup code. */
  readonly line: number;
  /** The source text of the operand that a runtime error names. */
  operandName = '';

  constructor(opcode: Opcode, operands: readonly number[], address: number, line: number) {
    const { length } = operands;
    this.opcode = opcode;
    this.a = length > 0 ? operands[0] : 0;
    this.b = length > 1 ? operands[1] : 0;
    this.c = length > 2 ? operands[2] : 0;
    this.d = length > 3 ? operands[3] : 0;
    this.e = length > 4 ? operands[4] : 0;
    this.address = address;
    this.line = line;
  }
}
