import { throwCompileError } from '../../compile-error';
import type { Constant, ConstantValue } from '../../ir';
import type * as ast from '../../syntax';
import { type EnumInfo, formatType, type IntegerType, type IntegerTypeName } from '../../types';
import { checkIntegerConstant } from '../constants/constant-evaluation';
import { computeUnwrapped, createConstant } from '../constants/constants';
import { type CheckContext, runInScope } from '../context';
import { declareSymbol } from '../names/names';
import { createScope, declareTag } from '../names/scope';
import { resolveType } from './type-resolution';

export const ANONYMOUS_ENUM_NAME = 'enum';

const PACKED_TYPE_NAMES: readonly IntegerTypeName[] = ['unsigned char', 'signed char', 'unsigned short', 'short'];
const UNDERLYING_TYPE_NAMES: readonly IntegerTypeName[] = ['int', 'unsigned int', 'long', 'unsigned long', 'long long'];

function canRepresentValue(type: IntegerType, value: ConstantValue): boolean {
  return createConstant(value, type).value === value;
}

function findSmallestType({ types }: CheckContext, values: readonly ConstantValue[], isPacked = false): IntegerType {
  const name = [...(isPacked ? PACKED_TYPE_NAMES : []), ...UNDERLYING_TYPE_NAMES].find((candidate) =>
    values.every((value) => canRepresentValue(types[candidate], value)),
  );
  return types[name ?? 'unsigned long long'];
}

function resolveFixedType(context: CheckContext, node: ast.EnumDeclaration): IntegerType | null {
  if (!node.underlyingType) return node.isScoped ? context.types.int : null;
  const type = resolveType(context, node.underlyingType);
  return type.kind === 'integer'
    ? context.types[type.name]
    : throwCompileError(node, 'invalidType', { typeName: formatType(type) });
}

export function declareEnum(context: CheckContext, node: ast.EnumDeclaration): void {
  const { name, isScoped, enumerators } = node;
  const declared = context.scope.tags?.get(name);
  const forwardInfo = declared?.kind === 'integer' ? declared.enumeration : null;
  if (forwardInfo && !enumerators) return;
  if (declared && (!forwardInfo || forwardInfo.namesByValue.size > 0)) {
    throwCompileError(node, 'redeclaredName', { name });
  }
  const enumeration: EnumInfo = forwardInfo ?? {
    name: node.isAnonymous ? ANONYMOUS_ENUM_NAME : name,
    isScoped,
    namesByValue: new Map(),
  };
  const fixedType = resolveFixedType(context, node);
  const enumScope = createScope(context.scope);
  context.enumScopes.set(enumeration, enumScope);

  const constants: Constant[] = [];
  let nextValue: ConstantValue = 0;
  for (const enumerator of enumerators ?? []) {
    const valueNode = enumerator.value;
    const value: ConstantValue = valueNode
      ? runInScope(context, enumScope, () => checkIntegerConstant(context, valueNode)).value
      : nextValue;
    if (fixedType && !canRepresentValue(fixedType, value)) {
      throwCompileError(enumerator, 'enumeratorTooLarge', {
        name: enumerator.name,
        value: String(value),
        typeName: fixedType.name,
      });
    }
    const constant = createConstant(value, fixedType ?? findSmallestType(context, [value]));
    const declareEnumerator = (): void =>
      declareSymbol(context, enumerator.name, { kind: 'value', value: constant }, enumerator);
    runInScope(context, enumScope, declareEnumerator);
    if (!isScoped) declareEnumerator();
    if (!enumeration.namesByValue.has(value)) enumeration.namesByValue.set(value, enumerator.name);
    constants.push(constant);
    nextValue = computeUnwrapped('+', value, 1);
  }

  const type = {
    ...(fixedType ??
      findSmallestType(
        context,
        constants.map((constant) => constant.value),
        node.isPacked,
      )),
    enumeration,
  };
  declareTag(context.scope, name, type);
  // An enumerator is a plain integer inside the braces, and in C also after them.
  if (context.isCpp) for (const constant of constants) constant.type = type;
}
