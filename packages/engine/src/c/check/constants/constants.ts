import type { Constant, ConstantValue, Expression } from '../../ir';
import { isWideKind, NUMBER_CONVERTERS } from '../../machine/scalar-kind';
import { computeExactInteger, computeSafeInteger, roundToNumber } from '../../machine/wide-integer';
import type { ArithmeticOperator, ComparisonOperator } from '../../syntax';
import { type CType, getIntegerRange, getScalarKind } from '../../types';

/** Converts `value`, which must be an integer if `type` is 64 bits wide, to `type`. */
export function createConstant(value: ConstantValue, type: CType): Constant {
  const kind = getScalarKind(type);
  if (isWideKind(kind)) {
    const wrapped = kind === 'int64' ? BigInt.asIntN(64, BigInt(value)) : BigInt.asUintN(64, BigInt(value));
    const nearest = roundToNumber(wrapped);
    return { kind: 'constant', type, value: Number.isSafeInteger(nearest) ? nearest : wrapped };
  }
  const keepsLowBits = typeof value === 'bigint' && type.kind !== 'float' && kind !== 'bool';
  return {
    kind: 'constant',
    type,
    value: NUMBER_CONVERTERS[kind](roundToNumber(keepsLowBits ? BigInt.asIntN(32, value) : value)),
  };
}

/** Converts between any two scalar types. */
export function createConversion(operand: Expression, type: CType): Expression {
  if (operand.type === type) return operand;
  if (operand.kind !== 'constant') return { kind: 'conversion', type, operand };
  if (operand.type.kind !== 'float' || type.kind !== 'integer' || type.name === 'bool') {
    return createConstant(operand.value, type);
  }
  // gcc saturates a float constant that is out of range.
  const { min, max } = getIntegerRange(type);
  const truncated = Math.trunc(Number(operand.value)) || 0;
  return createConstant(truncated >= max ? BigInt(min) - BigInt(1) : Math.max(truncated, min), type);
}

/** Returns the mathematical result of an integer operation, before it wraps around. */
export function computeUnwrapped(
  operator: ArithmeticOperator,
  left: ConstantValue,
  right: ConstantValue,
): ConstantValue {
  const result =
    typeof left === 'number' && typeof right === 'number' ? computeSafeInteger(operator, left, right) : NaN;
  return Number.isSafeInteger(result) ? result : computeExactInteger(operator, BigInt(left), BigInt(right));
}

function computeFloat(operator: ArithmeticOperator, left: number, right: number): number {
  if (operator === '+') return left + right;
  if (operator === '-') return left - right;
  return operator === '*' ? left * right : left / right;
}

/** Both operands have the same, promoted type. `name` is what a division by zero calls `right`. */
export function createArithmetic(
  operator: ArithmeticOperator,
  left: Expression,
  right: Expression,
  name = '',
): Expression {
  const { type } = left;
  if (left.kind === 'constant' && right.kind === 'constant') {
    if (type.kind === 'float') {
      return createConstant(computeFloat(operator, Number(left.value), Number(right.value)), type);
    }
    const isDivisionByZero = right.value === 0 && (operator === '/' || operator === '%');
    if (!isDivisionByZero) return createConstant(computeUnwrapped(operator, left.value, right.value), type);
  }
  return { kind: 'arithmetic', type, operator, left, right, name };
}

export function createComparison(
  operator: ComparisonOperator,
  left: Expression,
  right: Expression,
  type: CType,
): Expression {
  if (left.kind !== 'constant' || right.kind !== 'constant') return { kind: 'comparison', type, operator, left, right };
  const results: Record<ComparisonOperator, boolean> = {
    '==': left.value === right.value,
    '!=': left.value !== right.value,
    '<': left.value < right.value,
    '<=': left.value <= right.value,
    '>': left.value > right.value,
    '>=': left.value >= right.value,
  };
  return createConstant(Number(results[operator]), type);
}

export function createLogical(operator: '&&' | '||', left: Expression, right: Expression, type: CType): Expression {
  if (left.kind === 'constant') {
    const isLeftTrue = left.value !== 0;
    if (isLeftTrue === (operator === '||')) return createConstant(Number(isLeftTrue), type);
    if (right.kind === 'constant') return createConstant(Number(right.value !== 0), type);
  }
  return { kind: 'logical', type, operator, left, right };
}
