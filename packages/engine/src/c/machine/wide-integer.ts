/**
 * A 64-bit integer takes two registers: the nearest double, then the remainder. The remainder is 0 below 2 ** 53, so
 * typical values need no BigInt, and the first register alone serves as an index, a condition or a float.
 */
import type { ArithmeticOperator } from '../syntax';
import type { Register } from './register';

export const WIDE_OPERATORS: readonly ArithmeticOperator[] = ['+', '-', '*', '/', '%', '<<', '>>', '&', '|', '^'];

const WIDE_BIT_COUNT = 64;
const MAX_INT32 = 0x7fffffff;

/** Applies `operator` with no wrap-around. A divisor must not be 0. */
export function computeExactInteger(operator: ArithmeticOperator, left: bigint, right: bigint): bigint {
  switch (operator) {
    case '+':
      return left + right;
    case '-':
      return left - right;
    case '*':
      return left * right;
    case '/':
      return left / right;
    case '%':
      return left % right;
    case '<<':
      return left << BigInt.asUintN(8, right);
    case '>>':
      return left >> BigInt.asUintN(8, right);
    case '&':
      return left & right;
    case '|':
      return left | right;
    case '^':
      return left ^ right;
  }
}

/** As `computeExactInteger` for safe integers. The result is exact only if it is a safe integer too. */
export function computeSafeInteger(operator: ArithmeticOperator, left: number, right: number): number {
  switch (operator) {
    case '+':
      return left + right;
    case '-':
      return left - right;
    // Adding 0 turns -0 into 0.
    case '*':
      return left * right + 0;
    case '/':
      return (left - (left % right)) / right + 0;
    case '%':
      return (left % right) + 0;
    case '<<':
      return right < 0 ? NaN : left * 2 ** right;
    case '>>':
      return right < 0 || right >= WIDE_BIT_COUNT ? NaN : Math.floor(left / 2 ** right);
  }
  if (Math.abs(left) > MAX_INT32 || Math.abs(right) > MAX_INT32) return NaN;
  if (operator === '&') return left & right;
  return operator === '|' ? left | right : left ^ right;
}

/** Returns the nearest double. It converts each half, since Hermes 0.12 reads bit 63 of a BigInt as its sign. */
export function roundToNumber(value: number | bigint): number {
  return typeof value === 'number' ? value : Number(value >> 32n) * 2 ** 32 + Number(BigInt.asUintN(32, value));
}

export function readWide(register: Register): bigint {
  return BigInt(register.value) + BigInt(register.successor.value);
}

/** Truncates `value`, wraps it to 64 bits and stores it. Infinity and NaN become 0. */
export function writeWide(register: Register, value: number | bigint, isSigned: boolean): void {
  if (typeof value === 'number') {
    value = Number.isFinite(value) ? Math.trunc(value) + 0 : 0;
    if (Number.isSafeInteger(value) && (isSigned || value >= 0)) {
      register.value = value;
      register.successor.value = 0;
      return;
    }
  }
  const wrapped = isSigned
    ? BigInt.asIntN(WIDE_BIT_COUNT, BigInt(value))
    : BigInt.asUintN(WIDE_BIT_COUNT, BigInt(value));
  register.value = roundToNumber(wrapped);
  register.successor.value = Number(wrapped - BigInt(register.value));
}

/** Returns the result of `operator`, not yet wrapped, for the values in the registers `left` and `right`. */
export function computeWide(operator: ArithmeticOperator, left: Register, right: Register): number | bigint {
  if (Number.isSafeInteger(left.value) && Number.isSafeInteger(right.value)) {
    const result = computeSafeInteger(operator, left.value, right.value);
    if (Number.isSafeInteger(result)) return result;
  }
  return computeExactInteger(operator, readWide(left), readWide(right));
}

export function loadWide(view: DataView, address: number): number | bigint {
  const value = view.getInt32(address + 4, true) * 2 ** 32 + view.getUint32(address, true);
  return Number.isSafeInteger(value) ? value : view.getBigInt64(address, true);
}

export function storeWide(view: DataView, address: number, nearestValue: number, remainder: number): void {
  const lowSum = (nearestValue >>> 0) + remainder;
  view.setUint32(address, lowSum, true);
  view.setUint32(address + 4, Math.floor(nearestValue / 2 ** 32) + Math.floor(lowSum / 2 ** 32), true);
}
