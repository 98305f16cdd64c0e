import type { ScalarKind } from '../machine/scalar-kind';
import {
  type ArithmeticType,
  type ArrayType,
  type CType,
  type FunctionType,
  type RecordInfo,
  type RecordType,
  runPendingDefinition,
} from './c-type';

const SIGNED_KINDS: Record<number, ScalarKind> = { 1: 'int8', 2: 'int16', 4: 'int32', 8: 'int64' };
const UNSIGNED_KINDS: Record<number, ScalarKind> = { 1: 'uint8', 2: 'uint16', 4: 'uint32', 8: 'uint64' };

export function isArithmeticType(type: CType): type is ArithmeticType {
  return type.kind === 'integer' || type.kind === 'float';
}

/** True for the types that never fit a register. */
export function isCompositeType(type: CType): type is ArrayType | RecordType {
  return type.kind === 'array' || type.kind === 'record';
}

export function isBoolType(type: CType): boolean {
  return type.kind === 'integer' && type.name === 'bool';
}

export function isScopedEnum(type: CType): boolean {
  return type.kind === 'integer' && type.enumeration !== null && type.enumeration.isScoped;
}

/** True for the 64-bit integers, which take two registers. */
export function isWideType(type: CType): boolean {
  return type.kind === 'integer' && type.size === 8;
}

/** True for the integers that wrap around within one register. */
export function isNarrowInteger(type: CType): boolean {
  return type.kind === 'integer' && type.size < 8 && type.name !== 'bool';
}

export function isCompleteType(type: CType): boolean {
  if (type.kind === 'array') return (type.length ?? type.dynamicLength) !== null && isCompleteType(type.element);
  return type.kind === 'record' ? type.record.isComplete : type.kind !== 'void' && type.kind !== 'function';
}

export function hasDynamicSize(type: CType): boolean {
  return type.kind === 'array' && (type.dynamicLength !== null || hasDynamicSize(type.element));
}

/** Returns 0 for a type whose size is not known at compile time. */
export function getByteSize(type: CType): number {
  if (type.kind === 'array') return (type.length ?? 0) * getByteSize(type.element);
  if (type.kind === 'record') return type.record.size;
  return type.kind === 'void' || type.kind === 'function' ? 0 : type.size;
}

/** Returns the range of an integer type, or of a pointer's address. */
export function getIntegerRange(type: CType): { min: number; max: number } {
  const valueCount = 2 ** (8 * getByteSize(type));
  return type.kind === 'integer' && type.isSigned
    ? { min: -valueCount / 2, max: valueCount / 2 - 1 }
    : { min: 0, max: valueCount - 1 };
}

/** Counts the parts of a type. A record counts as its most complex field or base, plus 1. */
export function measureComplexity(type: CType): number {
  if (type.kind === 'record') return type.record.complexity;
  if (type.kind === 'array') return 1 + measureComplexity(type.element);
  if (type.kind !== 'function') return 'target' in type ? 1 + measureComplexity(type.target) : 1;
  return type.parameterTypes.reduce(
    (sum, part) => sum + measureComplexity(part),
    1 + measureComplexity(type.returnType),
  );
}

export function getInnermostElement(type: CType): CType {
  return type.kind === 'array' ? getInnermostElement(type.element) : type;
}

export function getScalarKind(type: CType): ScalarKind {
  if (type.kind === 'float') return type.size === 4 ? 'float32' : 'float64';
  if (type.kind !== 'integer') return getByteSize(type) === 2 ? 'uint16' : 'uint32';
  if (type.name === 'bool') return 'bool';
  return (type.isSigned ? SIGNED_KINDS : UNSIGNED_KINDS)[type.size];
}

/** Returns how many levels `base` lies above `derived`: 0 for the same class, -1 for an unrelated one. */
export function getInheritanceDepth(derived: RecordInfo, base: RecordInfo): number {
  if (derived !== base) runPendingDefinition(derived);
  let depth = 0;
  for (let record: RecordInfo | null = derived; record; record = record.base, depth++) {
    if (record === base) return depth;
  }
  return -1;
}

export function hasSameParameters(left: FunctionType, right: FunctionType): boolean {
  return (
    left.isVariadic === right.isVariadic &&
    left.parameterTypes.length === right.parameterTypes.length &&
    left.parameterTypes.every((type, index) => {
      const other = right.parameterTypes[index];
      const isSameConst = !('target' in type && 'target' in other) || type.target.isConst === other.target.isConst;
      return isSameConst && isSameType(type, other);
    })
  );
}

/** Ignores `const`. An array of unknown length matches any length. */
export function isSameType(left: CType, right: CType): boolean {
  if (left === right) return true;
  switch (left.kind) {
    case 'void':
      return right.kind === 'void';
    case 'integer':
      if (right.kind !== 'integer' || left.enumeration !== right.enumeration) return false;
      return left.enumeration !== null || left.name === right.name;
    case 'float':
      return right.kind === 'float' && left.name === right.name;
    case 'pointer':
    case 'reference':
      return right.kind === left.kind && isSameType(left.target, right.target);
    case 'array':
      if (right.kind !== 'array' || !isSameType(left.element, right.element)) return false;
      return left.length === null || right.length === null || left.length === right.length;
    case 'function':
      return (
        right.kind === 'function' && isSameType(left.returnType, right.returnType) && hasSameParameters(left, right)
      );
    case 'record':
      return right.kind === 'record' && left.record === right.record;
  }
}

/** Returns the type as C spells it, such as `const char *` or `int (*)[3]`. */
export function formatType(type: CType, declarator = ''): string {
  if (type.kind === 'pointer' || type.kind === 'reference') {
    const inner = (type.kind === 'pointer' ? '*' : '&') + declarator;
    return formatType(
      type.target,
      type.target.kind === 'array' || type.target.kind === 'function' ? `(${inner})` : inner,
    );
  }
  if (type.kind === 'array') return formatType(type.element, `${declarator}[${type.length ?? ''}]`);
  if (type.kind === 'function') {
    const parameters = type.parameterTypes.map((parameterType) => formatType(parameterType));
    return formatType(type.returnType, `${declarator}(${parameters.concat(type.isVariadic ? '...' : []).join(', ')})`);
  }
  const separator = declarator === '' || declarator.startsWith('[') ? '' : ' ';
  return `${type.isConst ? 'const ' : ''}${getTypeName(type)}${separator}${declarator}`;
}

function getTypeName(type: CType): string {
  if (type.kind === 'record') return type.record.name;
  if (type.kind === 'integer') return type.enumeration?.name ?? type.name;
  return type.kind === 'float' ? type.name : 'void';
}
