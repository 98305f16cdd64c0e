import { isLibraryLine } from '../syntax';
import { AddressSpace } from './address-space';
import { ClockTracer } from './clock-tracer';
import type { Instruction } from './instruction';
import type { LoadedInstruction } from './loaded-instruction';
import { LoadedProgram } from './loaded-program';
import { CYCLES_PER_US } from './opcodes';
import type { Program } from './program';
import type { Register } from './register';
import { ValueStack } from './value-stack';

/** Keeps the budget a small integer, which JavaScript engines hold unboxed. */
export const MAX_BUDGET_CYCLES = 1 << 29;

/**
 * With no work limit, slices start this short and double. V8 thus sees the dispatch loop's exit before it optimizes the
 * loop, and does not have to discard that code at the end of the first long slice.
 */
const FIRST_SLICE_CYCLES = 2000;

export function convertToCycles(timeUs: number): number {
  return Math.ceil(timeUs * CYCLES_PER_US);
}

/** The state that instructions act on. */
export class Processor {
  readonly program: Program<never>;
  readonly code: LoadedProgram;
  readonly registers: readonly Register[];
  readonly savedValues = new ValueStack();
  readonly space: AddressSpace;
  readonly tracer: ClockTracer;
  /** The instruction that is about to run or in progress. */
  instruction: Instruction;
  stepCount = 0;
  /** An instruction of the last step that has begun, or the trampoline. */
  lastStep: Instruction;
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
  private breakpointLines: ReadonlySet<number> = new Set();
  /** By the first instruction of each run that has been entered, whether the run has a breakpoint. */
  private readonly breakpointRuns = new Map<LoadedInstruction, boolean>();
  /** A stop that was already reported to the host, which is skipped once. */
  reportedStop: Instruction | null = null;
  /** The cycle until which every native result since the last idle check stays the same; 0 after any effect. */
  stableUntilCycle = 0;

  constructor(program: Program<never>) {
    this.program = program;
    this.code = new LoadedProgram(program);
    this.registers = this.code.registers;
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
    const { sliceEndCycle } = this;
    if (cycle > sliceEndCycle) {
      this.sliceEndCycle = Math.max(cycle, sliceEndCycle - this.budgetCycles);
      this.budgetCycles = 0;
    } else if (sliceEndCycle - cycle < this.budgetCycles) {
      this.budgetCycles = sliceEndCycle - cycle;
    }
  }

  /** As `advanceTo`, for time that takes no work. */
  skipTo(cycle: number): void {
    const cycleCount = cycle - this.getCycle();
    if (cycleCount > 0) this.workEndCycle += cycleCount;
    this.advanceTo(cycle);
  }

  /** Skips `cycleCount`, which must end before the run does. The slice keeps its budget, as far as the run allows. */
  skipWithinSlice(cycleCount: number): void {
    this.workEndCycle += cycleCount;
    this.sliceEndCycle += cycleCount;
    if (this.sliceEndCycle > this.runEndCycle) this.setSliceEnd(this.runEndCycle);
  }

  startSlice(): void {
    const endCycle = this.workEndCycle < Infinity ? this.workEndCycle : 2 * this.getCycle() + FIRST_SLICE_CYCLES;
    this.setSliceEnd(endCycle < this.runEndCycle ? endCycle : this.runEndCycle);
  }

  /** Makes the dispatch loop return at the first statement at or after `endCycle`. */
  setSliceEnd(endCycle: number): void {
    const cycle = this.sliceEndCycle - this.budgetCycles;
    const cycleCount = endCycle > cycle ? endCycle - cycle : 0;
    this.budgetCycles = cycleCount < MAX_BUDGET_CYCLES ? cycleCount : MAX_BUDGET_CYCLES;
    this.sliceEndCycle = cycle + this.budgetCycles;
  }

  limitStableTime(timeUs: number): void {
    const cycle = timeUs * CYCLES_PER_US;
    if (cycle < this.stableUntilCycle) this.stableUntilCycle = cycle;
  }

  setBreakpoints(lines: Iterable<number>): void {
    this.breakpointLines = new Set(lines);
    this.hasBreakpoints = this.breakpointLines.size > 0;
    this.breakpointRuns.clear();
  }

  /** Whether the debugger may stop after `first`, within its run. */
  canStopWithinRun(first: LoadedInstruction): boolean {
    if (first.runStepCount === (first.isStep ? 1 : 0)) return false;
    if (this.isStepping) return true;
    let hasBreakpoint = this.breakpointRuns.get(first);
    if (hasBreakpoint === undefined) {
      hasBreakpoint = this.code.hasRunStepOn(first, this.breakpointLines);
      this.breakpointRuns.set(first, hasBreakpoint);
    }
    return hasBreakpoint;
  }

  /** Decides whether the debugger stops before the step `instruction`. `canRun` is false once the slice is over. */
  shouldStop(instruction: Instruction, canRun: boolean): boolean {
    if (instruction !== this.reportedStop) return this.isStepping || this.breakpointLines.has(instruction.line);
    if (canRun) this.reportedStop = null;
    return false;
  }

  isCallable(functionPointer: number, argumentCount: number): boolean {
    // The first function is the startup code.
    const callee = functionPointer > 1 ? this.program.functions[functionPointer - 1] : undefined;
    return callee !== undefined && callee.parameterCount <= argumentCount;
  }

  /** Whether the element that an `IndexPointer` instruction designates lies in the object that it points into. */
  isElementInBounds({ b, c, d: elementSize, e: checkedSize, g: byteOffset }: LoadedInstruction): boolean {
    const { objectEnds } = this.space;
    const objectEnd = objectEnds[b.value];
    const address = b.value + c.value * elementSize + byteOffset;
    return objectEnd > 0 && address + checkedSize <= objectEnd && objectEnds[address] === objectEnd;
  }

  /** Returns the current instruction or, inside library code, the program's own call that led there. */
  findUserInstruction(): Instruction {
    const { functions } = this.program;
    let { instruction } = this;
    // A recursive call hides its callers, and a library's interrupt handler has none.
    for (let depth = 0; isLibraryLine(instruction.line); depth++) {
      let index = functions.length - 1;
      while (functions[index].entry.address > instruction.address) index--;
      instruction = this.code.instructions[Math.abs(this.registers[functions[index].windowStart].value) - 1].source;
      if (depth > functions.length || instruction.line === 0) return this.lastStep;
    }
    return instruction;
  }
}
