import {
  type Block,
  type Declaration,
  type Expression,
  getNativeCalleeName,
  listOperands,
  type NativeImplementation,
  removeConversions,
  type Statement,
  type Variable,
} from '../../ir';
import type { RuntimeWarning } from '../../native-library';
import { isCompositeType, VOID_TYPE } from '../../types';
import {
  accessVariable,
  bindValue,
  createAssignment,
  createGuardedEffect,
  createSequence,
  createVariable,
} from '../builders';
import { buildIntrinsicCall } from '../calls/calls';
import { createComparison, createConstant } from '../constants/constants';
import { type CheckContext, type FunctionContext, reportWarning } from '../context';
import { analyzeFlow } from './control-flow';

/** How a function uses a local that is declared without a value. An array or a struct counts as one variable. */
interface VariableUses {
  declaration: Declaration;
  /** The expressions that assign to it or take its address. */
  writes: Expression[];
  /** The reads that some path reaches before any write. */
  earlyReads: { expression: Expression; line: number }[];
}

const APPENDING_FUNCTION_NAMES = ['strcat', 'strncat'];

function collectUses(body: Block, locals: ReadonlyMap<Variable, unknown>): Map<Variable, VariableUses> {
  const usesByVariable = new Map<Variable, VariableUses>();
  let unassigned: readonly Variable[] = [];
  let line = 0;

  /** Records that `expression` accesses `object`, which may be part of a variable. */
  function visitAccess(expression: Expression, object: Expression, isWrite: boolean): void {
    if (object.kind === 'member') return visitAccess(expression, object.object, isWrite);
    if (object.kind === 'element' && object.base.type.kind === 'array') {
      visitExpression(object.index);
      return visitAccess(expression, object.base, isWrite);
    }
    if (object.kind !== 'variable') return visitOperands(object);
    const { variable } = object;
    const uses = usesByVariable.get(variable);
    if (uses && isWrite) {
      uses.writes.push(expression);
      unassigned = unassigned.filter((other) => other !== variable);
    } else if (uses && unassigned.includes(variable)) {
      uses.earlyReads.push({ expression, line });
    }
  }

  function visitOperands(expression: Expression): void {
    for (const operand of listOperands(expression)) visitExpression(operand);
  }

  function visitExpression(expression: Expression): void {
    switch (expression.kind) {
      case 'variable':
      case 'member':
      case 'element':
        // Copying a struct that is uninitialized is not reported.
        return isCompositeType(expression.type) ? undefined : visitAccess(expression, expression, false);
      case 'address':
      case 'clear':
        return visitAccess(expression, expression.operand, true);
      case 'assignment':
      case 'modification':
        visitExpression(expression.value);
        return visitAccess(expression, expression.target, expression.kind === 'assignment');
      case 'logical':
      case 'conditional': {
        const [condition, ...branches] = listOperands(expression);
        visitExpression(condition);
        const unassignedAfterCondition = unassigned;
        for (const branch of branches) {
          visitExpression(branch);
          unassigned = unassignedAfterCondition;
        }
        return;
      }
      case 'sequence':
        // `(void)name` reads nothing.
        if (!expression.result && expression.effects[0]?.kind === 'variable') return;
        break;
      case 'call':
        if (APPENDING_FUNCTION_NAMES.includes(getNativeCalleeName(expression))) {
          const target = removeConversions(expression.args[0]);
          if (target.kind === 'address') visitAccess(expression, target.operand, false);
        }
    }
    visitOperands(expression);
  }

  analyzeFlow(body, unassigned, {
    applyExpression(variables, expression, statement) {
      if (statement.kind === 'declaration' && locals.has(statement.variable)) {
        usesByVariable.set(statement.variable, { declaration: statement, writes: [], earlyReads: [] });
        return [...variables, statement.variable];
      }
      unassigned = variables;
      ({ line } = statement);
      visitExpression(expression);
      return unassigned;
    },
    mergeFacts: (left, right) => (left === right ? left : Array.from(new Set([...left, ...right]))),
    getLabelFacts: () => Array.from(usesByVariable.keys()),
  });
  return usesByVariable;
}

/** Changes `expression` in place, so that `effect` runs first. */
function prependEffect(expression: Expression, effect: Expression): void {
  Object.assign(expression, createSequence([effect], { ...expression }));
}

/** Gives the variable a flag that its writes set, and makes each early read report `warning` while the flag is clear. */
function insertRuntimeChecks(
  { types }: CheckContext,
  { declaration, writes, earlyReads }: VariableUses,
  statements: Statement[],
  warning: RuntimeWarning,
): void {
  const flag = accessVariable(createVariable(types.bool));
  const setFlag = (value: number): Expression => createAssignment(flag, createConstant(value, types.bool));
  const flagDeclaration = { ...declaration, variable: flag.variable, initializer: setFlag(0), destructor: null };
  statements.splice(statements.indexOf(declaration), 0, flagDeclaration);
  const isClear = createComparison('==', flag, createConstant(0, types.bool), types.bool);
  const native: NativeImplementation = { isIdempotent: true, run: (call) => call.warn(warning) };
  const report = buildIntrinsicCall(native, VOID_TYPE, [], declaration.variable.position);
  for (const write of writes) {
    if (write.kind !== 'assignment' || isCompositeType(write.type)) prependEffect(write, setFlag(1));
    else write.value = bindValue(write.value, (value) => createSequence([setFlag(1)], value));
  }
  for (const { expression } of earlyReads) {
    prependEffect(expression, createGuardedEffect(isClear, createSequence([report, setFlag(1)])));
  }
}

/**
 * Warns about a local that is read and never assigned. Where it depends on the path whether a read comes first, it is
 * checked at run time, so that a correct program gets no warning.
 */
export function checkUninitializedReads(
  context: CheckContext,
  { uninitializedLocals }: FunctionContext,
  body: Block,
): void {
  if (uninitializedLocals.size === 0) return;
  collectUses(body, uninitializedLocals).forEach((uses, variable) => {
    if (uses.earlyReads.length === 0) return;
    const { name, type, position } = variable;
    const params = { name, declarationLine: position.line, example: isCompositeType(type) ? '{0}' : '0' };
    const code = 'uninitialized-variable';
    if (uses.writes.length === 0) {
      const readPosition = { line: uses.earlyReads[0].line, column: 1 };
      reportWarning(context, readPosition, 'uninitializedVariable', params, code);
    } else {
      const warning: RuntimeWarning = { code, messageKey: 'compiler:uninitializedVariable', params };
      insertRuntimeChecks(context, uses, uninitializedLocals.get(variable) ?? [], warning);
    }
  });
}
