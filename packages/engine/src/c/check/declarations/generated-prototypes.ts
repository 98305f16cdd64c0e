import { throwCompileError } from '../../compile-error';
import type * as ast from '../../syntax';
import { getSegmentName } from '../../syntax';
import type { CheckContext } from '../context';
import { isVisibleLibraryName } from '../names/names';

/** Returns the names in `type` that must already be declared. `struct Node` declares its own. */
export function listTypeNames(type: ast.TypeNode): string[] {
  switch (type.kind) {
    case 'named':
      return type.keyword ? [] : [getSegmentName(type.scope[0]) ?? type.name];
    case 'pointer':
    case 'reference':
      return listTypeNames(type.target);
    case 'array':
      return listTypeNames(type.element);
    default:
      return [];
  }
}

/**
 * The Arduino IDE puts a prototype of each function that lacks one before the sketch's first function. A signature that
 * names a type defined after that point therefore fails on a real board.
 */
export function checkGeneratedPrototypes(context: CheckContext, declarations: readonly ast.Declaration[]): void {
  const earlyTypeNames = new Set<string>();
  const lateTypeNames = new Set<string>();
  const prototypeNames = new Set<string>();
  let firstFunction: ast.FunctionDeclaration | null = null;
  for (const node of declarations) {
    if ('name' in node && !('storage' in node)) {
      (firstFunction ? lateTypeNames : earlyTypeNames).add(node.name);
    }
    if (node.kind === 'record') for (const name of node.friendNames) prototypeNames.add(name);
    if (node.kind !== 'function' || node.scope.length > 0) continue;
    const { returnType, parameters } = node.type;
    if (!node.body) prototypeNames.add(node.name);
    if (prototypeNames.has(node.name) || parameters.some((parameter) => parameter.defaultValue)) continue;

    firstFunction ??= node;
    const typeName = [returnType, ...parameters.map((parameter) => parameter.type)]
      .flatMap(listTypeNames)
      .find((name) => lateTypeNames.has(name) && !earlyTypeNames.has(name) && !isVisibleLibraryName(context, name));
    if (typeName) {
      throwCompileError(node, 'typeAfterFunction', { typeName, name: node.name, firstName: firstFunction.name });
    }
  }
}
