import type { Element, Expression, NativeRegisterAccess, Temporary, Variable } from '../ir';
import { Opcode } from '../machine/opcodes';
import type { ScalarKind } from '../machine/scalar-kind';
import { type BitRange, type CType, getByteSize, getScalarKind } from '../types';
import { emitNativeCall } from './calls';
import { emitBinding, emitEffect, emitObjectAssignment } from './effects';
import type { FunctionBuilder } from './function-builder';
import { emitOperand, emitValue } from './values';

/** The bytes at `offset` from the address in the register `base`. */
export interface MemoryLocation {
  kind: 'memory';
  base: number;
  offset: number;
  bits: BitRange | null;
}

/** Where an object is. Its bounds have been checked. */
export type Location = { kind: 'register'; register: number } | MemoryLocation | NativeRegisterAccess;

const LOAD_OPCODES: Record<ScalarKind, Opcode> = {
  bool: Opcode.LoadUint8,
  int8: Opcode.LoadInt8,
  uint8: Opcode.LoadUint8,
  int16: Opcode.LoadInt16,
  uint16: Opcode.LoadUint16,
  int32: Opcode.LoadInt32,
  uint32: Opcode.LoadUint32,
  int64: Opcode.LoadInt64,
  uint64: Opcode.LoadUint64,
  float32: Opcode.LoadFloat32,
  float64: Opcode.LoadFloat64,
};

const STORE_OPCODES: Record<ScalarKind, Opcode> = {
  bool: Opcode.Store8,
  int8: Opcode.Store8,
  uint8: Opcode.Store8,
  int16: Opcode.Store16,
  uint16: Opcode.Store16,
  int32: Opcode.Store32,
  uint32: Opcode.Store32,
  int64: Opcode.Store64,
  uint64: Opcode.Store64,
  float32: Opcode.StoreFloat32,
  float64: Opcode.StoreFloat64,
};

function createMemoryLocation(base: number, offset: number, bits: BitRange | null = null): MemoryLocation {
  return { kind: 'memory', base, offset, bits };
}

export function emitVariableLocation(builder: FunctionBuilder, variable: Variable): Location {
  if (variable.alias) return emitLocation(builder, variable.alias);
  const { storage, index } = builder.getAllocation(variable);
  if (storage === 'register') return { kind: 'register', register: index };
  return createMemoryLocation(
    storage === 'frame' ? builder.frameRegister : builder.program.getConstantRegister(0),
    index,
  );
}

export function emitLocation(builder: FunctionBuilder, expression: Expression): Location {
  switch (expression.kind) {
    case 'variable':
      return emitVariableLocation(builder, expression.variable);
    case 'nativeRegister':
      return expression;
    case 'member': {
      const { base, offset } = emitMemoryLocation(builder, expression.object);
      return createMemoryLocation(base, offset + expression.offset, expression.bits);
    }
    case 'dereference': {
      const pointer = emitValue(builder, expression.pointer);
      if (expression.name !== null) {
        const size = Math.max(1, getByteSize(expression.type));
        builder.assembler.emit(Opcode.CheckPointer, [pointer, size], expression.name);
      }
      return createMemoryLocation(pointer, 0);
    }
    case 'element':
      return emitElementLocation(builder, expression);
    case 'temporary':
      return emitTemporary(builder, expression);
    case 'assignment':
      return emitObjectAssignment(builder, expression);
    case 'binding':
      emitBinding(builder, expression);
      return emitLocation(builder, expression.body);
    case 'sequence':
      for (const effect of expression.effects) emitEffect(builder, effect);
      if (expression.result) return emitLocation(builder, expression.result);
  }
  throw new TypeError(`An expression of kind ${expression.kind} designates no object`);
}

export function emitMemoryLocation(builder: FunctionBuilder, expression: Expression): MemoryLocation {
  const location = emitLocation(builder, expression);
  if (location.kind !== 'memory') throw new TypeError(`Expected an object in memory, received ${location.kind}`);
  return location;
}

/** Returns a register with the address of `location`. */
export function emitAddress(builder: FunctionBuilder, { base, offset }: MemoryLocation): number {
  const { program } = builder;
  if (offset === 0) return base;
  if (base === program.getConstantRegister(0)) return program.getConstantRegister(offset);
  const target = builder.allocateRegister();
  const opcode = program.profile.pointerSize === 2 ? Opcode.AddUint16 : Opcode.AddUint32;
  builder.assembler.emit(opcode, [target, base, program.getConstantRegister(offset)]);
  return target;
}

function emitElementLocation(builder: FunctionBuilder, { base, index, name, type }: Element): MemoryLocation {
  const elementSize = getByteSize(type);
  const target = builder.allocateRegister();
  if (base.type.kind !== 'array') {
    const operands = [target, emitOperand(builder, base, index), emitValue(builder, index), elementSize];
    builder.assembler.emit(Opcode.IndexPointer, operands, name);
    return createMemoryLocation(target, 0);
  }
  const length = base.type.length ?? 0;
  const array = emitMemoryLocation(builder, base);
  if (index.kind === 'constant' && index.value >= 0 && index.value < length) {
    return createMemoryLocation(array.base, array.offset + Number(index.value) * elementSize);
  }
  const operands = [target, emitAddress(builder, array), emitValue(builder, index), elementSize, length];
  builder.assembler.emit(Opcode.IndexArray, operands, name);
  return createMemoryLocation(target, 0);
}

function emitTemporary(builder: FunctionBuilder, { variable, initializer, destructor }: Temporary): Location {
  builder.allocateVariable(variable);
  emitEffect(builder, initializer);
  if (destructor) {
    const flagOffset = builder.conditionalDepth > 0 ? builder.allocateFrameBytes(1, false) : null;
    if (flagOffset !== null) {
      builder.assembler.emit(Opcode.Store8, [
        builder.program.getConstantRegister(1),
        builder.frameRegister,
        flagOffset,
      ]);
    }
    builder.temporaries.push({ destructor, flagOffset });
  }
  return emitVariableLocation(builder, variable);
}

/** Returns a register with the scalar at `location`. It is `preferredTarget` if an instruction is needed. */
export function emitLoad(builder: FunctionBuilder, location: Location, type: CType, preferredTarget?: number): number {
  if (location.kind === 'register') return location.register;
  const target = preferredTarget ?? builder.allocateRegister(type);
  if (location.kind === 'nativeRegister') {
    emitNativeCall(builder, location.read, [], { register: target, type });
  } else if (location.bits) {
    const { base, offset, bits } = location;
    const opcode = bits.isSigned ? Opcode.LoadSignedBits : Opcode.LoadUnsignedBits;
    builder.assembler.emit(opcode, [target, base, offset, bits.offset, bits.width]);
  } else {
    builder.assembler.emit(LOAD_OPCODES[getScalarKind(type)], [target, location.base, location.offset]);
  }
  return target;
}

export function emitStore(builder: FunctionBuilder, location: Location, type: CType, value: number): void {
  const { assembler, program } = builder;
  builder.assignmentCount++;
  if (location.kind === 'register') return builder.emitMove(location.register, value, type);
  if (location.kind === 'nativeRegister') {
    emitNativeCall(builder, location.write, [{ register: value, type }], null);
    return;
  }
  const { base, offset, bits } = location;
  if (bits) {
    assembler.emit(Opcode.StoreBits, [value, base, offset, bits.offset, bits.width]);
    return;
  }
  const opcode = STORE_OPCODES[getScalarKind(type)];
  const zeroRegister = program.getConstantRegister(0);
  const isThroughPointer = base !== zeroRegister && base !== builder.frameRegister;
  if (program.profile.hasReadOnlyLiterals && opcode === Opcode.Store8 && isThroughPointer) {
    assembler.emit(Opcode.CheckWritable, [base]);
  }
  assembler.emit(opcode, [value, base, offset]);
  // An 8-byte pointer holds a 32-bit address.
  if (opcode === Opcode.Store32 && getByteSize(type) === 8) assembler.emit(opcode, [zeroRegister, base, offset + 4]);
}
