import { CompileError, throwCompileError } from '../../compile-error';
import type * as ast from '../../syntax';
import { createPrototypeNode } from '../../syntax';
import { type FunctionType, hasSameParameters, isSameType } from '../../types';
import { getResultType } from '../calls/calls';
import { takesOwnClass } from '../calls/overloads';
import { registerVirtualMethod } from '../classes/virtual-methods';
import { type CheckContext, countWork, runAtTopLevel, runInScope } from '../context';
import { findLibrarySymbol } from '../names/library-symbols';
import { findOwnMethods, getOverloads, isVisibleLibraryName, resolveQualifier } from '../names/names';
import {
  CONSTRUCTOR_NAME,
  DESTRUCTOR_NAME,
  type FunctionSymbol,
  getNamespaceScope,
  type Membership,
  type NameSymbol,
} from '../names/scope';
import { declareFunctionTemplate } from '../templates/function-templates';
import { checkFunctionBody } from './function-bodies';
import { resolveFunctionType } from './type-resolution';

const UNSUPPORTED_OPERATOR_PATTERN = /^operator\s*(,|->\*|new\b|delete\b)/;

export function hasSameSignature(left: FunctionSymbol, right: FunctionSymbol): boolean {
  return left.type.isConst === right.type.isConst && hasSameParameters(left.type, right.type);
}

function isOldStylePrototype({ type, body }: ast.FunctionDeclaration): boolean {
  return Boolean(type.hasUnspecifiedParameters) && !body;
}

function getSymbolName({ role, name }: ast.FunctionDeclaration): string {
  if (role === 'constructor') return CONSTRUCTOR_NAME;
  return role === 'destructor' ? DESTRUCTOR_NAME : name;
}

export function createFunctionSymbol(
  context: CheckContext,
  node: ast.FunctionDeclaration,
  membership: Membership | null,
  type = resolveFunctionType(context, node.type),
): FunctionSymbol {
  return {
    kind: 'callable',
    name: node.name,
    className: membership?.owner.record.name,
    type,
    resultType: getResultType(type),
    position: node,
    membership,
    hasThis: membership !== null && node.storage !== 'static',
    scope: context.scope,
    defaultArguments: node.type.parameters.map((parameter) => parameter.defaultValue),
    virtualIndex: -1,
    isExplicit: node.isExplicit,
    isConstexpr: node.isConstexpr,
    specialDefinition: node.specialDefinition,
    definition: null,
    native: null,
    wrapper: null,
    isUsed: false,
    generality: 0,
    pendingCheck: null,
  };
}

/** Declares a function or a method, and checks its body if it has one. */
export function declareFunction(
  context: CheckContext,
  node: ast.FunctionDeclaration,
  membership: Membership | null,
): void {
  const { name } = node;
  const isAddressOperator =
    name === 'operator&' && node.type.parameters.length === (membership ? 0 : 1) && node.scope.length === 0;
  if (isAddressOperator || UNSUPPORTED_OPERATOR_PATTERN.test(name)) {
    throwCompileError(node, 'unsupportedOperator', { name });
  }
  // In C, `void swap();` leaves the parameters unspecified, so they come from another declaration.
  if (isOldStylePrototype(node)) {
    declareLaterFunctions(context, name);
    if (context.globalScope.symbols.has(name) || isVisibleLibraryName(context, name)) return;
  }
  const qualifier = membership ? null : resolveQualifier(context, node);
  const scope = membership?.owner.scope ?? qualifier ?? getNamespaceScope(context.scope);
  const symbol = runInScope(context, scope, () =>
    qualifier?.owner
      ? findDeclaredMethod(context, node, { owner: qualifier.owner, access: 'public' })
      : declarePrototype(context, node, membership),
  );
  const isDefaulted = node.specialDefinition === 'default' && !takesOwnClass(symbol);
  if (!node.body && !isDefaulted) return;

  const checkBody = (): void => {
    if (symbol.definition) throwCompileError(node, 'redefinedFunction', { name });
    const define = (): void => runInScope(context, scope, () => checkFunctionBody(context, symbol, node));
    // A default constructor that cannot be generated is an error only where it is used.
    if (!isDefaulted) define();
    else if (!tryCheck(define)) symbol.specialDefinition = 'delete';
  };
  if (scope.isLazy && !symbol.isUsed) symbol.pendingCheck = checkBody;
  else if (context.deferredChecks) context.deferredChecks.push(checkBody);
  else checkBody();
}

/** Records that the program needs the code of `symbol`, and checks its body if that was deferred. */
export function markFunctionUsed(context: CheckContext, symbol: FunctionSymbol): void {
  const { pendingCheck, membership } = symbol;
  symbol.isUsed = true;
  symbol.pendingCheck = null;
  if (!pendingCheck) return;
  if (membership && !membership.owner.record.isComplete && context.deferredChecks && !symbol.isConstexpr) {
    context.deferredChecks.push(pendingCheck);
  } else runAtTopLevel(context, symbol.scope, pendingCheck);
}

export function declareFunctionOfType(context: CheckContext, node: ast.VariableDeclaration, type: FunctionType): void {
  runInScope(context, getNamespaceScope(context.scope), () =>
    declarePrototype(context, createPrototypeNode(node.name, node), null, type),
  );
}

/** Returns false if `check` reports a compile error. */
export function tryCheck(check: () => void): boolean {
  try {
    check();
    return true;
  } catch (error) {
    if (error instanceof CompileError) return false;
    throw error;
  }
}

/** Declares the functions `name` that come later in a sketch, as the prototypes that the Arduino IDE adds do. */
export function declareLaterFunctions(context: CheckContext, name: string): void {
  const nodes = context.laterFunctions.get(name);
  if (!nodes) return;
  context.laterFunctions.delete(name);
  // A signature may name a type that is not declared yet. Any real error is reported when the function is reached.
  const undeclared = nodes.filter((node) => {
    countWork(context, node);
    if (node.kind === 'template') {
      return !tryCheck(() =>
        runInScope(context, context.globalScope, () => declareFunctionTemplate(context, node, null, false)),
      );
    }
    // The IDE adds no prototype for a function with default arguments.
    if (isOldStylePrototype(node) || node.type.parameters.some((parameter) => parameter.defaultValue)) return true;
    return !tryCheck(() => runInScope(context, context.globalScope, () => declarePrototype(context, node, null)));
  });
  if (undeclared.length > 0) context.laterFunctions.set(name, undeclared);
}

function findDeclaredMethod(
  context: CheckContext,
  node: ast.FunctionDeclaration,
  membership: Membership,
): FunctionSymbol {
  const symbol = createFunctionSymbol(context, node, membership);
  const declared = findOwnMethods(context, membership.owner, getSymbolName(node)).find((method) =>
    hasSameSignature(method, symbol),
  );
  if (!declared || declared.native) {
    throwCompileError(node, 'undeclaredMethod', { name: node.name, typeName: membership.owner.record.name });
  }
  return mergeDeclarations(declared, symbol);
}

function declarePrototype(
  context: CheckContext,
  node: ast.FunctionDeclaration,
  membership: Membership | null,
  type?: FunctionType,
): FunctionSymbol {
  const symbol = createFunctionSymbol(context, node, membership, type);
  // The checker copies member by member wherever a class has no copy method of its own.
  if (node.specialDefinition === 'default' && takesOwnClass(symbol)) return symbol;
  const { overloads } = getOverloadSet(context, node);
  const index = overloads.findIndex((overload) => {
    countWork(context, node);
    return (
      !context.isCpp ||
      (hasSameSignature(overload, symbol) && (node.role !== 'conversion' || isSameType(overload.type, symbol.type)))
    );
  });
  // A definition replaces the library function with its signature, and a method the one that `using` brought in.
  const isReplaced = index >= 0 && overloads[index].scope !== context.scope && (node.body ?? membership);
  if (index >= 0 && !isReplaced) {
    // With C linkage only the name counts, and old programs declare library functions with other types.
    return overloads[index].native && node.hasCLinkage ? overloads[index] : mergeDeclarations(overloads[index], symbol);
  }
  overloads[index < 0 ? overloads.length : index] = symbol;
  if (membership) registerVirtualMethod(membership.owner, symbol, node);
  if (!context.scope.isLazy && (membership || node.storage !== 'static')) {
    context.externalSymbols.push({ symbol, hasCLinkage: node.hasCLinkage && !membership });
  }
  return symbol;
}

/** Returns the current scope's own list of overloads, which in a sketch starts with those of the libraries. */
export function getOverloadSet(
  context: CheckContext,
  node: ast.FunctionDeclaration,
): Extract<NameSymbol, { kind: 'functions' }> {
  const name = getSymbolName(node);
  const declared = context.scope.symbols.get(name);
  if (declared) {
    return declared.kind === 'functions' ? declared : throwCompileError(node, 'redeclaredName', { name });
  }
  if (context.scope.namespaceName) context.namespaceFunctionNames.add(name);
  const isDefinedByUser = context.laterFunctions.get(name)?.some((later) => 'body' in later && later.body) ?? false;
  const usesLibrary =
    context.scope === context.globalScope && (context.isCpp ? isVisibleLibraryName(context, name) : !isDefinedByUser);
  const librarySymbol = usesLibrary ? findLibrarySymbol(context, name) : undefined;
  if (librarySymbol && librarySymbol.kind !== 'functions') throwCompileError(node, 'libraryNameTaken', { name });
  const symbol: NameSymbol = {
    kind: 'functions',
    overloads: getOverloads(librarySymbol).slice(),
    templates: librarySymbol?.templates?.slice(),
  };
  context.scope.symbols.set(name, symbol);
  return symbol;
}

function mergeDeclarations(declared: FunctionSymbol, redeclared: FunctionSymbol): FunctionSymbol {
  const { name, position } = redeclared;
  if (!isSameType(declared.type, redeclared.type)) {
    if (declared.native) throwCompileError(position, 'libraryNameTaken', { name });
    throwCompileError(position, 'conflictingDeclaration', { name, declarationLine: declared.position.line });
  }
  declared.defaultArguments = declared.defaultArguments.map(
    (node, index) => node ?? redeclared.defaultArguments[index],
  );
  return declared;
}
