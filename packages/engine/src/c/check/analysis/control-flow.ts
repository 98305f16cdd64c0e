import {
  type Block,
  type Expression,
  getNativeCalleeName,
  type If,
  type Label,
  type Loop,
  type LoopExit,
  removeConversions,
  type Statement,
  type Switch,
} from '../../ir';

/** What is known at a point of a function. Null represents a point that no path reaches. */
export type FlowState<Facts> = Facts | null;

export interface FlowAnalysis<Facts> {
  /** Returns the facts after `statement` has evaluated `expression`. */
  applyExpression(facts: Facts, expression: Expression, statement: LineStatement): Facts;
  /** Returns the facts on the path that an `if` takes when `condition` is false. */
  applyFalseCondition?(facts: Facts, condition: Expression): Facts;
  mergeFacts(left: Facts, right: Facts): Facts;
  /** Returns the facts at a named label, which any `goto` may reach. */
  getLabelFacts(): Facts;
}

export type LineStatement = Exclude<Statement, Block | Label>;

const NO_RETURN_FUNCTION_NAMES = ['exit', '_Exit', 'abort'];

function coversEnumeration({ value, cases }: Switch): boolean {
  const { type } = removeConversions(value);
  if (type.kind !== 'integer' || !type.enumeration) return false;
  return Array.from(type.enumeration.namesByValue.keys()).every((enumerator) =>
    cases.some(({ first, last }) => first.value <= enumerator && enumerator <= last.value),
  );
}

/** Follows every path through `body` once, without the back edges of loops, and returns the state at its end. */
export function analyzeFlow<Facts>(body: Block, initialFacts: Facts, analysis: FlowAnalysis<Facts>): FlowState<Facts> {
  type State = FlowState<Facts>;
  const caseStates = new Map<Label, State>();
  const exitStates: Record<LoopExit['kind'], State> = { break: null, continue: null };

  const mergeStates = (left: State, right: State): State =>
    left && right ? analysis.mergeFacts(left, right) : (left ?? right);
  const applyExpression = (state: State, expression: Expression | null, statement: LineStatement): State =>
    state && expression ? analysis.applyExpression(state, expression, statement) : state;

  /** Returns the state after `visitBody`, joined by that of each `break` or `continue` in it. */
  function collectExits(kind: LoopExit['kind'], visitBody: () => State): State {
    const outerState = exitStates[kind];
    exitStates[kind] = null;
    const state = mergeStates(visitBody(), exitStates[kind]);
    exitStates[kind] = outerState;
    return state;
  }

  function visitLoop(entryState: State, loop: Loop): State {
    const { condition, update, isTestedFirst } = loop;
    const testedState = isTestedFirst ? applyExpression(entryState, condition, loop) : entryState;
    const bodyState = collectExits('continue', () => visitStatement(testedState, loop.body));
    const repeatState = applyExpression(bodyState, isTestedFirst ? update : condition, loop);
    if (condition.kind === 'constant' && condition.value !== 0) return null;
    // A `for` that never reaches its update is a block that runs once, as `ATOMIC_BLOCK` is.
    return isTestedFirst && (bodyState || !update) ? testedState : repeatState;
  }

  function visitIf(entryState: State, statement: If): State {
    const { condition, consequent, alternate } = statement;
    const state = applyExpression(entryState, condition, statement);
    const outcome = condition.kind === 'constant' ? condition.value !== 0 : null;
    const trueState = visitStatement(outcome === false ? null : state, consequent);
    const falseState = state && outcome !== true ? (analysis.applyFalseCondition?.(state, condition) ?? state) : null;
    return mergeStates(trueState, alternate ? visitStatement(falseState, alternate) : falseState);
  }

  function visitSwitch(entryState: State, statement: Switch): State {
    const { value, cases, defaultLabel } = statement;
    const state = applyExpression(entryState, value, statement);
    for (const { label } of cases) caseStates.set(label, state);
    if (defaultLabel) caseStates.set(defaultLabel, state);
    return mergeStates(
      visitStatement(null, statement.body),
      defaultLabel || coversEnumeration(statement) ? null : state,
    );
  }

  function visitStatement(state: State, statement: Statement): State {
    switch (statement.kind) {
      case 'block':
        for (const child of statement.statements) state = visitStatement(state, child);
        return state;
      case 'declaration':
        return applyExpression(state, statement.initializer, statement);
      case 'evaluation':
        state = applyExpression(state, statement.expression, statement);
        return NO_RETURN_FUNCTION_NAMES.includes(getNativeCalleeName(statement.expression)) ? null : state;
      case 'if':
        return visitIf(state, statement);
      case 'loop':
        return collectExits('break', () => visitLoop(state, statement));
      case 'switch':
        return collectExits('break', () => visitSwitch(state, statement));
      case 'label': {
        const caseState = caseStates.get(statement);
        return mergeStates(state, caseState === undefined ? analysis.getLabelFacts() : caseState);
      }
      case 'break':
      case 'continue':
        exitStates[statement.kind] = mergeStates(exitStates[statement.kind], state);
        return null;
      case 'return':
        applyExpression(state, statement.value, statement);
        return null;
      case 'goto':
        return null;
    }
  }

  return visitStatement(initialFacts, body);
}
