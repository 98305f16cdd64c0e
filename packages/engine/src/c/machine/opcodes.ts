/**
 * Each comment lists the registers `a` to `c`, then the immediates `d` to `g`, which are written `#name`. A 64-bit value
 * takes two registers (see `wide-integer.ts`).
 */
export enum Opcode {
  // target, source
  Move,
  WrapInt8,
  WrapUint8,
  WrapInt16,
  WrapUint16,
  WrapInt32,
  WrapUint32,
  RoundFloat32,
  NarrowWide,

  // target, left, right
  AddUint8,
  AddInt16,
  AddUint16,
  AddInt32,
  AddUint32,
  AddFloat32,
  AddFloat64,
  SubtractUint8,
  SubtractInt16,
  SubtractUint16,
  SubtractInt32,
  SubtractUint32,
  SubtractFloat32,
  SubtractFloat64,
  MultiplyUint8,
  MultiplyInt16,
  MultiplyUint16,
  MultiplyInt32,
  MultiplyUint32,
  MultiplyFloat32,
  MultiplyFloat64,
  DivideInt16,
  DivideInt32,
  DivideUint32,
  DivideFloat32,
  DivideFloat64,
  RemainderInt32,
  RemainderUint32,
  ShiftLeftUint8,
  ShiftLeftInt16,
  ShiftLeftUint16,
  ShiftLeftInt32,
  ShiftLeftUint32,
  ShiftRightInt32,
  ShiftRightUint32,
  AndInt32,
  AndUint32,
  OrUint8,
  OrInt32,
  OrUint32,
  XorUint8,
  XorInt32,
  XorUint32,
  CompareWide,

  /** target, left, right, #operatorIndex, #isSigned */
  ComputeWide,
  /** target, source, #isSigned */
  Widen,

  /** Every jump leads to the instruction's `jumpAddress`. */
  Jump,
  // value
  JumpIfZero,
  JumpIfNotZero,
  // left, right
  JumpIfEqual,
  JumpIfNotEqual,
  JumpIfLess,
  JumpIfNotLess,
  JumpIfLessOrEqual,
  JumpIfNotLessOrEqual,
  JumpIfAnyBit,
  JumpIfNoBit,
  /** value, #firstValue, #count. One `Jump` for each value follows; `jumpAddress` is the default. */
  JumpTable,
  /**
   * counter, limit, subtrahend, #step, #extremeLimit, #limitOffset, #conditionCycles. It replaces a loop's update and
   * condition until the counter reaches the limit (see `counted-loops.ts`), and otherwise does nothing.
   */
  RepeatCountedLoop,

  // These compute an address, add the immediate `g`, and apply the instruction's `access` to it and to `value`.
  /** value, base. It does not check bounds. */
  AccessMemory,
  /** value, pointer, #checkedSize */
  Dereference,
  /** value, base, index, #elementSize, #firstIndex, #endIndex */
  IndexArray,
  /** value, base, index, #elementSize, #checkedSize, #indexOffset, which `g` includes */
  IndexPointer,

  /** pointer */
  CheckWritable,
  /** targetAddress, sourceAddress, #size */
  CopyBytes,
  /** address, #size */
  ClearBytes,

  /** target, functionPointer, #liveRegisterCount where a function calls itself; and `argumentRegisters` */
  Call,
  /** functionPointer, #argumentCount */
  CheckFunction,
  /** #siteIndex */
  CallNative,
  /** value, returnAddress, #stackByteCount, #frameSize */
  Return,

  // No operands.
  NoOperation,
  CheckIdle,
  Idle,
  ResumeHost,
  /** exitCode */
  Finish,

  // The rest are short forms, which exist only in a `LoadedProgram`.
  /** target, returnAddress, frame, #functionIndex, #stackByteCount, #frameSize, #returnAddress. Its successor is the callee. */
  CallKnown,
  /** As `RepeatCountedLoop` with a positive step, where #limitOffset is the whole limit. */
  RepeatUpToConstant,
  // target, left, #right. The constant is a valid divisor or shift count.
  AddImmediateInt16,
  SubtractImmediateInt16,
  RemainderImmediateInt32,
  ShiftRightImmediateInt32,
  AndImmediateInt32,
  // `AccessMemory` with its access built in.
  LoadUint8,
  LoadInt16,
  LoadUint16,
  Store8,
  Store16,
  // The same for `Dereference`.
  LoadFieldInt16,
  LoadFieldUint16,
  // The same for `IndexArray` and `IndexPointer`. Except in the first, the element has the size of the access.
  GetArrayElementAddress,
  LoadArrayUint8,
  LoadPointerUint8,
  StoreArray8,
  StorePointer8,
  LoadArrayInt16,
  LoadPointerInt16,
  StoreArray16,
  StorePointer16,
  // value, index in `c`, #length in `f`. The array is aligned and starts `g` elements after address 0.
  LoadStaticUint8,
  StoreStatic8,
  LoadStaticInt16,
  StoreStatic16,
  // The three forms of indexing for `char`.
  LoadStaticInt8,
  LoadArrayInt8,
  LoadPointerInt8,
  /** #cycleCount, #stepCount */
  ChargeAndJump,
}

export enum MemoryAccess {
  None,
  GetAddress,
  LoadInt8,
  LoadUint8,
  LoadInt16,
  LoadUint16,
  LoadInt32,
  LoadUint32,
  LoadFloat32,
  LoadFloat64,
  LoadInt64,
  LoadUint64,
  Store8,
  Store16,
  Store32,
  Store64,
  StoreFloat32,
  StoreFloat64,
  Add8,
  Add16,
  // Only with `AccessMemory`, whose `d` and `e` are then #bitOffset, #width
  LoadSignedBits,
  LoadUnsignedBits,
  StoreBits,
}

export const MAX_SHIFT_COUNT = 31;
export const CYCLES_PER_US = 16;
