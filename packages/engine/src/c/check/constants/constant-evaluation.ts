import { throwCompileError } from '../../compile-error';
import type { Call, Callable, Constant, Expression, Variable } from '../../ir';
import type * as ast from '../../syntax';
import { getByteSize, isSameType } from '../../types';
import { type CheckContext, countWork } from '../context';
import { checkValue } from '../expressions/expressions';
import { getLiteralBytes } from '../expressions/literals';
import { createArithmetic, createComparison, createConstant, createConversion, createLogical } from './constants';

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
    case 'member':
    case 'element': {
      const part = locatePart(expression, fold);
      const constant = part && evaluation.context.constantObjects.get(part.variable)?.get(part.offset);
      return constant && isSameType(constant.type, expression.type) ? constant : expression;
    }
    case 'call':
      return expression.callee.kind === 'callable' ? foldCall(evaluation, expression, expression.callee) : expression;
    default:
      return expression;
  }
}

/** Finds the variable and the offset of an object, if `fold` makes its indexes constant. */
function locatePart(
  object: Expression,
  fold: (index: Expression) => Expression,
): { variable: Variable; offset: number } | null {
  if (object.kind === 'variable') return { variable: object.variable, offset: 0 };
  if (object.kind === 'member') {
    const outer = object.bits ? null : locatePart(object.object, fold);
    return outer && { ...outer, offset: outer.offset + object.offset };
  }
  if (object.kind !== 'element') return null;
  const outer = locatePart(object.base, fold);
  const index = fold(object.index);
  return outer && index.kind === 'constant'
    ? { ...outer, offset: outer.offset + Number(index.value) * getByteSize(object.type) }
    : null;
}

/** Returns the constants that `initializer` stores, by offset. */
export function collectConstantParts(
  initializer: Expression,
  parts = new Map<number, Constant>(),
): Map<number, Constant> {
  if (initializer.kind === 'sequence') {
    for (const effect of initializer.effects) collectConstantParts(effect, parts);
  } else if (initializer.kind === 'assignment' && initializer.value.kind === 'constant') {
    const part = locatePart(initializer.target, (index) => index);
    if (part) parts.set(part.offset, initializer.value);
  }
  return parts;
}

/** gcc evaluates these library calls at compile time, and sketches size their arrays with them. */
function foldBuiltinCall(call: Call, name: string): Expression {
  const { args, type } = call;
  const text = name === 'strlen' && args[0].kind === 'conversion' ? args[0].operand : null;
  const bytes = text?.kind === 'address' ? getLiteralBytes(text.operand) : null;
  if (bytes) return createConstant(bytes.concat(0).indexOf(0), type);
  const [first, second] = args.map((argument) => (argument.kind === 'constant' ? Number(argument.value) : NaN));
  const value =
    name === 'pow' ? first ** second : name === 'sqrt' || name === 'ceil' || name === 'floor' ? Math[name](first) : NaN;
  return Number.isInteger(value) && !Number.isNaN(first) ? createConstant(value, type) : call;
}

/** As in C++11, the body of a `constexpr` function is one `return` statement. */
function foldCall(evaluation: Evaluation, call: Call, { name, native, definition, isConstexpr }: Callable): Expression {
  if (native && !call.thisAddress) return foldBuiltinCall(call, name);
  const statement = definition?.body.statements[0];
  if (!isConstexpr || !definition || statement?.kind !== 'return' || !statement.value) return call;
  if (call.thisAddress || call.resultAddress || evaluation.depth > MAX_CALL_DEPTH) return call;
  if (evaluation.remainingCallCount-- <= 0) return call;
  countWork(evaluation.context, call.position);
  const args: Expression[] = [];
  for (const argument of call.args) args.push(foldExpression(evaluation, argument));
  if (args.some((argument) => argument.kind !== 'constant' && argument.kind !== 'address')) return call;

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
