import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import {
  createArrayType,
  type CType,
  type FunctionType,
  isArithmeticType,
  promoteType,
  VARIADIC_SLOT_SIZE,
} from '../../types';
import { accessMember, createAddress, createAssignment, createDereference, createSequence } from '../builders';
import { createConstant, createConversion } from '../constants/constants';
import type { CheckContext } from '../context';
import type { Argument } from '../conversions/conversion-ranks';
import { convertImplicitly, convertToOperand, formatArgumentType } from '../conversions/conversions';
import { requireCompleteType, resolveType } from '../declarations/type-resolution';
import { buildModification } from '../expressions/assignments';
import { checkExpression } from '../expressions/expressions';
import { offsetPointer } from '../expressions/pointers';
import { describeExpression } from '../expressions/source-text';
import { initializeFrom } from '../objects/initializers';
import { createTemporary } from '../objects/lifetimes';

/** The hidden last parameter of a variadic function, which `va_start` copies. It points to one slot per argument. */
export const VARIADIC_PARAMETER_NAME = '__builtin_va_arguments';

/** Converts each argument to a scalar. An object is passed as the address of a copy, which the caller destroys. */
export function convertArguments(
  context: CheckContext,
  { parameterTypes }: FunctionType,
  args: readonly Argument[],
  position: ast.SourcePosition,
): Expression[] {
  return args.map((argument, index) => {
    const type: CType | undefined = parameterTypes[index];
    if (!type) return promoteArgument(context, argument, position);
    if (type.kind !== 'record') return convertImplicitly(context, argument, type, position);
    const copy = createTemporary(context, type, position, (object) =>
      initializeFrom(context, object, argument, position),
    );
    return createAddress(context, copy);
  });
}

function promoteArgument(context: CheckContext, argument: Argument, position: ast.SourcePosition): Expression {
  if (argument.kind === 'initializerList' || argument.type.kind === 'record') {
    const sourceType = formatArgumentType(argument);
    throwCompileError(position, sourceType === 'String' ? 'stringToPointer' : 'unsupportedVariadicObject', {
      sourceType,
    });
  }
  const value = convertToOperand(context, argument, position);
  if (!isArithmeticType(value.type)) return value;
  return createConversion(
    value,
    value.type.kind === 'float' ? context.types.double : promoteType(context.profile, value.type),
  );
}

/** Replaces the arguments beyond the parameters of a user's variadic function with the address of their slots. */
export function packVariadicArguments(
  context: CheckContext,
  type: FunctionType,
  values: Expression[],
  position: ast.SourcePosition,
): Expression[] {
  if (!type.isVariadic) return values;
  const extraValues = values.slice(type.parameterTypes.length);
  const slotType = context.types['long long'];
  const slots = createTemporary(context, createArrayType(slotType, extraValues.length), position, (array) =>
    createSequence(
      extraValues
        .map((value, index) => {
          const stored = value.type.kind === 'float' ? value : createConversion(value, slotType);
          return createAssignment(accessMember(array, stored.type, index * VARIADIC_SLOT_SIZE), stored);
        })
        .reverse(),
    ),
  );
  return values.slice(0, type.parameterTypes.length).concat(createAddress(context, slots));
}

export function checkVariadicArgument(context: CheckContext, node: ast.VariadicArgumentExpression): Expression {
  const list = checkExpression(context, node.list);
  const name = describeExpression(node.list);
  if (list.type.kind !== 'pointer') throwCompileError(node, 'notPointer', { name, typeName: formatArgumentType(list) });
  const type = resolveType(context, node.type);
  requireCompleteType(context, type, node);
  const slotSize = createConstant(VARIADIC_SLOT_SIZE, context.types.int);
  const slot = buildModification(context, list, node.list, true, (current) =>
    offsetPointer(context, '+', current, slotSize, node),
  );
  return createDereference(slot, type, name);
}
