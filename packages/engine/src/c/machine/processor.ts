import { AddressSpace } from './address-space';
import { BREAKPOINT_FLAG, CYCLES_PER_US } from './opcodes';
import type { FunctionInfo, Program } from './program';
import { RuntimeFault } from './runtime-fault';

/** Keeps the budget a small integer, which JavaScript engines hold unboxed. */
const MAX_BUDGET_CYCLES = 1 << 29;

export function convertToCycles(timeUs: number): number {
  return Math.ceil(timeUs * CYCLES_PER_US);
}

/** The state that instructions act on. */
export class Processor {
  readonly program: Program<never>;
  /** A copy of the program's code, in which breakpoints are set. */
  readonly code: Int32Array;
  readonly registers: Float64Array;
  readonly space: AddressSpace;
  programCounter: number;
  stepCount = 0;
  lastStepAddress = 0;
  /** The windows of recursive calls, up to `savedRegisterCount`. */
  savedRegisters: number[] = [];
  savedRegisterCount = 0;
  /** The stack that would be left on the real target. */
  freeStackByteCount: number;
  /** The clock is `sliceEndCycle - budgetCycles`, so that a statement only has to count the budget down. */
  sliceEndCycle = 0;
  budgetCycles = 0;
  /** The end of the current run, of which a slice is a part. */
  runEndCycle = 0;
  /** Execution stops before an instruction whose word is at least this. */
  stopThreshold = BREAKPOINT_FLAG;
  /** A stop that the host has already seen, which is passed once. */
  reportedStopAddress = -1;
  /** The cycle until which every native result since the last idle check stays the same; 0 after any effect. */
  stableUntilCycle = 0;

  constructor(program: Program<never>) {
    this.program = program;
    this.code = program.code.slice();
    this.registers = program.registers.slice();
    this.space = new AddressSpace(program);
    this.programCounter = program.trampoline.address;
    const { stackByteLimit, ramByteCount } = program.profile;
    this.freeStackByteCount = Math.min(stackByteLimit, ramByteCount - program.globalByteCount);
  }

  getCycle(): number {
    return this.sliceEndCycle - this.budgetCycles;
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

  /** Makes the dispatch loop return at the first statement at or after `endCycle`. */
  setSliceEnd(endCycle: number): void {
    const cycle = this.getCycle();
    this.budgetCycles = Math.max(0, Math.min(endCycle - cycle, MAX_BUDGET_CYCLES));
    this.sliceEndCycle = cycle + this.budgetCycles;
  }

  resolveFunction(functionPointer: number): FunctionInfo {
    const info: FunctionInfo | undefined = this.program.functions[functionPointer - 1];
    // The first function is the startup code.
    if (!info || functionPointer === 1) throw new RuntimeFault('runtime:badFunctionPointer');
    return info;
  }
}
