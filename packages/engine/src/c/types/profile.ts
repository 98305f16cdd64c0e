import type { ProfileName } from '../native-library';
import type { Dialect } from '../syntax';
import type {
  ArithmeticType,
  CType,
  FloatType,
  FloatTypeName,
  IntegerType,
  IntegerTypeName,
  PointerType,
  ReferenceType,
} from './c-type';

export type ArithmeticTypes = Record<IntegerTypeName, IntegerType> & Record<FloatTypeName, FloatType>;

/** The sizes and limits of a target. */
export interface Profile {
  name: ProfileName;
  dialect: Dialect;
  types: ArithmeticTypes;
  sizeTypeName: IntegerTypeName;
  pointerDifferenceTypeName: IntegerTypeName;
  pointerSize: number;
  maxAlignment: number;
  maxObjectSize: number;
  hasReadOnlyLiterals: boolean;
  /** The target's RAM, which globals share with the stack and the heap. */
  ramByteCount: number;
  stackByteLimit: number;
  heapByteLimit: number;
  /** The machine's space for the frames of recursive calls, beyond one frame of each function. */
  stackSegmentSize: number;
  /** The end of the machine's address space. */
  addressLimit: number;
}

/** The bytes that each variadic argument takes in the list that a `va_list` points to. */
export const VARIADIC_SLOT_SIZE = 8;

const KIB = 1024;
const MIB = 1024 * KIB;

function createIntegerType(name: IntegerTypeName, size: number, rank: number): IntegerType {
  const isSigned = name !== 'bool' && !name.startsWith('unsigned');
  return { kind: 'integer', name, size, isSigned, rank, enumeration: null, isConst: false };
}

function createArithmeticTypes(
  intSize: number,
  longSize: number,
  doubleSize: number,
  longDoubleSize: number,
): ArithmeticTypes {
  return {
    bool: createIntegerType('bool', 1, 0),
    char: createIntegerType('char', 1, 1),
    'signed char': createIntegerType('signed char', 1, 1),
    'unsigned char': createIntegerType('unsigned char', 1, 1),
    short: createIntegerType('short', 2, 2),
    'unsigned short': createIntegerType('unsigned short', 2, 2),
    int: createIntegerType('int', intSize, 3),
    'unsigned int': createIntegerType('unsigned int', intSize, 3),
    long: createIntegerType('long', longSize, 4),
    'unsigned long': createIntegerType('unsigned long', longSize, 4),
    'long long': createIntegerType('long long', 8, 5),
    'unsigned long long': createIntegerType('unsigned long long', 8, 5),
    float: { kind: 'float', name: 'float', size: 4, rank: 6, isConst: false },
    double: { kind: 'float', name: 'double', size: doubleSize, rank: 7, isConst: false },
    'long double': { kind: 'float', name: 'long double', size: longDoubleSize, rank: 8, isConst: false },
  };
}

export const PROFILES: Record<ProfileName, Profile> = {
  sketch: {
    name: 'sketch',
    dialect: 'c++',
    types: createArithmeticTypes(2, 4, 4, 4),
    sizeTypeName: 'unsigned int',
    pointerDifferenceTypeName: 'int',
    pointerSize: 2,
    maxAlignment: 1,
    maxObjectSize: 32 * KIB - 1,
    hasReadOnlyLiterals: false,
    ramByteCount: 2 * KIB,
    stackByteLimit: 2 * KIB,
    heapByteLimit: 2 * KIB,
    stackSegmentSize: 8 * KIB,
    addressLimit: 64 * KIB,
  },
  hosted: {
    name: 'hosted',
    dialect: 'c',
    types: createArithmeticTypes(4, 8, 8, 16),
    sizeTypeName: 'unsigned long',
    pointerDifferenceTypeName: 'long',
    pointerSize: 8,
    maxAlignment: 8,
    maxObjectSize: 16 * MIB,
    hasReadOnlyLiterals: true,
    ramByteCount: 16 * MIB,
    stackByteLimit: 8 * MIB,
    heapByteLimit: 8 * MIB,
    stackSegmentSize: 256 * KIB,
    addressLimit: 32 * MIB,
  },
};

export function roundUp(value: number, multiple: number): number {
  return Math.ceil(value / multiple) * multiple;
}

export function createPointerType(profile: Profile, target: CType): PointerType {
  return { kind: 'pointer', target, size: profile.pointerSize, isConst: false };
}

export function createReferenceType(profile: Profile, target: CType): ReferenceType {
  return { kind: 'reference', target, size: profile.pointerSize, isConst: false };
}

/** Applies the integer promotions, which also turn an enum into a plain integer. */
export function promoteType({ types }: Profile, type: ArithmeticType): ArithmeticType {
  if (type.kind === 'float' || type.rank >= types.int.rank) return types[type.name];
  return type.isSigned || type.size < types.int.size ? types.int : types['unsigned int'];
}

/** Applies the usual arithmetic conversions. */
export function getCommonType(profile: Profile, leftType: ArithmeticType, rightType: ArithmeticType): ArithmeticType {
  const left = promoteType(profile, leftType);
  const right = promoteType(profile, rightType);
  const higher = left.rank >= right.rank ? left : right;
  const lower = higher === left ? right : left;
  if (higher.kind === 'float' || lower.kind === 'float') return higher;
  if (!higher.isSigned || lower.isSigned || higher.size > lower.size) return higher;
  return higher.name === 'long long' ? profile.types['unsigned long long'] : lower;
}
