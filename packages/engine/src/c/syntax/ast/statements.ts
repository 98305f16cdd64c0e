import type { Declaration, VariableDeclaration } from './declarations';
import type { Expression } from './expressions';
import type { SourcePosition } from './types';

export interface BlockStatement extends SourcePosition {
  kind: 'block';
  statements: Statement[];
  /** The line of the closing brace. */
  endLine: number;
}

export interface DeclarationStatement extends SourcePosition {
  kind: 'declaration';
  declarations: Declaration[];
}

export interface ExpressionStatement extends SourcePosition {
  kind: 'expression';
  expression: Expression;
}

export interface EmptyStatement extends SourcePosition {
  kind: 'empty';
}

/** The parser lowers `if (int x = f())` to a block with the declaration and a plain `if`; likewise `switch`, `while`. */
export interface IfStatement extends SourcePosition {
  kind: 'if';
  condition: Expression;
  consequent: Statement;
  alternate: Statement | null;
}

export interface WhileStatement extends SourcePosition {
  kind: 'while';
  condition: Expression;
  body: Statement;
}

export interface DoWhileStatement extends SourcePosition {
  kind: 'doWhile';
  body: Statement;
  condition: Expression;
}

export interface ForStatement extends SourcePosition {
  kind: 'for';
  initializer: DeclarationStatement | ExpressionStatement | null;
  condition: Expression | null;
  update: Expression | null;
  body: Statement;
}

export interface RangeForStatement extends SourcePosition {
  kind: 'rangeFor';
  variable: VariableDeclaration;
  range: Expression;
  body: Statement;
}

export interface SwitchStatement extends SourcePosition {
  kind: 'switch';
  discriminant: Expression;
  body: BlockStatement;
}

/** Labels are statements of their own, which precede what they label in a block. `lastValue` ends a GNU range. */
export interface CaseLabel extends SourcePosition {
  kind: 'case';
  value: Expression;
  lastValue: Expression | null;
}

export interface DefaultLabel extends SourcePosition {
  kind: 'default';
}

export interface NamedLabel extends SourcePosition {
  kind: 'label';
  name: string;
}

export interface GotoStatement extends SourcePosition {
  kind: 'goto';
  label: string;
}

export interface BreakStatement extends SourcePosition {
  kind: 'break';
}

export interface ContinueStatement extends SourcePosition {
  kind: 'continue';
}

export interface ReturnStatement extends SourcePosition {
  kind: 'return';
  value: Expression | null;
}

export type Statement =
  | BlockStatement
  | DeclarationStatement
  | ExpressionStatement
  | EmptyStatement
  | IfStatement
  | WhileStatement
  | DoWhileStatement
  | ForStatement
  | RangeForStatement
  | SwitchStatement
  | CaseLabel
  | DefaultLabel
  | NamedLabel
  | GotoStatement
  | BreakStatement
  | ContinueStatement
  | ReturnStatement;
