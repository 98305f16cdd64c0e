import type { Conversion, Expression } from '../ir';
import { MAX_SHIFT_COUNT, Opcode } from '../machine/opcodes';
import { isWideKind, type ScalarKind } from '../machine/scalar-kind';
import { WIDE_OPERATORS } from '../machine/wide-integer';
import { getIntegerRange, getScalarKind, isNarrowInteger } from '../types';
import { emitArithmetic, findConstantInRange, findNarrowingOpcode } from './arithmetic';
import { FLOAT_TO_INTEGER_CYCLES } from './costs';
import type { FunctionBuilder } from './function-builder';
import { emitValue } from './values';

/** The instruction that converts to each kind, and the other kinds whose values it already holds. */
const CONVERSIONS: Partial<Record<ScalarKind, { opcode: Opcode; subsets: readonly ScalarKind[] }>> = {
  int8: { opcode: Opcode.WrapInt8, subsets: ['bool'] },
  uint8: { opcode: Opcode.WrapUint8, subsets: ['bool'] },
  int16: { opcode: Opcode.WrapInt16, subsets: ['bool', 'int8', 'uint8'] },
  uint16: { opcode: Opcode.WrapUint16, subsets: ['bool', 'uint8'] },
  int32: { opcode: Opcode.WrapInt32, subsets: ['bool', 'int8', 'uint8', 'int16', 'uint16'] },
  uint32: { opcode: Opcode.WrapUint32, subsets: ['bool', 'uint8', 'uint16'] },
  float32: { opcode: Opcode.RoundFloat32, subsets: [] },
};

/** True if the conversion keeps every value of its operand, in the same registers. */
export function isLosslessConversion({ type, operand }: Conversion): boolean {
  const targetKind = getScalarKind(type);
  const sourceKind = getScalarKind(operand.type);
  if (targetKind === sourceKind || (targetKind === 'float64' && !isWideKind(sourceKind))) return true;
  return CONVERSIONS[targetKind]?.subsets.includes(sourceKind) ?? false;
}

/** Returns an upper bound of the integer `expression`, or Infinity if it can be negative. */
function getUnsignedBound(expression: Expression): number {
  if (expression.kind === 'constant') return expression.value < 0 ? Infinity : Number(expression.value);
  if (expression.kind === 'conversion' && isLosslessConversion(expression)) return getUnsignedBound(expression.operand);
  const { min, max } = getIntegerRange(expression.type);
  const typeBound = min < 0 ? Infinity : max;
  if (expression.kind !== 'arithmetic') return typeBound;
  const { left, right } = expression;
  switch (expression.operator) {
    case '&':
      return Math.min(getUnsignedBound(left), getUnsignedBound(right));
    case '|':
    case '^':
      return 2 ** Math.ceil(Math.log2(Math.max(getUnsignedBound(left), getUnsignedBound(right)) + 1)) - 1;
    case '>>':
      return Math.floor(getUnsignedBound(left) / 2 ** (findConstantInRange(right, 0, MAX_SHIFT_COUNT) ?? 0));
    default:
      return typeBound;
  }
}

/** As `emitValue`, for a use that ignores the bits beyond the size of the type, and so needs no final wrap-around. */
export function emitLowBits(builder: FunctionBuilder, expression: Expression): number {
  if (expression.kind !== 'conversion' || isLosslessConversion(expression)) return emitValue(builder, expression);
  const { type, operand } = expression;
  const opcode = CONVERSIONS[getScalarKind(type)]?.opcode;
  if (opcode === undefined || !isNarrowInteger(type) || !isNarrowInteger(operand.type)) {
    return emitValue(builder, expression);
  }
  const register = emitValue(builder, operand);
  builder.assembler.elideInstruction(opcode);
  return register;
}

export function emitConversion(builder: FunctionBuilder, conversion: Conversion, preferredTarget?: number): number {
  const { type, operand } = conversion;
  if (isLosslessConversion(conversion)) return emitValue(builder, operand, preferredTarget);
  const targetKind = getScalarKind(type);
  if (targetKind === 'bool') {
    const zero: Expression = { kind: 'constant', type: operand.type, value: 0 };
    return emitValue(
      builder,
      { kind: 'comparison', type, operator: '!=', left: operand, right: zero },
      preferredTarget,
    );
  }

  const { assembler, program } = builder;
  const opcode = CONVERSIONS[targetKind]?.opcode ?? Opcode.Move;
  if (operand.kind === 'arithmetic' && isNarrowInteger(operand.type) && isNarrowInteger(type)) {
    const narrowingOpcode = findNarrowingOpcode(operand, targetKind);
    if (narrowingOpcode !== undefined || getUnsignedBound(operand) <= getIntegerRange(type).max) {
      const result = emitArithmetic(builder, operand, preferredTarget, narrowingOpcode);
      assembler.elideInstruction(opcode);
      return result;
    }
  }
  const source = emitValue(builder, operand);
  const isSourceWide = isWideKind(getScalarKind(operand.type));
  const target = preferredTarget ?? builder.allocateRegister(type);
  if (isWideKind(targetKind)) {
    const isSigned = Number(targetKind === 'int64');
    const additionOperands = [
      target,
      source,
      program.getConstantRegister(0, true),
      WIDE_OPERATORS.indexOf('+'),
      isSigned,
    ];
    if (isSourceWide) assembler.emit(Opcode.ComputeWide, additionOperands);
    else assembler.emit(Opcode.Widen, [target, source, 0, isSigned]);
  } else if (isSourceWide && type.kind !== 'float') {
    assembler.emit(Opcode.NarrowWide, [target, source]);
    if (targetKind !== 'int32') assembler.emit(opcode, [target, target]);
  } else {
    assembler.emit(opcode, [target, source]);
    if (operand.type.kind === 'float' && type.kind !== 'float') assembler.addCost(FLOAT_TO_INTEGER_CYCLES);
  }
  return target;
}
