import { extractBits, insertBits } from './bit-field';
import type { IdleDetector } from './idle-detector';
import type { Instruction } from './instruction';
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

function createArrayFault({ e: firstIndex, f: endIndex }: Instruction, index: number): RuntimeFault {
  return new RuntimeFault('runtime:indexOutOfBounds', {
    index: index - firstIndex,
    firstIndex: 0,
    lastIndex: endIndex - firstIndex - 1,
  });
}

/** Executes instructions until the slice ends or one needs the host, and leaves the processor at that instruction. */
export function dispatchInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
): DispatchExit {
  const { tracer } = processor;
  const isDebugging = processor.isStepping || processor.hasBreakpoints;
  for (;;) {
    const minCostCycles = tracer.isActive ? 0 : 1;
    const checkedBudgetCycles = tracer.isActive || isDebugging ? MAX_BUDGET_CYCLES : 0;
    const exit = executeInstructions(processor, invoker, idleDetector, minCostCycles, checkedBudgetCycles);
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
 */
function executeInstructions<Context>(
  processor: Processor,
  invoker: NativeInvoker<Context>,
  idleDetector: IdleDetector,
  minCostCycles: number,
  checkedBudgetCycles: number,
): DispatchExit | 'restart' {
  const { program, registers, space, tracer } = processor;
  const { instructions, functions } = program;
  const { fround, imul } = Math;
  let { bytes, halfWords, view, objectEnds } = space;
  let { instruction, lastStep, freeStackByteCount } = processor;
  let stepCount = 0;
  let budgetCycles = processor.budgetCycles | 0;
  let address = 0;

  try {
    blocks: for (;;) {
      if (budgetCycles <= checkedBudgetCycles) {
        if (minCostCycles === 0 && !tracer.traceInstruction(instruction)) return 'restart';
        if (instruction.isStep && processor.shouldStop(instruction, budgetCycles > 0)) return 'stop';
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

          case 9 satisfies Opcode.AddImmediateInt16:
            registers[instruction.a] = ((registers[instruction.b] + instruction.d) << 16) >> 16;
            continue;
          case 10 satisfies Opcode.SubtractImmediateInt16:
            registers[instruction.a] = ((registers[instruction.b] - instruction.d) << 16) >> 16;
            continue;
          case 11 satisfies Opcode.RemainderImmediateInt32:
            registers[instruction.a] = ((registers[instruction.b] | 0) % instruction.d) | 0;
            continue;
          case 12 satisfies Opcode.ShiftRightImmediateInt32:
            registers[instruction.a] = registers[instruction.b] >> instruction.d;
            continue;
          case 13 satisfies Opcode.AndImmediateInt32:
            registers[instruction.a] = registers[instruction.b] & instruction.d;
            continue;

          case 14 satisfies Opcode.AddUint8:
            registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) & 0xff;
            continue;
          case 15 satisfies Opcode.AddInt16:
            registers[instruction.a] = ((registers[instruction.b] + registers[instruction.c]) << 16) >> 16;
            continue;
          case 16 satisfies Opcode.AddUint16:
            registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) & 0xffff;
            continue;
          case 17 satisfies Opcode.AddInt32:
            registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) | 0;
            continue;
          case 18 satisfies Opcode.AddUint32:
            registers[instruction.a] = (registers[instruction.b] + registers[instruction.c]) >>> 0;
            continue;
          case 19 satisfies Opcode.AddFloat32:
            registers[instruction.a] = fround(registers[instruction.b] + registers[instruction.c]);
            continue;
          case 20 satisfies Opcode.AddFloat64:
            registers[instruction.a] = registers[instruction.b] + registers[instruction.c];
            continue;
          case 21 satisfies Opcode.SubtractUint8:
            registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) & 0xff;
            continue;
          case 22 satisfies Opcode.SubtractInt16:
            registers[instruction.a] = ((registers[instruction.b] - registers[instruction.c]) << 16) >> 16;
            continue;
          case 23 satisfies Opcode.SubtractUint16:
            registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) & 0xffff;
            continue;
          case 24 satisfies Opcode.SubtractInt32:
            registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) | 0;
            continue;
          case 25 satisfies Opcode.SubtractUint32:
            registers[instruction.a] = (registers[instruction.b] - registers[instruction.c]) >>> 0;
            continue;
          case 26 satisfies Opcode.SubtractFloat32:
            registers[instruction.a] = fround(registers[instruction.b] - registers[instruction.c]);
            continue;
          case 27 satisfies Opcode.SubtractFloat64:
            registers[instruction.a] = registers[instruction.b] - registers[instruction.c];
            continue;
          case 28 satisfies Opcode.MultiplyUint8:
            registers[instruction.a] = (registers[instruction.b] * registers[instruction.c]) & 0xff;
            continue;
          case 29 satisfies Opcode.MultiplyInt16:
            registers[instruction.a] = ((registers[instruction.b] * registers[instruction.c]) << 16) >> 16;
            continue;
          case 30 satisfies Opcode.MultiplyUint16:
            registers[instruction.a] = (registers[instruction.b] * registers[instruction.c]) & 0xffff;
            continue;
          case 31 satisfies Opcode.MultiplyInt32:
            registers[instruction.a] = imul(registers[instruction.b], registers[instruction.c]);
            continue;
          case 32 satisfies Opcode.MultiplyUint32:
            registers[instruction.a] = imul(registers[instruction.b], registers[instruction.c]) >>> 0;
            continue;
          case 33 satisfies Opcode.MultiplyFloat32:
            registers[instruction.a] = fround(registers[instruction.b] * registers[instruction.c]);
            continue;
          case 34 satisfies Opcode.MultiplyFloat64:
            registers[instruction.a] = registers[instruction.b] * registers[instruction.c];
            continue;
          case 35 satisfies Opcode.DivideInt16: {
            const divisor = registers[instruction.c];
            if (divisor === 0) throw createDivisionFault();
            registers[instruction.a] = ((registers[instruction.b] / divisor) << 16) >> 16;
            continue;
          }
          case 36 satisfies Opcode.DivideInt32: {
            const divisor = registers[instruction.c];
            if (divisor === 0) throw createDivisionFault();
            registers[instruction.a] = (registers[instruction.b] / divisor) | 0;
            continue;
          }
          case 37 satisfies Opcode.DivideUint32: {
            const divisor = registers[instruction.c];
            if (divisor === 0) throw createDivisionFault();
            registers[instruction.a] = (registers[instruction.b] / divisor) >>> 0;
            continue;
          }
          case 38 satisfies Opcode.DivideFloat32:
            registers[instruction.a] = fround(registers[instruction.b] / registers[instruction.c]);
            continue;
          case 39 satisfies Opcode.DivideFloat64:
            registers[instruction.a] = registers[instruction.b] / registers[instruction.c];
            continue;
          case 40 satisfies Opcode.RemainderInt32: {
            const divisor = registers[instruction.c];
            if (divisor === 0) throw createDivisionFault();
            registers[instruction.a] = ((registers[instruction.b] | 0) % (divisor | 0)) | 0;
            continue;
          }
          case 41 satisfies Opcode.RemainderUint32: {
            const divisor = registers[instruction.c];
            if (divisor === 0) throw createDivisionFault();
            registers[instruction.a] = ((registers[instruction.b] >>> 0) % (divisor >>> 0)) >>> 0;
            continue;
          }
          case 42 satisfies Opcode.ShiftLeftUint8: {
            const count = registers[instruction.c] & 0xff;
            registers[instruction.a] = count > 31 ? 0 : (registers[instruction.b] << count) & 0xff;
            continue;
          }
          case 43 satisfies Opcode.ShiftLeftInt16: {
            const count = registers[instruction.c] & 0xff;
            registers[instruction.a] = count > 31 ? 0 : ((registers[instruction.b] << count) << 16) >> 16;
            continue;
          }
          case 44 satisfies Opcode.ShiftLeftUint16: {
            const count = registers[instruction.c] & 0xff;
            registers[instruction.a] = count > 31 ? 0 : (registers[instruction.b] << count) & 0xffff;
            continue;
          }
          case 45 satisfies Opcode.ShiftLeftInt32: {
            const count = registers[instruction.c] & 0xff;
            registers[instruction.a] = count > 31 ? 0 : registers[instruction.b] << count;
            continue;
          }
          case 46 satisfies Opcode.ShiftLeftUint32: {
            const count = registers[instruction.c] & 0xff;
            registers[instruction.a] = count > 31 ? 0 : (registers[instruction.b] << count) >>> 0;
            continue;
          }
          case 47 satisfies Opcode.ShiftRightInt32: {
            const count = registers[instruction.c] & 0xff;
            registers[instruction.a] = registers[instruction.b] >> (count > 31 ? 31 : count);
            continue;
          }
          case 48 satisfies Opcode.ShiftRightUint32: {
            const count = registers[instruction.c] & 0xff;
            registers[instruction.a] = count > 31 ? 0 : registers[instruction.b] >>> count;
            continue;
          }
          case 49 satisfies Opcode.AndInt32:
            registers[instruction.a] = registers[instruction.b] & registers[instruction.c];
            continue;
          case 50 satisfies Opcode.AndUint32:
            registers[instruction.a] = (registers[instruction.b] & registers[instruction.c]) >>> 0;
            continue;
          case 51 satisfies Opcode.OrInt32:
            registers[instruction.a] = registers[instruction.b] | registers[instruction.c];
            continue;
          case 52 satisfies Opcode.OrUint32:
            registers[instruction.a] = (registers[instruction.b] | registers[instruction.c]) >>> 0;
            continue;
          case 53 satisfies Opcode.XorInt32:
            registers[instruction.a] = registers[instruction.b] ^ registers[instruction.c];
            continue;
          case 54 satisfies Opcode.XorUint32:
            registers[instruction.a] = (registers[instruction.b] ^ registers[instruction.c]) >>> 0;
            continue;
          case 55 satisfies Opcode.CompareWide:
            registers[instruction.a] =
              registers[instruction.b] - registers[instruction.c] ||
              registers[instruction.b + 1] - registers[instruction.c + 1];
            continue;
          case 56 satisfies Opcode.ComputeWide: {
            const operator = WIDE_OPERATORS[instruction.d];
            if (registers[instruction.c] === 0 && (operator === '/' || operator === '%')) {
              throw createDivisionFault();
            }
            const result = computeWide(registers, operator, instruction.b, instruction.c);
            writeWide(registers, instruction.a, result, instruction.e === 1);
            continue;
          }
          case 57 satisfies Opcode.Widen:
            writeWide(registers, instruction.a, registers[instruction.b], instruction.c === 1);
            continue;

          case 58 satisfies Opcode.Jump:
            instruction = instruction.jumpTarget;
            continue blocks;
          case 59 satisfies Opcode.JumpIfZero:
            instruction = registers[instruction.a] === 0 ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 60 satisfies Opcode.JumpIfNotZero:
            instruction = registers[instruction.a] !== 0 ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 61 satisfies Opcode.JumpIfEqual:
            instruction =
              registers[instruction.a] === registers[instruction.b] ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 62 satisfies Opcode.JumpIfNotEqual:
            instruction =
              registers[instruction.a] !== registers[instruction.b] ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 63 satisfies Opcode.JumpIfLess:
            instruction =
              registers[instruction.a] < registers[instruction.b] ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 64 satisfies Opcode.JumpIfNotLess:
            instruction =
              registers[instruction.a] < registers[instruction.b] ? instruction.next : instruction.jumpTarget;
            continue blocks;
          case 65 satisfies Opcode.JumpIfLessOrEqual:
            instruction =
              registers[instruction.a] <= registers[instruction.b] ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 66 satisfies Opcode.JumpIfNotLessOrEqual:
            instruction =
              registers[instruction.a] <= registers[instruction.b] ? instruction.next : instruction.jumpTarget;
            continue blocks;
          case 67 satisfies Opcode.JumpIfAnyBit:
            instruction =
              registers[instruction.a] & registers[instruction.b] ? instruction.jumpTarget : instruction.next;
            continue blocks;
          case 68 satisfies Opcode.JumpIfNoBit:
            instruction =
              registers[instruction.a] & registers[instruction.b] ? instruction.next : instruction.jumpTarget;
            continue blocks;
          case 69 satisfies Opcode.JumpTable: {
            const index = registers[instruction.a] - instruction.b;
            const isInTable = index >= 0 && index < instruction.c;
            instruction = (isInTable ? instructions[instruction.address + 1 + (index | 0)] : instruction).jumpTarget;
            continue blocks;
          }
          case 70 satisfies Opcode.RepeatCountedLoop: {
            const step = instruction.d;
            const counter = registers[instruction.a] + step;
            const limit = registers[instruction.b] - registers[instruction.c] + instruction.f;
            if (step > 0 ? counter >= limit || limit > instruction.e : counter <= limit || limit < instruction.e)
              continue;
            if (budgetCycles <= checkedBudgetCycles) continue;
            registers[instruction.a] = counter;
            budgetCycles -= instruction.g;
            stepCount++;
            lastStep = instruction;
            instruction = instruction.jumpTarget;
            continue blocks;
          }

          case 71 satisfies Opcode.AccessMemory:
            address = (registers[instruction.b] | 0) + instruction.g;
            break;
          case 72 satisfies Opcode.Dereference: {
            const pointer = registers[instruction.b] | 0;
            address = pointer + instruction.g;
            if (pointer + instruction.c <= objectEnds[pointer]) break;
            throw space.createAccessFault(pointer, instruction.c);
          }
          case 73 satisfies Opcode.IndexArray: {
            const index = registers[instruction.c];
            address = (registers[instruction.b] + index * instruction.d + instruction.g) | 0;
            if (index >= instruction.e && index < instruction.f) break;
            throw createArrayFault(instruction, index);
          }
          case 74 satisfies Opcode.IndexPointer: {
            const base = registers[instruction.b];
            const elementAddress = base + registers[instruction.c] * instruction.d + instruction.g;
            address = elementAddress | 0;
            if (!(elementAddress + instruction.e <= objectEnds[base] && elementAddress >= base))
              processor.checkElement(instruction);
            break;
          }
          case 75 satisfies Opcode.LoadArrayUint8: {
            const index = registers[instruction.c];
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            registers[instruction.a] = bytes[registers[instruction.b] + index + instruction.g];
            continue;
          }
          case 76 satisfies Opcode.LoadPointerUint8: {
            const base = registers[instruction.b];
            address = base + registers[instruction.c] + instruction.g;
            if (!(address < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            registers[instruction.a] = bytes[address];
            continue;
          }
          case 77 satisfies Opcode.StoreArray8: {
            const index = registers[instruction.c];
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            bytes[registers[instruction.b] + index + instruction.g] = registers[instruction.a];
            continue;
          }
          case 78 satisfies Opcode.StorePointer8: {
            const base = registers[instruction.b];
            address = base + registers[instruction.c] + instruction.g;
            if (!(address < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            bytes[address] = registers[instruction.a];
            continue;
          }
          case 79 satisfies Opcode.LoadArrayInt16: {
            const index = registers[instruction.c];
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            address = registers[instruction.b] + index * 2 + instruction.g;
            registers[instruction.a] = address & 1 ? view.getInt16(address, true) : halfWords[address >> 1];
            continue;
          }
          case 80 satisfies Opcode.LoadPointerInt16: {
            const base = registers[instruction.b];
            address = base + registers[instruction.c] * 2 + instruction.g;
            if (!(address + 1 < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            registers[instruction.a] = address & 1 ? view.getInt16(address, true) : halfWords[address >> 1];
            continue;
          }
          case 81 satisfies Opcode.StoreArray16: {
            const index = registers[instruction.c];
            if (index < instruction.e || index >= instruction.f) throw createArrayFault(instruction, index);
            address = registers[instruction.b] + index * 2 + instruction.g;
            if (address & 1) view.setInt16(address, registers[instruction.a], true);
            else halfWords[address >> 1] = registers[instruction.a];
            continue;
          }
          case 82 satisfies Opcode.StorePointer16: {
            const base = registers[instruction.b];
            address = base + registers[instruction.c] * 2 + instruction.g;
            if (!(address + 1 < objectEnds[base] && address >= base)) processor.checkElement(instruction);
            if (address & 1) view.setInt16(address, registers[instruction.a], true);
            else halfWords[address >> 1] = registers[instruction.a];
            continue;
          }

          case 83 satisfies Opcode.LoadFieldInt16: {
            const pointer = registers[instruction.b];
            if (!(pointer + instruction.c <= objectEnds[pointer]))
              throw space.createAccessFault(pointer, instruction.c);
            address = pointer + instruction.g;
            registers[instruction.a] = address & 1 ? view.getInt16(address, true) : halfWords[address >> 1];
            continue;
          }
          case 84 satisfies Opcode.LoadFieldUint16: {
            const pointer = registers[instruction.b];
            if (!(pointer + instruction.c <= objectEnds[pointer]))
              throw space.createAccessFault(pointer, instruction.c);
            address = pointer + instruction.g;
            registers[instruction.a] = address & 1 ? view.getUint16(address, true) : halfWords[address >> 1] & 0xffff;
            continue;
          }

          case 85 satisfies Opcode.CheckWritable:
            if (registers[instruction.a] < program.literalEndAddress) throw new RuntimeFault('runtime:writeToLiteral');
            continue;
          case 86 satisfies Opcode.CopyBytes:
            budgetCycles -= registers[instruction.c] >> BLOCK_COST_SHIFT;
            bytes.copyWithin(
              registers[instruction.a],
              registers[instruction.b],
              registers[instruction.b] + registers[instruction.c],
            );
            continue;
          case 87 satisfies Opcode.ClearBytes:
            budgetCycles -= registers[instruction.b] >> BLOCK_COST_SHIFT;
            bytes.fill(0, registers[instruction.a], registers[instruction.a] + registers[instruction.b]);
            continue;

          case 88 satisfies Opcode.Call: {
            const knownWindowStart = instruction.d;
            if (knownWindowStart > 0 && registers[knownWindowStart] === 0 && freeStackByteCount >= instruction.e) {
              freeStackByteCount -= instruction.e;
              registers[knownWindowStart] = instruction.address + 1;
              registers[knownWindowStart + 1] = registers[instruction.c];
              for (let index = 1; index < instruction.f; index++) {
                registers[knownWindowStart + 1 + index] = registers[instruction.argumentRegisters[index]];
              }
              instruction = instruction.jumpTarget;
              continue blocks;
            }

            const callee = functions[(registers[instruction.b] | 0) - 1];
            const { windowStart, parameterCount } = callee;
            const { argumentRegisters } = instruction;
            freeStackByteCount -= callee.stackByteCount;
            if (freeStackByteCount < 0) throw new RuntimeFault('runtime:stackOverflow', { name: callee.name });
            if (registers[windowStart] === 0) {
              for (let index = 0; index < parameterCount; index++) {
                registers[windowStart + 1 + index] = registers[argumentRegisters[index]];
              }
              registers[windowStart] = instruction.address + 1;
            } else {
              processor.saveWindow(callee, instruction);
            }
            if (callee.frameSize > 0) {
              budgetCycles -= callee.frameSize >> BLOCK_COST_SHIFT;
              processor.registers[callee.frameRegister] = space.pushFrame(callee);
            }
            instruction = callee.entry;
            if (registers !== processor.registers) return 'restart';
            continue blocks;
          }
          case 89 satisfies Opcode.CheckFunction:
            processor.checkFunctionPointer(registers[instruction.a], instruction.b);
            continue;
          case 90 satisfies Opcode.CallNative: {
            processor.instruction = instruction;
            processor.budgetCycles = budgetCycles;
            processor.lastStep = lastStep;
            processor.stepCount += stepCount;
            stepCount = 0;
            const isComplete = invoker.invoke(instruction.a);
            budgetCycles = processor.budgetCycles | 0;
            if (!isComplete) return 'suspended';
            if (bytes !== space.bytes) ({ bytes, halfWords, view, objectEnds } = space);
            continue;
          }
          case 91 satisfies Opcode.Return: {
            const registerCount = instruction.b;
            const windowStart = instruction.d;
            const value = registers[instruction.a];
            const remainder = registerCount === 2 ? registers[instruction.a + 1] : 0;
            let returnAddress = registers[windowStart] | 0;
            freeStackByteCount += instruction.e;
            if (instruction.f > 0) space.popFrame(instruction.f);
            if (returnAddress > 0) {
              registers[windowStart] = 0;
            } else {
              processor.restoreWindow(functions[instruction.c]);
              returnAddress = -returnAddress;
            }
            instruction = instructions[returnAddress - 1];
            registers[instruction.a] = value;
            if (registerCount === 2) registers[instruction.a + 1] = remainder;
            continue;
          }

          case 92 satisfies Opcode.NoOperation:
            continue;
          case 93 satisfies Opcode.CheckIdle:
            if (--idleDetector.skippedCheckCount < 0) {
              processor.instruction = instruction;
              processor.budgetCycles = budgetCycles;
              processor.stepCount += stepCount;
              stepCount = 0;
              idleDetector.checkPass();
              budgetCycles = processor.budgetCycles | 0;
              instruction = instruction.next;
              if (minCostCycles === 0 || tracer.isActive) return 'restart';
              continue blocks;
            }
            continue;
          case 94 satisfies Opcode.Idle:
            return 'idle';

          case 95 satisfies Opcode.ResumeHost:
            return 'returned';

          case 96 satisfies Opcode.Finish:
            return 'finished';
        }

        switch (instruction.access) {
          case 0 satisfies MemoryAccess.None:
            break;
          case 1 satisfies MemoryAccess.GetAddress:
            registers[instruction.a] = address;
            break;
          case 2 satisfies MemoryAccess.LoadInt8:
            registers[instruction.a] = (bytes[address] << 24) >> 24;
            break;
          case 3 satisfies MemoryAccess.LoadUint8:
            registers[instruction.a] = bytes[address];
            break;
          case 4 satisfies MemoryAccess.LoadInt16:
            registers[instruction.a] = address & 1 ? view.getInt16(address, true) : halfWords[address >> 1];
            break;
          case 5 satisfies MemoryAccess.LoadUint16:
            registers[instruction.a] = address & 1 ? view.getUint16(address, true) : halfWords[address >> 1] & 0xffff;
            break;
          case 6 satisfies MemoryAccess.LoadInt32:
            registers[instruction.a] = view.getInt32(address, true);
            break;
          case 7 satisfies MemoryAccess.LoadUint32:
            registers[instruction.a] = view.getUint32(address, true);
            break;
          case 8 satisfies MemoryAccess.LoadFloat32:
            registers[instruction.a] = view.getFloat32(address, true);
            break;
          case 9 satisfies MemoryAccess.LoadFloat64:
            registers[instruction.a] = view.getFloat64(address, true);
            break;
          case 10 satisfies MemoryAccess.LoadInt64:
            writeWide(registers, instruction.a, loadWide(view, address), true);
            break;
          case 11 satisfies MemoryAccess.LoadUint64:
            writeWide(registers, instruction.a, loadWide(view, address), false);
            break;
          case 12 satisfies MemoryAccess.Store8:
            bytes[address] = registers[instruction.a];
            break;
          case 13 satisfies MemoryAccess.Store16:
            if (address & 1) view.setInt16(address, registers[instruction.a], true);
            else halfWords[address >> 1] = registers[instruction.a];
            break;
          case 14 satisfies MemoryAccess.Store32:
            view.setInt32(address, registers[instruction.a], true);
            break;
          case 15 satisfies MemoryAccess.Store64:
            storeWide(view, address, registers[instruction.a], registers[instruction.a + 1]);
            break;
          case 16 satisfies MemoryAccess.StoreFloat32:
            view.setFloat32(address, registers[instruction.a], true);
            break;
          case 17 satisfies MemoryAccess.StoreFloat64:
            view.setFloat64(address, registers[instruction.a], true);
            break;
          case 18 satisfies MemoryAccess.Add8:
            bytes[address] += registers[instruction.a];
            break;
          case 19 satisfies MemoryAccess.Add16:
            if (address & 1) view.setInt16(address, view.getInt16(address, true) + registers[instruction.a], true);
            else halfWords[address >> 1] += registers[instruction.a];
            break;
          case 20 satisfies MemoryAccess.LoadSignedBits:
            registers[instruction.a] = extractBits(view.getInt32(address, true), instruction.d, instruction.e, true);
            break;
          case 21 satisfies MemoryAccess.LoadUnsignedBits:
            registers[instruction.a] = extractBits(view.getInt32(address, true), instruction.d, instruction.e, false);
            break;
          case 22 satisfies MemoryAccess.StoreBits: {
            const unit = insertBits(
              view.getInt32(address, true),
              instruction.d,
              instruction.e,
              registers[instruction.a],
            );
            view.setInt32(address, unit, true);
            break;
          }
        }
      } while ((instruction = instruction.next).costCycles < minCostCycles);
    }
  } finally {
    processor.instruction = instruction;
    processor.budgetCycles = budgetCycles;
    processor.stepCount += stepCount;
    processor.lastStep = lastStep;
    processor.freeStackByteCount = freeStackByteCount;
  }
}
