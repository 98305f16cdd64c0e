import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import { type CheckContext, runInScope } from '../context';
import { listTypeNames } from '../declarations/generated-prototypes';
import { createResolvedTypeNode, resolveType } from '../declarations/type-resolution';
import { checkExpression } from '../expressions/expressions';
import { findSymbol } from '../names/names';
import { createScope, type Scope } from '../names/scope';

/** Declares the pack `name`, and returns the names under which the caller declares its elements. */
export function declarePack(scope: Scope, name: string, length: number): string[] {
  const elementNames = Array.from({ length }, (_, index) => `${name}[${index}]`);
  scope.symbols.set(name, { kind: 'pack', elementNames });
  return elementNames;
}

/** Returns the length of the first pack among `names`. */
export function getPackLength(context: CheckContext, names: readonly string[], position: ast.SourcePosition): number {
  const pack = names.map((name) => findSymbol(context, name)).find((symbol) => symbol?.kind === 'pack');
  return pack?.elementNames.length ?? throwCompileError(position, 'misplacedPack');
}

/** Runs `check` where each pack among `names` represents its element at `index`. */
function runForElement<Result>(
  context: CheckContext,
  names: readonly string[],
  index: number,
  check: () => Result,
): Result {
  const scope = createScope(context.scope);
  for (const name of names) {
    const symbol = findSymbol(context, name);
    const element = symbol?.kind === 'pack' ? findSymbol(context, symbol.elementNames[index]) : undefined;
    if (element) scope.symbols.set(name, element);
  }
  return runInScope(context, scope, check);
}

export function expandPack(context: CheckContext, node: ast.PackExpansion): ast.PackExpansion[] {
  return Array.from({ length: getPackLength(context, node.names, node) }, (_, index) => ({ ...node, index }));
}

export function expandPacksInList(context: CheckContext, list: ast.InitializerList): ast.InitializerList {
  if (!list.elements.some(({ value }) => value.kind === 'packExpansion')) return list;
  const elements = list.elements.flatMap((element): ast.InitializerElement[] =>
    element.value.kind === 'packExpansion'
      ? expandPack(context, element.value).map((value) => ({ ...element, value }))
      : [element],
  );
  return { ...list, elements };
}

export function checkPackElement(context: CheckContext, node: ast.PackExpansion): Expression {
  const index = node.index ?? throwCompileError(node, 'misplacedPack');
  return runForElement(context, node.names, index, () => checkExpression(context, node.pattern));
}

/** Replaces `Args... rest` with one parameter for each type of `Args`, and declares `rest` in the current scope. */
export function expandParameterPack(context: CheckContext, node: ast.FunctionDeclaration): ast.FunctionDeclaration {
  const parameters = node.type.parameters.flatMap((parameter): ast.Parameter[] => {
    if (!parameter.isPack) return [parameter];
    const names = listTypeNames(parameter.type);
    return declarePack(context.scope, parameter.name ?? '', getPackLength(context, names, parameter)).map(
      (name, index) => {
        const type = runForElement(context, names, index, () => resolveType(context, parameter.type));
        return { ...parameter, name, type: createResolvedTypeNode(type, parameter) };
      },
    );
  });
  return { ...node, type: { ...node.type, parameters } };
}
