import { throwCompileError } from '../compile-error';
import type { Call, Callable, Constant, Expression, Variable } from '../ir';
import type * as ast from '../syntax';
import { createArithmetic, createComparison, createConversion, createLogical } from './constants';
import { type CheckContext, countWork } from './context';
import { checkValue } from './expressions';

const MAX_CALL_COUNT = 2000;
const MAX_CALL_DEPTH = 100;

interface Evaluation {
  context: CheckContext;
  remainingCallCount: number;
  depth: number;
  parameters: Map<Variable, Expression>;
}

/** Returns the value of `expression`, calling `constexpr` functions, or null if it is not known at compile time. */
export function evaluateConstant(context: CheckContext, expression: Expression): Constant | null {
  if (expression.kind === 'constant') return expression;
  const result = foldExpression(
    { context, remainingCallCount: MAX_CALL_COUNT, depth: 0, parameters: new Map() },
    expression,
  );
  return result.kind === 'constant' ? result : null;
}

/** `messageName` is the error for a value that is not an integer constant. */
export function checkIntegerConstant(
  context: CheckContext,
  node: ast.Expression,
  messageName = 'constantRequired',
): Constant {
  const constant = evaluateConstant(context, checkValue(context, node));
  return constant?.type.kind === 'integer' ? constant : throwCompileError(node, messageName);
}

function foldExpression(evaluation: Evaluation, expression: Expression): Expression {
  const fold = (operand: Expression): Expression => foldExpression(evaluation, operand);
  switch (expression.kind) {
    case 'variable':
      return evaluation.parameters.get(expression.variable) ?? expression;
    case 'conversion':
      return createConversion(fold(expression.operand), expression.type);
    case 'arithmetic':
      return createArithmetic(expression.operator, fold(expression.left), fold(expression.right));
    case 'comparison':
      return createComparison(expression.operator, fold(expression.left), fold(expression.right), expression.type);
    case 'logical': {
      const { operator, right, type } = expression;
      const left = fold(expression.left);
      const isRightNeeded = left.kind === 'constant' && (left.value === 0) === (operator === '||');
      return createLogical(operator, left, isRightNeeded ? fold(right) : right, type);
    }
    case 'conditional': {
      const condition = fold(expression.condition);
      if (condition.kind !== 'constant') return expression;
      return fold(condition.value === 0 ? expression.alternate : expression.consequent);
    }
    case 'call':
      return expression.callee.kind === 'callable' ? foldCall(evaluation, expression, expression.callee) : expression;
    default:
      return expression;
  }
}

/** As in C++11, the body of a `constexpr` function is one `return` statement. */
function foldCall(evaluation: Evaluation, call: Call, { definition, isConstexpr }: Callable): Expression {
  const statement = definition?.body.statements[0];
  if (!isConstexpr || !definition || statement?.kind !== 'return' || !statement.value) return call;
  if (call.thisAddress || call.resultAddress || evaluation.depth > MAX_CALL_DEPTH) return call;
  if (evaluation.remainingCallCount-- <= 0) return call;
  countWork(evaluation.context, call.position);
  const args = call.args.map((argument) => foldExpression(evaluation, argument));
  if (args.some((argument) => argument.kind !== 'constant')) return call;

  const outerParameters = evaluation.parameters;
  evaluation.parameters = new Map(args.map((argument, index) => [definition.parameters[index], argument]));
  evaluation.depth++;
  const result = foldExpression(evaluation, statement.value);
  evaluation.depth--;
  evaluation.parameters = outerParameters;
  return result.kind === 'constant' ? result : call;
}

/** True if the initializer of a static variable calls nothing and reads no variable, so that it can run first. */
export function isLoadTimeConstant(expression: Expression): boolean {
  switch (expression.kind) {
    case 'constant':
    case 'functionAddress':
    case 'clear':
      return true;
    case 'sequence':
      return expression.result === null && expression.effects.every(isLoadTimeConstant);
    case 'assignment':
      return isLoadTimeConstant(expression.value);
    case 'conversion':
      return isLoadTimeConstant(expression.operand);
    case 'arithmetic':
      return expression.operator === '+' && isLoadTimeConstant(expression.left) && isLoadTimeConstant(expression.right);
    case 'address':
      return expression.operand.kind === 'variable' && expression.operand.variable.storage !== 'local';
    case 'member':
      return expression.object.kind === 'variable' && expression.object.variable.storage === 'literal';
    default:
      return false;
  }
}
