import type { Diagnostic, DiagnosticCode, MessageParams } from '../../diagnostics';
import { throwCompileError } from '../compile-error';
import type {
  Callable,
  Constant,
  Expression,
  Label,
  Return,
  Statement,
  StaticInitializer,
  Switch,
  Variable,
} from '../ir';
import type * as ast from '../syntax';
import { isLibraryLine } from '../syntax';
import {
  type ArithmeticTypes,
  type CType,
  type EnumInfo,
  type Profile,
  type RecordInfo,
  runPendingDefinition,
} from '../types';
import type { IntegerDivision } from './analysis/integer-division';
import type { Argument } from './conversions/conversion-ranks';
import type { Closure } from './expressions/lambdas';
import type { AnyLibrary, LibraryIndex } from './names/library-index';
import type { ExternalSymbol } from './names/linker';
import { type ClassInfo, createScope, type FunctionSymbol, type Scope } from './names/scope';

/** Bounds the work on constructs that expand: default arguments, nested class members and `constexpr` calls. */
const MAX_WORK_COUNT = 200_000;
const MAX_WARNING_COUNT = 20;

/** A point that a jump leaves or reaches, with the destructible variables in scope there. */
export interface JumpPoint {
  position: ast.SourcePosition;
  destructibles: readonly Variable[];
}

export interface LabelEntry {
  label: Label;
  destination: JumpPoint | null;
  origins: JumpPoint[];
}

export interface FunctionContext {
  symbol: FunctionSymbol;
  thisObject: Expression | null;
  closure: Closure | null;
  /** Set in a lambda whose first `return` decides its type. */
  setReturnType: ((type: CType) => void) | null;
  /** The object in which a function that returns a record builds it. */
  resultObject: Expression | null;
  loopDepth: number;
  enclosingSwitch: { statement: Switch; type: CType; origin: JumpPoint; lastInitializedLocal: Variable | null } | null;
  labels: Map<string, LabelEntry>;
  destructibles: readonly Variable[];
  /** The newest variable in scope that has an initializer. */
  lastInitializedLocal: Variable | null;
  /** The declarators of one line are one step. */
  lastStepDeclarationLine: number;
  /** The locals that are declared without a value, each with the statements of its block. */
  uninitializedLocals: Map<Variable, Statement[]>;
  returns: { statement: Return; variable: Variable | null }[];
}

export interface CheckContext {
  profile: Profile;
  types: ArithmeticTypes;
  isCpp: boolean;
  /** The source was generated from blocks, each of which must run and take its time. */
  isGenerated: boolean;
  libraryIndex: LibraryIndex;
  visibleLibraries: ReadonlySet<AnyLibrary>;
  /** Filled as library names are used. A global scope finds in it the names of its `visibleLibraries`. */
  libraryScope: Scope;
  declaredLibraryNames: Set<string>;
  namespaceFunctionNames: Set<string>;
  /** That of the current translation unit, as `isCpp` and `visibleLibraries` are. */
  globalScope: Scope;
  scope: Scope;
  /** The latest expression outside library code, where a fault inside library code is reported. */
  userPosition: ast.SourcePosition;
  externalSymbols: ExternalSymbol[];
  function: FunctionContext | null;
  classes: Map<RecordInfo, ClassInfo>;
  enumScopes: Map<EnumInfo, Scope>;
  /** The top-level functions that the checker has not reached, by name. */
  laterFunctions: Map<string, (ast.FunctionDeclaration | ast.TemplateDeclaration)[]>;
  /** Method bodies, which are checked once the outermost class is complete; null outside a class. */
  deferredChecks: (() => void)[] | null;
  /** The line of the latest local variable of each name, to explain a use outside its scope. */
  localLines: Map<string, number>;
  literals: Map<string, Variable>;
  globals: Variable[];
  initializedGlobals: Set<Variable>;
  /** The scalars of each `constexpr` array and struct, by offset. */
  constantObjects: Map<Variable, Map<number, Constant>>;
  constantInitializers: StaticInitializer[];
  dynamicInitializers: Statement[];
  /** The functions whose bodies have been checked. */
  definedFunctions: FunctionSymbol[];
  interruptHandlers: Set<Callable>;
  /** The program takes a register's address, or casts a number that may be one to a pointer. */
  hasRegisterPointers: boolean;
  /** The division from which each integer expression was computed. */
  integerDivisions: Map<Argument, IntegerDivision>;
  warnings: Diagnostic[];
  destructibleTemporaryCount: number;
  workCount: number;
}

export function createCheckContext(
  profile: Profile,
  libraryIndex: LibraryIndex,

  isGenerated: boolean,
): CheckContext {
  const libraryScope = createScope(null, '');
  libraryScope.isLazy = true;
  const globalScope = createScope(null, '');
  return {
    profile,
    types: profile.types,
    isCpp: profile.dialect === 'c++',
    isGenerated,
    libraryIndex,
    visibleLibraries: new Set(),
    declaredLibraryNames: new Set(),
    namespaceFunctionNames: new Set(),
    userPosition: { line: 1, column: 1 },
    externalSymbols: [],
    libraryScope,
    globalScope,
    scope: globalScope,
    function: null,
    classes: new Map(),
    enumScopes: new Map(),
    laterFunctions: new Map(),
    deferredChecks: null,
    localLines: new Map(),
    literals: new Map(),
    globals: [],
    initializedGlobals: new Set(),
    constantObjects: new Map(),
    constantInitializers: [],
    dynamicInitializers: [],
    definedFunctions: [],
    interruptHandlers: new Set(),
    hasRegisterPointers: false,
    integerDivisions: new Map(),
    warnings: [],
    destructibleTemporaryCount: 0,
    workCount: 0,
  };
}

export function runInScope<Result>(context: CheckContext, scope: Scope, check: () => Result): Result {
  const outerScope = context.scope;
  context.scope = scope;
  try {
    return check();
  } finally {
    context.scope = outerScope;
  }
}

/** Runs `check` in `scope`, outside the function and the class that are being checked. */
export function runAtTopLevel<Result>(context: CheckContext, scope: Scope, check: () => Result): Result {
  const { function: outerFunction, deferredChecks, destructibleTemporaryCount } = context;
  context.function = context.deferredChecks = null;
  try {
    return runInScope(context, scope, check);
  } finally {
    context.function = outerFunction;
    context.deferredChecks = deferredChecks;
    context.destructibleTemporaryCount = destructibleTemporaryCount;
  }
}

/** `messageName` is a key of the `compiler` namespace. A line gets one warning of each code at most. */
export function reportWarning(
  context: CheckContext,
  position: ast.SourcePosition,
  messageName: string,
  params?: MessageParams,
  code: DiagnosticCode = 'compile-warning',
): void {
  const { line, column } = isLibraryLine(position.line) ? context.userPosition : position;
  if (
    context.warnings.length >= MAX_WARNING_COUNT ||
    context.warnings.some((warning) => warning.line === line && warning.code === code)
  ) {
    return;
  }
  const messageKey = `compiler:${messageName}`;
  context.warnings.push({ code, severity: 'warning', messageKey, params, line, column });
}

export function countWork(context: CheckContext, position: ast.SourcePosition): void {
  if (!isLibraryLine(position.line)) context.userPosition = position;
  if (++context.workCount > MAX_WORK_COUNT) throwCompileError(position, 'programTooComplex');
}

export function getClassInfo(context: CheckContext, record: RecordInfo): ClassInfo {
  runPendingDefinition(record);
  const info = context.classes.get(record);
  if (!info) throw new TypeError(`The record ${record.name} belongs to another compilation`);
  return info;
}

export function getFunctionContext(context: CheckContext): FunctionContext {
  if (!context.function) throw new TypeError('Expected to be inside a function body');
  return context.function;
}
