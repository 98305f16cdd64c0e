import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type { SourcePosition } from '../../syntax';
import {
  createPointerType,
  type CType,
  formatType,
  isCompositeType,
  isScopedEnum,
  removeReference,
  setConst,
} from '../../types';
import { warnAboutConversion } from '../analysis/warnings';
import {
  accessMember,
  createAddress,
  createAssignment,
  createDereference,
  createSequence,
  isLvalue,
} from '../builders';
import { buildCall } from '../calls/calls';
import { createConstant, createConversion } from '../constants/constants';
import type { CheckContext } from '../context';
import { CLOSURE_TYPE_NAME } from '../expressions/lambdas';
import { checkScalarList, initializeFrom, initializeWithArguments } from '../objects/initializers';
import { callConstructor, createTemporary } from '../objects/lifetimes';
import {
  type Argument,
  findUserConversion,
  listConversionOperators,
  Rank,
  rankConversion,
  rankObjectView,
} from './conversion-ranks';

/** Turns an array into a pointer to its first element, and a constant variable into its value. */
export function decayValue(context: CheckContext, expression: Expression): Expression {
  const { type } = expression;
  if (type.kind === 'array') {
    return { ...createAddress(context, expression), type: createPointerType(context.profile, type.element) };
  }
  if (expression.kind !== 'variable' || expression.variable.constantValue === null) return expression;
  return createConstant(expression.variable.constantValue, type);
}

/** Returns the operand of a built-in operator: an object represents the result of its conversion operator. */
export function convertToOperand(context: CheckContext, expression: Expression, position: SourcePosition): Expression {
  if (expression.type.kind === 'void') throwCompileError(position, 'voidValue');
  const { int } = context.types;
  // A bit-field narrower than `int` is promoted to `int`, even if it is declared unsigned.
  const bits = expression.kind === 'member' ? expression.bits : null;
  if (bits && bits.width < int.size * 8 && !isScopedEnum(expression.type)) return createConversion(expression, int);
  if (expression.type.kind !== 'record') return decayValue(context, expression);
  const operator = listConversionOperators(context, expression.type).find((symbol) => !symbol.isExplicit);
  return operator ? buildCall(context, operator, expression, [], position) : expression;
}

/** Returns a scalar that is true unless it is zero. */
export function convertToCondition(
  context: CheckContext,
  expression: Expression,
  position: SourcePosition,
): Expression {
  if (expression.type.kind === 'record') return convertExplicitly(context, expression, context.types.bool, position);
  if (isScopedEnum(expression.type)) throwConversionError(expression, context.types.bool, position);
  return convertToOperand(context, expression, position);
}

export function convertImplicitly(
  context: CheckContext,
  argument: Argument,
  target: CType,
  position: SourcePosition,
): Expression {
  if (target.kind === 'reference') return bindReference(context, argument, target.target, position);
  if (argument.kind === 'initializerList') {
    if (!isCompositeType(target)) return checkScalarList(context, argument, target);
    return createTemporary(context, target, position, (object) => initializeFrom(context, object, argument, position));
  }
  const rank = rankConversion(context, argument, target, false);
  if (rank === Rank.None) return applyUserConversion(context, argument, target, position, false);
  if (target.kind === 'record') return rank === Rank.Exact ? argument : accessMember(argument, target, 0);
  const value = decayValue(context, argument);
  recordRegisterPointer(context, value, target, false);
  const converted = createConversion(value, target);
  warnAboutConversion(context, value, converted, position);
  return converted;
}

/** Records a conversion of an integer to a pointer that may lead to a register. A variable counts if `isVolatile`. */
export function recordRegisterPointer(
  context: CheckContext,
  value: Expression,
  target: CType,
  isVolatile: boolean,
): void {
  if (target.kind !== 'pointer' || value.type.kind !== 'integer') return;
  context.hasRegisterPointers ||= value.kind === 'constant' ? value.value !== 0 : isVolatile;
}

function applyUserConversion(
  context: CheckContext,
  value: Expression,
  target: CType,
  position: SourcePosition,
  isCast: boolean,
): Expression {
  const { symbol } =
    findUserConversion(context, value, target, isCast) ?? throwConversionError(value, target, position);
  if (symbol.type.returnType.kind !== 'void') {
    return convertImplicitly(context, buildCall(context, symbol, value, [], position), target, position);
  }
  return createTemporary(context, target, position, (object) =>
    callConstructor(context, symbol, object, [value], position),
  );
}

/** Returns the address that a reference to `target` holds. */
function bindReference(context: CheckContext, argument: Argument, target: CType, position: SourcePosition): Expression {
  if (argument.kind !== 'initializerList' && canBindDirectly(argument, target)) {
    if (argument.type.isConst && !target.isConst) {
      throwCompileError(position, 'referenceNeedsVariable', { typeName: formatType(target) });
    }
    return createAddress(context, argument, position);
  }
  if (!target.isConst) throwCompileError(position, 'referenceNeedsVariable', { typeName: formatType(target) });
  const value = convertImplicitly(context, argument, target, position);
  if (isCompositeType(target)) return createAddress(context, value);
  return createAddress(
    context,
    createTemporary(context, target, position, (object) => createAssignment(object, value)),
  );
}

/** True if a reference to `target` refers to `value` itself, and not to a copy. */
export function canBindDirectly(value: Expression, target: CType): boolean {
  const hasNoAddress = value.kind === 'nativeRegister' || (value.kind === 'member' && value.bits !== null);
  return isLvalue(value) && rankObjectView(value.type, target) !== Rank.None && !(hasNoAddress && target.isConst);
}

export function convertExplicitly(
  context: CheckContext,
  operand: Expression,
  target: CType,
  position: SourcePosition,
): Expression {
  if (target.kind === 'void') return createSequence([operand]);
  if (target.kind === 'reference' && isLvalue(operand)) {
    return createDereference(createAddress(context, operand, position), target.target, formatType(target));
  }
  const type = removeReference(target);
  if (type.kind === 'record') {
    return createTemporary(context, type, position, (object) =>
      initializeWithArguments(context, object, [operand], position),
    );
  }
  if (operand.type.kind === 'record') return applyUserConversion(context, operand, type, position, true);
  const value = convertToOperand(context, operand, position);
  const kinds = [value.type.kind, type.kind];
  const isValid =
    type.kind !== 'array' && type.kind !== 'function' && !(kinds.includes('pointer') && kinds.includes('float'));
  if (!isValid) throwConversionError(value, type, position);
  // The node keeps a cast to the same type from being taken for its operand, as an lvalue or in a warning.
  return value.kind === 'constant' ? createConversion(value, type) : { kind: 'conversion', type, operand: value };
}

/** Returns the type of `argument` as an error message names it. */
export function formatArgumentType(argument: Argument): string {
  return argument.kind === 'initializerList' ? '{…}' : formatType(setConst(argument.type, false));
}

export function throwConversionError(value: Argument, target: CType, position: SourcePosition): never {
  const params = { sourceType: formatArgumentType(value), targetType: formatType(setConst(target, false)) };
  if (params.sourceType === CLOSURE_TYPE_NAME && target.kind === 'pointer') {
    throwCompileError(position, 'capturingLambdaAsPointer');
  }
  if (params.sourceType === 'void') throwCompileError(position, 'voidValue');
  if (params.sourceType === 'String' && !isCompositeType(target)) {
    throwCompileError(position, target.kind === 'pointer' ? 'stringToPointer' : 'stringToNumber', params);
  }
  return throwCompileError(position, params.targetType === 'String' ? 'valueToString' : 'incompatibleTypes', params);
}
