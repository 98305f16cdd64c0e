import { type Callable, type Expression, getNativeCalleeName, listOperands, type Variable } from '../../ir';
import { type CheckContext, reportWarning } from '../context';
import { analyzeFlow, type LineStatement } from './control-flow';

/** gcc reads every variable again after a call of one of these. */
const MEMORY_BARRIER_NAMES = ['noInterrupts', 'cli', '__InterruptGuard'];

function visitExpressionTree(expression: Expression, visit: (expression: Expression) => void): void {
  visit(expression);
  for (const operand of listOperands(expression)) visitExpressionTree(operand, visit);
}

function visitFunction(
  { definition }: Callable,
  visit: (expression: Expression, statement: LineStatement) => void,
): void {
  if (!definition) return;
  analyzeFlow(definition.body, true, {
    applyExpression(isReachable, root, statement) {
      visitExpressionTree(root, (expression) => visit(expression, statement));
      return isReachable;
    },
    mergeFacts: () => true,
    getLabelFacts: () => true,
  });
}

/** Warns where a loop's condition, or an `if` in `loop()`, tests a plain variable that an interrupt handler changes. */
export function warnAboutMissingVolatile(context: CheckContext): void {
  const handlersByFunction = new Map(Array.from(context.interruptHandlers, (handler) => [handler, handler]));
  const handlersByVariable = new Map<Variable, Callable>();
  // The map grows by the functions that a handler calls, which are then visited too.
  handlersByFunction.forEach((handler, callable) =>
    visitFunction(callable, (expression) => {
      if (expression.kind === 'call' && expression.callee.kind === 'callable') {
        handlersByFunction.set(expression.callee, handler);
      } else if ('target' in expression && expression.target.kind === 'variable') {
        const { variable } = expression.target;
        if (variable.storage === 'static' && !variable.isVolatile) handlersByVariable.set(variable, handler);
      }
    }),
  );
  for (const symbol of handlersByVariable.size > 0 ? context.definedFunctions : []) {
    const testLines = new Map<Variable, number>();
    let isSafe = handlersByFunction.has(symbol);
    visitFunction(symbol, (expression, { kind, line }) => {
      isSafe ||= MEMORY_BARRIER_NAMES.includes(getNativeCalleeName(expression));
      const isRepeatedTest = kind === 'loop' || (kind === 'if' && ['loop', 'main'].includes(symbol.name));
      if (isRepeatedTest && expression.kind === 'variable' && !testLines.has(expression.variable)) {
        testLines.set(expression.variable, line);
      }
    });
    testLines.forEach((line, variable) => {
      const handler = handlersByVariable.get(variable);
      if (isSafe || !handler) return;
      handlersByVariable.delete(variable);
      const params = { name: variable.name, handlerName: handler.name, declarationLine: variable.position.line };
      reportWarning(context, { line, column: 1 }, 'missingVolatile', params, 'missing-volatile');
    });
  }
}
