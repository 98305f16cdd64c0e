import { MAX_IMMEDIATE } from './instruction';
import type { LoadedInstruction } from './loaded-instruction';
import { MAX_SHIFT_COUNT, MemoryAccess, Opcode } from './opcodes';
import { Register } from './register';

/** The instructions that take a constant right operand from `min` to `max` as an immediate. */
const IMMEDIATE_FORMS: Partial<Record<Opcode, { opcode: Opcode; min: number; max: number }>> = {
  [Opcode.AddInt16]: { opcode: Opcode.AddImmediateInt16, min: -MAX_IMMEDIATE, max: MAX_IMMEDIATE },
  [Opcode.SubtractInt16]: { opcode: Opcode.SubtractImmediateInt16, min: -MAX_IMMEDIATE, max: MAX_IMMEDIATE },
  [Opcode.RemainderInt32]: { opcode: Opcode.RemainderImmediateInt32, min: 1, max: MAX_IMMEDIATE },
  [Opcode.ShiftRightInt32]: { opcode: Opcode.ShiftRightImmediateInt32, min: 0, max: MAX_SHIFT_COUNT },
  [Opcode.AndInt32]: { opcode: Opcode.AndImmediateInt32, min: -MAX_IMMEDIATE, max: MAX_IMMEDIATE },
};

/** A left shift by a constant is a multiplication, which needs no test of the count. */
const SHIFT_FORMS: Partial<Record<Opcode, Opcode>> = {
  [Opcode.ShiftLeftUint8]: Opcode.MultiplyUint8,
  [Opcode.ShiftLeftInt16]: Opcode.MultiplyInt16,
  [Opcode.ShiftLeftUint16]: Opcode.MultiplyUint16,
};
const MAX_MULTIPLIED_SHIFT_COUNT = 15;

/** The forms of `IndexArray` and `IndexPointer` for an access that covers a whole element. */
// prettier-ignore
const INDEX_FORMS: Partial<Record<MemoryAccess, { size: number; static: Opcode; array: Opcode; pointer: Opcode }>> = {
  [MemoryAccess.LoadUint8]:
    { size: 1, static: Opcode.LoadStaticUint8, array: Opcode.LoadArrayUint8, pointer: Opcode.LoadPointerUint8 },
  [MemoryAccess.LoadInt8]:
    { size: 1, static: Opcode.LoadStaticInt8, array: Opcode.LoadArrayInt8, pointer: Opcode.LoadPointerInt8 },
  [MemoryAccess.Store8]:
    { size: 1, static: Opcode.StoreStatic8, array: Opcode.StoreArray8, pointer: Opcode.StorePointer8 },
  [MemoryAccess.LoadInt16]:
    { size: 2, static: Opcode.LoadStaticInt16, array: Opcode.LoadArrayInt16, pointer: Opcode.LoadPointerInt16 },
  [MemoryAccess.Store16]:
    { size: 2, static: Opcode.StoreStatic16, array: Opcode.StoreArray16, pointer: Opcode.StorePointer16 },
};

const DEREFERENCE_FORMS: Partial<Record<MemoryAccess, Opcode>> = {
  [MemoryAccess.LoadInt16]: Opcode.LoadFieldInt16,
  [MemoryAccess.LoadUint16]: Opcode.LoadFieldUint16,
};

const UNCHECKED_FORMS: Partial<Record<MemoryAccess, Opcode>> = {
  [MemoryAccess.None]: Opcode.NoOperation,
  [MemoryAccess.LoadUint8]: Opcode.LoadUint8,
  [MemoryAccess.LoadInt16]: Opcode.LoadInt16,
  [MemoryAccess.LoadUint16]: Opcode.LoadUint16,
  [MemoryAccess.Store8]: Opcode.Store8,
  [MemoryAccess.Store16]: Opcode.Store16,
};

type ConstantsByRegister = ReadonlyMap<number, number>;

/** Turns a frequent instruction into an equivalent one that reads fewer operands while it runs. */
export function selectShortForm(instruction: LoadedInstruction, constants: ConstantsByRegister): void {
  const { opcode, access } = instruction;
  if (opcode === Opcode.IndexArray || opcode === Opcode.IndexPointer) shortenIndexing(instruction, constants);
  else if (opcode === Opcode.Dereference) instruction.opcode = DEREFERENCE_FORMS[access] ?? opcode;
  else if (opcode === Opcode.AccessMemory) instruction.opcode = UNCHECKED_FORMS[access] ?? opcode;
  else if (opcode === Opcode.RepeatCountedLoop) shortenRepetition(instruction, constants);
  else shortenArithmetic(instruction, constants);
}

function shortenIndexing(instruction: LoadedInstruction, constants: ConstantsByRegister): void {
  const { opcode, access, b: base, d: elementSize, e: firstIndex, g: byteOffset } = instruction.source;
  const form = INDEX_FORMS[access];
  if (form?.size !== elementSize) {
    if (opcode === Opcode.IndexArray && access === MemoryAccess.GetAddress) {
      instruction.opcode = Opcode.GetArrayElementAddress;
    }
  } else if (opcode === Opcode.IndexPointer) {
    instruction.opcode = form.pointer;
  } else if (constants.get(base) === 0 && firstIndex === 0 && byteOffset % elementSize === 0) {
    instruction.opcode = form.static;
    instruction.g = (byteOffset / elementSize) | 0;
  } else {
    instruction.opcode = form.array;
  }
}

function shortenRepetition(instruction: LoadedInstruction, constants: ConstantsByRegister): void {
  const { b, c, d: step, e: extremeLimit, f: limitOffset } = instruction.source;
  if (step < 0 || !constants.has(b) || !constants.has(c)) return;
  const limit = instruction.b.value - instruction.c.value + limitOffset;
  if (limit < 0 || limit > extremeLimit) return;
  instruction.opcode = Opcode.RepeatUpToConstant;
  instruction.f = limit | 0;
}

function shortenArithmetic(instruction: LoadedInstruction, constants: ConstantsByRegister): void {
  const value = constants.get(instruction.source.c);
  if (value === undefined) return;
  const form = IMMEDIATE_FORMS[instruction.opcode];
  const multiplication = SHIFT_FORMS[instruction.opcode];
  if (form && value >= form.min && value <= form.max) {
    instruction.opcode = form.opcode;
    instruction.d = value | 0;
  } else if (multiplication !== undefined && value >= 0 && value <= MAX_MULTIPLIED_SHIFT_COUNT) {
    instruction.opcode = multiplication;
    instruction.c = new Register(1 << value);
  }
}
