import { extractBits, insertBits } from './bit-field';
import type { IdleDetector } from './idle-detector';
import type { LoadedInstruction } from './loaded-instruction';
import type { NativeInvoker } from './native-invoker';
import type { MemoryAccess, Opcode } from './opcodes';
import { MAX_BUDGET_CYCLES, type Processor } from './processor';
import { RuntimeFault } from './runtime-fault';
import { computeWide, loadWide, storeWide, WIDE_OPERATORS, writeWide } from './wide-integer';

export type DispatchExit = 'sliceEnd' | 'stop' | 'suspended' | 'idle' | 'returned' | 'finished';

/** Clearing or copying memory takes a cycle for each 256 bytes, so that a slice is always a bounded amount of work. */
const BLOCK_COST_SHIFT = 8;
/** Up to this many bytes, a loop is faster than a call of `fill` or `copyWithin`. */
const MAX_LOOPED_SIZE = 4;

function createDivisionFault(): RuntimeFault {
  return new RuntimeFault('runtime:divisionByZero');
}

function createArrayFault({ e: firstIndex, f: endIndex }: LoadedInstruction, index: number): RuntimeFault {
  return new RuntimeFault('runtime:indexOutOfBounds', {
    index: index - firstIndex,
    firstIndex: 0,
    lastIndex: endIndex - firstIndex - 1,
  });
}

/**
 * Executes instructions until the slice ends or one needs the host, and leaves the processor at that instruction.
 * `isInHostCall` is true under an interrupt or a callback. A function can then be suspended in the middle of an
 * expression, so a call that enters it again saves its whole window.
 */
export function dispatchInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
  isInHostCall: boolean,
): DispatchExit {
  const { tracer } = processor;
  const isDebugging = processor.isStepping || processor.hasBreakpoints;
  for (;;) {
    const minCostCycles = tracer.isActive ? 0 : 1;
    const checkedBudgetCycles = tracer.isActive || isDebugging ? MAX_BUDGET_CYCLES : 0;
    const exit = executeInstructions(
      processor,
      invoker,
      idleDetector,
      isInHostCall,
      minCostCycles,
      checkedBudgetCycles,
    );
    if (exit !== 'restart') return exit;
  }
}

/**
 * The inner loop runs one block: up to a jump, or to an instruction that costs at least `minCostCycles`. The outer loop
 * charges each block, and checks the tracer, the debugger and the end of the slice while the budget is at most
 * `checkedBudgetCycles`.
 *
 * Hermes has no JIT and builds a jump table only from literal labels, so the labels are literals checked by `satisfies`,
 * and the state lives in locals. Without the `try` block, Hermes 0.12 copies every local on each iteration.
 *
 * An uninitialized index can be a fraction, for which a typed array yields `undefined`, so a load ends in arithmetic.
 */
function executeInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
  isInHostCall: boolean,
  minCostCycles: number,
  checkedBudgetCycles: number,
): DispatchExit | 'restart' {
  const { program, code, savedValues, space, tracer } = processor;
  const { instructions } = code;
  const { functions } = program;
  const { fround, imul } = Math;
  let { bytes, signedBytes, halfWords, view, objectEnds } = space;
  let instruction = instructions[processor.instruction.address];
  let lastStep = instructions[processor.lastStep.address];
  let { freeStackByteCount } = processor;
  let stepCount = 0;
  let budgetCycles = processor.budgetCycles | 0;
  let address = 0;

  try {
    blocks: for (;;) {
      if (budgetCycles <= checkedBudgetCycles) {
        if (minCostCycles === 0 && !tracer.traceInstruction(instruction.source)) return 'restart';
        if (instruction.isStep && processor.shouldStop(instruction.source, budgetCycles > 0)) return 'stop';
        if (budgetCycles <= 0 && instruction.costCycles > 0) return 'sliceEnd';
      }
      budgetCycles -= instruction.costCycles;
      if (instruction.isStep) {
        stepCount++;
        lastStep = instruction;
      }

      do {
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
          case 30 satisfies Opcode.DivideInt16: {
            const divisor = instruction.c.value;
            if (divisor === 0) throw createDivisionFault();
            instruction.a.value = ((instruction.b.value / divisor) << 16) >> 16;
            continue;
          }
          case 31 satisfies Opcode.DivideInt32: {
            const divisor = instruction.c.value;
            if (divisor === 0) throw createDivisionFault();
            instruction.a.value = (instruction.b.value / divisor) | 0;
            continue;
          }
          case 32 satisfies Opcode.DivideUint32: {
            const divisor = instruction.c.value;
            if (divisor === 0) throw createDivisionFault();
            instruction.a.value = (instruction.b.value / divisor) >>> 0;
            continue;
          }
          case 33 satisfies Opcode.DivideFloat32:
            instruction.a.value = fround(instruction.b.value / instruction.c.value);
            continue;
          case 34 satisfies Opcode.DivideFloat64:
            instruction.a.value = instruction.b.value / instruction.c.value;
            continue;
          case 35 satisfies Opcode.RemainderInt32: {
            const divisor = instruction.c.value;
            if (divisor === 0) throw createDivisionFault();
            instruction.a.value = ((instruction.b.value | 0) % (divisor | 0)) | 0;
            continue;
          }
          case 36 satisfies Opcode.RemainderUint32: {
            const divisor = instruction.c.value;
            if (divisor === 0) throw createDivisionFault();
            instruction.a.value = ((instruction.b.value >>> 0) % (divisor >>> 0)) >>> 0;
            continue;
          }
          case 37 satisfies Opcode.ShiftLeftUint8: {
            const count = instruction.c.value & 0xff;
            instruction.a.value = count > 31 ? 0 : (instruction.b.value << count) & 0xff;
            continue;
          }
          case 38 satisfies Opcode.ShiftLeftInt16: {
            const count = instruction.c.value & 0xff;
            instruction.a.value = count > 31 ? 0 : ((instruction.b.value << count) << 16) >> 16;
            continue;
          }
          case 39 satisfies Opcode.ShiftLeftUint16: {
            const count = instruction.c.value & 0xff;
            instruction.a.value = count > 31 ? 0 : (instruction.b.value << count) & 0xffff;
            continue;
          }
          case 40 satisfies Opcode.ShiftLeftInt32: {
            const count = instruction.c.value & 0xff;
            instruction.a.value = count > 31 ? 0 : instruction.b.value << count;
            continue;
          }
          case 41 satisfies Opcode.ShiftLeftUint32: {
            const count = instruction.c.value & 0xff;
            instruction.a.value = count > 31 ? 0 : (instruction.b.value << count) >>> 0;
            continue;
          }
          case 42 satisfies Opcode.ShiftRightInt32: {
            const count = instruction.c.value & 0xff;
            instruction.a.value = instruction.b.value >> (count > 31 ? 31 : count);
            continue;
          }
          case 43 satisfies Opcode.ShiftRightUint32: {
            const count = instruction.c.value & 0xff;
            instruction.a.value = count > 31 ? 0 : instruction.b.value >>> count;
            continue;
          }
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
              instruction.b.value - instruction.c.value ||
              instruction.b.successor.value - instruction.c.successor.value;
            continue;
          case 53 satisfies Opcode.ComputeWide: {
            const operator = WIDE_OPERATORS[instruction.d];
            if (instruction.c.value === 0 && (operator === '/' || operator === '%')) {
              throw createDivisionFault();
            }
            const result = computeWide(operator, instruction.b, instruction.c);
            writeWide(instruction.a, result, instruction.e === 1);
            continue;
          }
          case 54 satisfies Opcode.Widen:
            writeWide(instruction.a, instruction.b.value, instruction.d === 1);
            continue;

          case 55 satisfies Opcode.Jump:
            instruction = instruction.jumpTarget;
            continue blocks;
          case 56 satisfies Opcode.JumpIfZero:
            instruction = instruction.a.value === 0 ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 57 satisfies Opcode.JumpIfNotZero:
            instruction = instruction.a.value !== 0 ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 58 satisfies Opcode.JumpIfEqual:
            instruction = instruction.a.value === instruction.b.value ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 59 satisfies Opcode.JumpIfNotEqual:
            instruction = instruction.a.value !== instruction.b.value ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 60 satisfies Opcode.JumpIfLess:
            instruction = instruction.a.value < instruction.b.value ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 61 satisfies Opcode.JumpIfNotLess:
            instruction = instruction.a.value < instruction.b.value ? instruction.next : instruction.jumpTarget;
            continue blocks;
          case 62 satisfies Opcode.JumpIfLessOrEqual:
            instruction = instruction.a.value <= instruction.b.value ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 63 satisfies Opcode.JumpIfNotLessOrEqual:
            instruction = instruction.a.value <= instruction.b.value ? instruction.next : instruction.jumpTarget;
            continue blocks;
          case 64 satisfies Opcode.JumpIfAnyBit:
            instruction = instruction.a.value & instruction.b.value ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 65 satisfies Opcode.JumpIfNoBit:
            instruction = instruction.a.value & instruction.b.value ? instruction.next : instruction.jumpTarget;
            continue blocks;
          case 66 satisfies Opcode.JumpTable: {
            const index = instruction.a.value - instruction.d;
            const isInTable = index >= 0 && index < instruction.e;
            instruction = (isInTable ? instructions[instruction.source.address + 1 + (index | 0)] : instruction)
              .jumpTarget;
            continue blocks;
          }
          case 67 satisfies Opcode.RepeatCountedLoop: {
            const { a: counter, d: step } = instruction;
            const count = counter.value + step;
            const limit = instruction.b.value - instruction.c.value + instruction.f;
            if (step > 0) {
              if (count > limit || limit > instruction.e) continue;
            } else if (count < limit || limit < instruction.e) {
              continue;
            }
            if (budgetCycles <= checkedBudgetCycles) continue;
            counter.value = count;
            budgetCycles -= instruction.g;
            stepCount++;
            lastStep = instruction;
            instruction = count === limit ? instruction.exitTarget : instruction.jumpTarget;
            continue blocks;
          }

          case 68 satisfies Opcode.AccessMemory:
            address = (instruction.b.value | 0) + instruction.g;
            break;
          case 69 satisfies Opcode.Dereference: {
            const pointer = instruction.b.value | 0;
            address = pointer + instruction.g;
            if (pointer + instruction.d <= objectEnds[pointer]) break;
            throw space.createAccessFault(pointer, instruction.d);
          }
          case 70 satisfies Opcode.IndexArray: {
            const index = instruction.c.value;
            address = (instruction.b.value + index * instruction.d + instruction.g) | 0;
            if (index >= instruction.e && index < instruction.f) break;
            throw createArrayFault(instruction, index);
          }
          case 71 satisfies Opcode.IndexPointer: {
            const base = instruction.b.value;
            const elementAddress = base + instruction.c.value * instruction.d + instruction.g;
            address = elementAddress | 0;
            if (!(elementAddress + instruction.e <= objectEnds[base] && elementAddress >= base)) {
              processor.checkElement(instruction);
            }
            break;
          }

          case 72 satisfies Opcode.CheckWritable:
            if (instruction.a.value < program.literalEndAddress) throw new RuntimeFault('runtime:writeToLiteral');
            continue;
          case 73 satisfies Opcode.CopyBytes: {
            const size = instruction.d;
            const sourceAddress = instruction.b.value;
            address = instruction.a.value;
            budgetCycles -= size >> BLOCK_COST_SHIFT;
            if (size > MAX_LOOPED_SIZE) bytes.copyWithin(address, sourceAddress, sourceAddress + size);
            else for (let index = 0; index < size; index++) bytes[address + index] = bytes[sourceAddress + index];
            continue;
          }
          case 74 satisfies Opcode.ClearBytes: {
            const size = instruction.d;
            address = instruction.a.value;
            budgetCycles -= size >> BLOCK_COST_SHIFT;
            if (size > MAX_LOOPED_SIZE) bytes.fill(0, address, address + size);
            else for (let index = 0; index < size; index++) bytes[address + index] = 0;
            continue;
          }

          case 75 satisfies Opcode.Call:
            instruction = code.resolveCall(instruction);
            continue blocks;
          case 76 satisfies Opcode.CheckFunction:
            processor.checkFunctionPointer(instruction.a.value, instruction.d);
            continue;
          case 77 satisfies Opcode.CallNative: {
            processor.instruction = instruction.source;
            processor.budgetCycles = budgetCycles;
            processor.lastStep = lastStep.source;
            processor.stepCount += stepCount;
            stepCount = 0;
            const isComplete = invoker.invoke(instruction.d);
            budgetCycles = processor.budgetCycles | 0;
            if (!isComplete) return 'suspended';
            if (bytes !== space.bytes) ({ bytes, signedBytes, halfWords, view, objectEnds } = space);
            continue;
          }
          case 78 satisfies Opcode.Return: {
            const { value } = instruction.a;
            const returnAddress = instruction.b;
            address = returnAddress.value;
            freeStackByteCount += instruction.d;
            if (instruction.e > 0) space.popFrame(instruction.e);
            if (address > 0) {
              returnAddress.value = 0;
              instruction = instructions[address - 1];
            } else {
              instruction = instructions[-address - 1];
              const saved = isInHostCall ? code.windows[instruction.d] : instruction.savedRegisters;
              let top = processor.savedValueCount;
              for (let index = saved.length - 1; index >= 0; index--) saved[index].value = savedValues[--top];
              processor.savedValueCount = top;
            }
            instruction.a.value = value;
            continue;
          }

          case 79 satisfies Opcode.NoOperation:
            continue;
          case 80 satisfies Opcode.CheckIdle:
            if (--idleDetector.skippedCheckCount < 0) {
              processor.instruction = instruction.source;
              processor.budgetCycles = budgetCycles;
              processor.stepCount += stepCount;
              stepCount = 0;
              idleDetector.checkIteration();
              budgetCycles = processor.budgetCycles | 0;
              instruction = instruction.next;
              if (minCostCycles === 0 || tracer.isActive) return 'restart';
              continue blocks;
            }
            continue;
          case 81 satisfies Opcode.Idle:
            return 'idle';

          case 82 satisfies Opcode.ResumeHost:
            return 'returned';

          case 83 satisfies Opcode.Finish:
            return 'finished';

          case 84 satisfies Opcode.CallKnown: {
            const returnAddress = instruction.b;
            freeStackByteCount -= instruction.e;
            if (freeStackByteCount < 0) {
              throw new RuntimeFault('runtime:stackOverflow', { name: functions[instruction.d].name });
            }
            if (returnAddress.value === 0) {
              returnAddress.value = instruction.g;
            } else {
              const saved = isInHostCall ? code.windows[instruction.d] : instruction.savedRegisters;
              let top = processor.savedValueCount;
              for (let index = 0, count = saved.length; index < count; index++) savedValues[top++] = saved[index].value;
              processor.savedValueCount = top;
              // The sign makes `Return` restore them.
              returnAddress.value = -instruction.g;
            }
            for (let move = instruction.argumentMoves; move !== null; move = move.nextMove) {
              move.parameter.value = move.argument.value;
            }
            if (instruction.f > 0) {
              budgetCycles -= instruction.f >> BLOCK_COST_SHIFT;
              instruction.c.value = space.pushFrame(functions[instruction.d]);
            }
            instruction = instruction.jumpTarget;
            continue blocks;
          }
          case 85 satisfies Opcode.RepeatUpToConstant: {
            const { a: counter, f: limit } = instruction;
            const count = counter.value + instruction.d;
            if (count > limit || budgetCycles <= checkedBudgetCycles) continue;
            counter.value = count;
            budgetCycles -= instruction.g;
            stepCount++;
            lastStep = instruction;
            instruction = count < limit ? instruction.jumpTarget : instruction.exitTarget;
            continue blocks;
          }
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
            instruction.a.value = bytes[address] + signedBytes[address + 1] * 0x100;
            continue;
          case 93 satisfies Opcode.LoadUint16:
            address = instruction.b.value + instruction.g;
            instruction.a.value = bytes[address] + bytes[address + 1] * 0x100;
            continue;
          case 94 satisfies Opcode.Store8:
            bytes[instruction.b.value + instruction.g] = instruction.a.value;
            continue;
          case 95 satisfies Opcode.Store16:
            address = instruction.b.value + instruction.g;
            if (address & 1) view.setInt16(address, instruction.a.value, true);
            else halfWords[address >> 1] = instruction.a.value;
            continue;
          case 96 satisfies Opcode.LoadFieldInt16: {
            const pointer = instruction.b.value;
            if (!(pointer + instruction.d <= objectEnds[pointer])) {
              throw space.createAccessFault(pointer, instruction.d);
            }
            address = pointer + instruction.g;
            instruction.a.value = bytes[address] + signedBytes[address + 1] * 0x100;
            continue;
          }
          case 97 satisfies Opcode.LoadFieldUint16: {
            const pointer = instruction.b.value;
            if (!(pointer + instruction.d <= objectEnds[pointer])) {
              throw space.createAccessFault(pointer, instruction.d);
            }
            address = pointer + instruction.g;
            instruction.a.value = bytes[address] + bytes[address + 1] * 0x100;
            continue;
          }

          case 98 satisfies Opcode.GetArrayElementAddress: {
            const index = instruction.c.value;
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            instruction.a.value = instruction.b.value + index * instruction.d + instruction.g;
            continue;
          }
          case 99 satisfies Opcode.LoadArrayUint8: {
            const index = instruction.c.value;
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            instruction.a.value = bytes[instruction.b.value + index + instruction.g] | 0;
            continue;
          }
          case 100 satisfies Opcode.LoadPointerUint8: {
            const base = instruction.b.value;
            address = base + instruction.c.value + instruction.g;
            if (!(address < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            instruction.a.value = bytes[address] | 0;
            continue;
          }
          case 101 satisfies Opcode.StoreArray8: {
            const index = instruction.c.value;
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            bytes[instruction.b.value + index + instruction.g] = instruction.a.value;
            continue;
          }
          case 102 satisfies Opcode.StorePointer8: {
            const base = instruction.b.value;
            address = base + instruction.c.value + instruction.g;
            if (!(address < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            bytes[address] = instruction.a.value;
            continue;
          }
          case 103 satisfies Opcode.LoadArrayInt16: {
            const index = instruction.c.value;
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            address = instruction.b.value + index * 2 + instruction.g;
            instruction.a.value = bytes[address] + signedBytes[address + 1] * 0x100;
            continue;
          }
          case 104 satisfies Opcode.LoadPointerInt16: {
            const base = instruction.b.value;
            address = base + instruction.c.value * 2 + instruction.g;
            if (!(address + 1 < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            instruction.a.value = bytes[address] + signedBytes[address + 1] * 0x100;
            continue;
          }
          case 105 satisfies Opcode.StoreArray16: {
            const index = instruction.c.value;
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            address = instruction.b.value + index * 2 + instruction.g;
            if (address & 1) view.setInt16(address, instruction.a.value, true);
            else halfWords[address >> 1] = instruction.a.value;
            continue;
          }
          case 106 satisfies Opcode.StorePointer16: {
            const base = instruction.b.value;
            address = base + instruction.c.value * 2 + instruction.g;
            if (!(address + 1 < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            if (address & 1) view.setInt16(address, instruction.a.value, true);
            else halfWords[address >> 1] = instruction.a.value;
            continue;
          }
          case 107 satisfies Opcode.LoadStaticUint8: {
            const index = instruction.c.value;
            if (index < 0 || index >= instruction.f) throw createArrayFault(instruction, index);
            instruction.a.value = bytes[instruction.g + index] | 0;
            continue;
          }
          case 108 satisfies Opcode.StoreStatic8: {
            const index = instruction.c.value;
            if (index < 0 || index >= instruction.f) throw createArrayFault(instruction, index);
            bytes[instruction.g + index] = instruction.a.value;
            continue;
          }
          case 109 satisfies Opcode.LoadStaticInt16: {
            const index = instruction.c.value;
            if (index < 0 || index >= instruction.f) throw createArrayFault(instruction, index);
            instruction.a.value = halfWords[instruction.g + index] | 0;
            continue;
          }
          case 110 satisfies Opcode.StoreStatic16: {
            const index = instruction.c.value;
            if (index < 0 || index >= instruction.f) throw createArrayFault(instruction, index);
            halfWords[instruction.g + index] = instruction.a.value;
            continue;
          }
          case 111 satisfies Opcode.LoadStaticInt8: {
            const index = instruction.c.value;
            if (index < 0 || index >= instruction.f) throw createArrayFault(instruction, index);
            instruction.a.value = signedBytes[instruction.g + index] | 0;
            continue;
          }
          case 112 satisfies Opcode.LoadArrayInt8: {
            const index = instruction.c.value;
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            instruction.a.value = signedBytes[instruction.b.value + index + instruction.g] | 0;
            continue;
          }
          case 113 satisfies Opcode.LoadPointerInt8: {
            const base = instruction.b.value;
            address = base + instruction.c.value + instruction.g;
            if (!(address < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            instruction.a.value = signedBytes[address] | 0;
            continue;
          }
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
          case 22 satisfies MemoryAccess.StoreBits: {
            const unit = insertBits(view.getInt32(address, true), instruction.d, instruction.e, instruction.a.value);
            view.setInt32(address, unit, true);
            break;
          }
        }
      } while ((instruction = instruction.next).costCycles < minCostCycles);
    }
  } finally {
    processor.instruction = instruction.source;
    processor.budgetCycles = budgetCycles;
    processor.stepCount += stepCount;
    processor.lastStep = lastStep.source;
    processor.freeStackByteCount = freeStackByteCount;
  }
}
