import { computeExactInteger } from '../../machine/wide-integer';
import type { BinaryExpression, Expression } from '../ast';
import { ParseError } from '../parse-error';

const VALUE_BITS = 64;

function evaluateBinary(expression: BinaryExpression): bigint | boolean {
  const { operator } = expression;
  if (operator === '&&') return evaluateCondition(expression.left) && evaluateCondition(expression.right);
  if (operator === '||') return evaluateCondition(expression.left) || evaluateCondition(expression.right);
  const left = evaluateInteger(expression.left);
  const right = evaluateInteger(expression.right);
  if ((operator === '/' || operator === '%') && right === 0n) throw new ParseError('invalidCondition', expression);
  switch (operator) {
    case '==':
      return left === right;
    case '!=':
      return left !== right;
    case '<':
      return left < right;
    case '<=':
      return left <= right;
    case '>':
      return left > right;
    case '>=':
      return left >= right;
    case ',':
      return right;
    default:
      return computeExactInteger(operator, left, right);
  }
}

function evaluateInteger(expression: Expression): bigint {
  switch (expression.kind) {
    case 'integer':
    case 'boolean':
      return BigInt(expression.value);
    case 'character':
      return BigInt(expression.bytes[0]);
    case 'name':
      return 0n;
    case 'binary':
      return BigInt.asIntN(VALUE_BITS, BigInt(evaluateBinary(expression)));
    case 'conditional':
      return evaluateInteger(evaluateCondition(expression.condition) ? expression.consequent : expression.alternate);
    case 'unary': {
      const operand = evaluateInteger(expression.operand);
      if (expression.operator === '+') return operand;
      if (expression.operator === '-') return -operand;
      if (expression.operator === '~') return ~operand;
      if (expression.operator === '!') return BigInt(operand === 0n);
    }
  }
  throw new ParseError('invalidCondition', expression);
}

/** Evaluates the expanded expression of an `#if`, in which a name that is no macro counts as 0. */
export function evaluateCondition(expression: Expression): boolean {
  return evaluateInteger(expression) !== 0n;
}
