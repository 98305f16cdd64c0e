import type { SyntaxEnvironment } from '../environment';
import type { ConstructorArguments, Expression, Initializer, InitializerList } from './expressions';
import type { BlockStatement } from './statements';
import type {
  FunctionTypeNode,
  NamedTypeNode,
  QualifiedName,
  RecordKeyword,
  SourcePosition,
  TemplateArgument,
  TypeNode,
} from './types';

export type StorageClass = 'static' | 'extern' | null;

/** One declarator, positioned at its name: a variable or a field. `scope` is set for `int Counter::total = 0`. */
export interface VariableDeclaration extends SourcePosition, QualifiedName {
  kind: 'variable';
  /** Already const when `isConstexpr`. */
  type: TypeNode;
  storage: StorageClass;
  isConstexpr: boolean;
  isMutable: boolean;
  isProgmem: boolean;
  bitWidth: Expression | null;
  initializer: Initializer | null;
}

/** An entry of a constructor's initializer list. `name` is a field, the base class or the class itself. */
export interface MemberInitializer extends SourcePosition {
  name: string;
  initializer: ConstructorArguments | InitializerList;
}

/**
 * A function or a method, positioned at its name. `scope` is set for `void Led::on() {}`. The name is the class's for
 * a constructor, `~Led` for a destructor, `operator+` or `operator[]` for an operator, and `operator` for a conversion
 * to the return type. Constructors and destructors return void.
 */
export interface FunctionDeclaration extends SourcePosition, QualifiedName {
  kind: 'function';
  role: 'function' | 'constructor' | 'destructor' | 'conversion';
  type: FunctionTypeNode;
  storage: StorageClass;
  isConstexpr: boolean;
  /** Declared `inline`, or defined inside a class, so that several translation units may define it. */
  isInline: boolean;
  hasCLinkage: boolean;
  isExplicit: boolean;
  isVirtual: boolean;
  isOverride: boolean;
  /** `= 0`, `= default` or `= delete` in place of a body. */
  specialDefinition: 'pure' | 'default' | 'delete' | null;
  memberInitializers: MemberInitializer[];
  body: BlockStatement | null;
}

/** `typedef T name` or `using name = T`. */
export interface TypedefDeclaration extends SourcePosition {
  kind: 'typedef';
  name: string;
  type: TypeNode;
}

export type MemberAccess = 'public' | 'protected' | 'private';

export interface RecordMember {
  access: MemberAccess;
  /** An anonymous struct or union member, and an unnamed bit-field, is a variable whose name is empty. */
  declaration: Declaration;
}

/**
 * A record is always a declaration of its own: `struct P {...} a, *b;` becomes the record and then two variables whose
 * types name it. An anonymous record or enum gets a unique name that no identifier can spell.
 */
export interface RecordDeclaration extends SourcePosition {
  kind: 'record';
  keyword: RecordKeyword;
  name: string;
  /** Set for the specialization of a template. */
  templateArguments?: readonly TemplateArgument[];
  isAnonymous: boolean;
  base: { type: NamedTypeNode; access: MemberAccess } | null;
  /** Null for a forward declaration. */
  members: RecordMember[] | null;
  /** The names of friend classes and functions. A friend function's declaration follows the record. */
  friendNames: string[];
  isPacked: boolean;
}

export interface Enumerator extends SourcePosition {
  name: string;
  value: Expression | null;
}

export interface EnumDeclaration extends SourcePosition {
  kind: 'enum';
  name: string;
  isAnonymous: boolean;
  /** True for `enum class`. */
  isScoped: boolean;
  underlyingType: TypeNode | null;
  isPacked: boolean;
  /** Null for a forward declaration. */
  enumerators: Enumerator[] | null;
}

export interface StaticAssertDeclaration extends SourcePosition {
  kind: 'staticAssert';
  condition: Expression;
  message: string;
}

/** The parser puts the contents of an unnamed namespace in its place, as `static` declarations. */
export interface NamespaceDeclaration extends SourcePosition {
  kind: 'namespace';
  name: string;
  declarations: Declaration[];
}

/** `using A::name`, `namespace name = A`, or with an empty `name`, `using namespace A`. */
export interface UsingDeclaration extends SourcePosition {
  kind: 'using';
  name: string;
  target: QualifiedName;
}

export interface TemplateParameter {
  name: string;
  /** Null for a parameter that represents a type. */
  valueType: TypeNode | null;
  defaultArgument: TemplateArgument | null;
  isPack: boolean;
}

/** Has the name of `declaration`, with `templateArguments` for a specialization. */
export interface TemplateDeclaration extends SourcePosition, QualifiedName {
  kind: 'template';
  parameters: TemplateParameter[];
  declaration: FunctionDeclaration | RecordDeclaration | VariableDeclaration | TypedefDeclaration | TemplateDeclaration;
  /** The friend functions of a class. */
  friends: Declaration[];
}

export type Declaration =
  | NamespaceDeclaration
  | UsingDeclaration
  | TemplateDeclaration
  | VariableDeclaration
  | FunctionDeclaration
  | TypedefDeclaration
  | RecordDeclaration
  | EnumDeclaration
  | StaticAssertDeclaration;

export interface TranslationUnit {
  environment: SyntaxEnvironment;
  declarations: Declaration[];
  /** The library headers that the source includes, such as `Servo.h`, once each and in order. */
  includedHeaders: string[];
}
