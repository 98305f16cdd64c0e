import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type { SourcePosition } from '../../syntax';
import { createRecordType, type CType, getInnermostElement } from '../../types';
import { accessField, accessMember, createAssignment, createSequence } from '../builders';
import { buildCall } from '../calls/calls';
import { takesOwnClass } from '../calls/overloads';
import { storeVirtualTablePointer } from '../classes/virtual-methods';
import { type CheckContext, countWork, getClassInfo } from '../context';
import { CONSTRUCTOR_NAME } from '../names/scope';
import { accessElement, callConstructor, findSpecialMethods, repeatForIndexes } from './lifetimes';

/** A copy builds a new object or assigns to an existing one. */
type CopyMethodName = typeof CONSTRUCTOR_NAME | 'operator=';

function isTriviallyCopied(
  context: CheckContext,
  methodName: CopyMethodName,
  type: CType,
  position: SourcePosition,
): boolean {
  const element = getInnermostElement(type);
  if (element.kind !== 'record' || !context.isCpp) return true;
  countWork(context, position);
  const { record } = element;
  return (
    !getClassInfo(context, record).virtualTable &&
    !findSpecialMethods(context, element, methodName).some(takesOwnClass) &&
    (!record.base || isTriviallyCopied(context, methodName, createRecordType(record.base), position)) &&
    record.fields.every((field) => isTriviallyCopied(context, methodName, field.type, position))
  );
}

/** Copies `source` to `target`. They have the same type and no side effects. */
export function buildCopy(
  context: CheckContext,
  methodName: CopyMethodName,
  target: Expression,
  source: Expression,
  position: SourcePosition,
): Expression {
  const { type } = target;
  const copyPart = (accessPart: (object: Expression) => Expression): Expression =>
    buildCopy(context, methodName, accessPart(target), accessPart(source), position);

  const constField =
    methodName === 'operator=' && type.kind === 'record'
      ? type.record.fields.find((field) => field.type.isConst)
      : undefined;
  if (constField && !findSpecialMethods(context, type, methodName).some(takesOwnClass)) {
    throwCompileError(position, 'assignmentToConstant', { name: constField.name });
  }
  const isTrivial = isTriviallyCopied(context, methodName, type, position);
  if (type.kind === 'array' && !isTrivial) {
    return repeatForIndexes(context, type, false, (index) =>
      copyPart((array) => accessElement(context, array, type, index)),
    );
  }
  if (type.kind !== 'record' || isTrivial) return createAssignment(target, source);

  const isConstruction = methodName === CONSTRUCTOR_NAME;
  const method = findSpecialMethods(context, type, methodName).find(takesOwnClass);
  if (method) return (isConstruction ? callConstructor : buildCall)(context, method, target, [source], position);
  const { base, fields } = type.record;
  return createSequence([
    base && copyPart((object) => accessMember(object, createRecordType(base), 0)),
    isConstruction ? storeVirtualTablePointer(context, getClassInfo(context, type.record), target) : null,
    ...fields.map((field) => copyPart((object) => accessField(object, field))),
  ]);
}
