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
