import type { Element, Expression, Temporary, Variable } from '../ir';
import { type Instruction, MAX_IMMEDIATE } from '../machine/instruction';
import { MemoryAccess, Opcode } from '../machine/opcodes';
import type { ScalarKind } from '../machine/scalar-kind';
import { type BitRange, type CType, getByteSize, getScalarKind } from '../types';
import { splitOffset } from './arithmetic';
import { emitNativeCall, type TypedRegister } from './calls';
import { getInstructionCost } from './costs';
import { emitBinding, emitEffect, emitObjectAssignment } from './effects';
import type { FunctionBuilder } from './function-builder';
import { createPointerAccess, type PointerAccess } from './register-pointers';
import { emitOperand, emitValue } from './values';

/** The bytes at `offset` from the address in the register `base`. */
export interface MemoryLocation {
  kind: 'memory';
  base: number;
  offset: number;
  bits: BitRange | null;
  /** The instruction that computes or checks `base`. If the location is accessed only once, it can do the access too. */
  addressInstruction: Instruction | null;
}

/** A hardware register, or the target of a pointer that may lead to one. */
interface NativeLocation extends PointerAccess {
  kind: 'nativeRegister';
  operands: TypedRegister[];
}

/** Where an object is. Its bounds have been checked. */
export type Location = { kind: 'register'; register: number } | MemoryLocation | NativeLocation;

const LOAD_ACCESSES: Record<ScalarKind, MemoryAccess> = {
  bool: MemoryAccess.LoadUint8,
  int8: MemoryAccess.LoadInt8,
  uint8: MemoryAccess.LoadUint8,
  int16: MemoryAccess.LoadInt16,
  uint16: MemoryAccess.LoadUint16,
  int32: MemoryAccess.LoadInt32,
  uint32: MemoryAccess.LoadUint32,
  int64: MemoryAccess.LoadInt64,
  uint64: MemoryAccess.LoadUint64,
  float32: MemoryAccess.LoadFloat32,
  float64: MemoryAccess.LoadFloat64,
};

const STORE_ACCESSES: Record<ScalarKind, MemoryAccess> = {
  bool: MemoryAccess.Store8,
  int8: MemoryAccess.Store8,
  uint8: MemoryAccess.Store8,
  int16: MemoryAccess.Store16,
  uint16: MemoryAccess.Store16,
  int32: MemoryAccess.Store32,
  uint32: MemoryAccess.Store32,
  int64: MemoryAccess.Store64,
  uint64: MemoryAccess.Store64,
  float32: MemoryAccess.StoreFloat32,
  float64: MemoryAccess.StoreFloat64,
};

const SIGNED_INDEX_KINDS: readonly ScalarKind[] = ['int16', 'int32'];

function createMemoryLocation(
  base: number,
  offset: number,
  addressInstruction: Instruction | null = null,
): MemoryLocation {
  return { kind: 'memory', base, offset, bits: null, addressInstruction };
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

/** With `isAccessed` false, a pointer may lead just past the end of its object, as in `(&values)[1]`. */
export function emitLocation(builder: FunctionBuilder, expression: Expression, isAccessed = true): Location {
  switch (expression.kind) {
    case 'variable':
      return emitVariableLocation(builder, expression.variable);
    case 'nativeRegister':
      return { ...expression, operands: [] };
    case 'member': {
      const location = emitMemoryLocation(builder, expression.object);
      location.offset += expression.offset;
      location.bits = expression.bits;
      return location;
    }
    case 'dereference': {
      const pointer = emitValue(builder, expression.pointer);
      if (expression.name === null) return createMemoryLocation(pointer, 0);
      const size = isAccessed ? Math.max(1, getByteSize(expression.type)) : 0;
      return createMemoryLocation(
        pointer,
        0,
        builder.assembler.emit(Opcode.Dereference, [0, pointer, 0, size], expression.name),
      );
    }
    case 'element':
      return emitElementLocation(builder, expression, isAccessed);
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

/** Returns the pointer through which `expression` may designate a hardware register, or null. */
export function findRegisterPointer({ program }: FunctionBuilder, expression: Expression): Expression | null {
  const { type } = expression;
  if (program.addressableRegisters.length === 0 || type.kind !== 'integer' || getByteSize(type) > 4) return null;
  if (expression.kind === 'dereference') return expression.pointer;
  return expression.kind === 'element' && expression.base.type.kind !== 'array' ? expression.base : null;
}

/** As `emitLocation`, for a scalar that is loaded or stored. */
export function emitScalarLocation(builder: FunctionBuilder, expression: Expression): Location {
  const pointer = findRegisterPointer(builder, expression);
  if (!pointer) return emitLocation(builder, expression);
  const { type } = expression;
  const index: Expression = expression.kind === 'element' ? expression.index : { kind: 'constant', type, value: 0 };
  const name = ('name' in expression && expression.name) || '';
  const operands = [
    { register: emitOperand(builder, pointer, index), type: pointer.type },
    { register: emitValue(builder, index), type: index.type },
  ];
  const access = createPointerAccess(builder.program.addressableRegisters, getByteSize(type), name);
  return { kind: 'nativeRegister', operands, ...access };
}

export function emitMemoryLocation(
  builder: FunctionBuilder,
  expression: Expression,
  isAccessed = true,
): MemoryLocation {
  const location = emitLocation(builder, expression, isAccessed);
  if (location.kind !== 'memory') throw new TypeError(`Expected an object in memory, received ${location.kind}`);
  return location;
}

/** Returns a register with the address of `location`. */
export function emitAddress(builder: FunctionBuilder, { base, offset, addressInstruction }: MemoryLocation): number {
  const { assembler, program } = builder;
  if (offset === 0) return base;
  if (base === program.getConstantRegister(0)) return program.getConstantRegister(offset);
  const target = builder.allocateRegister();
  const opcode = program.profile.pointerSize === 2 ? Opcode.AddUint16 : Opcode.AddUint32;
  const isFused =
    addressInstruction?.opcode === Opcode.Dereference &&
    assembler.setAccess(addressInstruction, MemoryAccess.GetAddress, target, offset);
  if (isFused) assembler.addCost(getInstructionCost(opcode));
  else assembler.emit(opcode, [target, base, program.getConstantRegister(offset)]);
  return target;
}

/** As `splitOffset`, unless the byte offset is no immediate, or the sum is unsigned and so may wrap around. */
function splitIndex(index: Expression, elementSize: number): { term: Expression; offset: number } {
  const parts = splitOffset(index);
  const isSigned = SIGNED_INDEX_KINDS.includes(getScalarKind(index.type));
  return isSigned && Math.abs(parts.offset) * elementSize < MAX_IMMEDIATE ? parts : { term: index, offset: 0 };
}

function emitElementLocation(builder: FunctionBuilder, element: Element, isAccessed: boolean): MemoryLocation {
  const { assembler, program } = builder;
  const { base, index } = element;
  const elementSize = getByteSize(element.type);
  const length = base.type.kind === 'array' ? (base.type.length ?? 0) : null;
  const origin =
    length === null ? createMemoryLocation(emitOperand(builder, base, index), 0) : emitMemoryLocation(builder, base);
  if (length !== null && index.kind === 'constant' && index.value >= 0 && index.value < length) {
    origin.offset += Number(index.value) * elementSize;
    return origin;
  }
  if (origin.offset !== 0 && origin.base !== program.getConstantRegister(0)) {
    assembler.elideInstruction(Opcode.AddUint16);
  }

  const address = builder.allocateRegister();
  const { term, offset } = splitIndex(index, elementSize);
  const operands = [address, origin.base, emitValue(builder, term), elementSize];
  if (length === null) operands.push(isAccessed ? elementSize : 0, offset);
  else operands.push(-offset, length - offset);
  const instruction = assembler.emit(length === null ? Opcode.IndexPointer : Opcode.IndexArray, operands, element.name);
  instruction.access = MemoryAccess.GetAddress;
  instruction.g = (origin.offset + offset * elementSize) | 0;
  if (offset !== 0) assembler.addCost(getInstructionCost(Opcode.AddInt16));
  return createMemoryLocation(address, 0, instruction);
}

function emitTemporary(builder: FunctionBuilder, { variable, initializer, destructor }: Temporary): Location {
  builder.allocateVariable(variable);
  emitEffect(builder, initializer);
  if (destructor) {
    const flagOffset = builder.conditionalDepth > 0 ? builder.allocateFrameBytes(1, false) : null;
    if (flagOffset !== null) {
      builder.assembler.emitAccess(
        MemoryAccess.Store8,
        builder.program.getConstantRegister(1),
        builder.frameRegister,
        flagOffset,
      );
    }
    builder.temporaries.push({ destructor, flagOffset });
  }
  return emitVariableLocation(builder, variable);
}

export function emitAccess(
  { assembler }: FunctionBuilder,
  location: MemoryLocation,
  access: MemoryAccess,
  value: number,
): void {
  const { base, offset, addressInstruction } = location;
  const isFused = addressInstruction !== null && assembler.setAccess(addressInstruction, access, value, offset);
  if (!isFused) assembler.emitAccess(access, value, base, offset);
  location.addressInstruction = null;
}

/** Returns a register with the scalar at `location`. It is `preferredTarget` if an instruction is needed. */
export function emitLoad(builder: FunctionBuilder, location: Location, type: CType, preferredTarget?: number): number {
  if (location.kind === 'register') return location.register;
  const target = preferredTarget ?? builder.allocateRegister(type);
  if (location.kind === 'nativeRegister') {
    emitNativeCall(builder, location.read, location.operands, { register: target, type });
  } else if (location.bits) {
    const { base, offset, bits } = location;
    const access = bits.isSigned ? MemoryAccess.LoadSignedBits : MemoryAccess.LoadUnsignedBits;
    builder.assembler.emitAccess(access, target, base, offset, bits);
  } else {
    emitAccess(builder, location, LOAD_ACCESSES[getScalarKind(type)], target);
  }
  return target;
}

export function emitStore(builder: FunctionBuilder, location: Location, type: CType, value: number): void {
  const { assembler, program } = builder;
  builder.assignmentCount++;
  if (location.kind === 'register') return builder.emitMove(location.register, value, type);
  if (location.kind === 'nativeRegister') {
    emitNativeCall(builder, location.write, [{ register: value, type }, ...location.operands], null);
    return;
  }
  const { base, offset, bits } = location;
  if (bits) {
    assembler.emitAccess(MemoryAccess.StoreBits, value, base, offset, bits);
    return;
  }
  const access = STORE_ACCESSES[getScalarKind(type)];
  const zeroRegister = program.getConstantRegister(0);
  const isThroughPointer = base !== zeroRegister && base !== builder.frameRegister;
  if (program.profile.hasReadOnlyLiterals && access === MemoryAccess.Store8 && isThroughPointer) {
    assembler.emit(Opcode.CheckWritable, [base]);
  }
  if (access !== MemoryAccess.Store32 || getByteSize(type) !== 8) return emitAccess(builder, location, access, value);
  // An 8-byte pointer holds a 32-bit address.
  assembler.emitAccess(access, value, base, offset);
  assembler.emitAccess(access, zeroRegister, base, offset + 4);
}
