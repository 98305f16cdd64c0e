import type { Expression } from './expressions';
import type { Statement } from './statements';

/** Returns false only if evaluating `expression` changes no variable and calls nothing. */
export function hasSideEffects(expression: Expression): boolean {
  switch (expression.kind) {
    case 'constant':
    case 'variable':
    case 'functionAddress':
      return false;
    case 'dereference':
      return hasSideEffects(expression.pointer);
    case 'element':
      return hasSideEffects(expression.base) || hasSideEffects(expression.index);
    case 'member':
      return hasSideEffects(expression.object);
    case 'address':
    case 'conversion':
      return hasSideEffects(expression.operand);
    case 'arithmetic':
    case 'comparison':
    case 'logical':
      return hasSideEffects(expression.right) || hasSideEffects(expression.left);
    case 'conditional':
      return (
        hasSideEffects(expression.condition) ||
        hasSideEffects(expression.consequent) ||
        hasSideEffects(expression.alternate)
      );
    default:
      return true;
  }
}

export function isEmptyStatement(statement: Statement): boolean {
  if (statement.kind !== 'block') return false;
  for (const child of statement.statements) if (!isEmptyStatement(child)) return false;
  return true;
}

/** Returns the expressions that `expression` evaluates, in the order in which it does. */
export function listOperands(expression: Expression): Expression[] {
  switch (expression.kind) {
    case 'constant':
    case 'variable':
    case 'functionAddress':
    case 'nativeRegister':
    case 'statements':
      return [];
    case 'dereference':
      return [expression.pointer];
    case 'element':
      return [expression.base, expression.index];
    case 'member':
      return [expression.object];
    case 'temporary':
      return [expression.initializer];
    case 'fullExpression':
    case 'address':
    case 'conversion':
    case 'clear':
      return [expression.operand];
    case 'arithmetic':
    case 'comparison':
    case 'logical':
      return [expression.left, expression.right];
    case 'conditional':
      return [expression.condition, expression.consequent, expression.alternate];
    case 'sequence':
      return expression.effects.concat(expression.result ?? []);
    case 'binding':
      return [expression.value, expression.body];
    case 'assignment':
      return [expression.value, expression.target];
    case 'modification':
      return [expression.target, expression.value];
    case 'repetition':
      return [expression.count, expression.body];
    case 'call': {
      const { callee, thisAddress, resultAddress, args } = expression;
      const operands = [thisAddress, resultAddress, ...args, callee.kind === 'callable' ? null : callee];
      return operands.filter((operand) => operand !== null).reverse();
    }
  }
}

export function removeConversions(expression: Expression): Expression {
  return expression.kind === 'conversion' ? removeConversions(expression.operand) : expression;
}

/** Returns the name of the library function that `expression` calls, or an empty string. */
export function getNativeCalleeName(expression: Expression): string {
  if (expression.kind !== 'call' || expression.callee.kind !== 'callable') return '';
  return expression.callee.native ? expression.callee.name : '';
}
