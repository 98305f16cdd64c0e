import type { Callable, Expression, Variable } from '../../ir';
import type * as ast from '../../syntax';
import type { CType, Field, FunctionType, RecordInfo } from '../../types';
import type { FunctionTemplate } from '../templates/function-templates';
import type { TemplateValue } from '../templates/template-arguments';
import type { TypeTemplate } from '../templates/type-templates';

/** The member names under which special functions are declared. */
export const CONSTRUCTOR_NAME = '(constructor)';
export const DESTRUCTOR_NAME = '(destructor)';
export const CONVERSION_NAME = 'operator';

export interface Membership {
  owner: ClassInfo;
  access: ast.MemberAccess;
}

export interface FunctionSymbol extends Callable {
  type: FunctionType;
  position: ast.SourcePosition;
  membership: Membership | null;
  hasThis: boolean;
  /** The scope in which default arguments are checked. */
  scope: Scope;
  defaultArguments: (ast.Expression | null)[];
  /** The index in the class's virtual table, or -1. */
  virtualIndex: number;
  isExplicit: boolean;
  /** The function that a pointer to a native function leads to. */
  wrapper: Callable | null;
  specialDefinition: ast.FunctionDeclaration['specialDefinition'];
  isUsed: boolean;
  /** Of two functions that fit a call equally, the less general is chosen. 0 for all but the instances of templates. */
  generality: number;
  /** Checks the body of a function in a lazy scope, which happens at its first use. */
  pendingCheck: (() => void) | null;
}

/** A `value` is an enumerator, a library constant or a register. `functionSymbol` owns a local variable. */
export type NameSymbol = { membership?: Membership } & (
  | { kind: 'variable'; variable: Variable; functionSymbol?: FunctionSymbol }
  | { kind: 'value'; value: Expression }
  | { kind: 'field'; field: Field }
  | { kind: 'functions'; overloads: FunctionSymbol[]; templates?: FunctionTemplate[] }
  | { kind: 'type'; type: CType }
  | { kind: 'namespace'; scope: Scope }
  | { kind: 'template'; template: TypeTemplate }
  | { kind: 'pack'; elementNames: string[] }
);

export interface Scope {
  parent: Scope | null;
  symbols: Map<string, NameSymbol>;
  /** Struct, union, class and enum names. Most scopes have none. */
  tags: Map<string, CType> | null;
  /** The class whose members these are. */
  owner: ClassInfo | null;
  /** Empty for the global and the library scope, and null for a scope that is no namespace. */
  namespaceName: string | null;
  /** Inside a library or a template, only the functions that are used are checked. */
  isLazy: boolean;
  /** The namespaces of its `using namespace` directives. */
  importedScopes: Scope[] | null;
}

export interface ClassInfo {
  record: RecordInfo;
  scope: Scope;
  base: ClassInfo | null;
  baseAccess: ast.MemberAccess;
  friendNames: readonly string[];
  /** The members that a derived class has made public with `using`. */
  publishedNames: string[];
  instance: { template: TypeTemplate; values: TemplateValue[] } | null;
  /** A braced list initializes its fields directly. */
  isAggregate: boolean;
  fieldInitializers: Map<Field, ast.Initializer>;
  virtualMethods: FunctionSymbol[];
  /** The table of `virtualMethods`, and the offset of each object's pointer to it. */
  virtualTable: { variable: Variable; pointerOffset: number } | null;
}

export function createScope(parent: Scope | null, namespaceName: string | null = null): Scope {
  return {
    parent,
    symbols: new Map(),
    tags: null,
    owner: null,
    namespaceName,
    importedScopes: null,
    isLazy: parent?.isLazy ?? false,
  };
}

/** Returns the innermost namespace that is or contains `scope`. */
export function getNamespaceScope(scope: Scope): Scope {
  return scope.namespaceName === null && scope.parent ? getNamespaceScope(scope.parent) : scope;
}

/** Returns `name` with the classes and namespaces around `scope`, such as `motors::Stepper::count`. */
export function qualifyName(scope: Scope | null, name: string): string {
  const prefix = scope?.owner?.record.name ?? scope?.namespaceName;
  return scope ? qualifyName(scope.parent, prefix ? `${prefix}::${name}` : name) : name;
}

export function declareTag(scope: Scope, name: string, type: CType): void {
  (scope.tags ??= new Map()).set(name, type);
}
