import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import { formatType, getInheritanceDepth, removeReference } from '../../types';
import { accessField, accessVariable, followReference } from '../builders';
import { createFunctionAddress } from '../calls/calls';
import { findOperatorCall } from '../calls/operator-overloads';
import { createConstant } from '../constants/constants';
import { type CheckContext, getClassInfo } from '../context';
import { decayValue } from '../conversions/conversions';
import { requireCompleteType } from '../declarations/type-resolution';
import { checkAccess, findMember, findSymbol, resolveQualifier, throwUnknownMember } from '../names/names';
import type { ClassInfo, NameSymbol, Scope } from '../names/scope';
import { requireCandidates } from '../templates/function-templates';
import { checkExpression } from './expressions';
import { accessLocal } from './lambdas';
import { dereferencePointer } from './pointers';
import { describeExpression } from './source-text';

/** Returns `*this` if it is an object of `owner`. */
export function findImplicitObject(context: CheckContext, owner: ClassInfo): Expression | null {
  const object = context.function?.thisObject;
  return object?.type.kind === 'record' && getInheritanceDepth(object.type.record, owner.record) >= 0 ? object : null;
}

/** Returns what a name represents. `object` is the expression before the dot, if there is one. */
export function accessSymbol(
  context: CheckContext,
  symbol: NameSymbol,
  object: Expression | null,
  node: ast.NameExpression | ast.MemberExpression,
): Expression {
  const { name } = node;
  const { membership } = symbol;
  if (membership) checkAccess(context, membership, name, node);
  switch (symbol.kind) {
    case 'variable': {
      const { variable, functionSymbol } = symbol;
      if (!functionSymbol || functionSymbol === context.function?.symbol) {
        return followReference(accessVariable(variable), name);
      }
      return variable.constantValue === null
        ? accessLocal(context, context.function, variable, functionSymbol, node)
        : createConstant(variable.constantValue, variable.type);
    }
    case 'value':
      return symbol.value;
    case 'field': {
      const owner = object ?? (membership && findImplicitObject(context, membership.owner));
      return owner
        ? followReference(accessField(owner, symbol.field), name)
        : throwCompileError(node, 'objectRequired', { name });
    }
    case 'functions':
      return createFunctionAddress(context, requireCandidates(context, symbol, [], node), node);
    case 'pack':
      return throwCompileError(node, 'misplacedPack');
    case 'namespace':
    case 'template':
    case 'type':
      return throwCompileError(node, 'typeAsValue', { name });
  }
}

export function resolveMember(
  context: CheckContext,
  node: ast.MemberExpression,
): { symbol: NameSymbol; object: Expression } {
  const operand = checkExpression(context, node.object);
  const object = node.isArrow ? followArrow(context, operand, node) : operand;
  const { type } = object;
  if (type.kind !== 'record') {
    const params = { name: describeExpression(node.object), memberName: node.name, typeName: formatType(type) };
    if (object.kind === 'functionAddress') throwCompileError(node, 'functionAsObject', params);
    if (type.kind === 'pointer' && type.target.kind === 'record') throwCompileError(node, 'arrowExpected', params);
    throwCompileError(node, type.kind === 'array' ? 'arrayHasNoMembers' : 'notObject', params);
  }
  requireCompleteType(context, type, node);
  const info = resolveQualifier(context, node)?.owner ?? getClassInfo(context, type.record);
  const symbol = getInheritanceDepth(type.record, info.record) < 0 ? undefined : findMember(context, info, node.name);
  if (symbol) {
    if (!info.scope.symbols.has(node.name)) {
      checkAccess(context, { owner: info, access: info.baseAccess }, node.name, node);
    }
    return { symbol, object };
  }
  const isLibraryObject = object.kind === 'variable' && object.variable.storage === 'library';
  return throwUnknownMember(context, node, isLibraryObject ? object.variable.name : type.record.name, info.scope);
}

function followArrow(context: CheckContext, operand: Expression, node: ast.MemberExpression): Expression {
  if (node.object.kind === 'this' && context.function?.thisObject) return context.function.thisObject;
  const pointer = findOperatorCall(context, '->', operand, [], node) ?? operand;
  if (pointer.type.kind === 'record') {
    throwCompileError(node, 'dotExpected', { name: describeExpression(node.object), memberName: node.name });
  }
  return dereferencePointer(decayValue(context, pointer), node.object);
}

/** Explains `println(1)` and `Serialprintln(1)`, if an object in scope has such a method. */
export function rejectMethodWithoutObject(context: CheckContext, node: ast.NameExpression): void {
  const objectNames: string[] = [];
  for (let scope: Scope | null = context.scope; scope; scope = scope.parent) {
    scope.symbols.forEach(({ kind }, name) => kind === 'variable' && objectNames.push(name));
  }
  context.libraryIndex.entries.forEach(([entry], name) => {
    const isObject = entry.kind === 'source' && entry.declaration.kind === 'variable';
    if (isObject && context.visibleLibraries.has(entry.library)) objectNames.push(name);
  });
  for (const objectName of objectNames) {
    const symbol = findSymbol(context, objectName);
    const type = symbol?.kind === 'variable' ? removeReference(symbol.variable.type) : null;
    if (type?.kind !== 'record') continue;
    const name = [node.name, node.name.replace(objectName, '')].find(
      (candidate) => findMember(context, getClassInfo(context, type.record), candidate)?.kind === 'functions',
    );
    if (name) throwCompileError(node, 'methodWithoutObject', { name, objectName });
  }
}
