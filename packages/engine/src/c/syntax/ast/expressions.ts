import type { FunctionDeclaration } from './declarations';
import type { BlockStatement } from './statements';
import type { QualifiedName, SourcePosition, TypeNode } from './types';

export interface IntegerLiteral extends SourcePosition {
  kind: 'integer';
  /** A bigint only above `Number.MAX_SAFE_INTEGER`, and always below 2 ** 64. */
  value: number | bigint;
  /** False for hexadecimal, octal and binary literals, which may take an unsigned type without a suffix. */
  isDecimal: boolean;
  isUnsigned: boolean;
  /** The number of `L` suffixes. */
  longCount: 0 | 1 | 2;
}

export interface FloatLiteral extends SourcePosition {
  kind: 'float';
  value: number;
  typeName: 'float' | 'double' | 'long double';
}

/** More than one byte makes a multi-character constant of type `int`, such as `'ab'` or `'ñ'`. */
export interface CharacterLiteral extends SourcePosition {
  kind: 'character';
  bytes: number[];
}

/** UTF-8 without the terminator. Adjacent literals are already concatenated. */
export interface StringLiteral extends SourcePosition {
  kind: 'string';
  bytes: number[];
}

export interface BooleanLiteral extends SourcePosition {
  kind: 'boolean';
  value: boolean;
}

export interface NullPointerLiteral extends SourcePosition {
  kind: 'nullptr';
}

export interface ThisExpression extends SourcePosition {
  kind: 'this';
}

export interface NameExpression extends SourcePosition, QualifiedName {
  kind: 'name';
}

export type UnaryOperator = '+' | '-' | '!' | '~' | '*' | '&';

export interface UnaryExpression extends SourcePosition {
  kind: 'unary';
  operator: UnaryOperator;
  operand: Expression;
}

export interface UpdateExpression extends SourcePosition {
  kind: 'update';
  operator: '++' | '--';
  isPrefix: boolean;
  operand: Expression;
}

export type ArithmeticOperator = '+' | '-' | '*' | '/' | '%' | '<<' | '>>' | '&' | '|' | '^';
export type ComparisonOperator = '==' | '!=' | '<' | '<=' | '>' | '>=';
export type BinaryOperator = ArithmeticOperator | ComparisonOperator | '&&' | '||' | ',';

/** Positioned at its operator. */
export interface BinaryExpression extends SourcePosition {
  kind: 'binary';
  operator: BinaryOperator;
  left: Expression;
  right: Expression;
}

/** Positioned at its operator. `operator` is null for `=` and `'+'` for `+=`. */
export interface AssignmentExpression extends SourcePosition {
  kind: 'assignment';
  operator: ArithmeticOperator | null;
  target: Expression;
  value: Expression;
  /** True in `if ((a = b))`, the convention for an intentional assignment. */
  isParenthesized: boolean;
}

export interface ConditionalExpression extends SourcePosition {
  kind: 'conditional';
  condition: Expression;
  consequent: Expression;
  alternate: Expression;
}

/** Positioned at its callee. */
export interface CallExpression extends SourcePosition {
  kind: 'call';
  callee: Expression;
  args: Expression[];
}

export interface IndexExpression extends SourcePosition {
  kind: 'index';
  object: Expression;
  index: Expression;
}

/** Positioned at the member's name. `scope` is set for `object.Base::name`. */
export interface MemberExpression extends SourcePosition, QualifiedName {
  kind: 'member';
  object: Expression;
  isArrow: boolean;
}

/** `(T)x`, `static_cast`, `reinterpret_cast` or `const_cast`. */
export interface CastExpression extends SourcePosition {
  kind: 'cast';
  type: TypeNode;
  operand: Expression;
}

/** `T(args)`: a conversion such as `int(x)`, or a temporary such as `String(x, HEX)`. */
export interface ConstructExpression extends SourcePosition {
  kind: 'construct';
  type: TypeNode;
  args: Expression[];
}

/** `(T){...}` or `T{...}`. */
export interface CompoundLiteral extends SourcePosition {
  kind: 'compoundLiteral';
  type: TypeNode;
  initializer: InitializerList;
}

/** `sizeof expression` arrives with a `typeof` type. */
export interface SizeofExpression extends SourcePosition {
  kind: 'sizeof';
  type: TypeNode;
}

/** For `new T[n]`, `type` is the element type and `arrayLength` is `n`. */
export interface NewExpression extends SourcePosition {
  kind: 'new';
  type: TypeNode;
  arrayLength: Expression | null;
  initializer: Initializer | null;
}

export interface DeleteExpression extends SourcePosition {
  kind: 'delete';
  isArray: boolean;
  operand: Expression;
}

/** `__builtin_va_arg(list, T)`, to which `va_arg` expands. */
export interface VariadicArgumentExpression extends SourcePosition {
  kind: 'variadicArgument';
  list: Expression;
  type: TypeNode;
}

export interface LambdaCapture extends SourcePosition {
  /** A variable's name, or `this`. */
  name: string;
  isByReference: boolean;
}

/** `declaration` returns `auto` unless the lambda names its type, and is const unless the lambda is `mutable`. */
export interface LambdaExpression extends SourcePosition {
  kind: 'lambda';
  defaultCapture: '=' | '&' | null;
  captures: LambdaCapture[];
  declaration: FunctionDeclaration;
}

/** GNU's `({ ...; value; })`. */
export interface StatementExpression extends SourcePosition {
  kind: 'statementExpression';
  body: BlockStatement;
}

/** `pattern...` in a list. The checker makes one copy for each `index`. */
export interface PackExpansion extends SourcePosition {
  kind: 'packExpansion';
  pattern: Expression;
  /** The identifiers in `pattern`, some of which name packs. */
  names: string[];
  index: number | null;
}

/** `sizeof...(name)`. */
export interface PackSize extends SourcePosition {
  kind: 'packSize';
  name: string;
}

/** `.name`, `[index]` or GNU's `[index ... lastIndex]`. */
export type Designator =
  | (SourcePosition & { kind: 'field'; name: string })
  | (SourcePosition & { kind: 'index'; index: Expression; lastIndex: Expression | null });

export interface InitializerElement {
  designators: readonly Designator[];
  value: Expression;
}

/** `{...}` as an initializer, an argument, a returned value or the right side of an assignment. */
export interface InitializerList extends SourcePosition {
  kind: 'initializerList';
  elements: InitializerElement[];
}

/** The parenthesised arguments of `Led led(13)` and `new Led(13)`. */
export interface ConstructorArguments extends SourcePosition {
  kind: 'constructorArguments';
  args: Expression[];
}

export type Initializer = Expression | ConstructorArguments;

export type Expression =
  | IntegerLiteral
  | FloatLiteral
  | CharacterLiteral
  | StringLiteral
  | BooleanLiteral
  | NullPointerLiteral
  | ThisExpression
  | NameExpression
  | UnaryExpression
  | UpdateExpression
  | BinaryExpression
  | AssignmentExpression
  | ConditionalExpression
  | CallExpression
  | IndexExpression
  | MemberExpression
  | CastExpression
  | ConstructExpression
  | CompoundLiteral
  | SizeofExpression
  | NewExpression
  | DeleteExpression
  | VariadicArgumentExpression
  | LambdaExpression
  | StatementExpression
  | PackExpansion
  | PackSize
  | InitializerList;
