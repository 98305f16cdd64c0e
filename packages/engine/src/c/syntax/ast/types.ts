import type { Expression } from './expressions';

/** 1-based, with the file in `line` (see `source-files.ts`). A macro's tokens have the position of its use. */
export interface SourcePosition {
  line: number;
  column: number;
}

export type BuiltinTypeName =
  | 'void'
  | 'bool'
  | 'char'
  | 'signed char'
  | 'unsigned char'
  | 'short'
  | 'unsigned short'
  | 'int'
  | 'unsigned int'
  | 'long'
  | 'unsigned long'
  | 'long long'
  | 'unsigned long long'
  | 'float'
  | 'double'
  | 'long double';

export type RecordKeyword = 'struct' | 'class' | 'union';

/** `A::B::name` has the scope `['A', 'B']`, `::name` has `['']` and a plain name has `[]`. */
export interface QualifiedName {
  scope: readonly ScopeSegment[];
  name: string;
  templateArguments?: readonly TemplateArgument[];
}

export type TemplateArgument = TypeNode | Expression;

/** The `Stack<int>` of `Stack<int>::Node` has arguments. */
export type ScopeSegment = string | { name: string; templateArguments: readonly TemplateArgument[] };

interface TypeNodeBase extends SourcePosition {
  isConst: boolean;
  isVolatile: boolean;
}

export interface BuiltinTypeNode extends TypeNodeBase {
  kind: 'builtin';
  name: BuiltinTypeName;
}

/** A typedef, library, record or enum name. `keyword` is set for `struct Node` and `enum Color`. */
export interface NamedTypeNode extends TypeNodeBase, QualifiedName {
  kind: 'named';
  keyword: RecordKeyword | 'enum' | null;
}

export interface AutoTypeNode extends TypeNodeBase {
  kind: 'auto';
}

/** `decltype(operand)` or `typeof(operand)`. */
export interface TypeofTypeNode extends TypeNodeBase {
  kind: 'typeof';
  operand: Expression;
}

export interface PointerTypeNode extends TypeNodeBase {
  kind: 'pointer';
  target: TypeNode;
}

export interface ReferenceTypeNode extends TypeNodeBase {
  kind: 'reference';
  target: TypeNode;
  /** True for `T &&` of a template parameter or `auto`, which binds to any value. */
  isForwarding?: boolean;
}

export interface ArrayTypeNode extends TypeNodeBase {
  kind: 'array';
  element: TypeNode;
  length: Expression | null;
}

/** `type` is as written: an array or a function has not yet decayed to a pointer. */
export interface Parameter extends SourcePosition {
  name: string | null;
  type: TypeNode;
  defaultValue: Expression | null;
  /** True for `Args... rest`. */
  isPack?: boolean;
}

/** `isConst` marks a const method. `(void)` has no parameters. */
export interface FunctionTypeNode extends TypeNodeBase {
  kind: 'function';
  returnType: TypeNode;
  parameters: Parameter[];
  isVariadic: boolean;
  /** True for `()` in C, which in a declaration without a body leaves the parameters open. */
  hasUnspecifiedParameters?: boolean;
}

/** A whole type: the parser has already applied the declarator to the specifiers. */
export type TypeNode =
  | BuiltinTypeNode
  | NamedTypeNode
  | AutoTypeNode
  | TypeofTypeNode
  | PointerTypeNode
  | ReferenceTypeNode
  | ArrayTypeNode
  | FunctionTypeNode;
