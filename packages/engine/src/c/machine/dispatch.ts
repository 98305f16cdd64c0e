import { extractBits, insertBits } from './bit-field';
import type { IdleDetector } from './idle-detector';
import type { NativeInvoker } from './native-invoker';
import type { COST_SHIFT, FunctionHeader, MAX_COST_CYCLES, Opcode, STEP_FLAG } from './opcodes';
import type { Processor } from './processor';
import { createStackFault, restoreWindow, saveWindow } from './register-windows';
import { RuntimeFault } from './runtime-fault';
import { computeWide, loadWide, storeWide, WIDE_OPERATORS, writeWide } from './wide-integer';

export type DispatchExit = 'sliceEnd' | 'stop' | 'suspended' | 'idle' | 'returned' | 'finished';

/**
 * Executes instructions until the slice ends or one needs the host, and leaves the program counter on that instruction.
 * Hermes has no JIT and builds a jump table only from literal labels, so constants are literals checked by `satisfies`,
 * and the state lives in locals.
 */
export function dispatchInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
): DispatchExit {
  const { program, code, registers, space, stopThreshold } = processor;
  const { fround, imul } = Math;
  let { bytes, view, objectEnds } = space;
  let pc = processor.programCounter | 0;
  let budgetCycles = processor.budgetCycles | 0;
  let freeStackByteCount = processor.freeStackByteCount | 0;
  let skippedIdleCheckCount = 0;
  let stepCount = 0;
  let lastStepAddress = processor.lastStepAddress | 0;

  try {
    for (;;) {
      const word = code[pc];
      if (word > 0xff) {
        if (word >= stopThreshold) {
          if (pc !== processor.reportedStopAddress) return 'stop';
          if (budgetCycles > 0) processor.reportedStopAddress = -1;
        }
        if (budgetCycles <= 0) return 'sliceEnd';
        budgetCycles -= (word >> (8 satisfies typeof COST_SHIFT)) & (0xfffff satisfies typeof MAX_COST_CYCLES);
        if (word >= (0x10000000 satisfies typeof STEP_FLAG)) {
          stepCount++;
          lastStepAddress = pc;
        }
      }

      switch (word & 0xff) {
        case 0 satisfies Opcode.Move:
          registers[code[pc + 1]] = registers[code[pc + 2]];
          pc += 3;
          continue;
        case 1 satisfies Opcode.WrapInt8:
          registers[code[pc + 1]] = (registers[code[pc + 2]] << 24) >> 24;
          pc += 3;
          continue;
        case 2 satisfies Opcode.WrapUint8:
          registers[code[pc + 1]] = registers[code[pc + 2]] & 0xff;
          pc += 3;
          continue;
        case 3 satisfies Opcode.WrapInt16:
          registers[code[pc + 1]] = (registers[code[pc + 2]] << 16) >> 16;
          pc += 3;
          continue;
        case 4 satisfies Opcode.WrapUint16:
          registers[code[pc + 1]] = registers[code[pc + 2]] & 0xffff;
          pc += 3;
          continue;
        case 5 satisfies Opcode.WrapInt32:
          registers[code[pc + 1]] = registers[code[pc + 2]] | 0;
          pc += 3;
          continue;
        case 6 satisfies Opcode.WrapUint32:
          registers[code[pc + 1]] = registers[code[pc + 2]] >>> 0;
          pc += 3;
          continue;
        case 7 satisfies Opcode.RoundFloat32:
          registers[code[pc + 1]] = fround(registers[code[pc + 2]]);
          pc += 3;
          continue;
        case 8 satisfies Opcode.NarrowWide:
          registers[code[pc + 1]] = ((registers[code[pc + 2]] | 0) + registers[code[pc + 2] + 1]) | 0;
          pc += 3;
          continue;

        case 9 satisfies Opcode.AddInt16:
          registers[code[pc + 1]] = ((registers[code[pc + 2]] + registers[code[pc + 3]]) << 16) >> 16;
          pc += 4;
          continue;
        case 10 satisfies Opcode.AddUint16:
          registers[code[pc + 1]] = (registers[code[pc + 2]] + registers[code[pc + 3]]) & 0xffff;
          pc += 4;
          continue;
        case 11 satisfies Opcode.AddInt32:
          registers[code[pc + 1]] = (registers[code[pc + 2]] + registers[code[pc + 3]]) | 0;
          pc += 4;
          continue;
        case 12 satisfies Opcode.AddUint32:
          registers[code[pc + 1]] = (registers[code[pc + 2]] + registers[code[pc + 3]]) >>> 0;
          pc += 4;
          continue;
        case 13 satisfies Opcode.AddFloat32:
          registers[code[pc + 1]] = fround(registers[code[pc + 2]] + registers[code[pc + 3]]);
          pc += 4;
          continue;
        case 14 satisfies Opcode.AddFloat64:
          registers[code[pc + 1]] = registers[code[pc + 2]] + registers[code[pc + 3]];
          pc += 4;
          continue;
        case 15 satisfies Opcode.SubtractInt16:
          registers[code[pc + 1]] = ((registers[code[pc + 2]] - registers[code[pc + 3]]) << 16) >> 16;
          pc += 4;
          continue;
        case 16 satisfies Opcode.SubtractUint16:
          registers[code[pc + 1]] = (registers[code[pc + 2]] - registers[code[pc + 3]]) & 0xffff;
          pc += 4;
          continue;
        case 17 satisfies Opcode.SubtractInt32:
          registers[code[pc + 1]] = (registers[code[pc + 2]] - registers[code[pc + 3]]) | 0;
          pc += 4;
          continue;
        case 18 satisfies Opcode.SubtractUint32:
          registers[code[pc + 1]] = (registers[code[pc + 2]] - registers[code[pc + 3]]) >>> 0;
          pc += 4;
          continue;
        case 19 satisfies Opcode.SubtractFloat32:
          registers[code[pc + 1]] = fround(registers[code[pc + 2]] - registers[code[pc + 3]]);
          pc += 4;
          continue;
        case 20 satisfies Opcode.SubtractFloat64:
          registers[code[pc + 1]] = registers[code[pc + 2]] - registers[code[pc + 3]];
          pc += 4;
          continue;
        case 21 satisfies Opcode.MultiplyInt16:
          registers[code[pc + 1]] = ((registers[code[pc + 2]] * registers[code[pc + 3]]) << 16) >> 16;
          pc += 4;
          continue;
        case 22 satisfies Opcode.MultiplyUint16:
          registers[code[pc + 1]] = (registers[code[pc + 2]] * registers[code[pc + 3]]) & 0xffff;
          pc += 4;
          continue;
        case 23 satisfies Opcode.MultiplyInt32:
          registers[code[pc + 1]] = imul(registers[code[pc + 2]], registers[code[pc + 3]]);
          pc += 4;
          continue;
        case 24 satisfies Opcode.MultiplyUint32:
          registers[code[pc + 1]] = imul(registers[code[pc + 2]], registers[code[pc + 3]]) >>> 0;
          pc += 4;
          continue;
        case 25 satisfies Opcode.MultiplyFloat32:
          registers[code[pc + 1]] = fround(registers[code[pc + 2]] * registers[code[pc + 3]]);
          pc += 4;
          continue;
        case 26 satisfies Opcode.MultiplyFloat64:
          registers[code[pc + 1]] = registers[code[pc + 2]] * registers[code[pc + 3]];
          pc += 4;
          continue;
        case 27 satisfies Opcode.DivideInt16: {
          const divisor = registers[code[pc + 3]];
          if (divisor === 0) throw new RuntimeFault('runtime:divisionByZero');
          registers[code[pc + 1]] = ((registers[code[pc + 2]] / divisor) << 16) >> 16;
          pc += 4;
          continue;
        }
        case 28 satisfies Opcode.DivideInt32: {
          const divisor = registers[code[pc + 3]];
          if (divisor === 0) throw new RuntimeFault('runtime:divisionByZero');
          registers[code[pc + 1]] = (registers[code[pc + 2]] / divisor) | 0;
          pc += 4;
          continue;
        }
        case 29 satisfies Opcode.DivideUint32: {
          const divisor = registers[code[pc + 3]];
          if (divisor === 0) throw new RuntimeFault('runtime:divisionByZero');
          registers[code[pc + 1]] = (registers[code[pc + 2]] / divisor) >>> 0;
          pc += 4;
          continue;
        }
        case 30 satisfies Opcode.DivideFloat32:
          registers[code[pc + 1]] = fround(registers[code[pc + 2]] / registers[code[pc + 3]]);
          pc += 4;
          continue;
        case 31 satisfies Opcode.DivideFloat64:
          registers[code[pc + 1]] = registers[code[pc + 2]] / registers[code[pc + 3]];
          pc += 4;
          continue;
        case 32 satisfies Opcode.RemainderInt32: {
          const divisor = registers[code[pc + 3]];
          if (divisor === 0) throw new RuntimeFault('runtime:divisionByZero');
          registers[code[pc + 1]] = ((registers[code[pc + 2]] | 0) % (divisor | 0)) | 0;
          pc += 4;
          continue;
        }
        case 33 satisfies Opcode.RemainderUint32: {
          const divisor = registers[code[pc + 3]];
          if (divisor === 0) throw new RuntimeFault('runtime:divisionByZero');
          registers[code[pc + 1]] = ((registers[code[pc + 2]] >>> 0) % (divisor >>> 0)) >>> 0;
          pc += 4;
          continue;
        }
        case 34 satisfies Opcode.ShiftLeftInt16: {
          const count = registers[code[pc + 3]] & 0xff;
          registers[code[pc + 1]] = count > 31 ? 0 : ((registers[code[pc + 2]] << count) << 16) >> 16;
          pc += 4;
          continue;
        }
        case 35 satisfies Opcode.ShiftLeftUint16: {
          const count = registers[code[pc + 3]] & 0xff;
          registers[code[pc + 1]] = count > 31 ? 0 : (registers[code[pc + 2]] << count) & 0xffff;
          pc += 4;
          continue;
        }
        case 36 satisfies Opcode.ShiftLeftInt32: {
          const count = registers[code[pc + 3]] & 0xff;
          registers[code[pc + 1]] = count > 31 ? 0 : registers[code[pc + 2]] << count;
          pc += 4;
          continue;
        }
        case 37 satisfies Opcode.ShiftLeftUint32: {
          const count = registers[code[pc + 3]] & 0xff;
          registers[code[pc + 1]] = count > 31 ? 0 : (registers[code[pc + 2]] << count) >>> 0;
          pc += 4;
          continue;
        }
        case 38 satisfies Opcode.ShiftRightInt32: {
          const count = registers[code[pc + 3]] & 0xff;
          registers[code[pc + 1]] = registers[code[pc + 2]] >> (count > 31 ? 31 : count);
          pc += 4;
          continue;
        }
        case 39 satisfies Opcode.ShiftRightUint32: {
          const count = registers[code[pc + 3]] & 0xff;
          registers[code[pc + 1]] = count > 31 ? 0 : registers[code[pc + 2]] >>> count;
          pc += 4;
          continue;
        }
        case 40 satisfies Opcode.AndInt32:
          registers[code[pc + 1]] = registers[code[pc + 2]] & registers[code[pc + 3]];
          pc += 4;
          continue;
        case 41 satisfies Opcode.AndUint32:
          registers[code[pc + 1]] = (registers[code[pc + 2]] & registers[code[pc + 3]]) >>> 0;
          pc += 4;
          continue;
        case 42 satisfies Opcode.OrInt32:
          registers[code[pc + 1]] = registers[code[pc + 2]] | registers[code[pc + 3]];
          pc += 4;
          continue;
        case 43 satisfies Opcode.OrUint32:
          registers[code[pc + 1]] = (registers[code[pc + 2]] | registers[code[pc + 3]]) >>> 0;
          pc += 4;
          continue;
        case 44 satisfies Opcode.XorInt32:
          registers[code[pc + 1]] = registers[code[pc + 2]] ^ registers[code[pc + 3]];
          pc += 4;
          continue;
        case 45 satisfies Opcode.XorUint32:
          registers[code[pc + 1]] = (registers[code[pc + 2]] ^ registers[code[pc + 3]]) >>> 0;
          pc += 4;
          continue;
        case 46 satisfies Opcode.CompareWide:
          registers[code[pc + 1]] =
            registers[code[pc + 2]] - registers[code[pc + 3]] ||
            registers[code[pc + 2] + 1] - registers[code[pc + 3] + 1];
          pc += 4;
          continue;
        case 47 satisfies Opcode.ComputeWide: {
          const operator = WIDE_OPERATORS[code[pc + 4]];
          if (registers[code[pc + 3]] === 0 && (operator === '/' || operator === '%')) {
            throw new RuntimeFault('runtime:divisionByZero');
          }
          const result = computeWide(registers, operator, code[pc + 2], code[pc + 3]);
          writeWide(registers, code[pc + 1], result, code[pc + 5] === 1);
          pc += 6;
          continue;
        }
        case 48 satisfies Opcode.Widen:
          writeWide(registers, code[pc + 1], registers[code[pc + 2]], code[pc + 3] === 1);
          pc += 4;
          continue;

        case 49 satisfies Opcode.Jump:
          pc = code[pc + 1];
          continue;
        case 50 satisfies Opcode.JumpIfZero:
          pc = registers[code[pc + 2]] === 0 ? code[pc + 1] : pc + 3;
          continue;
        case 51 satisfies Opcode.JumpIfNotZero:
          pc = registers[code[pc + 2]] === 0 ? pc + 3 : code[pc + 1];
          continue;
        case 52 satisfies Opcode.JumpIfEqual:
          pc = registers[code[pc + 2]] === registers[code[pc + 3]] ? code[pc + 1] : pc + 4;
          continue;
        case 53 satisfies Opcode.JumpIfNotEqual:
          pc = registers[code[pc + 2]] === registers[code[pc + 3]] ? pc + 4 : code[pc + 1];
          continue;
        case 54 satisfies Opcode.JumpIfLess:
          pc = registers[code[pc + 2]] < registers[code[pc + 3]] ? code[pc + 1] : pc + 4;
          continue;
        case 55 satisfies Opcode.JumpIfNotLess:
          pc = registers[code[pc + 2]] < registers[code[pc + 3]] ? pc + 4 : code[pc + 1];
          continue;
        case 56 satisfies Opcode.JumpIfLessOrEqual:
          pc = registers[code[pc + 2]] <= registers[code[pc + 3]] ? code[pc + 1] : pc + 4;
          continue;
        case 57 satisfies Opcode.JumpIfNotLessOrEqual:
          pc = registers[code[pc + 2]] <= registers[code[pc + 3]] ? pc + 4 : code[pc + 1];
          continue;
        case 58 satisfies Opcode.JumpIfAnyBit:
          pc = registers[code[pc + 2]] & registers[code[pc + 3]] ? code[pc + 1] : pc + 4;
          continue;
        case 59 satisfies Opcode.JumpIfNoBit:
          pc = registers[code[pc + 2]] & registers[code[pc + 3]] ? pc + 4 : code[pc + 1];
          continue;
        case 60 satisfies Opcode.JumpTable: {
          const index = registers[code[pc + 2]] - code[pc + 3];
          pc = index >= 0 && index < code[pc + 4] ? code[pc + 5 + (index | 0)] : code[pc + 1];
          continue;
        }

        case 61 satisfies Opcode.LoadInt8:
          registers[code[pc + 1]] = (bytes[(registers[code[pc + 2]] | 0) + code[pc + 3]] << 24) >> 24;
          pc += 4;
          continue;
        case 62 satisfies Opcode.LoadUint8:
          registers[code[pc + 1]] = bytes[(registers[code[pc + 2]] | 0) + code[pc + 3]];
          pc += 4;
          continue;
        case 63 satisfies Opcode.LoadInt16: {
          const address = (registers[code[pc + 2]] | 0) + code[pc + 3];
          registers[code[pc + 1]] = bytes[address] | ((bytes[address + 1] << 24) >> 16);
          pc += 4;
          continue;
        }
        case 64 satisfies Opcode.LoadUint16: {
          const address = (registers[code[pc + 2]] | 0) + code[pc + 3];
          registers[code[pc + 1]] = bytes[address] | (bytes[address + 1] << 8);
          pc += 4;
          continue;
        }
        case 65 satisfies Opcode.LoadInt32:
          registers[code[pc + 1]] = view.getInt32((registers[code[pc + 2]] | 0) + code[pc + 3], true);
          pc += 4;
          continue;
        case 66 satisfies Opcode.LoadUint32:
          registers[code[pc + 1]] = view.getUint32((registers[code[pc + 2]] | 0) + code[pc + 3], true);
          pc += 4;
          continue;
        case 67 satisfies Opcode.LoadFloat32:
          registers[code[pc + 1]] = view.getFloat32((registers[code[pc + 2]] | 0) + code[pc + 3], true);
          pc += 4;
          continue;
        case 68 satisfies Opcode.LoadFloat64:
          registers[code[pc + 1]] = view.getFloat64((registers[code[pc + 2]] | 0) + code[pc + 3], true);
          pc += 4;
          continue;
        case 69 satisfies Opcode.LoadInt64:
          writeWide(registers, code[pc + 1], loadWide(view, (registers[code[pc + 2]] | 0) + code[pc + 3]), true);
          pc += 4;
          continue;
        case 70 satisfies Opcode.LoadUint64:
          writeWide(registers, code[pc + 1], loadWide(view, (registers[code[pc + 2]] | 0) + code[pc + 3]), false);
          pc += 4;
          continue;
        case 71 satisfies Opcode.Store8:
          bytes[(registers[code[pc + 2]] | 0) + code[pc + 3]] = registers[code[pc + 1]];
          pc += 4;
          continue;
        case 72 satisfies Opcode.Store16: {
          const address = (registers[code[pc + 2]] | 0) + code[pc + 3];
          const value = registers[code[pc + 1]] | 0;
          bytes[address] = value;
          bytes[address + 1] = value >> 8;
          pc += 4;
          continue;
        }
        case 73 satisfies Opcode.Store32:
          view.setInt32((registers[code[pc + 2]] | 0) + code[pc + 3], registers[code[pc + 1]], true);
          pc += 4;
          continue;
        case 74 satisfies Opcode.Store64:
          storeWide(
            view,
            (registers[code[pc + 2]] | 0) + code[pc + 3],
            registers[code[pc + 1]],
            registers[code[pc + 1] + 1],
          );
          pc += 4;
          continue;
        case 75 satisfies Opcode.StoreFloat32:
          view.setFloat32((registers[code[pc + 2]] | 0) + code[pc + 3], registers[code[pc + 1]], true);
          pc += 4;
          continue;
        case 76 satisfies Opcode.StoreFloat64:
          view.setFloat64((registers[code[pc + 2]] | 0) + code[pc + 3], registers[code[pc + 1]], true);
          pc += 4;
          continue;
        case 77 satisfies Opcode.LoadBits: {
          const unit = view.getInt32(registers[code[pc + 2]] + code[pc + 3], true);
          registers[code[pc + 1]] = extractBits(unit, code[pc + 4], code[pc + 5], code[pc + 6] === 1);
          pc += 7;
          continue;
        }
        case 78 satisfies Opcode.StoreBits: {
          const address = registers[code[pc + 2]] + code[pc + 3];
          const unit = insertBits(view.getInt32(address, true), code[pc + 4], code[pc + 5], registers[code[pc + 1]]);
          view.setInt32(address, unit, true);
          pc += 6;
          continue;
        }

        case 79 satisfies Opcode.IndexArray: {
          const index = registers[code[pc + 3]];
          if (index < 0 || index >= code[pc + 5]) {
            throw new RuntimeFault('runtime:indexOutOfBounds', { index, firstIndex: 0, lastIndex: code[pc + 5] - 1 });
          }
          registers[code[pc + 1]] = registers[code[pc + 2]] + index * code[pc + 4];
          pc += 6;
          continue;
        }
        case 80 satisfies Opcode.IndexPointer: {
          const base = registers[code[pc + 2]] | 0;
          const elementSize = code[pc + 4];
          const address = base + registers[code[pc + 3]] * elementSize;
          const objectEnd = objectEnds[base];
          if (
            !(address + elementSize <= objectEnd) ||
            (address < base && (objectEnd === 0 || objectEnds[address] !== objectEnd))
          ) {
            throw space.createIndexFault(base, registers[code[pc + 3]], elementSize);
          }
          registers[code[pc + 1]] = address;
          pc += 5;
          continue;
        }
        case 81 satisfies Opcode.CheckPointer: {
          const address = registers[code[pc + 1]] | 0;
          if (!(address + code[pc + 2] <= objectEnds[address])) throw space.createAccessFault(address, code[pc + 2]);
          pc += 3;
          continue;
        }
        case 82 satisfies Opcode.CheckWritable:
          if (registers[code[pc + 1]] < program.literalEndAddress) throw new RuntimeFault('runtime:writeToLiteral');
          pc += 2;
          continue;
        case 83 satisfies Opcode.CopyBytes:
          bytes.copyWithin(
            registers[code[pc + 1]],
            registers[code[pc + 2]],
            registers[code[pc + 2]] + registers[code[pc + 3]],
          );
          pc += 4;
          continue;
        case 84 satisfies Opcode.ClearBytes:
          bytes.fill(0, registers[code[pc + 1]], registers[code[pc + 1]] + registers[code[pc + 2]]);
          pc += 3;
          continue;

        case 85 satisfies Opcode.Call: {
          const header = registers[code[pc + 1]] | 0;
          const windowStart = code[header];
          const parameterCount = code[header + (2 satisfies FunctionHeader.ParameterCount)];
          const returnAddress = pc + 4 + code[pc + 2];
          freeStackByteCount -= code[header + (3 satisfies FunctionHeader.StackByteCount)];
          if (freeStackByteCount < 0) throw createStackFault(processor, header);
          if (registers[windowStart] === 0) {
            for (let index = 1; index <= parameterCount; index++) {
              registers[windowStart + index] = registers[code[pc + 2 + index]];
            }
            registers[windowStart] = returnAddress;
          } else {
            saveWindow(processor, header, pc + 3);
            // The sign tells `Return` to restore the window.
            registers[windowStart] = -returnAddress;
          }
          const frameOwner = code[header + (4 satisfies FunctionHeader.FrameOwner)];
          if (frameOwner !== 0) {
            const info = program.functions[frameOwner - 1];
            registers[info.frameRegister] = space.pushFrame(info);
          }
          pc = header + (5 satisfies FunctionHeader.Length);
          continue;
        }
        case 86 satisfies Opcode.ResolveFunction: {
          const header = processor.resolveFunction(registers[code[pc + 2]]).address;
          if (code[header + (2 satisfies FunctionHeader.ParameterCount)] > code[pc + 3]) {
            throw new RuntimeFault('runtime:badFunctionPointer');
          }
          registers[code[pc + 1]] = header;
          pc += 4;
          continue;
        }
        case 87 satisfies Opcode.CallNative: {
          processor.programCounter = pc;
          processor.budgetCycles = budgetCycles;
          const isComplete = invoker.invoke(code[pc + 1]);
          budgetCycles = processor.budgetCycles | 0;
          if (!isComplete) return 'suspended';
          if (bytes !== space.bytes) ({ bytes, view, objectEnds } = space);
          pc += 2;
          continue;
        }
        case 88 satisfies Opcode.Return: {
          const registerCount = code[pc + 2];
          const value = registers[code[pc + 1]];
          const remainder = registerCount === 2 ? registers[code[pc + 1] + 1] : 0;
          const header = code[pc + 3];
          freeStackByteCount += code[header + (3 satisfies FunctionHeader.StackByteCount)];
          const frameOwner = code[header + (4 satisfies FunctionHeader.FrameOwner)];
          if (frameOwner !== 0) space.popFrame(program.functions[frameOwner - 1]);
          pc = registers[code[header]] | 0;
          if (pc > 0) {
            registers[code[header]] = 0;
          } else {
            pc = -pc;
            restoreWindow(processor, header);
          }
          if (registerCount > 0) registers[code[pc - 1]] = value;
          if (registerCount === 2) registers[code[pc - 1] + 1] = remainder;
          continue;
        }

        case 89 satisfies Opcode.NoOperation:
          pc += 1;
          continue;
        case 90 satisfies Opcode.CheckIdle:
          if (--skippedIdleCheckCount < 0) {
            processor.programCounter = pc;
            processor.budgetCycles = budgetCycles;
            skippedIdleCheckCount = idleDetector.checkPass();
            budgetCycles = processor.budgetCycles | 0;
          }
          pc += 1;
          continue;
        case 91 satisfies Opcode.Idle:
          return 'idle';

        case 92 satisfies Opcode.ResumeHost:
          return 'returned';

        case 93 satisfies Opcode.Finish:
          return 'finished';

        default:
          throw new RangeError(`Unknown opcode ${word & 0xff} at code address ${pc}`);
      }
    }
  } finally {
    processor.programCounter = pc;
    processor.budgetCycles = budgetCycles;
    processor.freeStackByteCount = freeStackByteCount;
    processor.stepCount += stepCount;
    processor.lastStepAddress = lastStepAddress;
  }
}
