import { extractBits, insertBits } from './bit-field';
import type { IdleDetector } from './idle-detector';
import type { Instruction } from './instruction';
import { createInstructionFault } from './instruction-fault';
import type { ArgumentMove, LoadedInstruction } from './loaded-instruction';
import type { NativeInvoker } from './native-invoker';
import type { MemoryAccess, Opcode } from './opcodes';
import { MAX_BUDGET_CYCLES, type Processor } from './processor';
import type { Register } from './register';
import { computeWide, loadWide, storeWide, WIDE_OPERATORS, writeWide } from './wide-integer';

/** `restart` asks for another call, because the tracer has started or stopped, or the memory has been replaced. */
type DispatchExit = 'sliceEnd' | 'stop' | 'suspended' | 'idle' | 'returned' | 'finished' | 'restart';

/** Stores the state that the loop keeps in locals. */
function storeState(
  processor: Processor,
  instruction: LoadedInstruction,
  budgetCycles: number,
  stepCount: number,
  lastStep: Instruction | null,
): void {
  processor.instruction = instruction.source;
  processor.budgetCycles = budgetCycles;
  processor.stepCount += stepCount;
  if (stepCount > 0 && lastStep) processor.lastStep = lastStep;
}

/**
 * Executes instructions until the slice ends or one needs the host, and leaves the processor at that instruction.
 * `isInHostCall` is true under an interrupt or a callback. A function can then be suspended in the middle of an
 * expression, so a call that enters it again saves its whole window.
 *
 * The outer loop charges a run (see `runs.ts`), and the inner loop executes it. Under the tracer, and where the slice
 * ends or the debugger stops within the run, it substitutes a run of one instruction. `break run` raises a fault.
 *
 * Hermes has no JIT and builds a jump table only from literal labels, so the labels are literals checked by `satisfies`,
 * and the state lives in locals. A `try` block in this function would make it copy a local at each use.
 *
 * An uninitialized index can be a fraction, for which a typed array yields `undefined`, so a load ends in arithmetic.
 */
export function executeInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
  isInHostCall: boolean,
): DispatchExit {
  const { program, code, savedValues, space, tracer } = processor;
  const { instructions } = code;
  const { fround, imul } = Math;
  const { bytes, signedBytes, halfWords, view, objectEnds } = space;
  const isTracing = tracer.isActive;
  const checkedBudgetCycles = isTracing || processor.isStepping || processor.hasBreakpoints ? MAX_BUDGET_CYCLES : 0;
  let instruction = instructions[processor.instruction.address];
  // The steps that `processor` lacks, and the run that began the last of them.
  let stepCount = 0;
  let lastRun = instruction;
  let budgetCycles = processor.budgetCycles | 0;

  runs: for (;;) {
    budgetCycles -= instruction.runCycles;
    if (budgetCycles <= checkedBudgetCycles) {
      budgetCycles += instruction.runCycles;
      if (isTracing && !tracer.traceInstruction(instruction.source)) {
        storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
        return 'restart';
      }
      if (instruction.isStep && processor.shouldStop(instruction.source, budgetCycles > 0)) {
        storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
        return 'stop';
      }
      if (budgetCycles <= 0 && instruction.costCycles > 0) {
        storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
        return 'sliceEnd';
      }
      if (isTracing || budgetCycles <= instruction.runCycles || processor.canStopWithinRun(instruction)) {
        instruction = instruction.isolated ?? code.isolateInstruction(instruction);
      }
      budgetCycles -= instruction.runCycles;
    }
    const { runStepCount } = instruction;
    stepCount += runStepCount;
    if (runStepCount > 0) lastRun = instruction;

    run: for (; ; instruction = instruction.next) {
      // Hermes 0.12 would copy a local that only one case declares on every iteration.
      let address: number, base: number, index: number, count: number, limit: number, divisor: number, value: number;
      let register: Register, move: ArgumentMove | null;
      switch (instruction.opcode) {
        case 0 satisfies Opcode.Move:
          instruction.a.value = instruction.b.value;
          continue;
        case 1 satisfies Opcode.WrapInt8:
          instruction.a.value = (instruction.b.value << 24) >> 24;
          continue;
        case 2 satisfies Opcode.WrapUint8:
          instruction.a.value = instruction.b.value & 0xff;
          continue;
        case 3 satisfies Opcode.WrapInt16:
          instruction.a.value = (instruction.b.value << 16) >> 16;
          continue;
        case 4 satisfies Opcode.WrapUint16:
          instruction.a.value = instruction.b.value & 0xffff;
          continue;
        case 5 satisfies Opcode.WrapInt32:
          instruction.a.value = instruction.b.value | 0;
          continue;
        case 6 satisfies Opcode.WrapUint32:
          instruction.a.value = instruction.b.value >>> 0;
          continue;
        case 7 satisfies Opcode.RoundFloat32:
          instruction.a.value = fround(instruction.b.value);
          continue;
        case 8 satisfies Opcode.NarrowWide:
          instruction.a.value = ((instruction.b.value | 0) + instruction.b.successor.value) | 0;
          continue;

        case 9 satisfies Opcode.AddUint8:
          instruction.a.value = (instruction.b.value + instruction.c.value) & 0xff;
          continue;
        case 10 satisfies Opcode.AddInt16:
          instruction.a.value = ((instruction.b.value + instruction.c.value) << 16) >> 16;
          continue;
        case 11 satisfies Opcode.AddUint16:
          instruction.a.value = (instruction.b.value + instruction.c.value) & 0xffff;
          continue;
        case 12 satisfies Opcode.AddInt32:
          instruction.a.value = (instruction.b.value + instruction.c.value) | 0;
          continue;
        case 13 satisfies Opcode.AddUint32:
          instruction.a.value = (instruction.b.value + instruction.c.value) >>> 0;
          continue;
        case 14 satisfies Opcode.AddFloat32:
          instruction.a.value = fround(instruction.b.value + instruction.c.value);
          continue;
        case 15 satisfies Opcode.AddFloat64:
          instruction.a.value = instruction.b.value + instruction.c.value;
          continue;
        case 16 satisfies Opcode.SubtractUint8:
          instruction.a.value = (instruction.b.value - instruction.c.value) & 0xff;
          continue;
        case 17 satisfies Opcode.SubtractInt16:
          instruction.a.value = ((instruction.b.value - instruction.c.value) << 16) >> 16;
          continue;
        case 18 satisfies Opcode.SubtractUint16:
          instruction.a.value = (instruction.b.value - instruction.c.value) & 0xffff;
          continue;
        case 19 satisfies Opcode.SubtractInt32:
          instruction.a.value = (instruction.b.value - instruction.c.value) | 0;
          continue;
        case 20 satisfies Opcode.SubtractUint32:
          instruction.a.value = (instruction.b.value - instruction.c.value) >>> 0;
          continue;
        case 21 satisfies Opcode.SubtractFloat32:
          instruction.a.value = fround(instruction.b.value - instruction.c.value);
          continue;
        case 22 satisfies Opcode.SubtractFloat64:
          instruction.a.value = instruction.b.value - instruction.c.value;
          continue;
        case 23 satisfies Opcode.MultiplyUint8:
          instruction.a.value = (instruction.b.value * instruction.c.value) & 0xff;
          continue;
        case 24 satisfies Opcode.MultiplyInt16:
          instruction.a.value = ((instruction.b.value * instruction.c.value) << 16) >> 16;
          continue;
        case 25 satisfies Opcode.MultiplyUint16:
          instruction.a.value = (instruction.b.value * instruction.c.value) & 0xffff;
          continue;
        case 26 satisfies Opcode.MultiplyInt32:
          instruction.a.value = imul(instruction.b.value, instruction.c.value);
          continue;
        case 27 satisfies Opcode.MultiplyUint32:
          instruction.a.value = imul(instruction.b.value, instruction.c.value) >>> 0;
          continue;
        case 28 satisfies Opcode.MultiplyFloat32:
          instruction.a.value = fround(instruction.b.value * instruction.c.value);
          continue;
        case 29 satisfies Opcode.MultiplyFloat64:
          instruction.a.value = instruction.b.value * instruction.c.value;
          continue;
        case 30 satisfies Opcode.DivideInt16:
          divisor = instruction.c.value;
          if (divisor === 0) break run;
          instruction.a.value = ((instruction.b.value / divisor) << 16) >> 16;
          continue;
        case 31 satisfies Opcode.DivideInt32:
          divisor = instruction.c.value;
          if (divisor === 0) break run;
          instruction.a.value = (instruction.b.value / divisor) | 0;
          continue;
        case 32 satisfies Opcode.DivideUint32:
          divisor = instruction.c.value;
          if (divisor === 0) break run;
          instruction.a.value = (instruction.b.value / divisor) >>> 0;
          continue;
        case 33 satisfies Opcode.DivideFloat32:
          instruction.a.value = fround(instruction.b.value / instruction.c.value);
          continue;
        case 34 satisfies Opcode.DivideFloat64:
          instruction.a.value = instruction.b.value / instruction.c.value;
          continue;
        case 35 satisfies Opcode.RemainderInt32:
          divisor = instruction.c.value;
          if (divisor === 0) break run;
          instruction.a.value = ((instruction.b.value | 0) % (divisor | 0)) | 0;
          continue;
        case 36 satisfies Opcode.RemainderUint32:
          divisor = instruction.c.value;
          if (divisor === 0) break run;
          instruction.a.value = ((instruction.b.value >>> 0) % (divisor >>> 0)) >>> 0;
          continue;
        case 37 satisfies Opcode.ShiftLeftUint8:
          count = instruction.c.value & 0xff;
          instruction.a.value = count > 31 ? 0 : (instruction.b.value << count) & 0xff;
          continue;
        case 38 satisfies Opcode.ShiftLeftInt16:
          count = instruction.c.value & 0xff;
          instruction.a.value = count > 31 ? 0 : ((instruction.b.value << count) << 16) >> 16;
          continue;
        case 39 satisfies Opcode.ShiftLeftUint16:
          count = instruction.c.value & 0xff;
          instruction.a.value = count > 31 ? 0 : (instruction.b.value << count) & 0xffff;
          continue;
        case 40 satisfies Opcode.ShiftLeftInt32:
          count = instruction.c.value & 0xff;
          instruction.a.value = count > 31 ? 0 : instruction.b.value << count;
          continue;
        case 41 satisfies Opcode.ShiftLeftUint32:
          count = instruction.c.value & 0xff;
          instruction.a.value = count > 31 ? 0 : (instruction.b.value << count) >>> 0;
          continue;
        case 42 satisfies Opcode.ShiftRightInt32:
          count = instruction.c.value & 0xff;
          instruction.a.value = instruction.b.value >> (count > 31 ? 31 : count);
          continue;
        case 43 satisfies Opcode.ShiftRightUint32:
          count = instruction.c.value & 0xff;
          instruction.a.value = count > 31 ? 0 : instruction.b.value >>> count;
          continue;
        case 44 satisfies Opcode.AndInt32:
          instruction.a.value = instruction.b.value & instruction.c.value;
          continue;
        case 45 satisfies Opcode.AndUint32:
          instruction.a.value = (instruction.b.value & instruction.c.value) >>> 0;
          continue;
        case 46 satisfies Opcode.OrUint8:
          instruction.a.value = (instruction.b.value | instruction.c.value) & 0xff;
          continue;
        case 47 satisfies Opcode.OrInt32:
          instruction.a.value = instruction.b.value | instruction.c.value;
          continue;
        case 48 satisfies Opcode.OrUint32:
          instruction.a.value = (instruction.b.value | instruction.c.value) >>> 0;
          continue;
        case 49 satisfies Opcode.XorUint8:
          instruction.a.value = (instruction.b.value ^ instruction.c.value) & 0xff;
          continue;
        case 50 satisfies Opcode.XorInt32:
          instruction.a.value = instruction.b.value ^ instruction.c.value;
          continue;
        case 51 satisfies Opcode.XorUint32:
          instruction.a.value = (instruction.b.value ^ instruction.c.value) >>> 0;
          continue;
        case 52 satisfies Opcode.CompareWide:
          instruction.a.value =
            instruction.b.value - instruction.c.value || instruction.b.successor.value - instruction.c.successor.value;
          continue;
        case 53 satisfies Opcode.ComputeWide:
          if (instruction.c.value === 0 && '/%'.includes(WIDE_OPERATORS[instruction.d])) break run;
          writeWide(
            instruction.a,
            computeWide(WIDE_OPERATORS[instruction.d], instruction.b, instruction.c),
            instruction.e === 1,
          );
          continue;
        case 54 satisfies Opcode.Widen:
          writeWide(instruction.a, instruction.b.value, instruction.d === 1);
          continue;

        case 55 satisfies Opcode.Jump:
          instruction = instruction.jumpTarget;
          continue runs;
        case 56 satisfies Opcode.JumpIfZero:
          instruction = instruction.a.value === 0 ? instruction.jumpTarget : instruction.next;
          continue runs;
        case 57 satisfies Opcode.JumpIfNotZero:
          instruction = instruction.a.value !== 0 ? instruction.jumpTarget : instruction.next;
          continue runs;
        case 58 satisfies Opcode.JumpIfEqual:
          instruction = instruction.a.value === instruction.b.value ? instruction.jumpTarget : instruction.next;
          continue runs;
        case 59 satisfies Opcode.JumpIfNotEqual:
          instruction = instruction.a.value !== instruction.b.value ? instruction.jumpTarget : instruction.next;
          continue runs;
        case 60 satisfies Opcode.JumpIfLess:
          instruction = instruction.a.value < instruction.b.value ? instruction.jumpTarget : instruction.next;
          continue runs;
        case 61 satisfies Opcode.JumpIfNotLess:
          instruction = instruction.a.value < instruction.b.value ? instruction.next : instruction.jumpTarget;
          continue runs;
        case 62 satisfies Opcode.JumpIfLessOrEqual:
          instruction = instruction.a.value <= instruction.b.value ? instruction.jumpTarget : instruction.next;
          continue runs;
        case 63 satisfies Opcode.JumpIfNotLessOrEqual:
          instruction = instruction.a.value <= instruction.b.value ? instruction.next : instruction.jumpTarget;
          continue runs;
        case 64 satisfies Opcode.JumpIfAnyBit:
          instruction = instruction.a.value & instruction.b.value ? instruction.jumpTarget : instruction.next;
          continue runs;
        case 65 satisfies Opcode.JumpIfNoBit:
          instruction = instruction.a.value & instruction.b.value ? instruction.next : instruction.jumpTarget;
          continue runs;
        case 66 satisfies Opcode.JumpTable:
          index = instruction.a.value - instruction.d;
          if (index >= 0 && index < instruction.e) {
            instruction = instructions[instruction.source.address + 1 + (index | 0)];
          }
          instruction = instruction.jumpTarget;
          continue runs;
        case 67 satisfies Opcode.RepeatCountedLoop:
          register = instruction.a;
          count = register.value + instruction.d;
          limit = instruction.b.value - instruction.c.value + instruction.f;
          if (instruction.d > 0 ? count > limit || limit > instruction.e : count < limit || limit < instruction.e) {
            continue;
          }
          register.value = count;
          instruction = count === limit ? instruction.exitTarget : instruction.jumpTarget;
          continue runs;

        case 68 satisfies Opcode.AccessMemory:
          address = (instruction.b.value | 0) + instruction.g;
          break;
        case 69 satisfies Opcode.Dereference:
          base = instruction.b.value | 0;
          address = base + instruction.g;
          if (base + instruction.d <= objectEnds[base]) break;
          break run;
        case 70 satisfies Opcode.IndexArray:
          index = instruction.c.value;
          address = (instruction.b.value + index * instruction.d + instruction.g) | 0;
          if (index >= instruction.e && index < instruction.f) break;
          break run;
        case 71 satisfies Opcode.IndexPointer:
          base = instruction.b.value;
          address = base + instruction.c.value * instruction.d + instruction.g;
          if (
            !(address + instruction.e <= objectEnds[base] && address >= base) &&
            !processor.isElementInBounds(instruction)
          ) {
            break run;
          }
          address |= 0;
          break;

        case 72 satisfies Opcode.CheckWritable:
          if (instruction.a.value < program.literalEndAddress) break run;
          continue;
        case 73 satisfies Opcode.CopyBytes:
          space.copyBytes(instruction.a.value, instruction.b.value, instruction.d);
          continue;
        case 74 satisfies Opcode.ClearBytes:
          space.clearBytes(instruction.a.value, instruction.d);
          continue;

        case 75 satisfies Opcode.Call:
          instruction = instruction.b.value === instruction.g ? instruction.jumpTarget : code.resolveCall(instruction);
          continue runs;
        case 76 satisfies Opcode.CheckFunction:
          if (processor.isCallable(instruction.a.value, instruction.d)) continue;
          break run;
        case 77 satisfies Opcode.CallNative:
          // This is `storeState`, without the cost of a call.
          processor.instruction = instruction.source;
          processor.budgetCycles = budgetCycles;
          if (stepCount > 0) {
            processor.lastStep = lastRun.runLastStep ?? processor.lastStep;
            processor.stepCount += stepCount;
            stepCount = 0;
          }
          if (!invoker.invoke(instruction.d)) return 'suspended';
          budgetCycles = processor.budgetCycles | 0;
          instruction = instruction.next;
          if (bytes === space.bytes) continue runs;
          storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
          return 'restart';
        case 78 satisfies Opcode.Return:
          value = instruction.a.value;
          register = instruction.b;
          address = register.value;
          processor.freeStackByteCount += instruction.d;
          if (instruction.e > 0) space.popFrame(instruction.e);
          if (address > 0) {
            register.value = 0;
            instruction = instructions[address - 1];
          } else {
            instruction = instructions[-address - 1];
            savedValues.popRegisters(
              (!isInHostCall && instruction.savedRegisters) || code.getSavedRegisters(instruction, isInHostCall),
            );
          }
          instruction.a.value = value;
          instruction = instruction.exitTarget;
          continue runs;

        case 79 satisfies Opcode.NoOperation:
          continue;
        case 80 satisfies Opcode.CheckIdle:
          if (--idleDetector.skippedCheckCount < 0) {
            storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
            stepCount = 0;
            idleDetector.checkIteration();
            budgetCycles = processor.budgetCycles | 0;
          }
          instruction = instruction.next;
          if (tracer.isActive === isTracing) continue runs;
          storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
          return 'restart';
        case 81 satisfies Opcode.Idle:
          storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
          return 'idle';
        case 82 satisfies Opcode.ResumeHost:
          storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
          return 'returned';
        case 83 satisfies Opcode.Finish:
          storeState(processor, instruction, budgetCycles, stepCount, lastRun.runLastStep);
          return 'finished';

        case 84 satisfies Opcode.CallKnown:
          if ((processor.freeStackByteCount -= instruction.e) < 0) break run;
          register = instruction.b;
          if (register.value === 0) {
            register.value = instruction.g;
          } else {
            savedValues.pushRegisters(
              (!isInHostCall && instruction.savedRegisters) || code.getSavedRegisters(instruction, isInHostCall),
            );
            // The sign makes `Return` restore them.
            register.value = -instruction.g;
          }
          for (move = instruction.argumentMoves; move !== null; move = move.nextMove) {
            move.parameter.value = move.argument.value;
          }
          if (instruction.f === 0) continue;
          if (space.stackTop + instruction.f > space.heapStart) break run;
          instruction.c.value = space.pushFrame(program.functions[instruction.d]);
          continue;
        case 85 satisfies Opcode.RepeatUpToConstant:
          register = instruction.a;
          count = register.value + instruction.d;
          limit = instruction.f;
          if (count > limit) continue;
          register.value = count;
          instruction = count < limit ? instruction.jumpTarget : instruction.exitTarget;
          continue runs;
        case 86 satisfies Opcode.AddImmediateInt16:
          instruction.a.value = ((instruction.b.value + instruction.d) << 16) >> 16;
          continue;
        case 87 satisfies Opcode.SubtractImmediateInt16:
          instruction.a.value = ((instruction.b.value - instruction.d) << 16) >> 16;
          continue;
        case 88 satisfies Opcode.RemainderImmediateInt32:
          instruction.a.value = ((instruction.b.value | 0) % instruction.d) | 0;
          continue;
        case 89 satisfies Opcode.ShiftRightImmediateInt32:
          instruction.a.value = instruction.b.value >> instruction.d;
          continue;
        case 90 satisfies Opcode.AndImmediateInt32:
          instruction.a.value = instruction.b.value & instruction.d;
          continue;

        case 91 satisfies Opcode.LoadUint8:
          instruction.a.value = bytes[instruction.b.value + instruction.g] | 0;
          continue;
        case 92 satisfies Opcode.LoadInt16:
          address = instruction.b.value + instruction.g;
          instruction.a.value =
            address & 1 ? bytes[address] + signedBytes[address + 1] * 0x100 : halfWords[address >> 1] | 0;
          continue;
        case 93 satisfies Opcode.LoadUint16:
          address = instruction.b.value + instruction.g;
          instruction.a.value =
            address & 1 ? bytes[address] + bytes[address + 1] * 0x100 : halfWords[address >> 1] & 0xffff;
          continue;
        case 94 satisfies Opcode.Store8:
          bytes[instruction.b.value + instruction.g] = instruction.a.value;
          continue;
        case 95 satisfies Opcode.Store16:
          address = instruction.b.value + instruction.g;
          if (address & 1) view.setInt16(address, instruction.a.value, true);
          else halfWords[address >> 1] = instruction.a.value;
          continue;
        case 96 satisfies Opcode.LoadFieldInt16:
          base = instruction.b.value;
          if (!(base + instruction.d <= objectEnds[base])) {
            break run;
          }
          address = base + instruction.g;
          instruction.a.value =
            address & 1 ? bytes[address] + signedBytes[address + 1] * 0x100 : halfWords[address >> 1] | 0;
          continue;
        case 97 satisfies Opcode.LoadFieldUint16:
          base = instruction.b.value;
          if (!(base + instruction.d <= objectEnds[base])) {
            break run;
          }
          address = base + instruction.g;
          instruction.a.value =
            address & 1 ? bytes[address] + bytes[address + 1] * 0x100 : halfWords[address >> 1] & 0xffff;
          continue;

        case 98 satisfies Opcode.GetArrayElementAddress:
          index = instruction.c.value;
          if (index < instruction.e || index >= instruction.f) break run;
          instruction.a.value = instruction.b.value + index * instruction.d + instruction.g;
          continue;
        case 99 satisfies Opcode.LoadArrayUint8:
          index = instruction.c.value;
          if (index < instruction.e || index >= instruction.f) break run;
          instruction.a.value = bytes[instruction.b.value + index + instruction.g] | 0;
          continue;
        case 100 satisfies Opcode.LoadPointerUint8:
          base = instruction.b.value;
          address = base + instruction.c.value + instruction.g;
          if (!(address < objectEnds[base] && address >= base) && !processor.isElementInBounds(instruction)) break run;
          instruction.a.value = bytes[address] | 0;
          continue;
        case 101 satisfies Opcode.StoreArray8:
          index = instruction.c.value;
          if (index < instruction.e || index >= instruction.f) break run;
          bytes[instruction.b.value + index + instruction.g] = instruction.a.value;
          continue;
        case 102 satisfies Opcode.StorePointer8:
          base = instruction.b.value;
          address = base + instruction.c.value + instruction.g;
          if (!(address < objectEnds[base] && address >= base) && !processor.isElementInBounds(instruction)) break run;
          bytes[address] = instruction.a.value;
          continue;
        case 103 satisfies Opcode.LoadArrayInt16:
          index = instruction.c.value;
          if (index < instruction.e || index >= instruction.f) break run;
          address = instruction.b.value + index * 2 + instruction.g;
          instruction.a.value =
            address & 1 ? bytes[address] + signedBytes[address + 1] * 0x100 : halfWords[address >> 1] | 0;
          continue;
        case 104 satisfies Opcode.LoadPointerInt16:
          base = instruction.b.value;
          address = base + instruction.c.value * 2 + instruction.g;
          if (!(address + 1 < objectEnds[base] && address >= base) && !processor.isElementInBounds(instruction)) {
            break run;
          }
          instruction.a.value =
            address & 1 ? bytes[address] + signedBytes[address + 1] * 0x100 : halfWords[address >> 1] | 0;
          continue;
        case 105 satisfies Opcode.StoreArray16:
          index = instruction.c.value;
          if (index < instruction.e || index >= instruction.f) break run;
          address = instruction.b.value + index * 2 + instruction.g;
          if (address & 1) view.setInt16(address, instruction.a.value, true);
          else halfWords[address >> 1] = instruction.a.value;
          continue;
        case 106 satisfies Opcode.StorePointer16:
          base = instruction.b.value;
          address = base + instruction.c.value * 2 + instruction.g;
          if (!(address + 1 < objectEnds[base] && address >= base) && !processor.isElementInBounds(instruction)) {
            break run;
          }
          if (address & 1) view.setInt16(address, instruction.a.value, true);
          else halfWords[address >> 1] = instruction.a.value;
          continue;
        case 107 satisfies Opcode.LoadStaticUint8:
          index = instruction.c.value;
          if (index < 0 || index >= instruction.f) break run;
          instruction.a.value = bytes[instruction.g + index] | 0;
          continue;
        case 108 satisfies Opcode.StoreStatic8:
          index = instruction.c.value;
          if (index < 0 || index >= instruction.f) break run;
          bytes[instruction.g + index] = instruction.a.value;
          continue;
        case 109 satisfies Opcode.LoadStaticInt16:
          index = instruction.c.value;
          if (index < 0 || index >= instruction.f) break run;
          instruction.a.value = halfWords[instruction.g + index] | 0;
          continue;
        case 110 satisfies Opcode.StoreStatic16:
          index = instruction.c.value;
          if (index < 0 || index >= instruction.f) break run;
          halfWords[instruction.g + index] = instruction.a.value;
          continue;
        case 111 satisfies Opcode.LoadStaticInt8:
          index = instruction.c.value;
          if (index < 0 || index >= instruction.f) break run;
          instruction.a.value = signedBytes[instruction.g + index] | 0;
          continue;
        case 112 satisfies Opcode.LoadArrayInt8:
          index = instruction.c.value;
          if (index < instruction.e || index >= instruction.f) break run;
          instruction.a.value = signedBytes[instruction.b.value + index + instruction.g] | 0;
          continue;
        case 113 satisfies Opcode.LoadPointerInt8:
          base = instruction.b.value;
          address = base + instruction.c.value + instruction.g;
          if (!(address < objectEnds[base] && address >= base) && !processor.isElementInBounds(instruction)) break run;
          instruction.a.value = signedBytes[address] | 0;
          continue;
        case 114 satisfies Opcode.ChargeAndJump:
          budgetCycles -= instruction.d;
          stepCount += instruction.e;
          instruction = instruction.jumpTarget;
          continue runs;
        default:
          throw new TypeError(`Expected an opcode, received ${instruction.opcode}`);
      }

      switch (instruction.access) {
        case 0 satisfies MemoryAccess.None:
          break;
        case 1 satisfies MemoryAccess.GetAddress:
          instruction.a.value = address;
          break;
        case 2 satisfies MemoryAccess.LoadInt8:
          instruction.a.value = signedBytes[address] | 0;
          break;
        case 3 satisfies MemoryAccess.LoadUint8:
          instruction.a.value = bytes[address] | 0;
          break;
        case 4 satisfies MemoryAccess.LoadInt16:
          instruction.a.value = bytes[address] + signedBytes[address + 1] * 0x100;
          break;
        case 5 satisfies MemoryAccess.LoadUint16:
          instruction.a.value = bytes[address] + bytes[address + 1] * 0x100;
          break;
        case 6 satisfies MemoryAccess.LoadInt32:
          instruction.a.value = view.getInt32(address, true);
          break;
        case 7 satisfies MemoryAccess.LoadUint32:
          instruction.a.value = view.getUint32(address, true);
          break;
        case 8 satisfies MemoryAccess.LoadFloat32:
          instruction.a.value = view.getFloat32(address, true);
          break;
        case 9 satisfies MemoryAccess.LoadFloat64:
          instruction.a.value = view.getFloat64(address, true);
          break;
        case 10 satisfies MemoryAccess.LoadInt64:
          writeWide(instruction.a, loadWide(view, address), true);
          break;
        case 11 satisfies MemoryAccess.LoadUint64:
          writeWide(instruction.a, loadWide(view, address), false);
          break;
        case 12 satisfies MemoryAccess.Store8:
          bytes[address] = instruction.a.value;
          break;
        case 13 satisfies MemoryAccess.Store16:
          if (address & 1) view.setInt16(address, instruction.a.value, true);
          else halfWords[address >> 1] = instruction.a.value;
          break;
        case 14 satisfies MemoryAccess.Store32:
          view.setInt32(address, instruction.a.value, true);
          break;
        case 15 satisfies MemoryAccess.Store64:
          storeWide(view, address, instruction.a.value, instruction.a.successor.value);
          break;
        case 16 satisfies MemoryAccess.StoreFloat32:
          view.setFloat32(address, instruction.a.value, true);
          break;
        case 17 satisfies MemoryAccess.StoreFloat64:
          view.setFloat64(address, instruction.a.value, true);
          break;
        case 18 satisfies MemoryAccess.Add8:
          bytes[address] += instruction.a.value;
          break;
        case 19 satisfies MemoryAccess.Add16:
          if (address & 1) view.setInt16(address, view.getInt16(address, true) + instruction.a.value, true);
          else halfWords[address >> 1] += instruction.a.value;
          break;
        case 20 satisfies MemoryAccess.LoadSignedBits:
          instruction.a.value = extractBits(view.getInt32(address, true), instruction.d, instruction.e, true);
          break;
        case 21 satisfies MemoryAccess.LoadUnsignedBits:
          instruction.a.value = extractBits(view.getInt32(address, true), instruction.d, instruction.e, false);
          break;
        case 22 satisfies MemoryAccess.StoreBits:
          value = insertBits(view.getInt32(address, true), instruction.d, instruction.e, instruction.a.value);
          view.setInt32(address, value, true);
          break;
      }
    }

    // The instructions after the faulting one have been charged, and never run.
    const laterStepCount = instruction.runStepCount - Number(instruction.isStep);
    const lastStep = laterStepCount > 0 ? instruction.source : lastRun.runLastStep;
    budgetCycles += instruction.runCycles - instruction.costCycles;
    storeState(processor, instruction, budgetCycles, stepCount - laterStepCount, lastStep);
    throw createInstructionFault(processor, instruction);
  }
}
