import { createByteString } from '../../byte-string';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import { createArrayType, type IntegerTypeName, setConst } from '../../types';
import { accessVariable, createVariable } from '../builders';
import { createConstant, createConversion } from '../constants/constants';
import { type CheckContext, reportWarning } from '../context';

/** The types that an integer literal may take, two for each count of `L` suffixes. */
const LITERAL_TYPE_NAMES: readonly IntegerTypeName[] = [
  'int',
  'unsigned int',
  'long',
  'unsigned long',
  'long long',
  'unsigned long long',
];

export function checkIntegerLiteral({ types }: CheckContext, node: ast.IntegerLiteral): Expression {
  for (let index = node.longCount * 2; index < LITERAL_TYPE_NAMES.length; index++) {
    const type = types[LITERAL_TYPE_NAMES[index]];
    if (type.isSigned ? node.isUnsigned : node.isDecimal && !node.isUnsigned) continue;
    const constant = createConstant(node.value, type);
    if (constant.value === node.value) return constant;
  }
  return createConstant(node.value, types['unsigned long long']);
}

export function checkCharacterLiteral(context: CheckContext, node: ast.CharacterLiteral): Expression {
  const { types } = context;
  if (node.bytes.length === 1) {
    return createConversion(createConstant(node.bytes[0], types.char), context.isCpp ? types.char : types.int);
  }
  reportWarning(context, node, 'multiCharacterConstant');
  return createConstant(
    node.bytes.reduce((value, byte) => (value << 8) | byte, 0),
    types.int,
  );
}

/** Equal literals share their storage, as they do in gcc. */
export function createStringLiteral(
  context: CheckContext,
  bytes: readonly number[],
  position: ast.SourcePosition,
  isInFlash: boolean,
): Expression {
  const key = `${Number(isInFlash)}${createByteString(bytes)}`;
  let variable = context.literals.get(key);
  if (!variable) {
    const type = createArrayType(setConst(context.types.char, context.isCpp), bytes.length + 1);
    variable = createVariable(type, 'literal', '', position);
    variable.initialBytes = bytes;
    variable.isInFlash = isInFlash;
    context.literals.set(key, variable);
  }
  return accessVariable(variable);
}

/** Returns the bytes of a string literal, or null for any other expression. */
export function getLiteralBytes(expression: Expression): readonly number[] | null {
  return expression.kind === 'variable' && expression.variable.storage === 'literal'
    ? expression.variable.initialBytes
    : null;
}
