import { throwCompileError } from '../compile-error';
import { createInstruction, type Instruction } from '../machine/instruction';
import { type MemoryAccess, Opcode } from '../machine/opcodes';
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

  constructor(costModel: CostModel) {
    this.costModel = costModel;
  }

  beginStatement(line: number, isStep: boolean): void {
    if (this.instructions.length > MAX_INSTRUCTION_COUNT) throwCompileError({ line, column: 1 }, 'programTooComplex');
    this.endBlock();
    this.line = line;
    this.fixedCost = this.costModel.getFixedCost(line);
    this.isStepPending = isStep && line > 0 && this.costModel.isStepLine(line);
  }

  /** `operandName` is what a runtime error of the instruction mentions. */
  emit(opcode: Opcode, operands: readonly number[], operandName = ''): Instruction {
    const instruction = createInstruction(opcode, operands, this.instructions.length, this.line);
    instruction.operandName = operandName;
    this.instructions.push(instruction);
    if (this.lastInstruction) this.lastInstruction.next = instruction;
    this.lastInstruction = instruction;
    this.blockStart ??= instruction;
    if (this.isStepPending) {
      this.isStepPending = false;
      this.stepLines.add(this.line);
      instruction.isStep = true;
      // The machine stops only at an instruction with a cost.
      instruction.costCycles = this.fixedCost ?? Number(getInstructionCost(opcode) === 0);
    }
    this.addCost(getInstructionCost(opcode) + this.deferredCycleCount);
    this.deferredCycleCount = 0;
    return instruction;
  }

  emitAccess(access: MemoryAccess, operands: readonly number[]): void {
    this.setAccess(this.emit(Opcode.AccessMemory, operands), access, operands[0]);
  }

  /** Makes `instruction`, which computes an address, apply `access` to it. Returns false unless it is the last one. */
  setAccess(instruction: Instruction, access: MemoryAccess, valueRegister: number): boolean {
    if (instruction !== this.lastInstruction || !this.blockStart) return false;
    instruction.access = access;
    instruction.a = valueRegister | 0;
    this.addCost(getAccessCost(access));
    return true;
  }

  /** Moves the cost of the open block to the next one, which saves the machine one check of its budget. */
  deferBlockCost(): void {
    this.deferredCycleCount = this.blockStart?.costCycles ?? 0;
    this.addCost(-this.deferredCycleCount);
  }

  emitJump(opcode: Opcode, label: CodeLabel, operands: readonly number[] = [], extraCycleCount = 0): void {
    this.jumps.push({ instruction: this.emit(opcode, operands), label });
    this.addCost(extraCycleCount);
    this.endBlock();
  }

  bindLabel(label: CodeLabel): void {
    this.endBlock();
    label.address = this.instructions.length;
  }

  /** Adjusts the cost of the block that holds the last instruction. */
  addCost(cycleCount: number): void {
    if (this.blockStart && !this.isFree && this.fixedCost === null) this.blockStart.costCycles += cycleCount;
  }

  /** Resolves the jumps, once every label is bound. */
  linkJumps(): void {
    for (const { instruction, label } of this.jumps) instruction.jumpTarget = this.instructions[label.address];
  }

  private endBlock(): void {
    // A statement with no code is still a step, and still takes its fixed cost.
    if (this.isStepPending) this.emit(Opcode.NoOperation, []);
    this.blockStart = null;
  }
}
