import { extractBits, insertBits } from './bit-field';
import type { IdleDetector } from './idle-detector';
import type { NativeInvoker } from './native-invoker';
import { Opcode } from './opcodes';
import type { Processor } from './processor';
import { RuntimeFault } from './runtime-fault';
import { computeWide, loadWide, storeWide, WIDE_OPERATORS, writeWide } from './wide-integer';

export type DispatchExit = 'sliceEnd' | 'stop' | 'suspended' | 'idle' | 'returned' | 'finished';

/** Clearing or copying memory takes a cycle for each 256 bytes, so that a slice is always a bounded amount of work. */
const BLOCK_COST_SHIFT = 8;

function createDivisionFault(): RuntimeFault {
  return new RuntimeFault('runtime:divisionByZero');
}

/**
 * Executes instructions until the slice ends or one needs the host, and leaves the processor at that instruction.
 * Hermes has no JIT and builds a jump table only from literal labels, so the labels are literals checked by `satisfies`,
 * and the state lives in locals. Without the `try` block, Hermes 0.12 copies every local on each iteration.
 */
export function dispatchInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
): DispatchExit {
  const { program, registers, space } = processor;
  const { instructions, functions } = program;
  const isDebugging = processor.isStepping || processor.breakpointLines.size > 0;
  const { fround, imul } = Math;
  let { bytes, view, objectEnds } = space;
  let { instruction, stepLine } = processor;
  let stepCount = 0;
  let budgetCycles = processor.budgetCycles | 0;
  let skippedIdleCheckCount = 0;

  try {
    for (;;) {
      if (instruction.costCycles !== 0) {
        if (isDebugging && instruction.isStep && processor.shouldStop(instruction, budgetCycles > 0)) return 'stop';
        if (budgetCycles <= 0) return 'sliceEnd';
        budgetCycles -= instruction.costCycles;
        if (instruction.isStep) {
          stepCount++;
          stepLine = instruction.line;
        }
      }

      switch (instruction.opcode) {
        case 0 satisfies Opcode.Move:
          registers[instruction.a] = registers[instruction.b];
          break;
        case 1 satisfies Opcode.WrapInt8:
          registers[instruction.a] = (registers[instruction.b] << 24) >> 24;
          break;
        case 2 satisfies Opcode.WrapUint8:
          registers[instruction.a] = registers[instruction.b] & 0xff;
          break;
        case 3 satisfies Opcode.WrapInt16:
          registers[instruction.a] = (registers[instruction.b] << 16) >> 16;
          break;
        case 4 satisfies Opcode.WrapUint16:
          registers[instruction.a] = registers[instruction.b] & 0xffff;
          break;
        case 5 satisfies Opcode.WrapInt32:
          registers[instruction.a] = registers[instruction.b] | 0;
          break;
        case 6 satisfies Opcode.WrapUint32:
          registers[instruction.a] = registers[instruction.b] >>> 0;
          break;
        case 7 satisfies Opcode.RoundFloat32:
          registers[instruction.a] = fround(registers[instruction.b]);
          break;
        case 8 satisfies Opcode.NarrowWide:
          registers[instruction.a] = ((registers[instruction.b] | 0) + registers[instruction.b + 1]) | 0;
          break;

        case 9 satisfies Opcode.AddInt16:
          registers[instruction.a] = ((registers[instruction.b] + registers[instruction.c]) << 16) >> 16;
          break;
        case 10 satisfies Opcode.AddUint16:
          registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) & 0xffff;
          break;
        case 11 satisfies Opcode.AddInt32:
          registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) | 0;
          break;
        case 12 satisfies Opcode.AddUint32:
          registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) >>> 0;
          break;
        case 13 satisfies Opcode.AddFloat32:
          registers[instruction.a] = fround(registers[instruction.b] + registers[instruction.c]);
          break;
        case 14 satisfies Opcode.AddFloat64:
          registers[instruction.a] = registers[instruction.b] + registers[instruction.c];
          break;
        case 15 satisfies Opcode.SubtractInt16:
          registers[instruction.a] = ((registers[instruction.b] - registers[instruction.c]) << 16) >> 16;
          break;
        case 16 satisfies Opcode.SubtractUint16:
          registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) & 0xffff;
          break;
        case 17 satisfies Opcode.SubtractInt32:
          registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) | 0;
          break;
        case 18 satisfies Opcode.SubtractUint32:
          registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) >>> 0;
          break;
        case 19 satisfies Opcode.SubtractFloat32:
          registers[instruction.a] = fround(registers[instruction.b] - registers[instruction.c]);
          break;
        case 20 satisfies Opcode.SubtractFloat64:
          registers[instruction.a] = registers[instruction.b] - registers[instruction.c];
          break;
        case 21 satisfies Opcode.MultiplyInt16:
          registers[instruction.a] = ((registers[instruction.b] * registers[instruction.c]) << 16) >> 16;
          break;
        case 22 satisfies Opcode.MultiplyUint16:
          registers[instruction.a] = (registers[instruction.b] * registers[instruction.c]) & 0xffff;
          break;
        case 23 satisfies Opcode.MultiplyInt32:
          registers[instruction.a] = imul(registers[instruction.b], registers[instruction.c]);
          break;
        case 24 satisfies Opcode.MultiplyUint32:
          registers[instruction.a] = imul(registers[instruction.b], registers[instruction.c]) >>> 0;
          break;
        case 25 satisfies Opcode.MultiplyFloat32:
          registers[instruction.a] = fround(registers[instruction.b] * registers[instruction.c]);
          break;
        case 26 satisfies Opcode.MultiplyFloat64:
          registers[instruction.a] = registers[instruction.b] * registers[instruction.c];
          break;
        case 27 satisfies Opcode.DivideInt16: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = ((registers[instruction.b] / divisor) << 16) >> 16;
          break;
        }
        case 28 satisfies Opcode.DivideInt32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = (registers[instruction.b] / divisor) | 0;
          break;
        }
        case 29 satisfies Opcode.DivideUint32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = (registers[instruction.b] / divisor) >>> 0;
          break;
        }
        case 30 satisfies Opcode.DivideFloat32:
          registers[instruction.a] = fround(registers[instruction.b] / registers[instruction.c]);
          break;
        case 31 satisfies Opcode.DivideFloat64:
          registers[instruction.a] = registers[instruction.b] / registers[instruction.c];
          break;
        case 32 satisfies Opcode.RemainderInt32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = ((registers[instruction.b] | 0) % (divisor | 0)) | 0;
          break;
        }
        case 33 satisfies Opcode.RemainderUint32: {
          const divisor = registers[instruction.c];
          if (divisor === 0) throw createDivisionFault();
          registers[instruction.a] = ((registers[instruction.b] >>> 0) % (divisor >>> 0)) >>> 0;
          break;
        }
        case 34 satisfies Opcode.ShiftLeftInt16: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : ((registers[instruction.b] << count) << 16) >> 16;
          break;
        }
        case 35 satisfies Opcode.ShiftLeftUint16: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : (registers[instruction.b] << count) & 0xffff;
          break;
        }
        case 36 satisfies Opcode.ShiftLeftInt32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : registers[instruction.b] << count;
          break;
        }
        case 37 satisfies Opcode.ShiftLeftUint32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : (registers[instruction.b] << count) >>> 0;
          break;
        }
        case 38 satisfies Opcode.ShiftRightInt32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = registers[instruction.b] >> (count > 31 ? 31 : count);
          break;
        }
        case 39 satisfies Opcode.ShiftRightUint32: {
          const count = registers[instruction.c] & 0xff;
          registers[instruction.a] = count > 31 ? 0 : registers[instruction.b] >>> count;
          break;
        }
        case 40 satisfies Opcode.AndInt32:
          registers[instruction.a] = registers[instruction.b] & registers[instruction.c];
          break;
        case 41 satisfies Opcode.AndUint32:
          registers[instruction.a] = (registers[instruction.b] & registers[instruction.c]) >>> 0;
          break;
        case 42 satisfies Opcode.OrInt32:
          registers[instruction.a] = registers[instruction.b] | registers[instruction.c];
          break;
        case 43 satisfies Opcode.OrUint32:
          registers[instruction.a] = (registers[instruction.b] | registers[instruction.c]) >>> 0;
          break;
        case 44 satisfies Opcode.XorInt32:
          registers[instruction.a] = registers[instruction.b] ^ registers[instruction.c];
          break;
        case 45 satisfies Opcode.XorUint32:
          registers[instruction.a] = (registers[instruction.b] ^ registers[instruction.c]) >>> 0;
          break;
        case 46 satisfies Opcode.CompareWide:
          registers[instruction.a] =
            registers[instruction.b] - registers[instruction.c] ||
            registers[instruction.b + 1] - registers[instruction.c + 1];
          break;
        case 47 satisfies Opcode.ComputeWide: {
          const operator = WIDE_OPERATORS[instruction.d];
          if (registers[instruction.c] === 0 && (operator === '/' || operator === '%')) {
            throw createDivisionFault();
          }
          const result = computeWide(registers, operator, instruction.b, instruction.c);
          writeWide(registers, instruction.a, result, instruction.e === 1);
          break;
        }
        case 48 satisfies Opcode.Widen:
          writeWide(registers, instruction.a, registers[instruction.b], instruction.c === 1);
          break;

        case 49 satisfies Opcode.Jump:
          instruction = instruction.jumpTarget;
          continue;
        case 50 satisfies Opcode.JumpIfZero:
          instruction = registers[instruction.a] === 0 ? instruction.jumpTarget : instruction.next;
          continue;
        case 51 satisfies Opcode.JumpIfNotZero:
          instruction = registers[instruction.a] !== 0 ? instruction.jumpTarget : instruction.next;
          continue;
        case 52 satisfies Opcode.JumpIfEqual:
          instruction =
            registers[instruction.a] === registers[instruction.b] ? instruction.jumpTarget : instruction.next;
          continue;
        case 53 satisfies Opcode.JumpIfNotEqual:
          instruction =
            registers[instruction.a] !== registers[instruction.b] ? instruction.jumpTarget : instruction.next;
          continue;
        case 54 satisfies Opcode.JumpIfLess:
          instruction = registers[instruction.a] < registers[instruction.b] ? instruction.jumpTarget : instruction.next;
          continue;
        case 55 satisfies Opcode.JumpIfNotLess:
          instruction = registers[instruction.a] < registers[instruction.b] ? instruction.next : instruction.jumpTarget;
          continue;
        case 56 satisfies Opcode.JumpIfLessOrEqual:
          instruction =
            registers[instruction.a] <= registers[instruction.b] ? instruction.jumpTarget : instruction.next;
          continue;
        case 57 satisfies Opcode.JumpIfNotLessOrEqual:
          instruction =
            registers[instruction.a] <= registers[instruction.b] ? instruction.next : instruction.jumpTarget;
          continue;
        case 58 satisfies Opcode.JumpIfAnyBit:
          instruction = registers[instruction.a] & registers[instruction.b] ? instruction.jumpTarget : instruction.next;
          continue;
        case 59 satisfies Opcode.JumpIfNoBit:
          instruction = registers[instruction.a] & registers[instruction.b] ? instruction.next : instruction.jumpTarget;
          continue;
        case 60 satisfies Opcode.JumpTable: {
          const index = registers[instruction.a] - instruction.b;
          if (index >= 0 && index < instruction.c) instruction = instructions[instruction.address + 1 + (index | 0)];
          instruction = instruction.jumpTarget;
          continue;
        }

        case 61 satisfies Opcode.LoadInt8:
          registers[instruction.a] = (bytes[(registers[instruction.b] | 0) + instruction.c] << 24) >> 24;
          break;
        case 62 satisfies Opcode.LoadUint8:
          registers[instruction.a] = bytes[(registers[instruction.b] | 0) + instruction.c];
          break;
        case 63 satisfies Opcode.LoadInt16: {
          const address = (registers[instruction.b] | 0) + instruction.c;
          registers[instruction.a] = bytes[address] | ((bytes[address + 1] << 24) >> 16);
          break;
        }
        case 64 satisfies Opcode.LoadUint16: {
          const address = (registers[instruction.b] | 0) + instruction.c;
          registers[instruction.a] = bytes[address] | (bytes[address + 1] << 8);
          break;
        }
        case 65 satisfies Opcode.LoadInt32:
          registers[instruction.a] = view.getInt32((registers[instruction.b] | 0) + instruction.c, true);
          break;
        case 66 satisfies Opcode.LoadUint32:
          registers[instruction.a] = view.getUint32((registers[instruction.b] | 0) + instruction.c, true);
          break;
        case 67 satisfies Opcode.LoadFloat32:
          registers[instruction.a] = view.getFloat32((registers[instruction.b] | 0) + instruction.c, true);
          break;
        case 68 satisfies Opcode.LoadFloat64:
          registers[instruction.a] = view.getFloat64((registers[instruction.b] | 0) + instruction.c, true);
          break;
        case 69 satisfies Opcode.LoadInt64:
          writeWide(registers, instruction.a, loadWide(view, (registers[instruction.b] | 0) + instruction.c), true);
          break;
        case 70 satisfies Opcode.LoadUint64:
          writeWide(registers, instruction.a, loadWide(view, (registers[instruction.b] | 0) + instruction.c), false);
          break;
        case 71 satisfies Opcode.Store8:
          bytes[(registers[instruction.b] | 0) + instruction.c] = registers[instruction.a];
          break;
        case 72 satisfies Opcode.Store16: {
          const address = (registers[instruction.b] | 0) + instruction.c;
          const value = registers[instruction.a] | 0;
          bytes[address] = value;
          bytes[address + 1] = value >> 8;
          break;
        }
        case 73 satisfies Opcode.Store32:
          view.setInt32((registers[instruction.b] | 0) + instruction.c, registers[instruction.a], true);
          break;
        case 74 satisfies Opcode.Store64:
          storeWide(
            view,
            (registers[instruction.b] | 0) + instruction.c,
            registers[instruction.a],
            registers[instruction.a + 1],
          );
          break;
        case 75 satisfies Opcode.StoreFloat32:
          view.setFloat32((registers[instruction.b] | 0) + instruction.c, registers[instruction.a], true);
          break;
        case 76 satisfies Opcode.StoreFloat64:
          view.setFloat64((registers[instruction.b] | 0) + instruction.c, registers[instruction.a], true);
          break;
        case 77 satisfies Opcode.LoadSignedBits:
        case 78 satisfies Opcode.LoadUnsignedBits: {
          const unit = view.getInt32(registers[instruction.b] + instruction.c, true);
          const isSigned = instruction.opcode === Opcode.LoadSignedBits;
          registers[instruction.a] = extractBits(unit, instruction.d, instruction.e, isSigned);
          break;
        }
        case 79 satisfies Opcode.StoreBits: {
          const address = registers[instruction.b] + instruction.c;
          const unit = insertBits(view.getInt32(address, true), instruction.d, instruction.e, registers[instruction.a]);
          view.setInt32(address, unit, true);
          break;
        }

        case 80 satisfies Opcode.IndexArray: {
          const index = registers[instruction.c];
          if (index < 0 || index >= instruction.e) {
            throw new RuntimeFault('runtime:indexOutOfBounds', { index, firstIndex: 0, lastIndex: instruction.e - 1 });
          }
          registers[instruction.a] = registers[instruction.b] + index * instruction.d;
          break;
        }
        case 81 satisfies Opcode.IndexPointer: {
          const base = registers[instruction.b] | 0;
          const elementSize = instruction.d;
          const address = base + registers[instruction.c] * elementSize;
          const objectEnd = objectEnds[base];
          if (
            !(address + elementSize <= objectEnd) ||
            (address < base && (objectEnd === 0 || objectEnds[address] !== objectEnd))
          ) {
            throw space.createIndexFault(base, registers[instruction.c], elementSize);
          }
          registers[instruction.a] = address;
          break;
        }
        case 82 satisfies Opcode.CheckPointer: {
          const address = registers[instruction.a] | 0;
          if (!(address + instruction.b <= objectEnds[address])) throw space.createAccessFault(address, instruction.b);
          break;
        }
        case 83 satisfies Opcode.CheckWritable:
          if (registers[instruction.a] < program.literalEndAddress) throw new RuntimeFault('runtime:writeToLiteral');
          break;
        case 84 satisfies Opcode.CopyBytes:
          budgetCycles -= registers[instruction.c] >> BLOCK_COST_SHIFT;
          bytes.copyWithin(
            registers[instruction.a],
            registers[instruction.b],
            registers[instruction.b] + registers[instruction.c],
          );
          break;
        case 85 satisfies Opcode.ClearBytes:
          budgetCycles -= registers[instruction.b] >> BLOCK_COST_SHIFT;
          bytes.fill(0, registers[instruction.a], registers[instruction.a] + registers[instruction.b]);
          break;

        case 86 satisfies Opcode.Call: {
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
          instruction = callee.entry;
          continue;
        }
        case 87 satisfies Opcode.CheckFunction:
          processor.checkFunctionPointer(registers[instruction.a], instruction.b);
          break;
        case 88 satisfies Opcode.CallNative: {
          processor.instruction = instruction;
          processor.budgetCycles = budgetCycles;
          processor.stepLine = stepLine;
          processor.stepCount += stepCount;
          stepCount = 0;
          const isComplete = invoker.invoke(instruction.a);
          budgetCycles = processor.budgetCycles | 0;
          if (!isComplete) return 'suspended';
          if (bytes !== space.bytes) ({ bytes, view, objectEnds } = space);
          break;
        }
        case 89 satisfies Opcode.Return: {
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
          break;
        }

        case 90 satisfies Opcode.NoOperation:
          break;
        case 91 satisfies Opcode.CheckIdle:
          if (--skippedIdleCheckCount < 0) {
            processor.instruction = instruction;
            processor.budgetCycles = budgetCycles;
            skippedIdleCheckCount = idleDetector.checkPass();
            budgetCycles = processor.budgetCycles | 0;
          }
          break;
        case 92 satisfies Opcode.Idle:
          return 'idle';

        case 93 satisfies Opcode.ResumeHost:
          return 'returned';

        case 94 satisfies Opcode.Finish:
          return 'finished';
      }
      instruction = instruction.next;
    }
  } finally {
    processor.instruction = instruction;
    processor.budgetCycles = budgetCycles;
    processor.stepCount += stepCount;
    processor.stepLine = stepLine;
  }
}
