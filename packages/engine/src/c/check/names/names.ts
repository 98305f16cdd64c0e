import { throwCompileError } from '../../compile-error';
import {
  findClosestName,
  findOtherBoard,
  getSegmentName,
  isLibraryLine,
  type QualifiedName,
  type SourcePosition,
} from '../../syntax';
import { createRecordType, type CType, getInheritanceDepth } from '../../types';
import { type CheckContext, getClassInfo, reportWarning } from '../context';
import { declareLaterFunctions, hasSameSignature } from '../declarations/functions';
import { instantiateType } from '../templates/type-templates';
import { isExportedEntry } from './library-index';
import { declareNativeMembers, findLibrarySymbol } from './library-symbols';
import type { ClassInfo, FunctionSymbol, Membership, NameSymbol, Scope } from './scope';

type PositionedName = QualifiedName & SourcePosition;

export function isVisibleLibraryName(context: CheckContext, name: string): boolean {
  return (
    context.libraryIndex.entries
      .get(name)
      ?.some((entry) => context.visibleLibraries.has(entry.library) && isExportedEntry(entry)) ?? false
  );
}

export function findOwnMember(context: CheckContext, info: ClassInfo, name: string): NameSymbol | undefined {
  const { nativeClass } = info.record;
  if (nativeClass && !info.scope.symbols.has(name)) declareNativeMembers(context, info, nativeClass, name);
  return info.scope.symbols.get(name);
}

/** Looks in the class and then in its bases. */
export function findMember(context: CheckContext, info: ClassInfo, name: string): NameSymbol | undefined {
  return findOwnMember(context, info, name) ?? (info.base ? findMember(context, info.base, name) : undefined);
}

/** Returns the overloads of a method that is not inherited, such as the constructors. */
export function findOwnMethods(context: CheckContext, info: ClassInfo, name: string): FunctionSymbol[] {
  return getOverloads(findOwnMember(context, info, name));
}

export function getOverloads(symbol: NameSymbol | undefined): FunctionSymbol[] {
  return symbol?.kind === 'functions' ? symbol.overloads : [];
}

/** Where both are functions, returns the overloads of both. Those of `own` hide others with their signature. */
export function mergeSymbols(own: NameSymbol | undefined, imported: NameSymbol | undefined): NameSymbol | undefined {
  if (imported?.kind !== 'functions' || (own && own.kind !== 'functions')) return own ?? imported;
  const { overloads = [], templates = [] } = own ?? {};
  return {
    kind: 'functions',
    overloads: overloads.concat(
      imported.overloads.filter((symbol) => !overloads.some((other) => hasSameSignature(symbol, other))),
    ),
    templates: Array.from(new Set(templates.concat(imported.templates ?? []))),
  };
}

export function findInScope(context: CheckContext, scope: Scope, name: string): NameSymbol | undefined {
  let symbol = findDeclaredSymbol(context, scope, name);
  if (!scope.importedScopes) return symbol;
  for (const { symbols } of scope.importedScopes) symbol = mergeSymbols(symbol, symbols.get(name));
  return symbol;
}

function findDeclaredSymbol(context: CheckContext, scope: Scope, name: string): NameSymbol | undefined {
  if (scope.owner) return findMember(context, scope.owner, name);
  if (scope === context.libraryScope) return findLibrarySymbol(context, name);
  if (scope !== context.globalScope) return scope.symbols.get(name);
  if (context.isCpp) declareLaterFunctions(context, name);
  return (
    scope.symbols.get(name) ?? (isVisibleLibraryName(context, name) ? findLibrarySymbol(context, name) : undefined)
  );
}

/** Returns the name of a class without its template arguments. */
export function getPlainName({ instance, record }: ClassInfo): string {
  return instance?.template.node.name ?? record.name;
}

function findTagInScope(scope: Scope, name: string): CType | undefined {
  const type = scope.tags?.get(name) ?? scope.importedScopes?.find(({ tags }) => tags?.has(name))?.tags?.get(name);
  const base = scope.owner?.base;
  if (type || !base) return type;
  // In a class, its base is in scope by its plain name, even if that is in a namespace or has template arguments.
  return getPlainName(base) === name ? createRecordType(base.record) : findTagInScope(base.scope, name);
}

export function findSymbol(
  context: CheckContext,
  name: string,
  innermostScope = context.scope,
): NameSymbol | undefined {
  for (let scope: Scope | null = innermostScope; scope; scope = scope.parent) {
    const symbol = findInScope(context, scope, name);
    if (symbol) return symbol;
  }
  return undefined;
}

/** With `isTag`, finds the type of `struct name` or `enum name`. */
export function findType(context: CheckContext, node: PositionedName, isTag: boolean): CType | undefined {
  const qualifier = resolveQualifier(context, node);
  for (let scope: Scope | null = qualifier ?? context.scope; scope; scope = qualifier ? null : scope.parent) {
    const tagType = isTag || context.isCpp ? findTagInScope(scope, node.name) : undefined;
    if (tagType && !node.templateArguments) return tagType;
    const symbol = isTag && !context.isCpp ? undefined : findInScope(context, scope, node.name);
    if (symbol?.kind === 'type') return symbol.type;
    if (symbol?.kind === 'template') return instantiateType(context, symbol.template, node);
  }
  return undefined;
}

function findNamespace(context: CheckContext, node: PositionedName): Scope | undefined {
  const qualifier = resolveQualifier(context, node);
  for (let scope: Scope | null = qualifier ?? context.scope; scope; scope = qualifier ? null : scope.parent) {
    const symbol = findInScope(context, scope, node.name);
    if (symbol?.kind === 'namespace') return symbol.scope;
  }
  return undefined;
}

/** Returns the scope that `A::B::` names, or null for a plain name. */
export function resolveQualifier(context: CheckContext, node: PositionedName): Scope | null {
  if (node.scope.length === 0) return null;
  const segment = node.scope[node.scope.length - 1];
  if (segment === '') return isLibraryLine(node.line) ? context.libraryScope : context.globalScope;
  const outer = {
    line: node.line,
    column: node.column,
    scope: node.scope.slice(0, -1),
    ...(typeof segment === 'string' ? { name: segment } : segment),
  };
  const { name } = outer;
  const type = findType(context, outer, false);
  if (type?.kind === 'record') return getClassInfo(context, type.record).scope;
  const enumScope = type?.kind === 'integer' && type.enumeration ? context.enumScopes.get(type.enumeration) : undefined;
  return (
    enumScope ??
    findNamespace(context, outer) ??
    throwCompileError(node, name === 'std' ? 'unsupportedStandardLibrary' : 'unknownScope', { name })
  );
}

export function resolveName(context: CheckContext, node: PositionedName): NameSymbol {
  const qualifier = resolveQualifier(context, node);
  const symbol = qualifier ? findInScope(context, qualifier, node.name) : findSymbol(context, node.name);
  if (symbol) return symbol;
  if (qualifier && qualifier !== context.globalScope) {
    throwUnknownMember(context, node, node.scope.map(getSegmentName).join('::'), qualifier);
  }
  return declareImplicitly(context, node) ?? throwUndeclaredName(context, node);
}

/** As gcc does in C, warns about and accepts a later `int` or `void` function, or one whose header is missing. */
function declareImplicitly(context: CheckContext, node: PositionedName): NameSymbol | undefined {
  const { name } = node;
  const entry = context.libraryIndex.entries.get(name)?.[0];
  if (context.isCpp) return undefined;
  if (context.laterFunctions.has(name)) {
    declareLaterFunctions(context, name);
    const later = context.globalScope.symbols.get(name);
    const returnType = getOverloads(later)[0]?.type.returnType;
    if (returnType?.kind !== 'void' && returnType !== context.types.int) {
      throwCompileError(node, 'functionDeclaredLater', { name });
    }
    reportWarning(context, node, 'functionDeclaredLater', { name });
    return later;
  }
  if (entry?.kind !== 'function') return undefined;
  const symbol = findLibrarySymbol(context, name);
  if (symbol) context.globalScope.symbols.set(name, symbol);
  reportWarning(context, node, 'missingInclude', { name, header: entry.library.headers[0] });
  return symbol;
}

export function checkAccess(
  context: CheckContext,
  { owner, access }: Membership,
  name: string,
  position: SourcePosition,
): void {
  if (
    access === 'public' ||
    owner.publishedNames.includes(name) ||
    owner.friendNames.includes(context.function?.symbol.name ?? '')
  ) {
    return;
  }
  for (let scope: Scope | null = context.scope; scope; scope = scope.parent) {
    if (!scope.owner) continue;
    const depth = getInheritanceDepth(scope.owner.record, owner.record);
    if (depth === 0 || (depth > 0 && access === 'protected') || owner.friendNames.includes(getPlainName(scope.owner))) {
      return;
    }
  }
  throwCompileError(position, 'inaccessibleMember', { name, access, typeName: owner.record.name });
}

/** Adds `symbol` to the current scope, unless the name is taken there. */
export function declareSymbol(context: CheckContext, name: string, symbol: NameSymbol, position: SourcePosition): void {
  const { scope } = context;
  if (scope.symbols.has(name)) throwCompileError(position, 'redeclaredName', { name });
  if (scope === context.globalScope && symbol.kind !== 'type' && isVisibleLibraryName(context, name)) {
    const entry = context.libraryIndex.entries.get(name)?.[0];
    const isClassName = entry?.kind === 'class' || (entry?.kind === 'source' && entry.declaration.kind === 'record');
    if (!isClassName) throwCompileError(position, 'libraryNameTaken', { name });
  }
  scope.symbols.set(name, symbol);
}

function listScopeNames(context: CheckContext, scope: Scope): string[] {
  const { owner } = scope;
  const nativeNames = owner?.record.nativeClass ? context.libraryIndex.getMembers(owner.record.nativeClass).keys() : [];
  const inheritedNames = owner?.base ? listScopeNames(context, owner.base.scope) : [];
  return Array.from(scope.symbols.keys()).concat(Array.from(nativeNames), inheritedNames);
}

export function throwUnknownMember(context: CheckContext, node: PositionedName, typeName: string, scope: Scope): never {
  const { name } = node;
  if (name === 'printf' && scope.owner && findMember(context, scope.owner, 'println')) {
    throwCompileError(node, 'otherBoard', { name: '.printf()', board: 'ESP32' });
  }
  const suggestion = findClosestName(name, listScopeNames(context, scope));
  if (suggestion) throwCompileError(node, 'misspelledMember', { name, typeName, suggestion });
  return throwCompileError(node, 'unknownMember', { name, typeName });
}

function throwUndeclaredName(context: CheckContext, node: PositionedName): never {
  const { name } = node;
  const { libraryIndex, visibleLibraries } = context;
  if (name.startsWith('__builtin_')) throwCompileError(node, 'unsupportedBuiltin', { name });
  if (context.laterFunctions.has(name)) throwCompileError(node, 'functionDeclaredLater', { name });
  const declarationLine = context.localLines.get(name);
  if (declarationLine !== undefined) throwCompileError(node, 'outOfScope', { name, declarationLine });
  const library = libraryIndex.findDeclaringLibrary(name);
  if (library && visibleLibraries.has(library)) throwCompileError(node, 'functionNotCalled', { name });
  if (library) throwCompileError(node, 'missingInclude', { name, header: library.headers[0] });
  context.enumScopes.forEach((scope, enumeration) => {
    if (!enumeration.isScoped || !scope.symbols.has(name)) return;
    throwCompileError(node, 'misspelledName', { name, suggestion: `${enumeration.name}::${name}` });
  });
  // The block that generates `delay` is named "wait".
  if (name === 'wait' && isVisibleLibraryName(context, 'delay')) throwCompileError(node, 'waitAsDelay');

  let candidates: string[] = [];
  for (let scope: Scope | null = context.scope; scope; scope = scope.parent) {
    candidates = candidates.concat(listScopeNames(context, scope));
  }
  const libraryNames = Array.from(libraryIndex.entries.keys()).filter((entry) => isVisibleLibraryName(context, entry));
  const suggestion = findClosestName(
    name,
    candidates.concat(
      context.isCpp ? ['true', 'false'] : [],
      libraryNames,
      Array.from(visibleLibraries).flatMap((visibleLibrary) => libraryIndex.listMacroNames(visibleLibrary)),
    ),
  );
  const board = context.isCpp && suggestion?.toLowerCase() !== name.toLowerCase() && findOtherBoard(name);
  if (board) throwCompileError(node, 'otherBoard', { name, board });
  if (suggestion) throwCompileError(node, 'misspelledName', { name, suggestion });
  return throwCompileError(node, 'undeclaredName', { name });
}
