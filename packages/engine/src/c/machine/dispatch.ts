import { extractBits, insertBits } from './bit-field';
import type { IdleDetector } from './idle-detector';
import type { NativeInvoker } from './native-invoker';
import type { MemoryAccess, Opcode } from './opcodes';
import { MAX_BUDGET_CYCLES, type Processor } from './processor';
import { RuntimeFault } from './runtime-fault';
import { computeWide, loadWide, storeWide, WIDE_OPERATORS, writeWide } from './wide-integer';

export type DispatchExit = 'sliceEnd' | 'stop' | 'suspended' | 'idle' | 'returned' | 'finished';

/** Clearing or copying memory takes a cycle for each 256 bytes, so that a slice is always a bounded amount of work. */
const BLOCK_COST_SHIFT = 8;

function createDivisionFault(): RuntimeFault {
  return new RuntimeFault('runtime:divisionByZero');
}

/** Executes instructions until the slice ends or one needs the host, and leaves the processor at that instruction. */
export function dispatchInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
): DispatchExit {
  const { registers, tracer } = processor;
  const isDebugging = processor.isStepping || processor.hasBreakpoints;
  for (;;) {
    const minCostCycles = tracer.isActive ? 0 : 1;
    const checkedBudgetCycles = tracer.isActive || isDebugging ? MAX_BUDGET_CYCLES : 0;
    const exit = executeInstructions(processor, invoker, idleDetector, registers, minCostCycles, checkedBudgetCycles);
    if (exit !== 'tracingChanged') return exit;
  }
}

/**
 * The tracer, the debugger and the end of the slice are checked at instructions that cost at least `minCostCycles`,
 * while the budget is at most `checkedBudgetCycles`.
 *
 * Hermes has no JIT and builds a jump table only from literal labels, so the labels are literals checked by `satisfies`,
 * and the state lives in locals. Without the `try` block, Hermes 0.12 copies every local on each iteration.
 */
function executeInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
  registers: Float64Array,
  minCostCycles: number,
  checkedBudgetCycles: number,
): DispatchExit | 'tracingChanged' {
  const { program, space, tracer } = processor;
  const { instructions, functions } = program;
  const { fround, imul } = Math;
  let { bytes, view, objectEnds } = space;
  let { instruction, stepLine } = processor;
  let next = instruction;
  let stepCount = 0;
  let budgetCycles = processor.budgetCycles | 0;
  let address = 0;

  try {
    for (;;) {
      instruction = next;
      next = instruction.next;
      if (instruction.costCycles >= minCostCycles) {
        if (budgetCycles <= checkedBudgetCycles) {
          if (minCostCycles === 0 && !tracer.traceInstruction(instruction)) return 'tracingChanged';
          if (instruction.isStep && processor.shouldStop(instruction, budgetCycles > 0)) return 'stop';
          if (budgetCycles <= 0 && instruction.costCycles > 0) return 'sliceEnd';
        }
        budgetCycles -= instruction.costCycles;
        if (instruction.isStep) {
          stepCount++;
          stepLine = instruction.line;
        }
      }

      switch (instruction.opcode) {
        case 0 satisfies Opcode.Move:
          registers[instruction.a] = registers[instruction.b];
          continue;
        case 1 satisfies Opcode.WrapInt8:
          registers[instruction.a] = (registers[instruction.b] << 24) >> 24;
          continue;
        case 2 satisfies Opcode.WrapUint8:
          registers[instruction.a] = registers[instruction.b] & 0xff;
          continue;
        case 3 satisfies Opcode.WrapInt16:
          registers[instruction.a] = (registers[instruction.b] << 16) >> 16;
          continue;
        case 4 satisfies Opcode.WrapUint16:
          registers[instruction.a] = registers[instruction.b] & 0xffff;
          continue;
        case 5 satisfies Opcode.WrapInt32:
          registers[instruction.a] = registers[instruction.b] | 0;
          continue;
        case 6 satisfies Opcode.WrapUint32:
          registers[instruction.a] = registers[instruction.b] >>> 0;
          continue;
        case 7 satisfies Opcode.RoundFloat32:
          registers[instruction.a] = fround(registers[instruction.b]);
          continue;
        case 8 satisfies Opcode.NarrowWide:
          registers[instruction.a] = ((registers[instruction.b] | 0) + registers[instruction.b + 1]) | 0;
          continue;

        case 9 satisfies Opcode.AddInt16:
          registers[instruction.a] = ((registers[instruction.b] + registers[instruction.c]) << 16) >> 16;
          continue;
        case 10 satisfies Opcode.AddUint16:
          registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) & 0xffff;
          continue;
        case 11 satisfies Opcode.AddInt32:
          registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) | 0;
          continue;
        case 12 satisfies Opcode.AddUint32:
          registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) >>> 0;
          continue;
        case 13 satisfies Opcode.AddFloat32:
          registers[instruction.a] = fround(registers[instruction.b] + registers[instruction.c]);
          continue;
        case 14 satisfies Opcode.AddFloat64:
          registers[instruction.a] = registers[instruction.b] + registers[instruction.c];
          continue;
        case 15 satisfies Opcode.SubtractInt16:
          registers[instruction.a] = ((registers[instruction.b] - registers[instruction.c]) << 16) >> 16;
          continue;
        case 16 satisfies Opcode.SubtractUint16:
          registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) & 0xffff;
          continue;
        case 17 satisfies Opcode.SubtractInt32:
          registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) | 0;
          continue;
        case 18 satisfies Opcode.SubtractUint32:
          registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) >>> 0;
          continue;
        case 19 satisfies Opcode.SubtractFloat32:
          registers[instruction.a] = fround(registers[instruction.b] - registers[instruction.c]);
          continue;
        case 20 satisfies Opcode.SubtractFloat64:
          registers[instruction.a] = registers[instruction.b] - registers[instruction.c];
          continue;
        case 21 satisfies Opcode.MultiplyInt16:
          registers[instruction.a] = ((registers[instruction.b] * registers[instruction.c]) << 16) >> 16;
          continue;
        case 22 satisfies Opcode.MultiplyUint16:
          registers[instruction.a] = (registers[instruction.b] * registers[instruction.c]) & 0xffff;
          continue;
        case 23 satisfies Opcode.MultiplyInt32:
          registers[instruction.a] = imul(registers[instruction.b], registers[instruction.c]);
          continue;
        case 24 satisfies Opcode.MultiplyUint32:
          registers[instruction.a] = imul(registers[instruction.b], registers[instruction.c]) >>> 0;
          continue;
        case 25 satisfies Opcode.MultiplyFloat32:
          registers[instruction.a] = fround(registers[instruction.b] * registers[instruction.c]);
          continue;
        case 26 satisfies Opcode.MultiplyFloat64:
          registers[instruction.a] = registers[instruction.b] * registers[instruction.c];
          continue;
        case 27 satisfies Opcode.DivideInt16: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = ((registers[instruction.b] / divisor) << 16) >> 16;
          continue;
        }
        case 28 satisfies Opcode.DivideInt32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = (registers[instruction.b] / divisor) | 0;
          continue;
        }
        case 29 satisfies Opcode.DivideUint32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = (registers[instruction.b] / divisor) >>> 0;
          continue;
        }
        case 30 satisfies Opcode.DivideFloat32:
          registers[instruction.a] = fround(registers[instruction.b] / registers[instruction.c]);
          continue;
        case 31 satisfies Opcode.DivideFloat64:
          registers[instruction.a] = registers[instruction.b] / registers[instruction.c];
          continue;
        case 32 satisfies Opcode.RemainderInt32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = ((registers[instruction.b] | 0) % (divisor | 0)) | 0;
          continue;
        }
        case 33 satisfies Opcode.RemainderUint32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = ((registers[instruction.b] >>> 0) % (divisor >>> 0)) >>> 0;
          continue;
        }
        case 34 satisfies Opcode.ShiftLeftInt16: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : ((registers[instruction.b] << count) << 16) >> 16;
          continue;
        }
        case 35 satisfies Opcode.ShiftLeftUint16: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : (registers[instruction.b] << count) & 0xffff;
          continue;
        }
        case 36 satisfies Opcode.ShiftLeftInt32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : registers[instruction.b] << count;
          continue;
        }
        case 37 satisfies Opcode.ShiftLeftUint32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : (registers[instruction.b] << count) >>> 0;
          continue;
        }
        case 38 satisfies Opcode.ShiftRightInt32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = registers[instruction.b] >> (count > 31 ? 31 : count);
          continue;
        }
        case 39 satisfies Opcode.ShiftRightUint32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : registers[instruction.b] >>> count;
          continue;
        }
        case 40 satisfies Opcode.AndInt32:
          registers[instruction.a] = registers[instruction.b] & registers[instruction.c];
          continue;
        case 41 satisfies Opcode.AndUint32:
          registers[instruction.a] = (registers[instruction.b] & registers[instruction.c]) >>> 0;
          continue;
        case 42 satisfies Opcode.OrInt32:
          registers[instruction.a] = registers[instruction.b] | registers[instruction.c];
          continue;
        case 43 satisfies Opcode.OrUint32:
          registers[instruction.a] = (registers[instruction.b] | registers[instruction.c]) >>> 0;
          continue;
        case 44 satisfies Opcode.XorInt32:
          registers[instruction.a] = registers[instruction.b] ^ registers[instruction.c];
          continue;
        case 45 satisfies Opcode.XorUint32:
          registers[instruction.a] = (registers[instruction.b] ^ registers[instruction.c]) >>> 0;
          continue;
        case 46 satisfies Opcode.CompareWide:
          registers[instruction.a] =
            registers[instruction.b] - registers[instruction.c] ||
            registers[instruction.b + 1] - registers[instruction.c + 1];
          continue;
        case 47 satisfies Opcode.ComputeWide: {
          const operator = WIDE_OPERATORS[instruction.d];
          if (registers[instruction.c] === 0 && (operator === '/' || operator === '%')) {
            throw createDivisionFault();
          }
          const result = computeWide(registers, operator, instruction.b, instruction.c);
          writeWide(registers, instruction.a, result, instruction.e === 1);
          continue;
        }
        case 48 satisfies Opcode.Widen:
          writeWide(registers, instruction.a, registers[instruction.b], instruction.c === 1);
          continue;

        case 49 satisfies Opcode.Jump:
          next = instruction.jumpTarget;
          continue;
        case 50 satisfies Opcode.JumpIfZero:
          if (registers[instruction.a] === 0) next = instruction.jumpTarget;
          continue;
        case 51 satisfies Opcode.JumpIfNotZero:
          if (registers[instruction.a] !== 0) next = instruction.jumpTarget;
          continue;
        case 52 satisfies Opcode.JumpIfEqual:
          if (registers[instruction.a] === registers[instruction.b]) next = instruction.jumpTarget;
          continue;
        case 53 satisfies Opcode.JumpIfNotEqual:
          if (registers[instruction.a] !== registers[instruction.b]) next = instruction.jumpTarget;
          continue;
        case 54 satisfies Opcode.JumpIfLess:
          if (registers[instruction.a] < registers[instruction.b]) next = instruction.jumpTarget;
          continue;
        case 55 satisfies Opcode.JumpIfNotLess:
          if (!(registers[instruction.a] < registers[instruction.b])) next = instruction.jumpTarget;
          continue;
        case 56 satisfies Opcode.JumpIfLessOrEqual:
          if (registers[instruction.a] <= registers[instruction.b]) next = instruction.jumpTarget;
          continue;
        case 57 satisfies Opcode.JumpIfNotLessOrEqual:
          if (!(registers[instruction.a] <= registers[instruction.b])) next = instruction.jumpTarget;
          continue;
        case 58 satisfies Opcode.JumpIfAnyBit:
          if (registers[instruction.a] & registers[instruction.b]) next = instruction.jumpTarget;
          continue;
        case 59 satisfies Opcode.JumpIfNoBit:
          if (!(registers[instruction.a] & registers[instruction.b])) next = instruction.jumpTarget;
          continue;
        case 60 satisfies Opcode.JumpTable: {
          const index = registers[instruction.a] - instruction.b;
          const isInTable = index >= 0 && index < instruction.c;
          next = (isInTable ? instructions[instruction.address + 1 + (index | 0)] : instruction).jumpTarget;
          continue;
        }

        case 61 satisfies Opcode.AccessMemory:
          address = (registers[instruction.b] | 0) + instruction.c;
          break;
        case 62 satisfies Opcode.IndexArray: {
          const index = registers[instruction.c] + instruction.f;
          address = (registers[instruction.b] + index * instruction.d) | 0;
          if (index >= 0 && index < instruction.e) break;
          throw new RuntimeFault('runtime:indexOutOfBounds', { index, firstIndex: 0, lastIndex: instruction.e - 1 });
        }
        case 63 satisfies Opcode.IndexPointer: {
          const base = registers[instruction.b] | 0;
          const elementAddress = base + (registers[instruction.c] + instruction.f) * instruction.d;
          const objectEnd = objectEnds[base];
          address = elementAddress | 0;
          if (
            elementAddress + instruction.e <= objectEnd &&
            (elementAddress >= base || (objectEnd !== 0 && objectEnds[elementAddress] === objectEnd))
          ) {
            break;
          }
          throw space.createIndexFault(base, registers[instruction.c] + instruction.f, instruction.d);
        }

        case 64 satisfies Opcode.CheckPointer: {
          address = registers[instruction.a] | 0;
          if (!(address + instruction.b <= objectEnds[address])) throw space.createAccessFault(address, instruction.b);
          continue;
        }
        case 65 satisfies Opcode.CheckWritable:
          if (registers[instruction.a] < program.literalEndAddress) throw new RuntimeFault('runtime:writeToLiteral');
          continue;
        case 66 satisfies Opcode.CopyBytes:
          budgetCycles -= registers[instruction.c] >> BLOCK_COST_SHIFT;
          bytes.copyWithin(
            registers[instruction.a],
            registers[instruction.b],
            registers[instruction.b] + registers[instruction.c],
          );
          continue;
        case 67 satisfies Opcode.ClearBytes:
          budgetCycles -= registers[instruction.b] >> BLOCK_COST_SHIFT;
          bytes.fill(0, registers[instruction.a], registers[instruction.a] + registers[instruction.b]);
          continue;

        case 68 satisfies Opcode.Call: {
          const callee = functions[(registers[instruction.b] | 0) - 1];
          const { windowStart, parameterCount } = callee;
          const { argumentRegisters } = instruction;
          processor.freeStackByteCount -= callee.stackByteCount;
          if (processor.freeStackByteCount < 0) throw new RuntimeFault('runtime:stackOverflow', { name: callee.name });
          if (registers[windowStart] === 0) {
            for (let index = 0; index < parameterCount; index++) {
              registers[windowStart + 1 + index] = registers[argumentRegisters[index]];
            }
            registers[windowStart] = instruction.address + 1;
          } else {
            processor.saveWindow(callee, argumentRegisters);
            // The sign tells `Return` to restore the window.
            registers[windowStart] = -(instruction.address + 1);
          }
          if (callee.frameSize > 0) {
            budgetCycles -= callee.frameSize >> BLOCK_COST_SHIFT;
            registers[callee.frameRegister] = space.pushFrame(callee);
          }
          next = callee.entry;
          continue;
        }
        case 69 satisfies Opcode.CheckFunction:
          processor.checkFunctionPointer(registers[instruction.a], instruction.b);
          continue;
        case 70 satisfies Opcode.CallNative: {
          processor.instruction = instruction;
          processor.budgetCycles = budgetCycles;
          processor.stepLine = stepLine;
          processor.stepCount += stepCount;
          stepCount = 0;
          const isComplete = invoker.invoke(instruction.a);
          budgetCycles = processor.budgetCycles | 0;
          if (!isComplete) return 'suspended';
          if (bytes !== space.bytes) ({ bytes, view, objectEnds } = space);
          continue;
        }
        case 71 satisfies Opcode.Return: {
          const registerCount = instruction.b;
          const value = registers[instruction.a];
          const remainder = registerCount === 2 ? registers[instruction.a + 1] : 0;
          const callee = functions[instruction.c];
          const returnAddress = registers[callee.windowStart] | 0;
          processor.freeStackByteCount += callee.stackByteCount;
          if (callee.frameSize > 0) space.popFrame(callee);
          if (returnAddress > 0) registers[callee.windowStart] = 0;
          else processor.restoreWindow(callee);
          instruction = instructions[(returnAddress > 0 ? returnAddress : -returnAddress) - 1];
          if (registerCount > 0) registers[instruction.a] = value;
          if (registerCount === 2) registers[instruction.a + 1] = remainder;
          next = instruction.next;
          continue;
        }

        case 72 satisfies Opcode.NoOperation:
          continue;
        case 73 satisfies Opcode.CheckIdle:
          if (--idleDetector.skippedCheckCount < 0) {
            processor.instruction = instruction;
            processor.budgetCycles = budgetCycles;
            processor.stepCount += stepCount;
            stepCount = 0;
            idleDetector.checkPass();
            budgetCycles = processor.budgetCycles | 0;
            instruction = next;
            if (minCostCycles === 0 || tracer.isActive) return 'tracingChanged';
          }
          continue;
        case 74 satisfies Opcode.Idle:
          return 'idle';

        case 75 satisfies Opcode.ResumeHost:
          return 'returned';

        case 76 satisfies Opcode.Finish:
          return 'finished';
      }

      switch (instruction.access) {
        case 0 satisfies MemoryAccess.GetAddress:
          registers[instruction.a] = address;
          break;
        case 1 satisfies MemoryAccess.LoadInt8:
          registers[instruction.a] = (bytes[address] << 24) >> 24;
          break;
        case 2 satisfies MemoryAccess.LoadUint8:
          registers[instruction.a] = bytes[address];
          break;
        case 3 satisfies MemoryAccess.LoadInt16:
          registers[instruction.a] = bytes[address] | ((bytes[address + 1] << 24) >> 16);
          break;
        case 4 satisfies MemoryAccess.LoadUint16:
          registers[instruction.a] = bytes[address] | (bytes[address + 1] << 8);
          break;
        case 5 satisfies MemoryAccess.LoadInt32:
          registers[instruction.a] = view.getInt32(address, true);
          break;
        case 6 satisfies MemoryAccess.LoadUint32:
          registers[instruction.a] = view.getUint32(address, true);
          break;
        case 7 satisfies MemoryAccess.LoadFloat32:
          registers[instruction.a] = view.getFloat32(address, true);
          break;
        case 8 satisfies MemoryAccess.LoadFloat64:
          registers[instruction.a] = view.getFloat64(address, true);
          break;
        case 9 satisfies MemoryAccess.LoadInt64:
          writeWide(registers, instruction.a, loadWide(view, address), true);
          break;
        case 10 satisfies MemoryAccess.LoadUint64:
          writeWide(registers, instruction.a, loadWide(view, address), false);
          break;
        case 11 satisfies MemoryAccess.Store8:
          bytes[address] = registers[instruction.a];
          break;
        case 12 satisfies MemoryAccess.Store16: {
          const value = registers[instruction.a];
          bytes[address] = value;
          bytes[address + 1] = value >> 8;
          break;
        }
        case 13 satisfies MemoryAccess.Store32:
          view.setInt32(address, registers[instruction.a], true);
          break;
        case 14 satisfies MemoryAccess.Store64:
          storeWide(view, address, registers[instruction.a], registers[instruction.a + 1]);
          break;
        case 15 satisfies MemoryAccess.StoreFloat32:
          view.setFloat32(address, registers[instruction.a], true);
          break;
        case 16 satisfies MemoryAccess.StoreFloat64:
          view.setFloat64(address, registers[instruction.a], true);
          break;
        case 17 satisfies MemoryAccess.LoadSignedBits:
          registers[instruction.a] = extractBits(view.getInt32(address, true), instruction.d, instruction.e, true);
          break;
        case 18 satisfies MemoryAccess.LoadUnsignedBits:
          registers[instruction.a] = extractBits(view.getInt32(address, true), instruction.d, instruction.e, false);
          break;
        case 19 satisfies MemoryAccess.StoreBits: {
          const unit = insertBits(view.getInt32(address, true), instruction.d, instruction.e, registers[instruction.a]);
          view.setInt32(address, unit, true);
          break;
        }
      }
    }
  } finally {
    processor.instruction = instruction;
    processor.budgetCycles = budgetCycles;
    processor.stepCount += stepCount;
    processor.stepLine = stepLine;
  }
}
