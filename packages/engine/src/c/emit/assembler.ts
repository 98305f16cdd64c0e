import { throwCompileError } from '../compile-error';
import { COST_SHIFT, MAX_COST_CYCLES, Opcode, STEP_FLAG } from '../machine/opcodes';
import { getInstructionCost } from './costs';

/** Far above what the source limit allows, except where many exits each repeat many destructors. */
const MAX_CODE_LENGTH = 2_000_000;

/** A jump target. */
export interface CodeLabel {
  address: number;
  /** The operands that wait for `address`. */
  references: number[];
}

export interface CostModel {
  /** Returns the cycles that a statement on `line` costs in place of its instructions' own, or null. */
  getFixedCost(line: number): number | null;
  isStepLine(line: number): boolean;
}

export function createCodeLabel(): CodeLabel {
  return { address: -1, references: [] };
}

/** Appends instructions, and adds up the cost of each basic block in the block's first word. */
export class Assembler {
  readonly code: number[] = [];
  readonly lines: number[] = [];
  readonly stepAddresses: number[] = [];
  readonly operandNames = new Map<number, string>();
  /** While set, instructions take no time. */
  isFree = false;
  private readonly costModel: CostModel;
  private line = 0;
  private hasFixedCost = false;
  /** The address of the word that takes the cost of the next instruction, or -1 if that starts a block. */
  private blockAddress = -1;
  private isStepPending = false;

  constructor(costModel: CostModel) {
    this.costModel = costModel;
  }

  beginStatement(line: number, isStep: boolean): void {
    if (this.code.length > MAX_CODE_LENGTH) throwCompileError({ line, column: 1 }, 'programTooComplex');
    this.endBlock();
    this.line = line;
    this.hasFixedCost = this.costModel.getFixedCost(line) !== null;
    this.isStepPending = isStep && line > 0 && this.costModel.isStepLine(line);
  }

  emit(opcode: Opcode, operands: readonly number[]): void {
    const address = this.code.length;
    this.appendWord(opcode);
    for (let index = 0; index < operands.length; index++) this.appendWord(operands[index]);
    if (this.blockAddress < 0) this.blockAddress = address;
    if (this.isStepPending) {
      this.isStepPending = false;
      this.code[address] |= STEP_FLAG | ((this.costModel.getFixedCost(this.line) ?? 0) << COST_SHIFT);
      this.stepAddresses.push(address);
    }
    this.addCost(getInstructionCost(opcode));
  }

  /** Emits an instruction whose runtime error mentions `operandName`. */
  emitChecked(opcode: Opcode, operands: readonly number[], operandName: string): void {
    this.nameNextOperand(operandName);
    this.emit(opcode, operands);
  }

  nameNextOperand(operandName: string): void {
    this.operandNames.set(this.code.length, operandName);
  }

  emitJump(opcode: Opcode, label: CodeLabel, operands: readonly number[] = [], extraCycleCount = 0): void {
    const address = this.code.length;
    this.emit(opcode, [label.address].concat(operands));
    this.addCost(extraCycleCount);
    if (label.address < 0) label.references.push(address + 1);
    this.endBlock();
  }

  appendWord(word: number): void {
    this.code.push(word);
    this.lines.push(this.line);
  }

  appendLabelAddress(label: CodeLabel): void {
    if (label.address < 0) label.references.push(this.code.length);
    this.appendWord(label.address);
  }

  bindLabel(label: CodeLabel): void {
    this.endBlock();
    label.address = this.code.length;
    for (const reference of label.references) this.code[reference] = label.address;
  }

  /** Adjusts the cost of the block that holds the last instruction. */
  addCost(cycleCount: number): void {
    if (this.isFree || this.hasFixedCost) return;
    const blockCost = (this.code[this.blockAddress] >> COST_SHIFT) & MAX_COST_CYCLES;
    this.code[this.blockAddress] += Math.min(cycleCount, MAX_COST_CYCLES - blockCost) << COST_SHIFT;
  }

  private endBlock(): void {
    // A statement with no code is still a step, and still takes its fixed cost.
    if (this.isStepPending) this.emit(Opcode.NoOperation, []);
    this.blockAddress = -1;
  }
}
