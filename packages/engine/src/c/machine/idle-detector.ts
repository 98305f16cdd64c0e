import { MAX_BUDGET_CYCLES, type Processor } from './processor';

/** A check compares all memory in use, which can take as long as hundreds of short iterations. */
const MAX_SKIPPED_CHECK_COUNT = 4095;
const MAX_TRACE_INTERVAL = 64;

/** Iterations that may differ in a row before checks become rarer. A polling loop needs two after each clock tick. */
const TOLERATED_MISS_COUNT = 3;

/**
 * Fast-forwards polling loops. An iteration that ends in the state in which it began, having had no effect, repeats until one
 * of its inputs changes. The clock jumps by whole iterations, so the skip is not observable by the program.
 */
export class IdleDetector {
  /** How many of the following checks the dispatch loop omits. */
  skippedCheckCount = 0;
  private readonly processor: Processor;
  private readonly recordedRegisters: Float64Array;
  /** The register indexes of each function. */
  private readonly windowIndexes: readonly (readonly number[])[];
  private recordedWords = new Int32Array(0);
  /** The `CheckIdle` instruction at which the state was recorded, or -1. */
  private recordedAddress = -1;
  private recordedCycle = 0;
  private recordedStepCount = 0;
  private missCount = 0;
  /** In iterations that only read a clock. It doubles after each trace that gains nothing. */
  private traceInterval = 1;
  private untracedIterationCount = 0;

  constructor(processor: Processor) {
    this.processor = processor;
    this.recordedRegisters = new Float64Array(processor.registers.length);
    this.windowIndexes = processor.program.functions.map(({ windowStart, windowSize }) =>
      Array.from({ length: windowSize }, (_, offset) => windowStart + offset),
    );
  }

  /** Runs at the end of a loop iteration. */
  checkIteration(): void {
    const { processor } = this;
    const { tracer } = processor;
    const wasTraced = tracer.isActive;
    if (wasTraced) tracer.finishTrace(this.recordedRegisters);
    const isEffectFree = processor.stableUntilCycle > 0 && this.recordedAddress === processor.instruction.address;
    const isRepeat =
      this.recordState() &&
      isEffectFree &&
      processor.stableUntilCycle > processor.getCycle() &&
      processor.savedValues.isEmpty();
    if (wasTraced) {
      const hasGain = isRepeat && tracer.isStableBeyondTick();
      this.traceInterval = hasGain ? 1 : Math.min(2 * this.traceInterval, MAX_TRACE_INTERVAL);
      this.untracedIterationCount = 0;
    }

    // A requested interrupt has emptied the budget.
    if (isRepeat && processor.budgetCycles > 0) {
      this.skipIterations(wasTraced ? 1 : 0);
      this.missCount = 0;
      // The next iteration is the last before an input changes, so its check could skip nothing.
      if (wasTraced || !tracer.hasReadClock) this.skippedCheckCount = 1;
    } else if (++this.missCount % (TOLERATED_MISS_COUNT + 1) === 0) {
      this.recordedAddress = -1;
      this.skippedCheckCount = Math.min(this.missCount * 2, MAX_SKIPPED_CHECK_COUNT);
      return;
    }
    const isTraceable = isEffectFree && tracer.hasReadClock && !wasTraced;
    if (isTraceable && ++this.untracedIterationCount >= this.traceInterval) tracer.startTrace();
    tracer.hasReadClock = false;
    this.recordedAddress = processor.instruction.address;
    this.recordedCycle = processor.getCycle();
    this.recordedStepCount = processor.stepCount;
    processor.stableUntilCycle = Infinity;
  }

  /** Leaves `keptIterationCount` equal iterations to run within the slice. They renew the variables that hold clock readings. */
  private skipIterations(keptIterationCount: number): void {
    const { processor } = this;
    const cycle = processor.getCycle();
    const periodCycles = cycle - this.recordedCycle;
    const endCycle = Math.min(processor.stableUntilCycle, processor.runEndCycle, cycle + MAX_BUDGET_CYCLES);
    const iterationCount = Math.floor((endCycle - 1 - cycle) / periodCycles) - keptIterationCount;
    if (iterationCount <= 0) return;
    processor.stepCount += iterationCount * (processor.stepCount - this.recordedStepCount);
    processor.skipTo(cycle + iterationCount * periodCycles);
    processor.workEndCycle += keptIterationCount * periodCycles;
    processor.startSlice();
  }

  /** Records the globals, the active functions' registers and the memory in use. Returns true if none has changed. */
  private recordState(): boolean {
    const { program, registers, space } = this.processor;
    const { globalRegisters, functions } = program;
    let changeCount = this.recordRegisters(globalRegisters);
    for (let index = 0, count = functions.length; index < count; index++) {
      if (registers[functions[index].windowStart].value !== 0) {
        changeCount += this.recordRegisters(this.windowIndexes[index]);
      }
    }
    if (this.recordedWords.length < space.words.length) this.recordedWords = new Int32Array(space.words.length);
    changeCount += copyChanges(
      space.words,
      this.recordedWords,
      program.literalEndAddress >> 2,
      (space.stackTop + 3) >> 2,
    );
    changeCount += copyChanges(space.words, this.recordedWords, space.heapStart >> 2, space.heap.top >> 2);
    return changeCount === 0;
  }

  /** Records the registers at `indexes`, and returns how many of them have changed. NaN equals NaN. */
  private recordRegisters(indexes: readonly number[]): number {
    const { registers } = this.processor;
    const recorded = this.recordedRegisters;
    let changeCount = 0;
    for (let position = 0, count = indexes.length; position < count; position++) {
      const index = indexes[position];
      const { value } = registers[index];
      if (recorded[index] === value || Object.is(recorded[index], value)) continue;
      recorded[index] = value;
      changeCount++;
    }
    return changeCount;
  }
}

/** Copies the elements from `start` up to `end`, and returns how many of them differed. */
function copyChanges(source: Int32Array, target: Int32Array, start: number, end: number): number {
  let changeCount = 0;
  for (let index = start; index < end; index++) {
    if (target[index] === source[index]) continue;
    target[index] = source[index];
    changeCount++;
  }
  return changeCount;
}
