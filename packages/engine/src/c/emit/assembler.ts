import { throwCompileError } from '../compile-error';
import { createInstruction, type Instruction } from '../machine/instruction';
import { type MemoryAccess, Opcode } from '../machine/opcodes';
import type { BitRange } from '../types';
import { getAccessCost, getInstructionCost } from './costs';

/** Far above what the source limit allows, except where many exits each repeat many destructors. */
const MAX_INSTRUCTION_COUNT = 200_000;

/** A jump target. */
export interface CodeLabel {
  address: number;
}

export interface CostModel {
  /** Returns the cycles that a statement on `line` costs in place of its instructions' own, or null. */
  getFixedCost(line: number): number | null;
  isStepLine(line: number): boolean;
}

export function createCodeLabel(): CodeLabel {
  return { address: -1 };
}

/** Appends instructions, and adds up the cost of each basic block in the block's first instruction. */
export class Assembler {
  readonly instructions: Instruction[] = [];
  readonly stepLines = new Set<number>();
  readonly labelAddresses = new Set<number>();
  /** While set, instructions take no time. */
  isFree = false;
  private readonly costModel: CostModel;
  private readonly jumps: { instruction: Instruction; label: CodeLabel }[] = [];
  private line = 0;
  private fixedCost: number | null = null;
  private lastInstruction: Instruction | null = null;
  /** Null if the next instruction starts a block. */
  private blockStart: Instruction | null = null;
  private isStepPending = false;
  private deferredCycleCount = 0;
  /** The first operation of the pending step, if it was elided. */
  private elidedOpcode: Opcode | null = null;

  constructor(costModel: CostModel) {
    this.costModel = costModel;
  }

  beginStatement(line: number, isStep: boolean): void {
    if (this.instructions.length > MAX_INSTRUCTION_COUNT) throwCompileError({ line, column: 1 }, 'programTooComplex');
    this.endBlock();
    this.line = line;
    this.fixedCost = this.costModel.getFixedCost(line);
    this.isStepPending = isStep && this.isStepLine(line);
  }

  isStepLine(line: number): boolean {
    return line > 0 && this.costModel.isStepLine(line);
  }

  /** `operandName` is what a runtime error of the instruction mentions. */
  emit(opcode: Opcode, operands: readonly number[], operandName = ''): Instruction {
    const instruction = createInstruction(opcode, operands, this.instructions.length, this.line);
    instruction.operandName = operandName;
    this.instructions.push(instruction);
    this.lastInstruction = instruction;
    this.blockStart ??= instruction;
    if (this.isStepPending) {
      this.isStepPending = false;
      this.stepLines.add(this.line);
      instruction.isStep = true;
      // The machine stops only at an instruction with a cost.
      instruction.costCycles = this.fixedCost ?? Number(getInstructionCost(this.elidedOpcode ?? opcode) === 0);
    }
    this.addCost(getInstructionCost(opcode) + this.deferredCycleCount);
    this.deferredCycleCount = 0;
    this.elidedOpcode = null;
    return instruction;
  }

  /** Emits a move that the real target does not make, and that so takes no time. */
  emitFreeMove(target: number, source: number): void {
    this.emit(Opcode.Move, [target, source]);
    this.addCost(-getInstructionCost(Opcode.Move));
  }

  /** Charges an instruction whose work another one includes. */
  elideInstruction(opcode: Opcode): void {
    if (this.blockStart) this.addCost(getInstructionCost(opcode));
    else this.deferredCycleCount += getInstructionCost(opcode);
    if (this.isStepPending) this.elidedOpcode ??= opcode;
  }

  emitAccess(access: MemoryAccess, valueRegister: number, base: number, offset: number, bits?: BitRange): void {
    const instruction = this.emit(Opcode.AccessMemory, bits ? [0, base, 0, bits.offset, bits.width] : [0, base]);
    this.setAccess(instruction, access, valueRegister, offset);
  }

  /** Makes `instruction` apply `access` at `offset` from the address that it computes. Returns false unless it is the last one. */
  setAccess(instruction: Instruction, access: MemoryAccess, valueRegister: number, offset: number): boolean {
    if (instruction !== this.lastInstruction || !this.blockStart) return false;
    instruction.access = access;
    instruction.a = valueRegister | 0;
    instruction.g += offset | 0;
    if (instruction.opcode === Opcode.IndexPointer) instruction.e -= offset | 0;
    this.addCost(getAccessCost(access));
    return true;
  }

  /** Charges the block at `address`, if one was emitted, in each block that leads to it. That saves one budget check. */
  hoistBlockCost(address: number, predecessorAddresses: readonly number[]): void {
    const blockStart = this.instructions.at(address);
    if (!blockStart) return;
    for (const predecessor of predecessorAddresses) this.instructions[predecessor].costCycles += blockStart.costCycles;
    blockStart.costCycles = 0;
  }

  emitJump(opcode: Opcode, label: CodeLabel, operands: readonly number[] = [], extraCycleCount = 0): Instruction {
    const instruction = this.emit(opcode, operands);
    this.jumps.push({ instruction, label });
    this.addCost(extraCycleCount);
    this.endBlock();
    return instruction;
  }

  bindLabel(label: CodeLabel): void {
    this.endBlock();
    label.address = this.instructions.length;
    this.labelAddresses.add(label.address);
  }

  /** Adjusts the cost of the block that holds the last instruction. */
  addCost(cycleCount: number): void {
    if (this.blockStart && !this.isFree && this.fixedCost === null) this.blockStart.costCycles += cycleCount;
  }

  /** Resolves the jumps, once every label is bound. A block that ends in an unconditional jump bypasses it. */
  linkJumps(): void {
    const { instructions } = this;
    for (const { instruction, label } of this.jumps) {
      instruction.jumpAddress = label.address;
      if (instruction.opcode === Opcode.Jump && instruction.costCycles === 0) {
        instructions[instruction.address - 1].nextAddress = label.address;
      }
    }
  }

  private endBlock(): void {
    // A statement with no code is still a step, and still takes its fixed cost.
    if (this.isStepPending) this.emit(Opcode.NoOperation, []);
    this.blockStart = null;
  }
}
