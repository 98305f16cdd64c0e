import {
  createCall,
  createComparison,
  createLiteral,
  createPrimary,
  formatOperand,
  getValueType,
  Precedence,
  truncateRange,
  type CType,
  type Expression,
} from './expression';

const LITERAL_SUFFIXES = { long: 'L', float: '.0' };

export function castNumber(expression: Expression, cType: 'long' | 'float'): Expression {
  if (expression.cType === cType) return expression;
  const { code, precedence, isVolatile } = expression;
  const range = cType === 'long' ? truncateRange(expression.range) : expression.range;
  if (/^-?\d+$/.test(code)) return { code: code + LITERAL_SUFFIXES[cType], precedence, cType, range, isVolatile };
  const castCode = `(${cType})${formatOperand(expression, Precedence.Unary)}`;
  return { code: castCode, precedence: Precedence.Unary, cType, range, isVolatile };
}

export function convertToString(expression: Expression): Expression {
  return expression.cType === 'String' ? expression : createCall('String', [expression], 'String');
}

function callStringMethod(text: Expression, methodName: string, cType: CType): Expression {
  const code = `${formatOperand(convertToString(text), Precedence.Primary)}.${methodName}()`;
  return { ...createPrimary(code, cType), isVolatile: text.isVolatile };
}

/** Returns a signed number, so that a difference of two times can be negative. Text is parsed, and is 0 if it fails. */
export function convertToNumber(expression: Expression): Expression {
  if (getValueType(expression) === 'text') return callStringMethod(expression, 'toFloat', 'float');
  return expression.cType === 'unsigned long' ? castNumber(expression, 'long') : expression;
}

/** Drops the fraction, for a parameter that takes a whole number. */
export function convertToInteger(expression: Expression): Expression {
  if (getValueType(expression) === 'text') return callStringMethod(expression, 'toInt', 'long');
  if (expression.cType === 'float') return expression.truncated ?? castNumber(expression, 'long');
  return convertToNumber(expression);
}

/** Zero and empty text are false. */
export function convertToBoolean(expression: Expression): Expression {
  if (expression.cType === 'bool') return expression;
  return getValueType(expression) === 'text'
    ? createComparison(convertToString(expression), '!=', createLiteral(''))
    : createComparison(expression, '!=', createLiteral(0));
}
