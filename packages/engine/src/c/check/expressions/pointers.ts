import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import {
  type ArrayType,
  createPointerType,
  type CType,
  formatType,
  getByteSize,
  hasDynamicSize,
  isCompositeType,
  isScopedEnum,
  VOID_TYPE,
} from '../../types';
import { createAddress, createDereference, isLvalue } from '../builders';
import { findOperatorCall } from '../calls/operator-overloads';
import { createArithmetic, createConstant, createConversion } from '../constants/constants';
import type { CheckContext } from '../context';
import { convertToOperand, decayValue, formatArgumentType } from '../conversions/conversions';
import { requireCompleteType } from '../declarations/type-resolution';
import { resolveName } from '../names/names';
import { checkExpression } from './expressions';
import { buildBinary } from './operators';
import { describeExpression } from './source-text';

export function buildArrayLength(context: CheckContext, type: ArrayType): Expression {
  const sizeType = context.types[context.profile.sizeTypeName];
  return type.dynamicLength
    ? createConversion(type.dynamicLength, sizeType)
    : createConstant(type.length ?? 0, sizeType);
}

export function buildSizeOf(context: CheckContext, type: CType, position: ast.SourcePosition): Expression {
  const sizeType = context.types[context.profile.sizeTypeName];
  // GNU C gives `void` a size, so that arithmetic on `void *` counts bytes.
  if (type.kind === 'void') return createConstant(1, sizeType);
  requireCompleteType(context, type, position);
  if (type.kind !== 'array' || !hasDynamicSize(type)) return createConstant(getByteSize(type), sizeType);
  return createArithmetic('*', buildArrayLength(context, type), buildSizeOf(context, type.element, position));
}

/** gcc accepts `millis - start` and `pinMode[13]`, but they never do what was meant. */
function rejectFunction(operand: Expression, position: ast.SourcePosition): void {
  if (operand.kind === 'functionAddress') {
    throwCompileError(position, 'functionNotCalled', { name: operand.callable.name });
  }
}

function getTargetType({ type }: Expression): CType {
  return type.kind === 'pointer' ? type.target : VOID_TYPE;
}

/** In both profiles, `unsigned int` is as wide as the addresses that the machine uses. */
function offsetAddress(
  context: CheckContext,
  operator: '+' | '-',
  pointer: Expression,
  byteCount: Expression,
): Expression {
  const addressType = context.types['unsigned int'];
  return createArithmetic(operator, createConversion(pointer, addressType), createConversion(byteCount, addressType));
}

export function offsetPointer(
  context: CheckContext,
  operator: '+' | '-',
  pointer: Expression,
  index: Expression,
  position: ast.SourcePosition,
): Expression {
  rejectFunction(pointer, position);
  const addressType = context.types['unsigned int'];
  const elementSize = createConversion(buildSizeOf(context, getTargetType(pointer), position), addressType);
  const isByteSized = elementSize.kind === 'constant' && elementSize.value === 1;
  const byteCount = isByteSized ? index : createArithmetic('*', createConversion(index, addressType), elementSize);
  return createConversion(offsetAddress(context, operator, pointer, byteCount), pointer.type);
}

export function subtractPointers(
  context: CheckContext,
  left: Expression,
  right: Expression,
  position: ast.SourcePosition,
): Expression {
  const { types, profile } = context;
  const byteCount = createConversion(offsetAddress(context, '-', left, right), types.int);
  const elementSize = createConversion(buildSizeOf(context, getTargetType(left), position), types.int);
  return createConversion(createArithmetic('/', byteCount, elementSize), types[profile.pointerDifferenceTypeName]);
}

export function dereferencePointer(pointer: Expression, node: ast.Expression): Expression {
  const name = describeExpression(node);
  const type = getTargetType(pointer);
  if (type.kind === 'void') {
    throwCompileError(node, pointer.type.kind === 'pointer' ? 'voidPointerAccess' : 'notPointer', {
      name,
      typeName: formatType(pointer.type),
    });
  }
  return type.kind === 'function' ? pointer : createDereference(pointer, type, name);
}

export function checkDereference(context: CheckContext, node: ast.UnaryExpression): Expression {
  const { operand: operandNode } = node;
  let operand: Expression;
  if (operandNode.kind === 'binary' && operandNode.operator === '+') {
    const left = checkExpression(context, operandNode.left);
    const right = checkExpression(context, operandNode.right);
    // As `p[i]`, the access `*(p + i)` is checked against the object that `p` points into.
    const isElement = (left.type.kind === 'pointer' || left.type.kind === 'array') && right.type.kind === 'integer';
    if (isElement) return buildElement(context, left, decayValue(context, right), operandNode.left);
    operand = buildBinary(context, operandNode, left, right);
  } else {
    operand = checkExpression(context, operandNode);
  }
  return (
    findOperatorCall(context, '*', operand, [], node) ??
    dereferencePointer(convertToOperand(context, operand, node), operandNode)
  );
}

export function checkIndex(context: CheckContext, node: ast.IndexExpression): Expression {
  const object = checkExpression(context, node.object);
  const index = checkExpression(context, node.index);
  if (object.type.kind === 'integer' && (index.type.kind === 'array' || index.type.kind === 'pointer')) {
    return buildElement(context, index, decayValue(context, object), node.index);
  }
  return (
    findOperatorCall(context, '[]', object, [index], node) ??
    buildElement(context, object, convertToOperand(context, index, node), node.object)
  );
}

function buildElement(
  context: CheckContext,
  object: Expression,
  index: Expression,
  objectNode: ast.Expression,
): Expression {
  const name = describeExpression(objectNode);
  rejectFunction(object, objectNode);
  const pointer = convertToOperand(context, object, objectNode);
  const type = getTargetType(pointer);
  if (type.kind === 'void' || type.kind === 'function') {
    throwCompileError(objectNode, 'notArray', { name, typeName: formatType(object.type) });
  }
  if (index.type.kind !== 'integer' || isScopedEnum(index.type)) {
    throwCompileError(objectNode, 'indexNotInteger', { name, typeName: formatArgumentType(index) });
  }
  requireCompleteType(context, type, objectNode);
  if (hasDynamicSize(type)) {
    return createDereference(offsetPointer(context, '+', pointer, index, objectNode), type, name);
  }
  const hasKnownLength = object.type.kind === 'array' && Boolean(object.type.length);
  return { kind: 'element', type, base: hasKnownLength ? object : pointer, index, name };
}

export function checkAddressOf(context: CheckContext, node: ast.UnaryExpression): Expression {
  if (node.operand.kind === 'name' && node.operand.scope.length > 0) {
    const symbol = resolveName(context, node.operand);
    const isMember = symbol.kind === 'field' || (symbol.kind === 'functions' && symbol.overloads[0].hasThis);
    if (isMember) throwCompileError(node, 'unsupportedMemberPointer');
  }
  const operand = checkExpression(context, node.operand);
  if (operand.kind === 'functionAddress') return operand;
  if (!isLvalue(operand) && !isCompositeType(operand.type)) throwCompileError(node, 'addressOfValue');
  return buildUncheckedAddress(context, operand, node);
}

/** `&values[length]` and the `&((T *)0)->field` of `offsetof` are valid, though they designate no object. */
function buildUncheckedAddress(context: CheckContext, operand: Expression, position: ast.SourcePosition): Expression {
  const type = createPointerType(context.profile, operand.type);
  if (operand.kind === 'dereference') return createConversion(operand.pointer, type);
  if (operand.kind === 'element') {
    return offsetPointer(context, '+', decayValue(context, operand.base), operand.index, position);
  }
  if (operand.kind === 'member' && !operand.bits) {
    const objectAddress = buildUncheckedAddress(context, operand.object, position);
    if (objectAddress.kind === 'constant') return createConstant(Number(objectAddress.value) + operand.offset, type);
  }
  return createAddress(context, operand, position);
}
