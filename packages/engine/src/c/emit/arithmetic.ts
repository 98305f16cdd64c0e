import type { Arithmetic, Expression, Modification } from '../ir';
import { MAX_IMMEDIATE } from '../machine/instruction';
import { Opcode } from '../machine/opcodes';
import { isWideKind, type ScalarKind } from '../machine/scalar-kind';
import { WIDE_OPERATORS } from '../machine/wide-integer';
import type { ArithmeticOperator } from '../syntax';
import { getByteSize, getScalarKind, isNarrowInteger } from '../types';
import { emitLowBits } from './conversions';
import { getInstructionCost } from './costs';
import type { FunctionBuilder } from './function-builder';
import { emitOperand, emitValue } from './values';

/** The columns of `ARITHMETIC_OPCODES`. Narrower integers have been promoted. */
const OPERAND_KINDS: readonly ScalarKind[] = ['int16', 'uint16', 'int32', 'uint32', 'float32', 'float64'];

// prettier-ignore
const ARITHMETIC_OPCODES: Record<ArithmeticOperator, readonly (keyof typeof Opcode)[]> = {
  '+': ['AddInt16', 'AddUint16', 'AddInt32', 'AddUint32', 'AddFloat32', 'AddFloat64'],
  '-': ['SubtractInt16', 'SubtractUint16', 'SubtractInt32', 'SubtractUint32', 'SubtractFloat32', 'SubtractFloat64'],
  '*': ['MultiplyInt16', 'MultiplyUint16', 'MultiplyInt32', 'MultiplyUint32', 'MultiplyFloat32', 'MultiplyFloat64'],
  '/': ['DivideInt16', 'DivideInt32', 'DivideInt32', 'DivideUint32', 'DivideFloat32', 'DivideFloat64'],
  '%': ['RemainderInt32', 'RemainderInt32', 'RemainderInt32', 'RemainderUint32'],
  '<<': ['ShiftLeftInt16', 'ShiftLeftUint16', 'ShiftLeftInt32', 'ShiftLeftUint32'],
  '>>': ['ShiftRightInt32', 'ShiftRightInt32', 'ShiftRightInt32', 'ShiftRightUint32'],
  '&': ['AndInt32', 'AndInt32', 'AndInt32', 'AndUint32'],
  '|': ['OrInt32', 'OrInt32', 'OrInt32', 'OrUint32'],
  '^': ['XorInt32', 'XorInt32', 'XorInt32', 'XorUint32'],
};

const COMMUTATIVE_OPERATORS: readonly ArithmeticOperator[] = ['+', '*', '&', '|', '^'];

/** By the kind to which they wrap their result. */
const NARROWING_OPCODES: Partial<Record<ArithmeticOperator, Partial<Record<ScalarKind, Opcode>>>> = {
  '+': { uint8: Opcode.AddUint8, int16: Opcode.AddInt16, uint16: Opcode.AddUint16 },
  '-': { uint8: Opcode.SubtractUint8, int16: Opcode.SubtractInt16, uint16: Opcode.SubtractUint16 },
  '*': { uint8: Opcode.MultiplyUint8, int16: Opcode.MultiplyInt16, uint16: Opcode.MultiplyUint16 },
  '<<': { uint8: Opcode.ShiftLeftUint8, int16: Opcode.ShiftLeftInt16, uint16: Opcode.ShiftLeftUint16 },
  '|': { uint8: Opcode.OrUint8 },
  '^': { uint8: Opcode.XorUint8 },
};

/** Returns the instruction that both computes the integer `expression` and converts its result to `targetKind`. */
export function findNarrowingOpcode({ operator, type }: Arithmetic, targetKind: ScalarKind): Opcode | undefined {
  // A double loses the low bits of a product of 32-bit values.
  return operator === '*' && getByteSize(type) > 2 ? undefined : NARROWING_OPCODES[operator]?.[targetKind];
}

/** Returns the value of `expression` if it is a constant from `min` to `max`. */
export function findConstantInRange(expression: Expression, min: number, max: number): number | undefined {
  return expression.kind === 'constant' && expression.value >= min && expression.value <= max
    ? Number(expression.value)
    : undefined;
}

/** Splits a sum such as `i + 1` into `i` and 1. */
export function splitOffset(expression: Expression): { term: Expression; offset: number } {
  if (expression.kind === 'arithmetic' && (expression.operator === '+' || expression.operator === '-')) {
    const value = findConstantInRange(expression.right, -MAX_IMMEDIATE, MAX_IMMEDIATE);
    if (value !== undefined) return { term: expression.left, offset: expression.operator === '+' ? value : -value };
  }
  return { term: expression, offset: 0 };
}

/** Returns the integer sum or difference with which `modification` replaces its target, as in `total += value`. */
export function findAccumulation({ type, value, current }: Modification): Arithmetic | null {
  const result = value.kind === 'conversion' ? value.operand : value;
  if (result.kind !== 'arithmetic' || (result.operator !== '+' && result.operator !== '-')) return null;
  const source = result.left.kind === 'conversion' ? result.left.operand : result.left;
  const isOfTarget = source.kind === 'variable' && source.variable === current;
  return isOfTarget && isNarrowInteger(type) && isNarrowInteger(result.type) ? result : null;
}

export function emitArithmetic(
  builder: FunctionBuilder,
  expression: Arithmetic,
  preferredTarget?: number,
  narrowingOpcode?: Opcode,
): number {
  const { operator, left, right, type, name } = expression;
  const { assembler } = builder;
  // gcc reads the variable of `total + next()` after the call, and that of `total - next()` before it.
  const isReadLast = left.kind === 'variable' && COMMUTATIVE_OPERATORS.includes(operator);
  const leftRegister = isReadLast ? emitValue(builder, left) : emitOperand(builder, left, right);
  const rightRegister = operator === '+' || operator === '-' ? emitLowBits(builder, right) : emitValue(builder, right);
  const target = preferredTarget ?? builder.allocateRegister(type);
  const kind = getScalarKind(type);
  if (isWideKind(kind)) {
    const operands = [target, leftRegister, rightRegister, WIDE_OPERATORS.indexOf(operator), Number(kind === 'int64')];
    assembler.emit(Opcode.ComputeWide, operands, name);
    return target;
  }
  const generalOpcode = Opcode[ARITHMETIC_OPCODES[operator][OPERAND_KINDS.indexOf(kind)]];
  const opcode = narrowingOpcode ?? generalOpcode;
  assembler.emit(opcode, [target, leftRegister, rightRegister], name);
  assembler.addCost(
    getInstructionCost(getCostEquivalent(expression, kind, generalOpcode)) - getInstructionCost(opcode),
  );
  return target;
}

/** Returns the opcode that costs what the real board spends: 16-bit operations share some 32-bit instructions. */
function getCostEquivalent({ operator, right, type }: Arithmetic, kind: ScalarKind, opcode: Opcode): Opcode {
  const is16Bit = kind === 'int16' || kind === 'uint16';
  const isDivision = operator === '/' || operator === '%';
  const isByPowerOfTwo = right.kind === 'constant' && Number.isInteger(Math.log2(Math.abs(Number(right.value))));
  if (type.kind === 'float') return isDivision && isByPowerOfTwo ? Opcode.MultiplyFloat32 : opcode;
  if (isByPowerOfTwo || (!isDivision && operator !== '*')) return is16Bit ? Opcode.AddInt16 : Opcode.AddInt32;
  return is16Bit && isDivision ? Opcode.DivideInt16 : opcode;
}
