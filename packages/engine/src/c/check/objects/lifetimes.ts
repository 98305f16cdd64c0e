import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type { SourcePosition } from '../../syntax';
import { type ArrayType, type CType, formatType, getInnermostElement, setConst, VOID_TYPE } from '../../types';
import { accessVariable, createClear, createSequence, createVariable } from '../builders';
import { buildCall } from '../calls/calls';
import { acceptsArgumentCount } from '../calls/overloads';
import { createArithmetic, createConstant, createConversion } from '../constants/constants';
import { type CheckContext, countWork, getClassInfo } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { decayValue } from '../conversions/conversions';
import { requireCompleteType } from '../declarations/type-resolution';
import { buildArrayLength } from '../expressions/pointers';
import { findOwnMethods } from '../names/names';
import { CONSTRUCTOR_NAME, DESTRUCTOR_NAME, type FunctionSymbol } from '../names/scope';

/** Returns the special methods `name` of a class, or of an array's class. */
export function findSpecialMethods(context: CheckContext, type: CType, name: string): FunctionSymbol[] {
  const element = getInnermostElement(type);
  return element.kind === 'record' ? findOwnMethods(context, getClassInfo(context, element.record), name) : [];
}

export function hasConstructor(context: CheckContext, type: CType): boolean {
  return findSpecialMethods(context, type, CONSTRUCTOR_NAME).length > 0;
}

/** Checks that an object of `type` can exist on its own. */
export function requireConcreteType(context: CheckContext, type: CType, position: SourcePosition): void {
  requireCompleteType(context, type, position);
  const element = getInnermostElement(type);
  if (element.kind !== 'record') return;
  const method = getClassInfo(context, element.record).virtualMethods.find(
    (symbol) => symbol.specialDefinition === 'pure',
  );
  if (method) throwCompileError(position, 'abstractClass', { typeName: element.record.name, name: method.name });
}

/** Returns an unnamed object that lives to the end of its full expression. */
export function createTemporary(
  context: CheckContext,
  type: CType,
  position: SourcePosition,
  initializeObject: (object: Expression) => Expression,
): Expression {
  const variable = createVariable(setConst(type, false));
  const initializer = initializeObject(accessVariable(variable));
  requireConcreteType(context, variable.type, position);
  const destructor = buildDestruction(context, accessVariable(variable), position);
  if (destructor) context.destructibleTemporaryCount++;
  return { kind: 'temporary', type: variable.type, variable, initializer, destructor };
}

export function callConstructor(
  context: CheckContext,
  constructor: FunctionSymbol,
  object: Expression,
  args: readonly Argument[],
  position: SourcePosition,
): Expression {
  const call = buildCall(context, constructor, object, args, position);
  return constructor.native ? createSequence([createClear(object), call]) : call;
}

/** Runs the default constructors of `object`, an lvalue with no side effects. Returns null if there are none. */
export function buildDefaultConstruction(
  context: CheckContext,
  object: Expression,
  position: SourcePosition,
): Expression | null {
  const constructors = findSpecialMethods(context, object.type, CONSTRUCTOR_NAME);
  if (constructors.length === 0) return null;
  countWork(context, position);
  const constructor = constructors.find((symbol) => acceptsArgumentCount(symbol, 0));
  if (!constructor) {
    throwCompileError(position, 'noDefaultConstructor', { typeName: formatType(getInnermostElement(object.type)) });
  }
  return repeatForObjects(context, object, false, (element) =>
    callConstructor(context, constructor, element, [], position),
  );
}

/** As `buildDefaultConstruction`, for the destructors. `delete` sets `isVirtualCall`. */
export function buildDestruction(
  context: CheckContext,
  object: Expression,
  position: SourcePosition,
  isVirtualCall = false,
): Expression | null {
  const [destructor] = findSpecialMethods(context, object.type, DESTRUCTOR_NAME);
  if (!destructor) return null;
  return repeatForObjects(context, object, true, (element) =>
    buildCall(context, destructor, element, [], position, isVirtualCall),
  );
}

/** Applies `buildEffect` to `object`, or to each innermost element if it is an array. */
function repeatForObjects(
  context: CheckContext,
  object: Expression,
  isReversed: boolean,
  buildEffect: (element: Expression) => Expression,
): Expression {
  const { type } = object;
  if (type.kind !== 'array') return buildEffect(object);
  return repeatForIndexes(context, type, isReversed, (index) =>
    repeatForObjects(context, accessElement(context, object, type, index), isReversed, buildEffect),
  );
}

export function repeatForIndexes(
  context: CheckContext,
  type: ArrayType,
  isReversed: boolean,
  buildBody: (index: Expression) => Expression,
): Expression {
  const { int } = context.types;
  const index = createVariable(int);
  const count = createConversion(buildArrayLength(context, type), int);
  const lastIndex = createArithmetic('-', count, createConstant(1, int));
  const body = buildBody(isReversed ? createArithmetic('-', lastIndex, accessVariable(index)) : accessVariable(index));
  return { kind: 'repetition', type: VOID_TYPE, index, count, body };
}

export function accessElement(
  context: CheckContext,
  array: Expression,
  type: ArrayType,
  index: Expression,
): Expression {
  return { kind: 'element', type: type.element, base: decayValue(context, array), index, name: formatType(type) };
}
