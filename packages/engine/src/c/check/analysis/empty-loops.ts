import {
  type Expression,
  hasSideEffects,
  isEmptyStatement,
  type Loop,
  removeConversions,
  type Variable,
} from '../../ir';
import { getIntegerRange } from '../../types';

function getPlainVariable(expression: Expression): Variable | null {
  const operand = removeConversions(expression);
  return operand.kind === 'variable' && !operand.variable.isVolatile ? operand.variable : null;
}

/** Returns the integer variable that `expression` increments or decrements. */
function getSteppedVariable(expression: Expression): Variable | null {
  const operand = removeConversions(expression);
  if (operand.kind !== 'modification' && operand.kind !== 'assignment') return null;
  const sum = removeConversions(operand.value);
  const isStep =
    sum.kind === 'arithmetic' && '+-'.includes(sum.operator) && sum.right.kind === 'constant' && sum.right.value === 1;
  return isStep && !hasSideEffects(sum) && operand.type.kind === 'integer' ? getPlainVariable(operand.target) : null;
}

/** Returns the counter of a loop that does nothing but count to a limit, which gcc replaces with its result. */
export function findEmptyLoopCounter({ condition, update, body }: Loop): Variable | null {
  const effects = update ? [update] : [];
  for (const statement of body.kind === 'block' ? body.statements : [body]) {
    if (statement.kind === 'evaluation') effects.push(statement.expression);
    else if (!isEmptyStatement(statement)) return null;
  }
  const [tested, limit] = condition.kind === 'comparison' ? [condition.left, condition.right] : [condition, null];
  const counter = effects.length <= 1 ? getSteppedVariable(effects[0] ?? tested) : null;
  if (!counter || (effects.length > 0 && getPlainVariable(tested) !== counter)) return null;
  if (limit?.kind !== 'constant') return !limit || getPlainVariable(limit) ? counter : null;
  const { min, max } = getIntegerRange(counter.type);
  return limit.value >= min && limit.value <= max ? counter : null;
}
