import { MAX_IMMEDIATE } from './instruction';
import type { LoadedInstruction } from './loaded-instruction';
import { MAX_SHIFT_COUNT, MemoryAccess, Opcode } from './opcodes';

/** The instructions that take a constant right operand from `min` to `max` as an immediate. */
const IMMEDIATE_FORMS: Partial<Record<Opcode, { opcode: Opcode; min: number; max: number }>> = {
  [Opcode.AddInt16]: { opcode: Opcode.AddImmediateInt16, min: -MAX_IMMEDIATE, max: MAX_IMMEDIATE },
  [Opcode.SubtractInt16]: { opcode: Opcode.SubtractImmediateInt16, min: -MAX_IMMEDIATE, max: MAX_IMMEDIATE },
  [Opcode.RemainderInt32]: { opcode: Opcode.RemainderImmediateInt32, min: 1, max: MAX_IMMEDIATE },
  [Opcode.ShiftRightInt32]: { opcode: Opcode.ShiftRightImmediateInt32, min: 0, max: MAX_SHIFT_COUNT },
  [Opcode.AndInt32]: { opcode: Opcode.AndImmediateInt32, min: -MAX_IMMEDIATE, max: MAX_IMMEDIATE },
};

/** The forms of `IndexArray` and `IndexPointer` for an access that covers a whole element. */
const INDEX_FORMS: Partial<Record<MemoryAccess, { elementSize: number; array: Opcode; pointer: Opcode }>> = {
  [MemoryAccess.LoadUint8]: { elementSize: 1, array: Opcode.LoadArrayUint8, pointer: Opcode.LoadPointerUint8 },
  [MemoryAccess.Store8]: { elementSize: 1, array: Opcode.StoreArray8, pointer: Opcode.StorePointer8 },
  [MemoryAccess.LoadInt16]: { elementSize: 2, array: Opcode.LoadArrayInt16, pointer: Opcode.LoadPointerInt16 },
  [MemoryAccess.Store16]: { elementSize: 2, array: Opcode.StoreArray16, pointer: Opcode.StorePointer16 },
};

const DEREFERENCE_FORMS: Partial<Record<MemoryAccess, Opcode>> = {
  [MemoryAccess.LoadInt16]: Opcode.LoadFieldInt16,
  [MemoryAccess.LoadUint16]: Opcode.LoadFieldUint16,
};

/** Turns a frequent instruction into an equivalent one that looks less up while it runs. */
export function selectShortForm(instruction: LoadedInstruction, constantsByRegister: ReadonlyMap<number, number>): void {
  const { opcode, access } = instruction;
  if (opcode === Opcode.IndexArray || opcode === Opcode.IndexPointer) {
    const form = INDEX_FORMS[access];
    if (form?.elementSize === instruction.d)
      instruction.opcode = opcode === Opcode.IndexArray ? form.array : form.pointer;
  } else if (opcode === Opcode.Dereference) {
    instruction.opcode = DEREFERENCE_FORMS[access] ?? opcode;
  } else {
    shortenArithmetic(instruction, constantsByRegister);
  }
}

function shortenArithmetic(instruction: LoadedInstruction, constantsByRegister: ReadonlyMap<number, number>): void {
  const form = IMMEDIATE_FORMS[instruction.opcode];
  const value = form && constantsByRegister.get(instruction.source.c);
  if (!form || value === undefined || value < form.min || value > form.max) return;
  instruction.opcode = form.opcode;
  instruction.d = value | 0;
}
