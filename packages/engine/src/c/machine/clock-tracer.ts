import type { Instruction } from './instruction';
import { CYCLES_PER_US, MemoryAccess, Opcode } from './opcodes';
import type { Processor } from './processor';
import { isWideKind } from './scalar-kind';

/** The arguments of `NativeCall.markClockReading`. */
interface ClockReading {
  startUs: number;
  unitUs: number;
  nextTickUs: number;
}

interface RegisterUse {
  readonly register: number;
  /** The other fields are valid only in the trace of this number. */
  traceNumber: number;
  /** Whether the iteration read the register before it wrote it. */
  isInput: boolean;
  /** Set while the register counts up with a clock. */
  reading: ClockReading | null;
}

const MAX_TRACED_INSTRUCTION_COUNT = 2000;
/** Signed and unsigned 32-bit values both wrap around only at multiples of this. */
const WRAP_INTERVAL = 2 ** 31;

/** Returns how much `value` can grow and stay below the next multiple of `interval`. */
function getHeadroom(value: number, interval: number): number {
  return (Math.floor(value / interval) + 1) * interval - 1 - value;
}

/**
 * Follows clock readings through one loop iteration, to find how long later iterations take the same path. In
 * `micros() - start >= interval` that is until the deadline, though the reading differs on every iteration. Any use other
 * than an offset, a division or a comparison holds only until the clock's next tick.
 */
export class ClockTracer {
  isActive = false;
  hasReadClock = false;
  private readonly processor: Processor;
  /** By register. */
  private readonly uses: readonly RegisterUse[];
  /** The registers that have held a reading in this trace. */
  private clockUses: RegisterUse[] = [];
  private traceNumber = 0;
  private instructionCount = 0;
  private lastNextTickUs = 0;

  constructor(processor: Processor) {
    this.processor = processor;
    this.uses = processor.registers.map((_, register) => ({ register, traceNumber: 0, isInput: false, reading: null }));
  }

  startTrace(): void {
    this.isActive = true;
    this.instructionCount = 0;
    this.traceNumber++;
    this.clockUses = [];
  }

  /** Copies to `recordedRegisters` the readings that the next iteration does not use, so that they count as unchanged. */
  finishTrace(recordedRegisters: Float64Array): void {
    this.isActive = false;
    this.clockUses.forEach(({ register, isInput, reading }) => {
      if (!reading) return;
      if (isInput) this.requireConstant(register);
      else recordedRegisters[register] = this.processor.registers[register].value;
    });
  }

  isStableBeyondTick(): boolean {
    return this.processor.stableUntilCycle > this.lastNextTickUs * CYCLES_PER_US;
  }

  recordReading(register: number, startUs: number, unitUs: number, nextTickUs: number): void {
    this.hasReadClock = true;
    this.lastNextTickUs = nextTickUs;
    if (this.isActive) this.writeRegister(register, { startUs, unitUs, nextTickUs });
    else this.processor.limitStableTime(nextTickUs);
  }

  /** Call before `instruction` executes. Returns false if the trace has ended because the iteration cannot be skipped. */
  traceInstruction(instruction: Instruction): boolean {
    const { processor } = this;
    const isTooLong = ++this.instructionCount > MAX_TRACED_INSTRUCTION_COUNT;
    if (isTooLong || processor.stableUntilCycle === 0 || !processor.savedValues.isEmpty()) this.abortTrace();
    else this.traceOperands(instruction);
    return this.isActive;
  }

  private abortTrace(): void {
    this.isActive = false;
    this.processor.stableUntilCycle = 0;
  }

  private traceOperands(instruction: Instruction): void {
    const { opcode, a, b, c } = instruction;
    switch (opcode) {
      case Opcode.Move:
      case Opcode.WrapInt32:
      case Opcode.WrapUint32:
        return this.writeRegister(a, this.readRegister(b));
      case Opcode.AddInt32:
      case Opcode.AddUint32:
      case Opcode.SubtractInt32:
      case Opcode.SubtractUint32:
        this.requireConstant(c);
        return this.writeRegister(a, this.readRegister(b));
      case Opcode.DivideUint32:
      case Opcode.RemainderUint32:
        return this.traceDivision(instruction);
      case Opcode.JumpIfZero:
      case Opcode.JumpIfNotZero:
        return this.traceComparison(a, 0);
      case Opcode.JumpIfAnyBit:
      case Opcode.JumpIfNoBit:
        this.requireConstant(a);
        return this.requireConstant(b);
      case Opcode.JumpTable:
      case Opcode.CheckFunction:
        return this.requireConstant(a);
      case Opcode.AccessMemory:
      case Opcode.Dereference:
        return this.traceAccess(instruction);
      case Opcode.IndexArray:
      case Opcode.IndexPointer:
        this.requireConstant(c);
        return this.traceAccess(instruction);
      case Opcode.Call:
        return this.traceCall(instruction);
      case Opcode.CallNative:
        return this.traceNativeCall(instruction.d);
      case Opcode.Return:
        return this.traceReturn(instruction);
      case Opcode.Jump:
      case Opcode.RepeatCountedLoop:
      case Opcode.NoOperation:
      case Opcode.CheckIdle:
        return;
    }
    if (opcode >= Opcode.JumpIfEqual && opcode <= Opcode.JumpIfNotLessOrEqual) {
      const [counter, bound] = this.readRegister(a) ? [a, b] : [b, a];
      this.requireConstant(bound);
      return this.traceComparison(counter, this.processor.registers[bound].value);
    }
    // What is left is arithmetic, or a 64-bit or block instruction.
    if (opcode > Opcode.XorUint32 || opcode === Opcode.NarrowWide) return this.abortTrace();
    this.requireConstant(b);
    this.requireConstant(c);
    this.writeRegister(a, null);
  }

  private traceDivision({ opcode, a, b, c }: Instruction): void {
    const { registers } = this.processor;
    this.requireConstant(c);
    this.limitGrowth(b, getHeadroom(registers[b].value, registers[c].value));
    this.writeRegister(a, opcode === Opcode.RemainderUint32 ? this.readRegister(b) : null);
  }

  private traceComparison(register: number, bound: number): void {
    const value = this.processor.registers[register].value;
    this.limitGrowth(register, value > bound ? Infinity : bound - value - 1);
  }

  private traceAccess({ access, a, b }: Instruction): void {
    this.requireConstant(b);
    if (access === MemoryAccess.None) return;
    if (access <= MemoryAccess.LoadFloat64) this.writeRegister(a, null);
    else if (access >= MemoryAccess.Store8 && access <= MemoryAccess.Add16) this.requireConstant(a);
    else this.abortTrace();
  }

  private traceCall({ b, argumentRegisters }: Instruction): void {
    const { program, registers } = this.processor;
    const { windowStart, parameterCount } = program.functions[registers[b].value - 1];
    for (let index = 0; index < parameterCount; index++) {
      this.writeRegister(windowStart + 1 + index, this.readRegister(argumentRegisters[index]));
    }
    this.requireConstant(b);
  }

  private traceReturn({ a, b }: Instruction): void {
    const { code, registers } = this.processor;
    const call = code.instructions[registers[b].value - 1].source;
    this.writeRegister(call.a, this.readRegister(a));
  }

  private traceNativeCall(siteIndex: number): void {
    const { argumentRegisters, resultRegister, resultKind } = this.processor.program.nativeCallSites[siteIndex];
    argumentRegisters.forEach((register) => this.requireConstant(register));
    if (resultKind === null) return;
    if (isWideKind(resultKind)) this.abortTrace();
    else this.writeRegister(resultRegister, null);
  }

  private readRegister(register: number): ClockReading | null {
    const use = this.uses[register];
    if (use.traceNumber === this.traceNumber) return use.reading;
    use.traceNumber = this.traceNumber;
    use.isInput = true;
    return (use.reading = null);
  }

  private writeRegister(register: number, reading: ClockReading | null): void {
    const use = this.uses[register];
    use.isInput &&= use.traceNumber === this.traceNumber;
    use.traceNumber = this.traceNumber;
    use.reading = reading;
    if (reading) this.clockUses.push(use);
  }

  private requireConstant(register: number): void {
    if (this.readRegister(register)) this.limitGrowth(register, 0);
  }

  /** Ends the stable time before a reading in `register` wraps around or has grown by more than `headroom`. */
  private limitGrowth(register: number, headroom: number): void {
    const reading = this.readRegister(register);
    if (!reading) return;
    const unitCount = Math.min(headroom, getHeadroom(this.processor.registers[register].value, WRAP_INTERVAL)) + 1;
    this.processor.limitStableTime(Math.max(reading.nextTickUs, reading.startUs + unitCount * reading.unitUs));
  }
}
