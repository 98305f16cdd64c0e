import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import { type CType, isCompositeType, isSameType } from '../../types';
import { warnAboutStoredQuotient } from '../analysis/integer-division';
import { bindObject, createAssignment, createClear, createSequence } from '../builders';
import { resolveOverload } from '../calls/overloads';
import { createConstant } from '../constants/constants';
import { type CheckContext, getClassInfo } from '../context';
import { type Argument, Rank, rankObjectView } from '../conversions/conversion-ranks';
import { convertImplicitly } from '../conversions/conversions';
import { requireCompleteType } from '../declarations/type-resolution';
import { checkArgument, checkArguments } from '../expressions/expressions';
import { CONSTRUCTOR_NAME } from '../names/scope';
import { listMethodCandidates } from '../templates/function-templates';
import { initializeAggregate, initializeCharacters, isAggregateType } from './aggregates';
import { buildCopy } from './copying';
import { buildDefaultConstruction, callConstructor, findSpecialMethods } from './lifetimes';

// Each function builds `object`, an lvalue with no side effects that designates uninitialized storage.

export function initializeObject(context: CheckContext, object: Expression, node: ast.Initializer): Expression {
  if (node.kind !== 'constructorArguments') return initializeFrom(context, object, checkArgument(context, node), node);
  const args = checkArguments(context, node.args);
  return initializeWithArguments(context, object, args, node);
}

/** `T object = value` */
export function initializeFrom(
  context: CheckContext,
  object: Expression,
  value: Argument,
  position: ast.SourcePosition,
): Expression {
  const { type } = object;
  warnAboutStoredQuotient(context, value, type);
  if (!isCompositeType(type)) return createAssignment(object, convertImplicitly(context, value, type, position));
  if (value.kind === 'initializerList') return initializeFromList(context, object, value);
  if (type.kind === 'array') {
    return initializeCharacters(context, object, value, position) ?? throwCompileError(position, 'arrayNeedsList');
  }

  const source = convertImplicitly(context, value, type, position);
  if (source.kind === 'temporary' && isSameType(source.type, type)) {
    source.variable.alias = object;
    return source.initializer;
  }
  return bindObject(context, source, (original) => buildCopy(context, CONSTRUCTOR_NAME, object, original, position));
}

/** `T object(args)` */
export function initializeWithArguments(
  context: CheckContext,
  object: Expression,
  args: readonly Argument[],
  position: ast.SourcePosition,
): Expression {
  const { type } = object;
  if (args.length === 0) {
    if (type.kind === 'reference') throwCompileError(position, 'uninitializedReference');
    if (!isCompositeType(type)) return createAssignment(object, createConstant(0, type));
    return createSequence([createClear(object), buildDefaultConstruction(context, object, position)]);
  }
  const [first] = args;
  const constructors = type.kind === 'record' ? listMethodCandidates(context, type, CONSTRUCTOR_NAME, args) : [];
  const isCopy =
    args.length === 1 && first.kind !== 'initializerList' && rankObjectView(first.type, type) !== Rank.None;
  if (constructors.length > 0 && !isCopy) {
    return callConstructor(
      context,
      resolveOverload(context, constructors, null, args, position),
      object,
      args,
      position,
    );
  }
  return args.length === 1
    ? initializeFrom(context, object, first, position)
    : throwCompileError(position, 'tooManyInitializers');
}

function initializeFromList(context: CheckContext, object: Expression, list: ast.InitializerList): Expression {
  const { type } = object;
  if (type.kind === 'record') requireCompleteType(context, type, list);
  if (isAggregateType(context, type)) return initializeAggregate(context, object, list);
  if (list.elements.some((element) => element.designators.length > 0)) throwCompileError(list, 'misplacedDesignator');
  const args = checkArguments(
    context,
    list.elements.map(({ value }) => value),
  );
  if (type.kind === 'record' && args.length > 1 && getClassInfo(context, type.record).fieldInitializers.size > 0) {
    const takesValues = findSpecialMethods(context, type, CONSTRUCTOR_NAME).some(
      (symbol) => symbol.type.parameterTypes.length > 0,
    );
    if (!takesValues) throwCompileError(list, 'listWithFieldDefaults', { typeName: type.record.name });
  }
  return initializeWithArguments(context, object, args, list);
}

/** Returns the value of `{}` or `{value}` for a scalar. */
export function checkScalarList(context: CheckContext, list: ast.InitializerList, type: CType): Expression {
  requireCompleteType(context, type, list);
  const [element] = list.elements;
  if (!element) return createConstant(0, type);
  if (list.elements.length > 1) throwCompileError(list, 'listForScalar');
  if (element.designators.length > 0) throwCompileError(list, 'misplacedDesignator');
  return convertImplicitly(context, checkArgument(context, element.value), type, list);
}
