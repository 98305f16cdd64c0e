import { decodeByteString } from '../byte-string';
import type { NativeMemory } from '../native-library';
import { type ArrayType, type CType, type Field, getByteSize, type IntegerType, type RecordInfo } from '../types';
import { extractBits } from './bit-field';

/** Every 32-bit float is identified by this many significant digits. */
const MAX_FLOAT_DIGIT_COUNT = 9;

/** Formats a value for the debugger, in full. A reference shows what it refers to. */
export function formatScalar(memory: NativeMemory, type: CType, value: number | bigint): string {
  if (type.kind === 'integer') return formatInteger(type, value);
  const number = Number(value);
  if (type.kind === 'float') return type.size === 4 ? formatFloat32(number) : String(number);
  if (type.kind === 'reference') return formatObject(memory, type.target, number);
  const isText = type.kind === 'pointer' && isPlainChar(type.target) && memory.getCapacity(number) > 0;
  return isText ? formatText(memory, number) : formatAddress(number);
}

export function formatObject(memory: NativeMemory, type: CType, address: number): string {
  const size = getByteSize(type);
  if (memory.getCapacity(address) < Math.max(1, size)) return '?';
  switch (type.kind) {
    case 'array':
      return formatArray(memory, type, address);
    case 'record':
      return formatRecord(memory, type.record, address);
    case 'float':
      return formatScalar(memory, type, memory.readFloat(address, size));
    // Following a reference field could lead back to the object that holds it.
    case 'reference':
      return formatAddress(memory.readInteger(address, size, false));
    default:
      return formatScalar(memory, type, memory.readInteger(address, size, type.kind === 'integer' && type.isSigned));
  }
}

function isPlainChar(type: CType): boolean {
  return type.kind === 'integer' && type.name === 'char';
}

function formatAddress(address: number): string {
  return address === 0 ? 'NULL' : `0x${address.toString(16).toUpperCase()}`;
}

/** Returns the fewest digits that identify `value`, so that unequal floats never look equal. */
function formatFloat32(value: number): string {
  for (let digitCount = 1; ; digitCount++) {
    const rounded = Number(value.toPrecision(digitCount));
    if (Math.fround(rounded) === value || digitCount === MAX_FLOAT_DIGIT_COUNT) return String(rounded);
  }
}

function formatInteger(type: IntegerType, value: number | bigint): string {
  if (type.enumeration) return type.enumeration.namesByValue.get(value) ?? String(value);
  if (type.name === 'bool') return value ? 'true' : 'false';
  return isPlainChar(type) && value >= 0x20 && value < 0x7f ? `'${String.fromCharCode(Number(value))}'` : String(value);
}

function formatText(memory: NativeMemory, address: number, maxLength = Infinity): string {
  const length = Math.min(maxLength, memory.getCapacity(address));
  return JSON.stringify(decodeByteString(memory.readString(address, length)));
}

function formatArray(memory: NativeMemory, type: ArrayType, address: number): string {
  const elementSize = getByteSize(type.element);
  if (elementSize === 0) return '{…}';
  const length = type.length ?? Math.floor(memory.getCapacity(address) / elementSize);
  if (isPlainChar(type.element)) return formatText(memory, address, length);
  const elements = Array.from({ length }, (_, index) =>
    formatObject(memory, type.element, address + index * elementSize),
  );
  return `{${elements.join(', ')}}`;
}

function formatRecord(memory: NativeMemory, record: RecordInfo, address: number): string {
  if (record.isOpaque || (record.nativeClass && record.fields.length === 0)) {
    return record.nativeClass?.formatValue?.(memory, address) ?? record.name;
  }
  const fields: Field[] = [];
  for (let owner: RecordInfo | null = record; owner; owner = owner.base) fields.unshift(...owner.fields);
  return `{${fields.map((field) => formatField(memory, field, address + field.offset)).join(', ')}}`;
}

function formatField(memory: NativeMemory, { name, type, bits }: Field, address: number): string {
  const label = name ? `${name}: ` : '';
  if (!bits || type.kind !== 'integer') return label + formatObject(memory, type, address);
  const unit = memory.readInteger(address, Math.ceil((bits.offset + bits.width) / 8), false);
  return label + formatInteger(type, extractBits(unit, bits.offset, bits.width, bits.isSigned));
}
