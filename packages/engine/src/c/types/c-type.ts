import type { Expression } from '../ir';
import type { NativeClass } from '../native-library';
import type { BuiltinTypeName, RecordKeyword } from '../syntax';

export type FloatTypeName = 'float' | 'double' | 'long double';
export type IntegerTypeName = Exclude<BuiltinTypeName, FloatTypeName | 'void'>;

interface TypeBase {
  isConst: boolean;
}

export interface VoidType extends TypeBase {
  kind: 'void';
}

export interface EnumInfo {
  name: string;
  isScoped: boolean;
  namesByValue: Map<number | bigint, string>;
}

/** An enum is its underlying type with `enumeration` set. */
export interface IntegerType extends TypeBase {
  kind: 'integer';
  name: IntegerTypeName;
  size: number;
  isSigned: boolean;
  /** The integer conversion rank. */
  rank: number;
  enumeration: EnumInfo | null;
}

export interface FloatType extends TypeBase {
  kind: 'float';
  name: FloatTypeName;
  size: number;
  /** Above the rank of every integer type. */
  rank: number;
}

export interface PointerType extends TypeBase {
  kind: 'pointer';
  target: CType;
  size: number;
}

export interface ReferenceType extends TypeBase {
  kind: 'reference';
  target: CType;
  size: number;
}

export interface ArrayType extends TypeBase {
  kind: 'array';
  element: CType;
  /** Null when it is unspecified or known only at run time. */
  length: number | null;
  /** The length of a variable-length array. */
  dynamicLength: Expression | null;
}

/** `isConst` marks a const method. */
export interface FunctionType extends TypeBase {
  kind: 'function';
  returnType: CType;
  parameterTypes: CType[];
  isVariadic: boolean;
}

/** A bit-field's position in the 32 bits at its field's offset. */
export interface BitRange {
  offset: number;
  width: number;
  isSigned: boolean;
}

export interface Field {
  /** Empty for an anonymous struct or union. */
  name: string;
  type: CType;
  offset: number;
  bits: BitRange | null;
  isMutable: boolean;
}

/** A base class lies at offset 0, so converting a pointer along a hierarchy never changes its value. */
export interface RecordInfo {
  name: string;
  keyword: RecordKeyword;
  isComplete: boolean;
  size: number;
  alignment: number;
  /** See `measureComplexity`. */
  complexity: number;
  base: RecordInfo | null;
  fields: Field[];
  nativeClass: NativeClass<never> | null;
  /** A library's `class`, whose fields the debugger does not show. */
  isOpaque?: boolean;
  /** Defines a class of a library or of a template. It runs when the members are first needed. */
  pendingDefinition: (() => void) | null;
}

export interface RecordType extends TypeBase {
  kind: 'record';
  record: RecordInfo;
}

export type ArithmeticType = IntegerType | FloatType;

export type CType = VoidType | ArithmeticType | PointerType | ReferenceType | ArrayType | FunctionType | RecordType;

export const VOID_TYPE: VoidType = { kind: 'void', isConst: false };

export function createArrayType(element: CType, length: number | null): ArrayType {
  return { kind: 'array', element, length, dynamicLength: null, isConst: element.isConst };
}

export function createRecordType(record: RecordInfo, isConst = false): RecordType {
  return { kind: 'record', record, isConst };
}

/** An array is as const as its elements. */
export function setConst<Type extends CType>(type: Type, isConst: boolean): Type {
  if (type.isConst === isConst) return type;
  return type.kind === 'array' ? { ...type, isConst, element: setConst(type.element, isConst) } : { ...type, isConst };
}

export function runPendingDefinition(record: RecordInfo): void {
  const define = record.pendingDefinition;
  record.pendingDefinition = null;
  define?.();
}

export function removeReference(type: CType): CType {
  return type.kind === 'reference' ? type.target : type;
}
