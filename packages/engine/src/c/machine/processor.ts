import { AddressSpace } from './address-space';
import { ClockTracer } from './clock-tracer';
import type { Instruction } from './instruction';
import { CYCLES_PER_US } from './opcodes';
import type { FunctionInfo, Program } from './program';
import { RuntimeFault } from './runtime-fault';

/** Keeps the budget a small integer, which JavaScript engines hold unboxed. */
export const MAX_BUDGET_CYCLES = 1 << 29;

export function convertToCycles(timeUs: number): number {
  return Math.ceil(timeUs * CYCLES_PER_US);
}

/** The state that instructions act on. */
export class Processor {
  readonly program: Program<never>;
  /** The program's registers, then the saved windows of recursive calls. Saving a window can replace the array. */
  registers: Float64Array;
  readonly space: AddressSpace;
  readonly tracer: ClockTracer;
  /** The instruction that is about to run or in progress. */
  instruction: Instruction;
  stepCount = 0;
  /** An instruction of the last step that has begun, or the trampoline. */
  lastStep: Instruction;
  usedRegisterCount: number;
  /** The stack that would be left on the real target. */
  freeStackByteCount: number;
  /** The clock is `sliceEndCycle - budgetCycles`, so that a statement only has to count the budget down. */
  sliceEndCycle = 0;
  budgetCycles = 0;
  /** The end of the current run, of which a slice is a part. */
  runEndCycle = 0;
  /** Where the work limit is reached, unless time is skipped before then. */
  workEndCycle = Infinity;
  isStepping = false;
  hasBreakpoints = false;
  breakpointLines: ReadonlySet<number> = new Set();
  /** A stop that the host has already seen, which is passed once. */
  reportedStop: Instruction | null = null;
  /** The cycle until which every native result since the last idle check stays the same; 0 after any effect. */
  stableUntilCycle = 0;
  /** The length of `registers`, which Hermes reads through a getter. */
  private registerCapacity: number;

  constructor(program: Program<never>) {
    this.program = program;
    this.registers = program.registers.slice();
    this.usedRegisterCount = this.registerCapacity = program.registers.length;
    this.space = new AddressSpace(program);
    this.tracer = new ClockTracer(this);
    this.instruction = this.lastStep = program.trampoline;
    const { stackByteLimit, ramByteCount } = program.profile;
    this.freeStackByteCount = Math.min(stackByteLimit, ramByteCount - program.globalByteCount);
  }

  getCycle(): number {
    return this.sliceEndCycle - this.budgetCycles;
  }

  getTimeUs(): number {
    return (this.sliceEndCycle - this.budgetCycles) / CYCLES_PER_US;
  }

  /** Moves the clock forward to `cycle`, unless it is already past it. */
  advanceTo(cycle: number): void {
    if (cycle > this.sliceEndCycle) {
      this.sliceEndCycle = Math.max(cycle, this.getCycle());
      this.budgetCycles = 0;
    } else {
      this.budgetCycles = Math.min(this.budgetCycles, this.sliceEndCycle - cycle);
    }
  }

  /** As `advanceTo`, for time that takes no work. */
  skipTo(cycle: number): void {
    this.workEndCycle += Math.max(0, cycle - this.getCycle());
    this.advanceTo(cycle);
  }

  /** Skips `cycleCount`, which must end before the run does. The slice keeps its budget, as far as the run allows. */
  skipWithinSlice(cycleCount: number): void {
    this.workEndCycle += cycleCount;
    this.sliceEndCycle += cycleCount;
    if (this.sliceEndCycle > this.runEndCycle) this.setSliceEnd(this.runEndCycle);
  }

  startSlice(): void {
    this.setSliceEnd(Math.min(this.runEndCycle, this.workEndCycle));
  }

  /** Makes the dispatch loop return at the first statement at or after `endCycle`. */
  setSliceEnd(endCycle: number): void {
    const cycle = this.getCycle();
    this.budgetCycles = Math.max(0, Math.min(endCycle - cycle, MAX_BUDGET_CYCLES));
    this.sliceEndCycle = cycle + this.budgetCycles;
  }

  limitStableTime(timeUs: number): void {
    const cycle = timeUs * CYCLES_PER_US;
    if (cycle < this.stableUntilCycle) this.stableUntilCycle = cycle;
  }

  /** Decides whether the debugger stops before the step `instruction`. `canRun` is false once the slice is over. */
  shouldStop(instruction: Instruction, canRun: boolean): boolean {
    if (instruction !== this.reportedStop) return this.isStepping || this.breakpointLines.has(instruction.line);
    if (canRun) this.reportedStop = null;
    return false;
  }

  checkFunctionPointer(functionPointer: number, argumentCount: number): void {
    // The first function is the startup code.
    const callee = functionPointer > 1 ? this.program.functions[functionPointer - 1] : undefined;
    if (!callee || callee.parameterCount > argumentCount) throw new RuntimeFault('runtime:badFunctionPointer');
  }

  /** Throws unless the element that an `IndexPointer` instruction designates lies in the object that it points into. */
  checkElement({ b, c, d: elementSize, e: checkedSize, f: indexOffset, g: byteOffset }: Instruction): void {
    const { registers, space } = this;
    const objectEnd = space.objectEnds[registers[b]];
    const address = registers[b] + registers[c] * elementSize + byteOffset;
    if (objectEnd && address + checkedSize <= objectEnd && space.objectEnds[address] === objectEnd) return;
    throw space.createIndexFault(registers[b], registers[c] + indexOffset, elementSize);
  }

  hasSavedWindows(): boolean {
    return this.usedRegisterCount > this.program.registers.length;
  }

  /** Saves the window of a function that is already active, then passes it the arguments and the address of `call`. */
  saveWindow({ windowStart, windowSize, parameterCount }: FunctionInfo, call: Instruction): void {
    const savedStart = this.usedRegisterCount;
    let { registers } = this;
    if (savedStart + windowSize > this.registerCapacity) registers = this.growRegisters();
    this.usedRegisterCount = savedStart + windowSize;
    registers.copyWithin(savedStart, windowStart, windowStart + windowSize);
    for (let index = 0; index < parameterCount; index++) {
      // An argument inside the window may already have been overwritten by an earlier one.
      const offset = call.argumentRegisters[index] - windowStart;
      registers[windowStart + 1 + index] =
        registers[(offset >= 0 && offset < windowSize ? savedStart : windowStart) + offset];
    }
    // The sign tells `Return` to restore the window.
    registers[windowStart] = -(call.address + 1);
  }

  restoreWindow({ windowStart, windowSize }: FunctionInfo): void {
    const savedEnd = this.usedRegisterCount;
    this.usedRegisterCount = savedEnd - windowSize;
    this.registers.copyWithin(windowStart, savedEnd - windowSize, savedEnd);
  }

  private growRegisters(): Float64Array {
    const registers = new Float64Array((this.registerCapacity *= 2));
    registers.set(this.registers);
    return (this.registers = registers);
  }
}
