import type { Processor } from './processor';

const MAX_SKIPPED_CHECK_COUNT = 255;

/** Passes that may differ in a row before checks become rarer. A polling loop needs two after each clock tick. */
const TOLERATED_MISS_COUNT = 3;

/**
 * Fast-forwards polling loops. A pass that ends in the state in which it began, having had no effect, repeats until one
 * of its inputs changes. The clock jumps by whole passes, so the program cannot tell that they were skipped.
 */
export class IdleDetector {
  private readonly processor: Processor;
  private readonly recordedRegisters: Float64Array;
  private recordedWords = new Int32Array(0);
  /** The `CheckIdle` instruction at which the state was recorded, or -1. */
  private recordedAddress = -1;
  private recordedCycle = 0;
  private missCount = 0;

  constructor(processor: Processor) {
    this.processor = processor;
    this.recordedRegisters = new Float64Array(processor.registers.length);
  }

  /** Runs at the end of a loop pass. Returns how many of the following checks to leave out. */
  checkPass(): number {
    const { processor } = this;
    const cycle = processor.getCycle();
    const isRepeat = this.recordState() && this.recordedAddress === processor.instruction.address;
    const stableCycleCount = Math.min(processor.stableUntilCycle - 1, processor.sliceEndCycle - 1) - cycle;
    if (isRepeat && stableCycleCount >= 0 && processor.savedRegisterCount === 0) {
      processor.budgetCycles -= stableCycleCount - (stableCycleCount % (cycle - this.recordedCycle));
      this.missCount = 0;
    } else if (++this.missCount % (TOLERATED_MISS_COUNT + 1) === 0) {
      this.recordedAddress = -1;
      return Math.min(this.missCount * 2, MAX_SKIPPED_CHECK_COUNT);
    }
    this.recordedAddress = processor.instruction.address;
    this.recordedCycle = processor.getCycle();
    processor.stableUntilCycle = Infinity;
    return 0;
  }

  /** Records the globals, the active functions' registers and the memory in use. Returns true if none has changed. */
  private recordState(): boolean {
    const { program, registers, space } = this.processor;
    const { globalRegisters, functions } = program;
    const recorded = this.recordedRegisters;
    let changeCount = 0;
    for (let index = 0, count = globalRegisters.length; index < count; index++) {
      const register = globalRegisters[index];
      if (recorded[register] === registers[register]) continue;
      recorded[register] = registers[register];
      changeCount++;
    }
    for (let index = 0, count = functions.length; index < count; index++) {
      const { windowStart, windowSize } = functions[index];
      if (registers[windowStart] === 0) continue;
      changeCount += copyChanges(registers, recorded, windowStart, windowStart + windowSize);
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
}

/** Copies the elements from `start` up to `end`, and returns how many of them differed. */
function copyChanges<Values extends Float64Array | Int32Array>(
  source: Values,
  target: Values,
  start: number,
  end: number,
): number {
  let changeCount = 0;
  for (let index = start; index < end; index++) {
    if (target[index] === source[index]) continue;
    target[index] = source[index];
    changeCount++;
  }
  return changeCount;
}
