import {
  type Assignment,
  type Binding,
  type Expression,
  hasSideEffects,
  type Modification,
  removeConversions,
  type Repetition,
} from '../ir';
import { MemoryAccess, Opcode } from '../machine/opcodes';
import { type CType, getByteSize, isCompositeType } from '../types';
import { findAccumulation } from './arithmetic';
import { createCodeLabel } from './assembler';
import { emitLowBits } from './conversions';
import type { FunctionBuilder } from './function-builder';
import {
  emitAccess,
  emitAddress,
  emitLoad,
  emitLocation,
  emitMemoryLocation,
  emitScalarLocation,
  emitStore,
  type Location,
  type MemoryLocation,
} from './locations';
import { emitStatement } from './statements';
import { emitConditional, emitStableValue, emitValue } from './values';

const MEMORY_TARGET_KINDS: readonly Expression['kind'][] = ['element', 'member', 'dereference'];

/** Evaluates an expression of any type and discards its result. */
export function emitEffect(builder: FunctionBuilder, expression: Expression): void {
  switch (expression.kind) {
    case 'sequence':
      for (const effect of expression.effects) emitEffect(builder, effect);
      if (expression.result) emitEffect(builder, expression.result);
      return;
    case 'binding':
      emitBinding(builder, expression);
      return emitEffect(builder, expression.body);
    case 'conditional':
      return emitConditional(builder, expression, (branch) => emitEffect(builder, branch));
    case 'fullExpression': {
      const temporaryCount = builder.temporaries.length;
      emitEffect(builder, expression.operand);
      return emitTemporaryDestructors(builder, temporaryCount);
    }
    case 'clear': {
      const address = emitAddress(builder, emitMemoryLocation(builder, expression.operand));
      builder.assembler.emit(Opcode.ClearBytes, [address, 0, 0, getByteSize(expression.operand.type)]);
      return;
    }
    case 'statements':
      emitStatement(builder, expression.body);
      return builder.assembler.beginStatement(expression.line, false);
    case 'repetition':
      return emitRepetition(builder, expression);
    case 'dereference':
      return emitEffect(builder, expression.pointer);
  }
  if (isCompositeType(expression.type)) emitLocation(builder, expression);
  else if (expression.kind === 'assignment') emitAssignment(builder, expression, false);
  else if (expression.kind === 'modification') emitModification(builder, expression, false);
  else emitValue(builder, expression);
}

export function emitBinding(builder: FunctionBuilder, { variable, value }: Binding): void {
  builder.bindVariable(variable, emitStableValue(builder, value));
}

export function emitAssignment(builder: FunctionBuilder, { target, value }: Assignment, isResultUsed: boolean): number {
  // The value comes first, so that an address is never computed before a call that could invalidate it.
  const variableLocation = target.kind === 'variable' ? emitLocation(builder, target) : null;
  const ownRegister = variableLocation?.kind === 'register' ? variableLocation.register : undefined;
  const isOnlyStored = !isResultUsed && MEMORY_TARGET_KINDS.includes(target.kind) && !hasSideEffects(target);
  const register = isOnlyStored ? emitLowBits(builder, value) : emitValue(builder, value, ownRegister);
  return emitStoredValue(
    builder,
    target,
    variableLocation ?? emitScalarLocation(builder, target),
    register,
    isResultUsed,
  );
}

export function emitModification(builder: FunctionBuilder, modification: Modification, isResultUsed: boolean): number {
  const { target, current, value, isPostfix } = modification;
  const location = emitScalarLocation(builder, target);
  const strobeBit = findStrobeBit(modification);
  if (strobeBit) return emitStoredValue(builder, target, location, emitValue(builder, strobeBit), isResultUsed);
  if (location.kind === 'memory' && !location.bits && !isResultUsed) {
    const sum = findAccumulation(modification);
    if (sum?.operator === '+' && getByteSize(sum.type) === 2) {
      return emitMemoryAddition(builder, location, target.type, sum.right);
    }
  }
  // The store needs the address too, which an indexing instruction that also loads does not keep.
  if (location.kind === 'memory' && location.addressInstruction?.opcode !== Opcode.Dereference) {
    location.addressInstruction = null;
  }
  const ownRegister = location.kind === 'register' ? location.register : undefined;
  const currentRegister = emitLoad(builder, location, target.type);
  builder.bindVariable(current, currentRegister);
  const oldValue = isPostfix && isResultUsed ? builder.emitCopy(currentRegister, target.type) : null;
  const newValue = emitStoredValue(builder, target, location, emitValue(builder, value, ownRegister), isResultUsed);
  return oldValue ?? newValue;
}

/** Returns the constant of `REGISTER |= bit`, if the register has strobe bits. */
function findStrobeBit({ target, value }: Modification): Expression | null {
  if (target.kind !== 'nativeRegister' || !target.hasStrobeBits) return null;
  const result = removeConversions(value);
  if (result.kind !== 'arithmetic' || result.operator !== '|' || result.right.kind !== 'constant') return null;
  return Number.isInteger(Math.log2(Number(result.right.value))) ? result.right : null;
}

function emitMemoryAddition(
  builder: FunctionBuilder,
  location: MemoryLocation,
  type: CType,
  addend: Expression,
): number {
  builder.assembler.elideInstruction(Opcode.AccessMemory);
  const register = emitValue(builder, addend);
  builder.assembler.elideInstruction(Opcode.AddInt16);
  builder.assignmentCount++;
  emitAccess(builder, location, getByteSize(type) === 1 ? MemoryAccess.Add8 : MemoryAccess.Add16, register);
  return register;
}

/** Stores `register`, and returns a register with what the target now holds: a bit-field drops the upper bits. */
function emitStoredValue(
  builder: FunctionBuilder,
  { type }: Expression,
  location: Location,
  register: number,
  isResultUsed: boolean,
): number {
  emitStore(builder, location, type, register);
  return isResultUsed && location.kind === 'memory' && location.bits ? emitLoad(builder, location, type) : register;
}

export function emitObjectAssignment(builder: FunctionBuilder, { target, value }: Assignment): MemoryLocation {
  const sourceAddress = emitAddress(builder, emitMemoryLocation(builder, value));
  const location = emitMemoryLocation(builder, target);
  builder.assembler.emit(Opcode.CopyBytes, [
    emitAddress(builder, location),
    sourceAddress,
    0,
    getByteSize(target.type),
  ]);
  return location;
}

function emitRepetition(builder: FunctionBuilder, { index, count, body }: Repetition): void {
  const { assembler, program } = builder;
  const countRegister = emitStableValue(builder, count);
  const indexRegister = builder.emitCopy(program.getConstantRegister(0), index.type);
  const startLabel = createCodeLabel();
  const endLabel = createCodeLabel();
  builder.bindVariable(index, indexRegister);
  assembler.bindLabel(startLabel);
  assembler.emitJump(Opcode.JumpIfNotLess, endLabel, [indexRegister, countRegister]);
  emitEffect(builder, { kind: 'fullExpression', type: body.type, operand: body });
  assembler.emit(Opcode.AddInt32, [indexRegister, indexRegister, program.getConstantRegister(1)]);
  assembler.emitJump(Opcode.Jump, startLabel);
  assembler.bindLabel(endLabel);
}

/** Destroys, newest first, the temporaries beyond the first `keptCount`. */
export function emitTemporaryDestructors(builder: FunctionBuilder, keptCount: number): void {
  const { assembler, program, frameRegister } = builder;
  for (const { destructor, flagOffset } of builder.temporaries.splice(keptCount).reverse()) {
    const endLabel = createCodeLabel();
    if (flagOffset !== null) {
      const flag = builder.allocateRegister();
      assembler.emitAccess(MemoryAccess.LoadUint8, flag, frameRegister, flagOffset);
      assembler.emitJump(Opcode.JumpIfZero, endLabel, [flag]);
      assembler.emitAccess(MemoryAccess.Store8, program.getConstantRegister(0), frameRegister, flagOffset);
    }
    emitEffect(builder, destructor);
    if (flagOffset !== null) assembler.bindLabel(endLabel);
  }
}
