import type * as ast from '../../syntax';
import { getSegmentName } from '../../syntax';
import { inheritConstructors } from '../classes/constructors';
import { type CheckContext, runInScope } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { checkDeclaration } from '../declarations/declarations';
import {
  declareSymbol,
  findInScope,
  findType,
  getPlainName,
  mergeSymbols,
  resolveName,
  resolveQualifier,
} from './names';
import { createScope, getNamespaceScope, type Membership, type NameSymbol } from './scope';

export function declareNamespace(context: CheckContext, node: ast.NamespaceDeclaration): void {
  const declared = context.scope.symbols.get(node.name);
  const scope = declared?.kind === 'namespace' ? declared.scope : createScope(context.scope, node.name);
  if (declared?.kind !== 'namespace') declareSymbol(context, node.name, { kind: 'namespace', scope }, node);
  runInScope(context, scope, () => {
    for (const declaration of node.declarations) checkDeclaration(context, declaration, null);
  });
}

export function declareUsing(context: CheckContext, node: ast.UsingDeclaration, membership: Membership | null): void {
  const { scope } = context;
  const { name, line, column } = node;
  const target = { ...node.target, line, column };
  if (name === '') {
    const imported = resolveQualifier(context, { ...target, scope: [...target.scope, target.name] });
    scope.importedScopes = (scope.importedScopes ?? []).concat(imported ?? [], imported?.importedScopes ?? []);
    return;
  }
  const base = resolveQualifier(context, target)?.owner;
  if (membership && base) {
    if (name === getPlainName(base) || name === getSegmentName(target.scope.at(-1))) {
      return inheritConstructors(context, membership.owner, base, node);
    }
    if (membership.access === 'public') base.publishedNames.push(name);
  }
  const isTemplate = findInScope(context, resolveQualifier(context, target) ?? scope, target.name)?.kind === 'template';
  const type = isTemplate ? undefined : findType(context, target, false);
  const symbol = mergeSymbols(scope.symbols.get(name), type ? { kind: 'type', type } : resolveName(context, target));
  if (symbol) scope.symbols.set(name, symbol);
}

/** Adds to `symbol` the functions `name` of the namespaces that declare the types of `args`. */
export function addArgumentDependentFunctions(
  context: CheckContext,
  symbol: NameSymbol | undefined,
  name: string,
  args: readonly Argument[],
): NameSymbol | undefined {
  for (const argument of args) {
    if (argument.kind === 'initializerList') continue;
    const type = argument.type.kind === 'pointer' ? argument.type.target : argument.type;
    const typeScope =
      type.kind === 'record'
        ? context.classes.get(type.record)?.scope
        : type.kind === 'integer' && type.enumeration && context.enumScopes.get(type.enumeration);
    const namespace = typeScope && getNamespaceScope(typeScope);
    const found = namespace && namespace.namespaceName ? namespace.symbols.get(name) : undefined;
    if (found?.kind === 'functions') symbol = mergeSymbols(symbol, found);
  }
  return symbol;
}
