import { quoteCString } from '../../utilities';
import type { Literal } from '../block-program';
import type { ValueType } from '../source-map';

/** C operator precedence. A higher value binds more tightly. */
export enum Precedence {
  LogicalOr,
  LogicalAnd,
  Comparison,
  Additive,
  Multiplicative,
  Unary,
  Primary,
}

/** Inclusive bounds. An infinite bound means that nothing is known, and a whole number is then held in a `long`. */
export interface ValueRange {
  min: number;
  max: number;
}

export const UNBOUNDED_RANGE: ValueRange = { min: -Infinity, max: Infinity };
export const NON_NEGATIVE_RANGE: ValueRange = { min: 0, max: Infinity };
export const BOOLEAN_RANGE: ValueRange = { min: 0, max: 1 };
// Symmetric, so that negating a value never leaves its type.
export const INT_RANGE: ValueRange = { min: -32767, max: 32767 };
export const LONG_RANGE: ValueRange = { min: -2147483647, max: 2147483647 };

export type CType = 'bool' | 'int' | 'long' | 'unsigned long' | 'float' | 'String' | 'const char *';

const VALUE_TYPE_BY_C_TYPE: Record<CType, ValueType> = {
  bool: 'boolean',
  int: 'integer',
  long: 'integer',
  'unsigned long': 'integer',
  float: 'decimal',
  String: 'text',
  'const char *': 'text',
};

export interface Expression {
  code: string;
  precedence: Precedence;
  cType: CType;
  range: ValueRange;
  /** A second evaluation may give another value, so it cannot be passed to a macro such as `constrain`. */
  isVolatile: boolean;
  /** A simpler expression for the same value without its fraction. */
  truncated?: Expression;
}

export function getValueType({ cType }: Pick<Expression, 'cType'>): ValueType {
  return VALUE_TYPE_BY_C_TYPE[cType];
}

export function isWithinRange(inner: ValueRange, outer: ValueRange): boolean {
  return inner.min >= outer.min && inner.max <= outer.max;
}

/** Returns the smallest range that holds all of `values`. NaN, the product of zero and an infinite bound, counts as 0. */
export function encloseValues(values: number[]): ValueRange {
  const numbers = values.map((value) => value || 0);
  return { min: Math.min(...numbers), max: Math.max(...numbers) };
}

export function mergeRanges(...ranges: ValueRange[]): ValueRange {
  return encloseValues(ranges.flatMap(({ min, max }) => [min, max]));
}

export function truncateRange({ min, max }: ValueRange): ValueRange {
  return { min: Math.trunc(min), max: Math.trunc(max) };
}

export function getMaxMagnitude({ min, max }: ValueRange): number {
  return Math.max(Math.abs(min), Math.abs(max));
}

export function getConstantValue({ range, isVolatile }: Expression): number | null {
  return range.min === range.max && !isVolatile ? range.min : null;
}

export function hasDecimalOperand(operands: Expression[]): boolean {
  return operands.some((operand) => operand.cType === 'float');
}

export function createPrimary(code: string, cType: CType, range = UNBOUNDED_RANGE): Expression {
  return { code, precedence: Precedence.Primary, cType, range, isVolatile: false };
}

/** Creates a read of a pin, a clock or a port. */
export function createVolatile(code: string, cType: CType, range = UNBOUNDED_RANGE): Expression {
  return { ...createPrimary(code, cType, range), isVolatile: true };
}

export function formatCall(functionName: string, operands: Expression[]): string {
  return `${functionName}(${operands.map((operand) => operand.code).join(', ')})`;
}

export function createCall(name: string, operands: Expression[], cType: CType, range = UNBOUNDED_RANGE): Expression {
  const isVolatile = operands.some((operand) => operand.isVolatile);
  return { ...createPrimary(formatCall(name, operands), cType, range), isVolatile };
}

/** Returns the code of `expression`, in parentheses if it binds less tightly than `precedence`. */
export function formatOperand(expression: Expression, precedence: Precedence): string {
  return expression.precedence < precedence ? `(${expression.code})` : expression.code;
}

/** Creates a left-associative binary operation. */
export function createBinary(
  left: Expression,
  operator: string,
  right: Expression,
  result: Pick<Expression, 'precedence' | 'cType' | 'range'>,
): Expression {
  const code = `${formatOperand(left, result.precedence)} ${operator} ${formatOperand(right, result.precedence + 1)}`;
  return { ...result, code, isVolatile: left.isVolatile || right.isVolatile };
}

export function createComparison(left: Expression, operator: string, right: Expression): Expression {
  const code = [left, right].map((operand) => formatOperand(operand, Precedence.Additive)).join(` ${operator} `);
  const isVolatile = left.isVolatile || right.isVolatile;
  return { code, precedence: Precedence.Comparison, cType: 'bool', range: BOOLEAN_RANGE, isVolatile };
}

export function createNegation(condition: Expression): Expression {
  const code = `!${formatOperand(condition, Precedence.Unary)}`;
  return { code, precedence: Precedence.Unary, cType: 'bool', range: BOOLEAN_RANGE, isVolatile: condition.isVolatile };
}

export function createLiteral(value: Literal): Expression {
  if (typeof value === 'string') return createPrimary(quoteCString(value), 'const char *');
  const range = encloseValues([Number(value)]);
  if (typeof value === 'boolean') return createPrimary(String(value), 'bool', range);
  const integerType = isWithinRange(range, INT_RANGE) ? 'int' : 'long';
  const literal = createPrimary(String(value), Number.isInteger(value) ? integerType : 'float', range);
  return value < 0 ? { ...literal, precedence: Precedence.Unary } : literal;
}

export function createLevelLiteral(isHigh: boolean): Expression {
  return { ...createLiteral(isHigh), code: isHigh ? 'HIGH' : 'LOW' };
}
