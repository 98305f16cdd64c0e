/**
 * An instruction is a word followed by its operands. Each comment lists the operands: a `#name` is an immediate, `@name`
 * a code address, and any other name a register index. A 64-bit value takes two registers (see `wide-integer.ts`).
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
  AddInt16,
  AddUint16,
  AddInt32,
  AddUint32,
  AddFloat32,
  AddFloat64,
  SubtractInt16,
  SubtractUint16,
  SubtractInt32,
  SubtractUint32,
  SubtractFloat32,
  SubtractFloat64,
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
  ShiftLeftInt16,
  ShiftLeftUint16,
  ShiftLeftInt32,
  ShiftLeftUint32,
  ShiftRightInt32,
  ShiftRightUint32,
  AndInt32,
  AndUint32,
  OrInt32,
  OrUint32,
  XorInt32,
  XorUint32,
  CompareWide,

  /** target, left, right, #operatorIndex, #isSigned */
  ComputeWide,
  /** target, source, #isSigned */
  Widen,

  /** @target */
  Jump,
  // @target, value
  JumpIfZero,
  JumpIfNotZero,
  // @target, left, right
  JumpIfEqual,
  JumpIfNotEqual,
  JumpIfLess,
  JumpIfNotLess,
  JumpIfLessOrEqual,
  JumpIfNotLessOrEqual,
  JumpIfAnyBit,
  JumpIfNoBit,
  /** @default, value, #firstValue, #count, @targets... */
  JumpTable,

  // value, base, #offset. These do not check bounds.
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
  /** target, base, #offset, #bitOffset, #width, #isSigned */
  LoadBits,
  /** value, base, #offset, #bitOffset, #width */
  StoreBits,

  /** target, base, index, #elementSize, #length */
  IndexArray,
  /** target, base, index, #elementSize */
  IndexPointer,
  /** pointer, #size */
  CheckPointer,
  /** pointer */
  CheckWritable,
  /** targetAddress, sourceAddress, size */
  CopyBytes,
  /** address, size */
  ClearBytes,

  /** functionAddress, #argumentCount, arguments..., target */
  Call,
  /** target, functionPointer, #argumentCount */
  ResolveFunction,
  /** #siteIndex */
  CallNative,
  /** value, #registerCount, @functionHeader */
  Return,

  // No operands.
  NoOperation,
  CheckIdle,
  Idle,
  ResumeHost,
  /** exitCode */
  Finish,
}

/** The words before a function's first instruction. */
export enum FunctionHeader {
  /** The function's first register, which holds its return address while it is active. Its parameters follow. */
  WindowStart,
  WindowSize,
  ParameterCount,
  StackByteCount,
  /** The function's pointer if it has a frame, or else 0. */
  FrameOwner,
  Length,
}

// The first word of a statement or basic block also holds its cost in cycles, and a statement's word its stop flags.
export const COST_SHIFT = 8;
export const MAX_COST_CYCLES = 0xfffff;
export const STEP_FLAG = 0x10000000;
export const BREAKPOINT_FLAG = 0x20000000;

export const CYCLES_PER_US = 16;
