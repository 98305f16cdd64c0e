import {
  type Block,
  type Callable,
  type Expression,
  getNativeCalleeName,
  removeConversions,
  type Variable,
} from '../../ir';
import { getIntegerRange, isBoolType } from '../../types';
import { createComparison, createLogical } from '../constants/constants';
import { analyzeFlow } from './control-flow';

const MAX_CONDITION_COUNT = 16;
const MAX_UNKNOWN_COUNT = 2;

/** Represents a value that conditions test. Calls of one function count as the same value. */
type Unknown = Variable | Callable | Expression;

function identifyUnknown(expression: Expression): Unknown {
  if (expression.kind === 'variable') return expression.variable;
  return expression.kind === 'call' ? expression.callee : expression;
}

/** Replaces each operand of the comparisons in `condition` by what `replaceOperand` returns, and folds the result. */
function foldCondition(condition: Expression, replaceOperand: (operand: Expression) => Expression): Expression {
  const expression = removeConversions(condition);
  if (expression.kind !== 'comparison' && expression.kind !== 'logical') return replaceOperand(expression);
  const left = foldCondition(expression.left, replaceOperand);
  const right = foldCondition(expression.right, replaceOperand);
  return expression.kind === 'logical'
    ? createLogical(expression.operator, left, right, expression.type)
    : createComparison(expression.operator, left, right, expression.type);
}

/** True if one of `conditions` always holds, as one of `a < b` and `a >= b` does. Tries the values around each constant. */
function areExhaustive(conditions: readonly Expression[]): boolean {
  const bounds = new Set([0]);
  const unknowns = new Map<Unknown, Expression>();
  for (const condition of conditions) {
    foldCondition(condition, (operand) => {
      if (operand.kind === 'constant') bounds.add(Number(operand.value));
      else unknowns.set(identifyUnknown(operand), operand);
      return operand;
    });
  }
  if (unknowns.size > MAX_UNKNOWN_COUNT || bounds.size > 2 * MAX_CONDITION_COUNT) return false;

  const values = new Map<Unknown, number>();
  function substituteValue(operand: Expression): Expression {
    const value = values.get(identifyUnknown(operand));
    return value === undefined ? operand : { kind: 'constant', type: operand.type, value };
  }
  function isCovered([operand, ...remaining]: Expression[]): boolean {
    if (!operand) {
      const results = conditions.map((condition) => foldCondition(condition, substituteValue));
      return results.some((result) => result.kind === 'constant' && result.value !== 0);
    }
    const { type } = operand;
    const isBinary = isBoolType(type) || getNativeCalleeName(operand) === 'digitalRead';
    const step = type.kind === 'float' ? 1e-3 : 1;
    const minValue = type.kind === 'float' ? -Infinity : getIntegerRange(type).min;
    const samples = isBinary ? [0, 1] : Array.from(bounds).flatMap((bound) => [bound - step, bound, bound + step]);
    return samples.every((value) => {
      values.set(identifyUnknown(operand), value);
      return value < minValue || isCovered(remaining);
    });
  }
  return isCovered(Array.from(unknowns.values()));
}

/** True if a path leads to the end of `body` without a `return`. */
export function canReachEnd(body: Block): boolean {
  const falseConditions = analyzeFlow<readonly Expression[]>(body, [], {
    applyExpression: (conditions, _expression, { kind }) => (kind === 'if' ? conditions : []),
    applyFalseCondition: (conditions, condition) => [...conditions.slice(1 - MAX_CONDITION_COUNT), condition],
    mergeFacts: () => [],
    getLabelFacts: () => [],
  });
  return falseConditions !== null && !areExhaustive(falseConditions);
}
