import type { Constant, Expression } from './expressions';
import type { Variable } from './symbols';

export interface Block {
  kind: 'block';
  statements: Statement[];
}

/** Brings `variable` into scope until its block ends, when `destructor` runs. */
export interface Declaration {
  kind: 'declaration';
  line: number;
  isStep: boolean;
  variable: Variable;
  initializer: Expression | null;
  destructor: Expression | null;
}

export interface Evaluation {
  kind: 'evaluation';
  line: number;
  /** Whether the debugger can stop before it. */
  isStep: boolean;
  expression: Expression;
}

export interface If {
  kind: 'if';
  line: number;
  condition: Expression;
  consequent: Statement;
  alternate: Statement | null;
}

export interface Loop {
  kind: 'loop';
  /** The line of the condition. */
  line: number;
  condition: Expression;
  update: Expression | null;
  body: Statement;
  isTestedFirst: boolean;
  /** The preceding `for` initializer is a step, which includes the first test. */
  hasInitializerStep?: boolean;
}

export interface Label {
  kind: 'label';
  /** How many variables with a destructor are in scope at the label. */
  destructorCount: number;
}

export interface SwitchCase {
  first: Constant;
  last: Constant;
  label: Label;
}

export interface Switch {
  kind: 'switch';
  line: number;
  value: Expression;
  cases: SwitchCase[];
  defaultLabel: Label | null;
  body: Block;
}

export interface Goto {
  kind: 'goto';
  line: number;
  label: Label;
}

export interface LoopExit {
  kind: 'break' | 'continue';
  line: number;
}

/** For an object result, `value` is the void expression that builds it. */
export interface Return {
  kind: 'return';
  line: number;
  value: Expression | null;
}

export type Statement = Block | Declaration | Evaluation | If | Loop | Switch | Label | Goto | LoopExit | Return;
