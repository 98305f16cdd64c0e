import type { ArithmeticOperator, ComparisonOperator, SourcePosition } from '../syntax';
import type { BitRange, CType } from '../types';
import type { Block } from './statements';
import type { Callable, NativeImplementation, Variable } from './symbols';

/** A bigint only beyond the safe integers. */
export type ConstantValue = number | bigint;

interface Node<Kind extends string> {
  kind: Kind;
  type: CType;
}

export interface Constant extends Node<'constant'> {
  value: ConstantValue;
}

export interface VariableAccess extends Node<'variable'> {
  variable: Variable;
}

export interface FunctionAddress extends Node<'functionAddress'> {
  callable: Callable;
  position: SourcePosition;
}

export interface Dereference extends Node<'dereference'> {
  pointer: Expression;
  /** The pointer as a runtime error names it, or null if it is known to be valid. */
  name: string | null;
}

/** `base` is an array of known length or a pointer. */
export interface Element extends Node<'element'> {
  base: Expression;
  index: Expression;
  name: string;
}

/** A part of `object` at a fixed offset: a field, a base class or an element. */
export interface Member extends Node<'member'> {
  object: Expression;
  offset: number;
  bits: BitRange | null;
}

export interface NativeRegisterAccess extends Node<'nativeRegister'> {
  address: number | null;
  hasStrobeBits: boolean;
  read: NativeImplementation;
  write: NativeImplementation;
}

/** An object that `initializer` builds in `variable`, and that the enclosing `FullExpression` destroys. */
export interface Temporary extends Node<'temporary'> {
  variable: Variable;
  initializer: Expression;
  destructor: Expression | null;
}

export interface FullExpression extends Node<'fullExpression'> {
  operand: Expression;
}

export interface Address extends Node<'address'> {
  operand: Expression;
}

export interface Conversion extends Node<'conversion'> {
  operand: Expression;
}

/** Both operands have the result's type. */
export interface Arithmetic extends Node<'arithmetic'> {
  operator: ArithmeticOperator;
  left: Expression;
  right: Expression;
  /** The right operand as a division by zero names it. */
  name: string;
}

/** Both operands have the same type. */
export interface Comparison extends Node<'comparison'> {
  operator: ComparisonOperator;
  left: Expression;
  right: Expression;
}

export interface Logical extends Node<'logical'> {
  operator: '&&' | '||';
  left: Expression;
  right: Expression;
}

export interface Conditional extends Node<'conditional'> {
  condition: Expression;
  consequent: Expression;
  alternate: Expression;
}

export interface Sequence extends Node<'sequence'> {
  effects: Expression[];
  result: Expression | null;
}

/** Evaluates `value` once, so that `body` can use it many times as `variable`. */
export interface Binding extends Node<'binding'> {
  variable: Variable;
  value: Expression;
  body: Expression;
}

/** Stores a scalar, or copies the bytes of an array or a record. */
export interface Assignment extends Node<'assignment'> {
  target: Expression;
  value: Expression;
}

/** A compound assignment or an increment. `value` reads the target's old value as `current`. */
export interface Modification extends Node<'modification'> {
  target: Expression;
  current: Variable;
  value: Expression;
  isPostfix: boolean;
}

/** Sets the bytes of an array or a record to zero. */
export interface Clear extends Node<'clear'> {
  operand: Expression;
}

/** Evaluates `body` with `index` from 0 up to `count`. */
export interface Repetition extends Node<'repetition'> {
  index: Variable;
  count: Expression;
  body: Expression;
}

/** Runs statements in the middle of the statement on `line`. */
export interface EmbeddedStatements extends Node<'statements'> {
  body: Block;
  line: number;
}

/** Every argument is a scalar: a reference or an object is passed as its address. */
export interface Call extends Node<'call'> {
  callee: Callable | Expression;
  thisAddress: Expression | null;
  resultAddress: Expression | null;
  args: Expression[];
  position: SourcePosition;
}

/** An expression that designates a scalar object yields the object's value where a value is needed. */
export type Expression =
  | Constant
  | VariableAccess
  | FunctionAddress
  | Dereference
  | Element
  | Member
  | NativeRegisterAccess
  | Temporary
  | FullExpression
  | Address
  | Conversion
  | Arithmetic
  | Comparison
  | Logical
  | Conditional
  | Sequence
  | Binding
  | Assignment
  | Modification
  | Clear
  | Repetition
  | EmbeddedStatements
  | Call;
