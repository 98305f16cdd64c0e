import { castNumber } from './conversions';
import {
  createBinary,
  createCall,
  createLiteral,
  encloseValues,
  getConstantValue,
  getMaxMagnitude,
  hasDecimalOperand,
  INT_RANGE,
  isWithinRange,
  LONG_RANGE,
  mergeRanges,
  Precedence,
  truncateRange,
  UNBOUNDED_RANGE,
  type CType,
  type Expression,
  type ValueRange,
} from './expression';
import type { SketchWriter } from './sketch-writer';

// Every operand in this module is a signed number: see convertToNumber.

function getPromotedType(operands: Expression[]): CType {
  if (hasDecimalOperand(operands)) return 'float';
  return operands.some((operand) => operand.cType === 'long') ? 'long' : 'int';
}

function combineRanges(left: ValueRange, right: ValueRange, operate: (a: number, b: number) => number): ValueRange {
  return encloseValues([left.min, left.max].flatMap((bound) => [operate(bound, right.min), operate(bound, right.max)]));
}

function getResultRange(left: ValueRange, operator: string, right: ValueRange): ValueRange {
  if (operator === '+') return { min: left.min + right.min, max: left.max + right.max };
  if (operator === '-') return { min: left.min - right.max, max: left.max - right.min };
  return combineRanges(left, right, (a, b) => a * b);
}

export function roundRangeOutward({ min, max }: ValueRange): ValueRange {
  return { min: Math.floor(min), max: Math.ceil(max) };
}

/** Casts `operand` so that an operation on it and `other` is carried out in a type that holds `resultRange`. */
function widenOperand(operand: Expression, other: Expression, resultRange: ValueRange): Expression {
  const cType = getPromotedType([operand, other]);
  if (cType === 'float' || isWithinRange(resultRange, INT_RANGE)) return operand;
  const isBounded = Number.isFinite(getMaxMagnitude(resultRange));
  if (isBounded && !isWithinRange(resultRange, LONG_RANGE)) return castNumber(operand, 'float');
  return cType === 'long' ? operand : castNumber(operand, 'long');
}

function createQuotient(dividend: Expression, divisor: Expression): Expression {
  const canBeZero = divisor.range.min <= 0 && divisor.range.max >= 0;
  const range = canBeZero ? UNBOUNDED_RANGE : combineRanges(dividend.range, divisor.range, (a, b) => a / b);
  const result = { precedence: Precedence.Multiplicative, cType: 'float', range } as const;
  if (hasDecimalOperand([dividend, divisor])) return createBinary(dividend, '/', divisor, result);

  const cType = getPromotedType([dividend, divisor]);
  const truncated = createBinary(dividend, '/', divisor, { ...result, cType, range: truncateRange(range) });
  const isExact = range.min === range.max && Number.isInteger(range.min);
  if (isExact) return truncated;
  const quotient =
    getConstantValue(divisor) === null
      ? createBinary(castNumber(dividend, 'float'), '/', divisor, result)
      : createBinary(dividend, '/', castNumber(divisor, 'float'), result);
  return { ...quotient, truncated };
}

function createRemainder(dividend: Expression, divisor: Expression): Expression {
  const cType = getPromotedType([dividend, divisor]);
  const magnitude = Math.max(1, getMaxMagnitude(divisor.range) - (cType === 'float' ? 0 : 1));
  const range = { min: dividend.range.min < 0 ? -magnitude : 0, max: magnitude };
  return cType === 'float'
    ? createCall('fmod', [dividend, divisor], cType, range)
    : createBinary(dividend, '%', divisor, { precedence: Precedence.Multiplicative, cType, range });
}

/** Creates `left operator right` with a calculator's result: 7 / 2 is 3.5, and 1000 * 60 is 60000. */
export function createArithmetic(left: Expression, operator: string, right: Expression): Expression {
  if (operator === '/') return createQuotient(left, right);
  if (operator === '%') return createRemainder(left, right);
  const range = getResultRange(left.range, operator, right.range);
  const widenedLeft = widenOperand(left, right, range);
  const precedence = operator === '*' ? Precedence.Multiplicative : Precedence.Additive;
  return createBinary(widenedLeft, operator, right, {
    precedence,
    cType: getPromotedType([widenedLeft, right]),
    range,
  });
}

/** Arduino's macros repeat their arguments: a volatile one would change, and nested ones would expand exponentially. */
function isSafeMacroArgument({ code, isVolatile }: Expression): boolean {
  return !isVolatile && !/\b(abs|constrain)\(/.test(code);
}

export function createAbs(value: Expression): Expression {
  const range = { min: 0, max: getMaxMagnitude(value.range) };
  if (isSafeMacroArgument(value)) return createCall('abs', [value], getPromotedType([value]), range);
  return value.cType === 'float'
    ? createCall('fabs', [value], 'float', range)
    : createCall('labs', [value], 'long', range);
}

export function createConstrain(writer: SketchWriter, operands: Expression[]): Expression {
  const [, low, high] = operands;
  const range = mergeRanges(low.range, high.range);
  if (operands.every(isSafeMacroArgument)) return createCall('constrain', operands, getPromotedType(operands), range);
  return hasDecimalOperand(operands)
    ? createCall(writer.requireHelper('constrainFloat'), operands, 'float', range)
    : createCall(writer.requireHelper('constrainLong'), operands, 'long', range);
}

/** Limits the whole number `value` to `range`, unless it is known to lie inside. */
export function clampInteger(writer: SketchWriter, value: Expression, range: ValueRange): Expression {
  if (isWithinRange(value.range, range)) return value;
  const low = createLiteral(range.min);
  if (range.max === Infinity && isSafeMacroArgument(value)) return createCall('max', [value, low], value.cType, range);
  return createConstrain(writer, [value, low, createLiteral(Math.min(range.max, LONG_RANGE.max))]);
}

function getMappedRange([value, ...bounds]: Expression[]): ValueRange {
  const [fromLow, fromHigh, toLow, toHigh] = bounds.map((bound) => getConstantValue(bound) ?? NaN);
  const ends = [value.range.min, value.range.max].map(
    (end) => ((end - fromLow) * (toHigh - toLow)) / (fromHigh - fromLow) + toLow,
  );
  return ends.every(Number.isFinite) ? roundRangeOutward(encloseValues(ends)) : UNBOUNDED_RANGE;
}

export function createMap(writer: SketchWriter, operands: Expression[]): Expression {
  const range = getMappedRange(operands);
  return hasDecimalOperand(operands)
    ? createCall(writer.requireHelper('mapFloat'), operands, 'float', range)
    : createCall('map', operands, 'long', range);
}
